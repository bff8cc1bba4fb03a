import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

import type { Encoding } from '../../core/ports/encoding';

// These two functions are native calls, whereas the methods of quick-crypto's Buffer loop in
// JavaScript. bufferToString must not decode UTF-8: it stops silently at the first invalid byte.
export function convertToText(bytes: Uint8Array, encoding: 'base64' | 'hex' | 'latin1'): string {
  const { buffer, byteOffset, length } = bytes;
  return bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + length);
}

function convertToBytes(text: string, encoding: 'base64' | 'latin1' | 'utf8'): Uint8Array {
  return new Uint8Array(stringToBuffer(text, encoding));
}

export const nativeEncoding: Encoding = {
  decodeLatin1: (bytes) => convertToText(bytes, 'latin1'),
  encodeLatin1: (text) => convertToBytes(text, 'latin1'),
  decodeBase64: (text) => convertToBytes(text, 'base64'),
  encodeBase64: (bytes) => convertToText(bytes, 'base64'),
  encodeUtf8: (text) => convertToBytes(text, 'utf8'),
};
