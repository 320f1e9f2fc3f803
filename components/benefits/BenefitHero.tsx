import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Balance } from '@/lib/benefits/budgets';
import { listAmountsCents } from '@/lib/benefits/rules';
import type { Benefit } from '@/lib/benefits/types';

import { HeroAmount, HeroBalance } from './HeroAmount';

interface Props {
  benefit: Benefit;
  amountCents: number | null;
  /** Without a level, the hero shows the amounts of all levels. */
  careLevel: number | null;
  balance?: Balance;
}

export function BenefitHero({ benefit, amountCents, careLevel, balance }: Props) {
  const { t } = useTranslation();
  const { localize, formatEuro } = useFormat();
  const { getAmountText, getPeriodText } = useBenefitTexts();
  const label = benefit.officialName;

  function renderFigure() {
    if (balance) return <HeroBalance label={label} balance={balance} />;
    const amounts = listAmountsCents(benefit);
    if (careLevel === null && amounts.length > 0) {
      const [lowestCents, highestCents] = [Math.min(...amounts), Math.max(...amounts)];
      const amount =
        lowestCents === highestCents
          ? getAmountText(benefit, highestCents)
          : t('benefits.amount.range', {
              lowest: formatEuro(lowestCents),
              highest: formatEuro(highestCents),
            });
      return <HeroAmount label={label} amount={amount} caption={getPeriodText(benefit)} />;
    }
    if (amountCents === null) return <HeroAmount label={label} amount={localize(benefit.summary)} />;
    const caption = t('benefits.detail.periodAtLevel', { period: getPeriodText(benefit), level: careLevel });
    return <HeroAmount label={label} amount={getAmountText(benefit, amountCents)} caption={caption} />;
  }

  return (
    <HeroCard>
      {renderFigure()}
      {balance && balance.relativeRemainingCents !== null && (
        <Text variant="secondary" color="onHeroVariant">
          {t('benefits.budgets.relativeCap', { amount: formatEuro(balance.relativeRemainingCents) })}
        </Text>
      )}
      {benefit.paymentMode && <Pill tint="hero" label={t(`benefits.groups.${benefit.paymentMode}`)} />}
    </HeroCard>
  );
}
