import { useBudgets } from '@/hooks/benefits/useBudgets';
import { type LetterFlowOptions, useLetterFlow } from '@/hooks/letters/useLetterFlow';
import type { Profile } from '@/lib/profiles/profile';

import { LetterIntroduction } from './LetterIntroduction';
import { LetterQuestion } from './LetterQuestion';

interface Props extends Omit<LetterFlowOptions, 'profileId' | 'claims'> {
  profile: Profile;
  onCancelEdit?: () => void;
}

/** The introduction and the questions of a letter, one at a time. */
export function LetterSteps({ profile, onCancelEdit, ...options }: Props) {
  const claims = useBudgets(profile).data?.claims;
  const flow = useLetterFlow({ profileId: profile.id, claims, ...options });
  const { letterType, context } = options;

  if (!flow.currentStep) {
    return (
      <LetterIntroduction profileId={profile.id} letterType={letterType} facts={context.facts} flow={flow} />
    );
  }
  return (
    <LetterQuestion
      key={flow.currentStep.step.id}
      profile={profile}
      letterType={letterType}
      flow={flow}
      flowStep={flow.currentStep}
      onCancelEdit={onCancelEdit}
    />
  );
}
