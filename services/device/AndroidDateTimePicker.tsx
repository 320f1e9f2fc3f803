import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickerValue, getPickerDates } from './pickerValue';
import type { DateTimePickerProps } from './types';

const MONDAY = 1;

/** Opens the dialog once per mount. The library's component resets the selection whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(formatPickerValue(mode, date)));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    ...getPickerDates(props),
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
