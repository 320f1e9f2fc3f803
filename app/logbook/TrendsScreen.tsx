import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { HiddenHealthNotice } from '@/components/logbook/HiddenHealthNotice';
import { LogbookBoundary } from '@/components/logbook/LogbookBoundary';
import { TrendCard } from '@/components/logbook/TrendCard';
import { useEntrySheets } from '@/components/logbook/useEntrySheets';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays } from '@/lib/dates/berlin';
import { listSeries } from '@/lib/logbook/series';
import { listEntriesBetween } from '@/lib/logbook/timeline';
import type { Profile } from '@/lib/profiles/profile';

/** Day counts, as the strings that `SegmentedControl` takes. */
const PERIODS = ['28', '91', '365'] as const;

function Trends({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const today = useToday();
  const { sheet, createEntry } = useEntrySheets(profile);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('28');
  const firstDate = addCalendarDays(today, 1 - Number(period));
  const seriesList = listSeries(listEntriesBetween(useLogbook(profile.id), firstDate, today));

  return (
    <Screen title={t('logbook.trends.title')} isRefreshable>
      <SegmentedControl
        segments={PERIODS.map((value) => ({ value, label: t(`logbook.trends.periods.days${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <HiddenHealthNotice profile={profile} />
      {seriesList.map((series) => (
        <TrendCard key={series.kind} series={series} firstDate={firstDate} lastDate={today} />
      ))}
      {seriesList.length > 0 ? (
        <Note text={t('logbook.trends.disclaimer')} />
      ) : (
        <LogbookBoundary profileId={profile.id}>
          <EmptyState
            icon="chart-line"
            title={t('logbook.trends.emptyTitle')}
            text={t('logbook.trends.emptyText')}
            action={
              createEntry && {
                label: t('logbook.trends.add'),
                onPress: () => createEntry({ type: 'health' }),
              }
            }
          />
        </LogbookBoundary>
      )}
      {sheet}
    </Screen>
  );
}

export function TrendsScreen({ route }: ScreenProps<'Trends'>) {
  return (
    <ProfileBoundary profileId={route.params.profileId}>
      {(profile) => <Trends profile={profile} />}
    </ProfileBoundary>
  );
}
