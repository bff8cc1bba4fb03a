import { ArchiveError } from '../errors/archive-error';
import type { Ports } from '../ports/ports';
import { createRandomId } from '../random-id';
import { getDatabasePath, hasStoredFiles } from '../storage/store';
import {
  readVaultRecord,
  removeAllRecords,
  removeObsoleteRecords,
  repairVaultRecord,
  STORE_NAME_PATTERN,
  writeVaultRecord,
  type VaultRecord,
} from './vault-record';

const PLAINTEXT_DATABASE_HEADER = 'SQLite format 3\0';

export function createStoreName({ crypto }: Ports): string {
  return `store-${createRandomId(crypto)}`;
}

export function getStoreDirectory({ fileSystem }: Ports, storeName: string): string {
  return `${fileSystem.dataDirectory}/${storeName}`;
}

async function listStoreNames({ fileSystem }: Ports): Promise<string[]> {
  const names = await fileSystem.listDirectory(fileSystem.dataDirectory);
  return names.filter((name) => STORE_NAME_PATTERN.test(name));
}

async function hasDatabase(ports: Ports, storeName: string): Promise<boolean> {
  const path = getDatabasePath(getStoreDirectory(ports, storeName));
  return Boolean(await ports.fileSystem.getFileSize(path));
}

async function hasPlaintextDatabase(ports: Ports, storeName: string): Promise<boolean> {
  if (!(await hasDatabase(ports, storeName))) return false;
  const path = getDatabasePath(getStoreDirectory(ports, storeName));
  const header = await ports.fileSystem.readRange(path, 0, PLAINTEXT_DATABASE_HEADER.length);
  return ports.encoding.decodeLatin1(header) === PLAINTEXT_DATABASE_HEADER;
}

async function assertNoStoredFiles(ports: Ports, storeNames: readonly string[]): Promise<void> {
  for (const storeName of storeNames) {
    if (await hasStoredFiles(ports.fileSystem, getStoreDirectory(ports, storeName))) {
      throw new ArchiveError('vaultDamaged', `${storeName} has files and no valid vault record`);
    }
  }
}

/** A single plaintext store needs no key and is unambiguous, so its record can be recreated. */
async function createMissingRecord(ports: Ports): Promise<VaultRecord> {
  const storeNames = await listStoreNames(ports);
  let storeName = storeNames.length === 1 ? storeNames[0] : undefined;
  if (storeName === undefined || !(await hasPlaintextDatabase(ports, storeName))) {
    await assertNoStoredFiles(ports, storeNames);
    storeName = createStoreName(ports);
  }
  const record = { storeName, encryption: null };
  await writeVaultRecord(ports, record);
  return record;
}

/** Returns the current record, creating it on first use, and leaves no other record or store. */
export async function loadVault(ports: Ports): Promise<VaultRecord> {
  const { fileSystem } = ports;
  await fileSystem.createDirectory(fileSystem.dataDirectory);
  await fileSystem.excludeFromBackup(fileSystem.dataDirectory);
  const record = (await readVaultRecord(ports)) ?? (await createMissingRecord(ports));

  // Another store is the copy of an unfinished switch, or the original of a finished one.
  const otherNames = (await listStoreNames(ports)).filter((name) => name !== record.storeName);
  if (!(await hasDatabase(ports, record.storeName))) await assertNoStoredFiles(ports, otherNames);

  await repairVaultRecord(ports);
  // Records go first, so that none outlives its store.
  await removeObsoleteRecords(ports);
  for (const storeName of otherNames) {
    await fileSystem.remove(getStoreDirectory(ports, storeName));
    await fileSystem.fsyncPaths([fileSystem.dataDirectory]);
  }
  return record;
}

/**
 * Removes every store and record, which needs no free space but is not atomic. Each database goes
 * before its files, so that after an interruption the rest does not open as an archive.
 */
export async function removeVault(ports: Ports): Promise<void> {
  const { fileSystem } = ports;
  for (const storeName of await listStoreNames(ports)) {
    const directory = getStoreDirectory(ports, storeName);
    await fileSystem.remove(getDatabasePath(directory));
    await fileSystem.fsyncPaths([directory]);
    await fileSystem.remove(directory);
  }
  await removeAllRecords(ports);
  await fileSystem.fsyncPaths([fileSystem.dataDirectory]);
}
