import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLogbookStatus } from '@/hooks/logbook/useLogbook';
import { useRefresh } from '@/hooks/useRefresh';

/** Wraps an empty state, which is only true once the profile's entries have reached this phone. */
export function LogbookBoundary({ profileId, children }: { profileId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const status = useLogbookStatus(profileId);

  if (status === 'ready') return children;
  if (status === 'loading') return <Skeleton />;
  return (
    <Notice
      icon="cloud-off-outline"
      text={t('logbook.unavailable')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
