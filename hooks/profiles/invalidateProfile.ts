import type { QueryClient } from '@tanstack/react-query';

import { listProfilesQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { matchProfileQueries } from '@/services/api/queryCache';

/** Invalidates the list of profiles and every query that belongs to `profileId`. */
export function invalidateProfile(queryClient: QueryClient, profileId: string): void {
  void queryClient.invalidateQueries(matchProfileQueries(profileId));
  void queryClient.invalidateQueries({ queryKey: listProfilesQueryKey() });
}
