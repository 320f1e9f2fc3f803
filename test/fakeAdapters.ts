import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/dev/adapters/emitter';
import { selectPendingReminders } from '@/services/device/reminderSelection';
import type {
  AppStatus,
  DeviceAdapters,
  ExportedFile,
  PermissionStatus,
  PositionResult,
  ScheduledReminder,
} from '@/services/device/types';

import { FakeDateTimePicker, FakePinMap } from './fakeComponents';
import { createFakeStorageAdapters } from './fakeStorageAdapters';

function createFakeNetwork() {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    setOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
    addListener(listener: (isOnline: boolean) => void) {
      listener(isCurrentlyOnline);
      return emitter.addListener(listener);
    },
  };
}

function createFakeNotifications() {
  const taps = createEmitter<string>();
  const notifications = {
    permission: 'undetermined' as PermissionStatus,
    pendingReminders: [] as ScheduledReminder[],
    tap: taps.emit,
    addTapListener: taps.addListener,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
    async replaceReminders(reminders: readonly ScheduledReminder[]) {
      notifications.pendingReminders = selectPendingReminders(reminders, new Date());
    },
    getPushToken: async () =>
      notifications.permission === 'granted' ? { platform: 'ios' as const, token: 'fake-push-token' } : null,
  };
  return notifications;
}

/**
 * In-memory adapters. Inspect `keyValueStore.items`, `notifications.pendingReminders` or any `jest.fn`, and
 * drive them with `network.setOnline`, `appState.setStatus` and `notifications.tap`.
 */
export function createFakeAdapters() {
  const appStatuses = createEmitter<AppStatus>();
  return {
    ...createFakeStorageAdapters(),
    createUuid: (): string => randomUUID(),
    deviceName: 'Test phone',
    files: {
      shareFile: jest.fn(async (_file: ExportedFile) => {}),
      saveFile: jest.fn(async (_file: ExportedFile): Promise<'saved' | 'cancelled'> => 'saved'),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    shareText: jest.fn(async (_message: string) => {}),
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap,
    location: {
      requestPosition: jest.fn(async (): Promise<PositionResult> => ({
        status: 'granted',
        coordinates: { latitude: 51.3397, longitude: 12.3731 },
      })),
    },
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    notifications: createFakeNotifications(),
    appLock: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async (): Promise<'success' | 'failed' | 'unavailable'> => 'success'),
      setPreviewHidden: jest.fn(async (_isHidden: boolean) => {}),
    },
    network: createFakeNetwork(),
    appState: { addListener: appStatuses.addListener, setStatus: appStatuses.emit },
    locale: { getLanguageCodes: jest.fn(() => ['de']) },
    browser: {
      openUrl: jest.fn(async (_url: string) => {}),
      callPhoneNumber: jest.fn(async (_phoneNumber: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    crashReporter: { isAvailable: true, setEnabled: jest.fn(), reportError: jest.fn() },
  } satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
