import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { REMINDER_KINDS, type ReminderKind } from '@/lib/reminders/types';
import { throwStorageWriteError } from '@/services/api/errors';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { AppThunk } from './store';

const STORAGE_KEY = 'disabledReminderKinds';

interface ReminderSettingsState {
  disabledKinds: ReminderKind[];
}

const initialState: ReminderSettingsState = { disabledKinds: [] };

export const reminderSettingsSlice = createSlice({
  name: 'reminderSettings',
  initialState,
  reducers: {
    setDisabledKinds: (_, { payload }: PayloadAction<ReminderKind[]>) => ({ disabledKinds: payload }),
  },
});

export async function loadReminderSettings(storage: EncryptedStorage): Promise<ReminderSettingsState> {
  const storedKinds = (await storage.getItem(STORAGE_KEY))?.split(',') ?? [];
  return { disabledKinds: REMINDER_KINDS.filter((kind) => storedKinds.includes(kind)) };
}

export function setReminderKindEnabled(kind: ReminderKind, isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const otherKinds = getState().reminderSettings.disabledKinds.filter((other) => other !== kind);
    const disabledKinds = isEnabled ? otherKinds : [...otherKinds, kind];
    await storage.setItem(STORAGE_KEY, disabledKinds.join(',')).catch(throwStorageWriteError);
    dispatch(reminderSettingsSlice.actions.setDisabledKinds(disabledKinds));
  };
}
