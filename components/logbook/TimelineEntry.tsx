import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TimelineItem } from '@/components/ui/TimelineItem';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TimelineRow } from '@/lib/logbook/timeline';

import { getEntryBadge } from './badges';
import { EntryLines } from './EntryLines';
import type { EntryRowProps } from './EntryRow';
import { TaskCheckbox } from './TaskCheckbox';

const TIME_COLUMN_WIDTH = 48;

export const TimelineEntry = memo(function TimelineEntry({
  profile,
  entry,
  date,
  isFirstOfDay,
  isLastOfDay,
  onOpen,
}: EntryRowProps & TimelineRow) {
  const { formatDay, formatTime } = useEntryTimes();
  const isLargeText = useIsLargeText();
  const time = formatTime(entry.occurredAt);

  return (
    <View style={isLastOfDay && styles.lastOfDay}>
      {isFirstOfDay && (
        <Text role="heading" variant="section" style={styles.day}>
          {formatDay(date)}
        </Text>
      )}
      <View style={styles.row}>
        <Touchable onPress={() => onOpen(entry.id)} style={styles.content}>
          {!isLargeText && (
            <Text
              variant="secondary"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.2}
              style={styles.time}
            >
              {time}
            </Text>
          )}
          <View style={styles.item}>
            <TimelineItem {...getEntryBadge(entry)} isLast={isLastOfDay}>
              <EntryLines
                isInTimeline
                profileId={profile.id}
                entry={entry}
                time={isLargeText ? time : undefined}
              />
            </TimelineItem>
          </View>
        </Touchable>
        {entry.type === 'task' && <TaskCheckbox profile={profile} task={entry} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { marginBottom: spacing.sm },
  lastOfDay: { paddingBottom: spacing.xl },
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', minHeight: size.touchTarget },
  time: { width: TIME_COLUMN_WIDTH, paddingTop: 6 },
  item: { flex: 1 },
});
