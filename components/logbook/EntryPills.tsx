import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useCriterionTitle } from '@/hooks/logbook/useCriterionTitle';
import { useEntryTimes } from '@/hooks/logbook/useEntryTexts';
import { useIsNewEntry } from '@/hooks/logbook/useNewEntries';
import { useIsSyncStalled } from '@/hooks/sync/useSyncLoop';
import { isOpenTask } from '@/lib/logbook/tasks';
import type { LogEntry } from '@/lib/logbook/types';

function PendingPill() {
  const { t } = useTranslation();
  return useIsSyncStalled() ? (
    <Pill icon="cloud-clock-outline" tint="task" label={t('logbook.marks.waiting')} />
  ) : (
    <Pill icon="cloud-upload-outline" tint="neutral" label={t('logbook.marks.sending')} />
  );
}

function EvidencePill({ criterionNumber }: { criterionNumber: string }) {
  const { t } = useTranslation();
  const activity = useCriterionTitle()(criterionNumber);
  return <Pill tint="note" label={t('logbook.marks.evidence', { activity })} />;
}

export function EntryPills({ profileId, entry }: { profileId: string; entry: LogEntry }) {
  const { t } = useTranslation();
  const { isOverdue } = useEntryTimes();
  const isNew = useIsNewEntry(profileId, entry);
  const pills = [
    isNew && <Pill key="new" icon="star-four-points" label={t('logbook.marks.new')} />,
    entry.isPending && <PendingPill key="pending" />,
    isOpenTask(entry) && entry.dueAt && isOverdue(entry.dueAt) && (
      <Pill key="overdue" icon="clock-alert-outline" tint="error" label={t('logbook.marks.overdue')} />
    ),
    entry.done && <Pill key="done" icon="check" label={t('logbook.marks.done')} />,
    entry.isConflictNote && (
      <Pill key="conflict" icon="content-copy" tint="visit" label={t('logbook.marks.conflict')} />
    ),
    entry.visibility === 'private' && (
      <Pill key="private" icon="lock-outline" tint="neutral" label={t('logbook.marks.private')} />
    ),
    entry.criterionNumber && <EvidencePill key="evidence" criterionNumber={entry.criterionNumber} />,
  ].filter(Boolean);

  if (pills.length === 0) return null;
  return (
    <Row gap="xs" isWrapping style={styles.pills}>
      {pills}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
