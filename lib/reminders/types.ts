import type { NavigationTarget } from '@/lib/navigation/target';

export const REMINDER_KINDS = ['deadline', 'appointment', 'benefit', 'task'] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Days before a deadline on which the user is notified; 0 is the day itself. */
export const DEADLINE_LEAD_DAYS = [14, 7, 2, 0] as const;

/**
 * A date to notify the user of. It has no text field, so that no name or health detail can reach
 * the lock screen: the notification's wording depends only on `kind`, `isFundLimit` and the remaining days.
 */
export interface Reminder {
  /** Stable and unique among all sources. */
  id: string;
  kind: ReminderKind;
  /** Calendar date in Europe/Berlin, `YYYY-MM-DD`. */
  dueOn: string;
  /** Time of the notifications in Europe/Berlin, `HH:mm`. Defaults to the morning. */
  time?: string;
  leadDays: readonly number[];
  /** The deadline binds the fund, so the notification must not tell the user that their time is up. */
  isFundLimit?: boolean;
  /** Becomes the active profile before `target` opens. */
  profileId?: string;
  target: NavigationTarget;
}
