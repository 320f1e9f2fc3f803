/** The phone's copy of a profile's entries. It is split by month, so that a change rewrites little. */
import type { EntriesByMonth, LogbookPage, LogEntry } from './types';

export function getMonth(instant: string): string {
  return instant.slice(0, 'YYYY-MM'.length);
}

/** Sorts newest first, in the same order on every phone. */
export function compareEntries(first: LogEntry, second: LogEntry): number {
  return (
    Date.parse(second.occurredAt) - Date.parse(first.occurredAt) ||
    second.createdSequence - first.createdSequence
  );
}

/** Returns `months` with `page` applied. A month that the page does not change keeps its array. */
export function applyPage(months: EntriesByMonth, page: Omit<LogbookPage, 'cursor'>): EntriesByMonth {
  const changedIds = new Set([...page.entries.map(({ id }) => id), ...page.deletedEntryIds]);
  const isChanged = ({ id }: LogEntry) => changedIds.has(id);
  const result: Record<string, readonly LogEntry[]> = {};

  for (const [month, entries] of Object.entries(page.isReset ? {} : months)) {
    const keptEntries = entries.some(isChanged) ? entries.filter((entry) => !isChanged(entry)) : entries;
    if (keptEntries.length > 0) result[month] = keptEntries;
  }
  for (const month of new Set(page.entries.map(({ occurredAt }) => getMonth(occurredAt)))) {
    const newEntries = page.entries.filter(({ occurredAt }) => getMonth(occurredAt) === month);
    result[month] = [...(result[month] ?? []), ...newEntries].sort(compareEntries);
  }
  return result;
}
