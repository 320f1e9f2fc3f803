import { useMemo } from 'react';

import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { usePendingMutations } from '@/hooks/sync/useMutationQueue';
import { useIsSyncStalled } from '@/hooks/sync/useSyncLoop';
import { createLogbook, type Logbook } from '@/lib/logbook/logbook';
import type { EntriesByMonth } from '@/lib/logbook/types';
import { useAppSelector } from '@/redux/hooks';

export const NO_MONTHS: EntriesByMonth = {};

/** The entries on this phone, with its queued changes applied. */
export function useLogbook(profileId: string): Logbook {
  const months = useAppSelector((state) => state.logbook.replicas[profileId]?.months ?? NO_MONTHS);
  const mutations = usePendingMutations();
  const userId = useSignedInUserId();
  return useMemo(
    () => createLogbook(months, mutations, { profileId, userId }),
    [months, mutations, profileId, userId],
  );
}

/** Tells an empty logbook from one that has not reached this phone yet. */
export function useLogbookStatus(profileId: string): 'ready' | 'loading' | 'unavailable' {
  const replica = useAppSelector((state) => state.logbook.replicas[profileId]);
  const isStalled = useIsSyncStalled();
  if (replica) return replica.isPartial ? 'loading' : 'ready';
  return isStalled ? 'unavailable' : 'loading';
}
