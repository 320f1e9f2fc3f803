import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { getMainSlot } from '@/lib/bookings/booking';
import { getBerlinDate } from '@/lib/dates/berlin';
import type { Reminder } from '@/lib/reminders/types';

import { useOpenBookings } from './useBookings';

/** Three days ahead, the booking can still be cancelled. */
const APPOINTMENT_LEAD_DAYS = [3, 1];

export function useBookingReminders(): Reminder[] {
  const profiles = useUnarchivedProfiles();
  return (useOpenBookings().data ?? [])
    .filter(({ confirmedSlot, withdrawnAt }) => confirmedSlot !== null && withdrawnAt === null)
    .filter(({ profileId }) => profiles.some(({ id }) => id === profileId))
    .map((booking) => ({
      id: `booking/${booking.id}`,
      kind: 'appointment',
      dueOn: getBerlinDate(getMainSlot(booking)),
      leadDays: APPOINTMENT_LEAD_DAYS,
      profileId: booking.profileId,
      target: { screen: 'Booking', params: { bookingId: booking.id } },
    }));
}
