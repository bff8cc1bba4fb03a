import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { HapticFeedback } from '../../services/device';

const KEEP_AWAKE_TAG = 'archive-run';
const MAX_BLUR_INTENSITY = 1;

// These constants follow the user's touch feedback setting and need no VIBRATE permission.
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  warning: Haptics.AndroidHaptics.Long_Press,
  error: Haptics.AndroidHaptics.Reject,
};
const IOS_NOTIFICATIONS = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

/** These calls reject while Android has no activity, or lacks the effect. No caller can recover. */
function warnOnRejection(effect: Promise<void>): void {
  effect.catch((error: unknown) => console.warn('System effect failed', error));
}

export function playHaptic(feedback: HapticFeedback): void {
  if (Platform.OS === 'android') {
    warnOnRejection(Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[feedback]));
  } else if (feedback === 'selection') {
    warnOnRejection(Haptics.selectionAsync());
  } else {
    warnOnRejection(Haptics.notificationAsync(IOS_NOTIFICATIONS[feedback]));
  }
}

export function setKeepAwake(isEnabled: boolean): void {
  warnOnRejection(
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  );
}

export function setSnapshotHidden(isHidden: boolean): void {
  if (Platform.OS === 'ios') {
    warnOnRejection(
      isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync(),
    );
  } else {
    // This sets FLAG_SECURE, which blocks screenshots too.
    warnOnRejection(
      isHidden
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync(),
    );
  }
}
