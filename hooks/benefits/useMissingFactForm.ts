import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useProfileActions } from '@/hooks/profiles/useProfileActions';
import type { MissingFact } from '@/lib/benefits/entitlements';
import { createRequiredSchema, parsePastDate } from '@/lib/input/schemas';

/** The form's one field has the name of the profile's field, so that the server's errors appear beside it. */
export function useMissingFactForm(profileId: string, fact: MissingFact, onSaved: () => void) {
  const { updateProfile } = useProfileActions();
  return useDraftForm({
    draftKey: `missingFact/${profileId}/${fact}`,
    schema: z.object({ [fact]: createRequiredSchema(parsePastDate) }),
    defaultValues: { [fact]: '' },
    async onSubmit(values) {
      await updateProfile(profileId, values);
      onSaved();
    },
  });
}
