import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/types';
import { SearchBox } from '@/components/guidance/SearchBox';
import { LogbookBoundary } from '@/components/logbook/LogbookBoundary';
import { Timeline } from '@/components/logbook/Timeline';
import { useEntrySheets } from '@/components/logbook/useEntrySheets';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCriterionTitle } from '@/hooks/logbook/useCriterionTitle';
import { useEntryTexts } from '@/hooks/logbook/useEntryTexts';
import { useMemberNames } from '@/hooks/logbook/useMemberNames';
import { createSearch } from '@/lib/logbook/timeline';
import type { LogEntry } from '@/lib/logbook/types';
import type { Profile } from '@/lib/profiles/profile';

function LogbookSearch({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formatSummary } = useEntryTexts();
  const { getName } = useMemberNames(profile.id);
  const getCriterionTitle = useCriterionTitle();
  const { sheet, openEntry } = useEntrySheets(profile);
  const [query, setQuery] = useState('');

  function getSearchText(entry: LogEntry): string {
    const activity = entry.criterionNumber ? getCriterionTitle(entry.criterionNumber) : '';
    return `${formatSummary(entry)} ${getName(entry.assigneeId ?? entry.authorId)} ${activity}`;
  }

  const [createMatcher] = useState(() => createSearch(getSearchText));

  return (
    <Screen title={t('logbook.search.title')} isScrollable={false}>
      <SearchBox label={t('logbook.search.label')} query={query} onChange={setQuery} autoFocus />
      <Timeline
        profile={profile}
        filter={{ matches: createMatcher(query) }}
        emptyState={
          <LogbookBoundary profileId={profile.id}>
            <EmptyState
              icon="magnify"
              title={t('logbook.search.emptyTitle')}
              text={t('logbook.search.emptyText')}
            />
          </LogbookBoundary>
        }
        bottomPadding={insets.bottom}
        onOpen={openEntry}
      />
      {sheet}
    </Screen>
  );
}

export function LogbookSearchScreen({ route }: ScreenProps<'LogbookSearch'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <LogbookSearch profile={profile} />}
    </ProfileBoundary>
  );
}
