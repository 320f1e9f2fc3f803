import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBackHandler } from './useBackHandler';

/**
 * While `onBack` is set, Android's back button calls it instead of closing the screen. The back swipe of
 * iOS can only close the whole screen, so it is turned off.
 */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isEnabled = onBack !== undefined;
  useBackHandler(() => onBack?.(), isEnabled && isFocused);

  useEffect(() => {
    if (!isEnabled) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);
}
