import { ArchiveError } from '../../errors/archive-error';
import type { Secrets } from '../../ports/secrets';

/** The keychain cannot be enumerated, and erasing a locked archive cannot read its accounts. */
const INDEX_REF = 'secret-refs';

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

async function listSecretRefs(secrets: Secrets): Promise<string[]> {
  return (await readSecret(secrets, INDEX_REF))?.split(' ') ?? [];
}

export async function writeSecret(
  secrets: Secrets,
  secretRef: string,
  secret: string,
): Promise<void> {
  const secretRefs = await listSecretRefs(secrets);
  if (!secretRefs.includes(secretRef)) {
    const index = [...secretRefs, secretRef].join(' ');
    await accessKeychain(INDEX_REF, secrets.setSecret(INDEX_REF, index));
  }
  await accessKeychain(secretRef, secrets.setSecret(secretRef, secret));
}

export function deleteSecret(secrets: Secrets, secretRef: string): Promise<void> {
  return accessKeychain(secretRef, secrets.deleteSecret(secretRef));
}

export async function deleteAllSecrets(secrets: Secrets): Promise<void> {
  for (const secretRef of [...(await listSecretRefs(secrets)), INDEX_REF]) {
    await deleteSecret(secrets, secretRef);
  }
}
