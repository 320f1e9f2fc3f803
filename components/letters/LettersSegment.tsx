import type { Profile } from '@/lib/profiles/profile';

export function LettersSegment(_: { profile: Profile }) {
  return null;
}
