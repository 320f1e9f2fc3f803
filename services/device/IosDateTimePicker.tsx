import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { PickerSheet } from './PickerSheet';
import { formatPickerValue, getPickerDates } from './pickerValue';
import type { DateTimePickerProps } from './types';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, language, onConfirm } = props;
  const theme = useTheme();
  const dates = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(dates.value);

  return (
    <PickerSheet {...props} onConfirm={() => onConfirm(formatPickerValue(mode, selectedDate))}>
      <NativeDateTimePicker
        {...dates}
        value={selectedDate}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The German region gives 24-hour times and weeks from Monday in every language.
        locale={`${language}-DE`}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerSheet>
  );
}
