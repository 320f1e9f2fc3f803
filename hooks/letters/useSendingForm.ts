import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useToday } from '@/hooks/useToday';
import { formatDateInput } from '@/lib/format/formatters';
import { createRequiredSchema, parsePastDate } from '@/lib/input/schemas';
import { getDraftKey } from '@/lib/letters/draft';

import { useLetterActions } from './useLetterActions';

const schema = z.object({ sentOn: createRequiredSchema(parsePastDate) });

export function useSendingForm(profileId: string, letterId: string, onSent: () => void) {
  const { markLetterSent } = useLetterActions(profileId);
  return useDraftForm({
    draftKey: `${getDraftKey(profileId, letterId)}sending`,
    schema,
    defaultValues: { sentOn: formatDateInput(useToday()) },
    async onSubmit({ sentOn }) {
      await markLetterSent(letterId, sentOn);
      onSent();
    },
  });
}
