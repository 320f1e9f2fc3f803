import { useTranslation } from 'react-i18next';

import { PastDateField } from '@/components/sheets/DateField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Note } from '@/components/ui/Note';
import { useSendingForm } from '@/hooks/letters/useSendingForm';
import { getBerlinDate } from '@/lib/dates/berlin';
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
      <PastDateField
        control={form.control}
        name="sentOn"
        label={t('letters.sending.date')}
        minimumDate={getBerlinDate(letter.createdAt)}
      />
      <Note icon="lock-outline" text={t('letters.sending.note')} />
    </FormSheet>
  );
}
