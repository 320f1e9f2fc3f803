import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The green card for a screen's most important fact. Text on it uses `onHero` or `onHeroVariant`. */
export function HeroCard({ children, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.heroDecoration },
  topCircle: { top: -70, right: -50, width: 180, height: 180 },
  bottomCircle: { bottom: -70, left: -30, width: 120, height: 120 },
}));
