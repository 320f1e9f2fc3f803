import { useTranslation } from 'react-i18next';

import { useCareTimeline } from '@/hooks/application/useCareTimeline';
import { useUnsentLetters } from '@/hooks/application/useUnsentLetters';
import { useEstimateStatus } from '@/hooks/assessment/useEstimateStatus';
import { useHasReportComparison } from '@/hooks/assessment/useHasReportComparison';
import { useBenefitNextSteps } from '@/hooks/benefits/useBenefitNextSteps';
import { useBookingNextSteps } from '@/hooks/bookings/useBookingNextSteps';
import { useNearDateFormatter } from '@/hooks/useNearDateFormatter';
import { useToday } from '@/hooks/useToday';
import { createIdleStep, createUnavailableStep, listCareSteps } from '@/lib/home/careSteps';
import { chooseNextStep, type NextStep } from '@/lib/home/nextStep';
import type { Profile } from '@/lib/profiles/profile';

/** The one most urgent step for `profile`. Undefined while its timeline loads for the first time. */
export function useNextStep(profile: Profile): NextStep | undefined {
  const { t } = useTranslation();
  const formatNearDate = useNearDateFormatter();
  const { data: timeline, isError } = useCareTimeline(profile.id);
  const facts = {
    profile,
    t,
    formatDate: formatNearDate,
    today: useToday(),
    estimateStatus: useEstimateStatus(profile.id).status,
    hasReportComparison: useHasReportComparison(profile.id, timeline?.applications[0]?.id),
    getUnsentLetter: useUnsentLetters(profile.id),
  };
  const otherSteps = [...useBenefitNextSteps(profile), ...useBookingNextSteps(profile.id)];

  if (!timeline) return isError ? createUnavailableStep(t) : undefined;
  return (
    chooseNextStep([...listCareSteps({ ...facts, timeline }), ...otherSteps]) ?? createIdleStep(t, profile)
  );
}
