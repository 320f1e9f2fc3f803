import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { type Booking, isOpen } from '@/lib/bookings/booking';

function getCostKind(booking: Booking) {
  const { billingMode, paymentStatus, state } = booking;
  if (paymentStatus !== null && paymentStatus !== 'failed') return paymentStatus;
  if (billingMode === 'free') return 'free';
  if (!isOpen(booking) && state !== 'completed') return 'none';
  if (billingMode === 'care_fund') return 'care_fund';
  return state === 'requested' ? 'listed' : 'due';
}

/** The amount, and who pays it when. */
export function BookingCosts({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const amount = useFormat().formatEuro(booking.amountCents);
  const kind = getCostKind(booking);
  return (
    <ListRow
      icon="currency-eur"
      title={t(`bookings.costs.${kind}.title`, { amount })}
      subtitle={t(`bookings.costs.${kind}.text`, { reference: booking.paymentRef })}
    />
  );
}
