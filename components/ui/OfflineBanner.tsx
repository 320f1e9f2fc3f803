import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Pill } from './Pill';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  if (isOnline) return null;
  return (
    <Pill
      icon="cloud-off-outline"
      tint="neutral"
      label={t(isLargeText ? 'common.offlineShort' : 'common.offline')}
    />
  );
}
