import { WelcomeScreen } from '@/app/account/WelcomeScreen';
import { NoActiveProfileScreen } from '@/app/profiles/NoActiveProfileScreen';
import { ReceivedInvite } from '@/components/circle/ReceivedInvite';
import { OnboardingFlow } from '@/components/profiles/OnboardingFlow';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { usePendingInviteToken } from '@/hooks/circle/useReceivedInvite';
import { useActiveProfile, useProfiles } from '@/hooks/profiles/useProfiles';

import { TabNavigator } from './TabNavigator';

/** The bottom of the stack: Welcome for a guest, onboarding for a new account, and otherwise the tabs. */
export function MainScreen() {
  return useIsSignedIn() ? <SignedInScreen /> : <WelcomeScreen />;
}

function SignedInScreen() {
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const { draft: inviteToken } = usePendingInviteToken();

  // An invite that was opened before signing in comes first, so that an invitee skips onboarding.
  if (inviteToken) return <ReceivedInvite token={inviteToken} />;
  if (activeProfile) return <TabNavigator profile={activeProfile} />;
  if (profiles.data?.length === 0) return <OnboardingFlow />;
  return <NoActiveProfileScreen />;
}
