import { getLocales } from 'expo-localization';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createTaskQueue } from '@/services/storage/taskQueue';

import { selectPendingReminders } from './reminderSelection';
import { rejectAfterTimeout } from './timeout';
import type { Notifications, PermissionStatus, ScheduledReminder, Unsubscribe } from './types';

const CHANNEL_ID = 'reminders';

/** Android 13 shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    // The name appears in the system settings, so it follows the phone's language.
    name: getLocales()[0].languageCode === 'de' ? 'Erinnerungen' : 'Reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Android reports `denied` before the first prompt, so `canAskAgain` decides. */
function getPermissionStatus(response: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await ExpoNotifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  await createAndroidChannel();
  const response = await ExpoNotifications.requestPermissionsAsync();
  return response.status === 'granted' ? 'granted' : 'denied';
}

function scheduleReminder({ id, triggerAt, title, body, linkPath }: ScheduledReminder): Promise<string> {
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { linkPath } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

/** Scheduling an existing id replaces it, so a process killed halfway loses no reminder that is still valid. */
async function replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
  await createAndroidChannel();
  const scheduledRequests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const pendingReminders = selectPendingReminders(reminders, new Date());
  const pendingIds = new Set(pendingReminders.map((reminder) => reminder.id));
  await Promise.all(
    scheduledRequests
      .filter((request) => !pendingIds.has(request.identifier))
      .map((request) => ExpoNotifications.cancelScheduledNotificationAsync(request.identifier)),
  );
  await Promise.all(pendingReminders.map(scheduleReminder));
}

function addTapListener(listener: (linkPath: string) => void): Unsubscribe {
  let launchTapId: string | null = null;

  function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    const linkPath = notification.request.content.data?.linkPath;
    if (typeof linkPath === 'string') listener(linkPath);
  }

  // The tap that launched the app can arrive both as the last response and as an event.
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    launchTapId = getTapId(launchResponse);
    reportTap(launchResponse);
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
    if (getTapId(response) !== launchTapId) reportTap(response);
  });
  return () => subscription.remove();
}

function getTapId({ notification }: ExpoNotifications.NotificationResponse): string {
  return `${notification.request.identifier}@${notification.date}`;
}

async function getPushToken(): ReturnType<Notifications['getPushToken']> {
  if ((await getPermission()) !== 'granted') return null;
  try {
    const { data } = await rejectAfterTimeout(ExpoNotifications.getDevicePushTokenAsync());
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
  } catch {
    // The build has no push credentials, or the phone is offline. Local reminders need no token.
    return null;
  }
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const enqueue = createTaskQueue();
  return {
    getPermission,
    requestPermission,
    replaceReminders: (reminders) => enqueue(() => replaceReminders(reminders)),
    addTapListener,
    getPushToken,
  };
}
