import { useAdapters } from './useAdapters';

/** Returns a function that plays the light haptic of a tick. */
export function useHaptics(): () => void {
  const { haptics } = useAdapters();
  return () => haptics.playTick();
}
