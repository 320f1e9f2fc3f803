import { useLetterDrafts } from '@/hooks/letters/useLetterDrafts';
import { useLetters } from '@/hooks/letters/useLetters';
import type { TimelineLetterType, UnsentLetter } from '@/lib/home/careSteps';
import type { LetterValues } from '@/lib/letters/values';

/** Returns a function that finds the started letter of a type, so that a step resumes it. */
export function useUnsentLetters(
  profileId: string,
): (letterType: TimelineLetterType, prefill?: LetterValues) => UnsentLetter {
  const letters = useLetters(profileId).data ?? [];
  const drafts = useLetterDrafts(profileId);

  return (letterType, prefill) => {
    const ready = letters.find((letter) => letter.letterType === letterType && !letter.sentOn);
    const draftStatus = drafts.some((draft) => draft.letterType === letterType) ? 'draft' : 'none';
    return {
      arriveBy: ready?.arriveBy ?? null,
      status: ready ? 'ready' : draftStatus,
      target: { screen: 'Letter', params: { profileId, letterType, letterId: ready?.id, prefill } },
    };
  };
}
