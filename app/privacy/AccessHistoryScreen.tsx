import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AccessTimeline } from '@/components/privacy/AccessTimeline';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useAccessHistory } from '@/hooks/privacy/usePrivacyQueries';
import { getPersonOptions } from '@/lib/profiles/profile';

export function AccessHistoryScreen({ route }: ScreenProps<'AccessHistory'>) {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const query = useAccessHistory(profileId);

  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <Screen title={t('privacy.history.title')} isRefreshable>
          <Heading
            title={t('privacy.history.heading', getPersonOptions(profile))}
            description={t('privacy.history.description')}
          />
          <QueryBoundary query={query}>
            {(events) =>
              events.length > 0 ? (
                <AccessTimeline events={events} />
              ) : (
                <EmptyState
                  icon="shield-check-outline"
                  title={t('privacy.history.emptyTitle')}
                  text={t('privacy.history.emptyText')}
                />
              )
            }
          </QueryBoundary>
          {query.hasNextPage && (
            <Button
              label={t('privacy.history.loadMore')}
              variant="tonal"
              isLoading={query.loadMore.isPending}
              onPress={query.loadMore.run}
            />
          )}
          <Note text={t('privacy.history.note')} />
        </Screen>
      )}
    </ProfileBoundary>
  );
}
