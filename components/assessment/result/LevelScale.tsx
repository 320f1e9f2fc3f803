import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, size, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { getMaxTotalPoints, type Score } from '@/lib/assessment/scoring';
import type { RuleSet } from '@/lib/assessment/types';

/** The levels side by side, each as wide as its range of points. The text above it states the same facts. */
export function LevelScale({ ruleSet, score }: { ruleSet: RuleSet; score: Score }) {
  const styles = useStyles();
  const maxPoints = getMaxTotalPoints(ruleSet);
  const lowerBounds = [0, ...ruleSet.careLevelThresholds];
  const markedPoints = (score.totalPoints.min + score.totalPoints.max) / 2;

  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.marker, { left: `${(markedPoints / maxPoints) * 100}%` }]}>
        <Icon name="menu-down" color="accent" />
      </View>
      {lowerBounds.map((lowerBound, level) => {
        const isReached = score.careLevel.min <= level && level <= score.careLevel.max;
        return (
          <View key={level} style={{ flex: (lowerBounds[level + 1] ?? maxPoints) - lowerBound }}>
            <View style={[styles.segment, isReached && styles.reachedSegment]}>
              <Text
                variant="secondaryStrong"
                color={isReached ? 'hero' : 'onHero'}
                maxFontSizeMultiplier={1.3}
              >
                {level === 0 ? '–' : level}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { flexDirection: 'row', marginTop: spacing.sm, marginHorizontal: -2 },
  marker: { position: 'absolute', top: -spacing.gutter, marginLeft: -size.icon / 2 },
  segment: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.paper,
    backgroundColor: colors.heroTrack,
  },
  reachedSegment: { backgroundColor: colors.heroButton },
}));
