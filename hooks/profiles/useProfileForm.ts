import { useEffect, useEffectEvent } from 'react';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { formatDateInput } from '@/lib/format/formatters';
import type { Profile } from '@/lib/profiles/profile';
import { type ProfileInput, profileSchema } from '@/lib/profiles/profileSchemas';

import { useProfileActions } from './useProfileActions';

function createFormValues(profile: Profile): ProfileInput {
  return {
    displayName: profile.displayName,
    relation: profile.relation,
    careLevel: profile.careLevel,
    careLevelStartDate: formatDateInput(profile.careLevelHistory.at(-1)?.startDate),
    postcode: profile.postcode ?? '',
    livingSituation: profile.livingSituation,
    birthDate: formatDateInput(profile.birthDate),
    insuranceType: profile.insuranceType,
    hasBeihilfe: profile.hasBeihilfe,
    topics: profile.topics,
  };
}

export function useProfileForm(profile: Profile, onSaved: () => void) {
  const { updateProfile } = useProfileActions();
  const defaultValues = createFormValues(profile);
  const form = useDraftForm({
    draftKey: `profile/${profile.id}`,
    schema: profileSchema,
    defaultValues,
    async onSubmit(values) {
      await updateProfile(profile.id, values);
      onSaved();
    },
  });

  // The stored start date belongs to the stored level, so another level starts without one.
  const resetStartDate = useEffectEvent(({ careLevel }: ProfileInput) => {
    form.setValue(
      'careLevelStartDate',
      careLevel === profile.careLevel ? defaultValues.careLevelStartDate : '',
    );
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name === 'careLevel' && resetStartDate(values),
      }),
    [subscribe],
  );

  return form;
}
