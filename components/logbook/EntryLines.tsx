import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useSignedInUserId } from '@/hooks/account/useAuthState';
import { useEntryTexts, useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useMemberNames } from '@/hooks/logbook/useMemberNames';
import type { LogEntry } from '@/lib/logbook/types';

import { EntryPills } from './EntryPills';

const MAX_LINE_COUNT = 3;

interface Props {
  profileId: string;
  entry: LogEntry;
  /** When it happened, where the list does not show that. */
  time?: string;
  isInTimeline?: boolean;
}

/** An entry in a list: its title, the start of its text, who and when, and its marks. */
export function EntryLines({ profileId, entry, time, isInTimeline }: Props) {
  const { t } = useTranslation();
  const { formatTitle } = useEntryTexts();
  const { formatDue } = useEntryTimes();
  const { getName } = useMemberNames(profileId);
  const isTask = entry.type === 'task';
  const isFromOther = entry.authorId !== useSignedInUserId();
  const due = entry.dueAt && formatDue(entry.dueAt);
  // In the timeline a bare due date would read as the day of the entry.
  const facts = isTask
    ? [due && isInTimeline ? t('logbook.details.due', { time: due }) : due, getName(entry.assigneeId)]
    : [time, isFromOther && getName(entry.authorId)];
  const factsLine = facts.filter(Boolean).join(' · ');

  return (
    <>
      <Text variant="row" numberOfLines={MAX_LINE_COUNT}>
        {formatTitle(entry)}
      </Text>
      {!isTask && entry.text !== '' && (
        <Text color="onSurfaceVariant" numberOfLines={MAX_LINE_COUNT}>
          {entry.text}
        </Text>
      )}
      {factsLine !== '' && (
        <Text variant="secondary" color="onSurfaceVariant">
          {factsLine}
        </Text>
      )}
      <EntryPills profileId={profileId} entry={entry} />
    </>
  );
}
