import * as ExpoSecureStore from 'expo-secure-store';

import { createTaskQueue } from '@/services/storage/taskQueue';

import type { SecureStore } from './types';

// expo-secure-store cannot list its keys, so `clear` relies on this index.
const INDEX_KEY = 'secureStoreIndex';

// Keeps the secrets out of backups that are restored on another phone.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const enqueue = createTaskQueue();

async function readIndex(): Promise<string[]> {
  const index = await ExpoSecureStore.getItemAsync(INDEX_KEY, OPTIONS);
  return index ? index.split(',') : [];
}

function writeIndex(keys: string[]): Promise<void> {
  return ExpoSecureStore.setItemAsync(INDEX_KEY, keys.join(','), OPTIONS);
}

export const secureStore: SecureStore = {
  getItem: (key) => enqueue(() => ExpoSecureStore.getItemAsync(key, OPTIONS)),

  setItem: (key, value) =>
    enqueue(async () => {
      const keys = await readIndex();
      if (!keys.includes(key)) await writeIndex([...keys, key]);
      await ExpoSecureStore.setItemAsync(key, value, OPTIONS);
    }),

  removeItem: (key) =>
    enqueue(async () => {
      await ExpoSecureStore.deleteItemAsync(key, OPTIONS);
      await writeIndex((await readIndex()).filter((indexedKey) => indexedKey !== key));
    }),

  clear: () =>
    enqueue(async () => {
      for (const key of [...(await readIndex()), INDEX_KEY]) {
        await ExpoSecureStore.deleteItemAsync(key, OPTIONS);
      }
    }),
};
