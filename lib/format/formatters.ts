import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const DATE_LOCALES = { de, en: enGB };

const DATE_PATTERNS = {
  /** 25. Januar */
  dayMonth: { de: 'd.\u00a0MMMM', en: 'd\u00a0MMMM' },
  /** 25. Januar 2027 */
  long: { de: 'd.\u00a0MMMM yyyy', en: 'd\u00a0MMMM yyyy' },
  /** Montag, 25. Januar */
  weekdayDayMonth: { de: 'EEEE, d.\u00a0MMMM', en: 'EEEE, d\u00a0MMMM' },
  /** Montag, 25. Januar 2027 */
  full: { de: 'EEEE, d.\u00a0MMMM yyyy', en: 'EEEE, d\u00a0MMMM yyyy' },
  /** 25.01.2027, as in a date field and on the fund's letters */
  numeric: { de: 'dd.MM.yyyy', en: 'dd.MM.yyyy' },
  weekday: { de: 'EEEE', en: 'EEEE' },
  shortWeekday: { de: 'cccccc', en: 'cccccc' },
  month: { de: 'LLLL', en: 'LLLL' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

function createNumberFormats(options: Intl.NumberFormatOptions): Record<Language, Intl.NumberFormat> {
  return { de: new Intl.NumberFormat('de-DE', options), en: new Intl.NumberFormat('en-GB', options) };
}

const DECIMAL_FORMATS = createNumberFormats({ maximumFractionDigits: 2 });
const CENT_FORMATS = createNumberFormats({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Formats the ISO calendar date `date`. */
export function formatDate(date: string, language: Language, style: DateStyle = 'long'): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

/** Returns `1.497 €` or `207,51 €` in German, and `€1,497` or `€207.51` in English. */
export function formatEuro(cents: number, language: Language): string {
  const amount = (cents % 100 === 0 ? DECIMAL_FORMATS : CENT_FORMATS)[language].format(cents / 100);
  return language === 'de' ? `${amount}\u00a0€` : `€${amount}`;
}

export function formatNumber(value: number, language: Language): string {
  return DECIMAL_FORMATS[language].format(value);
}

/** Returns the text of a date field for `date`. */
export function formatDateInput(date: string | null | undefined): string {
  return date ? formatDate(date, 'de', 'numeric') : '';
}

/** Returns the text of an amount field for `cents`. Without a thousands separator, both languages read it alike. */
export function formatEuroInput(cents: number | null | undefined): string {
  return cents === null || cents === undefined ? '' : formatEuro(cents, 'de').replace(/[^\d,]/g, '');
}
