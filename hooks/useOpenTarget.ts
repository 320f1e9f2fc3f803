import { CommonActions, useNavigation } from '@react-navigation/native';

import type { NavigationTarget } from '@/lib/navigation/target';

/** Returns a function that opens a screen. A tab, under `Main`, closes the screens above it. */
export function useOpenTarget(): (target: NavigationTarget) => void {
  const navigation = useNavigation();
  return ({ screen, params }) =>
    navigation.dispatch(CommonActions.navigate(screen, params, { pop: screen === 'Main' }));
}
