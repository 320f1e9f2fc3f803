import { findCondition, listCriteria } from './instrument';
import type {
  Answer,
  Answers,
  AssessmentModule,
  ConditionCode,
  Criterion,
  DefiniteAnswer,
  Frequency,
} from './types';

export const EMPTY_ANSWERS: Answers = { criteria: {}, conditions: {} };

export const FREQUENCY_PERIODS = ['perDay', 'perWeek', 'perMonth'] as const satisfies (keyof Frequency)[];

export function getNoHelpAnswer(criterion: Criterion): DefiniteAnswer {
  return criterion.kind === 'choice' ? 0 : {};
}

export function isHelpNeeded(answer: Answer | undefined): boolean {
  if (typeof answer === 'number') return answer > 0;
  if (typeof answer === 'object') return FREQUENCY_PERIODS.some((period) => Boolean(answer[period]));
  return answer === 'pending_frequency' || answer === 'unknown_frequency';
}

/** Returns the answer that counts: 4.11 and 4.12 need no help where their condition is denied. */
export function getAnswer(criterion: Criterion, answers: Answers): Answer | undefined {
  if (criterion.kind === 'choice' && criterion.condition) {
    const conditionAnswer = answers.conditions[criterion.condition];
    if (conditionAnswer !== true) return conditionAnswer === false ? 0 : conditionAnswer;
  }
  return answers.criteria[criterion.number];
}

/** Returns `null` for a criterion that is unanswered or answered as unknown. */
export function getDefiniteAnswer(criterion: Criterion, answers: Answers): DefiniteAnswer | null {
  const answer = getAnswer(criterion, answers);
  return answer === undefined || typeof answer === 'string' ? null : answer;
}

export function isUnanswered(criterion: Criterion, answers: Answers): boolean {
  const answer = getAnswer(criterion, answers);
  return answer === undefined || answer === 'pending_frequency';
}

export function isUnknown(criterion: Criterion, answers: Answers): boolean {
  const answer = getAnswer(criterion, answers);
  return answer === 'unknown' || answer === 'unknown_frequency';
}

export function countUnanswered(modules: AssessmentModule[], answers: Answers): number {
  return listCriteria(modules).filter((criterion) => isUnanswered(criterion, answers)).length;
}

/** The special need constellation is asked only once a trigger criterion has its last option. */
export function isSpecialNeedPossible(module: AssessmentModule, answers: Answers): boolean {
  const triggerCriteria = findCondition(module, 'special_need')?.triggerCriteria ?? [];
  return module.criteria.some(
    (criterion) =>
      criterion.kind === 'choice' &&
      triggerCriteria.includes(criterion.number) &&
      answers.criteria[criterion.number] === criterion.options.length - 1,
  );
}

export function setAnswer(answers: Answers, criterionNumber: string, answer: Answer): Answers {
  return { ...answers, criteria: { ...answers.criteria, [criterionNumber]: answer } };
}

export function setCondition(answers: Answers, code: ConditionCode, value: boolean | 'unknown'): Answers {
  return { ...answers, conditions: { ...answers.conditions, [code]: value } };
}

/** Answers every criterion and condition of `module` with "no help needed". */
export function setNoHelpNeeded(answers: Answers, module: AssessmentModule): Answers {
  const criteria = module.criteria.map((criterion) => [criterion.number, getNoHelpAnswer(criterion)]);
  const conditions = module.conditions.map((condition) => [condition.code, false]);
  return {
    criteria: { ...answers.criteria, ...Object.fromEntries(criteria) },
    conditions: { ...answers.conditions, ...Object.fromEntries(conditions) },
  };
}

export function toggleChecklistItem(answers: Answers, criterionNumber: string): Answers {
  const { [criterionNumber]: answer, ...otherAnswers } = answers.criteria;
  return isHelpNeeded(answer)
    ? { ...answers, criteria: otherAnswers }
    : setAnswer(answers, criterionNumber, 'pending_frequency');
}

/** Answers the unticked criteria of a checklist `module` as `untickedAs` and keeps the ticked ones. */
export function completeChecklist(
  answers: Answers,
  module: AssessmentModule,
  untickedAs: 'no_help' | 'unknown',
): Answers {
  const unticked = module.criteria
    .filter((criterion) => !isHelpNeeded(answers.criteria[criterion.number]))
    .map((criterion) => [
      criterion.number,
      untickedAs === 'unknown' ? 'unknown' : getNoHelpAnswer(criterion),
    ]);
  return { ...answers, criteria: { ...answers.criteria, ...Object.fromEntries(unticked) } };
}
