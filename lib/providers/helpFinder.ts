import { IN_KIND_CODE } from '@/lib/benefits/rules';

import { RELIEF_CODE, TRANSITIONAL_RELIEF_CODE } from './funding';
import type { ProviderCategory } from './types';

/** The kinds of help, each with the benefits that can pay for it. */
export const HELP_KINDS = {
  careService: { category: 'home_care', benefitCodes: [IN_KIND_CODE] },
  dayCare: { category: 'day_care', benefitCodes: ['day_night_care'] },
  householdHelp: { category: 'household_help', benefitCodes: [RELIEF_CODE, TRANSITIONAL_RELIEF_CODE] },
  emergencyCall: { category: 'emergency_call', benefitCodes: ['emergency_call'] },
  aids: { category: 'assistive_device', benefitCodes: ['technical_aids'] },
  substitute: { category: 'home_care', benefitCodes: ['substitute_care'] },
  counselling: { category: 'counselling', benefitCodes: ['care_counselling'] },
} as const satisfies Record<string, { category: ProviderCategory; benefitCodes: readonly string[] }>;

export type HelpKind = keyof typeof HELP_KINDS;

export const QUESTIONS = [
  { code: 'bodyCare', answers: ['bodyCareIndependent', 'bodyCareByFamily', 'bodyCareNeeded'] },
  { code: 'daytime', answers: ['daytimeFine', 'daytimeLonely', 'daytimeSupervised'] },
  { code: 'household', answers: ['householdFine', 'householdNeeded'] },
  { code: 'mobility', answers: ['mobilityFine', 'mobilityAccompanied', 'mobilityAlone'] },
  { code: 'respite', answers: ['respiteFine', 'respiteOccasional', 'respiteRegular'] },
] as const;

type Question = (typeof QUESTIONS)[number];
export type Answer = Question['answers'][number];
export type Answers = Partial<Record<Question['code'], Answer>>;

const KINDS_BY_NEED = {
  bodyCareNeeded: ['careService'],
  daytimeLonely: ['dayCare'],
  daytimeSupervised: ['dayCare'],
  householdNeeded: ['householdHelp'],
  mobilityAccompanied: ['aids'],
  mobilityAlone: ['emergencyCall', 'aids'],
  respiteOccasional: ['substitute'],
  respiteRegular: ['dayCare'],
} as const satisfies Partial<Record<Answer, readonly HelpKind[]>>;

export type Need = keyof typeof KINDS_BY_NEED;
export type Recommendation = { kind: HelpKind; needs: Need[] };

function isNeed(answer: Answer): answer is Need {
  return answer in KINDS_BY_NEED;
}

/** Lists the kinds that meet the most needs first. Counselling suits everyone and comes last. */
export function listRecommendations(answers: Answers): Recommendation[] {
  const needsByKind = new Map<HelpKind, Need[]>();
  for (const need of QUESTIONS.flatMap(({ code }) => answers[code] ?? []).filter(isNeed)) {
    for (const kind of KINDS_BY_NEED[need]) needsByKind.set(kind, [...(needsByKind.get(kind) ?? []), need]);
  }
  const recommendations = [...needsByKind]
    .map(([kind, needs]) => ({ kind, needs }))
    .sort((left, right) => right.needs.length - left.needs.length);
  return [...recommendations, { kind: 'counselling', needs: [] }];
}
