import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Note } from '@/components/ui/Note';
import { useSendingForm } from '@/hooks/letters/useSendingForm';
import { getBerlinDate, getToday } from '@/lib/dates/berlin';
import type { LetterSummary } from '@/services/api/generated/types.gen';

interface Props {
  profileId: string;
  letter: LetterSummary;
  onClose: () => void;
}

export function SendingSheet({ profileId, letter, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSendingForm(profileId, letter.id, onClose);
  return (
    <FormSheet
      title={t('letters.sending.title')}
      submitLabel={t('letters.sending.submit')}
      form={form}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="sentOn"
        label={t('letters.sending.date')}
        minimumDate={getBerlinDate(letter.createdAt)}
        maximumDate={getToday()}
      />
      <Note icon="lock-outline" text={t('letters.sending.note')} />
    </FormSheet>
  );
}
