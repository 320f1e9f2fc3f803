/** Turns what was typed in one step into canonical values, by the rules of the step's definition. */
import type { Parser, ParseResult } from '@/lib/input/parseResult';
import {
  parseDate,
  parseEuro,
  parseIban,
  parseInsuranceNumber,
  parsePhone,
  parsePostcode,
} from '@/lib/input/parsers';
import { createTextParser, parsePastDate } from '@/lib/input/schemas';
import type { LetterField, LetterItemField } from '@/services/api/generated/types.gen';

import type { LetterInputs } from './inputs';
import { isSatisfied, type LetterItem, type LetterScalar, type LetterValues } from './values';

export interface ParsedStep {
  values: LetterValues;
  /** Maps a field's path, such as `receipts.0.provider`, to an error code. */
  errors: Record<string, string>;
}

const PARSERS: Partial<Record<LetterItemField['kind'], Parser<string | number>>> = {
  postcode: parsePostcode,
  phone: parsePhone,
  insurance_number: parseInsuranceNumber,
  iban: parseIban,
  euro: parseEuro,
  number: (text) => (/^\d+$/.test(text.trim()) ? { value: Number(text) } : { error: 'invalid_whole_number' }),
  decimal: (text) =>
    /^\d+([,.]\d{1,2})?$/.test(text.trim())
      ? { value: Number(text.replace(',', '.')) }
      : { error: 'invalid_decimal' },
};

/** `scope` holds the facts and the answers of earlier steps. Hidden fields are skipped. */
export function parseStep(
  fields: readonly LetterField[],
  inputs: LetterInputs,
  scope: LetterValues,
): ParsedStep {
  const values: LetterValues = {};
  const errors: ParsedStep['errors'] = {};

  for (const field of fields) {
    const input = inputs[field.name];
    if (!isSatisfied(field.when, { ...scope, ...values })) continue;
    if (field.kind === 'list') {
      values[field.name] = (input as LetterInputs[]).map((itemInputs, index) => {
        const { item, errors: itemErrors } = parseItem(field.fields, itemInputs);
        for (const [name, code] of Object.entries(itemErrors))
          errors[`${field.name}.${index}.${name}`] = code;
        return item;
      });
    } else if (field.kind === 'multiple_choice') {
      const selectedValues = input as string[];
      values[field.name] = selectedValues;
      if (selectedValues.length === 0 && !field.isOptional) errors[field.name] = 'choice_required';
    } else {
      const result = parseScalar(field, input, { ...scope, ...values });
      if (result.error === undefined) values[field.name] = result.value;
      else errors[field.name] = result.error;
    }
  }
  return { values, errors };
}

export function parseItem(
  fields: readonly LetterItemField[],
  inputs: LetterInputs,
): { item: LetterItem; errors: ParsedStep['errors'] } {
  const item: LetterItem = {};
  const errors: ParsedStep['errors'] = {};
  for (const field of fields) {
    const result = parseScalar(field, inputs[field.name], item);
    if (result.error === undefined) item[field.name] = result.value;
    else errors[field.name] = result.error;
  }
  return { item, errors };
}

function parseScalar(field: LetterItemField, input: unknown, scope: LetterValues): ParseResult<LetterScalar> {
  const isChoice = field.kind === 'choice' || field.kind === 'yes_no';
  if (typeof input === 'boolean') return { value: input };
  if (typeof input !== 'string' || input.trim() === '') {
    return field.isOptional ? { value: null } : { error: isChoice ? 'choice_required' : 'required' };
  }
  if (field.kind === 'date') return parseDateField(field, input, scope);

  const result = (PARSERS[field.kind] ?? createTextParser(field.maxLength))(input);
  if (typeof result.value !== 'number') return result;
  if (result.value < field.minimum) return { error: 'too_small' };
  return result.value > field.maximum ? { error: 'too_large' } : result;
}

function parseDateField(
  { dateRange, notBefore, notAfter }: LetterItemField,
  text: string,
  scope: LetterValues,
): ParseResult<string> {
  const result = (dateRange === 'past' ? parsePastDate : parseDate)(text);
  if (result.value === undefined) return result;
  const earliestDate = notBefore && scope[notBefore];
  const latestDate = notAfter && scope[notAfter];
  if (earliestDate && result.value < earliestDate) return { error: `date_before_${notBefore}` };
  if (latestDate && result.value > latestDate) return { error: `date_after_${notAfter}` };
  return result;
}
