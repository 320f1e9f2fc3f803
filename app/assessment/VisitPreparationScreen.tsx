import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { AssessmentGate } from '@/components/assessment/AssessmentGate';
import { VisitPreparation } from '@/components/assessment/visit/VisitPreparation';

export function VisitPreparationScreen({ route }: ScreenProps<'VisitPreparation'>) {
  const { t } = useTranslation();
  return (
    <AssessmentGate title={t('assessment.visit.title')} profileId={route.params.profileId}>
      {(instrument, profile) => profile && <VisitPreparation instrument={instrument} profile={profile} />}
    </AssessmentGate>
  );
}
