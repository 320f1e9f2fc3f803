import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { listDevicesQueryKey } from '@/services/api/generated/@tanstack/react-query.gen';
import * as api from '@/services/api/generated/sdk.gen';
import type { DevicePublic, SharingProvider } from '@/services/api/generated/types.gen';

export function useEndProviderAccess(profileId: string, onEnded: () => void): Action<[SharingProvider]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  return useAction(async ({ providerId, name, visibleUntil }: SharingProvider) => {
    const isConfirmed = await confirm({
      title: t('privacy.sharing.endTitle', { name }),
      text: t(visibleUntil ? 'privacy.sharing.endText' : 'privacy.sharing.endOpenText'),
      confirmLabel: t('privacy.sharing.endAccess'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.endProviderAccess({ path: { profile_id: profileId, provider_id: providerId } });
    // The bookings change too.
    await queryClient.invalidateQueries();
    showToast(t('privacy.sharing.ended', { name }));
    onEnded();
  });
}

/** Signs out `device`, or all other devices without one. */
export function useSignOutDevices(): Action<[device?: DevicePublic]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  return useAction(async (device?: DevicePublic) => {
    const isConfirmed = await confirm({
      title: device
        ? t('privacy.devices.confirmTitle', { name: device.deviceName })
        : t('privacy.devices.confirmOthersTitle'),
      text: t('privacy.devices.confirmText'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (device ? api.signOutDevice({ path: { device_id: device.id } }) : api.signOutOtherDevices());
    await queryClient.invalidateQueries({ queryKey: listDevicesQueryKey() });
    showToast(t('privacy.devices.signedOut'));
  });
}
