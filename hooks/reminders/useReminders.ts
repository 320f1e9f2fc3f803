import { useTimelineReminders } from '@/hooks/application/useTimelineReminders';
import { useBenefitReminders } from '@/hooks/benefits/useBenefitReminders';
import { useBookingReminders } from '@/hooks/bookings/useBookingReminders';
import { useTaskReminders } from '@/hooks/logbook/useTaskReminders';
import type { Reminder } from '@/lib/reminders/types';

/** The reminders of all features, for all unarchived profiles. */
export function useReminders(): Reminder[] {
  return [
    ...useTimelineReminders(),
    ...useBenefitReminders(),
    ...useBookingReminders(),
    ...useTaskReminders(),
  ];
}
