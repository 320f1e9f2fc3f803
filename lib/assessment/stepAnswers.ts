import { completeChecklist, getDefiniteAnswer, isHelpNeeded, setAnswer, setCondition } from './answers';
import type { Step } from './steps';
import type { Answers, AssessmentModule, Criterion } from './types';

/** A step with its module and criterion looked up. */
export type ResolvedStep =
  | { kind: 'checklist' | 'special_need'; module: AssessmentModule }
  | { kind: 'criterion'; module: AssessmentModule; criterion: Criterion };

export function resolveStep(modules: AssessmentModule[], step: Step | undefined): ResolvedStep | undefined {
  const module = modules.find(({ number }) => number === step?.moduleNumber);
  if (!step || !module) return undefined;
  if (step.kind !== 'criterion') return { kind: step.kind, module };
  const criterion = module.criteria.find(({ number }) => number === step.criterionNumber);
  return criterion && { kind: 'criterion', module, criterion };
}

/** A checklist always counts as answered, since no tick means "none of these". */
export function isStepAnswered(step: ResolvedStep, answers: Answers): boolean {
  if (step.kind === 'criterion') return getDefiniteAnswer(step.criterion, answers) !== null;
  return step.kind === 'checklist' || typeof answers.conditions.special_need === 'boolean';
}

export function isChecklistEmpty(step: ResolvedStep, answers: Answers): boolean {
  return (
    step.kind === 'checklist' &&
    !step.module.criteria.some(({ number }) => isHelpNeeded(answers.criteria[number]))
  );
}

export function confirmStep(step: ResolvedStep, answers: Answers): Answers {
  return step.kind === 'checklist' ? completeChecklist(answers, step.module, 'no_help') : answers;
}

/** Keeps what the user does know: the ticks on a checklist and a confirmed incontinence. */
export function answerStepAsUnknown(step: ResolvedStep, answers: Answers): Answers {
  if (step.kind !== 'criterion') {
    return step.kind === 'checklist'
      ? completeChecklist(answers, step.module, 'unknown')
      : setCondition(answers, 'special_need', 'unknown');
  }
  const { module, criterion } = step;
  if (
    criterion.kind === 'choice' &&
    criterion.condition &&
    answers.conditions[criterion.condition] !== true
  ) {
    return setCondition(answers, criterion.condition, 'unknown');
  }
  return setAnswer(answers, criterion.number, module.checklist ? 'unknown_frequency' : 'unknown');
}

/** "No help needed here" is offered on a module's first question, while it would overwrite no stated need. */
export function canSkipModule(step: ResolvedStep, answers: Answers): boolean {
  if (step.kind !== 'criterion' || step.module.checklist) return false;
  const [firstCriterion, ...otherCriteria] = step.module.criteria;
  return step.criterion === firstCriterion && otherCriteria.every(({ number }) => !answers.criteria[number]);
}

/** Returns the key of the step's example in an estimate's `notes`: the criterion's number or the module's. */
export function getNoteKey(step: ResolvedStep): string {
  return step.kind === 'criterion' ? step.criterion.number : String(step.module.number);
}
