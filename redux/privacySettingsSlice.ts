import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { throwStorageWriteError } from '@/services/api/errors';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { AppThunk } from './store';

const STORAGE_KEY = 'privacySettings';

/** The choices of one user on this phone. Signing out resets them. */
export interface PrivacySettings {
  isAppLockEnabled: boolean;
  isCrashReportingEnabled: boolean;
}

const initialState: PrivacySettings = { isAppLockEnabled: false, isCrashReportingEnabled: false };

export const privacySettingsSlice = createSlice({
  name: 'privacySettings',
  initialState,
  reducers: { setSettings: (_, { payload }: PayloadAction<PrivacySettings>) => payload },
});

export async function loadPrivacySettings(storage: EncryptedStorage): Promise<PrivacySettings> {
  return { ...initialState, ...JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') };
}

export function savePrivacySettings(changes: Partial<PrivacySettings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const settings = { ...getState().privacySettings, ...changes };
    await storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(throwStorageWriteError);
    dispatch(privacySettingsSlice.actions.setSettings(settings));
  };
}
