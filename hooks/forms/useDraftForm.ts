import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useToast } from '@/hooks/useToast';
import { getErrorCode, isRefusal } from '@/services/api/errors';

import { useDraftActions } from './useDraft';

interface Options<Input extends FieldValues, Output> {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
  /** Fields that are never stored, such as passwords. */
  secretFields?: readonly (keyof Input)[];
  /** Shows these error codes of the server beside a field instead of in a toast. */
  errorFields?: Record<string, Path<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface DraftForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** Deletes the draft and returns to `defaultValues`. */
  discardDraft: () => void;
}

/**
 * A form that stores every change as a draft until `onSubmit` succeeds. The server's field errors appear
 * beside their fields, and any other failure as a toast with a retry.
 */
export function useDraftForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  defaultValues,
  secretFields = [],
  errorFields = {},
  onSubmit,
}: Options<Input, Output>): DraftForm<Input, Output> {
  const { getDraft, saveDraft, clearDraft } = useDraftActions<Partial<Input>>(draftKey);
  const { showError, hideToast } = useToast();
  const [initialValues] = useState(() => ({ ...defaultValues, ...getDraft() }) as DefaultValues<Input>);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
    reValidateMode: 'onSubmit',
  });
  const isSubmittingRef = useRef(false);
  const lastValuesRef = useRef(JSON.stringify(initialValues));

  // Only changed fields are stored, so that an old draft does not undo a newer change to another field.
  const storeValues = useEffectEvent((values: Input) => {
    const changes = Object.entries(values).filter(
      ([name, value]) =>
        !secretFields.includes(name) && JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    );
    if (changes.length > 0) void saveDraft(Object.fromEntries(changes) as Partial<Input>);
    else if (getDraft()) void clearDraft();
  });

  const { subscribe, clearErrors, getFieldState } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (JSON.stringify(values) === lastValuesRef.current) return;
          lastValuesRef.current = JSON.stringify(values);
          storeValues(values);
          const fieldName = name as Path<Input> | undefined;
          if (fieldName && getFieldState(fieldName).invalid) clearErrors(fieldName);
        },
      }),
    [subscribe, clearErrors, getFieldState],
  );

  function showSubmitError(error: unknown): void {
    const code = getErrorCode(error);
    const codeField = errorFields[code];
    const serverFields = codeField ? { [codeField]: code } : isRefusal(error) ? error.fields : {};
    const fieldErrors = Object.entries(serverFields).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    if (fieldErrors.length === 0) showError(error, submit);
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as Path<Input>, { message }, { shouldFocus: index === 0 }),
    );
  }

  async function submitValues(values: Output): Promise<void> {
    hideToast();
    try {
      await onSubmit(values);
      await clearDraft();
    } catch (error) {
      showSubmitError(error);
    }
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(submitValues)();
    isSubmittingRef.current = false;
  }

  function discardDraft(): void {
    form.reset(defaultValues);
    void clearDraft();
  }

  return { ...form, submit, isSubmitting: form.formState.isSubmitting, discardDraft };
}
