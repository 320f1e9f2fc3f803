import { openEncryptedStorage } from '@/services/storage/encryptedStorage';
import { createFakeAdapters } from '@/test/fakeAdapters';

import { ApiError } from './errors';
import { createPersistentQueryClient, TRANSIENT_QUERY } from './queryCache';

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

async function launchQueryClient() {
  return createPersistentQueryClient(await openEncryptedStorage(adapters, 'user'));
}

function fetchQuery(queryClient, name, queryFn, options = {}) {
  return queryClient.prefetchQuery({ queryKey: [name], queryFn, staleTime: 0, ...options });
}

test('a response is there at the next launch', async () => {
  await fetchQuery(await launchQueryClient(), 'profiles', () => ['Oma']);

  expect((await launchQueryClient()).getQueryData(['profiles'])).toEqual(['Oma']);
});

test('a corrupt entry loses only its own query', async () => {
  const queryClient = await launchQueryClient();
  await fetchQuery(queryClient, 'profiles', () => ['Oma']);
  await fetchQuery(queryClient, 'benefits', () => ['care_allowance']);
  await launchQueryClient();
  const corruptKey = [...adapters.keyValueStore.items.keys()].find((key) => key.includes('benefits'));
  adapters.keyValueStore.items.set(corruptKey, 'v1:corrupt');

  const restoredQueries = (await launchQueryClient()).getQueryCache().getAll();

  expect(restoredQueries.map(({ queryKey }) => queryKey)).toEqual([['profiles']]);
});

test('a connection error keeps the stored response', async () => {
  const queryClient = await launchQueryClient();
  await fetchQuery(queryClient, 'profiles', () => ['Oma']);

  await fetchQuery(queryClient, 'profiles', () => Promise.reject(new ApiError('unexpected_response', 404)));

  expect((await launchQueryClient()).getQueryData(['profiles'])).toEqual(['Oma']);
});

test('lost access erases the stored response', async () => {
  const queryClient = await launchQueryClient();
  await fetchQuery(queryClient, 'letters', () => ['objection']);

  await fetchQuery(queryClient, 'letters', () => Promise.reject(new ApiError('not_found', 404)));

  expect((await launchQueryClient()).getQueryData(['letters'])).toBeUndefined();
});

test('a transient response is not stored', async () => {
  await fetchQuery(await launchQueryClient(), 'search', () => ['result'], {
    ...TRANSIENT_QUERY,
    gcTime: Infinity,
  });

  expect((await launchQueryClient()).getQueryData(['search'])).toBeUndefined();
});
