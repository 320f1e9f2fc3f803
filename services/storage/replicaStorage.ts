/** Stores a profile's entries under one key a month, and a manifest that is written after them. */
import type { EntriesByMonth, LogbookCursor, LogEntry } from '@/lib/logbook/types';

import type { EncryptedStorage } from './encryptedStorage';

const PREFIX = 'logbook/';
const MANIFEST_NAME = 'manifest';

export interface Replica {
  /** Null makes the next sync replace the replica. */
  cursor: LogbookCursor | null;
  months: EntriesByMonth;
}

interface Manifest {
  cursor: LogbookCursor | null;
  monthNames: string[];
}

function getKey(profileId: string, name: string): string {
  return `${PREFIX}${profileId}/${name}`;
}

export async function readReplicas(storage: EncryptedStorage): Promise<Record<string, Replica>> {
  const valuesByProfile = new Map<string, Map<string, string>>();
  for (const [key, value] of await storage.getEntries(PREFIX)) {
    const [, profileId = '', name = ''] = key.split('/');
    valuesByProfile.set(profileId, (valuesByProfile.get(profileId) ?? new Map()).set(name, value));
  }
  return Object.fromEntries([...valuesByProfile].map(([id, values]) => [id, parseReplica(values)]));
}

function parseReplica(values: Map<string, string>): Replica {
  const manifest: Manifest | null = JSON.parse(values.get(MANIFEST_NAME) ?? 'null');
  const months: Record<string, LogEntry[]> = {};
  for (const [name, value] of values) {
    if (name !== MANIFEST_NAME) months[name] = JSON.parse(value);
  }
  // The storage drops a corrupt key, and only a full pull brings that month back.
  const isComplete = manifest?.monthNames.every((name) => name in months);
  return { cursor: manifest && isComplete ? manifest.cursor : null, months };
}

/** Writes the months of `replica` that differ from `storedMonths`. After a crash the old cursor repeats the page. */
export async function writeReplica(
  storage: EncryptedStorage,
  profileId: string,
  { cursor, months }: Replica,
  storedMonths: EntriesByMonth,
): Promise<void> {
  for (const name of Object.keys(storedMonths)) {
    if (!(name in months)) await storage.removeItem(getKey(profileId, name));
  }
  for (const [name, entries] of Object.entries(months)) {
    if (entries !== storedMonths[name])
      await storage.setItem(getKey(profileId, name), JSON.stringify(entries));
  }
  const manifest: Manifest = { cursor, monthNames: Object.keys(months) };
  await storage.setItem(getKey(profileId, MANIFEST_NAME), JSON.stringify(manifest));
}

export async function removeReplica(storage: EncryptedStorage, profileId: string): Promise<void> {
  await storage.removeItem(getKey(profileId, MANIFEST_NAME));
  for (const [key] of await storage.getEntries(getKey(profileId, ''))) await storage.removeItem(key);
}
