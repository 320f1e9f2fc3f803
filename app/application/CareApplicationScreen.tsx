import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ApplicationTimeline } from '@/components/application/ApplicationTimeline';
import { DeadlineSection } from '@/components/application/DeadlineSection';
import { ProfileBoundary } from '@/components/profiles/ProfileBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useCareTimeline } from '@/hooks/application/useCareTimeline';
import { useToday } from '@/hooks/useToday';
import { listApplicationEntries } from '@/lib/application/deadlineEntries';

/** An earlier application. The latest one is shown in the tab. */
export function CareApplicationScreen({ route, navigation }: ScreenProps<'CareApplication'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { profileId, applicationId } = route.params;
  const timeline = useCareTimeline(profileId);
  const application = timeline.data?.applications.find(({ id }) => id === applicationId);

  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <Screen
          title={t(application ? `application.kinds.${application.kind}` : 'application.form.application')}
          isRefreshable
        >
          <QueryBoundary query={timeline}>
            {() =>
              application ? (
                <>
                  <ApplicationTimeline profile={profile} application={application} />
                  <DeadlineSection entries={listApplicationEntries(application, today)} />
                </>
              ) : (
                <EmptyState
                  icon="file-remove-outline"
                  title={t('application.deletedApplication')}
                  action={{ label: t('application.nextSteps.showTimeline'), onPress: navigation.goBack }}
                />
              )
            }
          </QueryBoundary>
        </Screen>
      )}
    </ProfileBoundary>
  );
}
