import { writeDraft } from '@/redux/draftsSlice';
import { getMe } from '@/services/api/generated/sdk.gen';
import { createProfile, createSignInResult, createUser } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { API_URL, createErrorResponse, createFakeApi, failWithNetworkError } from '@/test/fakeApi';

import { createAccountManager } from './accountManager';

const OTHER_USER = createUser({ id: '00000000-0000-4000-8000-000000000009' });
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');
const NEW_TOKENS = { body: { accessToken: 'access-2', refreshToken: 'refresh-2' } };

let adapters;
let api;

beforeEach(() => {
  adapters = createFakeAdapters();
  api = createFakeApi({
    'GET /profiles': { body: [createProfile()] },
    'GET /me': ({ authorization }) =>
      authorization === 'Bearer access-2' ? { body: createUser() } : UNAUTHORIZED,
    'POST /auth/refresh': NEW_TOKENS,
  });
});

async function launchApp() {
  const manager = createAccountManager({ adapters, apiUrl: API_URL });
  await manager.restore();
  return manager;
}

async function launchSignedIn() {
  const manager = await launchApp();
  await manager.signIn(createSignInResult());
  return manager;
}

const saveDraft = (manager, key, value) => manager.getScope().store.dispatch(writeDraft(key, value));
const getDrafts = (manager) => manager.getScope().store.getState().drafts;

async function expireSession(manager) {
  api.routes['POST /auth/refresh'] = UNAUTHORIZED;
  const scopeChange = new Promise((resolve) => manager.subscribe(resolve));
  await getMe().catch(() => undefined);
  await scopeChange;
}

describe('an expired access token', () => {
  test('is refreshed once for ten calls that fail together', async () => {
    await launchSignedIn();

    const responses = await Promise.all(Array.from({ length: 10 }, () => getMe()));

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('is refreshed with the same token after a lost response', async () => {
    await launchSignedIn();
    api.routes['POST /auth/refresh'] = failWithNetworkError;
    await expect(getMe()).rejects.toMatchObject({ code: 'network' });
    api.routes['POST /auth/refresh'] = NEW_TOKENS;

    await getMe();

    expect(api.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken)).toEqual([
      'refresh-1',
      'refresh-1',
    ]);
  });

  test('is replaced in storage for the next launch', async () => {
    await launchSignedIn();
    await getMe();

    expect((await launchApp()).getAccessToken()).toBe('access-2');
  });
});

describe('a refused refresh token', () => {
  test('returns to the guest with a notice', async () => {
    const manager = await launchSignedIn();

    await expireSession(manager);

    expect(manager.getScope().store.getState().auth).toEqual({ userId: null, isSessionExpired: true });
  });

  test("keeps the user's drafts for the next sign-in", async () => {
    const manager = await launchSignedIn();
    await saveDraft(manager, 'letter', 'text');
    await expireSession(manager);

    await manager.signIn(createSignInResult());

    expect(getDrafts(manager)).toEqual({ letter: 'text' });
  });

  test("shows the user's drafts to no other user", async () => {
    const manager = await launchSignedIn();
    await saveDraft(manager, 'letter', 'text');
    await expireSession(manager);

    await manager.signIn(createSignInResult(OTHER_USER));

    expect(getDrafts(manager)).toEqual({});
  });
});

test("signing in moves the guest's drafts into the account, except those of the sign-in forms", async () => {
  const manager = await launchApp();
  await saveDraft(manager, 'assessment', { answers: 1 });
  await saveDraft(manager, 'auth/signUp', { email: 'anna@example.org' });

  await manager.signIn(createSignInResult());

  expect(getDrafts(manager)).toEqual({ assessment: { answers: 1 } });
});

describe('signing out', () => {
  const listUserKeys = () =>
    [...adapters.keyValueStore.items.keys()].filter((key) => key.includes(createUser().id));

  test("erases the user's data, also without a connection", async () => {
    const manager = await launchSignedIn();
    await saveDraft(manager, 'letter', 'text');
    api.routes['POST /auth/logout'] = failWithNetworkError;

    await manager.signOut(manager.getScope());

    expect(listUserKeys()).toEqual([]);
    expect((await launchApp()).getScope().userId).toBeNull();
  });

  test('ignores a write that arrives afterwards', async () => {
    const manager = await launchSignedIn();
    const userScope = manager.getScope();
    await manager.signOut(userScope);

    await userScope.store.dispatch(writeDraft('letter', 'text'));

    expect(listUserKeys()).toEqual([]);
  });
});

test('a new sign-in of the current user keeps the scope and uses the new tokens', async () => {
  const manager = await launchSignedIn();
  const scope = manager.getScope();

  await manager.signIn({ ...createSignInResult(), ...NEW_TOKENS.body });

  expect(manager.getScope()).toBe(scope);
  expect((await launchApp()).getAccessToken()).toBe('access-2');
});

test('a refresh that is refused after a new sign-in of the current user signs nobody out', async () => {
  const manager = await launchSignedIn();
  api.routes['POST /auth/refresh'] = async () => {
    await manager.signIn({ ...createSignInResult(), ...NEW_TOKENS.body });
    return UNAUTHORIZED;
  };

  await expect(getMe()).resolves.toMatchObject({ status: 200 });
});

test('a new sign-in of the current user repeats the push registration, which ended with the old one', async () => {
  const manager = await launchSignedIn();
  const { queryClient } = manager.getScope();
  queryClient.setQueryData(['pushRegistration'], true);

  await manager.signIn({ ...createSignInResult(), ...NEW_TOKENS.body });

  expect(queryClient.getQueryState(['pushRegistration']).isInvalidated).toBe(true);
});
