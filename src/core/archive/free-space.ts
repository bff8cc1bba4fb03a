import { ArchiveError, type ErrorCode } from '../errors/archive-error';
import { MIN_FREE_BYTES } from '../limits';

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
