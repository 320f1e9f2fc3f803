import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { type Profile, selectActiveProfile } from '@/lib/profiles/profile';
import { activateProfile } from '@/redux/activeProfileSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { listProfilesOptions } from '@/services/api/generated/@tanstack/react-query.gen';

/** Own and shared profiles, archived ones included. A guest has none. */
export function useProfiles() {
  return useQuery({ ...listProfilesOptions(), enabled: useIsSignedIn() });
}

export function useUnarchivedProfiles(): Profile[] {
  const profiles = useProfiles().data;
  return useMemo(() => (profiles ?? []).filter(({ archived }) => !archived), [profiles]);
}

export function useProfile(profileId: string | undefined): Profile | undefined {
  return useProfiles().data?.find((profile) => profile.id === profileId);
}

export function useActiveProfile(): Profile | undefined {
  const chosenId = useAppSelector((state) => state.activeProfile.profileId);
  return selectActiveProfile(useProfiles().data ?? [], chosenId);
}

export function useActivateProfile(): (profileId: string) => void {
  const dispatch = useAppDispatch();
  return (profileId) => dispatch(activateProfile(profileId));
}
