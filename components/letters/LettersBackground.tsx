import { useLetterContext, useLetters, useLetterTypes } from '@/hooks/letters/useLetters';
import { useActiveProfile } from '@/hooks/profiles/useProfiles';

/** Loads what a letter's questions need, so that one can be begun offline. */
export function LettersBackground() {
  const profileId = useActiveProfile()?.id ?? '';
  useLetterTypes();
  useLetterContext(profileId);
  useLetters(profileId);
  return null;
}
