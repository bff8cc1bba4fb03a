import { toHex } from '@exodus/bytes/hex.js';

import { concatenateBytes } from '../bytes';
import { GCM_NONCE_BYTES, GCM_TAG_BYTES, type Crypto } from '../ports/crypto';
import { throwDamage } from './damage';
import { encodeUint32, UINT32_BYTES } from './integers';

/** The payload of every chunk but the last. */
export const CHUNK_PAYLOAD_BYTES = 256 * 1024;
export const CHUNK_TAG_BYTES = GCM_TAG_BYTES;

interface ChunkPosition {
  index: number;
  isLast: boolean;
}

/** Binds a payload to its backup and position, which exposes reordering and truncation. */
export interface ChunkSealer {
  /** Returns `CHUNK_TAG_BYTES` more bytes than `payload` has. */
  sealChunk(payload: Uint8Array, position: ChunkPosition): Uint8Array;
  /** Throws `backupDamaged` unless the tag matches. */
  openChunk(chunk: Uint8Array, position: ChunkPosition): Uint8Array;
}

/** A counter is a safe nonce because every backup has its own random key. */
function createNonce({ index, isLast }: ChunkPosition): Uint8Array {
  const nonce = new Uint8Array(GCM_NONCE_BYTES);
  nonce.set(encodeUint32(index), GCM_NONCE_BYTES - 1 - UINT32_BYTES);
  nonce[GCM_NONCE_BYTES - 1] = Number(isLast);
  return nonce;
}

function createEncryptingSealer(
  crypto: Crypto,
  headerHash: Uint8Array,
  key: Uint8Array,
): ChunkSealer {
  const createParameters = (position: ChunkPosition) => ({
    key,
    nonce: createNonce(position),
    associatedData: headerHash,
  });
  return {
    sealChunk: (payload, position) => crypto.encryptAesGcm(payload, createParameters(position)),
    openChunk(chunk, position) {
      try {
        return crypto.decryptAesGcm(chunk, createParameters(position));
      } catch (cause) {
        throwDamage(`The chunk at index ${position.index} does not authenticate`, cause);
      }
    },
  };
}

function createPlaintextSealer(crypto: Crypto, headerHash: Uint8Array): ChunkSealer {
  function computeTag(payload: Uint8Array, position: ChunkPosition): Uint8Array {
    const key = concatenateBytes([headerHash, createNonce(position)]);
    return crypto.computeHmacSha256(key, payload).subarray(0, CHUNK_TAG_BYTES);
  }
  return {
    sealChunk: (payload, position) => concatenateBytes([payload, computeTag(payload, position)]),
    openChunk(chunk, position) {
      const payload = chunk.subarray(0, -CHUNK_TAG_BYTES);
      if (toHex(chunk.subarray(-CHUNK_TAG_BYTES)) !== toHex(computeTag(payload, position))) {
        throwDamage(`The chunk at index ${position.index} does not match its tag`);
      }
      return payload;
    },
  };
}

/** `key` is null for a backup without a password. */
export function createChunkSealer(
  crypto: Crypto,
  headerHash: Uint8Array,
  key: Uint8Array | null,
): ChunkSealer {
  return key === null
    ? createPlaintextSealer(crypto, headerHash)
    : createEncryptingSealer(crypto, headerHash, key);
}
