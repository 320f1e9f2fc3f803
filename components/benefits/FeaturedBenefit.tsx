import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useBenefitTexts } from '@/hooks/benefits/useBenefitTexts';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { Balance } from '@/lib/benefits/budgets';
import { getProvidersTarget } from '@/lib/benefits/targets';
import type { Benefit, TrackingStatus } from '@/lib/benefits/types';

import { HeroAmount, HeroBalance } from './HeroAmount';

interface Props {
  benefit: Benefit;
  amountCents: number;
  /** Members, who see no expenses, get the full amount instead. */
  balance: Balance | undefined;
  status: TrackingStatus;
  onOpen: () => void;
}

/** The benefit that heads the list, and the way to use it. */
export function FeaturedBenefit({ benefit, amountCents, balance, status, onOpen }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { getAmountText, getPeriodText } = useBenefitTexts();
  const openTarget = useOpenTarget();
  const label = localize(benefit.name);
  const action =
    benefit.providerCategory === 'household_help'
      ? {
          label: t('benefits.detail.findHouseholdHelp'),
          onPress: () => openTarget(getProvidersTarget(benefit)),
        }
      : { label: t('benefits.detail.open'), onPress: onOpen };
  return (
    <HeroCard>
      <Touchable onPress={onOpen}>
        {balance ? (
          <HeroBalance label={label} balance={balance} />
        ) : (
          <HeroAmount
            label={label}
            amount={getAmountText(benefit, amountCents)}
            caption={`${getPeriodText(benefit)} · ${localize(benefit.summary)}`}
          />
        )}
      </Touchable>
      {status !== 'open' && <Pill tint="hero" label={t(`benefits.tracking.statuses.${status}`)} />}
      <Button variant="onHero" trailingIcon="arrow-right" {...action} />
    </HeroCard>
  );
}
