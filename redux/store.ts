import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { activeProfileSlice, loadActiveProfile } from './activeProfileSlice';
import { authSlice, type AuthState } from './authSlice';
import { draftsSlice, loadDrafts } from './draftsSlice';
import { loadLogbook, logbookSlice } from './logbookSlice';
import { loadMutationQueue, mutationQueueSlice } from './mutationQueueSlice';
import { loadPrivacySettings, privacySettingsSlice } from './privacySettingsSlice';
import { loadReminderSettings, reminderSettingsSlice } from './reminderSettingsSlice';

const rootReducer = combineSlices(
  authSlice,
  activeProfileSlice,
  draftsSlice,
  logbookSlice,
  mutationQueueSlice,
  privacySettingsSlice,
  reminderSettingsSlice,
);

interface ThunkDependencies {
  storage: EncryptedStorage;
}

/** Creates the store of one user, or of the guest, from that user's `storage`. */
export async function createStore(auth: AuthState, storage: EncryptedStorage) {
  const extraArgument: ThunkDependencies = { storage };
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      auth,
      activeProfile: await loadActiveProfile(storage),
      drafts: await loadDrafts(storage),
      logbook: await loadLogbook(storage),
      mutationQueue: await loadMutationQueue(storage),
      privacySettings: await loadPrivacySettings(storage),
      reminderSettings: await loadReminderSettings(storage),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks would walk every entry on each action.
        immutableCheck: { ignoredPaths: [logbookSlice.name] },
        serializableCheck: {
          ignoredPaths: [logbookSlice.name],
          ignoredActions: [logbookSlice.actions.setLogbook.type],
        },
      }),
    devTools: false,
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
