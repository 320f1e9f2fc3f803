import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  canWrite: boolean;
  /** Given while a type or an earlier day is selected. */
  onClearFilter?: () => void;
}

export function TimelineEmptyState({ canWrite, onClearFilter }: Props) {
  const { t } = useTranslation();
  if (onClearFilter) {
    return (
      <EmptyState
        icon="filter-variant"
        title={t('logbook.empty.filteredTitle')}
        action={{ variant: 'tonal', label: t('logbook.empty.clearFilter'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="notebook-outline"
      title={t(canWrite ? 'logbook.empty.title' : 'logbook.empty.viewerTitle')}
      text={t(canWrite ? 'logbook.empty.text' : 'logbook.empty.viewerText')}
    />
  );
}
