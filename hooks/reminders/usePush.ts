import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '@/hooks/account/useMe';
import { type Action, useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { setPushToken } from '@/services/api/generated/sdk.gen';
import { TRANSIENT_QUERY } from '@/services/api/queryCache';
import type { Notifications } from '@/services/device/types';

import { useNotificationPermission } from './useNotificationPermission';

/** Resolves with false when the phone has no push token. */
async function registerPushToken(notifications: Notifications): Promise<boolean> {
  const pushToken = await notifications.getPushToken();
  if (pushToken) await setPushToken({ body: { token: pushToken.token } });
  return pushToken !== null;
}

/** `pushEnabled` is on for a new account, but takes effect only with this phone's permission. */
export function useIsPushActive(): boolean {
  const { status } = useNotificationPermission();
  return useMe().data?.pushEnabled === true && status === 'granted';
}

/** Registers the token at each launch, because it can change and ends with its sign-in. */
export function usePushRegistration(): void {
  const { notifications } = useAdapters();
  const isPushActive = useIsPushActive();
  // A query repeats a failed registration when the connection returns.
  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['pushRegistration'],
    queryFn: () => registerPushToken(notifications),
    enabled: isPushActive,
    staleTime: Infinity,
  });
}

export function useSetPushEnabled(): Action<[isEnabled: boolean]> {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { showToast } = useToast();
  const { requestPermission } = useNotificationPermission();
  const updateMe = useUpdateMe();

  return useAction(async (pushEnabled: boolean) => {
    if (pushEnabled) {
      if (!(await requestPermission())) return;
      if (!(await registerPushToken(notifications)))
        return showToast(t('application.reminders.push.unavailable'));
    }
    await updateMe({ pushEnabled });
  });
}
