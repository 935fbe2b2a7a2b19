import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent } from '../../types/services';

/**
 * Only `performAndroidHapticsAsync` works without the VIBRATE permission. These types exist on
 * every supported API level; `Confirm` and `Reject` throw below API 30.
 */
const ANDROID_HAPTICS: Record<HapticEvent, AndroidHaptics> = {
  select: AndroidHaptics.Clock_Tick,
  pass: AndroidHaptics.Virtual_Key,
  fail: AndroidHaptics.Context_Click,
  flower: AndroidHaptics.Long_Press,
  reset: AndroidHaptics.Long_Press,
};

const IOS_HAPTICS: Record<HapticEvent, () => Promise<void>> = {
  select: () => selectionAsync(),
  pass: () => notificationAsync(NotificationFeedbackType.Success),
  fail: () => impactAsync(ImpactFeedbackStyle.Soft),
  flower: () => notificationAsync(NotificationFeedbackType.Success),
  reset: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export function playHaptic(event: HapticEvent): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_HAPTICS[event])
      : IOS_HAPTICS[event]();
  // Every event also has visual feedback, so a failed haptic needs no handling.
  playback.catch(() => {});
}
