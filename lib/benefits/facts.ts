import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import { getCareLevelNumber, type Profile } from '@/lib/profiles/profile';

import type { CareFacts } from './types';

/** Without a profile or a living situation, the facts are those of most families: care at home. */
export function getCareFacts(profile: Profile | undefined): CareFacts {
  return {
    careLevelHistory: (profile?.careLevelHistory ?? []).map(({ careLevel, startDate }) => ({
      careLevel: getCareLevelNumber(careLevel) ?? 0,
      startDate,
    })),
    livingSituation: profile?.livingSituation ?? 'home',
    birthDate: profile?.birthDate ?? null,
    // § 28(2) SGB XI covers members of a fund. A private insurer's share depends on the policy.
    hasBeihilfe: (profile?.hasBeihilfe ?? false) && profile?.insuranceType !== 'private',
  };
}

/** Returns `facts` as if `careLevel` were granted from `date`. */
export function assumeCareLevel(facts: CareFacts, careLevel: number, date: string): CareFacts {
  if (facts.careLevelHistory.at(-1)?.careLevel === careLevel) return facts;
  return { ...facts, careLevelHistory: [{ careLevel, startDate: date }] };
}

/** Returns the completed years on `date`, or null if the birth date is unknown. */
export function getAgeOn({ birthDate }: Pick<CareFacts, 'birthDate'>, date: string): number | null {
  return birthDate === null ? null : differenceInYears(parseISO(date), parseISO(birthDate));
}
