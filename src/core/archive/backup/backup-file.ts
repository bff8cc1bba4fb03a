import { readHeader } from '../../backup-format/header';
import type { ByteSource } from '../../mbox/byte-source';
import type { Ports } from '../../ports';
import { toMailFile, type ImportFile } from '../import/import-file';

export type BackupFile = ImportFile;

export function toByteSource(ports: Ports, file: BackupFile): ByteSource {
  return toMailFile(ports, file);
}

/** Reads only the header. Throws `notABackup`, `newerBackupVersion` or `backupDamaged`. */
export async function isPasswordProtected(ports: Ports, file: BackupFile): Promise<boolean> {
  const { wrappedKey } = await readHeader(ports, toByteSource(ports, file));
  return wrappedKey !== null;
}
