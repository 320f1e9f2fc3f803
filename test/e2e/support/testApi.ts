import type { APIRequestContext, APIResponse } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { DemoLogin } from '@/dev/launcher/apiServer';
import type { ProfileCreate, ProfilePublic, SignUpRequest } from '@/services/api/generated/types.gen';

import type { Mailbox } from './mailbox';

const DEVICE = { installationId: randomUUID(), deviceName: 'Testgerät' };

export interface TestAccount {
  email: string;
  password: string;
  accessToken?: string;
}

type AccountFields = Partial<SignUpRequest> & { isEmailVerified?: boolean };
type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type TestApi = ReturnType<typeof createTestApi>;

export function createEmailAddress(): string {
  return `anna.${randomUUID().slice(0, 8)}@example.org`;
}

async function parseResponse(response: APIResponse) {
  const body = await response.text();
  if (!response.ok()) {
    throw new Error(`${response.url()} answered ${response.status()}: ${body}`);
  }
  return body ? JSON.parse(body) : undefined;
}

/** Prepares a test's data through the API's own routes. */
export function createTestApi(request: APIRequestContext, mailbox: Mailbox) {
  function fetchResponse(method: HttpMethod, path: string, data?: unknown, accessToken?: string) {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
    return request.fetch(path, { method, data, headers, failOnStatusCode: false });
  }

  async function renewAccessToken(account: TestAccount): Promise<void> {
    const credentials = { email: account.email, password: account.password, ...DEVICE };
    const { accessToken } = await parseResponse(await fetchResponse('POST', '/auth/login', credentials));
    account.accessToken = accessToken;
  }

  /** Calls the API as `account` and returns the response's JSON. Throws unless the status is 2xx. */
  async function send(account: TestAccount, method: HttpMethod, path: string, body?: unknown) {
    let response = await fetchResponse(method, path, body, account.accessToken);
    // A demo account has no token yet, and a token expires when a test moves the clock.
    if (response.status() === 401) {
      await renewAccessToken(account);
      response = await fetchResponse(method, path, body, account.accessToken);
    }
    return parseResponse(response);
  }

  async function createAccount({ isEmailVerified = true, ...fields }: AccountFields = {}) {
    const body: SignUpRequest = {
      email: createEmailAddress(),
      password: 'Kaffee und Kuchen um drei',
      displayName: 'Anna',
      language: 'de',
      privacyConsent: true,
      healthConsent: true,
      consentVersion: '2027-01',
      ...DEVICE,
      ...fields,
    };
    const { user, accessToken } = await parseResponse(await fetchResponse('POST', '/auth/signup', body));
    const account = { id: user.id as string, email: body.email, password: body.password, accessToken };
    if (isEmailVerified) {
      await send(account, 'POST', '/me/email/verify', { code: await mailbox.waitForCode(account.email) });
    }
    return account;
  }

  function createProfile(account: TestAccount, fields: Partial<ProfileCreate> = {}): Promise<ProfilePublic> {
    return send(account, 'POST', '/profiles', { id: randomUUID(), displayName: 'Oma', ...fields });
  }

  async function getDemoAccount(role = 'owner'): Promise<DemoLogin> {
    const logins: DemoLogin[] = await parseResponse(await fetchResponse('GET', '/dev/logins'));
    const login = logins.find((candidate) => candidate.role === role);
    if (!login) {
      throw new Error(`No demo login has role "${role}".`);
    }
    return login;
  }

  return { send, createAccount, createProfile, getDemoAccount };
}
