import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, role = 'checkbox', isSelected = false, onPress }: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={size.smallIcon} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from one edge of the screen to the other. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    flexShrink: 1,
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
