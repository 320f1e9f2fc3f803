import type { AppFeature } from '@/app/navigation/types';
import { useInstrument } from '@/hooks/assessment/useInstrument';

import { AssessmentResultScreen } from './AssessmentResultScreen';
import { AssessmentScreen } from './AssessmentScreen';
import { ReportComparisonScreen } from './ReportComparisonScreen';
import { VisitPreparationScreen } from './VisitPreparationScreen';

export type AssessmentParamList = {
  /** Without `profileId` the answers are a guest's. `returnsToCaller` goes back instead of to the result. */
  Assessment: { profileId?: string; returnsToCaller?: boolean } | undefined;
  /** Without `estimateId` it shows the draft, or else the newest estimate. */
  AssessmentResult: { profileId?: string; estimateId?: string } | undefined;
  VisitPreparation: { profileId: string };
  ReportComparison: { profileId: string; applicationId: string };
};

/** Caches the instrument after sign-in, so that the first estimate works offline too. */
function InstrumentPrefetch(): null {
  useInstrument();
  return null;
}

export const assessmentFeature: AppFeature<keyof AssessmentParamList> = {
  routes: {
    Assessment: { component: AssessmentScreen, access: 'public' },
    AssessmentResult: { component: AssessmentResultScreen, access: 'public' },
    VisitPreparation: { component: VisitPreparationScreen },
    ReportComparison: { component: ReportComparisonScreen },
  },
  Background: InstrumentPrefetch,
};
