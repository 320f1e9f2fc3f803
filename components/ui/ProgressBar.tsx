import { Animated, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget';
import { createThemedStyles } from '@/hooks/useTheme';

/** A bar filled to `fraction`, from 0 to 1. It is decorative: state the value in a text beside it. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const width = useAnimatedTarget(fraction).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.bar, { width }]} />
    </View>
  );
}

/** One bar for each part of a guided flow. */
export function SegmentedProgress({ fractions }: { fractions: readonly number[] }) {
  const styles = useStyles();
  return (
    <View style={styles.segments}>
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.segment}>
          <ProgressBar fraction={fraction} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.bar },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
}));
