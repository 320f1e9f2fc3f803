import { selectPendingReminders } from '@/services/device/reminderSelection';
import type { Notifications, PermissionStatus } from '@/services/device/types';

import { readPreviewSetting } from './previewControls';

async function getPermission(): Promise<PermissionStatus> {
  const permission = readPreviewSetting('notificationPermission');
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function createFakeNotifications(addTapListener: Notifications['addTapListener']): Notifications {
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        localStorage.setItem('preview/notificationPermission', 'granted');
      }
      return getPermission();
    },
    async replaceReminders(reminders) {
      window.nahbeiPreview.pendingReminders = selectPendingReminders(reminders, new Date());
    },
    addTapListener,
    getPushToken: async () =>
      (await getPermission()) === 'granted' ? { platform: 'android', token: 'preview-push-token' } : null,
  };
}
