import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyPage } from '@/lib/logbook/replica';
import type { LogbookPage } from '@/lib/logbook/types';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';
import { readReplicas, removeReplica, type Replica, writeReplica } from '@/services/storage/replicaStorage';

import type { AppThunk } from './store';

const SEEN_COUNTERS_KEY = 'seenLogbookCounters';

interface LogbookState {
  /** By profile id. */
  replicas: Record<string, Replica & { isStored?: false }>;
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
    replicas: await readReplicas(storage),
    seenCounters: JSON.parse((await storage.getItem(SEEN_COUNTERS_KEY)) ?? '{}'),
  };
}

export function storePage(page: LogbookPage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { profileId } = page.cursor;
    const previous = getState().logbook.replicas[profileId];
    const previousMonths = previous?.months ?? {};
    const replica: LogbookState['replicas'][string] = {
      cursor: page.cursor,
      months: applyPage(previousMonths, page),
    };
    try {
      const isRewrite = page.isReset || previous?.isStored === false;
      if (isRewrite) await removeReplica(storage, profileId);
      await writeReplica(storage, profileId, replica, isRewrite ? {} : previousMonths);
    } catch {
      // On a full phone the entries still show. The next page or launch stores them again.
      replica.isStored = false;
    }
    dispatch(setLogbook({ replicas: { ...getState().logbook.replicas, [profileId]: replica } }));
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

export function markLogbookSeen(profileId: string, syncCounter: number): AppThunk {
  return (dispatch, getState, { storage }) => {
    const seenCounters = { ...getState().logbook.seenCounters, [profileId]: syncCounter };
    dispatch(setLogbook({ seenCounters }));
    // After a failed write some entries are marked as new once more.
    storage.setItem(SEEN_COUNTERS_KEY, JSON.stringify(seenCounters)).catch(() => undefined);
  };
}
