import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { radius, size, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Row, Stack } from './Stack';

interface Props {
  /** The heights of cards above the rows, such as the hero. */
  cardHeights?: readonly number[];
  /** Repeats each card side by side, as in a grid. */
  columnCount?: number;
  /** Lines of running text between the cards and the rows. */
  lineCount?: number;
  rowCount?: number;
}

/** Grey shapes in the layout of the content that is loading. */
export function Skeleton({ cardHeights = [], columnCount = 1, lineCount = 0, rowCount = 3 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderLine = (width: DimensionValue) => <View style={[styles.line, { width }]} />;
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {cardHeights.map((height, index) => (
        <Row key={index}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={[styles.card, { height }]} />
          ))}
        </Row>
      ))}
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, { width: index === lineCount - 1 ? '60%' : '100%' }]} />
      ))}
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={styles.badge} />
          <Stack gap="sm" style={styles.lines}>
            {renderLine('70%')}
            {renderLine('45%')}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, borderRadius: radius.card, backgroundColor: colors.track },
  row: { paddingVertical: spacing.xs },
  badge: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  lines: { flex: 1 },
  line: { height: spacing.md, borderRadius: radius.round, backgroundColor: colors.track },
}));
