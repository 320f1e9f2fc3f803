import { countUnanswered } from './answers';
import { sortByPosition } from './instrument';
import { findNextStep, isStepApplicable, type QuestionScope, type Step } from './steps';
import type { Answers, AssessmentModule, Rules } from './types';

/** Where the user is in the questionnaire. `steps` are the screens seen so far, for going back. */
export type Position = { scope: QuestionScope; steps: Step[]; stepIndex: number };

export function startQuestionnaire(rules: Rules, answers: Answers, scope: QuestionScope): Position | null {
  return moveForward(rules, answers, { scope, steps: [], stepIndex: -1 });
}

/** Opens one criterion. A checklist item starts on its checklist, the only place to untick it. */
export function startAtCriterion(modules: AssessmentModule[], criterionNumber: string): Position | null {
  const module = modules.find(({ criteria }) => criteria.some(({ number }) => number === criterionNumber));
  if (!module) return null;
  const step: Step = { kind: 'criterion', moduleNumber: module.number, criterionNumber };
  const steps: Step[] = module.checklist
    ? [{ kind: 'checklist', moduleNumber: module.number }, step]
    : [step];
  return { scope: 'decisive', steps, stepIndex: 0 };
}

/** Moves to the next screen seen before, else to the next open question. Returns `null` at the end. */
export function moveForward(rules: Rules, answers: Answers, position: Position): Position | null {
  const { scope, stepIndex } = position;
  const steps = position.steps.filter(
    (step, index) => index <= stepIndex || isStepApplicable(rules.modules, answers, step),
  );
  if (stepIndex + 1 === steps.length) {
    const nextStep = findNextStep(rules, answers, scope);
    if (!nextStep) return null;
    steps.push(nextStep);
  }
  return { scope, steps, stepIndex: stepIndex + 1 };
}

/** Like `moveForward`, but passes over the screens of the current module that were seen before. */
export function skipModule(rules: Rules, answers: Answers, position: Position): Position | null {
  const moduleNumber = position.steps[position.stepIndex]?.moduleNumber;
  const steps = position.steps.filter(
    (step, index) => index <= position.stepIndex || step.moduleNumber !== moduleNumber,
  );
  return moveForward(rules, answers, { ...position, steps });
}

/** Returns `null` on the first screen. */
export function moveBack(position: Position): Position | null {
  return position.stepIndex > 0 ? { ...position, stepIndex: position.stepIndex - 1 } : null;
}

/** Returns the answered share of each module in the order of asking. Modules before `currentModule` are full. */
export function listModuleProgress(
  modules: AssessmentModule[],
  answers: Answers,
  currentModule: AssessmentModule,
): number[] {
  return sortByPosition(modules).map((module) =>
    module.position < currentModule.position
      ? 1
      : 1 - countUnanswered([module], answers) / module.criteria.length,
  );
}
