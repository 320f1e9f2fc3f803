import { shallowEqual } from 'react-redux';

import { useLetterTypes } from '@/hooks/letters/useLetters';
import { getDraftKey } from '@/lib/letters/draft';
import { deleteMatchingDrafts } from '@/redux/draftsSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

/** The new letters that were begun on this phone and not finished. */
export function useLetterDrafts(profileId: string): { letterType: string }[] {
  const codes = (useLetterTypes().data ?? []).map(({ code }) => code);
  const draftCodes = useAppSelector(
    (state) => codes.filter((code) => getDraftKey(profileId, code) in state.drafts),
    shallowEqual,
  );
  return draftCodes.map((letterType) => ({ letterType }));
}

/** Returns a function that deletes a draft with the text typed in its steps. See `getDraftKey`. */
export function useDiscardLetterDraft(profileId: string): (subject: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return (subject) => dispatch(deleteMatchingDrafts(getDraftKey(profileId, subject)));
}
