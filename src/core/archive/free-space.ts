import { ArchiveError } from '../errors/archive-error';
import { MIN_FREE_BYTES } from '../limits';

/** Throws `storageLow` if writing `requiredBytes` would leave less than `MIN_FREE_BYTES`. */
export function assertFreeSpace(freeBytes: number, requiredBytes: number): void {
  if (freeBytes - requiredBytes < MIN_FREE_BYTES) {
    throw new ArchiveError(
      'storageLow',
      `freeBytes ${freeBytes} minus requiredBytes ${requiredBytes} is below ${MIN_FREE_BYTES}`,
    );
  }
}
