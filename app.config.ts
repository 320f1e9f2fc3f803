import type { ExpoConfig } from 'expo/config';

// Native resources are built before the JavaScript theme exists, so they repeat its colours.
const PRIMARY_COLOR = '#1B7350';
const DARK_PRIMARY_COLOR = '#7AD4A9';
const BACKGROUND_COLOR = '#EDF2EA';
const DARK_BACKGROUND_COLOR = '#131A16';

// The App Store refuses a build without NSMotionUsageDescription, because expo-location links Core Motion.
const PERMISSION_TEXTS = {
  de: {
    NSLocationWhenInUseUsageDescription:
      'Nahbei zeigt Ihren Standort auf der Karte der Anbieter. Er wird nicht gespeichert und nicht an uns gesendet.',
    NSFaceIDUsageDescription: 'Mit Face ID öffnen nur Sie Nahbei.',
    NSMotionUsageDescription: 'Nahbei liest keine Bewegungs- und Fitnessdaten.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Nahbei shows your position on the provider map. It is not stored and not sent to us.',
    NSFaceIDUsageDescription: 'With Face ID, only you can open Nahbei.',
    NSMotionUsageDescription: 'Nahbei does not read motion or fitness data.',
  },
};

// Expo's template and the libraries declare these, and the app uses none of them.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it at launch on Android 14 and later.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-notifications brings these for a count on the app icon.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const applicationId = process.env.APP_ID || 'org.nahbei.app';
const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1);
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Nahbei',
  slug: 'nahbei',
  scheme: 'nahbei',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    // An app built with Xcode 27 stops at launch without the scene life cycle. Expo 58 makes it the default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.de.NSFaceIDUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.de.NSFaceIDUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.de.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: PERMISSION_TEXTS.de.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 100 }],
    ['./plugins/withAndroidAccentColor', { light: PRIMARY_COLOR, dark: DARK_PRIMARY_COLOR }],
    './plugins/withoutFirebaseAutoInit',
  ],
};

export default config;
