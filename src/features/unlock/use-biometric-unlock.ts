import { fromHex } from '@exodus/bytes/hex.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { LockReason } from '../../core/vault/session';
import { useServices } from '../../services/services';
import { useLockPreferences, useSession } from '../session/session-context';
import { useBiometricMethodName } from './queries';

/** Returns null unless biometric unlock is on and available. */
export function useBiometricUnlock(lockReason: LockReason) {
  const { biometrics } = useServices().device;
  const { session } = useSession();
  const { isBiometricUnlockEnabled } = useLockPreferences();
  const availableMethodName = useBiometricMethodName();
  const methodName = isBiometricUnlockEnabled ? availableMethodName : null;

  const { mutate, isPending, isIdle } = useMutation({
    async mutationFn() {
      const secret = await biometrics.readSecret();
      if (secret !== null) await session.unlockWithDataKey(fromHex(secret));
    },
  });

  // After "Lock now", a prompt would recognize the owner's face and undo it.
  const isPromptDue = methodName !== null && isIdle && lockReason !== 'user';
  useEffect(() => {
    if (!isPromptDue) return;
    function promptIfActive() {
      if (AppState.currentState === 'active' && session.lockout.getRemainingSeconds() === 0) {
        mutate();
      }
    }
    promptIfActive();
    const subscription = AppState.addEventListener('change', promptIfActive);
    return () => subscription.remove();
  }, [isPromptDue, mutate, session]);

  // Success unmounts the screen, so a finished attempt is a failed one.
  const hasFailed = !isIdle && !isPending;
  return methodName === null ? null : { methodName, isPending, hasFailed, prompt: () => mutate() };
}
