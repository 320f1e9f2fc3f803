import type { QueryClient } from '@tanstack/react-query';

import type { AuthState } from '@/redux/authSlice';
import { type AppStore, createStore } from '@/redux/store';
import type { LiveMessage } from '@/services/api/liveConnection';
import { createPersistentQueryClient } from '@/services/api/queryCache';
import {
  type EncryptedStorage,
  openEncryptedStorage,
  type StorageAdapters,
} from '@/services/storage/encryptedStorage';

export const GUEST_NAMESPACE = 'guest';

/** Everything that the phone holds for one user, or for the guest. Two scopes share no state. */
export interface AccountScope {
  userId: string | null;
  store: AppStore;
  queryClient: QueryClient;
  storage: EncryptedStorage;
  liveListeners: Set<(message: LiveMessage) => void>;
  /** Ignores all later writes, so that a late response cannot store data after sign-out. */
  close: () => void;
}

export async function openAccountScope(adapters: StorageAdapters, auth: AuthState): Promise<AccountScope> {
  const baseStorage = await openEncryptedStorage(adapters, auth.userId ?? GUEST_NAMESPACE);
  let isClosed = false;
  const storage: EncryptedStorage = {
    ...baseStorage,
    setItem: async (key, value) => (isClosed ? undefined : baseStorage.setItem(key, value)),
  };
  return {
    userId: auth.userId,
    store: await createStore(auth, storage),
    queryClient: await createPersistentQueryClient(storage),
    storage,
    liveListeners: new Set(),
    close: () => {
      isClosed = true;
    },
  };
}
