import { type ColorName, radius, size } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Leaves out the ivory circle, for a button inside a row or card. */
  isPlain?: boolean;
}

export function RoundButton({ icon, label, onPress, color, isPlain = false }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.filled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colors.surface },
}));
