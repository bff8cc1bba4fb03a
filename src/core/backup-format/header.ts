import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import Joi from 'joi';

import { concatenateBytes } from '../bytes';
import { ArchiveError } from '../errors/archive-error';
import { readExactRange, type ByteSource } from '../mbox/byte-source';
import { parseJson } from '../parse-json';
import type { Ports } from '../ports/ports';
import { wrappedKeySchema, type WrappedKey } from '../vault/key-wrapping';
import { throwDamage } from './damage';
import { decodeUint32, encodeUint32, UINT32_BYTES } from './integers';

const MAGIC = 'EMAILARCHIVEBACKUP';
const FORMAT_VERSION = 1;
const VERSION_OFFSET = MAGIC.length;
const LENGTH_OFFSET = VERSION_OFFSET + UINT32_BYTES;
const FIELDS_OFFSET = LENGTH_OFFSET + UINT32_BYTES;
const MAX_FIELDS_BYTES = 1024;
const HASH_BYTES = 32;

export type FormatPorts = Pick<Ports, 'crypto' | 'encoding'>;

interface HeaderFields {
  /** Random, so that a chunk of one backup is invalid in every other. */
  backupId: string;
  /** Null if the backup has no password. */
  wrappedKey: WrappedKey | null;
}

interface BackupHeader extends HeaderFields {
  /** The SHA-256 that ends the header. Every chunk authenticates it. */
  hash: Uint8Array;
  sizeBytes: number;
}

const fieldsSchema = Joi.object<HeaderFields>({
  backupId: Joi.string().required(),
  wrappedKey: wrappedKeySchema.allow(null).required(),
});

export function encodeHeader({ crypto, encoding }: FormatPorts, fields: HeaderFields) {
  const json = encoding.encodeUtf8(JSON.stringify(fields));
  const hashedBytes = concatenateBytes([
    encoding.encodeLatin1(MAGIC),
    encodeUint32(FORMAT_VERSION),
    encodeUint32(json.length),
    json,
  ]);
  const hash = fromHex(crypto.hashSha256(hashedBytes));
  return { hash, bytes: concatenateBytes([hashedBytes, hash]) };
}

/** Throws `notABackup`, `newerBackupVersion`, `backupDamaged` or `importFileUnreadable`. */
export async function readHeader(ports: FormatPorts, source: ByteSource): Promise<BackupHeader> {
  const maxHeaderBytes = FIELDS_OFFSET + MAX_FIELDS_BYTES + HASH_BYTES;
  const bytes = await readExactRange(source, 0, Math.min(source.sizeBytes, maxHeaderBytes));
  if (!MAGIC.startsWith(ports.encoding.decodeLatin1(bytes.subarray(0, MAGIC.length)))) {
    throw new ArchiveError('notABackup', `The file does not start with ${MAGIC}`);
  }
  if (bytes.length < FIELDS_OFFSET) throwDamage(`sizeBytes ${bytes.length} holds no header`);

  const version = decodeUint32(bytes, VERSION_OFFSET);
  if (version > FORMAT_VERSION) {
    throw new ArchiveError('newerBackupVersion', `version ${version} exceeds ${FORMAT_VERSION}`);
  }

  // Without this check, a damaged wrappedKey would be reported as an incorrect password.
  const hashOffset = FIELDS_OFFSET + decodeUint32(bytes, LENGTH_OFFSET);
  const hash = bytes.subarray(hashOffset, hashOffset + HASH_BYTES);
  if (toHex(hash) !== ports.crypto.hashSha256(bytes.subarray(0, hashOffset))) {
    throwDamage(`The header does not match the hash at offset ${hashOffset}`);
  }

  const json = utf8toStringLoose(bytes.subarray(FIELDS_OFFSET, hashOffset));
  const fields = parseJson(json, fieldsSchema) ?? throwDamage('The header fields are invalid');
  return { ...fields, hash, sizeBytes: hashOffset + HASH_BYTES };
}
