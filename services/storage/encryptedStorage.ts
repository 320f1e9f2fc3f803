import type { CipherKey, DeviceAdapters } from '@/services/device/types';

import { createTaskQueue } from './taskQueue';

/** Values are encrypted and keys are not, so a key holds identifiers only, never user text. */
export interface EncryptedStorage {
  getItem(key: string): Promise<string | null>;
  /** Resolves once the value is stored. Rejects on a write error, and the previous value stays. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Returns the keys that start with `prefix`, without reading their values. */
  getKeys(prefix: string): Promise<string[]>;
  /** Returns the entries whose key starts with `prefix`, sorted by key. */
  getEntries(prefix: string): Promise<[string, string][]>;
  /** Destroys the encryption key and all entries. A later write starts with a new key. */
  clear(): Promise<void>;
}

export type StorageAdapters = Pick<DeviceAdapters, 'secureStore' | 'keyValueStore' | 'cipher'>;

const FORMAT_PREFIX = 'v1:';
const NAMESPACE_PATTERN = /^[\w-]+$/;

/** Android writes a row over 2 MB without an error and then fails to read it. */
export const MAX_ROW_LENGTH = 1_900_000;

export class StorageValueTooLargeError extends Error {
  constructor(key: string, rowLength: number) {
    super(
      `The value of key "${key}" takes ${rowLength} bytes when encrypted; the limit is ${MAX_ROW_LENGTH}.`,
    );
    this.name = 'StorageValueTooLargeError';
  }
}

// One instance per namespace, so that all callers share its queue and its key.
const storagesByStore = new WeakMap<StorageAdapters['keyValueStore'], Map<string, EncryptedStorage>>();

/** Opens the storage of `namespace`: a user id, `guest` or `public`. Each has its own encryption key. */
export async function openEncryptedStorage(
  adapters: StorageAdapters,
  namespace: string,
): Promise<EncryptedStorage> {
  if (!NAMESPACE_PATTERN.test(namespace)) {
    throw new Error(`namespace "${namespace}" must match ${NAMESPACE_PATTERN}.`);
  }
  const storages = storagesByStore.get(adapters.keyValueStore) ?? new Map<string, EncryptedStorage>();
  const storage = storages.get(namespace) ?? createEncryptedStorage(adapters, namespace);
  storagesByStore.set(adapters.keyValueStore, storages.set(namespace, storage));
  return storage;
}

function createEncryptedStorage(
  { secureStore, keyValueStore, cipher }: StorageAdapters,
  namespace: string,
): EncryptedStorage {
  const rowPrefix = `encrypted/${namespace}/`;
  const secureStoreKey = `storageKey.${namespace}`;
  const enqueue = createTaskQueue();
  let cipherKey: CipherKey | null = null;

  async function loadKey(): Promise<CipherKey | null> {
    if (cipherKey) return cipherKey;
    const encodedKey = await secureStore.getItem(secureStoreKey);
    cipherKey = encodedKey === null ? null : await cipher.importKey(encodedKey);
    return cipherKey;
  }

  async function createKey(): Promise<CipherKey> {
    const encodedKey = await cipher.generateKey();
    await secureStore.setItem(secureStoreKey, encodedKey);
    cipherKey = await cipher.importKey(encodedKey);
    return cipherKey;
  }

  async function listRowKeys(prefix: string): Promise<string[]> {
    const rowKeys = await keyValueStore.getAllKeys();
    return rowKeys.filter((rowKey) => rowKey.startsWith(rowPrefix + prefix));
  }

  async function readEntries(rowKeys: string[]): Promise<[string, string][]> {
    if (rowKeys.length === 0) return [];
    // A secure store error rejects here, before any row can be mistaken for a corrupt one.
    const key = await loadKey();
    const rows = await keyValueStore.multiGet(rowKeys);
    const entries: [string, string][] = [];
    await Promise.all(
      rows.map(async ([rowKey, row]) => {
        if (row === null) return;
        const value = key && (await decryptRow(key, rowKey, row));
        if (value === null) await keyValueStore.removeItem(rowKey).catch(() => undefined);
        else entries.push([rowKey.slice(rowPrefix.length), value]);
      }),
    );
    return entries.sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  }

  async function writeEntry(key: string, value: string): Promise<void> {
    const rowKey = rowPrefix + key;
    const encryptionKey = (await loadKey()) ?? (await createKey());
    // With the row key as associated data, a value copied to another key does not decrypt.
    const row = FORMAT_PREFIX + (await encryptionKey.encrypt(value, rowKey));
    if (row.length > MAX_ROW_LENGTH) throw new StorageValueTooLargeError(key, row.length);
    await keyValueStore.setItem(rowKey, row);
  }

  async function destroyNamespace(): Promise<void> {
    // The key goes first: if the process is killed in between, the remaining rows are unreadable.
    await secureStore.removeItem(secureStoreKey);
    cipherKey = null;
    const rowKeys = await listRowKeys('');
    if (rowKeys.length > 0) await keyValueStore.multiRemove(rowKeys);
  }

  return {
    getItem: (key) => enqueue(async () => (await readEntries([rowPrefix + key]))[0]?.[1] ?? null),
    setItem: (key, value) => enqueue(() => writeEntry(key, value)),
    removeItem: (key) => enqueue(() => keyValueStore.removeItem(rowPrefix + key)),
    getKeys: (prefix) =>
      enqueue(async () => (await listRowKeys(prefix)).map((rowKey) => rowKey.slice(rowPrefix.length))),
    getEntries: (prefix) => enqueue(async () => readEntries(await listRowKeys(prefix))),
    clear: () => enqueue(destroyNamespace),
  };
}

/** Returns null for a row that is corrupt or in an unknown format. */
async function decryptRow(key: CipherKey, rowKey: string, row: string): Promise<string | null> {
  if (!row.startsWith(FORMAT_PREFIX)) return null;
  return key.decrypt(row.slice(FORMAT_PREFIX.length), rowKey).catch(() => null);
}
