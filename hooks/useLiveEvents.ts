import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { getMe } from '@/services/api/generated/sdk.gen';
import { type LiveMessage, openLiveConnection } from '@/services/api/liveConnection';

import { useAccount } from './account/useAccount';
import { useIsOnline } from './useIsOnline';

/** Holds the WebSocket open while the app is in the foreground and online. Mount it once. */
export function useLiveConnection(): void {
  const { accountManager, scope } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isFocused) return;
    return openLiveConnection({
      apiUrl: accountManager.apiUrl,
      getAccessToken: accountManager.getAccessToken,
      // Any authenticated call refreshes an expired token, or ends a revoked sign-in.
      renewAccessToken: () => getMe(),
      onMessage: (message) => scope.liveListeners.forEach((listener) => listener(message)),
    });
  }, [accountManager, scope, isOnline, isFocused]);
}

/** Calls `onChange` with the id of a changed resource of `topic`, and with null after each connection. */
export function useLiveEvents(topic: string, onChange: (resourceId: string | null) => void): void {
  const { liveListeners } = useAccount().scope;
  const handleMessage = useEffectEvent((message: LiveMessage) => {
    if (message.type === 'ready') onChange(null);
    else if (message.topic === topic) onChange(message.id);
  });

  useEffect(() => {
    const listener = (message: LiveMessage) => handleMessage(message);
    liveListeners.add(listener);
    return () => void liveListeners.delete(listener);
  }, [liveListeners]);
}
