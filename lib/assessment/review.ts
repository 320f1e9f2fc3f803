import { getDefiniteAnswer, isUnknown, setAnswer } from './answers';
import { listCriteria } from './instrument';
import { scoreAnswers } from './scoring';
import type { Answers, Criterion, Rules } from './types';

/** `unknown`: answered with "I don't know". `borderline`: a neighbouring option gives another level. */
export type ReviewItem = { criterion: Criterion; reason: 'unknown' | 'borderline' };

/** Lists the answers that deserve a second look, unknown ones first. */
export function listAnswersToReview(rules: Rules, answers: Answers): ReviewItem[] {
  const { careLevel } = scoreAnswers(rules, answers);

  function isBorderline(criterion: Criterion): boolean {
    const answer = getDefiniteAnswer(criterion, answers);
    // An answer of "no help needed" is left out: listing it would suggest a need that nobody stated.
    if (criterion.kind !== 'choice' || typeof answer !== 'number' || answer === 0) return false;
    return [answer - 1, answer + 1]
      .filter((optionIndex) => optionIndex < criterion.options.length)
      .map((optionIndex) => scoreAnswers(rules, setAnswer(answers, criterion.number, optionIndex)).careLevel)
      .some((changedLevel) => changedLevel.min > careLevel.max || changedLevel.max < careLevel.min);
  }

  const criteria = listCriteria(rules.modules);
  return [
    ...criteria
      .filter((criterion) => isUnknown(criterion, answers))
      .map((criterion) => ({ criterion, reason: 'unknown' as const })),
    ...criteria.filter(isBorderline).map((criterion) => ({ criterion, reason: 'borderline' as const })),
  ];
}
