import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Touchable } from '@/components/ui/Touchable';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { Balance } from '@/lib/benefits/budgets';
import { getProvidersTarget } from '@/lib/benefits/targets';
import type { Benefit } from '@/lib/benefits/types';

import { HeroAmount, HeroBalance } from './HeroAmount';

interface Props {
  benefit: Benefit;
  amountCents: number;
  /** Members, who see no expenses, get the full amount instead. */
  balance: Balance | undefined;
  onOpen: () => void;
}

/** The money that families most often leave unused, and the way to use it. */
export function FeaturedBenefit({ benefit, amountCents, balance, onOpen }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { getAmountText, getPeriodText } = useBenefitTexts();
  const openTarget = useOpenTarget();
  const label = localize(benefit.name);
  return (
    <HeroCard>
      <Touchable onPress={onOpen}>
        {balance ? (
          <HeroBalance label={label} balance={balance} />
        ) : (
          <HeroAmount
            label={label}
            amount={getAmountText(benefit, amountCents)}
            caption={getPeriodText(benefit)}
          />
        )}
      </Touchable>
      {benefit.providerCategory && (
        <Button
          variant="onHero"
          label={t('benefits.detail.findHouseholdHelp')}
          trailingIcon="arrow-right"
          onPress={() => openTarget(getProvidersTarget(benefit))}
        />
      )}
    </HeroCard>
  );
}
