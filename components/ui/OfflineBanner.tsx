import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Pill } from './Pill';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Pill icon="cloud-off-outline" tint="neutral" label={t('common.offline')} />;
}
