/** Stores a profile's entries under one key a month, and a manifest that is written after them. */
import { selectLaunchEntries } from '@/lib/logbook/launchEntries';
import type { EntriesByMonth, LogbookCursor, LogEntry } from '@/lib/logbook/types';

import type { EncryptedStorage } from './encryptedStorage';

const PREFIX = 'logbook/';
const MANIFEST_NAME = 'manifest';

export interface Replica {
  /** Null makes the next sync replace the replica. */
  cursor: LogbookCursor | null;
  months: EntriesByMonth;
  /** True while `months` holds only the launch entries. Such a replica must not be written. */
  isPartial?: boolean;
}

interface Manifest {
  cursor: LogbookCursor | null;
  monthNames: string[];
  /** A copy of a few entries, so that a launch reads one key per profile. Without it, all months are read. */
  launchMonths?: EntriesByMonth;
}

function getKey(profileId: string, name: string): string {
  return `${PREFIX}${profileId}/${name}`;
}

async function readManifest(storage: EncryptedStorage, profileId: string): Promise<Manifest | null> {
  return JSON.parse((await storage.getItem(getKey(profileId, MANIFEST_NAME))) ?? 'null');
}

/** Reads the launch entries of every stored profile. */
export async function readLaunchReplicas(storage: EncryptedStorage): Promise<Record<string, Replica>> {
  const profileIds = new Set((await storage.getKeys(PREFIX)).map((key) => key.split('/')[1] ?? ''));
  const replicas: Record<string, Replica> = {};
  for (const profileId of profileIds) {
    const manifest = await readManifest(storage, profileId);
    replicas[profileId] = manifest?.launchMonths
      ? { cursor: manifest.cursor, months: manifest.launchMonths, isPartial: true }
      : await readReplica(storage, profileId);
  }
  return replicas;
}

/** Reads one month at a time, so that touches and other storage calls are handled in between. */
export async function readReplica(storage: EncryptedStorage, profileId: string): Promise<Replica> {
  const manifest = await readManifest(storage, profileId);
  const profilePrefix = getKey(profileId, '');
  const months: Record<string, LogEntry[]> = {};
  for (const key of await storage.getKeys(profilePrefix)) {
    const name = key.slice(profilePrefix.length);
    const value = name === MANIFEST_NAME ? null : await storage.getItem(key);
    if (value !== null) months[name] = JSON.parse(value);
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
  const manifest: Manifest = {
    cursor,
    monthNames: Object.keys(months),
    launchMonths: selectLaunchEntries(months),
  };
  await storage.setItem(getKey(profileId, MANIFEST_NAME), JSON.stringify(manifest));
}

export async function removeReplica(storage: EncryptedStorage, profileId: string): Promise<void> {
  await storage.removeItem(getKey(profileId, MANIFEST_NAME));
  for (const key of await storage.getKeys(getKey(profileId, ''))) await storage.removeItem(key);
}
