import type { Encoding } from '../../src/core/ports/encoding';

/** Buffer overrides `indexOf` and `slice`; the core must see the phone's plain Uint8Array. */
export function toUint8Array(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export const nodeEncoding: Encoding = {
  decodeLatin1: (bytes) => toBuffer(bytes).toString('latin1'),
  encodeLatin1: (text) => toUint8Array(Buffer.from(text, 'latin1')),
  decodeBase64: (text) => toUint8Array(Buffer.from(text, 'base64')),
  encodeBase64: (bytes) => toBuffer(bytes).toString('base64'),
  encodeUtf8: (text) => toUint8Array(Buffer.from(text, 'utf8')),
};
