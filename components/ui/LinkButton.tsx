import { StyleSheet } from 'react-native';

import { size, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For screen readers, when `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  /** Puts a label that is narrower than the touch target at its right edge. */
  isAlignedRight?: boolean;
}

/** A left-aligned green action inside running content. */
export function LinkButton({
  label,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel,
  isAlignedRight,
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, isAlignedRight && styles.alignedRight]}
    >
      {icon && <Icon name={icon} size={22} color="primary" />}
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: '100%',
  },
  alignedRight: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
