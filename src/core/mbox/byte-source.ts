import { ArchiveError } from '../errors/archive-error';

/** A file that can be read at any offset. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** A piece of content, which may have been decompressed. */
export interface ContentChunk {
  bytes: Uint8Array;
  /** The number of stored (compressed) bytes that this chunk accounts for. */
  storedByteCount: number;
}

const CHUNK_BYTES = 512 * 1024;

/** Throws unless all of the range can be read, so that a short read never passes for the end. */
export async function readExactRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await source.readRange(offset, length).catch((cause: unknown) => {
    throw new ArchiveError('importFileUnreadable', `Read failed at offset ${offset}`, { cause });
  });
  if (bytes.length !== length) {
    throw new ArchiveError(
      'importFileUnreadable',
      `Read ${bytes.length} bytes, not length ${length}, at offset ${offset}`,
    );
  }
  return bytes;
}

export async function* readStoredChunks(
  source: ByteSource,
  startOffset: number,
  length: number,
): AsyncGenerator<ContentChunk> {
  const endOffset = startOffset + length;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const bytes = await readExactRange(source, offset, Math.min(CHUNK_BYTES, endOffset - offset));
    yield { bytes, storedByteCount: bytes.length };
  }
}

/** Reads a structure of a container file, which is damaged if the range is outside it. */
export async function readStructure(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset < 0 || offset + length > source.sizeBytes) {
    throw new ArchiveError(
      'containerDamaged',
      `Range at offset ${offset} with length ${length} exceeds sizeBytes ${source.sizeBytes}`,
    );
  }
  const bytes = await readExactRange(source, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
