import type { LetterSummary } from '@/services/api/generated/types.gen';

import type { LetterValues } from './values';

/** An unfinished letter on the phone. The text typed in the current step is a draft of its own. */
export interface LetterDraft {
  /** Created with the draft, so that a repeated save makes one letter. */
  letterId: string;
  /** Null on the introduction. */
  stepId: string | null;
  /** What another screen passed in. `answers` win over it. */
  prefill: LetterValues;
  answers: LetterValues;
}

/** `subject` is the type's code for a new letter, and the letter's id for a change to a finished one. */
export function getDraftKey(profileId: string, subject: string): string {
  // The closing slash keeps the key of `objection` from matching that of `objection_reasons`.
  return `letter/${profileId}/${subject}/`;
}

/** Returns `draft`, unless it is left over from a letter that was saved and then sent. */
export function getResumableDraft(
  draft: LetterDraft | undefined,
  letters: readonly Pick<LetterSummary, 'id' | 'sentOn'>[],
): LetterDraft | undefined {
  return letters.some(({ id, sentOn }) => id === draft?.letterId && sentOn) ? undefined : draft;
}

/** Returns the names whose value in `prefill` is new to `draft`. */
function findChangedNames(draft: LetterDraft, prefill: LetterValues): string[] {
  return Object.keys(prefill).filter(
    (name) => JSON.stringify(prefill[name]) !== JSON.stringify(draft.prefill[name]),
  );
}

/** Takes over what is new in `prefill` and keeps all other answers. A change restarts the review. */
export function applyPrefill(draft: LetterDraft, prefill: LetterValues): LetterDraft {
  const changedNames = findChangedNames(draft, prefill);
  if (changedNames.length === 0) return draft;
  return {
    ...draft,
    stepId: null,
    prefill: { ...draft.prefill, ...prefill },
    answers: Object.fromEntries(
      Object.entries(draft.answers).filter(([name]) => !changedNames.includes(name)),
    ),
  };
}
