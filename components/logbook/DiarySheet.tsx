import { useTranslation } from 'react-i18next';

import { CheckboxField } from '@/components/sheets/CheckboxField';
import { PastDateField } from '@/components/sheets/DateField';
import { DateTimeColumns } from '@/components/sheets/DateTimeColumns';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDiaryForm } from '@/hooks/logbook/useDiaryForm';
import { useLogbook } from '@/hooks/logbook/useLogbook';

export function DiarySheet({ profileId, onClose }: { profileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const hasPendingChanges = useLogbook(profileId).overrides.size > 0;
  const form = useDiaryForm(profileId);
  const { control } = form;

  return (
    <FormSheet
      title={t('logbook.diary.title')}
      form={form}
      submitLabel={t('logbook.diary.submit')}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t('logbook.diary.text')}</Text>
      <DateTimeColumns>
        <PastDateField control={control} name="startDate" label={t('logbook.diary.startDate')} />
        <PastDateField control={control} name="endDate" label={t('logbook.diary.endDate')} />
      </DateTimeColumns>
      <Stack gap="sm">
        <CheckboxField control={control} name="isEvidenceOnly" label={t('logbook.diary.evidenceOnly')} />
        <CheckboxField
          control={control}
          name="includesPrivateEntries"
          label={t('logbook.diary.private')}
          description={t('logbook.diary.privateHint')}
        />
      </Stack>
      {hasPendingChanges && <Notice icon="cloud-clock-outline" text={t('logbook.diary.pending')} />}
    </FormSheet>
  );
}
