import { useEffect } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { type DraftForm, useDraftForm } from '@/hooks/forms/useDraftForm';
import type { FlowStep } from '@/lib/letters/flow';
import { createInputs } from '@/lib/letters/inputs';
import { parseStep } from '@/lib/letters/parseStep';
import type { LetterValues } from '@/lib/letters/values';

import type { LetterFlow } from './useLetterFlow';

export type LetterFormControl = Control<FieldValues, unknown, LetterValues>;

export function useLetterStepForm(
  flow: LetterFlow,
  { step, scope }: FlowStep,
): DraftForm<FieldValues, LetterValues> {
  const schema = z.custom<FieldValues>().transform((inputs, context) => {
    const { values, errors } = parseStep(step.fields, inputs, scope);
    for (const [path, message] of Object.entries(errors)) {
      context.addIssue({ code: 'custom', message, path: path.split('.') });
    }
    return values;
  });
  const form = useDraftForm<FieldValues, LetterValues>({
    draftKey: flow.draftKey + step.id,
    schema,
    defaultValues: createInputs(step.fields, flow.values),
    onSubmit: flow.submitStep,
  });

  const { setError } = form;
  const { fieldErrors } = flow;
  useEffect(() => {
    Object.entries(fieldErrors).forEach(([path, message], index) =>
      setError(path, { message }, { shouldFocus: index === 0 }),
    );
  }, [fieldErrors, setError]);

  return form;
}
