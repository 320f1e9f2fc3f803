import { z } from 'zod';

import { createBerlinInstant, getBerlinDate, getBerlinTime } from '@/lib/dates/berlin';
import { formatDateInput } from '@/lib/format/formatters';
import type { Parser } from '@/lib/input/parseResult';
import { parseDate, parseTime } from '@/lib/input/parsers';
import { createTextParser, parsePastDate } from '@/lib/input/schemas';

import { formatHealthValue, HEALTH_VALUE_PARSERS, MAX_LINE_LENGTH } from './healthValues';
import { END_OF_DAY, getDueTime } from './tasks';
import type { EntryContent, EntryType, EntryVisibility, HealthKind } from './types';

const MAX_TEXT_LENGTH = 2000;
export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

const MAX_DUE_DATE = '2199-01-01';

export interface EntryFormValues {
  type: EntryType;
  text: string;
  mood: number | null;
  healthKind: HealthKind | null;
  healthValue: string;
  visitor: string;
  date: string;
  time: string;
  dueDate: string;
  dueTime: string;
  /** Empty for nobody. */
  assigneeId: string;
  criterionNumber: string | null;
  visibility: EntryVisibility;
  /** The version on screen at the first change. In a restored draft it may be older than the entry. */
  baseVersion: string | null;
  /** The instant that a new entry had when its first text was typed. A restored draft keeps it. */
  startedAt: string | null;
}

const EMPTY_VALUES = {
  mood: null,
  healthKind: null,
  healthValue: null,
  visitor: null,
  dueAt: null,
  assigneeId: null,
};

export function createEmptyContent(now: Date): EntryContent {
  return {
    ...EMPTY_VALUES,
    type: 'note',
    occurredAt: now.toISOString(),
    text: '',
    criterionNumber: null,
    visibility: 'circle',
  };
}

export function createFormValues(
  content: EntryContent,
  formatNumber: (value: number) => string,
): EntryFormValues {
  const { type, text, mood, healthKind, healthValue, dueAt, criterionNumber, visibility } = content;
  return {
    type,
    text,
    mood,
    healthKind,
    healthValue: healthKind && healthValue ? formatHealthValue(healthKind, healthValue, formatNumber) : '',
    visitor: content.visitor ?? '',
    date: formatDateInput(getBerlinDate(content.occurredAt)),
    time: getBerlinTime(content.occurredAt),
    dueDate: formatDateInput(dueAt && getBerlinDate(dueAt)),
    dueTime: (dueAt && getDueTime(dueAt)) ?? '',
    assigneeId: content.assigneeId ?? '',
    criterionNumber,
    visibility,
    baseVersion: null,
    startedAt: null,
  };
}

type TextFieldName = 'text' | 'healthValue' | 'visitor' | 'date' | 'time' | 'dueDate' | 'dueTime';

/** Parses the fields that the entry's type shows, and reports each error for its field. */
function createFieldReader(values: EntryFormValues, context: z.RefinementCtx) {
  function reject(name: keyof EntryFormValues, code: string): null {
    context.addIssue({ code: 'custom', path: [name], message: code });
    return null;
  }
  function read(name: TextFieldName, parse: Parser<string>, { isRequired = true } = {}): string | null {
    if (values[name].trim() === '') return isRequired ? reject(name, 'required') : null;
    const result = parse(values[name]);
    return result.error === undefined ? result.value : reject(name, result.error);
  }
  return { values, reject, read };
}

type FieldReader = ReturnType<typeof createFieldReader>;

function readOccurredAt({ read, reject }: FieldReader, initialInstant: string): string {
  const date = read('date', parsePastDate);
  const time = read('time', parseTime);
  // An untouched time keeps its seconds, and with them the order of entries within a minute.
  if (!date || !time || (date === getBerlinDate(initialInstant) && time === getBerlinTime(initialInstant))) {
    return initialInstant;
  }
  const instant = createBerlinInstant(date, time);
  if (instant > new Date()) reject('time', 'time_in_future');
  return instant.toISOString();
}

function readDueAt({ values, read, reject }: FieldReader): string | null {
  const date = read('dueDate', parseDate, { isRequired: values.dueTime.trim() !== '' });
  const time = read('dueTime', parseTime, { isRequired: false });
  if (date && date > MAX_DUE_DATE) return reject('dueDate', 'invalid_date');
  return date && createBerlinInstant(date, time ?? END_OF_DAY).toISOString();
}

function readTypeValues(reader: FieldReader, initial: EntryContent): Partial<EntryContent> {
  const { values, read, reject } = reader;
  switch (values.type) {
    case 'visit':
      return { visitor: read('visitor', createTextParser(MAX_LINE_LENGTH)) };
    case 'task':
      return {
        dueAt: readDueAt(reader),
        assigneeId: (values.visibility === 'circle' && values.assigneeId) || null,
      };
    case 'mood':
      return { mood: values.mood ?? reject('mood', 'required') };
    case 'health': {
      const healthKind = values.healthKind ?? reject('healthKind', 'required');
      return { healthKind, healthValue: healthKind && read('healthValue', HEALTH_VALUE_PARSERS[healthKind]) };
    }
    case 'note': {
      // A conflict note keeps the values of its source, which the form does not show.
      const { mood, healthKind, healthValue, visitor, dueAt, assigneeId } = initial;
      return initial.type === 'note' ? { mood, healthKind, healthValue, visitor, dueAt, assigneeId } : {};
    }
  }
}

/** `initial` is the content with which the form opened. */
export function createEntrySchema(initial: EntryContent) {
  return z.custom<EntryFormValues>().transform((values, context): EntryContent => {
    const reader = createFieldReader(values, context);
    const { type, criterionNumber, visibility } = values;
    const isTextRequired = type === 'note' || type === 'task';
    return {
      ...EMPTY_VALUES,
      ...readTypeValues(reader, initial),
      type,
      text: reader.read('text', createTextParser(MAX_TEXT_LENGTH), { isRequired: isTextRequired }) ?? '',
      occurredAt: type === 'task' ? initial.occurredAt : readOccurredAt(reader, initial.occurredAt),
      criterionNumber,
      visibility,
    };
  });
}
