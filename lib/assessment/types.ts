import type {
  AssessmentAnswers,
  AssessmentCondition,
  AssessmentInstrument,
  AssessmentModulePublic,
  RuleSetPublic,
} from '@/services/api/generated/types.gen';

export type { FrequencyCriterion } from '@/services/api/generated/types.gen';

export type Instrument = AssessmentInstrument;
export type RuleSet = RuleSetPublic;
export type AssessmentModule = AssessmentModulePublic;
export type Criterion = AssessmentModule['criteria'][number];
export type Condition = AssessmentCondition;
export type ConditionCode = Condition['code'];

/** The criteria together with the one rule set that scores them. */
export type Rules = { modules: AssessmentModule[]; ruleSet: RuleSet };

/** How often help is needed. An omitted period is zero. */
export type Frequency = { perDay?: number; perWeek?: number; perMonth?: number };

export type Answers = AssessmentAnswers;

/**
 * A definite answer, `unknown`, or a ticked checklist item whose frequency is not yet asked
 * (`pending_frequency`) or not known (`unknown_frequency`).
 */
export type Answer = Answers['criteria'][string];

/** The index of an option, or the counts of a criterion in module 5. */
export type DefiniteAnswer = number | Frequency;

/** Both ends are inclusive. */
export type Range = { min: number; max: number };

/** Whom the questions are about. A guest gives no `name`. */
export type Person = { name: string | null; isSelf: boolean };
