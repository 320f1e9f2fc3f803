import { useState } from 'react';

import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { useLetter } from '@/hooks/letters/useLetters';
import { useFormat } from '@/hooks/useFormat';
import { getEditableValues, resolveFlow } from '@/lib/letters/flow';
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
  const [isAnswersSheetOpen, setIsAnswersSheetOpen] = useState(false);
  const [editedStepId, setEditedStepId] = useState<string | null>(null);

  if (!query.data) {
    return (
      <Screen title={localize(letterType.title)}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  const values = getEditableValues(letterType, context, query.data.values);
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
        letter={query.data}
        stepCount={stepCount}
        onEdit={() => setIsAnswersSheetOpen(true)}
      />
      {isAnswersSheetOpen && (
        <AnswersSheet
          profile={profile}
          flow={resolveFlow(letterType, context.facts, values)}
          onSelectStep={editStep}
          onClose={() => setIsAnswersSheetOpen(false)}
        />
      )}
    </>
  );
}
