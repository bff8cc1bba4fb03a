import { createDecipheriv, createHash, createHmac, pbkdf2Sync } from 'node:crypto';

// Follows docs/backup-format.md and imports nothing from the app, which proves the page complete.

const CHUNK_BYTES = 262_144 + 16;

function decryptAesGcm(key, nonce, associatedData, bytes) {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAAD(associatedData).setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(0, -16)), decipher.final()]);
}

function unwrapKey({ iterationCount, salt, nonce, ciphertext }, password) {
  const fromHex = (text) => Buffer.from(text, 'hex');
  const normalizedPassword = password
    .normalize('NFKC')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"');
  const key = pbkdf2Sync(normalizedPassword, fromHex(salt), iterationCount, 32, 'sha256');
  const associatedData = Buffer.from('email-archive wrapped key');
  return decryptAesGcm(key, fromHex(nonce), associatedData, fromHex(ciphertext));
}

function checkPlainChunk(headerHash, nonce, chunk) {
  const payload = chunk.subarray(0, -16);
  const tag = createHmac('sha256', Buffer.concat([headerHash, nonce]))
    .update(payload)
    .digest();
  if (!tag.subarray(0, 16).equals(chunk.subarray(-16))) throw new Error('The tag does not match');
  return payload;
}

function readPayloads(file, password) {
  const hashOffset = 26 + file.readUInt32BE(22);
  const headerHash = createHash('sha256').update(file.subarray(0, hashOffset)).digest();
  const { wrappedKey } = JSON.parse(file.toString('utf8', 26, hashOffset));
  const key = wrappedKey && unwrapKey(wrappedKey, password);

  const payloads = [];
  for (let offset = hashOffset + 32; offset < file.length; offset += CHUNK_BYTES) {
    const chunk = file.subarray(offset, offset + CHUNK_BYTES);
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(payloads.length, 7);
    nonce[11] = Number(offset + CHUNK_BYTES >= file.length);
    payloads.push(
      key
        ? decryptAesGcm(key, nonce, headerHash, chunk)
        : checkPlainChunk(headerHash, nonce, chunk),
    );
  }
  return Buffer.concat(payloads);
}

/** Returns each record of the Buffer `file` as its metadata with a `body`. */
export function recoverRecords(file, password) {
  const stream = readPayloads(file, password);
  const records = [];
  for (let offset = 0; offset < stream.length;) {
    const bodyOffset = offset + 8 + stream.readUInt32BE(offset);
    const endOffset = bodyOffset + stream.readUInt32BE(offset + 4);
    const metadata = JSON.parse(stream.toString('utf8', offset + 8, bodyOffset));
    records.push({ ...metadata, body: stream.subarray(bodyOffset, endOffset) });
    offset = endOffset;
  }
  return records;
}
