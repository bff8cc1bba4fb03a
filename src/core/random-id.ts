import { toHex } from '@exodus/bytes/hex.js';

import type { Crypto } from './ports/crypto';

const ID_BYTES = 16;

export function createRandomId(crypto: Crypto): string {
  return toHex(crypto.getRandomBytes(ID_BYTES));
}
