import { buf as updateCrc32 } from 'crc-32';

import { ArchiveError } from '../errors/archive-error';

/** The CRC-32 and the length that gzip and zip record for their content. fflate checks neither. */
export class Checksum {
  private crc = 0;
  private byteCount = 0;

  update(bytes: Uint8Array): void {
    this.crc = updateCrc32(bytes, this.crc);
    this.byteCount += bytes.length;
  }

  /** `expectedByteCount` is modulo 2^32, as gzip records it. */
  verify(expectedCrc: number, expectedByteCount: number): void {
    const crc = this.crc >>> 0;
    if (crc !== expectedCrc || this.byteCount % 2 ** 32 !== expectedByteCount) {
      throw new ArchiveError(
        'containerDamaged',
        `Content has crc ${crc} and byteCount ${this.byteCount}, ` +
          `not expectedCrc ${expectedCrc} and expectedByteCount ${expectedByteCount}`,
      );
    }
  }
}
