import { createFakeAdapters } from '@/test/fakeAdapters';

import { MAX_ROW_LENGTH, openEncryptedStorage, StorageValueTooLargeError } from './encryptedStorage';

let adapters;
let storage;

beforeEach(async () => {
  adapters = createFakeAdapters();
  storage = await openEncryptedStorage(adapters, 'anna');
});

/** A new store object over the same items has no cached instance or key, like a new process. */
function reopenAfterRestart(namespace = 'anna') {
  return openEncryptedStorage({ ...adapters, keyValueStore: { ...adapters.keyValueStore } }, namespace);
}

test.each(['Ayşe Yılmaz 🌷', ''])('returns %j after a restart', async (value) => {
  await storage.setItem('draft', value);

  expect(await (await reopenAfterRestart()).getItem('draft')).toBe(value);
});

test('stores a format version and no plaintext', async () => {
  await storage.setItem('draft', 'Blutdruck 150');

  const row = adapters.keyValueStore.items.get('encrypted/anna/draft');
  expect(row).toMatch(/^v1:[\w+/=]+$/);
  expect(Buffer.from(row.slice(3), 'base64').toString()).not.toContain('Blutdruck');
});

test('hides one namespace from another', async () => {
  await storage.setItem('draft', 'text');

  expect(await (await openEncryptedStorage(adapters, 'ann')).getEntries('')).toEqual([]);
});

test('lists the entries under a prefix in key order', async () => {
  await Promise.all([
    storage.setItem('queue/2', 'b'),
    storage.setItem('queue/1', 'a'),
    storage.setItem('x', 'c'),
  ]);

  expect(await storage.getEntries('queue/')).toEqual([
    ['queue/1', 'a'],
    ['queue/2', 'b'],
  ]);
});

test('applies writes in call order when the first is slower', async () => {
  await storage.setItem('draft', 'initial');
  jest.spyOn(adapters.keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve));
    adapters.keyValueStore.items.set(key, value);
  });

  await Promise.all([storage.setItem('draft', 'first'), storage.setItem('draft', 'second')]);

  expect(await storage.getItem('draft')).toBe('second');
});

test('creates one key when two callers open a new namespace at once', async () => {
  const writeItem = async (key) => (await openEncryptedStorage(adapters, 'guest')).setItem(key, 'text');

  await Promise.all([writeItem('a'), writeItem('b')]);

  expect(await (await reopenAfterRestart('guest')).getEntries('')).toHaveLength(2);
});

test('rejects a failed write and keeps the previous value', async () => {
  await storage.setItem('draft', 'previous');
  jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setItem('draft', 'next')).rejects.toThrow('disk full');
  expect(await storage.getItem('draft')).toBe('previous');
});

test('refuses a value over the row limit', async () => {
  await expect(storage.setItem('query', 'a'.repeat(MAX_ROW_LENGTH))).rejects.toThrow(
    StorageValueTooLargeError,
  );
});

test.each([
  ['truncated', (rows) => rows.get('encrypted/anna/corrupt').slice(0, -6)],
  ['in an unknown format', (rows) => rows.get('encrypted/anna/corrupt').replace('v1', 'v9')],
  ['copied from another key', (rows) => rows.get('encrypted/anna/intact')],
])('drops only the row that is %s', async (_description, createRow) => {
  const rows = adapters.keyValueStore.items;
  await Promise.all([storage.setItem('corrupt', 'a'), storage.setItem('intact', 'b')]);
  rows.set('encrypted/anna/corrupt', createRow(rows));

  expect(await storage.getEntries('')).toEqual([['intact', 'b']]);
  expect([...rows.keys()]).toEqual(['encrypted/anna/intact']);
});

test('keeps the rows while the secure store is unreadable', async () => {
  await storage.setItem('draft', 'text');
  const restartedStorage = await reopenAfterRestart();
  jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));

  await expect(restartedStorage.getItem('draft')).rejects.toThrow('keychain locked');
  expect(await restartedStorage.getItem('draft')).toBe('text');
});

test('clear destroys the key and rows of its own namespace, including a pending write', async () => {
  await (await openEncryptedStorage(adapters, 'public')).setItem('rules', 'text');

  await Promise.all([storage.setItem('draft', 'text'), storage.clear()]);

  expect([...adapters.secureStore.items.keys()]).toEqual(['storageKey.public']);
  expect([...adapters.keyValueStore.items.keys()]).toEqual(['encrypted/public/rules']);
});

test('a write after clear survives a restart', async () => {
  await storage.setItem('draft', 'first');
  await storage.clear();
  await storage.setItem('draft', 'second');

  expect(await (await reopenAfterRestart()).getItem('draft')).toBe('second');
});

test('refuses a namespace that could overlap another', async () => {
  await expect(openEncryptedStorage(adapters, 'anna/drafts')).rejects.toThrow('must match');
});
