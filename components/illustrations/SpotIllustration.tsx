import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { palette } from './palette';

const WIDTH = 168;
const HEIGHT = 120;

/** A small landscape with `icon` on a sign, for empty, error and done states. Large text needs its space. */
export function SpotIllustration({ icon }: { icon: IconName }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect width={WIDTH} height={HEIGHT} fill={palette.sky} />
        <Circle cx={138} cy={28} r={21} fill={palette.sun} opacity={0.15} />
        <Circle cx={138} cy={28} r={13} fill={palette.sun} />
        <Path d="M0 92Q44 68 92 86T168 78V120H0Z" fill={palette.farHill} />
        <Path d="M0 108Q58 92 110 104T168 100V120H0Z" fill={palette.nearHill} />
        <Rect x={23} y={66} width={3} height={22} rx={1.5} fill={palette.trunk} />
        <Ellipse cx={24.5} cy={57} rx={10} ry={15} fill={palette.leaves} />
        <Rect x={82} y={84} width={4} height={22} rx={2} fill={palette.ivory} />
        <Rect x={54} y={28} width={60} height={60} rx={18} fill={palette.ivory} />
      </Svg>
      <View>
        <Icon name={icon} size={34} color="hero" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    width: WIDTH,
    height: HEIGHT,
    paddingTop: 41,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
