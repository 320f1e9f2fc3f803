import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import { createApiError } from './errors';
import { client } from './generated/client.gen';
import { refreshTokens } from './generated/sdk.gen';
import type { TokenPair } from './generated/types.gen';

const TIMEOUT_MS = 15_000;

/** The tokens of one sign-in. */
export interface Credentials {
  getTokens: () => TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  /** Called when the server refuses the refresh token. */
  onExpired: () => void;
}

function createInstance(): AxiosInstance {
  return createAxios({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
}

function throwApiError(error: unknown): never {
  throw createApiError(error);
}

function isUnauthorized(error: unknown): boolean {
  return createApiError(error).code === 'unauthorized';
}

/** Makes the generated calls go to `apiUrl`, as the user of `credentials` or as a guest. */
export function configureHttpClient(apiUrl: string, credentials: Credentials | null): void {
  const instance = createInstance();
  if (credentials) addAuthentication(instance, credentials);
  instance.interceptors.response.use(undefined, throwApiError);
  client.setConfig({ baseURL: apiUrl, axios: instance });
}

function addAuthentication(instance: AxiosInstance, credentials: Credentials): void {
  // It has no interceptors, so that neither a refresh nor a repeated call can start another refresh.
  const plainInstance = createInstance();
  const getAuthorization = () => `Bearer ${credentials.getTokens().accessToken}`;
  let pendingRefresh: Promise<void> | null = null;

  async function renewTokens(): Promise<void> {
    const { refreshToken } = credentials.getTokens();
    try {
      const { data } = await refreshTokens({ body: { refreshToken }, axios: plainInstance });
      await credentials.saveTokens(data);
    } catch (error) {
      // A password reset has replaced the sign-in meanwhile.
      if (credentials.getTokens().refreshToken !== refreshToken) return;
      if (isUnauthorized(error)) credentials.onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  instance.interceptors.request.use((config) => {
    config.headers.setAuthorization(getAuthorization());
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || !error.config || !isUnauthorized(error)) throw error;
    const { config } = error;
    // Calls that fail together share one refresh, and a late one reuses its result.
    if (config.headers.get('Authorization') === getAuthorization()) await (pendingRefresh ??= renewTokens());
    config.headers.setAuthorization(getAuthorization());
    return plainInstance.request(config);
  });
}
