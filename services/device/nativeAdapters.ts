import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appLock } from './appLock';
import { appState } from './appState';
import { browser } from './browser';
import { cipher } from './cipher';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { NativePinMap } from './NativePinMap';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { secureStore } from './secureStore';
import type { DeviceAdapters } from './types';

export function createNativeAdapters(): DeviceAdapters {
  const isAndroid = Platform.OS === 'android';
  const buildConfig = Constants.expoConfig;
  // Google Maps crashes the app without a key. Apple Maps needs none.
  const isMapAvailable = !isAndroid || buildConfig?.extra?.hasGoogleMapsKey === true;

  return {
    secureStore,
    keyValueStore: AsyncStorage,
    cipher,
    createUuid: randomUUID,
    deviceName: modelName ?? (isAndroid ? 'Android' : 'iPhone'),
    files,
    shareText: async (message) => void (await Share.share({ message })),
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
    PinMap: isMapAvailable ? NativePinMap : null,
    location,
    haptics,
    notifications: createNotifications(),
    appLock,
    network: createNetwork(),
    appState,
    locale: { getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []) },
    browser,
    crashReporter: createCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `nahbei@${buildConfig?.version}`,
    }),
  };
}
