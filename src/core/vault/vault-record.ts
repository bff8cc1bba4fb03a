import Joi from 'joi';

import { ArchiveError } from '../errors/archive-error';
import { parseJson } from '../parse-json';
import type { Ports } from '../ports';
import { wrappedKeySchema, type WrappedKey } from './key-wrapping';

const FORMAT_VERSION = 1;
const RECORD_NAME_PATTERN = /^vault-(\d{1,9})\.json$/;
export const STORE_NAME_PATTERN = /^store-[0-9a-f]{32}$/;

export interface VaultEncryption {
  wrappedKey: WrappedKey;
  /** Identifies the data key, which biometric unlock supplies without a password. */
  verifier: string;
}

/** Says which store is the archive, and how to get its key. */
export interface VaultRecord {
  /** A directory name under the data directory. */
  storeName: string;
  encryption: VaultEncryption | null;
}

interface RecordFile {
  formatVersion: number;
  record: VaultRecord;
  /** Tells a damaged record from a wrong password. */
  checksum: string;
}

const versionSchema = Joi.object<Pick<RecordFile, 'formatVersion'>>({
  formatVersion: Joi.number().required(),
}).unknown();

const recordFileSchema = Joi.object<RecordFile>({
  formatVersion: Joi.valid(FORMAT_VERSION),
  record: Joi.object({
    storeName: Joi.string().pattern(STORE_NAME_PATTERN),
    encryption: Joi.object({ wrappedKey: wrappedKeySchema, verifier: Joi.string() }).allow(null),
  }),
  checksum: Joi.string(),
}).prefs({ presence: 'required' });

function computeChecksum({ crypto, encoding }: Ports, record: VaultRecord): string {
  return crypto.hashSha256(encoding.encodeUtf8(JSON.stringify(record)));
}

function getRecordPath({ fileSystem }: Ports, sequenceNumber: number): string {
  return `${fileSystem.dataDirectory}/vault-${sequenceNumber}.json`;
}

/** Returns the highest number first. */
async function listSequenceNumbers({ fileSystem }: Ports): Promise<number[]> {
  const names = await fileSystem.listDirectory(fileSystem.dataDirectory);
  return names
    .flatMap((name) => RECORD_NAME_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((left, right) => right - left);
}

/** Returns null if the file is incomplete or damaged. A failure to read it is thrown. */
async function readRecordFile(ports: Ports, path: string): Promise<VaultRecord | null> {
  const text = ports.encoding.decodeLatin1(await ports.fileSystem.readFile(path));
  const formatVersion = parseJson(text, versionSchema)?.formatVersion ?? 0;
  if (formatVersion > FORMAT_VERSION) {
    throw new ArchiveError(
      'newerArchiveVersion',
      `formatVersion ${formatVersion} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
  const file = parseJson(text, recordFileSchema);
  return file && file.checksum === computeChecksum(ports, file.record) ? file.record : null;
}

async function findCurrentRecord(ports: Ports) {
  const paths = (await listSequenceNumbers(ports)).map((number) => getRecordPath(ports, number));
  for (const path of paths) {
    const record = await readRecordFile(ports, path);
    if (record) return { record, path, otherPaths: paths.filter((other) => other !== path) };
  }
  return null;
}

/** Returns the valid record with the highest number, or null if there is none. */
export async function readVaultRecord(ports: Ports): Promise<VaultRecord | null> {
  return (await findCurrentRecord(ports))?.record ?? null;
}

/** Makes `record` current. It goes to a new file, because an overwriting move is not atomic. */
export async function writeVaultRecord(ports: Ports, record: VaultRecord): Promise<void> {
  const { fileSystem, encoding } = ports;
  const [highestNumber = 0] = await listSequenceNumbers(ports);
  const path = getRecordPath(ports, highestNumber + 1);
  const file = { formatVersion: FORMAT_VERSION, record, checksum: computeChecksum(ports, record) };
  try {
    await fileSystem.writeFile(path, encoding.encodeUtf8(`${JSON.stringify(file, null, 2)}\n`));
    await fileSystem.fsyncPaths([path, fileSystem.dataDirectory]);
    if ((await readRecordFile(ports, path)) === null) throw new Error('The record is invalid');
  } catch (cause) {
    await fileSystem.remove(path);
    throw new ArchiveError('writeFailed', `Cannot write the vault record ${path}`, { cause });
  }
}

/** Durably leaves only the current record. */
export async function removeObsoleteRecords(ports: Ports): Promise<void> {
  const { fileSystem } = ports;
  const current = await findCurrentRecord(ports);
  if (current === null || current.otherPaths.length === 0) return;
  // A killed process may have written the current record without flushing it.
  await fileSystem.fsyncPaths([current.path, fileSystem.dataDirectory]);
  for (const path of current.otherPaths) {
    await fileSystem.remove(path);
  }
  await fileSystem.fsyncPaths([fileSystem.dataDirectory]);
}
