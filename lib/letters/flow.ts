/** Decides which steps of a letter type are asked, and in which order. */
import type {
  LetterContext,
  LetterField,
  LetterStep,
  LetterTypePublic,
} from '@/services/api/generated/types.gen';

import { canBeSatisfied, isSatisfied, type LetterValues } from './values';

export interface FlowStep {
  step: LetterStep;
  /** The fields whose conditions hold. */
  fields: LetterField[];
  /** The facts and the answers of the earlier steps. */
  scope: LetterValues;
}

export interface Flow {
  /** Every step that applies or may still come to apply. */
  steps: FlowStep[];
  /** The answers to the fields that are asked. Answers to hidden fields are left out. */
  answers: LetterValues;
}

export function resolveFlow(letterType: LetterTypePublic, facts: LetterValues, values: LetterValues): Flow {
  const steps: FlowStep[] = [];
  const answers: LetterValues = {};
  const hiddenValues: LetterValues = {};
  const getScope = () => ({ ...hiddenValues, ...facts, ...answers });

  for (const step of letterType.steps) {
    const flowStep: FlowStep = { step, fields: [], scope: getScope() };
    const isStepAsked = canBeSatisfied(step.when, flowStep.scope);
    for (const field of step.fields) {
      const value = values[field.name];
      if (!isStepAsked || !isSatisfied(field.when, getScope())) {
        hiddenValues[field.name] = null;
        continue;
      }
      flowStep.fields.push(field);
      if (value !== undefined) answers[field.name] = value;
    }
    if (isStepAsked) steps.push(flowStep);
  }
  return { steps, answers };
}

/** An optional field counts as answered once it has been left empty on purpose. */
export function isAnswered({ fields }: FlowStep, values: LetterValues): boolean {
  return fields.every(({ name, isOptional }) =>
    isOptional ? values[name] !== undefined : values[name] != null,
  );
}

/** Returns the steps without those that earlier letters or the profile have answered. */
export function getAskedSteps(flow: Flow, knownValues: LetterValues): FlowStep[] {
  return flow.steps.filter((flowStep) => !(flowStep.step.skipWhenKnown && isAnswered(flowStep, knownValues)));
}

/** Returns the step that holds the field `path`, such as `iban` or `receipts.0.provider`. */
export function findStepOfField(flow: Flow, path: string): FlowStep | undefined {
  const [name] = path.split('.');
  return flow.steps.find(({ fields }) => fields.some((field) => field.name === name));
}

/** Returns a finished letter's answers, with the details that have been corrected since. */
export function getEditableValues(
  letterType: LetterTypePublic,
  { knownValues }: LetterContext,
  letterValues: LetterValues,
): LetterValues {
  const detailNames = letterType.steps.flatMap((step) =>
    step.skipWhenKnown ? step.fields.map(({ name }) => name) : [],
  );
  const currentDetails = Object.entries(knownValues).filter(([name]) => detailNames.includes(name));
  return { ...knownValues, ...letterValues, ...Object.fromEntries(currentDetails) };
}
