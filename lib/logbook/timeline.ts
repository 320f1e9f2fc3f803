import { weakMapMemoize } from '@reduxjs/toolkit';

import { addCalendarDays, createBerlinInstant, getBerlinDate } from '@/lib/dates/berlin';
import { foldText } from '@/lib/input/foldText';

import { iterateEntries, type Logbook } from './logbook';
import type { EntryType, LogEntry } from './types';

export const ENTRY_TYPES = ['visit', 'task', 'mood', 'health', 'note'] as const satisfies EntryType[];
export const TIMELINE_PAGE_SIZE = 20;

export interface TimelineFilter {
  /** The newest day to list. Without it, the list starts at the newest entry. */
  lastDate?: string;
  matches?: (entry: LogEntry) => boolean;
}

export interface TimelineRow {
  entry: LogEntry;
  date: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

// A time zone conversion is a native call on Android, so each is done once and not at every render.
const getDayStart = weakMapMemoize((date: string) => createBerlinInstant(date, '00:00').toISOString());
const getEntryDate = weakMapMemoize(({ occurredAt }: LogEntry) => getBerlinDate(occurredAt));

/** Returns the newest `limit` matches. */
export function listTimelineRows(
  logbook: Logbook,
  { lastDate, matches }: TimelineFilter,
  limit: number,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const entry of iterateEntries(logbook, lastDate && getDayStart(addCalendarDays(lastDate, 1)))) {
    if (matches && !matches(entry)) continue;
    const date = getEntryDate(entry);
    const previousRow = rows.at(-1);
    if (previousRow?.date === date) previousRow.isLastOfDay = false;
    rows.push({ entry, date, isFirstOfDay: previousRow?.date !== date, isLastOfDay: true });
    if (rows.length === limit) break;
  }
  return rows;
}

/** Returns the entries of the days from `firstDate` to `lastDate`, newest first. */
export function listEntriesBetween(logbook: Logbook, firstDate: string, lastDate: string): LogEntry[] {
  const start = getDayStart(firstDate);
  const entries: LogEntry[] = [];
  for (const entry of iterateEntries(logbook, getDayStart(addCalendarDays(lastDate, 1)))) {
    if (entry.occurredAt < start) break;
    entries.push(entry);
  }
  return entries;
}

export interface WeekDay {
  date: string;
  types: EntryType[];
}

/** Returns Monday to Sunday of the week of `date`, each with the types of its entries. */
export function listWeekDays(logbook: Logbook, date: string): WeekDay[] {
  const monday = addCalendarDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  const entries = listEntriesBetween(logbook, monday, addCalendarDays(monday, 6));
  const dateTypePairs = new Set(entries.map((entry) => getEntryDate(entry) + entry.type));
  return Array.from({ length: 7 }, (_, index) => {
    const day = addCalendarDays(monday, index);
    return { date: day, types: ENTRY_TYPES.filter((type) => dateTypePairs.has(day + type)) };
  });
}

/**
 * Returns a function from a query to a matcher for the entries whose `getText` contains all its words.
 * It keeps each entry's text, so that a keystroke does not word the whole logbook again.
 */
export function createSearch(
  getText: (entry: LogEntry) => string,
): (query: string) => (entry: LogEntry) => boolean {
  const getFoldedText = weakMapMemoize((entry: LogEntry) => foldText(getText(entry)));
  return (query) => {
    const words = foldText(query).split(' ').filter(Boolean);
    return (entry) => words.every((word) => getFoldedText(entry).includes(word));
  };
}
