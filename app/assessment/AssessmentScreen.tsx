import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AssessmentGate } from '@/components/assessment/AssessmentGate';
import { EstimateFlow } from '@/components/assessment/EstimateFlow';

export function AssessmentScreen({ navigation, route }: ScreenProps<'Assessment'>) {
  const { t } = useTranslation();
  const { profileId, returnsToCaller = false } = route.params ?? {};
  const finishFlow = () =>
    returnsToCaller ? navigation.goBack() : navigation.replace('AssessmentResult', { profileId });

  return (
    <AssessmentGate title={t('assessment.title')} profileId={profileId}>
      {(instrument, profile) => (
        <EstimateFlow
          instrument={instrument}
          profile={profile}
          returnsToCaller={returnsToCaller}
          onFinish={finishFlow}
        />
      )}
    </AssessmentGate>
  );
}
