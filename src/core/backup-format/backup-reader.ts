import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type Joi from 'joi';

import { MAX_MESSAGE_BYTES } from '../limits';
import type { ByteSource } from '../mbox/byte-source';
import { parseJson } from '../parse-json';
import { unwrapKey } from '../vault/key-wrapping';
import { ChunkReader, type ChunkedFile, type OffsetListener } from './chunk-reader';
import { createChunkSealer } from './chunk-sealer';
import { throwDamage } from './damage';
import { readHeader, type FormatPorts } from './header';
import { decodeUint32, UINT32_BYTES } from './integers';
import { contentMetadataSchema, manifestSchema, type BackupRecord, type Manifest } from './records';
import { ReferenceChecker } from './reference-checker';

const MAX_METADATA_BYTES = 8 * 1024 * 1024;

/** Checks the header and the password. `password` is ignored if the backup has none. */
export async function unlockBackup(
  ports: FormatPorts,
  source: ByteSource,
  password: string | null,
): Promise<ChunkedFile & { isPasswordProtected: boolean }> {
  const { wrappedKey, hash, sizeBytes } = await readHeader(ports, source);
  const key = wrappedKey && (await unwrapKey(ports, wrappedKey, password ?? ''));
  const sealer = createChunkSealer(ports.crypto, hash, key);
  return { source, sealer, firstChunkOffset: sizeBytes, isPasswordProtected: key !== null };
}

async function readTypedRecord<Metadata>(
  chunks: ChunkReader,
  schema: Joi.Schema<Metadata>,
): Promise<BackupRecord<Metadata>> {
  const lengths = await chunks.readBytes(2 * UINT32_BYTES);
  const metadataLength = decodeUint32(lengths, 0);
  const bodyLength = decodeUint32(lengths, UINT32_BYTES);
  if (metadataLength > MAX_METADATA_BYTES || bodyLength > MAX_MESSAGE_BYTES) {
    throwDamage(`metadataLength ${metadataLength} or bodyLength ${bodyLength} exceeds its limit`);
  }
  const json = utf8toStringLoose(await chunks.readBytes(metadataLength));
  const metadata = parseJson(json, schema) ?? throwDamage('The metadata of a record is invalid');
  return { metadata, body: await chunks.readBytes(bodyLength) };
}

/** One pass over a backup. The file is intact only once `readRecord` has returned null. */
export class BackupReader {
  private readonly references: ReferenceChecker;

  private constructor(
    readonly manifest: Manifest,
    private readonly chunks: ChunkReader,
  ) {
    this.references = new ReferenceChecker(manifest);
  }

  static async open(file: ChunkedFile, onProgress: OffsetListener): Promise<BackupReader> {
    const chunks = new ChunkReader(file, onProgress);
    const { metadata } = await readTypedRecord(chunks, manifestSchema);
    return new BackupReader(metadata, chunks);
  }

  /** Returns null at the end. Throws `backupDamaged` or `importFileUnreadable`. */
  async readRecord(): Promise<BackupRecord | null> {
    if (this.chunks.isAtEnd()) {
      this.references.checkEnd();
      return null;
    }
    const record = await readTypedRecord(this.chunks, contentMetadataSchema);
    this.references.checkRecord(record.metadata);
    return record;
  }

  /** Yields the remaining records. After an early exit, another call continues with the next. */
  async *readRecords(): AsyncGenerator<BackupRecord> {
    for (let record = await this.readRecord(); record; record = await this.readRecord()) {
      yield record;
    }
  }
}
