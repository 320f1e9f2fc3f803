import { createInstance } from 'i18next';

import { translations } from '@/constants/translations';
import type { Wording } from '@/lib/application/explanations';
import { formatDate, formatEuro } from '@/lib/format/formatters';

/** The German texts and formats, for rules that produce sentences. Dates use ordinary spaces. */
export function createGermanWording(): Wording {
  const i18n = createInstance();
  void i18n.init({ lng: 'de', initAsync: false, resources: { de: { translation: translations.de } } });
  return {
    t: i18n.t,
    formatDate: (date, style) => formatDate(date, 'de', style).replaceAll('\u00a0', ' '),
    formatEuro: (cents) => formatEuro(cents, 'de'),
  };
}
