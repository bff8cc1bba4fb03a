export const AES_KEY_BYTES = 32;
export const GCM_NONCE_BYTES = 12;
export const GCM_TAG_BYTES = 16;

export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashSha256(bytes: Uint8Array): string;
  computeHmacSha256(key: Uint8Array, bytes: Uint8Array): Uint8Array;
  /** Derives `AES_KEY_BYTES` bytes with PBKDF2-SHA256, off the JavaScript thread. */
  derivePbkdf2Key(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
  ): Promise<Uint8Array>;
  /** Returns the AES-256-GCM ciphertext followed by the `GCM_TAG_BYTES` tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Uint8Array;
  /** Inverse of `encryptAesGcm`. Throws if authentication fails. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Uint8Array;
}
