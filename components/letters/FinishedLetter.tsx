import { useState } from 'react';

import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { combineQueryStates } from '@/hooks/combineQueryStates';
import { useLetter } from '@/hooks/letters/useLetters';
import { useFormat } from '@/hooks/useFormat';
import { findExpenseListName, refreshExpenseValues } from '@/lib/letters/expenses';
import { findStepOfField, getEditableValues, resolveFlow } from '@/lib/letters/flow';
import type { Profile } from '@/lib/profiles/profile';
import type { LetterContext, LetterTypePublic } from '@/services/api/generated/types.gen';

import { AnswersSheet } from './AnswersSheet';
import { LetterResult } from './LetterResult';
import { LetterSteps } from './LetterSteps';

interface Props {
  profile: Profile;
  letterType: LetterTypePublic;
  context: LetterContext;
  letterId: string;
  stepCount?: number;
}

/** A stored letter, or the step of it that the user is changing. */
export function FinishedLetter({ profile, letterType, context, letterId, stepCount }: Props) {
  const { localize } = useFormat();
  const query = useLetter(profile.id, letterId);
  const budgets = useBudgets(profile);
  const letter = query.data;
  const [isAnswersSheetOpen, setIsAnswersSheetOpen] = useState(false);
  const [editedStepId, setEditedStepId] = useState<string | null>(null);

  if (!letter || (letter.isOutdated && !budgets.data)) {
    return (
      <Screen title={localize(letterType.title)}>
        <QueryBoundary query={combineQueryStates(undefined, query, budgets)}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  const answers = letter.isOutdated
    ? refreshExpenseValues(letter, budgets.data?.claims ?? [])
    : letter.values;
  const values = getEditableValues(letterType, context, answers);
  const flow = resolveFlow(letterType, context.facts, values);
  const expenseStep = findStepOfField(flow, findExpenseListName(letter.values) ?? '');
  if (editedStepId) {
    return (
      <LetterSteps
        profile={profile}
        letterType={letterType}
        context={context}
        prefill={values}
        edit={{ letterId, stepId: editedStepId }}
        onSaved={() => setEditedStepId(null)}
        onCancelEdit={() => setEditedStepId(null)}
      />
    );
  }

  function editStep(stepId: string) {
    setIsAnswersSheetOpen(false);
    setEditedStepId(stepId);
  }

  return (
    <>
      <LetterResult
        profileId={profile.id}
        letterType={letterType}
        letter={letter}
        stepCount={stepCount}
        onEdit={() => setIsAnswersSheetOpen(true)}
        onUpdate={() => setEditedStepId(expenseStep?.step.id ?? null)}
      />
      {isAnswersSheetOpen && (
        <AnswersSheet
          profile={profile}
          flow={flow}
          onSelectStep={editStep}
          onClose={() => setIsAnswersSheetOpen(false)}
        />
      )}
    </>
  );
}
