import { useLetterDrafts } from '@/hooks/letters/useLetterDrafts';
import { useLetters } from '@/hooks/letters/useLetters';
import { findReadyLetter, type TimelineLetterType, type UnsentLetter } from '@/lib/application/unsentLetters';
import type { LetterValues } from '@/lib/letters/values';

import { useCareTimeline } from './useCareTimeline';

/** Returns a function that finds the started letter of a type, so that a step resumes it. */
export function useUnsentLetters(
  profileId: string,
): (letterType: TimelineLetterType, prefill?: LetterValues) => UnsentLetter {
  const letters = useLetters(profileId).data ?? [];
  const applications = useCareTimeline(profileId).data?.applications ?? [];
  const drafts = useLetterDrafts(profileId);

  return (letterType, prefill) => {
    const ready = findReadyLetter(letters, letterType, applications);
    const draftStatus = drafts.some((draft) => draft.letterType === letterType) ? 'draft' : 'none';
    return {
      arriveBy: ready?.arriveBy ?? null,
      status: ready ? 'ready' : draftStatus,
      target: {
        screen: 'Letter',
        params: { profileId, letterType: ready?.letterType ?? letterType, letterId: ready?.id, prefill },
      },
    };
  };
}
