import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateStyle, formatDate, formatEuro, formatNumber, type Language } from '@/lib/format/formatters';

export interface Formatters {
  language: Language;
  /** Picks the current language from bilingual content. */
  localize: <Value>(content: Record<Language, Value>) => Value;
  formatDate: (date: string, style?: DateStyle) => string;
  formatNumber: (value: number) => string;
  formatEuro: (cents: number) => string;
}

export function useFormat(): Formatters {
  const { i18n } = useTranslation();
  const language: Language = i18n.language === 'en' ? 'en' : 'de';
  return useMemo(
    () => ({
      language,
      localize: (content) => content[language],
      formatDate: (date, style) => formatDate(date, language, style),
      formatNumber: (value) => formatNumber(value, language),
      formatEuro: (cents) => formatEuro(cents, language),
    }),
    [language],
  );
}
