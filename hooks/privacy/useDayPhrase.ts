import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween, getBerlinDate, isInSameYear } from '@/lib/dates/berlin';

/** Returns a function that words a past instant for use inside a sentence: "gestern", "am 3. Januar". */
export function useDayPhrase(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();

  return (instant) => {
    const date = getBerlinDate(instant);
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 1) return t(dayCount === 1 ? 'privacy.day.yesterday' : 'privacy.day.today');
    const isThisYear = isInSameYear(date, today);
    return t('privacy.day.other', { date: formatDate(date, isThisYear ? 'dayMonth' : 'long') });
  };
}
