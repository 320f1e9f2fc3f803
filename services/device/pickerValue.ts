import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from './types';

// The pickers work on Date objects in the phone's time zone, and only their wall-clock fields are used.
// Noon and a day without a clock change exist in every time zone.
const REFERENCE_TIME = '12:00';
const REFERENCE_DATE = '2001-02-07';

export function formatPickerValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

export function clampDate(date: string, { minimumDate, maximumDate }: DateTimePickerProps): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** iOS displays an out-of-range value clamped without reporting a change, so `value` is clamped here. */
export function getPickerDates(props: DateTimePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  if (props.mode === 'time') return { value: parseISO(`${REFERENCE_DATE}T${props.initialValue}`) };
  return {
    value: parseISO(`${clampDate(props.initialValue, props)}T${REFERENCE_TIME}`),
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? endOfDay(parseISO(props.maximumDate)) : undefined,
  };
}
