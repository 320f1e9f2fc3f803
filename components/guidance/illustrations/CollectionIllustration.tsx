import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { palette } from '@/components/illustrations/palette';
import { radius } from '@/constants/theme';
import type { ArticleCollection } from '@/lib/guidance/types';

import { SCENES } from './scenes';

interface Props {
  collection: ArticleCollection;
  /** A narrower frame than the default crops the landscape at both sides. */
  style?: StyleProp<ViewStyle>;
}

export function CollectionIllustration({ collection, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        viewBox="0 0 350 140"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
      >
        <Rect width={350} height={140} fill={palette.sky} />
        <Circle cx={272} cy={32} r={23} fill={palette.sun} opacity={0.15} />
        <Circle cx={272} cy={32} r={14} fill={palette.sun} />
        <Path d="M0 104Q90 74 190 98T350 88V140H0Z" fill={palette.farHill} />
        <Path d="M0 126Q120 106 230 120T350 116V140H0Z" fill={palette.nearHill} />
        <Rect x={62} y={70} width={4} height={28} rx={2} fill={palette.trunk} />
        <Ellipse cx={64} cy={58} rx={13} ry={20} fill={palette.leaves} />
        {SCENES[collection]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 350 / 140, borderRadius: radius.card, overflow: 'hidden' },
});
