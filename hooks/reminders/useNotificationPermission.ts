import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/useAdapters';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';
import type { PermissionStatus } from '@/services/device/types';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  status: PermissionStatus | undefined;
  /** Shows the system's prompt, or opens the system settings once the prompt was refused. */
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, browser } = useAdapters();
  const queryClient = useQueryClient();
  // Always stale, so that returning from the system settings reads it again.
  const { data: status } = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    if (status === 'denied') {
      await browser.openSystemSettings();
      return false;
    }
    const newStatus = await notifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newStatus);
    return newStatus === 'granted';
  }

  return { status, requestPermission };
}
