import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import type { Profile } from '@/lib/profiles/profile';

interface InsuranceProps {
  profile: Profile | undefined;
  /** True if the amounts beside the note are the statutory ones, not the fund's share. */
  hasFullAmounts?: boolean;
}

/** Says how the profile's insurance changes the amounts, where it does. */
export function InsuranceNote({ profile, hasFullAmounts }: InsuranceProps) {
  const { t } = useTranslation();
  if (profile?.insuranceType === 'private') return <Note text={t('benefits.list.privateInsurance')} />;
  if (!profile?.hasBeihilfe) return null;
  return <Note text={t(hasFullAmounts ? 'benefits.detail.fullRates' : 'benefits.list.beihilfe')} />;
}

/** Closes a list of benefits with the date of its oldest review. */
export function ReviewNote({ entitlements }: { entitlements: readonly Entitlement[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const reviewedOn = entitlements.map(({ benefit }) => benefit.reviewedOn).sort()[0];
  if (!reviewedOn) return null;
  const reviewText = t('common.reviewedOn', { date: formatDate(reviewedOn) });
  const hasSharedBudget = entitlements.some(
    ({ eligibility, isAmountShared }) => eligibility === 'eligible' && isAmountShared,
  );
  return (
    <Note
      icon="scale-balance"
      text={hasSharedBudget ? `${t('benefits.list.noTotal')} ${reviewText}` : reviewText}
    />
  );
}
