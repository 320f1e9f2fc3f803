import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations } from '@/constants/translations';
import { type Language, LANGUAGES } from '@/lib/format/formatters';
import type { DeviceAdapters } from '@/services/device/types';

const STORAGE_KEY = 'language';

export async function initializeTranslations(adapters: DeviceAdapters): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: await loadLanguage(adapters),
    fallbackLng: 'de',
    resources: { de: { translation: translations.de }, en: { translation: translations.en } },
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
}

/** Returns the language that the user chose, or else the phone's first supported one. */
async function loadLanguage({ keyValueStore, locale }: DeviceAdapters): Promise<Language> {
  // The screen that reports unreadable storage needs a language too.
  const chosenLanguage = await keyValueStore.getItem(STORAGE_KEY).catch(() => null);
  const candidates = [chosenLanguage, ...locale.getLanguageCodes()];
  return candidates.find(isLanguage) ?? 'de';
}

export async function saveLanguage({ keyValueStore }: DeviceAdapters, language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await keyValueStore.setItem(STORAGE_KEY, language);
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
