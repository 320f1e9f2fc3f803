import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { isOpenTask, listOpenTasks } from '@/lib/logbook/tasks';
import { listTimelineRows } from '@/lib/logbook/timeline';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';

import { EntryRow } from './EntryRow';
import { LogbookBoundary } from './LogbookBoundary';
import { MoodPicker } from './MoodPicker';
import { useEntrySheets } from './useEntrySheets';

const TASK_COUNT = 3;

/** The logbook on Home: the next tasks, today's mood and the last entry. */
export function LogbookSections({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook(profile.id);
  const { sheet, openEntry, createEntry } = useEntrySheets(profile);
  const tasks = listOpenTasks(logbook).slice(0, TASK_COUNT);
  const [lastRow] = listTimelineRows(logbook, { matches: (entry) => !isOpenTask(entry) }, 1);
  const moodQuestion = t('logbook.home.mood', getPersonOptions(profile));
  const createLink = (accessibilityLabel: string, onPress: () => void) => ({
    label: t('common.all'),
    accessibilityLabel,
    onPress,
  });

  return (
    <>
      <UnsentNotice />
      {tasks.length > 0 && (
        <Section
          title={t('logbook.tasks.title')}
          action={createLink(t('logbook.home.allTasks'), () =>
            navigation.navigate('Tasks', { profileId: profile.id }),
          )}
        >
          <List>
            {tasks.map((task) => (
              <EntryRow key={task.id} profile={profile} entry={task} onOpen={openEntry} />
            ))}
          </List>
        </Section>
      )}
      {lastRow && (
        <Section
          title={t('logbook.home.lastEntry')}
          action={createLink(t('logbook.home.allEntries'), () =>
            navigation.navigate('Main', { screen: 'Logbook' }),
          )}
        >
          <EntryRow profile={profile} entry={lastRow.entry} onOpen={openEntry} />
        </Section>
      )}
      {!lastRow && tasks.length === 0 && (
        <LogbookBoundary profileId={profile.id}>
          <Card isCompact>
            <ListRow
              icon="notebook-outline"
              tint="note"
              title={t(createEntry ? 'logbook.empty.title' : 'logbook.empty.viewerTitle')}
              subtitle={t(createEntry ? 'logbook.empty.shortText' : 'logbook.empty.viewerText')}
              onPress={createEntry}
            />
          </Card>
        </LogbookBoundary>
      )}
      {createEntry && (
        <Section title={moodQuestion} gap="sm">
          <MoodPicker
            label={moodQuestion}
            value={null}
            onChange={(mood) => createEntry({ type: 'mood', mood })}
          />
        </Section>
      )}
      {sheet}
    </>
  );
}
