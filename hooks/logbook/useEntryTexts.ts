import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getBerlinDate, getBerlinTime, isInSameYear } from '@/lib/dates/berlin';
import { formatNumber, type Language } from '@/lib/format/formatters';
import type { Mood } from '@/lib/logbook/entryForm';
import { formatHealthValue } from '@/lib/logbook/healthValues';
import { getDueTime } from '@/lib/logbook/tasks';
import type { EntryContent } from '@/lib/logbook/types';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow' | undefined> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Words an entry's content, in `language` or else in the app's. */
export function useEntryTexts(language?: Language) {
  const { language: appLanguage } = useFormat();
  const t = useTranslation().i18n.getFixedT(language ?? appLanguage);

  /** The mood or the measured value, such as "gut" or "72,5 kg". */
  function formatValue({ mood, healthKind, healthValue }: EntryContent): string {
    if (mood) return t(`logbook.moods.level${mood as Mood}`);
    if (!healthKind || !healthValue) return '';
    const value = formatHealthValue(healthKind, healthValue, (number) =>
      formatNumber(number, language ?? appLanguage),
    );
    return t(`logbook.healthValues.${healthKind}`, { value });
  }

  function formatTitle(content: EntryContent): string {
    const { type, mood, healthKind, visitor } = content;
    if (mood) return t('logbook.moodTitle', { mood: formatValue(content) });
    if (healthKind === 'other') return formatValue(content);
    if (healthKind) return `${t(`logbook.healthKinds.${healthKind}`)} ${formatValue(content)}`;
    if (visitor) return t('logbook.visitTitle', { visitor });
    return type === 'task' ? content.text : t('logbook.types.note');
  }

  /** Title and text in one line, without a title that says nothing. */
  function formatSummary(content: EntryContent): string {
    const hasValue = content.mood ?? content.healthKind ?? content.visitor;
    return [hasValue && formatTitle(content), content.text].filter(Boolean).join(' – ');
  }

  return { formatValue, formatTitle, formatSummary };
}

/** Words the days and times of entries, relative to today. */
export function useEntryTimes() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();

  function formatDay(date: string): string {
    const dayCount = countDaysBetween(today, date);
    const relativeKey = RELATIVE_DAY_KEYS[dayCount];
    if (relativeKey) return t(`common.${relativeKey}`);
    if (dayCount > 0 && dayCount < 7) return formatDate(date, 'weekday');
    return formatDate(date, isInSameYear(date, today) ? 'weekdayDayMonth' : 'long');
  }

  const formatTime = (instant: string) => getBerlinTime(instant).replace(/^0/, '');
  const formatInstant = (instant: string) => `${formatDay(getBerlinDate(instant))}, ${formatTime(instant)}`;
  const formatDue = (dueAt: string) =>
    getDueTime(dueAt) ? formatInstant(dueAt) : formatDay(getBerlinDate(dueAt));
  const isOverdue = (dueAt: string) => getBerlinDate(dueAt) < today;

  return { formatDay, formatTime, formatInstant, formatDue, isOverdue };
}
