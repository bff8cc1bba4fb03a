import { CHUNK_PAYLOAD_BYTES, type ChunkSealer } from './chunk-sealer';

/** Appends `bytes` to the backup file. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;

/** Cuts a byte stream into sealed chunks. */
export class ChunkWriter {
  private readonly payload = new Uint8Array(CHUNK_PAYLOAD_BYTES);
  private payloadLength = 0;
  private chunkIndex = 0;

  constructor(
    private readonly sealer: ChunkSealer,
    private readonly sink: ByteSink,
  ) {}

  async writeBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      // A full chunk waits for the next byte, because only that shows that it is not the last.
      if (this.payloadLength === CHUNK_PAYLOAD_BYTES) await this.writeChunk(false);
      const part = bytes.subarray(offset, offset + CHUNK_PAYLOAD_BYTES - this.payloadLength);
      this.payload.set(part, this.payloadLength);
      this.payloadLength += part.length;
      offset += part.length;
    }
  }

  close(): Promise<void> {
    return this.writeChunk(true);
  }

  private async writeChunk(isLast: boolean): Promise<void> {
    const payload = this.payload.subarray(0, this.payloadLength);
    await this.sink(this.sealer.sealChunk(payload, { index: this.chunkIndex, isLast }));
    this.chunkIndex += 1;
    this.payloadLength = 0;
  }
}
