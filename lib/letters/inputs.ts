/** Converts canonical values to what a form shows. `parseStep` converts back. */
import { formatDateInput, formatEuroInput, formatNumber } from '@/lib/format/formatters';
import { formatPhoneNumber } from '@/lib/format/phoneNumber';
import type { LetterField, LetterItemField } from '@/services/api/generated/types.gen';

import { getItems, type LetterItem, type LetterValue, type LetterValues } from './values';

/** A form's state: text for typed fields, and canonical values for choices. */
export type LetterInputs = Record<string, unknown>;

export function createInputs(fields: readonly LetterField[], values: LetterValues): LetterInputs {
  return Object.fromEntries(fields.map((field) => [field.name, createInput(field, values[field.name])]));
}

export function createItemInputs(fields: readonly LetterItemField[], item: LetterItem = {}): LetterInputs {
  return Object.fromEntries(fields.map((field) => [field.name, createScalarInput(field, item[field.name])]));
}

function createInput(field: LetterField, value: LetterValue | undefined): unknown {
  if (field.kind === 'multiple_choice') return value ?? [];
  if (field.kind !== 'list') return createScalarInput(field, value);
  const items = getItems(value);
  return (items.length === 0 && !field.isOptional ? [{}] : items).map((item) =>
    createItemInputs(field.fields, item),
  );
}

function createScalarInput(field: LetterItemField, value: LetterValue = null): unknown {
  if (field.kind === 'choice' || field.kind === 'yes_no') return value;
  return value === null ? '' : formatTypedValue(field, value);
}

/** Returns `value` as a user would type it. */
export function formatTypedValue({ kind }: LetterItemField, value: LetterValue): string {
  switch (kind) {
    case 'date':
      return formatDateInput(String(value));
    case 'euro':
      return formatEuroInput(Number(value));
    case 'decimal':
      return formatNumber(Number(value), 'de');
    case 'iban':
      return String(value).replace(/.{4}(?!$)/g, '$& ');
    case 'phone':
      return formatPhoneNumber(String(value));
    default:
      return String(value);
  }
}
