import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useMe } from '@/hooks/account/useMe';
import { cacheAppliedTrackings } from '@/hooks/benefits/useBenefitTracking';
import { cacheAppliedProgress } from '@/hooks/guidance/useArticleProgress';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { getRetryDelayMs, type QueuedMutation } from '@/lib/sync/mutations';
import { useAppDispatch } from '@/redux/hooks';
import { dropHealthEntries } from '@/redux/logbookSlice';
import { synchronize } from '@/redux/synchronize';
import { listProfilesQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';
import { createTaskQueue } from '@/services/storage/taskQueue';

import { usePendingMutations } from './useMutationQueue';

const QUERY_KEY = ['sync'];

/**
 * Keeps the phone and the server in step. Mount it once. The sync is a query without data, so that it runs
 * on reconnect, on foreground and on pull to refresh like any other, and stops when it unmounts.
 */
export function useSyncLoop(): void {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [runExclusively] = useState(createTaskQueue);
  const failureCountRef = useRef(0);
  const newestMutationId = usePendingMutations().at(-1)?.mutationId;
  const profileIds = useProfiles()
    .data?.map(({ id }) => id)
    .join();
  const lacksHealthConsent = useMe().data?.healthConsentAt === null;

  async function onApplied(mutations: QueuedMutation[]): Promise<void> {
    await cacheAppliedProgress(queryClient, mutations);
    await cacheAppliedTrackings(queryClient, mutations);
  }

  const { refetch } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      failureCountRef.current += 1;
      await runExclusively(() => dispatch(synchronize({ signal, onApplied })));
      failureCountRef.current = 0;
      return null;
    },
    // Without data, a refetch would join the running sync instead of following it.
    initialData: null,
    staleTime: 0,
    refetchOnMount: false,
    refetchInterval: ({ state }) => state.status === 'error' && getRetryDelayMs(failureCountRef.current),
  });

  // Every change of access comes with a profile event. A new connection may have missed one.
  useLiveEvents('profile', (profileId) => {
    if (profileId === null) void queryClient.invalidateQueries({ queryKey: listProfilesQueryKey() });
    else void refetch();
  });
  useLiveEvents('logbook', () => void refetch());

  useEffect(() => {
    if (newestMutationId) void refetch();
  }, [newestMutationId, refetch]);

  useEffect(() => void refetch(), [profileIds, refetch]);

  // A withdrawal takes effect on this phone even if the connection ends right after it.
  useEffect(() => {
    if (lacksHealthConsent) void runExclusively(() => dispatch(dropHealthEntries()));
  }, [lacksHealthConsent, runExclusively, dispatch]);
}

/** True while the phone is offline or its last sync has failed. */
export function useIsSyncStalled(): boolean {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasFailed = useSyncExternalStore(
    queryClient.getQueryCache().subscribe,
    () => queryClient.getQueryState(QUERY_KEY)?.status === 'error',
  );
  return !isOnline || hasFailed;
}
