import { useSharePdf, type PdfRequest } from '@/hooks/useSharePdf';
import type { Estimate } from '@/lib/assessment/estimate';
import type { Profile } from '@/lib/profiles/profile';
import { downloadPreparationSheet } from '@/services/api/generated/sdk.gen';

import { useEstimateDraft } from './useEstimateDraft';
import { useAssessmentWrites } from './useSavedAssessments';

const FILE_NAME = 'Begutachtung-Vorbereitung.pdf';

export function usePreparationSheet(profile: Profile): {
  shareSheet: (estimate: Estimate) => void;
  isPending: boolean;
} {
  const { sharePdf, isPending } = useSharePdf();
  const { getDraft } = useEstimateDraft(profile.id);
  const { saveEstimate } = useAssessmentWrites();

  async function downloadPdf(estimate: Estimate, options: Parameters<PdfRequest['downloadPdf']>[0]) {
    // The server prints the saved answers, so changes that are still on the phone go first.
    if (getDraft()) await saveEstimate(profile, estimate);
    return downloadPreparationSheet({
      path: { profile_id: profile.id, estimate_id: estimate.id },
      ...options,
    });
  }

  return {
    shareSheet: (estimate) =>
      void sharePdf({ fileName: FILE_NAME, downloadPdf: (options) => downloadPdf(estimate, options) }),
    isPending,
  };
}
