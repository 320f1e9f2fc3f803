import { useState } from 'react';

import { useDraftActions } from '@/hooks/forms/useDraft';
import { useAdapters } from '@/hooks/useAdapters';
import type { Claim } from '@/lib/benefits/claims';
import { applyPrefill, getDraftKey, getResumableDraft, type LetterDraft } from '@/lib/letters/draft';
import { refreshExpenseValues } from '@/lib/letters/expenses';
import { findStepOfField, type FlowStep, getAskedSteps, isAnswered, resolveFlow } from '@/lib/letters/flow';
import type { LetterValues } from '@/lib/letters/values';
import { isRefusal } from '@/services/api/errors';
import type { LetterContext, LetterTypePublic } from '@/services/api/generated/types.gen';

import { useLetterActions } from './useLetterActions';
import { useDiscardLetterDraft } from './useLetterDrafts';
import { useLetters } from './useLetters';

export interface LetterFlowOptions {
  profileId: string;
  letterType: LetterTypePublic;
  context: LetterContext;
  prefill: LetterValues;
  /** The expenses as they are now, which a resumed draft follows. Undefined until they have loaded. */
  claims: readonly Claim[] | undefined;
  /** Changes one step of a finished letter, and asks only what that change makes necessary. */
  edit?: { letterId: string; stepId: string };
  onSaved: (letterId: string, stepCount: number) => void;
}

export interface LetterFlow {
  draftKey: string;
  values: LetterValues;
  /** Undefined on the introduction. */
  currentStep: FlowStep | undefined;
  /** The introduction and the finished letter count as steps. */
  stepIndex: number;
  stepCount: number;
  hasSkippedSteps: boolean;
  isLastQuestion: boolean;
  /** The server's refusals of answers from a step other than the last. */
  fieldErrors: Record<string, string>;
  /** Stores the answers, and opens the next step or saves the letter. */
  submitStep: (stepAnswers: LetterValues) => Promise<void>;
  goBack: () => void;
}

export function useLetterFlow({
  profileId,
  letterType,
  context,
  prefill,
  claims,
  edit,
  onSaved,
}: LetterFlowOptions): LetterFlow {
  const { createUuid } = useAdapters();
  const draftSubject = edit?.letterId ?? letterType.code;
  const draftKey = getDraftKey(profileId, draftSubject);
  const { getDraft, saveDraft } = useDraftActions<LetterDraft>(draftKey);
  const discardDraft = useDiscardLetterDraft(profileId);
  const { saveLetter } = useLetterActions(profileId);
  const letters = useLetters(profileId).data ?? [];
  const [fieldErrors, setFieldErrors] = useState<Record<string, string>>({});
  const [draft, setDraft] = useState(openDraft);

  function openDraft(): LetterDraft {
    if (edit) return { ...edit, prefill, answers: {} };
    const stored = getResumableDraft(getDraft(), letters);
    if (!stored) return { letterId: createUuid(), stepId: null, prefill, answers: {} };
    const expenseValues =
      claims && refreshExpenseValues({ letterType: letterType.code, values: stored.prefill }, claims);
    return applyPrefill(stored, { ...expenseValues, ...prefill });
  }

  function resolveDraft(answers: LetterValues) {
    const values = { ...context.knownValues, ...draft.prefill, ...answers };
    const flow = resolveFlow(letterType, context.facts, values);
    const askedSteps = getAskedSteps(flow, context.knownValues);
    const currentIndex = flow.steps.findIndex(({ step }) => step.id === draft.stepId);
    const earlierSteps = askedSteps.filter((flowStep) => flow.steps.indexOf(flowStep) < currentIndex);
    const laterSteps = edit
      ? flow.steps.filter((flowStep) => !isAnswered(flowStep, values))
      : askedSteps.filter((flowStep) => flow.steps.indexOf(flowStep) > currentIndex);
    const currentStep = flow.steps[currentIndex];
    const stepIndex = currentStep ? earlierSteps.length + 1 : 0;
    return { values, flow, askedSteps, currentStep, earlierSteps, laterSteps, stepIndex };
  }

  async function updateDraft(changes: Partial<LetterDraft>): Promise<void> {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    if (!edit) await saveDraft(nextDraft);
  }

  async function submitStep(stepAnswers: LetterValues): Promise<void> {
    const answers = { ...draft.answers, ...stepAnswers };
    const { flow, laterSteps, stepIndex } = resolveDraft(answers);
    const [nextStep] = laterSteps;
    setFieldErrors({});
    await updateDraft({ answers, stepId: nextStep?.step.id ?? draft.stepId });
    if (nextStep) return;

    try {
      await saveLetter(draft.letterId, { letterType: letterType.code, values: flow.answers });
    } catch (error) {
      const errors = isRefusal(error) ? error.fields : {};
      const refusedStep = findStepOfField(flow, Object.keys(errors)[0] ?? '');
      if (!refusedStep || refusedStep.step.id === draft.stepId) throw error;
      setFieldErrors(errors);
      return updateDraft({ answers, stepId: refusedStep.step.id });
    }
    onSaved(draft.letterId, stepIndex + 2);
    await discardDraft(draftSubject);
  }

  const { values, flow, askedSteps, currentStep, earlierSteps, laterSteps, stepIndex } = resolveDraft(
    draft.answers,
  );
  return {
    draftKey,
    values,
    currentStep,
    stepIndex,
    stepCount: stepIndex + laterSteps.length + 2,
    hasSkippedSteps: askedSteps.length < flow.steps.length,
    isLastQuestion: laterSteps.length === 0,
    fieldErrors,
    submitStep,
    goBack: () => void updateDraft({ stepId: earlierSteps.at(-1)?.step.id ?? null }),
  };
}
