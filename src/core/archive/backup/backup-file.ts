import { readHeader } from '../../backup-format/header';
import type { ByteSource } from '../../mbox/byte-source';
import type { Ports } from '../../ports/ports';
import { toMailFile, type ImportFile } from '../import/import-file';

export const BACKUP_EXTENSION = '.emailarchive';

export type BackupFile = ImportFile;

/** Returns the file's name without `BACKUP_EXTENSION`. */
export function getBackupTitle({ name }: BackupFile): string {
  return name.endsWith(BACKUP_EXTENSION) ? name.slice(0, -BACKUP_EXTENSION.length) : name;
}

export function toByteSource(ports: Ports, file: BackupFile): ByteSource {
  return toMailFile(ports, file);
}

/** Reads only the header. Throws `notABackup`, `newerBackupVersion` or `backupDamaged`. */
export async function isPasswordProtected(ports: Ports, file: BackupFile): Promise<boolean> {
  const { wrappedKey } = await readHeader(ports, toByteSource(ports, file));
  return wrappedKey !== null;
}
