import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { radius } from '@/constants/theme';

import { palette } from './palette';

// Keeps the first button in view on a short phone.
const HEIGHT_FRACTION = 0.3;

export function WelcomeIllustration() {
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg viewBox="0 0 350 250" width="100%" height="100%" preserveAspectRatio="xMidYMid slice">
        <Rect width={350} height={250} fill={palette.sky} />
        <Circle cx={286} cy={58} r={28} fill={palette.sun} />
        <Circle cx={286} cy={58} r={44} fill={palette.sun} opacity={0.15} />
        <Path d="M0 190Q90 140 190 176T350 160V250H0Z" fill={palette.farHill} />
        <Path d="M0 222Q120 190 230 214T350 206V250H0Z" fill={palette.nearHill} />
        <Rect x={40} y={140} width={5} height={42} rx={2} fill={palette.trunk} />
        <Ellipse cx={42} cy={122} rx={20} ry={31} fill={palette.leaves} />
        <Path d="M112 226V140a34 34 0 0 1 68 0v86Z" fill={palette.ivory} />
        <Path d="M124 76a22 24 0 0 1 44 0v24h-44Z" fill={palette.brownHair} />
        <Circle cx={148} cy={80} r={18} fill={palette.skin} />
        <Path d="M128 78q4-24 26-18q10 3 13 14q-18 2-24-8q-4 10-15 12" fill={palette.brownHair} />
        <Path d="M176 226v-66a31 31 0 0 1 62 0v66Z" fill={palette.sun} />
        <Circle cx={215} cy={86} r={9} fill={palette.greyHair} />
        <Circle cx={202} cy={106} r={20} fill={palette.greyHair} />
        <Circle cx={200} cy={111} r={16} fill={palette.skin} />
        <Path d="M183 108q6-18 22-14q10 3 12 16q-14-2-18-9q-5 6-16 7" fill={palette.greyHair} />
        <Path
          d="M160 128q28 22 62 18"
          stroke={palette.ivory}
          strokeWidth={15}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={226} cy={145} r={7.5} fill={palette.skin} />
        <Path
          d="M256 226v-50a8 8 0 0 0-16 0"
          stroke={palette.ivory}
          strokeWidth={4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.card, overflow: 'hidden' },
});
