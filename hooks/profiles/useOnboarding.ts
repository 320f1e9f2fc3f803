import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useMe } from '@/hooks/account/useMe';
import { useEstimateDraft } from '@/hooks/assessment/useEstimateDraft';
import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useAdapters } from '@/hooks/useAdapters';
import { type OnboardingInput, onboardingSchema } from '@/lib/profiles/profileSchemas';

import { useProfileActions } from './useProfileActions';

export const ONBOARDING_STEPS = [
  'relation',
  'displayName',
  'careLevel',
  'postcode',
  'livingSituation',
] as const;

const EMPTY_VALUES: OnboardingInput = {
  relation: null,
  displayName: '',
  careLevel: null,
  postcode: '',
  livingSituation: null,
};

interface Progress {
  stepIndex: number;
  /** Kept across restarts, so that a repeated request creates one profile. */
  profileId: string;
}

/** The form of a new profile, one field a step. Answers given as a guest are offered for it afterwards. */
export function useOnboarding(onCreated?: () => void) {
  const navigation = useNavigation();
  const { draft: guestEstimate } = useEstimateDraft(undefined);
  const { createUuid } = useAdapters();
  const { createProfile } = useProfileActions();
  const userName = useMe().data?.displayName ?? '';
  const { draft, saveDraft, clearDraft } = useDraft<Progress>('onboarding/progress');
  const [initialProgress] = useState<Progress>(() => ({ stepIndex: 0, profileId: createUuid() }));
  const { stepIndex, profileId } = draft ?? initialProgress;
  const step = ONBOARDING_STEPS[stepIndex] ?? 'relation';
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;

  const defaultValues: OnboardingInput = { ...EMPTY_VALUES, relation: guestEstimate?.isSelf ? 'self' : null };
  const form = useDraftForm({
    draftKey: 'onboarding/values',
    schema: onboardingSchema,
    defaultValues,
    async onSubmit(values) {
      await createProfile({ id: profileId, ...values });
      onCreated?.();
      if (guestEstimate) navigation.navigate('Assessment', { profileId });
      await clearDraft();
    },
  });

  async function goForward(): Promise<void> {
    if (!(await form.trigger(step, { shouldFocus: true }))) return;
    if (isLastStep) return form.submit();
    const { relation, displayName } = form.getValues();
    if (relation === 'self' && displayName === '') form.setValue('displayName', userName);
    await saveDraft({ profileId, stepIndex: stepIndex + 1 });
  }

  function skipStep(): Promise<void> {
    form.setValue(step, EMPTY_VALUES[step]);
    return goForward();
  }

  const goBack = () => void saveDraft({ profileId, stepIndex: stepIndex - 1 });

  return { form, step, stepIndex, isLastStep, goForward, goBack, skipStep };
}
