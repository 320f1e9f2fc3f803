import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

interface Options {
  durationMs?: number;
  /** Only opacity and transforms can run on the native driver. */
  useNativeDriver?: boolean;
}

/** Returns a value that moves from 0 to `target`, or jumps there when the user has reduced motion. */
export function useAnimatedTarget(
  target: number,
  { durationMs = 400, useNativeDriver = false }: Options = {},
): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(value, {
        toValue: target,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver,
      }).start();
    });
    return () => value.stopAnimation();
  }, [value, target, durationMs, useNativeDriver]);

  return value;
}
