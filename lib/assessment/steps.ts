import { isHelpNeeded, isSpecialNeedPossible, isUnanswered } from './answers';
import { sortByPosition } from './instrument';
import { canModuleChangeLevel } from './relevance';
import { getGroupPoints, isExact, listScoreGroups, scoreAnswers, type Score } from './scoring';
import type { Answers, AssessmentModule, Criterion, Rules } from './types';

/** One question screen. */
export type Step =
  | { kind: 'checklist' | 'special_need'; moduleNumber: number }
  | { kind: 'criterion'; moduleNumber: number; criterionNumber: string };

/** `decisive` postpones the questions that cannot change the care level; `all` asks them too. */
export type QuestionScope = 'decisive' | 'all';

function createStep(module: AssessmentModule, criterion: Criterion, answers: Answers): Step {
  return module.checklist && !isHelpNeeded(answers.criteria[criterion.number])
    ? { kind: 'checklist', moduleNumber: module.number }
    : { kind: 'criterion', moduleNumber: module.number, criterionNumber: criterion.number };
}

/** A step stops applying when its checklist item is unticked or its trigger answer is changed. */
export function isStepApplicable(modules: AssessmentModule[], answers: Answers, step: Step): boolean {
  const module = modules.find(({ number }) => number === step.moduleNumber);
  if (!module) return false;
  if (step.kind === 'criterion')
    return !module.checklist || isHelpNeeded(answers.criteria[step.criterionNumber]);
  return step.kind === 'checklist' || isSpecialNeedPossible(module, answers);
}

function listDecisiveCriteria(rules: Rules, answers: Answers, score: Score, module: AssessmentModule) {
  if (!canModuleChangeLevel(rules.ruleSet, score, module.number)) return [];
  const settledCriteria = listScoreGroups(rules.ruleSet, module)
    .filter((group) => isExact(getGroupPoints(group, answers)))
    .flatMap((group) => group.criteria);
  return module.criteria.filter((criterion) => !settledCriteria.includes(criterion));
}

/** Returns the first open step of `module`, or `undefined` when `scope` leaves none. */
function findModuleStep(
  rules: Rules,
  answers: Answers,
  module: AssessmentModule,
  scope: QuestionScope,
  score: Score = scoreAnswers(rules, answers),
): Step | undefined {
  const isOpen = (criterion: Criterion) => isUnanswered(criterion, answers);
  if (module.criteria.some(isOpen)) {
    const criteria = scope === 'all' ? module.criteria : listDecisiveCriteria(rules, answers, score, module);
    const steps = criteria.filter(isOpen).map((criterion) => createStep(module, criterion, answers));
    const step = steps.find(({ kind }) => kind === 'checklist') ?? steps[0];
    if (step) return step;
  }
  if (isSpecialNeedPossible(module, answers) && answers.conditions.special_need === undefined) {
    return { kind: 'special_need', moduleNumber: module.number };
  }
  return undefined;
}

/** Returns `undefined` when no question within `scope` is left. */
export function findNextStep(rules: Rules, answers: Answers, scope: QuestionScope): Step | undefined {
  const score = scoreAnswers(rules, answers);
  for (const module of sortByPosition(rules.modules)) {
    const step = findModuleStep(rules, answers, module, scope, score);
    if (step) return step;
  }
  return undefined;
}
