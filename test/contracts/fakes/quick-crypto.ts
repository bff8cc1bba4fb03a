import { Buffer } from 'node:buffer';
import * as crypto from 'node:crypto';

// quick-crypto mirrors node:crypto, including its Buffer results and its acceptance of short tags.
export const { createCipheriv, createDecipheriv, createHash, createHmac, pbkdf2, randomBytes } =
  crypto;
export { Buffer };

export function bufferToString(buffer, encoding, start, end) {
  if (ArrayBuffer.isView(buffer)) {
    throw new TypeError('bufferToString takes an ArrayBuffer, not a view');
  }
  const text = Buffer.from(buffer).toString(encoding, start, end);
  // Hermes stops at the first invalid UTF-8 sequence.
  return encoding === 'utf8' ? text.split('\uFFFD')[0] : text;
}

export function stringToBuffer(text, encoding) {
  return new Uint8Array(Buffer.from(text, encoding)).buffer;
}
