/** The replica with the queue applied on top. Reading is lazy, so its cost follows what a screen shows. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { QueuedMutation } from '@/lib/sync/mutations';

import { compareEntries, getMonth } from './replica';
import type { EntriesByMonth, LogEntry } from './types';

export interface Logbook {
  months: EntriesByMonth;
  /** By entry id: the entry as the queue leaves it, or null if the queue deletes it. */
  overrides: ReadonlyMap<string, LogEntry | null>;
}

type EntryPredicate = (entry: LogEntry) => boolean;

/** Sorts a new entry above every synced entry of the same instant. */
const PENDING_SEQUENCE_OFFSET = 2 ** 40;

export function createLogbook(
  months: EntriesByMonth,
  mutations: readonly QueuedMutation[],
  { profileId, userId }: { profileId: string; userId: string },
): Logbook {
  const overrides = new Map<string, LogEntry | null>();
  const logbook = { months, overrides };

  for (const { change, mutationId, updatedAt, sequence } of mutations) {
    if (!('entryId' in change) || change.profileId !== profileId) continue;
    const id = change.entryId;
    if (change.kind === 'delete_entry') {
      overrides.set(id, null);
    } else if (change.kind === 'set_task_done') {
      const task = findEntry(logbook, id);
      if (task) overrides.set(id, { ...task, done: change.isDone, isPending: true });
    } else {
      const entry = (change.baseVersion === null ? undefined : findEntry(logbook, id)) ?? {
        id,
        authorId: userId,
        done: false,
        isConflictNote: false,
        createdSequence: PENDING_SEQUENCE_OFFSET + sequence,
      };
      overrides.set(id, { ...entry, ...change.content, version: mutationId, updatedAt, isPending: true });
    }
  }
  return logbook;
}

function listPendingEntries({ overrides }: Logbook): LogEntry[] {
  return [...overrides.values()].filter((entry) => entry !== null);
}

/** Yields the entries that occurred before the ISO instant `end`, or all, newest first. */
export function* iterateEntries(logbook: Logbook, end = '9999'): Generator<LogEntry, void> {
  const isBeforeEnd = ({ occurredAt }: LogEntry) => occurredAt < end;
  const pendingEntries = listPendingEntries(logbook).filter(isBeforeEnd).sort(compareEntries);

  for (const month of listMonthsNewestFirst(logbook.months)) {
    if (month > getMonth(end)) continue;
    for (const entry of logbook.months[month] ?? []) {
      if (!isBeforeEnd(entry) || logbook.overrides.has(entry.id)) continue;
      while (pendingEntries[0] && compareEntries(pendingEntries[0], entry) < 0) {
        yield* pendingEntries.splice(0, 1);
      }
      yield entry;
    }
  }
  yield* pendingEntries;
}

const listMonthsNewestFirst = weakMapMemoize((months: EntriesByMonth) =>
  Object.keys(months).sort().reverse(),
);

export function findEntry({ months, overrides }: Logbook, entryId: string): LogEntry | undefined {
  if (overrides.has(entryId)) return overrides.get(entryId) ?? undefined;
  for (const month of listMonthsNewestFirst(months)) {
    const entry = months[month]?.find(({ id }) => id === entryId);
    if (entry) return entry;
  }
  return undefined;
}

const filterMonths = weakMapMemoize((months: EntriesByMonth, predicate: EntryPredicate) =>
  Object.values(months).flatMap((entries) => entries.filter(predicate)),
);

/** Returns every match, newest first. With a constant `predicate` the replica is scanned once per sync. */
export function filterEntries(logbook: Logbook, predicate: EntryPredicate): LogEntry[] {
  const syncedEntries = filterMonths(logbook.months, predicate).filter(
    ({ id }) => !logbook.overrides.has(id),
  );
  return [...syncedEntries, ...listPendingEntries(logbook).filter(predicate)].sort(compareEntries);
}
