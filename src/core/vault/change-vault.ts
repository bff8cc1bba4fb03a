import { deleteAllSecrets } from '../archive/accounts/account-secrets';
import { isStorageLow } from '../archive/free-space';
import type { Ports } from '../ports/ports';
import { closeStore, openStore } from '../storage/store';
import { convertStore, type ConversionOptions, type ConversionResult } from './convert-store';
import { createVaultEncryption, deriveStoreKeys } from './data-key';
import { getPreferencesPath } from './lock-preferences';
import { createStoreName, getStoreDirectory, loadVault, removeVault } from './vault';
import { removeObsoleteRecords, writeVaultRecord, type VaultEncryption } from './vault-record';

// Each change takes effect in one step, `writeVaultRecord`. Whether or not it got that far, the
// next `loadVault` removes the store that the current record does not name.

export interface EncryptionChange {
  sourceKey: Uint8Array | null;
  targetKey: Uint8Array | null;
  targetEncryption: VaultEncryption | null;
}

/** The archive must be closed. */
export async function switchEncryption(
  ports: Ports,
  { sourceKey, targetKey, targetEncryption }: EncryptionChange,
  options: ConversionOptions,
): Promise<ConversionResult> {
  const locateStore = (storeName: string, dataKey: Uint8Array | null) => ({
    directory: getStoreDirectory(ports, storeName),
    keys: deriveStoreKeys(ports, dataKey),
  });
  const source = locateStore((await loadVault(ports)).storeName, sourceKey);
  const storeName = createStoreName(ports);
  const result = await convertStore(ports, source, locateStore(storeName, targetKey), options);
  await writeVaultRecord(ports, { storeName, encryption: targetEncryption });
  return result;
}

export async function replacePassword(
  ports: Ports,
  dataKey: Uint8Array,
  newPassword: string,
): Promise<void> {
  const encryption = await createVaultEncryption(ports, dataKey, newPassword);
  await writeVaultRecord(ports, { ...(await loadVault(ports)), encryption });
  // The new password already applies, so a failure here must not be reported as a failed change.
  await removeObsoleteRecords(ports).catch(() => undefined);
}

async function switchToEmptyStore(ports: Ports): Promise<void> {
  const storeName = createStoreName(ports);
  await closeStore(await openStore(ports, getStoreDirectory(ports, storeName), null));
  await writeVaultRecord(ports, { storeName, encryption: null });
}

/**
 * Needs no key. The archive must be closed. Credentials go first: they can be entered again, and
 * nothing would remove them after an interruption that followed the switch.
 */
export async function eraseVault(ports: Ports): Promise<void> {
  await deleteAllSecrets(ports.secrets);
  await ports.fileSystem.remove(getPreferencesPath(ports));
  try {
    await switchToEmptyStore(ports);
  } catch (error) {
    if (!(await isStorageLow(ports.fileSystem))) throw error;
    await removeVault(ports);
  }
}
