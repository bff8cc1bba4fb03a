import { Gunzip } from 'fflate';

import { type ByteSource, type ContentChunk, readStoredChunks, readStructure } from './byte-source';
import { Checksum } from './checksum';
import { inflateChunks } from './inflate';

/** A member ends with the CRC-32 and the length of its content (RFC 1952). */
const TRAILER_BYTES = 8;

/** Yields the content of all members, and throws after any whose trailer does not match. */
export async function* readGzipChunks(source: ByteSource): AsyncGenerator<ContentChunk> {
  const endedMembers: { endOffset: number; checksum: Checksum }[] = [];
  let checksum = new Checksum();

  const chunks = inflateChunks(readStoredChunks(source, 0, source.sizeBytes), (onData) => {
    const gunzip = new Gunzip((bytes, isFinal) => {
      checksum.update(bytes);
      onData(bytes, isFinal);
    });
    gunzip.onmember = (nextMemberOffset) => {
      endedMembers.push({ endOffset: nextMemberOffset, checksum });
      checksum = new Checksum();
    };
    return gunzip;
  });

  for await (const chunk of chunks) {
    for (const member of endedMembers.splice(0)) {
      await verifyMember(source, member.endOffset, member.checksum);
    }
    yield chunk;
  }
  await verifyMember(source, source.sizeBytes, checksum);
}

async function verifyMember(
  source: ByteSource,
  endOffset: number,
  checksum: Checksum,
): Promise<void> {
  const trailer = await readStructure(source, endOffset - TRAILER_BYTES, TRAILER_BYTES);
  checksum.verify(trailer.getUint32(0, true), trailer.getUint32(4, true));
}
