import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useFormat } from '@/hooks/useFormat';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { createBerlinInstant } from '@/lib/dates/berlin';
import type { Mood } from '@/lib/logbook/entryForm';
import type { Series } from '@/lib/logbook/series';
import { END_OF_DAY } from '@/lib/logbook/tasks';

import { getEntryBadge } from './badges';
import { LineChart } from './LineChart';

export function TrendCard({
  series,
  firstDate,
  lastDate,
}: {
  series: Series;
  firstDate: string;
  lastDate: string;
}) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { formatValue } = useEntryTexts();
  const { formatInstant } = useEntryTimes();
  const entries = series.points.map(({ entry }) => entry).reverse();
  const { visibleItems, showMore } = useVisibleItems(entries, { initialCount: 0 });
  const [latest, earliest] = [entries[0], entries.at(-1)];
  if (!latest || !earliest) return null;

  const { kind } = series;
  const badge = getEntryBadge(latest);
  const title = t(kind === 'mood' ? 'logbook.types.mood' : `logbook.healthKinds.${kind}`);
  const summary = t('logbook.trends.summary', {
    count: entries.length,
    first: formatValue(earliest),
    last: formatValue(latest),
  });

  return (
    <Card style={styles.card}>
      <ListRow {...badge} title={title} subtitle={summary} />
      <LineChart
        series={series}
        tint={badge.tint}
        start={{ timeMs: createBerlinInstant(firstDate, '00:00').getTime(), label: formatDate(firstDate) }}
        end={{ timeMs: createBerlinInstant(lastDate, END_OF_DAY).getTime(), label: t('common.today') }}
        formatTick={kind === 'mood' ? (mood) => t(`logbook.moods.level${mood as Mood}`) : formatNumber}
        label={`${title}: ${summary}`}
      />
      {visibleItems.map((entry) => (
        <Row key={entry.id} isWrapping style={styles.value}>
          <Text variant="secondary" color="onSurfaceVariant">
            {formatInstant(entry.occurredAt)}
          </Text>
          <Text variant="bodyStrong">{formatValue(entry)}</Text>
        </Row>
      ))}
      {showMore && (
        <LinkButton
          label={t(visibleItems.length === 0 ? 'logbook.trends.showValues' : 'logbook.showMore')}
          accessibilityLabel={`${t('logbook.trends.showValues')}: ${title}`}
          trailingIcon="chevron-down"
          onPress={showMore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  value: { justifyContent: 'space-between', paddingVertical: spacing.sm },
});
