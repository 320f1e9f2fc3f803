import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { usePagedList } from '@/hooks/usePagedList';
import {
  getDataSummaryOptions,
  getSharingOptions,
  listConsentsOptions,
  listDevicesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { listAccessHistory } from '@/services/api/generated/sdk.gen';

// Almost every action in the app changes these answers, and none of them invalidates them.
const ALWAYS_REFETCH = { refetchOnMount: 'always' } as const;

/** Who sees something of the profile. */
export function useSharing(profileId: string) {
  return useQuery({ ...getSharingOptions({ path: { profile_id: profileId } }), ...ALWAYS_REFETCH });
}

export function useAccessHistory(profileId: string) {
  const path = { profile_id: profileId };
  const query = useInfiniteQuery({
    ...ALWAYS_REFETCH,
    queryKey: ['accessHistory', profileId],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listAccessHistory({ path, query: { cursor }, signal })).data,
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  return usePagedList(query);
}

export function useDataSummary() {
  return useQuery({ ...getDataSummaryOptions(), ...ALWAYS_REFETCH });
}

export function useConsentRecords() {
  return useQuery({ ...listConsentsOptions(), ...ALWAYS_REFETCH });
}

export function useDevices() {
  return useQuery({ ...listDevicesOptions(), ...ALWAYS_REFETCH });
}
