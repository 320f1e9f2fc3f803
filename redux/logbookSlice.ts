import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyPage } from '@/lib/logbook/replica';
import type { LogbookPage } from '@/lib/logbook/types';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';
import {
  readLaunchReplicas,
  readReplica,
  removeReplica,
  type Replica,
  writeReplica,
} from '@/services/storage/replicaStorage';

import type { AppThunk } from './store';

const SEEN_COUNTERS_KEY = 'seenLogbookCounters';

interface LogbookState {
  /** By profile id. */
  replicas: Record<string, Replica & { hasWriteFailed?: boolean }>;
  /** The profile's sync counter when the user last looked at its logbook. */
  seenCounters: Record<string, number>;
}

const initialState: LogbookState = { replicas: {}, seenCounters: {} };

export const logbookSlice = createSlice({
  name: 'logbook',
  initialState,
  reducers: {
    setLogbook: (state, { payload }: PayloadAction<Partial<LogbookState>>): LogbookState => ({
      ...state,
      ...payload,
    }),
  },
});

const { setLogbook } = logbookSlice.actions;

export async function loadLogbook(storage: EncryptedStorage): Promise<LogbookState> {
  return {
    replicas: await readLaunchReplicas(storage),
    seenCounters: JSON.parse((await storage.getItem(SEEN_COUNTERS_KEY)) ?? '{}'),
  };
}

function setReplica(profileId: string, replica: LogbookState['replicas'][string]): AppThunk {
  return (dispatch, getState) =>
    void dispatch(setLogbook({ replicas: { ...getState().logbook.replicas, [profileId]: replica } }));
}

/** Reads the entries that the launch left in storage. It must finish before a replica is changed. */
export function loadFullReplicas(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const isPartial = (profileId: string) => getState().logbook.replicas[profileId]?.isPartial;
    for (const profileId of Object.keys(getState().logbook.replicas).filter(isPartial)) {
      const replica = await readReplica(storage, profileId);
      // A parallel call may have finished first, and its sync may have changed or erased the replica.
      if (isPartial(profileId)) dispatch(setReplica(profileId, replica));
    }
  };
}

function replaceReplica(
  profileId: string,
  replica: Replica,
  { isReset }: { isReset: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const previous = getState().logbook.replicas[profileId];
    const storedMonths = isReset || previous?.hasWriteFailed ? undefined : previous?.months;
    let hasWriteFailed = false;
    try {
      if (!storedMonths) await removeReplica(storage, profileId);
      await writeReplica(storage, profileId, replica, storedMonths ?? {});
    } catch {
      // On a full phone the entries still show. The next page or launch stores them again.
      hasWriteFailed = true;
    }
    dispatch(setReplica(profileId, { ...replica, hasWriteFailed }));
  };
}

export function storePage(page: LogbookPage): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { cursor } = page;
    const months = applyPage(getState().logbook.replicas[cursor.profileId]?.months ?? {}, page);
    return dispatch(replaceReplica(cursor.profileId, { cursor, months }, page));
  };
}

export function dropHealthEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadFullReplicas());
    for (const [profileId, { months }] of Object.entries(getState().logbook.replicas)) {
      const deletedEntryIds = Object.values(months)
        .flat()
        .flatMap(({ id, healthKind }) => (healthKind ? id : []));
      if (deletedEntryIds.length === 0) continue;
      const keptMonths = applyPage(months, { isReset: false, entries: [], deletedEntryIds });
      await dispatch(replaceReplica(profileId, { cursor: null, months: keptMonths }, { isReset: true }));
    }
  };
}

/** Erases the entries of every profile that is not in `profileIds`. */
export function retainReplicas(profileIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    for (const profileId of Object.keys(getState().logbook.replicas)) {
      if (profileIds.includes(profileId)) continue;
      await removeReplica(storage, profileId);
      const { [profileId]: _removed, ...replicas } = getState().logbook.replicas;
      dispatch(setLogbook({ replicas }));
    }
  };
}

export function markLogbookSeen(profileId: string): AppThunk {
  return (dispatch, getState, { storage }) => {
    const cursor = getState().logbook.replicas[profileId]?.cursor;
    if (!cursor) return;
    const seenCounters = { ...getState().logbook.seenCounters, [profileId]: cursor.syncCounter };
    dispatch(setLogbook({ seenCounters }));
    // After a failed write some entries are marked as new once more.
    storage.setItem(SEEN_COUNTERS_KEY, JSON.stringify(seenCounters)).catch(() => undefined);
  };
}
