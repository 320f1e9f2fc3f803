import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFunding } from '@/hooks/providers/useFunding';
import { useProvider } from '@/hooks/providers/useProvider';
import { useFormat } from '@/hooks/useFormat';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { getBenefitTarget } from '@/lib/benefits/targets';
import type { Booking } from '@/lib/bookings/booking';
import type { Profile } from '@/lib/profiles/profile';
import { findReimbursingBenefit } from '@/lib/providers/ownShare';

/** The fund reimburses a booking that was paid in the app only if the family sends it the invoice. */
export function ReimbursementNotice({ profile, booking }: { profile: Profile; booking: Booking }) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const openTarget = useOpenTarget();
  const funding = useFunding(profile).data;
  const offer = useProvider(booking.providerId).data?.offers.find(({ id }) => id === booking.offerId);
  const benefit = offer && funding && findReimbursingBenefit(offer, funding);
  if (!benefit) return null;

  return (
    <Notice
      icon="cash-refund"
      tint="primary"
      title={t('bookings.reimbursement.title')}
      text={t('bookings.reimbursement.text')}
      action={{
        label: localize(benefit.name),
        onPress: () => openTarget(getBenefitTarget(profile.id, benefit.code)),
      }}
    />
  );
}
