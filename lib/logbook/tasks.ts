import { getBerlinDate, getBerlinTime } from '@/lib/dates/berlin';
import type { Reminder } from '@/lib/reminders/types';

import { filterEntries, type Logbook } from './logbook';
import type { LogEntry } from './types';

/** The time of day in `dueAt` of a task that has a date and no time. */
export const END_OF_DAY = '23:59';

export function isOpenTask({ type, done }: LogEntry): boolean {
  return type === 'task' && !done;
}

/** Returns `HH:mm`, or null if only the day was given. */
export function getDueTime(dueAt: string): string | null {
  const time = getBerlinTime(dueAt);
  return time === END_OF_DAY ? null : time;
}

/** Soonest first. Tasks without a date come last, oldest first. */
export function listOpenTasks(logbook: Logbook): LogEntry[] {
  const getDueMs = ({ dueAt }: LogEntry) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
  return filterEntries(logbook, isOpenTask)
    .reverse()
    .sort((first, second) => getDueMs(first) - getDueMs(second));
}

/** A task reminds its assignee, or its author if it has none. */
export function listTaskReminders(
  logbook: Logbook,
  { profileId, userId }: { profileId: string; userId: string },
): Reminder[] {
  return listOpenTasks(logbook).flatMap(({ id, dueAt, assigneeId, authorId }): Reminder | [] =>
    dueAt && (assigneeId ?? authorId) === userId
      ? {
          id: `task-${id}`,
          kind: 'task',
          dueOn: getBerlinDate(dueAt),
          time: getDueTime(dueAt) ?? undefined,
          leadDays: [0],
          profileId,
          target: { screen: 'Tasks', params: { profileId } },
        }
      : [],
  );
}
