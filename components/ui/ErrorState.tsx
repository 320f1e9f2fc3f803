import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { isConnectionError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: Props) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      text={getErrorText(error)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'tonal',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
