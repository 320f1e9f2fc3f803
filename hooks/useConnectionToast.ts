import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isConnectionError } from '@/services/api/errors';

import { useToast } from './useToast';

const MIN_TOAST_INTERVAL_MS = 60_000;

/**
 * Offers a retry when cached data cannot be refreshed although the phone reports a network, as behind
 * a captive portal. Without a network the banner says so, and without cached data the screen does.
 */
export function useConnectionToast(): void {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const reportError = useEffectEvent(showError);

  useEffect(() => {
    let lastToastTime = 0;

    function retryQueries() {
      lastToastTime = 0;
      void queryClient.refetchQueries({ type: 'active' });
    }

    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const isShowingCache = event.query.state.data !== undefined && onlineManager.isOnline();
      const isDue = Date.now() - lastToastTime > MIN_TOAST_INTERVAL_MS;
      if (!isShowingCache || !isDue || !isConnectionError(event.action.error)) return;
      lastToastTime = Date.now();
      reportError(event.action.error, retryQueries);
    });
  }, [queryClient]);
}
