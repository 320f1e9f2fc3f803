import type { ScreenProps } from '@/app/navigation/types';
import { CombinationCalculator } from '@/components/benefits/CombinationCalculator';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';

export function CombinationScreen({ route }: ScreenProps<'Combination'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <CombinationCalculator profile={profile} />}
    </ProfileBoundary>
  );
}
