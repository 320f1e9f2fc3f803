import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { Shortlist } from '@/components/providers/Shortlist';

export function ShortlistScreen({ route: { params } }: ScreenProps<'Shortlist'>) {
  return (
    <ProfileBoundary profileId={params.profileId}>
      {(profile) => <Shortlist profile={profile} />}
    </ProfileBoundary>
  );
}
