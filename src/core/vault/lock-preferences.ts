import Joi from 'joi';

import { parseJson } from '../parse-json';
import type { Ports } from '../ports/ports';

export const AUTO_LOCK_DELAYS_MINUTES = [0, 1, 5, 15, 60] as const;

/** Needed while the archive is locked, so stored in plaintext. Never add mail data. */
export interface LockPreferences {
  autoLockDelayMinutes: number;
  isBiometricUnlockEnabled: boolean;
}

export const DEFAULT_LOCK_PREFERENCES: LockPreferences = {
  autoLockDelayMinutes: 5,
  isBiometricUnlockEnabled: false,
};

const preferencesSchema = Joi.object<LockPreferences>({
  autoLockDelayMinutes: Joi.valid(...AUTO_LOCK_DELAYS_MINUTES).required(),
  isBiometricUnlockEnabled: Joi.boolean().required(),
});

export function getPreferencesPath({ fileSystem }: Ports): string {
  return `${fileSystem.dataDirectory}/lock-preferences.json`;
}

/** A missing or damaged file gives the defaults. */
export async function readLockPreferences(ports: Ports): Promise<LockPreferences> {
  const bytes = await ports.fileSystem.readFile(getPreferencesPath(ports)).catch(() => null);
  const preferences = bytes && parseJson(ports.encoding.decodeLatin1(bytes), preferencesSchema);
  return preferences ?? DEFAULT_LOCK_PREFERENCES;
}

export async function writeLockPreferences(
  ports: Ports,
  preferences: LockPreferences,
): Promise<void> {
  const { fileSystem, encoding } = ports;
  const path = getPreferencesPath(ports);
  await fileSystem.writeFile(path, encoding.encodeUtf8(JSON.stringify(preferences)));
  await fileSystem.fsyncPaths([path, fileSystem.dataDirectory]);
}
