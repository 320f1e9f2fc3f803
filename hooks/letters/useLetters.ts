import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/hooks/profiles/useProfiles';
import { getCapabilities } from '@/lib/profiles/profile';
import {
  getLetterContextOptions,
  getLetterOptions,
  listLettersOptions,
  listLetterTypesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useLetterTypes() {
  return useQuery(listLetterTypesOptions());
}

/** The finished and the sent letters, newest first. Only the profile's owner gets any. */
export function useLetters(profileId: string) {
  return useQuery({
    ...listLettersOptions({ path: { profile_id: profileId } }),
    enabled: useIsOwner(profileId),
  });
}

/** The letter types that fit the profile, and the answers that are already known. */
export function useLetterContext(profileId: string) {
  return useQuery({
    ...getLetterContextOptions({ path: { profile_id: profileId } }),
    enabled: useIsOwner(profileId),
    // It follows the profile and the application, which other screens change.
    refetchOnMount: 'always',
  });
}

export function useLetter(profileId: string, letterId: string) {
  return useQuery(getLetterOptions({ path: { profile_id: profileId, letter_id: letterId } }));
}

function useIsOwner(profileId: string): boolean {
  const profile = useProfile(profileId);
  return profile !== undefined && getCapabilities(profile).canManage;
}
