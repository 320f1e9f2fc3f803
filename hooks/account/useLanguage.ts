import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Language } from '@/lib/format/formatters';
import { saveLanguage } from '@/services/i18n/language';

import { useMe, useUpdateMe } from './useMe';

export function useChangeLanguage(): (language: Language) => Promise<void> {
  const adapters = useAdapters();
  return (language) => saveLanguage(adapters, language);
}

/** Tells the server the app's language, in which it then writes mails and push messages. */
export function useLanguageSync(): void {
  const { language } = useFormat();
  const isOnline = useIsOnline();
  const accountLanguage = useMe().data?.language;
  const hasUser = accountLanguage !== undefined;
  const updateMe = useUpdateMe();

  const sendLanguage = useEffectEvent(() => {
    // After a failure the next launch or reconnection sends it again.
    if (language !== accountLanguage) updateMe({ language }).catch(() => undefined);
  });

  useEffect(() => {
    if (isOnline && hasUser) sendLanguage();
  }, [language, isOnline, hasUser]);
}
