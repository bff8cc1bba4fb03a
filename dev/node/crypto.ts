import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  pbkdf2,
  randomBytes,
} from 'node:crypto';
import { promisify } from 'node:util';

import { concatenateBytes } from '../../src/core/bytes';
import { AES_KEY_BYTES, GCM_TAG_BYTES, type Crypto } from '../../src/core/ports/crypto';
import { toUint8Array } from './encoding';

export const nodeCrypto: Crypto = {
  getRandomBytes: (byteCount) => toUint8Array(randomBytes(byteCount)),
  hashSha256: (bytes) => hash('sha256', bytes, 'hex'),
  computeHmacSha256: (key, bytes) => toUint8Array(createHmac('sha256', key).update(bytes).digest()),

  async derivePbkdf2Key(password, salt, iterationCount) {
    return toUint8Array(
      await promisify(pbkdf2)(password, salt, iterationCount, AES_KEY_BYTES, 'sha256'),
    );
  },

  encryptAesGcm(plaintext, { key, nonce, associatedData }) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: GCM_TAG_BYTES });
    decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-GCM_TAG_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(0, -GCM_TAG_BYTES));
    decipher.final();
    return toUint8Array(plaintext);
  },
};
