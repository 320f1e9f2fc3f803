import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { LogbookBoundary } from '@/components/logbook/LogbookBoundary';
import { TrendCard } from '@/components/logbook/TrendCard';
import { useEntrySheets } from '@/components/logbook/useEntrySheets';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { useLogbook } from '@/hooks/logbook/useLogbook';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays } from '@/lib/dates/berlin';
import { listSeries } from '@/lib/logbook/series';
import { listEntriesBetween } from '@/lib/logbook/timeline';
import type { Profile } from '@/lib/profiles/profile';

const PERIOD_DAY_COUNTS = [28, 91, 365] as const;

function Trends({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const today = useToday();
  const { sheet, createEntry } = useEntrySheets(profile);
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const firstDate = addCalendarDays(today, 1 - dayCount);
  const seriesList = listSeries(listEntriesBetween(useLogbook(profile.id), firstDate, today));

  return (
    <Screen title={t('logbook.trends.title')} isRefreshable>
      <ChoiceGroup
        label={t('logbook.trends.period')}
        layout="chips"
        choices={PERIOD_DAY_COUNTS.map((value) => ({
          value,
          label: t(`logbook.trends.periods.days${value}`),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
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
