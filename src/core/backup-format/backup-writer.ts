import { AES_KEY_BYTES } from '../ports/crypto';
import { createRandomId } from '../random-id';
import { wrapKey } from '../vault/key-wrapping';
import { createChunkSealer } from './chunk-sealer';
import { ChunkWriter, type ByteSink } from './chunk-writer';
import { encodeHeader, type FormatPorts } from './header';
import { encodeUint32 } from './integers';
import type { BackupRecord, ContentMetadata, Manifest } from './records';

interface BackupContent {
  manifest: Manifest;
  /** Deleted locations first, then messages, then images. */
  records: AsyncIterable<BackupRecord> | Iterable<BackupRecord>;
}

async function createKey(ports: FormatPorts, password: string | null) {
  if (password === null) return { key: null, wrappedKey: null };
  const key = ports.crypto.getRandomBytes(AES_KEY_BYTES);
  return { key, wrappedKey: await wrapKey(ports, key, password) };
}

/** Streams a whole backup to `sink`. A null `password` leaves it unencrypted. */
export async function writeBackup(
  ports: FormatPorts,
  sink: ByteSink,
  password: string | null,
  { manifest, records }: BackupContent,
): Promise<void> {
  const { key, wrappedKey } = await createKey(ports, password);
  const header = encodeHeader(ports, { backupId: createRandomId(ports.crypto), wrappedKey });
  await sink(header.bytes);

  const writer = new ChunkWriter(createChunkSealer(ports.crypto, header.hash, key), sink);
  async function writeRecord({ metadata, body }: BackupRecord<Manifest | ContentMetadata>) {
    const json = ports.encoding.encodeUtf8(JSON.stringify(metadata));
    for (const bytes of [encodeUint32(json.length), encodeUint32(body.length), json, body]) {
      await writer.writeBytes(bytes);
    }
  }
  await writeRecord({ metadata: manifest, body: new Uint8Array(0) });
  for await (const record of records) await writeRecord(record);
  await writer.close();
}
