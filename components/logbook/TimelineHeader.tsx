import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Card } from '@/components/ui/Card';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useToday } from '@/hooks/useToday';
import { listOpenTasks } from '@/lib/logbook/tasks';
import { ENTRY_TYPES } from '@/lib/logbook/timeline';
import type { EntryType } from '@/lib/logbook/types';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { DiarySheet } from './DiarySheet';
import { HiddenHealthNotice } from './HiddenHealthNotice';
import { WeekStrip } from './WeekStrip';

export interface TimelineSelection {
  type?: EntryType;
  /** Undefined for today, so that the selection follows the date at midnight. */
  lastDate?: string;
}

interface Props {
  profile: Profile;
  selection: TimelineSelection;
  onChange: (selection: TimelineSelection) => void;
}

function OpenTasksLink({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = listOpenTasks(useLogbook(profileId)).length;

  if (count === 0) return null;
  return (
    <Card isCompact>
      <ListRow
        icon="format-list-checks"
        tint="task"
        title={t('logbook.tasks.openCount', { count })}
        subtitle={t('logbook.tasks.byDueDate')}
        onPress={() => navigation.navigate('Tasks', { profileId })}
      />
    </Card>
  );
}

export function TimelineHeader({ profile, selection, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [isDiaryOpen, setIsDiaryOpen] = useState(false);

  return (
    <Stack style={styles.header}>
      <UnsentNotice />
      <WeekStrip
        profileId={profile.id}
        selectedDate={selection.lastDate ?? today}
        onSelect={(date) => onChange({ ...selection, lastDate: date === today ? undefined : date })}
        action={
          <LinkButton
            icon="printer-outline"
            label={t('logbook.diary.open')}
            onPress={() => setIsDiaryOpen(true)}
          />
        }
      />
      <ChipScroller>
        {[undefined, ...ENTRY_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={t(type ? `logbook.filters.${type}` : 'common.all')}
            isSelected={type === selection.type}
            onPress={() => onChange({ ...selection, type })}
          />
        ))}
      </ChipScroller>
      {selection.type === 'task' && <OpenTasksLink profileId={profile.id} />}
      {selection.type === 'health' && <HiddenHealthNotice profile={profile} />}
      {!getCapabilities(profile).canWriteEntries && <Note icon="eye-outline" text={t('logbook.readOnly')} />}
      {isDiaryOpen && <DiarySheet profileId={profile.id} onClose={() => setIsDiaryOpen(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
