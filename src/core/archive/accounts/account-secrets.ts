import { ArchiveError } from '../../errors/archive-error';
import type { Secrets } from '../../ports/secrets';

async function accessKeychain<Result>(
  secretRef: string,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new ArchiveError('keychainUnavailable', `Cannot access secretRef ${secretRef}`, {
      cause,
    });
  }
}

/** Resolves to null if the keychain has no such item, as after restoring a backup. */
export function readSecret(secrets: Secrets, secretRef: string): Promise<string | null> {
  return accessKeychain(secretRef, secrets.getSecret(secretRef));
}

export function writeSecret(secrets: Secrets, secretRef: string, secret: string): Promise<void> {
  return accessKeychain(secretRef, secrets.setSecret(secretRef, secret));
}

export function deleteSecret(secrets: Secrets, secretRef: string): Promise<void> {
  return accessKeychain(secretRef, secrets.deleteSecret(secretRef));
}
