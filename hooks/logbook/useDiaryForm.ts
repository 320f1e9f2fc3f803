import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { usePdfSharing } from '@/hooks/useSharePdf';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays } from '@/lib/dates/berlin';
import { formatDateInput } from '@/lib/format/formatters';
import { createRequiredSchema, parsePastDate } from '@/lib/input/schemas';
import { createCareDiary } from '@/services/api/generated/sdk.gen';

const DEFAULT_DAY_COUNT = 14;

const diarySchema = z
  .object({
    startDate: createRequiredSchema(parsePastDate),
    endDate: createRequiredSchema(parsePastDate),
    includesPrivateEntries: z.boolean(),
    isEvidenceOnly: z.boolean(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'diary_end_before_start',
  });

export function useDiaryForm(profileId: string) {
  const today = useToday();
  const sharePdf = usePdfSharing();

  return useDraftForm({
    draftKey: `diary/${profileId}`,
    schema: diarySchema,
    defaultValues: {
      startDate: formatDateInput(addCalendarDays(today, 1 - DEFAULT_DAY_COUNT)),
      endDate: formatDateInput(today),
      includesPrivateEntries: false,
      isEvidenceOnly: false,
    },
    // Each PDF asks for private entries anew.
    secretFields: ['includesPrivateEntries'],
    errorFields: { diary_too_long: 'startDate' },
    onSubmit: (body) =>
      sharePdf({
        fileName: 'Pflegetagebuch.pdf',
        downloadPdf: (options) => createCareDiary({ ...options, path: { profile_id: profileId }, body }),
      }),
  });
}
