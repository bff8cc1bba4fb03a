import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { getWindowPrivacy } from '../../../modules/window-privacy/window-privacy';
import type { HapticFeedback } from '../../services/device';

const KEEP_AWAKE_TAG = 'archive-run';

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

let screenCaptureKey = 0;

/**
 * Sets FLAG_SECURE, which blocks screenshots too. A recreated activity starts without the flag, and
 * the library skips the native call for a key that it holds, so each call uses a new key.
 */
function setAndroidWindowSecure(isSecure: boolean): void {
  const previousKey = screenCaptureKey;
  screenCaptureKey += 1;
  if (isSecure) {
    warnOnRejection(preventScreenCaptureAsync(String(screenCaptureKey)));
  }
  warnOnRejection(allowScreenCaptureAsync(String(previousKey)));
}

export function setSnapshotHidden(isHidden: boolean): void {
  if (Platform.OS === 'ios') {
    // expo-screen-capture blurs only the root view, which leaves sheets and modals readable.
    warnOnRejection(getWindowPrivacy().setSnapshotHidden(isHidden));
  } else {
    setAndroidWindowSecure(isHidden);
  }
}

/** Android closes a modal with its component, and a system dialog there is another activity. */
export function dismissModals(): void {
  if (Platform.OS === 'ios') {
    warnOnRejection(getWindowPrivacy().dismissModals());
  }
}
