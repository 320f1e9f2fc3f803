import { randomUUID } from 'node:crypto';

import { createEmptyContent } from '@/lib/logbook/entryForm';
import { createLogbook, type Logbook } from '@/lib/logbook/logbook';
import { applyPage } from '@/lib/logbook/replica';
import type { EntryContent, LogbookPage, LogEntry } from '@/lib/logbook/types';
import type { Change } from '@/lib/sync/mutations';

import { createProfile, createUser } from './factories';

export const LOGBOOK_IDS = { profileId: createProfile().id, userId: createUser().id };

const NOW = '2027-01-10T09:00:00Z';

export function createEntry(fields: Partial<LogEntry> = {}): LogEntry {
  return {
    ...createEmptyContent(new Date(NOW)),
    id: randomUUID(),
    authorId: LOGBOOK_IDS.userId,
    done: false,
    isConflictNote: false,
    version: randomUUID(),
    updatedAt: NOW,
    createdSequence: 1,
    ...fields,
  };
}

export function createPage(entries: LogEntry[], fields: Partial<LogbookPage> = {}): LogbookPage {
  const cursor = { profileId: LOGBOOK_IDS.profileId, accessVersion: 0, syncCounter: entries.length };
  return { cursor, isReset: false, entries, deletedEntryIds: [], ...fields };
}

/** Creates an entry, or replaces `entry`. */
export function createSaveChange(fields: Partial<EntryContent>, entry?: LogEntry): Change {
  return {
    kind: 'save_entry',
    profileId: LOGBOOK_IDS.profileId,
    entryId: entry?.id ?? randomUUID(),
    baseVersion: entry?.version ?? null,
    content: { ...createEmptyContent(new Date(NOW)), ...fields },
  };
}

export function createMutation(change: Change) {
  return { mutationId: randomUUID(), updatedAt: NOW, change };
}

export function createTestLogbook(entries: LogEntry[], changes: Change[] = []): Logbook {
  const mutations = changes.map((change, sequence) => ({
    ...createMutation(change),
    sequence,
    errorCode: null,
  }));
  return createLogbook(applyPage({}, createPage(entries)), mutations, LOGBOOK_IDS);
}
