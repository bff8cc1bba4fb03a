import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { AES_KEY_BYTES, type Crypto } from '../../../src/core/ports/crypto';
import type { Encoding } from '../../../src/core/ports/encoding';
import { createSystemClock } from '../../../src/core/ports/system-clock';

// These ports have synchronous methods, so they cannot be forwarded to the host.

// Browsers delay a nested setTimeout by 4 ms, and by a second in a hidden tab.
function waitForMessageTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export const browserClock = createSystemClock(waitForMessageTask);

export const browserCrypto: Crypto = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  hashSha256: (bytes) => bytesToHex(sha256(bytes)),
  computeHmacSha256: (key, bytes) => hmac(sha256, key, bytes),

  async derivePbkdf2Key(password, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', password.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, AES_KEY_BYTES * 8));
  },

  encryptAesGcm: (plaintext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: (ciphertext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
};

export const browserEncoding: Encoding = {
  decodeLatin1: (bytes) => isomorphicDecode(bytes),
  encodeLatin1: (text) => isomorphicEncode(text),
  decodeBase64: (text) => isomorphicEncode(atob(text)),
  encodeBase64: (bytes) => btoa(isomorphicDecode(bytes)),
  encodeUtf8: (text) => new TextEncoder().encode(text),
};
