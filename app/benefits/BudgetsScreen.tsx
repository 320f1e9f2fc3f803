import type { ScreenProps } from '@/app/navigation/types';
import { BudgetsView } from '@/components/benefits/BudgetsView';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';

export function BudgetsScreen({ route }: ScreenProps<'Budgets'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <BudgetsView profile={profile} />}
    </ProfileBoundary>
  );
}
