import type { ScheduledReminder } from './types';

/** iOS keeps 64 pending notifications per app and discards the rest. */
const MAX_PENDING_REMINDER_COUNT = 64;

export function selectPendingReminders(
  reminders: readonly ScheduledReminder[],
  now: Date,
): ScheduledReminder[] {
  return reminders
    .filter((reminder) => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_PENDING_REMINDER_COUNT);
}
