import { type Query, QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { isRefusal } from './errors';

const STORAGE_PREFIX = 'query/';
const STALE_TIME_MS = 30_000;

/** Raise this when a response changes its shape, so that cached responses are fetched again. */
const CACHE_VERSION = 1;

/** Query options for results that are not worth storing, or whose key holds user text, such as a search. */
export const TRANSIENT_QUERY = { meta: { isTransient: true }, gcTime: 300_000 };

/** Matches every query whose key contains `profileId`. */
export function matchProfileQueries(profileId: string): QueryFilters {
  return { predicate: (query) => query.queryHash.includes(profileId) };
}

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
}

/** Creates a query client that holds the responses in `storage` and stores each new one under its own key. */
export async function createPersistentQueryClient(storage: EncryptedStorage): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A call is always attempted, so that a screen without cached data shows its error at once.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  for (const [, value] of await storage.getEntries(STORAGE_PREFIX)) {
    const { version, queryKey, data }: StoredQuery = JSON.parse(value);
    if (version === CACHE_VERSION) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
  persistQueries(queryClient, storage);
  return queryClient;
}

function persistQueries(queryClient: QueryClient, storage: EncryptedStorage): void {
  const queryCache = queryClient.getQueryCache();
  const storedData = new WeakMap<Query, unknown>(
    queryCache.getAll().map((query) => [query, query.state.data]),
  );

  async function storeQuery(query: Query, data: unknown): Promise<void> {
    // Structural sharing keeps the reference when a refetch returns equal data.
    if (query.meta?.isTransient || storedData.get(query) === data) return;
    storedData.set(query, data);
    const key = STORAGE_PREFIX + query.queryHash;
    const stored: StoredQuery = { version: CACHE_VERSION, queryKey: query.queryKey, data };
    try {
      await (data === undefined ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(stored)));
    } catch {
      // The server still has the data; the next response is written again.
      storedData.delete(query);
    }
  }

  queryCache.subscribe((event) => {
    const query: Query = event.query;
    if (event.type === 'removed') void storeQuery(query, undefined);
    if (event.type !== 'updated') return;
    if (event.action.type === 'error' && isAccessLost(event.action.error))
      query.setState({ data: undefined });
    else void storeQuery(query, query.state.data);
  });
}

function isAccessLost(error: unknown): boolean {
  return isRefusal(error) && (error.status === 403 || error.status === 404);
}
