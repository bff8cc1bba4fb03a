import { Buffer } from 'node:buffer';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
export const PNG_BYTES = new Uint8Array(Buffer.from(PNG_BASE64, 'base64'));
export const PNG_DATA_URI = `data:image/png;base64,${PNG_BASE64}`;

/** Returns a PNG of `sizeBytes`, whose trailing bytes all have `fillValue`. */
export function buildPng(sizeBytes: number, fillValue = 0): Uint8Array {
  const bytes = new Uint8Array(sizeBytes).fill(fillValue);
  bytes.set(PNG_BYTES);
  return bytes;
}
