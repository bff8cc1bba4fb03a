import {
  Buffer as CryptoBuffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto';

import { concatenateBytes } from '../../core/bytes';
import { AES_KEY_BYTES, GCM_TAG_BYTES, type Crypto } from '../../core/ports/crypto';

/** quick-crypto's Buffer overrides `slice` and `indexOf`; the core expects a plain Uint8Array. */
function toUint8Array(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export const nativeCrypto: Crypto = {
  getRandomBytes: (byteCount) => toUint8Array(randomBytes(byteCount)),
  hashSha256: (bytes) => createHash('sha256').update(bytes).digest('hex'),
  computeHmacSha256: (key, bytes) => toUint8Array(createHmac('sha256', key).update(bytes).digest()),

  derivePbkdf2Key: (password, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterationCount, AES_KEY_BYTES, 'sha256', (error, key) => {
        if (key === undefined) {
          reject(new Error('PBKDF2 returned no key', { cause: error }));
        } else {
          resolve(toUint8Array(key));
        }
      });
    }),

  encryptAesGcm(plaintext, { key, nonce, associatedData }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(CryptoBuffer.from(associatedData));
    return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
    // quick-crypto accepts a tag as short as one byte, which authenticates almost nothing.
    if (ciphertext.length < GCM_TAG_BYTES) {
      throw new Error(`Ciphertext length ${ciphertext.length} is below ${GCM_TAG_BYTES}`);
    }
    const decipher = createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(CryptoBuffer.from(associatedData));
    decipher.setAuthTag(CryptoBuffer.from(ciphertext.subarray(-GCM_TAG_BYTES)));
    const plaintext = decipher.update(ciphertext.subarray(0, -GCM_TAG_BYTES));
    decipher.final();
    return toUint8Array(plaintext);
  },
};
