import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { throwStorageWriteError } from '@/services/api/errors';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { AppThunk } from './store';

export const DRAFT_STORAGE_PREFIX = 'draft/';

/** Maps a draft key to the JSON value of an unfinished form. */
type DraftsState = Record<string, unknown>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    setDraft(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    removeDraft(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export async function loadDrafts(storage: EncryptedStorage): Promise<DraftsState> {
  const entries = await storage.getEntries(DRAFT_STORAGE_PREFIX);
  return Object.fromEntries(
    entries.map(([key, value]) => [key.slice(DRAFT_STORAGE_PREFIX.length), JSON.parse(value)]),
  );
}

/** Updates the state at once, and resolves when the draft is in storage. */
export function writeDraft(key: string, value: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    // The store freezes its values, so it takes a copy and not the form's own object.
    const json = JSON.stringify(value);
    dispatch(draftsSlice.actions.setDraft({ key, value: JSON.parse(json) }));
    await storage.setItem(DRAFT_STORAGE_PREFIX + key, json).catch(throwStorageWriteError);
  };
}

export function deleteDraft(key: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    dispatch(draftsSlice.actions.removeDraft(key));
    await storage.removeItem(DRAFT_STORAGE_PREFIX + key).catch(throwStorageWriteError);
  };
}

/** Deletes every draft whose key contains `keyPart`, such as the id of a deleted profile. */
export function deleteMatchingDrafts(keyPart: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const keys = Object.keys(getState().drafts).filter((key) => key.includes(keyPart));
    await Promise.all(keys.map((key) => dispatch(deleteDraft(key))));
  };
}
