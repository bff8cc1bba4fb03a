import { ArchiveError, type ErrorCode } from '../errors/archive-error';
import { MIN_FREE_BYTES } from '../limits';
import type { FileSystem } from '../ports/file-system';

/** Throws `errorCode` if writing `requiredBytes` would leave less than `MIN_FREE_BYTES`. */
export function assertFreeSpace(
  freeBytes: number,
  requiredBytes: number,
  errorCode: ErrorCode = 'storageLow',
): void {
  if (freeBytes - requiredBytes < MIN_FREE_BYTES) {
    throw new ArchiveError(
      errorCode,
      `freeBytes ${freeBytes} minus requiredBytes ${requiredBytes} is below ${MIN_FREE_BYTES}`,
    );
  }
}

/** Explains a failed write, since SQLite and the platforms report a full disk under many codes. */
export async function isStorageLow(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.getFreeBytes()) < MIN_FREE_BYTES;
}
