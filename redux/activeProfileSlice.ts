import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { AppThunk } from './store';

const STORAGE_KEY = 'activeProfileId';

interface ActiveProfileState {
  profileId: string | null;
}

const initialState: ActiveProfileState = { profileId: null };

export const activeProfileSlice = createSlice({
  name: 'activeProfile',
  initialState,
  reducers: {
    setProfileId: (_, { payload }: PayloadAction<string>) => ({ profileId: payload }),
  },
});

export async function loadActiveProfile(storage: EncryptedStorage): Promise<ActiveProfileState> {
  return { profileId: await storage.getItem(STORAGE_KEY) };
}

export function activateProfile(profileId: string): AppThunk {
  return (dispatch, _, { storage }) => {
    dispatch(activeProfileSlice.actions.setProfileId(profileId));
    // After a failed write the next launch opens the previous profile, which loses nothing.
    storage.setItem(STORAGE_KEY, profileId).catch(() => undefined);
  };
}
