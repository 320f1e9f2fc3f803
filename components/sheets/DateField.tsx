import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { useToday } from '@/hooks/useToday';
import { getToday } from '@/lib/dates/berlin';
import { formatDateInput } from '@/lib/format/formatters';
import { parseDate } from '@/lib/input/parsers';

import { Picker } from './Picker';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  /** ISO dates that limit the picker. The form's schema must check typed dates itself. */
  minimumDate?: string;
  maximumDate?: string;
}

/** A date that can be typed or picked. Its value is text: see `formatDateInput` and `parseDate`. */
export function DateField<Values extends FieldValues, Output>({
  minimumDate,
  maximumDate,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickDate(date: string) {
    setIsPickerOpen(false);
    field.onChange(formatDateInput(date));
  }

  return (
    <>
      <TextField
        kind="decimal"
        placeholder={t('common.datePlaceholder')}
        trailing={
          <RoundButton
            icon="calendar-month-outline"
            label={t('common.openCalendar')}
            color="primary"
            isPlain
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <Picker
          mode="date"
          title={fieldProps.label}
          initialValue={parseDate(field.value ?? '').value ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={pickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A `DateField` whose picker ends at today. */
export function PastDateField<Values extends FieldValues, Output>(
  props: Omit<Props<Values, Output>, 'maximumDate'>,
) {
  const today = useToday();
  return <DateField {...props} maximumDate={today} />;
}
