import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { DateField } from '@/components/sheets/DateField';
import { DateTimeColumns } from '@/components/sheets/DateTimeColumns';
import { TimeField } from '@/components/sheets/TimeField';
import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useMembers } from '@/hooks/circle/useMembers';
import type { EntryForm } from '@/hooks/logbook/useEntryForm';
import { getCapabilities } from '@/lib/profiles/profile';

export function TaskFields({ control, profileId }: Pick<EntryForm, 'control'> & { profileId: string }) {
  const { t } = useTranslation();
  const userId = useSignedInUserId();
  const [visibility, assigneeId, dueDate] = useWatch({
    control,
    name: ['visibility', 'assigneeId', 'dueDate'],
  });
  const otherWriters = (useMembers(profileId).data ?? []).filter(
    (member) => member.userId !== userId && getCapabilities(member).canWriteEntries,
  );
  const assigneeChoices = [
    { value: '', label: t('logbook.editor.nobody') },
    { value: userId, label: t('logbook.editor.myself') },
    ...otherWriters.map((member) => ({ value: member.userId, label: member.displayName })),
  ];
  const isReminded = dueDate !== '' && (assigneeId === '' || assigneeId === userId);

  return (
    <>
      <DateTimeColumns>
        <DateField control={control} name="dueDate" label={t('logbook.editor.dueDate')} />
        <TimeField control={control} name="dueTime" label={t('logbook.editor.time')} />
      </DateTimeColumns>
      {visibility === 'circle' && otherWriters.length > 0 && (
        <ChoiceField
          control={control}
          name="assigneeId"
          layout="chips"
          label={t('logbook.editor.assignee')}
          choices={assigneeChoices}
        />
      )}
      {isReminded && <PermissionNotice kind="task" />}
    </>
  );
}
