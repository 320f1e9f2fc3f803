import { iterateEntries } from './logbook';
import { applyPage } from './replica';
import { isOpenTask } from './tasks';
import { TIMELINE_PAGE_SIZE } from './timeline';
import type { EntriesByMonth, LogEntry } from './types';

/** Returns what Home and the reminders need at launch: all open tasks, and the newest other entries. */
export function selectLaunchEntries(months: EntriesByMonth): EntriesByMonth {
  const entries: LogEntry[] = Object.values(months).flatMap((month) => month.filter(isOpenTask));
  const maxCount = entries.length + TIMELINE_PAGE_SIZE;
  for (const entry of iterateEntries({ months, overrides: new Map() })) {
    if (entries.length === maxCount) break;
    if (!isOpenTask(entry)) entries.push(entry);
  }
  return applyPage({}, { isReset: true, entries, deletedEntryIds: [] });
}
