import { TIMELINE_PAGE_SIZE } from '@/lib/logbook/timeline';
import { createAccountManager } from '@/services/account/accountManager';
import { StorageWriteError } from '@/services/api/errors';
import { createProfile, createSignInResult, createUser } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { API_URL, createErrorResponse, createFakeApi, failWithNetworkError } from '@/test/fakeApi';
import {
  createEntry,
  createMutation,
  createPage,
  createSaveChange,
  LOGBOOK_IDS,
} from '@/test/logbookFactories';

import { dropHealthEntries } from './logbookSlice';
import { enqueueMutation } from './mutationQueueSlice';
import { selectHasUnsentChanges, selectPendingMutations, selectRefusedMutations } from './selectors';
import { synchronize } from './synchronize';

const { profileId } = LOGBOOK_IDS;

let adapters;
let api;
let manager;

async function launchApp() {
  manager = createAccountManager({ adapters, apiUrl: API_URL });
  await manager.restore();
}

/** Answers each sync with the next of `pages`, and refuses each mutation whose text is "refused". */
function serveSync({ pages = [], profileIds = [profileId] } = {}) {
  api.routes['POST /sync'] = ({ body }) => {
    const results = body.mutations.map(({ mutationId, change }) => ({
      mutationId,
      errorCode: change.content.text === 'refused' ? 'invalid_input' : null,
    }));
    return { body: { results, profileIds, page: pages.shift() ?? null, hasMore: pages.length > 0 } };
  };
}

const dispatch = (action) => manager.getScope().store.dispatch(action);
const getState = () => manager.getScope().store.getState();
const runSync = (signal = new AbortController().signal) =>
  dispatch(synchronize({ signal, onApplied: async () => {} }));
const enqueueTexts = (...texts) =>
  Promise.all(texts.map((text) => dispatch(enqueueMutation(createMutation(createSaveChange({ text }))))));
const getTexts = (mutations) => mutations.map(({ change }) => change.content.text);
const listSentBatches = () => api.getRequests('POST /sync').map(({ body }) => getTexts(body.mutations));
const listReplicaEntries = () => Object.values(getState().logbook.replicas[profileId]?.months ?? {}).flat();
const readStorage = async () => JSON.stringify(await manager.getScope().storage.getEntries(''));

async function pullEntries(...entries) {
  serveSync({ pages: [createPage(entries, { isReset: true })] });
  await runSync();
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = createFakeApi({ 'GET /profiles': { body: [createProfile()] } });
  serveSync();
  await launchApp();
  await manager.signIn(createSignInResult());
});

test('queued changes survive a restart in order and count as unsent', async () => {
  await enqueueTexts('a', 'b', 'c');

  await launchApp();

  expect(getTexts(selectPendingMutations(getState()))).toEqual(['a', 'b', 'c']);
  expect(selectHasUnsentChanges(getState())).toBe(true);
});

test('a change that cannot be stored is not shown as saved', async () => {
  adapters.keyValueStore.setItem = () => Promise.reject(new Error('The disk is full.'));

  await expect(enqueueTexts('a')).rejects.toBeInstanceOf(StorageWriteError);
  expect(selectPendingMutations(getState())).toEqual([]);
});

test.each([
  ['a network error', failWithNetworkError],
  ['a captive portal', { body: '<html></html>' }],
])('the queue survives %s', async (_, response) => {
  await enqueueTexts('a');
  api.routes['POST /sync'] = response;

  await expect(runSync()).rejects.toThrow();
  expect(getTexts(selectPendingMutations(getState()))).toEqual(['a']);
});

test('a long queue is sent in batches of 50', async () => {
  await enqueueTexts(...Array(51).fill('a'));

  await runSync();

  expect(listSentBatches().map(({ length }) => length)).toEqual([50, 1]);
});

test('a refused change keeps its text and is not sent again', async () => {
  await enqueueTexts('a', 'refused', 'c');
  await runSync();

  await launchApp();
  await runSync();

  expect(getTexts(selectRefusedMutations(getState()))).toEqual(['refused']);
  expect(listSentBatches()).toEqual([['a', 'refused', 'c'], []]);
});

