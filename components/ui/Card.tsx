import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** For rows, which bring their own vertical padding. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isCompact, style }: Props) {
  const styles = useStyles();
  const cardStyle = [styles.card, isCompact && styles.compact, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface },
  compact: { gap: 0, paddingVertical: 2 },
}));
