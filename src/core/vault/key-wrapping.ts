import { fromHex, toHex } from '@exodus/bytes/hex.js';
import Joi from 'joi';

import { ArchiveError } from '../errors/archive-error';
import type { Ports } from '../ports/ports';
import { AES_KEY_BYTES, GCM_NONCE_BYTES, GCM_TAG_BYTES } from '../ports/crypto';
import { assertNewPassword, normalizePassword } from './password';

const ITERATION_COUNT = 310_000;
/** Bounds the time that a record from an untrusted file can cost. */
const MAX_ITERATION_COUNT = 10_000_000;
const SALT_BYTES = 16;
const ASSOCIATED_DATA = 'email-archive wrapped key';

type KeyPorts = Pick<Ports, 'crypto' | 'encoding'>;

/** A key that is encrypted under a password. The strings are hexadecimal. */
export interface WrappedKey {
  iterationCount: number;
  salt: string;
  nonce: string;
  /** Includes the tag. */
  ciphertext: string;
}

function createHexSchema(byteCount: number) {
  return Joi.string()
    .hex()
    .length(2 * byteCount)
    .required();
}

export const wrappedKeySchema = Joi.object<WrappedKey>({
  iterationCount: Joi.number().strict().integer().min(1).max(MAX_ITERATION_COUNT).required(),
  salt: createHexSchema(SALT_BYTES),
  nonce: createHexSchema(GCM_NONCE_BYTES),
  ciphertext: createHexSchema(AES_KEY_BYTES + GCM_TAG_BYTES),
});

async function deriveCipherParameters(
  { crypto, encoding }: KeyPorts,
  password: string,
  { iterationCount, salt, nonce }: Omit<WrappedKey, 'ciphertext'>,
) {
  const passwordBytes = encoding.encodeUtf8(normalizePassword(password));
  return {
    key: await crypto.derivePbkdf2Key(passwordBytes, fromHex(salt), iterationCount),
    nonce: fromHex(nonce),
    associatedData: encoding.encodeUtf8(ASSOCIATED_DATA),
  };
}

/** `key` has `AES_KEY_BYTES` bytes. `password` must satisfy `newPasswordSchema`. */
export async function wrapKey(
  ports: KeyPorts,
  key: Uint8Array,
  password: string,
): Promise<WrappedKey> {
  assertNewPassword(password);
  const header = {
    iterationCount: ITERATION_COUNT,
    salt: toHex(ports.crypto.getRandomBytes(SALT_BYTES)),
    nonce: toHex(ports.crypto.getRandomBytes(GCM_NONCE_BYTES)),
  };
  const parameters = await deriveCipherParameters(ports, password, header);
  return { ...header, ciphertext: toHex(ports.crypto.encryptAesGcm(key, parameters)) };
}

/** Throws `incorrectPassword` if the tag does not authenticate. */
export async function unwrapKey(
  ports: KeyPorts,
  wrappedKey: WrappedKey,
  password: string,
): Promise<Uint8Array> {
  const parameters = await deriveCipherParameters(ports, password, wrappedKey);
  try {
    return ports.crypto.decryptAesGcm(fromHex(wrappedKey.ciphertext), parameters);
  } catch (cause) {
    throw new ArchiveError('incorrectPassword', 'password does not unwrap the key', { cause });
  }
}

/** Derives an independent key for each `purpose`, so that no key serves two ciphers. */
export function deriveSubkey(
  { crypto, encoding }: KeyPorts,
  dataKey: Uint8Array,
  purpose: string,
): Uint8Array {
  return crypto.computeHmacSha256(dataKey, encoding.encodeUtf8(`email-archive ${purpose}`));
}
