import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import type { LockReason } from '../../core/vault/session';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { useLockoutSeconds, useLockPreferences, useSession } from '../session/session-context';
import { getBiometricIcon } from './biometric-icon';
import { LockoutCountdown } from './lockout-countdown';
import { useBiometricUnlock } from './use-biometric-unlock';

export function UnlockForm({ lockReason }: { lockReason: LockReason }) {
  const { device } = useServices();
  const { session } = useSession();
  const { isBiometricUnlockEnabled } = useLockPreferences();
  const lockoutSeconds = useLockoutSeconds();
  const biometricUnlock = useBiometricUnlock(lockReason);
  const [password, setPassword] = useState('');
  const [isPasswordMissing, setIsPasswordMissing] = useState(false);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => session.unlock(password),
    onError() {
      device.playHaptic('error');
      setPassword('');
    },
  });

  const isLockedOut = lockoutSeconds > 0;
  useEffect(() => {
    if (!isLockedOut) return;
    return () => {
      reset();
      AccessibilityInfo.announceForAccessibility('You can try again now.');
    };
  }, [isLockedOut, reset]);

  function submitPassword() {
    setIsPasswordMissing(password === '');
    if (password !== '' && !isPending) mutate();
  }

  function getFieldError(): string | undefined {
    if (password !== '') return undefined;
    if (isPasswordMissing) return 'Enter your password.';
    return error ? getErrorText(getErrorCode(error)).title : undefined;
  }

  return (
    <View style={styles.form}>
      <TextField
        isPassword
        label="Password"
        labelContent={null}
        placeholder="Password"
        leadingIcon={Lock}
        value={password}
        editable={!isLockedOut}
        errorText={getFieldError()}
        autoFocus={!isBiometricUnlockEnabled && !isLockedOut}
        autoComplete="current-password"
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {isLockedOut ? (
        <LockoutCountdown remainingSeconds={lockoutSeconds} />
      ) : (
        <>
          <Button label="Unlock" isBusy={isPending} onPress={submitPassword} />
          {biometricUnlock && (
            <Button
              label={`Use ${biometricUnlock.methodName}`}
              variant="text"
              icon={getBiometricIcon(biometricUnlock.methodName)}
              isBusy={biometricUnlock.isPending}
              onPress={biometricUnlock.prompt}
            />
          )}
          {biometricUnlock?.hasFailed && (
            <Footnote isCentered>That didn’t unlock it. Your password always works.</Footnote>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
