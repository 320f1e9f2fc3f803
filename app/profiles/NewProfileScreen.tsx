import type { ScreenProps } from '@/app/navigation/types';
import { OnboardingFlow } from '@/components/profiles/OnboardingFlow';

export function NewProfileScreen({ navigation }: ScreenProps<'NewProfile'>) {
  return <OnboardingFlow onCreated={() => navigation.popTo('Main', { screen: 'Home' })} />;
}
