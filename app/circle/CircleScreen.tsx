import type { ScreenProps } from '@/app/navigation/types';
import { CircleView } from '@/components/circle/CircleView';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';

export function CircleScreen({ route }: ScreenProps<'Circle'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <CircleView profile={profile} />}
    </ProfileBoundary>
  );
}
