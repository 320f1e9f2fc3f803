import type { ScreenProps } from '@/app/navigation/types';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { Comparison } from '@/components/providers/comparison/Comparison';

export function ProviderComparisonScreen({ route: { params } }: ScreenProps<'ProviderComparison'>) {
  return (
    <ProfileBoundary profileId={params.profileId}>
      {(profile) => <Comparison profile={profile} category={params.category} />}
    </ProfileBoundary>
  );
}
