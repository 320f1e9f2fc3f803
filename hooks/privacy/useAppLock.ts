import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/useAdapters';
import type { AppLock, AppStatus } from '@/services/device/types';

/** A share sheet or a file picker puts the app in the background too, and should not lock it. */
const GRACE_PERIOD_MS = 60_000;

/** `covered`: in the background, so that the content cannot flash up before the app decides to lock. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

export function useAuthenticate(): () => ReturnType<AppLock['authenticate']> {
  const { t } = useTranslation();
  const { appLock } = useAdapters();
  return () =>
    appLock
      .authenticate({ message: t('privacy.lock.prompt'), cancelLabel: t('common.cancel') })
      .catch(() => 'failed');
}

/** Locks at launch and after the grace period in the background, and then asks to unlock once. */
export function useAppLock(isEnabled: boolean): { status: LockStatus; unlock: () => void } {
  const { appState } = useAdapters();
  const authenticate = useAuthenticate();
  const [status, setStatus] = useState<LockStatus>(isEnabled ? 'locked' : 'unlocked');
  const backgroundTimeRef = useRef<number | null>(null);

  function unlock(): void {
    // `unavailable` unlocks: without a passcode on the phone no attempt could ever succeed.
    void authenticate().then((result) => result !== 'failed' && setStatus('unlocked'));
  }

  const handleAppStatus = useEffectEvent((appStatus: AppStatus) => {
    if (!isEnabled || status === 'locked') return;
    if (appStatus === 'background') {
      backgroundTimeRef.current ??= Date.now();
      setStatus('covered');
    } else if (appStatus === 'active' && backgroundTimeRef.current !== null) {
      const elapsedMs = Date.now() - backgroundTimeRef.current;
      backgroundTimeRef.current = null;
      // A negative value means that the phone's clock was set back.
      setStatus(elapsedMs >= 0 && elapsedMs < GRACE_PERIOD_MS ? 'unlocked' : 'locked');
    }
  });
  const promptToUnlock = useEffectEvent(unlock);

  useEffect(() => appState.addListener((appStatus) => handleAppStatus(appStatus)), [appState]);

  useEffect(() => {
    if (status === 'locked') promptToUnlock();
  }, [status]);

  return { status, unlock };
}
