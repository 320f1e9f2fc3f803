import { addCalendarDays, createBerlinInstant } from '@/lib/dates/berlin';

import type { Reminder, ReminderKind } from './types';

const DEFAULT_TIME = '09:00';

export interface PlannedNotification {
  id: string;
  wording: ReminderKind | 'fundLimit';
  triggerAt: Date;
  leadDayCount: number;
  linkPath: string;
}

/** The path holds only the reminder's id; its target is looked up when the notification is tapped. */
export function getLinkPath(reminder: Reminder): string {
  return `/reminders/${reminder.id}`;
}

/** Expands each reminder of an enabled kind into its notifications after `now`. */
export function planNotifications(
  reminders: readonly Reminder[],
  { now, disabledKinds }: { now: Date; disabledKinds: readonly ReminderKind[] },
): PlannedNotification[] {
  return reminders
    .filter(({ kind }) => !disabledKinds.includes(kind))
    .flatMap((reminder) =>
      reminder.leadDays.map((leadDayCount) => ({
        id: `${reminder.id}:${leadDayCount}`,
        wording: reminder.isFundLimit ? ('fundLimit' as const) : reminder.kind,
        triggerAt: createBerlinInstant(
          addCalendarDays(reminder.dueOn, -leadDayCount),
          reminder.time ?? DEFAULT_TIME,
        ),
        leadDayCount,
        linkPath: getLinkPath(reminder),
      })),
    )
    .filter(({ triggerAt }) => triggerAt > now);
}
