import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppLock } from './types';

const FULL_BLUR_INTENSITY = 1;

async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function setAndroidWindowSecure(isSecure: boolean): Promise<void> {
  // The library skips a repeated call, but an activity that Android has recreated has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isSecure) await ScreenCapture.preventScreenCaptureAsync();
}

export const appLock: AppLock = {
  isAvailable,

  async authenticate({ message, cancelLabel }) {
    // An error code never yields `unavailable`: `not_available` also occurs when a sensor is busy.
    if (!(await isAvailable())) return 'unavailable';
    const result = await authenticateAsync({ promptMessage: message, cancelLabel });
    return result.success ? 'success' : 'failed';
  },

  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') return setAndroidWindowSecure(isHidden);
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
