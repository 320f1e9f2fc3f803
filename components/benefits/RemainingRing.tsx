import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useAnimatedTarget } from '@/hooks/useAnimatedTarget';
import { useTheme } from '@/hooks/useTheme';

const DIAMETER = 80;
const STROKE_WIDTH = 9;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring on the hero, filled to `fraction`. It is decorative: the text beside it states the amounts. */
export function RemainingRing({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const animatedFraction = useAnimatedTarget(fraction);
  const [drawnFraction, setDrawnFraction] = useState(0);

  useEffect(() => {
    const listenerId = animatedFraction.addListener(({ value }) => setDrawnFraction(value));
    return () => animatedFraction.removeListener(listenerId);
  }, [animatedFraction]);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.heroTrack} />
        {drawnFraction > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * drawnFraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="button" color="onHero" maxFontSizeMultiplier={1}>
        {t('benefits.budgets.percent', { percent: Math.floor(fraction * 100) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
