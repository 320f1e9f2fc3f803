import type { AuthState } from '@/redux/authSlice';
import { DRAFT_STORAGE_PREFIX } from '@/redux/draftsSlice';
import { getMeQueryKey, listProfilesOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { signOut as requestSignOut } from '@/services/api/generated/sdk.gen';
import type { SignInResult, TokenPair } from '@/services/api/generated/types.gen';
import { configureHttpClient, type Credentials } from '@/services/api/httpClient';
import type { DeviceAdapters } from '@/services/device/types';
import { openEncryptedStorage } from '@/services/storage/encryptedStorage';
import { prepareInstallation } from '@/services/storage/installation';

import { type AccountScope, GUEST_NAMESPACE, openAccountScope } from './accountScope';

const SESSION_KEY = 'authSession';

/** Drafts under this prefix belong to the sign-in forms and do not move into an account. */
export const AUTH_DRAFT_PREFIX = 'auth/';

interface StoredSession extends TokenPair {
  userId: string;
}

/** Why a sign-in ended, which Welcome then explains. */
type SignOutReason = Partial<Omit<AuthState, 'userId'>>;

export type AccountManager = ReturnType<typeof createAccountManager>;

/** Decides whose data the app shows, and replaces the whole scope when that changes. */
export function createAccountManager({ adapters, apiUrl }: { adapters: DeviceAdapters; apiUrl: string }) {
  const listeners = new Set<() => void>();
  let scope: AccountScope | null = null;
  let credentials: Credentials | null = null;
  let installationId = '';

  function storeSession(session: StoredSession): Promise<void> {
    return adapters.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }

  function createCredentials({ userId, ...initialTokens }: StoredSession): Credentials {
    let tokens = initialTokens;
    const isCurrent = () => credentials === sessionCredentials;
    const sessionCredentials: Credentials = {
      getTokens: () => tokens,
      async saveTokens(newTokens) {
        if (isCurrent()) await storeSession({ userId, ...newTokens });
        tokens = newTokens;
      },
      // The user's storage stays, so that drafts and queued changes are there at the next sign-in.
      onExpired: () => void (isCurrent() && openGuestScope({ isSessionExpired: true })),
    };
    return sessionCredentials;
  }

  async function openScope(session: StoredSession | null, reason: SignOutReason = {}): Promise<AccountScope> {
    const newScope = await openAccountScope(adapters, {
      userId: session?.userId ?? null,
      isSessionExpired: false,
      ...reason,
    });
    scope?.close();
    credentials = session && createCredentials(session);
    configureHttpClient(apiUrl, credentials);
    return newScope;
  }

  function publishScope(newScope: AccountScope): void {
    scope = newScope;
    listeners.forEach((listener) => listener());
  }

  async function openGuestScope(reason: SignOutReason): Promise<void> {
    credentials = null;
    await adapters.secureStore.removeItem(SESSION_KEY);
    publishScope(await openScope(null, reason));
  }

  /** Carries an estimate made without an account, and the cached public content, into the account. */
  async function moveGuestData(userId: string): Promise<void> {
    const guestStorage = await openEncryptedStorage(adapters, GUEST_NAMESPACE);
    const userStorage = await openEncryptedStorage(adapters, userId);
    for (const [key, value] of await guestStorage.getEntries('')) {
      if (!key.startsWith(DRAFT_STORAGE_PREFIX + AUTH_DRAFT_PREFIX)) await userStorage.setItem(key, value);
    }
    await guestStorage.clear();
  }

  async function restore(): Promise<void> {
    installationId = await prepareInstallation(adapters);
    const session = await adapters.secureStore.getItem(SESSION_KEY);
    publishScope(await openScope(session === null ? null : JSON.parse(session)));
  }

  async function signIn({ user, ...tokens }: SignInResult): Promise<void> {
    // A password reset replaces the sign-in of the current user, whose screens stay open.
    if (credentials && scope?.userId === user.id) {
      const { queryClient } = scope;
      await credentials.saveTokens(tokens);
      queryClient.setQueryData(getMeQueryKey(), user);
      // The push registration and the list of devices belong to the ended sign-in.
      return void queryClient.invalidateQueries();
    }
    const session = { userId: user.id, ...tokens };
    await storeSession(session);
    await moveGuestData(user.id);
    const userScope = await openScope(session);
    userScope.queryClient.setQueryData(getMeQueryKey(), user);
    await userScope.queryClient.prefetchQuery(listProfilesOptions());
    publishScope(userScope);
  }

  /** Erases the data of `userScope` from the phone and returns to Welcome. */
  async function eraseLocalAccount(userScope: AccountScope, reason: SignOutReason = {}): Promise<void> {
    // A call that the server refuses meanwhile must not count as an expired sign-in.
    credentials = null;
    userScope.close();
    await userScope.storage.clear();
    await adapters.notifications.replaceReminders([]);
    await openGuestScope(reason);
  }

  async function signOut(userScope: AccountScope): Promise<void> {
    // Signing out works offline too. The server then ends the sign-in when it has been idle.
    await requestSignOut().catch(() => undefined);
    await eraseLocalAccount(userScope);
  }

  return {
    apiUrl,
    restore,
    signIn,
    signOut,
    eraseLocalAccount,
    getScope: () => scope,
    getAccessToken: () => credentials?.getTokens().accessToken ?? null,
    getDevice: () => ({ installationId, deviceName: adapters.deviceName }),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
