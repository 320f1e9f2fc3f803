import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';

/** Writes an applied change into the cache at once, and then refetches what the server made of it. */
export async function updateQueryData<Data, Error>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  update: (data: Data | undefined) => Data,
): Promise<void> {
  // A response that is under way may predate the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data, QueryKey>(queryKey, update);
  void queryClient.invalidateQueries({ queryKey });
}
