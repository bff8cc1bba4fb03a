import { readExactRange, type ByteSource } from '../mbox/byte-source';
import { CHUNK_PAYLOAD_BYTES, CHUNK_TAG_BYTES, type ChunkSealer } from './chunk-sealer';
import { throwDamage } from './damage';

const CHUNK_BYTES = CHUNK_PAYLOAD_BYTES + CHUNK_TAG_BYTES;

export interface ChunkedFile {
  source: ByteSource;
  sealer: ChunkSealer;
  firstChunkOffset: number;
}

/** Awaited after each chunk with the offset reached in the file. Throwing stops the reading. */
export type OffsetListener = (fileOffset: number) => Promise<void>;

/** Joins chunks into a byte stream. It returns no byte whose chunk has not been authenticated. */
export class ChunkReader {
  private unreadPayload: Uint8Array = new Uint8Array(0);
  private chunkIndex = 0;
  private fileOffset: number;

  constructor(
    private readonly file: ChunkedFile,
    private readonly onProgress: OffsetListener,
  ) {
    this.fileOffset = file.firstChunkOffset;
  }

  isAtEnd(): boolean {
    return this.unreadPayload.length === 0 && this.fileOffset === this.file.source.sizeBytes;
  }

  /** Throws `backupDamaged` if the stream has fewer than `length` bytes left. */
  async readBytes(length: number): Promise<Uint8Array> {
    if (length <= this.unreadPayload.length) return this.takePayload(length);
    if (length > this.unreadPayload.length + this.file.source.sizeBytes - this.fileOffset) {
      throwDamage(`length ${length} exceeds the rest of the file after offset ${this.fileOffset}`);
    }
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length;) {
      if (this.unreadPayload.length === 0) await this.readChunk();
      const part = this.takePayload(length - offset);
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  private takePayload(maxLength: number): Uint8Array {
    const part = this.unreadPayload.subarray(0, maxLength);
    this.unreadPayload = this.unreadPayload.subarray(part.length);
    return part;
  }

  private async readChunk(): Promise<void> {
    const { source, sealer } = this.file;
    const length = Math.min(CHUNK_BYTES, source.sizeBytes - this.fileOffset);
    if (length <= CHUNK_TAG_BYTES) throwDamage(`No payload follows offset ${this.fileOffset}`);
    const chunk = await readExactRange(source, this.fileOffset, length);
    this.fileOffset += length;
    const isLast = this.fileOffset === source.sizeBytes;
    this.unreadPayload = sealer.openChunk(chunk, { index: this.chunkIndex, isLast });
    this.chunkIndex += 1;
    await this.onProgress(this.fileOffset);
  }
}
