import { View } from 'react-native';

import { radius, size } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A setting. The whole row toggles it, since the system's switch is a small target. */
export function SwitchRow({ isOn, onChange, isDisabled = false, ...rowProps }: Props) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <View style={styles.thumb}>{isOn && <Icon name="check" size={size.smallIcon} color="primary" />}</View>
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} disabled={isDisabled} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} action={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
