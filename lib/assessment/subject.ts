import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import type { Profile } from '@/lib/profiles/profile';

/** § 15(6) SGB XI measures a young child against its peers, which the questionnaire cannot do. */
export type Subject = 'self' | 'other' | 'young_child';

/** Returns `null` when the profile does not tell whether the person has reached `minimumAge`. */
export function inferSubject(
  { relation, birthDate }: Pick<Profile, 'relation' | 'birthDate'>,
  minimumAge: number,
  today: string,
): Subject | null {
  if (birthDate && differenceInYears(parseISO(today), parseISO(birthDate)) < minimumAge) return 'young_child';
  if (relation === 'self') return 'self';
  return birthDate || relation === 'parent' || relation === 'partner' ? 'other' : null;
}
