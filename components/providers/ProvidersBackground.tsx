import { useActiveProfile } from '@/hooks/profiles/useProfiles';
import { useChecklistQueries } from '@/hooks/providers/useChecklist';
import { useShortlist } from '@/hooks/providers/useShortlist';
import type { Profile } from '@/lib/profiles/profile';

/** Caches the shortlist and the checklists, so that they work during a visit without a connection. */
export function ProvidersBackground() {
  const profile = useActiveProfile();
  return profile ? <ProfilePrefetch profile={profile} /> : null;
}

function ProfilePrefetch({ profile }: { profile: Profile }): null {
  useShortlist(profile);
  useChecklistQueries(profile);
  return null;
}
