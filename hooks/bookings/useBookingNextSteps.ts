import { useTranslation } from 'react-i18next';

import { useNearDateFormatter } from '@/hooks/useNearDateFormatter';
import { useToday } from '@/hooks/useToday';
import { getBookingStatus, getMainSlot } from '@/lib/bookings/booking';
import { countDaysBetween, getBerlinDate } from '@/lib/dates/berlin';
import type { NextStep } from '@/lib/home/nextStep';

import { useOpenBookings } from './useBookings';

const URGENT_DAY_COUNT = 7;

/** One step for each booking of `profileId` that lapses unless it is paid. */
export function useBookingNextSteps(profileId: string): NextStep[] {
  const { t } = useTranslation();
  const formatNearDate = useNearDateFormatter();
  const today = useToday();
  return (useOpenBookings().data ?? [])
    .filter((booking) => booking.profileId === profileId && getBookingStatus(booking) === 'awaiting_payment')
    .map((booking) => {
      const dueOn = getBerlinDate(getMainSlot(booking));
      return {
        id: `booking/${booking.id}`,
        priority: countDaysBetween(today, dueOn) <= URGENT_DAY_COUNT ? 'urgent' : 'upcoming',
        dueOn,
        title: t('bookings.nextStep', { date: formatNearDate(dueOn) }),
        actionLabel: t('bookings.payment.open'),
        target: { screen: 'BookingPayment', params: { bookingId: booking.id } },
      };
    });
}
