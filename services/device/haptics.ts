import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

/** Android's own haptic constants follow the system setting for touch feedback; the vibrator does not. */
function playFeedback(androidFeedback: AndroidHaptics, playIosFeedback: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidFeedback) : playIosFeedback();
  // Feedback is optional, and a phone without the hardware or the constant rejects.
  playback.catch(() => undefined);
}

export const haptics: Haptics = {
  playTick: () => playFeedback(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () =>
    playFeedback(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
};
