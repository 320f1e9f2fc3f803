import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { spacing, type TintName, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Series, SeriesPoint } from '@/lib/logbook/series';

const HEIGHT = 132;
/** Half a label's height, so that each label is centred on its grid line. */
const INSET = typography.tab.lineHeight / 2;
const MAX_DOT_COUNT = 40;
const MAX_FONT_SCALE = 1.2;

interface Props {
  series: Series;
  tint: TintName;
  /** The ends of the time axis. */
  start: { timeMs: number; label: string };
  end: { timeMs: number; label: string };
  formatTick: (value: number) => string;
  /** The chart in words, for screen readers. */
  label: string;
}

export function LineChart({ series: { points, ticks }, tint, start, end, formatTick, label }: Props) {
  const { colors, tints } = useTheme();
  const [width, setWidth] = useState(0);
  const [minimum, , maximum] = ticks;
  const color = tints[tint].foreground;
  const getX = (timeMs: number) =>
    INSET + ((width - 2 * INSET) * (timeMs - start.timeMs)) / (end.timeMs - start.timeMs);
  const getY = (value: number) => INSET + ((HEIGHT - 2 * INSET) * (maximum - value)) / (maximum - minimum);

  function renderLine(lineIndex: number) {
    const getPosition = ({ timeMs, values }: SeriesPoint) => ({
      cx: getX(timeMs),
      cy: getY(values[lineIndex] ?? minimum),
    });
    const positions = points.map(getPosition);
    return (
      <G key={lineIndex} stroke={color} strokeWidth={2.5}>
        <Polyline
          points={positions.flatMap(({ cx, cy }) => [cx, cy]).join(' ')}
          fill="none"
          strokeLinejoin="round"
        />
        {points.length <= MAX_DOT_COUNT &&
          positions.map((position, index) => (
            <Circle key={index} {...position} r={3.5} fill={lineIndex === 0 ? color : colors.surface} />
          ))}
      </G>
    );
  }

  const renderLabel = (text: string) => (
    <Text
      key={text}
      variant="tab"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      color="onSurfaceVariant"
      style={styles.label}
    >
      {text}
    </Text>
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.valueAxis}>
        {[...ticks].reverse().map((tick) => renderLabel(formatTick(tick)))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
          ))}
          {width > 0 && points[0]?.values.map((_, lineIndex) => renderLine(lineIndex))}
        </Svg>
        <View style={styles.timeAxis}>{[start.label, end.label].map(renderLabel)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
