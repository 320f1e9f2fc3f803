import { useQuery } from '@tanstack/react-query';

import { listMembersOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** The active members of a profile's circle, the owner included. */
export function useMembers(profileId: string) {
  return useQuery(listMembersOptions({ path: { profile_id: profileId } }));
}
