import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AssessmentGate } from '@/components/assessment/AssessmentGate';
import { PendingScreen } from '@/components/assessment/PendingScreen';
import { EstimateResult } from '@/components/assessment/result/EstimateResult';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCurrentEstimate } from '@/hooks/assessment/useCurrentEstimate';
import { useSavedAssessments } from '@/hooks/assessment/useSavedAssessments';
import { findRules } from '@/lib/assessment/estimate';
import type { Instrument } from '@/lib/assessment/types';
import type { Profile } from '@/lib/profiles/profile';

interface Props {
  instrument: Instrument;
  profile: Profile | undefined;
  estimateId: string | undefined;
  onStart: () => void;
}

function SelectedResult({ instrument, profile, estimateId, onStart }: Props) {
  const { t } = useTranslation();
  const current = useCurrentEstimate(instrument, profile);
  const savedEstimates = useSavedAssessments(profile).data?.estimates;
  const isCurrent = !estimateId || estimateId === current.data?.id;
  const earlierEstimate = isCurrent ? undefined : savedEstimates?.find(({ id }) => id === estimateId);
  const estimate = isCurrent ? current.data : earlierEstimate;
  const ruleSetCode = estimate?.ruleSetCode;
  const rules = useMemo(() => findRules(instrument, ruleSetCode), [instrument, ruleSetCode]);

  if (current.data === undefined)
    return <PendingScreen title={t('assessment.result.title')} query={current} />;
  if (!estimate || !rules) {
    return (
      <Screen title={t('assessment.result.title')}>
        <EmptyState
          icon="gauge"
          title={t('assessment.result.missingTitle')}
          text={t('assessment.result.missingText')}
          action={{ label: t('assessment.title'), onPress: onStart }}
        />
      </Screen>
    );
  }
  return (
    <EstimateResult
      profile={profile}
      rules={rules}
      estimate={estimate}
      editor={isCurrent ? current : undefined}
      earlierCreatedAt={earlierEstimate?.createdAt}
    />
  );
}

export function AssessmentResultScreen({ navigation, route }: ScreenProps<'AssessmentResult'>) {
  const { t } = useTranslation();
  const { profileId, estimateId } = route.params ?? {};
  return (
    <AssessmentGate title={t('assessment.result.title')} profileId={profileId}>
      {(instrument, profile) => (
        <SelectedResult
          instrument={instrument}
          profile={profile}
          estimateId={estimateId}
          onStart={() => navigation.replace('Assessment', { profileId })}
        />
      )}
    </AssessmentGate>
  );
}
