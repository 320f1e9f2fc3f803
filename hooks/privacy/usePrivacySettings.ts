import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { type PrivacySettings, savePrivacySettings } from '@/redux/privacySettingsSlice';

import { useAuthenticate } from './useAppLock';

export function usePrivacySettings(): PrivacySettings {
  return useAppSelector((state) => state.privacySettings);
}

/** Hands the settings to the phone, which forgets them at each launch. A guest has both off. */
export function useApplyPrivacySettings(): void {
  const { appLock, crashReporter } = useAdapters();
  const { isAppLockEnabled, isCrashReportingEnabled } = usePrivacySettings();

  useEffect(() => {
    crashReporter.setEnabled(isCrashReportingEnabled);
  }, [crashReporter, isCrashReportingEnabled]);

  useEffect(() => {
    appLock.setPreviewHidden(isAppLockEnabled).catch(crashReporter.reportError);
  }, [appLock, crashReporter, isAppLockEnabled]);
}

/** Switching the lock on proves that the user can open it, and switching it off that they may. */
export function useSetAppLock(): Action<[isEnabled: boolean]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const authenticate = useAuthenticate();

  return useAction(async (isAppLockEnabled: boolean) => {
    const result = await authenticate();
    if (result === 'unavailable' && isAppLockEnabled) showToast(t('privacy.lock.unavailable'));
    else if (result !== 'failed') await dispatch(savePrivacySettings({ isAppLockEnabled }));
  });
}

export function useSetCrashReporting(): Action<[isEnabled: boolean]> {
  const dispatch = useAppDispatch();
  return useAction((isCrashReportingEnabled: boolean) =>
    dispatch(savePrivacySettings({ isCrashReportingEnabled })),
  );
}
