import type { QueryState } from '@/components/ui/QueryBoundary';
import { useDraft } from '@/hooks/forms/useDraft';
import type { Report } from '@/lib/assessment/comparison';
import type { Profile } from '@/lib/profiles/profile';

import { useDraftUpload, type DraftUpload } from './useDraftUpload';
import { useAssessmentWrites, useSavedAssessments } from './useSavedAssessments';

/** `step` is the screen that the user has reached: the sums, a module's number, or the result. */
export type ReportDraft = Report & { step: 'sums' | number | 'result' };

interface AssessorReport extends QueryState<ReportDraft | null> {
  upload: DraftUpload;
  changeReport: (report: ReportDraft) => Promise<void>;
}

export function getReportDraftKey(profileId: string, applicationId: string): string {
  return `assessorReport/${profileId}/${applicationId}`;
}

/** What the user has copied from the assessor's report on one application. `data` is null before they begin. */
export function useAssessorReport(profile: Profile, applicationId: string): AssessorReport {
  const draftKey = getReportDraftKey(profile.id, applicationId);
  const { draft, saveDraft } = useDraft<ReportDraft>(draftKey);
  const saved = useSavedAssessments(profile);
  const { saveReport } = useAssessmentWrites();
  const savedReport = saved.data?.reports.find((report) => report.applicationId === applicationId);

  const upload = useDraftUpload<ReportDraft>({
    profile,
    draftKey,
    isFinished: ({ step }) => step === 'result',
    save: (owner, report) => saveReport(owner, applicationId, report),
  });

  return {
    ...saved,
    data: draft ?? (saved.data && (savedReport ? { ...savedReport, step: 'result' } : null)),
    upload,
    changeReport: async (report) => {
      await saveDraft(report);
      if (report.step === 'result') upload.upload();
    },
  };
}
