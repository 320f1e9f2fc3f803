import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays } from '@/lib/dates/berlin';
import { listWeekDays, type WeekDay } from '@/lib/logbook/timeline';

const DOT_SIZE = 5;
const MAX_FONT_SCALE = 1.3;

interface DayProps extends WeekDay {
  isSelected: boolean;
  isFuture: boolean;
  onSelect: (date: string) => void;
}

function Day({ date, types, isSelected, isFuture, onSelect }: DayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const weekdayColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  const label = [formatDate(date, 'weekdayDayMonth'), ...types.map((type) => t(`logbook.types.${type}`))];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.join(', ')}
      disabled={isFuture}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay, isFuture && styles.futureDay]}
    >
      <Text variant="secondary" color={weekdayColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text
        variant="button"
        color={isSelected ? 'onPrimary' : 'onSurface'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={styles.dots}>
        {types.map((type) => (
          <View
            key={type}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimary : tints[type].foreground }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

interface Props {
  profileId: string;
  selectedDate: string;
  onSelect: (date: string) => void;
  /** A link at the right of the month's name. */
  action: ReactNode;
}

export function WeekStrip({ profileId, selectedDate, onSelect, action }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const today = useToday();
  const days = listWeekDays(useLogbook(profileId), selectedDate);
  const isCurrentWeek = days.some(({ date }) => date === today);

  function shiftDate(dayCount: number) {
    const date = addCalendarDays(selectedDate, dayCount);
    onSelect(date < today ? date : today);
  }

  return (
    <View>
      <Row isWrapping style={styles.header}>
        <View style={styles.month}>
          <RoundButton
            isPlain
            icon="chevron-left"
            label={t('logbook.previousWeek')}
            onPress={() => shiftDate(-7)}
          />
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDate(selectedDate, 'monthYear')}
          </Text>
          {!isCurrentWeek && (
            <RoundButton
              isPlain
              icon="chevron-right"
              label={t('logbook.nextWeek')}
              onPress={() => shiftDate(7)}
            />
          )}
        </View>
        {action}
      </Row>
      <View role="radiogroup" aria-label={t('logbook.week')} style={styles.days}>
        {days.map((day) => (
          <Day
            key={day.date}
            {...day}
            isSelected={day.date === selectedDate}
            isFuture={day.date > today}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { justifyContent: 'space-between', rowGap: 0 },
  month: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.lg },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.answer },
  selectedDay: { backgroundColor: colors.primary },
  futureDay: { opacity: 0.45 },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
}));
