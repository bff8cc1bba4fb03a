import { useMutation } from '@tanstack/react-query';

import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import { useServices } from '../../services/services';
import { formatCountdown } from '../../ui/format';
import { useLockoutSeconds } from '../session/session-context';

/** Executes an action that checks the current password, and gives the props of its field. */
export function usePasswordAttempt<Input>(execute: (input: Input) => Promise<void>) {
  const { device } = useServices();
  const lockoutSeconds = useLockoutSeconds();
  const mutation = useMutation({ mutationFn: execute, onError: () => device.playHaptic('error') });

  const isLockedOut = lockoutSeconds > 0;
  const isIncorrect = getErrorCode(mutation.error) === 'incorrectPassword';
  const fieldProps = {
    isPassword: true,
    autoComplete: 'current-password',
    editable: !isLockedOut,
    isInvalid: isLockedOut,
    // An error text is announced on each change, so the countdown is a hint.
    hint: isLockedOut
      ? `Too many attempts. Try again in ${formatCountdown(lockoutSeconds * 1000)}.`
      : undefined,
    errorText: isIncorrect && !isLockedOut ? getErrorText('incorrectPassword').title : undefined,
  } as const;
  return { mutation, isLockedOut, fieldProps };
}
