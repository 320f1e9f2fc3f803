import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

import { PickerSheet } from '@/services/device/PickerSheet';
import { clampDate } from '@/services/device/pickerValue';
import type { DateTimePickerProps } from '@/services/device/types';

import { MonthCalendar } from './MonthCalendar';

const SUGGESTED_TIMES = Array.from({ length: 12 }, (_, index) => `${String(index + 8).padStart(2, '0')}:00`);

function formatInput(value: string): string {
  return value.split('-').reverse().join('.');
}

/** Accepts `25.01.2027` and `2027-01-25`, or `09:30`. Returns null for an invalid or out-of-range value. */
function parseInput(text: string, props: DateTimePickerProps): string | null {
  if (props.mode === 'time') return /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? text : null;
  const date = text.split('.').reverse().join('-');
  const isValid = /^\d{4}-\d\d-\d\d$/.test(date) && isMatch(date, 'yyyy-MM-dd');
  return isValid && clampDate(date, props) === date ? date : null;
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, language, onConfirm } = props;
  const { colors, fonts } = useTheme();
  const initialValue = mode === 'date' ? clampDate(props.initialValue, props) : props.initialValue;
  const [text, setText] = useState(formatInput(initialValue));
  const [hasError, setHasError] = useState(false);
  const value = parseInput(text, props);
  const displayedDate = value ?? initialValue;

  function confirmValue() {
    if (value) onConfirm(value);
    else setHasError(true);
  }

  return (
    <PickerSheet {...props} onConfirm={confirmValue}>
      <View style={styles.content}>
        <TextInput
          testID="date-time-picker"
          aria-label={title}
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirmValue}
          style={[styles.input, fonts.titleMedium, { color: colors.onSurface, borderColor: colors.outline }]}
        />
        {hasError && !value && (
          <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
            {language === 'de' ? 'Diese Angabe ist hier nicht möglich.' : 'This value is not possible here.'}
          </Text>
        )}
        {mode === 'date' ? (
          <MonthCalendar
            key={displayedDate.slice(0, 'YYYY-MM'.length)}
            selectedDate={displayedDate}
            language={language}
            isSelectable={(date) => clampDate(date, props) === date}
            onSelect={(date) => setText(formatInput(date))}
          />
        ) : (
          <View style={styles.times}>
            {SUGGESTED_TIMES.map((time) => (
              <Button
                key={time}
                compact
                mode={time === value ? 'contained' : 'text'}
                style={styles.time}
                onPress={() => setText(time)}
              >
                {time}
              </Button>
            ))}
          </View>
        )}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'stretch', gap: 8, paddingHorizontal: 16 },
  input: { minHeight: 52, paddingHorizontal: 16, borderWidth: 1, borderRadius: 14 },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  time: { flexGrow: 1, minWidth: '30%', borderRadius: 14 },
});
