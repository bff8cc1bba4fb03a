import { toHex } from '@exodus/bytes/hex.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ArchiveError } from '../../core/errors/archive-error';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { SwitchRow } from '../../ui/choice-rows';
import { GroupContent } from '../../ui/group';
import { useLockPreferences, useSession } from '../session/session-context';
import { getBiometricIcon } from '../unlock/biometric-icon';
import { useBiometricMethodName } from '../unlock/queries';
import { PasswordSheet } from './password-sheet';

export function BiometricRow() {
  const { biometrics } = useServices().device;
  const { session } = useSession();
  const { isBiometricUnlockEnabled } = useLockPreferences();
  const methodName = useBiometricMethodName();
  const [isOpen, setIsOpen] = useState(false);

  async function enableBiometrics(password: string) {
    const dataKey = await session.getDataKey(password);
    await biometrics.storeSecret(toHex(dataKey)).catch((cause: unknown) => {
      throw new ArchiveError('biometricsRefused', 'Cannot store the biometric secret', { cause });
    });
    await session.updatePreferences({ isBiometricUnlockEnabled: true });
  }

  const disableMutation = useMutation({
    async mutationFn() {
      await biometrics.deleteSecret();
      await session.updatePreferences({ isBiometricUnlockEnabled: false });
    },
  });

  if (methodName === null) return null;
  const icon = getBiometricIcon(methodName);
  return (
    <>
      <SwitchRow
        icon={icon}
        title={`Unlock with ${methodName}`}
        isChecked={isBiometricUnlockEnabled}
        onChange={(isChecked) => (isChecked ? setIsOpen(true) : disableMutation.mutate())}
      />
      {disableMutation.error && (
        <GroupContent>
          <ErrorBanner error={disableMutation.error} />
        </GroupContent>
      )}
      <PasswordSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon={icon}
        title={`Use ${methodName}?`}
        explanation="Anyone whom this phone recognizes can then open your archive. Your password always works, and you still need to remember it."
        confirmLabel="Turn on"
        onConfirm={enableBiometrics}
      />
    </>
  );
}
