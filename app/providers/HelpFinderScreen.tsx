import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { HelpFinder } from '@/components/providers/finder/HelpFinder';

export function HelpFinderScreen({ route: { params } }: ScreenProps<'HelpFinder'>) {
  return (
    <ProfileBoundary profileId={params.profileId}>
      {(profile) => <HelpFinder profile={profile} />}
    </ProfileBoundary>
  );
}
