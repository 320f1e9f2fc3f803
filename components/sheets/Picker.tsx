import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import type { DateTimePickerProps } from '@/services/device/types';

/** The phone's date or time picker with the app's labels, open while it is mounted. */
export function Picker(props: Omit<DateTimePickerProps, 'confirmLabel' | 'cancelLabel' | 'language'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { DateTimePicker } = useAdapters();
  // Otherwise the keyboard covers the picker's buttons, or returns after it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DateTimePicker
      {...props}
      confirmLabel={t('common.apply')}
      cancelLabel={t('common.cancel')}
      language={language}
    />
  );
}
