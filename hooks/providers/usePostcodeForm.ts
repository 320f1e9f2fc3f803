import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useProfileActions } from '@/hooks/profiles/useProfileActions';
import { parsePostcode } from '@/lib/input/parsers';
import { createRequiredSchema } from '@/lib/input/schemas';
import type { Profile } from '@/lib/profiles/profile';

const postcodeSchema = z.object({ postcode: createRequiredSchema(parsePostcode) });

export function usePostcodeForm(profile: Profile, onSaved: () => void) {
  const { updateProfile } = useProfileActions();
  return useDraftForm({
    draftKey: `postcode/${profile.id}`,
    schema: postcodeSchema,
    defaultValues: { postcode: profile.postcode ?? '' },
    async onSubmit(values) {
      await updateProfile(profile.id, values);
      onSaved();
    },
  });
}
