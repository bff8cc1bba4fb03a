import type { Encoding } from '../ports/encoding';

const SIGNATURES: [mimeType: string, signature: RegExp][] = [
  ['image/png', /^\x89PNG/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/bmp', /^BM/],
  ['image/avif', /^[^]{4}ftypavif/],
  ['image/heic', /^[^]{4}ftyphei[cx]/],
];
const SIGNATURE_LENGTH = 12;

/**
 * Returns the MIME type of a raster image, or null for any other content. The bytes decide, because
 * mailers and web servers mislabel images, and servers send error pages with status 200.
 */
export function detectImageType(bytes: Uint8Array): string | null {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  return SIGNATURES.find(([, signature]) => signature.test(prefix))?.[0] ?? null;
}

/** Returns null if `bytes` is not a raster image. */
export function toImageDataUri(bytes: Uint8Array, encoding: Encoding): string | null {
  const mimeType = detectImageType(bytes);
  return mimeType && `data:${mimeType};base64,${encoding.encodeBase64(bytes)}`;
}
