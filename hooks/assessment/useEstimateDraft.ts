import { useDraft } from '@/hooks/forms/useDraft';
import type { EstimateDraft } from '@/lib/assessment/estimate';

export function getEstimateDraftKey(profileId: string | undefined): string {
  return `estimate/${profileId ?? 'guest'}`;
}

export function getExampleDraftKey(
  profileId: string | undefined,
  estimateId: string,
  noteKey: string,
): string {
  return `${getEstimateDraftKey(profileId)}/${estimateId}/example/${noteKey}`;
}

/** Without `profileId` it is the guest's draft, which moves to the account at sign-in. */
export function useEstimateDraft(profileId: string | undefined): ReturnType<typeof useDraft<EstimateDraft>> {
  return useDraft<EstimateDraft>(getEstimateDraftKey(profileId));
}
