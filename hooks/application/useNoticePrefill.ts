import { getNoticePrefill } from '@/lib/application/letterPrefill';
import type { CareApplication } from '@/lib/application/stage';
import type { LetterValues } from '@/lib/letters/values';

import { useCareTimeline } from './useCareTimeline';

export function useNoticePrefill(profileId: string, application: CareApplication): LetterValues | undefined {
  return getNoticePrefill(application, useCareTimeline(profileId).data?.applications ?? []);
}
