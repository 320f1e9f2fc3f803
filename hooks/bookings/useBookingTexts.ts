import { useTranslation } from 'react-i18next';

import { useNearDateFormatter } from '@/hooks/useNearDateFormatter';
import { type Booking, getBookingStatus, getMainSlot } from '@/lib/bookings/booking';
import { getBerlinDate, getBerlinTime } from '@/lib/dates/berlin';

interface BookingTexts {
  /** "Montag, 18. Januar, 10:00 Uhr" */
  formatInstant: (instant: string) => string;
  /** The main slot, and how many alternatives it has. */
  getSlotText: (booking: Booking) => string;
  /** "2 Stunden" */
  getQuantityText: (booking: Pick<Booking, 'quantity' | 'unit'>) => string;
  /** One or two sentences on where the booking stands. */
  getExplanation: (booking: Booking) => string;
}

export function useBookingTexts(): BookingTexts {
  const { t } = useTranslation();
  const formatNearDate = useNearDateFormatter();

  function formatInstant(instant: string): string {
    const date = formatNearDate(getBerlinDate(instant), { hasWeekday: true });
    return t('bookings.instant', { date, time: getBerlinTime(instant) });
  }

  return {
    formatInstant,
    getSlotText(booking) {
      const slot = formatInstant(getMainSlot(booking));
      const count = booking.confirmedSlot === null ? booking.slots.length - 1 : 0;
      return count === 0 ? slot : t('bookings.slotAlternatives', { slot, count });
    },
    getQuantityText: ({ quantity, unit }) => t(`bookings.quantities.${unit}`, { count: quantity }),
    getExplanation(booking) {
      const status = getBookingStatus(booking);
      const isPending = status === 'payment_pending' || status === 'withdrawal_pending';
      return t(`bookings.explanations.${isPending ? status : (booking.lastEvent ?? 'requested')}`);
    },
  };
}
