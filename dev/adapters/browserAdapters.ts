import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';

import { createPhoneUrl } from '@/services/device/browser';
import { cipher } from '@/services/device/cipher';
import type {
  AppStatus,
  CrashReporter,
  DeviceAdapters,
  ExportedFile,
  Network,
  SecureStore,
} from '@/services/device/types';

import { createEmitter } from './emitter';
import { fakeAppLock } from './fakeAppLock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeNotifications } from './fakeNotifications';
import { FakePinMap } from './FakePinMap';
import { installFontScale } from './fontScale';
import { readPreviewSetting } from './previewControls';

const SECURE_STORE_PREFIX = 'secureStore/';
const LEIPZIG_CENTER = { latitude: 51.3397, longitude: 12.3731 };

const fakeSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_STORE_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_STORE_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_STORE_PREFIX + key),
  clear: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(SECURE_STORE_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};

const browserNetwork: Network = {
  addListener(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function downloadFile({ fileName, mimeType, bytes }: ExportedFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

async function openUrl(url: string): Promise<void> {
  window.nahbeiPreview.openedUrls.push(url);
  // An automated browser only records the URL, so that tests contact no other host.
  if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
}

async function shareText(message: string): Promise<void> {
  window.nahbeiPreview.sharedTexts.push(message);
  if (!navigator.webdriver) window.prompt('Share sheet: copy this text', message);
}

function createFakeCrashReporter(): CrashReporter {
  let isReportingEnabled = false;
  return {
    isAvailable: true,
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
    },
    reportError(error) {
      if (isReportingEnabled) window.nahbeiPreview.crashReports.push(error);
    },
  };
}

/** Also installs `window.nahbeiPreview`. AsyncStorage and expo-crypto run on their own browser implementations. */
export function createBrowserAdapters(): DeviceAdapters {
  const notificationTaps = createEmitter<string>();
  const appStatuses = createEmitter<AppStatus>();
  document.addEventListener('visibilitychange', () =>
    appStatuses.emit(document.hidden ? 'background' : 'active'),
  );

  window.nahbeiPreview = {
    pendingReminders: [],
    openedUrls: [],
    sharedTexts: [],
    crashReports: [],
    tapNotification: notificationTaps.emit,
    setAppStatus: appStatuses.emit,
    setFontScale: installFontScale(Number(readPreviewSetting('fontScale')) || 1),
    setLanguage: (language) => i18next.changeLanguage(language),
  };

  return {
    secureStore: fakeSecureStore,
    keyValueStore: AsyncStorage,
    cipher,
    createUuid: randomUUID,
    deviceName: 'Browser',
    files: {
      shareFile: downloadFile,
      saveFile: (file) => downloadFile(file).then(() => 'saved'),
      deleteTemporaryFiles: async () => undefined,
    },
    shareText,
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap,
    location: {
      requestPosition: async () =>
        readPreviewSetting('locationPermission') === 'denied'
          ? { status: 'denied' }
          : { status: 'granted', coordinates: LEIPZIG_CENTER },
    },
    haptics: { playTick: () => undefined, playSuccess: () => undefined },
    notifications: createFakeNotifications(notificationTaps.addListener),
    appLock: fakeAppLock,
    network: browserNetwork,
    appState: { addListener: appStatuses.addListener },
    locale: { getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language) },
    browser: {
      openUrl,
      callPhoneNumber: async (phoneNumber) =>
        void window.nahbeiPreview.openedUrls.push(createPhoneUrl(phoneNumber)),
      openSystemSettings: async () => void window.nahbeiPreview.openedUrls.push('app-settings:'),
    },
    crashReporter: createFakeCrashReporter(),
  };
}
