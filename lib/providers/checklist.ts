import { z } from 'zod';

import { createOptionalSchema, createTextParser } from '@/lib/input/schemas';

import type { ChecklistTemplate } from './types';

const MAX_NOTE_LENGTH = 2000;

export const checklistSchema = z.object({
  checkedCodes: z.array(z.string()),
  note: createOptionalSchema(createTextParser(MAX_NOTE_LENGTH)).transform((note) => note ?? ''),
});

export type ChecklistValues = z.input<typeof checklistSchema>;

/** Ignores the ticks of questions that an editor has removed. */
export function countCheckedQuestions(template: ChecklistTemplate, checkedCodes: readonly string[]): number {
  return template.questions.filter(({ code }) => checkedCodes.includes(code)).length;
}
