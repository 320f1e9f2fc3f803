import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLiveEvents } from '@/hooks/useLiveEvents';
import { deleteMatchingDrafts } from '@/redux/draftsSlice';
import { useAppDispatch } from '@/redux/hooks';
import { matchProfileQueries } from '@/services/api/queryCache';

import { invalidateProfile } from './invalidateProfile';
import { useProfiles } from './useProfiles';

/** Refetches a profile that changed elsewhere, and erases the cache and drafts of one that left the list. */
export function useProfileUpdates(): void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { data: profiles } = useProfiles();
  const previousProfilesRef = useRef(profiles);

  useLiveEvents('profile', (profileId) => {
    if (profileId === null) return;
    invalidateProfile(queryClient, profileId);
  });

  useEffect(() => {
    if (!profiles) return;
    for (const { id } of previousProfilesRef.current ?? []) {
      if (profiles.some((profile) => profile.id === id)) continue;
      queryClient.removeQueries(matchProfileQueries(id));
      // A draft that cannot be deleted stays encrypted until sign-out.
      dispatch(deleteMatchingDrafts(id)).catch(() => undefined);
    }
    previousProfilesRef.current = profiles;
  }, [profiles, queryClient, dispatch]);
}
