import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/sheets/DateField';
import { DateTimeColumns } from '@/components/sheets/DateTimeColumns';
import { TimeField } from '@/components/sheets/TimeField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { BookingForm } from '@/hooks/bookings/useBookingForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { EMPTY_SLOT, getLastBookableDate, MAX_SLOT_COUNT } from '@/lib/bookings/bookingForm';
import { parseDate } from '@/lib/input/parsers';

export function SlotsStep({ form }: { form: BookingForm }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'slots' });
  return (
    <>
      <Heading title={t('bookings.form.slots.title')} description={t('bookings.form.slots.description')} />
      {fields.map(({ id }, index) => (
        <SlotFields
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SLOT_COUNT && (
        <Button
          icon="plus"
          label={t('bookings.form.slots.add')}
          variant="tonal"
          onPress={() => append(EMPTY_SLOT)}
        />
      )}
    </>
  );
}

function SlotFields({ form, index, onRemove }: { form: BookingForm; index: number; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { control } = form;
  const date = parseDate(useWatch({ control, name: `slots.${index}.date` }) ?? '').value;
  const label = t('bookings.form.slots.label', { position: index + 1 });

  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Row>
        <Text variant="section" style={styles.title}>
          {label}
          {date && <Text color="onSurfaceVariant"> · {formatDate(date, 'weekday')}</Text>}
        </Text>
        {onRemove && (
          <RoundButton
            icon="close"
            label={t('bookings.form.slots.remove', { label })}
            isPlain
            onPress={onRemove}
          />
        )}
      </Row>
      <DateTimeColumns>
        <DateField
          control={control}
          name={`slots.${index}.date`}
          label={t('bookings.form.slots.date')}
          minimumDate={today}
          maximumDate={getLastBookableDate()}
        />
        <TimeField control={control} name={`slots.${index}.time`} label={t('bookings.form.slots.time')} />
      </DateTimeColumns>
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
