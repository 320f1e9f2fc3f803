import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { Wording } from '@/lib/application/explanations';
import { countDaysBetween } from '@/lib/dates/berlin';

interface TimelineWording extends Wording {
  /** Leaves out the year of a date within the next or last few months. */
  formatNearDate: (date: string, options?: { hasWeekday: boolean }) => string;
  getLevelLabel: (careLevel: number) => string;
}

const NEAR_DAY_COUNT = 120;

export function useWording(): TimelineWording {
  const { t } = useTranslation();
  const { formatDate, formatEuro } = useFormat();
  const today = useToday();

  function formatNearDate(date: string, { hasWeekday } = { hasWeekday: false }): string {
    const isNear = Math.abs(countDaysBetween(today, date)) <= NEAR_DAY_COUNT;
    if (hasWeekday) return formatDate(date, isNear ? 'weekdayDayMonth' : 'full');
    return formatDate(date, isNear ? 'dayMonth' : 'long');
  }

  return {
    t,
    formatDate,
    formatEuro,
    formatNearDate,
    getLevelLabel: (level) => (level === 0 ? t('application.noCareLevel') : t('common.careLevel', { level })),
  };
}
