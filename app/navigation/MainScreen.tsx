import { WelcomeScreen } from '@/app/account/WelcomeScreen';
import { NoActiveProfileScreen } from '@/app/profiles/NoActiveProfileScreen';
import { OnboardingFlow } from '@/components/profiles/OnboardingFlow';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useActiveProfile, useProfiles } from '@/hooks/profiles/useProfiles';

import { TabNavigator } from './TabNavigator';

/** The bottom of the stack: Welcome for a guest, onboarding for a new account, and otherwise the tabs. */
export function MainScreen() {
  return useIsSignedIn() ? <SignedInScreen /> : <WelcomeScreen />;
}

function SignedInScreen() {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();

  if (activeProfile) return <TabNavigator profile={activeProfile} />;
  if (profiles.data?.length === 0) return <OnboardingFlow />;
  return <NoActiveProfileScreen />;
}
