import {
  completeChecklist,
  EMPTY_ANSWERS,
  getAnswer,
  isHelpNeeded,
  setAnswer,
  setCondition,
  setNoHelpNeeded,
  toggleChecklistItem,
} from '@/lib/assessment/answers';
import { findNextStep, type QuestionScope, type Step } from '@/lib/assessment/steps';
import type { Answers, Rules } from '@/lib/assessment/types';

function answerStep(rules: Rules, answers: Answers, step: Step, fullAnswers: Answers): Answers {
  const module = rules.modules.find(({ number }) => number === step.moduleNumber)!;
  const tickedCriteria = module.criteria.filter((criterion) =>
    isHelpNeeded(getAnswer(criterion, fullAnswers)),
  );

  if (step.kind === 'special_need') {
    return setCondition(answers, 'special_need', fullAnswers.conditions.special_need!);
  }
  if (step.kind === 'criterion') {
    const criterion = module.criteria.find(({ number }) => number === step.criterionNumber)!;
    const isModuleIndependent = module.criteria.every((candidate) => getAnswer(candidate, fullAnswers) === 0);
    if (isModuleIndependent) return setNoHelpNeeded(answers, module);
    const answered = setAnswer(answers, criterion.number, fullAnswers.criteria[criterion.number]!);
    const condition = criterion.kind === 'choice' ? criterion.condition : null;
    return condition ? setCondition(answered, condition, fullAnswers.conditions[condition]!) : answered;
  }
  const ticked = tickedCriteria.map(({ number }) => number).reduce(toggleChecklistItem, answers);
  return completeChecklist(ticked, module, 'no_help');
}

/** Answers one screen after another as a person with `fullAnswers` would. */
export function simulateQuestionnaire(rules: Rules, fullAnswers: Answers, scope: QuestionScope = 'decisive') {
  const steps: Step[] = [];
  let answers = EMPTY_ANSWERS;
  for (let step = findNextStep(rules, answers, scope); step; step = findNextStep(rules, answers, scope)) {
    steps.push(step);
    answers = answerStep(rules, answers, step, fullAnswers);
  }
  return { answers, steps };
}