test('an aborted sync makes no further call and keeps its batch', async () => {
  await enqueueTexts('a');
  serveSync({ pages: [createPage([]), createPage([])] });
  const controller = new AbortController();
  const answerSync = api.routes['POST /sync'];
  api.routes['POST /sync'] = (request) => {
    controller.abort();
    return answerSync(request);
  };

  await runSync(controller.signal);

  expect(listSentBatches()).toEqual([['a']]);
  expect(getTexts(selectPendingMutations(getState()))).toEqual(['a']);
});

test('an entry that turned private leaves the state and the storage', async () => {
  await pullEntries(createEntry({ text: 'secret', occurredAt: '2026-12-01T10:00:00Z' }));

  await pullEntries(createEntry({ text: 'shared' }));

  expect(listReplicaEntries()).toMatchObject([{ text: 'shared' }]);
  expect(await readStorage()).not.toContain('secret');
});

test('the replica of a profile that is no longer listed is erased', async () => {
  await pullEntries(createEntry({ text: 'secret' }));

  serveSync({ profileIds: [] });
  await runSync();

  expect(listReplicaEntries()).toEqual([]);
  expect(await readStorage()).not.toContain('secret');
});

test('a withdrawn consent erases health entries without the network', async () => {
  await pullEntries(
    createEntry({ text: 'secret', healthKind: 'pain', healthValue: '3' }),
    createEntry({ text: 'note' }),
  );

  await dispatch(dropHealthEntries());

  expect(listReplicaEntries()).toMatchObject([{ text: 'note' }]);
  expect(await readStorage()).not.toContain('secret');
});

test('a corrupt month makes the next sync start from the beginning', async () => {
  await pullEntries(createEntry());
  const { items } = adapters.keyValueStore;
  items.set(
    [...items.keys()].find((key) => key.endsWith('/2027-01')),
    'corrupt',
  );

  await launchApp();
  await runSync();

  expect(api.getRequests('POST /sync').at(-1).body.cursors).toEqual([]);
});

describe('with more entries than a launch reads', () => {
  const OLD_INSTANT = '2025-03-01T10:00:00Z';
  const listTexts = () => listReplicaEntries().map(({ text }) => text);

  beforeEach(() =>
    pullEntries(
      ...Array.from({ length: TIMELINE_PAGE_SIZE }, () => createEntry({ text: 'recent' })),
      createEntry({ type: 'task', text: 'open task', occurredAt: OLD_INSTANT }),
      createEntry({ text: 'earliest', healthKind: 'pain', healthValue: '3', occurredAt: OLD_INSTANT }),
    ),
  );

  test('a launch reads the newest entries and every open task', async () => {
    await launchApp();

    expect(new Set(listTexts())).toEqual(new Set(['recent', 'open task']));
  });

  test('the other entries are read without the network', async () => {
    await launchApp();
    api.routes['POST /sync'] = failWithNetworkError;

    await expect(runSync()).rejects.toThrow();

    expect(listTexts()).toContain('earliest');
  });

  test('a page right after the launch keeps the stored entries of its month', async () => {
    await launchApp();
    serveSync({ pages: [createPage([createEntry({ occurredAt: OLD_INSTANT })])] });

    await runSync();

    expect(await readStorage()).toContain('earliest');
  });

  test('a consent withdrawn right after the launch erases old health entries', async () => {
    await launchApp();

    await dispatch(dropHealthEntries());

    expect(await readStorage()).not.toContain('earliest');
  });

  test('a manifest without launch entries opens with all entries and its cursor', async () => {
    const { storage } = manager.getScope();
    const key = `logbook/${profileId}/manifest`;
    const { cursor, monthNames } = JSON.parse(await storage.getItem(key));
    await storage.setItem(key, JSON.stringify({ cursor, monthNames }));

    await launchApp();

    expect(listTexts()).toContain('earliest');
    expect(getState().logbook.replicas[profileId].cursor).toEqual(cursor);
  });
});

test('after a revoked sign-in another user sends nothing, and the first user sends all', async () => {
  await enqueueTexts('a', 'b', 'c');
  api.routes['POST /sync'] = api.routes['POST /auth/refresh'] = createErrorResponse(401, 'unauthorized');
  const signOut = new Promise((resolve) => manager.subscribe(resolve));
  await runSync().catch(() => signOut);
  serveSync();

  for (const user of [createUser({ id: '00000000-0000-4000-8000-000000000009' }), createUser()]) {
    await manager.signIn(createSignInResult(user));
    await runSync();
  }

  expect(listSentBatches().slice(1)).toEqual([[], ['a', 'b', 'c']]);
});
