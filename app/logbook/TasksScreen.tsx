import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { LogbookBoundary } from '@/components/logbook/LogbookBoundary';
import { OpenTasks } from '@/components/logbook/OpenTasks';
import { useEntrySheets } from '@/components/logbook/useEntrySheets';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { listOpenTasks } from '@/lib/logbook/tasks';
import type { Profile } from '@/lib/profiles/profile';

function Tasks({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const tasks = listOpenTasks(useLogbook(profile.id));
  const { sheet, openEntry, createEntry } = useEntrySheets(profile);

  return (
    <Screen
      title={t('logbook.tasks.title')}
      isRefreshable
      footer={
        createEntry && (
          <Button icon="plus" label={t('logbook.tasks.add')} onPress={() => createEntry({ type: 'task' })} />
        )
      }
    >
      {tasks.length > 0 ? (
        <OpenTasks profile={profile} tasks={tasks} onOpen={openEntry} />
      ) : (
        <LogbookBoundary profileId={profile.id}>
          <EmptyState
            icon="check-all"
            title={t('logbook.tasks.emptyTitle')}
            text={t('logbook.tasks.emptyText')}
          />
        </LogbookBoundary>
      )}
      {sheet}
    </Screen>
  );
}

export function TasksScreen({ route }: ScreenProps<'Tasks'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <Tasks profile={profile} />}
    </ProfileBoundary>
  );
}
