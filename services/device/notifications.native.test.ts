import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

const mockRequests = new Map();

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: async (request) => void mockRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void mockRequests.delete(identifier),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const notifications = createNotifications();

function createReminder(dayOffset) {
  const triggerAt = new Date(Date.now() + dayOffset * 86_400_000);
  return { id: `day-${dayOffset}`, triggerAt, title: 'Frist', body: 'Bald', linkPath: '/application' };
}

function createTap(identifier, data) {
  return { notification: { date: 1, request: { identifier, content: { data } } } };
}

function listenForTaps() {
  const listener = jest.fn();
  notifications.addTapListener(listener);
  return { listener, emitTap: ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0] };
}

beforeEach(() => {
  mockRequests.clear();
  jest.resetAllMocks();
});

test('schedules a reminder with its date and link path', async () => {
  const reminder = createReminder(2);

  await notifications.replaceReminders([reminder]);

  expect(mockRequests.get('day-2')).toMatchObject({
    content: { title: 'Frist', body: 'Bald', data: { linkPath: '/application' } },
    trigger: { type: 'date', date: reminder.triggerAt, channelId: 'reminders' },
  });
});

test('schedules the soonest 64 future reminders', async () => {
  await notifications.replaceReminders(Array.from({ length: 80 }, (_, index) => createReminder(70 - index)));

  expect([...mockRequests.keys()]).toEqual(Array.from({ length: 64 }, (_, index) => `day-${index + 1}`));
});

test('the last of two concurrent replacements wins', async () => {
  await Promise.all([
    notifications.replaceReminders([createReminder(1), createReminder(2)]),
    notifications.replaceReminders([createReminder(2), createReminder(3)]),
  ]);

  expect([...mockRequests.keys()]).toEqual(['day-2', 'day-3']);
});

test.each([
  ['granted', GRANTED],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports %s for the permission response %j', async (expectedStatus, response) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedStatus);
});

test('creates a channel for the permission prompt on Android only', async () => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

  await notifications.requestPermission();

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('reports the launching tap once, and later taps', () => {
  const launchTap = createTap('first', { linkPath: '/application' });
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(launchTap);
  const { listener, emitTap } = listenForTaps();

  emitTap(launchTap);
  emitTap(createTap('second', { linkPath: '/benefits' }));

  expect(listener.mock.calls).toEqual([['/application'], ['/benefits']]);
});

test('ignores a tap without a link path', () => {
  const { listener, emitTap } = listenForTaps();

  emitTap(createTap('push', undefined));

  expect(listener).not.toHaveBeenCalled();
});

test('returns the push token with its platform', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  ExpoNotifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'abc' });

  expect(await notifications.getPushToken()).toEqual({ platform: Platform.OS, token: 'abc' });
});

test('returns no push token in a build without credentials', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  ExpoNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await notifications.getPushToken()).toBeNull();
});
