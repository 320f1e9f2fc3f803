import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  getDataSummaryOptions,
  getSharingOptions,
  listAccessHistoryInfiniteOptions,
  listConsentsOptions,
  listDevicesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

// Almost every action in the app changes these answers, and none of them invalidates them.
const ALWAYS_REFETCH = { refetchOnMount: 'always' } as const;

/** Who sees something of the profile. */
export function useSharing(profileId: string) {
  return useQuery({ ...getSharingOptions({ path: { profile_id: profileId } }), ...ALWAYS_REFETCH });
}

export function useAccessHistory(profileId: string) {
  return useInfiniteQuery({
    ...listAccessHistoryInfiniteOptions({ path: { profile_id: profileId } }),
    ...ALWAYS_REFETCH,
    initialPageParam: { path: { profile_id: profileId } },
    getNextPageParam: (page) => page.nextCursor,
  });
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
