import { useTranslation } from 'react-i18next';

import { FullScreenState } from '@/components/ui/FullScreenState';

export function LaunchErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <FullScreenState
      icon="cellphone-lock"
      title={t('common.launchFailed.title')}
      text={t('common.launchFailed.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
