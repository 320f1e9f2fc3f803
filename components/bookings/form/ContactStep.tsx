import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/sheets/TextField';
import { Heading } from '@/components/ui/Heading';
import type { BookingForm } from '@/hooks/bookings/useBookingForm';

export function ContactStep({ form }: { form: BookingForm }) {
  const { t } = useTranslation();
  return (
    <>
      <Heading title={t('bookings.form.contact.title')} />
      <TextField
        control={form.control}
        name="contactName"
        kind="name"
        autoComplete="name"
        label={t('bookings.form.contact.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('contactPhone')}
      />
      <TextField
        control={form.control}
        name="contactPhone"
        kind="phone"
        label={t('bookings.form.contact.phone')}
        hint={t('bookings.form.contact.phoneHint')}
      />
      <TextField
        control={form.control}
        name="note"
        kind="multiline"
        label={t('bookings.form.contact.note')}
        hint={t('bookings.form.contact.noteHint')}
        isOptional
      />
    </>
  );
}
