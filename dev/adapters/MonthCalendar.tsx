import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

import { formatPickerValue } from '@/services/device/pickerValue';

interface MonthCalendarProps {
  selectedDate: string;
  language: string;
  isSelectable(date: string): boolean;
  onSelect(date: string): void;
}

const DAYS_PER_WEEK = 7;

export function MonthCalendar({ selectedDate, language, isSelectable, onSelect }: MonthCalendarProps) {
  const { colors } = useTheme();
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate)));
  const days = eachDayOfInterval({ start: startOfISOWeek(month), end: endOfISOWeek(endOfMonth(month)) });
  const formatMonth = (date: Date) => date.toLocaleDateString(language, { month: 'long', year: 'numeric' });

  function renderMonthButton(icon: string, offset: number) {
    const targetMonth = addMonths(month, offset);
    return (
      <IconButton
        icon={icon}
        iconColor={colors.primary}
        accessibilityLabel={formatMonth(targetMonth)}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  function renderDay(day: Date) {
    const date = formatPickerValue('date', day);
    if (day.getMonth() !== month.getMonth()) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={day.toLocaleDateString(language, { dateStyle: 'long' })}
        disabled={!isSelectable(date)}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          isSelected && { backgroundColor: colors.primary },
          !isSelectable(date) && styles.disabled,
        ]}
      >
        <Text
          variant="bodyLarge"
          maxFontSizeMultiplier={1.4}
          style={isSelected && { color: colors.onPrimary }}
        >
          {day.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('chevron-left', -1)}
        <Text variant="titleMedium" maxFontSizeMultiplier={1.2}>
          {formatMonth(month)}
        </Text>
        {renderMonthButton('chevron-right', 1)}
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <Text
            key={day.getDay()}
            variant="bodyMedium"
            maxFontSizeMultiplier={1.2}
            style={[styles.weekday, { color: colors.onSurfaceVariant }]}
          >
            {day.toLocaleDateString(language, { weekday: 'short' })}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', paddingBottom: 4, textAlign: 'center' },
  cell: { width: '14.28%', minHeight: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  disabled: { opacity: 0.35 },
});
