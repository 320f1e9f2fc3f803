import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { formatTypedValue } from '@/lib/letters/inputs';
import { getItems, type LetterItem, type LetterValue } from '@/lib/letters/values';
import { getPersonOptions, type Profile } from '@/lib/profiles/profile';
import type {
  LetterField,
  LetterItemField,
  LetterStep,
  LocalizedText,
} from '@/services/api/generated/types.gen';

export interface LetterTexts {
  /** Picks the language and fills `{name}`. */
  getText: (text: LocalizedText) => string;
  getHint: (text: LocalizedText | null) => string | undefined;
  getStepTitle: (step: LetterStep) => string;
  getStepHelp: (step: LetterStep) => string | undefined;
  /** Sums up the answers to `fields` in one line. */
  summarizeAnswers: (fields: readonly LetterItemField[], values: Record<string, LetterValue>) => string;
  /** Like `summarizeAnswers`. An item with free text gets a labelled line for each answer. */
  summarizeItem: (fields: readonly LetterItemField[], item: LetterItem) => string;
}

const SUMMARY_MAX_LENGTH = 80;

export function useLetterTexts(profile: Profile): LetterTexts {
  const { t } = useTranslation();
  const { localize, formatEuro } = useFormat();
  const { name, context } = getPersonOptions(profile);
  const getText = (text: LocalizedText) => localize(text).split('{name}').join(name);
  const getHint = (text: LocalizedText | null) => (text ? getText(text) : undefined);

  function summarizeAnswer(field: LetterField | LetterItemField, value: LetterValue): string {
    if (value === null || field.kind === 'reference') return '';
    if (typeof value === 'boolean') return `${getText(field.label)} ${t(value ? 'common.yes' : 'common.no')}`;
    if ('fields' in field && field.kind === 'list') {
      // An item is named by its first visible field, such as the caregiver or the provider.
      const nameField = field.fields.find(({ kind }) => kind !== 'reference');
      if (!nameField) return '';
      return getItems(value)
        .map((item) => summarizeAnswer(nameField, item[nameField.name] ?? null))
        .join(', ');
    }
    if (field.options.length > 0) {
      const selectedOptions = field.options.filter((option) => [value].flat().includes(option.value));
      return selectedOptions.map(({ label }) => getText(label)).join(', ');
    }
    if (field.kind === 'euro') return formatEuro(Number(value));
    const characters = [...formatTypedValue(field, value)];
    const text =
      characters.slice(0, SUMMARY_MAX_LENGTH).join('') + (characters.length > SUMMARY_MAX_LENGTH ? '…' : '');
    return typeof value === 'number' ? `${getText(field.label)}: ${text}` : text;
  }

  function summarizeAnswers(fields: readonly LetterItemField[], values: Record<string, LetterValue>): string {
    return fields
      .map((field) => summarizeAnswer(field, values[field.name] ?? null))
      .filter(Boolean)
      .join(' · ');
  }

  function summarizeItem(fields: readonly LetterItemField[], item: LetterItem): string {
    if (!fields.some(({ kind }) => kind === 'long_text')) return summarizeAnswers(fields, item);
    return fields
      .filter(({ name }) => item[name])
      .map((field) => `${getText(field.label).replace(/\??$/, ':')} ${summarizeAnswers([field], item)}`)
      .join('\n');
  }

  return {
    getText,
    getHint,
    getStepTitle: ({ title, selfTitle }) => getText(context === 'self' && selfTitle ? selfTitle : title),
    getStepHelp: ({ help, selfHelp }) => getHint(context === 'self' && selfHelp ? selfHelp : help),
    summarizeAnswers,
    summarizeItem,
  };
}
