import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import type { LogEntry } from '@/lib/logbook/types';

import { EntryRow, type EntryRowProps } from './EntryRow';

const INITIAL_TASK_COUNT = 20;

export function OpenTasks({ tasks, ...rowProps }: Omit<EntryRowProps, 'entry'> & { tasks: LogEntry[] }) {
  const { t } = useTranslation();
  const { visibleItems, showMore } = useVisibleItems(tasks, { initialCount: INITIAL_TASK_COUNT });
  return (
    <List>
      {visibleItems.map((task) => (
        <EntryRow key={task.id} entry={task} {...rowProps} />
      ))}
      {showMore && (
        <LinkButton label={t('logbook.showMore')} trailingIcon="chevron-down" onPress={showMore} />
      )}
    </List>
  );
}
