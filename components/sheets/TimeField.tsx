import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { parseTime } from '@/lib/input/parsers';

import { Picker } from './Picker';
import { TextField, type TextFieldProps } from './TextField';

const DEFAULT_TIME = '10:00';

/** A time of day that can be typed or picked. Its value is text: see `parseTime`. */
export function TimeField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickTime(time: string) {
    setIsPickerOpen(false);
    field.onChange(time);
  }

  return (
    <>
      <TextField
        kind="decimal"
        placeholder={t('common.timePlaceholder')}
        trailing={
          <RoundButton
            icon="clock-outline"
            label={t('common.openClock')}
            color="primary"
            isPlain
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <Picker
          mode="time"
          title={props.label}
          initialValue={parseTime(field.value ?? '').value ?? DEFAULT_TIME}
          onConfirm={pickTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
