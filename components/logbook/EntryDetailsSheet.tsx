import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Columns, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useDeleteEntry, useSetTaskDone } from '@/hooks/logbook/useEntryActions';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useMemberNames } from '@/hooks/logbook/useMemberNames';
import { findEntry } from '@/lib/logbook/logbook';
import { getEntryPermissions } from '@/lib/logbook/permissions';
import type { LogEntry } from '@/lib/logbook/types';
import type { Profile } from '@/lib/profiles/profile';

import { EntrySheet } from './editor/EntrySheet';
import { EntryPills } from './EntryPills';

interface DetailsProps {
  profile: Profile;
  entry: LogEntry;
  onEdit: () => void;
  onClose: () => void;
}

function EntryDetails({ profile, entry, onEdit, onClose }: DetailsProps) {
  const { t } = useTranslation();
  const { formatTitle } = useEntryTexts();
  const { formatInstant, formatDue } = useEntryTimes();
  const { getName } = useMemberNames(profile.id);
  const userId = useSignedInUserId();
  const authorName = getName(entry.authorId);
  const { canEdit, canTick } = getEntryPermissions(entry, profile, userId);
  const deletion = useDeleteEntry(profile.id);
  const setTaskDone = useSetTaskDone(profile.id);

  const footer = (canEdit || canTick) && (
    <Stack gap="sm">
      {canTick && (
        <Button
          icon={entry.done ? 'undo' : 'check'}
          label={t(entry.done ? 'logbook.tasks.reopen' : 'logbook.tasks.complete')}
          onPress={() => setTaskDone(entry, !entry.done)}
        />
      )}
      {canEdit && (
        <Columns>
          <Button variant="dangerText" label={t('common.delete')} onPress={() => deletion.run(entry)} />
          <Button variant={canTick ? 'tonal' : 'primary'} label={t('common.edit')} onPress={onEdit} />
        </Columns>
      )}
    </Stack>
  );

  return (
    <Sheet
      title={entry.type === 'task' ? t('logbook.types.task') : formatTitle(entry)}
      footer={footer}
      onClose={onClose}
    >
      {entry.text !== '' && (
        <Card>
          <Text variant="reading" selectable>
            {entry.text}
          </Text>
        </Card>
      )}
      <Stack gap="sm">
        {entry.dueAt && (
          <Note
            icon="calendar-clock-outline"
            text={t('logbook.details.due', { time: formatDue(entry.dueAt) })}
          />
        )}
        {entry.assigneeId && (
          <Note
            icon="account-check-outline"
            text={t('logbook.details.assignee', { name: getName(entry.assigneeId) })}
          />
        )}
        {entry.type !== 'task' && <Note icon="clock-outline" text={formatInstant(entry.occurredAt)} />}
        {authorName !== '' && (
          <Note
            icon="pencil-outline"
            text={
              entry.authorId === userId
                ? t('logbook.details.ownEntry')
                : t('logbook.details.author', { name: authorName })
            }
          />
        )}
        {entry.visibility === 'circle' && (
          <Note
            icon="account-group-outline"
            text={t(entry.healthKind ? 'logbook.details.sharedHealth' : 'logbook.details.shared')}
          />
        )}
        <EntryPills profileId={profile.id} entry={entry} />
      </Stack>
      {entry.isConflictNote && <Notice tint="neutral" text={t('logbook.details.conflict')} />}
    </Sheet>
  );
}

interface Props {
  profile: Profile;
  entryId: string;
  onClose: () => void;
}

/** Shows an entry in full and leads to its editor, which stays open even if the entry is deleted elsewhere. */
export function EntryDetailsSheet({ profile, entryId, onClose }: Props) {
  const entry = findEntry(useLogbook(profile.id), entryId);
  const [editedEntry, setEditedEntry] = useState<LogEntry>();
  const isDeleted = !entry && !editedEntry;

  useEffect(() => {
    if (isDeleted) onClose();
  }, [isDeleted, onClose]);

  if (editedEntry) return <EntrySheet profile={profile} entry={editedEntry} onClose={onClose} />;
  return (
    entry && (
      <EntryDetails profile={profile} entry={entry} onEdit={() => setEditedEntry(entry)} onClose={onClose} />
    )
  );
}
