import { useLetterDrafts } from '@/hooks/letters/useLetterDrafts';
import { useLetters } from '@/hooks/letters/useLetters';
import type { TimelineLetterType, UnsentLetter } from '@/lib/home/careSteps';

/** Returns a function that finds the started letter of a type, so that a step resumes it. */
export function useUnsentLetters(profileId: string): (letterType: TimelineLetterType) => UnsentLetter {
  const letters = useLetters(profileId).data ?? [];
  const drafts = useLetterDrafts(profileId);

  return (letterType) => {
    const letterId = letters.find((letter) => letter.letterType === letterType && !letter.sentOn)?.id;
    const hasDraft = drafts.some((draft) => draft.letterType === letterType);
    return {
      status: letterId ? 'ready' : hasDraft ? 'draft' : 'none',
      target: { screen: 'Letter', params: { profileId, letterType, letterId } },
    };
  };
}
