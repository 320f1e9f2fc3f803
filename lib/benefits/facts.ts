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
    hasBeihilfe: profile?.hasBeihilfe ?? false,
  };
}

/** Returns `facts` as if `careLevel` were granted from `date`. */
export function assumeCareLevel(facts: CareFacts, careLevel: number, date: string): CareFacts {
  if (facts.careLevelHistory.at(-1)?.careLevel === careLevel) return facts;
  return { ...facts, careLevelHistory: [{ careLevel, startDate: date }] };
}
