import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useAction } from '@/hooks/useAction';
import type { Profile } from '@/lib/profiles/profile';
import { isDefaultSearch, type ProviderSearch } from '@/lib/providers/search';
import type { ProviderSummary } from '@/lib/providers/types';
import { searchProviders } from '@/services/api/generated/sdk.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';

export interface SearchResults {
  providers: ProviderSummary[];
  isPostcodeKnown: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** A default search is stored for offline use, under a key without the postcode. Others stay in memory. */
export function useProviderSearch(profile: Profile, search: ProviderSearch): QueryState<SearchResults> {
  const postcode = search.postcode ?? profile.postcode;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...(isDefaultSearch(search)
      ? { queryKey: ['providerSearch', profile.id, search.category] }
      : { queryKey: ['providerSearch', { ...search, postcode }], ...TRANSIENT_QUERY }),
    async queryFn({ pageParam: cursor, signal }) {
      const query = { ...search, name: search.name ?? undefined, postcode, cursor };
      return { ...(await searchProviders({ query, signal })).data, postcode };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const nextPage = useAction(() => fetchNextPage({ throwOnError: true }));

  const firstPage = data?.pages[0];
  const isForOtherPostcode = firstPage !== undefined && firstPage.postcode !== postcode;
  useEffect(() => {
    if (isForOtherPostcode) void refetch();
  }, [isForOtherPostcode, postcode, refetch]);

  if (!data || !firstPage || isForOtherPostcode) return { data: undefined, error, refetch };
  return {
    data: {
      providers: data.pages.flatMap((page) => page.items),
      isPostcodeKnown: firstPage.isPostcodeKnown,
      hasMore: hasNextPage,
      isLoadingMore: nextPage.isPending,
      loadMore: nextPage.run,
    },
    error,
    refetch,
  };
}
