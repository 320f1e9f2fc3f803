import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { ProviderDetail } from '@/components/providers/detail/ProviderDetail';
import { useActiveProfile } from '@/hooks/profiles/useProfiles';

export function ProviderScreen({ route }: ScreenProps<'Provider'>) {
  const activeProfileId = useActiveProfile()?.id ?? '';
  const { providerId, profileId = activeProfileId, distanceMeters = null } = route.params;
  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <ProviderDetail profile={profile} providerId={providerId} distanceMeters={distanceMeters} />
      )}
    </ProfileBoundary>
  );
}
