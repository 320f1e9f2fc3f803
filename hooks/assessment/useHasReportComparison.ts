import { useDraft } from '@/hooks/forms/useDraft';
import { useProfile } from '@/hooks/profiles/useProfiles';

import { getReportDraftKey, type ReportDraft } from './useAssessorReport';
import { useSavedAssessments } from './useSavedAssessments';

export function useHasReportComparison(profileId: string, applicationId: string | undefined): boolean {
  const { draft } = useDraft<ReportDraft>(getReportDraftKey(profileId, applicationId ?? ''));
  const reports = useSavedAssessments(useProfile(profileId)).data?.reports ?? [];
  return draft?.step === 'result' || reports.some((report) => report.applicationId === applicationId);
}
