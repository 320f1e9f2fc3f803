import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { QueryState } from '@/components/ui/QueryBoundary';

import { type Action, useAction } from './useAction';

interface PagedList<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  loadMore: Action<[]>;
}

/** Joins the loaded pages of an infinite query, and provides the action of a "load more" button. */
export function usePagedList<Item>({
  data,
  error,
  refetch,
  hasNextPage,
  fetchNextPage,
}: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>): PagedList<Item> {
  const loadMore = useAction(() => fetchNextPage({ throwOnError: true }));
  return { data: data?.pages.flatMap(({ items }) => items), error, refetch, hasNextPage, loadMore };
}
