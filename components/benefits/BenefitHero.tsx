import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Balance } from '@/lib/benefits/budgets';
import type { Benefit } from '@/lib/benefits/types';

import { HeroAmount, HeroBalance } from './HeroAmount';

interface Props {
  benefit: Benefit;
  amountCents: number | null;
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
