import type { LetterField, LetterStep } from '@/services/api/generated/types.gen';

export function createField(name: string, options: Partial<LetterField> = {}): LetterField {
  return {
    name,
    kind: 'text',
    label: { de: name, en: name },
    help: null,
    isOptional: false,
    options: [],
    minimum: 0,
    maximum: 1_000_000,
    maxLength: 100,
    dateRange: 'any',
    notBefore: null,
    notAfter: null,
    when: {},
    isRemembered: false,
    isAskedAgainIfEmpty: false,
    isHealthData: false,
    fields: [],
    addLabel: null,
    ...options,
  };
}

export function createStep(id: string, fields: LetterField[], options: Partial<LetterStep> = {}): LetterStep {
  return {
    id,
    title: { de: id, en: id },
    selfTitle: null,
    selfHelp: null,
    glossaryCode: null,
    help: null,
    when: {},
    skipWhenKnown: false,
    fields,
    ...options,
  };
}
