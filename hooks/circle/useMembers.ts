import { useQueries, useQuery } from '@tanstack/react-query';

import { useUnarchivedProfiles } from '@/hooks/profiles/useProfiles';
import { listMembersOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** The active members of a profile's circle, the owner included. */
export function useMembers(profileId: string) {
  return useQuery(listMembersOptions({ path: { profile_id: profileId } }));
}

/** Fetches the members that the phone lacks, since writing offline needs their names. Mount it once. */
export function useOfflineMembers(): void {
  useQueries({
    queries: useUnarchivedProfiles().map(({ id }) => ({
      ...listMembersOptions({ path: { profile_id: id } }),
      staleTime: Infinity,
    })),
  });
}
