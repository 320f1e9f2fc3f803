import { View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ segments, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={[styles.control, !isLargeText && styles.horizontal]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'onSurfaceVariant'} isCentered>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: { padding: spacing.xs, borderRadius: radius.control, backgroundColor: colors.track },
  horizontal: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    minHeight: size.touchTarget - spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.surface },
}));
