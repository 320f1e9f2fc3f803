/** Zod schemas from a field's text to its canonical value. Each error message is a key of `errors`. */
import { z } from 'zod';

import { getToday } from '@/lib/dates/berlin';

import type { Parser } from './parseResult';
import { parseDate } from './parsers';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 80;

function countCodePoints(text: string): number {
  return [...text].length;
}

/** An empty field gives null. */
export function createOptionalSchema<Value>(parse: Parser<Value>) {
  return z.string().transform((text, context): Value | null => {
    if (text.trim() === '') return null;
    const result = parse(text);
    if (result.error === undefined) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

export function createRequiredSchema<Value>(parse: Parser<Value>) {
  return createOptionalSchema(parse).transform((value, context): Value => {
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: 'required' });
    return z.NEVER;
  });
}

export function createTextParser(maxLength: number): Parser<string> {
  return (text) => {
    const value = text.trim().normalize('NFC');
    return countCodePoints(value) > maxLength ? { error: 'too_long' } : { value };
  };
}

/** Like `parseDate`, and refuses a date after today. */
export const parsePastDate: Parser<string> = (text) => {
  const result = parseDate(text);
  return result.value !== undefined && result.value > getToday() ? { error: 'date_in_future' } : result;
};

export const displayNameSchema = createRequiredSchema(createTextParser(MAX_DISPLAY_NAME_LENGTH));

export const emailSchema = createRequiredSchema((text) => {
  const value = text.trim();
  return z.regexes.unicodeEmail.test(value) && /\.[^.@]{2,}$/.test(value)
    ? { value }
    : { error: 'invalid_email' };
});

export const currentPasswordSchema = z.string().min(1, 'required');

export const newPasswordSchema = z
  .string()
  .refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .refine((password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH, 'password_too_long');

/** A code from an e-mail, which people copy with spaces. */
export const mailCodeSchema = createRequiredSchema((text) => {
  const value = text.replace(/[\s-]/g, '');
  return /^\d{8}$/.test(value) ? { value } : { error: 'incomplete_code' };
});
