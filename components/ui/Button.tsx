import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, radius, size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  onHero: { background: 'heroButton', foreground: 'hero' },
  danger: { background: 'error', foreground: 'onPrimary' },
  text: { background: null, foreground: 'primary' },
  dangerText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

const MAX_SHORT_LABEL_LENGTH = 14;
const DISABLED_COLORS = { background: 'track', foreground: 'onSurfaceVariant' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For screen readers, when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const hasRoomForIcons = !useIsLargeText() || label.length <= MAX_SHORT_LABEL_LENGTH;
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />}
      {icon && !isLoading && hasRoomForIcons && <Icon name={icon} size={22} color={foreground} />}
      <Text variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && hasRoomForIcons && <Icon name={trailingIcon} size={22} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
