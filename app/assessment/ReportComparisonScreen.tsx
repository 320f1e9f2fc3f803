import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AssessmentGate } from '@/components/assessment/AssessmentGate';
import { ReportComparison } from '@/components/assessment/comparison/ReportComparison';
import { PendingScreen } from '@/components/assessment/PendingScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCareTimeline } from '@/hooks/application/useCareTimeline';

export function ReportComparisonScreen({ navigation, route }: ScreenProps<'ReportComparison'>) {
  const { t } = useTranslation();
  const { profileId, applicationId } = route.params;
  const timeline = useCareTimeline(profileId);
  const application = timeline.data?.applications.find(({ id }) => id === applicationId);
  const title = t('assessment.comparison.title');

  if (!timeline.data) return <PendingScreen title={title} query={timeline} />;
  if (!application) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="file-question-outline"
          title={t('assessment.comparison.missingApplication')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <AssessmentGate title={title} profileId={profileId}>
      {(instrument, profile) =>
        profile && <ReportComparison instrument={instrument} profile={profile} application={application} />
      }
    </AssessmentGate>
  );
}
