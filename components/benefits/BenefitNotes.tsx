import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { useFormat } from '@/hooks/useFormat';
import type { Entitlement } from '@/lib/benefits/entitlements';
import type { Profile } from '@/lib/profiles/profile';

/** Says how the profile's insurance changes the amounts, where it does. */
export function InsuranceNote({ profile }: { profile: Profile | undefined }) {
  const { t } = useTranslation();
  if (profile?.insuranceType === 'private') return <Note text={t('benefits.list.privateInsurance')} />;
  return profile?.hasBeihilfe ? <Note text={t('benefits.list.beihilfe')} /> : null;
}

/** Closes a list of benefits with the date of its oldest review. */
export function ReviewNote({ entitlements }: { entitlements: readonly Entitlement[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const reviewedOn = entitlements.map(({ benefit }) => benefit.reviewedOn).sort()[0];
  if (!reviewedOn) return null;
  const reviewText = t('common.reviewedOn', { date: formatDate(reviewedOn) });
  return <Note icon="scale-balance" text={`${t('benefits.list.noTotal')} ${reviewText}`} />;
}
