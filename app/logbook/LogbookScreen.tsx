import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabProps } from '@/app/navigation/types';
import { LogbookBoundary } from '@/components/logbook/LogbookBoundary';
import { Timeline } from '@/components/logbook/Timeline';
import { TimelineEmptyState } from '@/components/logbook/TimelineEmptyState';
import { TimelineHeader, type TimelineSelection } from '@/components/logbook/TimelineHeader';
import { useEntrySheets } from '@/components/logbook/useEntrySheets';
import { RoundButton } from '@/components/ui/RoundButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { size, spacing } from '@/constants/theme';
import { useMemberNames } from '@/hooks/logbook/useMemberNames';
import { useLogbookVisit } from '@/hooks/logbook/useNewEntries';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { createBerlinInstant, getBerlinTime } from '@/lib/dates/berlin';
import type { LogEntry } from '@/lib/logbook/types';

const MAX_SUBTITLE_NAME_COUNT = 2;

export function LogbookScreen({ profile }: TabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomPadding = useTabBarInset() + size.button + spacing.md;
  const names = useMemberNames(profile.id).formatOthers(MAX_SUBTITLE_NAME_COUNT);
  const { sheet, openEntry, createEntry } = useEntrySheets(profile);
  const [selection, setSelection] = useState<TimelineSelection>({});
  const { type, lastDate } = selection;
  const params = { profileId: profile.id };
  useLogbookVisit(profile.id);

  // A new entry starts with the selected type and day, so that it appears in the list on screen.
  const addEntry =
    createEntry &&
    (() =>
      createEntry({
        type: type ?? 'note',
        ...(lastDate && {
          occurredAt: createBerlinInstant(lastDate, getBerlinTime(new Date())).toISOString(),
        }),
      }));

  return (
    <TabScreen
      title={t('common.tabs.Logbook')}
      subtitle={names ? t('logbook.sharedWith', { name: profile.displayName, names }) : profile.displayName}
      actions={
        <>
          <RoundButton
            icon="chart-line"
            label={t('logbook.trends.title')}
            onPress={() => navigation.navigate('Trends', params)}
          />
          <RoundButton
            icon="magnify"
            label={t('logbook.search.title')}
            onPress={() => navigation.navigate('LogbookSearch', params)}
          />
        </>
      }
      floatingAction={
        addEntry && {
          icon: 'plus',
          label: t('logbook.add'),
          accessibilityLabel: t('logbook.editor.newTitle'),
          onPress: addEntry,
        }
      }
      isScrollable={false}
    >
      <Timeline
        profile={profile}
        filter={{ lastDate, matches: type && ((entry: LogEntry) => entry.type === type) }}
        header={<TimelineHeader profile={profile} selection={selection} onChange={setSelection} />}
        emptyState={
          <LogbookBoundary profileId={profile.id}>
            <TimelineEmptyState
              canWrite={addEntry !== undefined}
              onClearFilter={(type ?? lastDate) ? () => setSelection({}) : undefined}
            />
          </LogbookBoundary>
        }
        bottomPadding={bottomPadding}
        onOpen={openEntry}
      />
      {sheet}
    </TabScreen>
  );
}
