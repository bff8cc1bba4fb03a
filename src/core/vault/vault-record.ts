import Joi from 'joi';

import { ArchiveError } from '../errors/archive-error';
import { parseJson } from '../parse-json';
import type { Ports } from '../ports/ports';
import { wrappedKeySchema, type WrappedKey } from './key-wrapping';

const FORMAT_VERSION = 1;
/** An encrypted archive is lost with its record, so each record is stored in this many files. */
const COPY_COUNT = 2;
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

/** Every format version has these fields. Only the content of `record` depends on the version. */
interface RecordFile {
  formatVersion: number;
  record: unknown;
  /** Tells a damaged file from a wrong password and from a newer version. */
  checksum: string;
}

const recordFileSchema = Joi.object<RecordFile>({
  formatVersion: Joi.number(),
  record: Joi.any(),
  checksum: Joi.string(),
}).prefs({ presence: 'required' });

const recordSchema = Joi.object<VaultRecord>({
  storeName: Joi.string().pattern(STORE_NAME_PATTERN),
  encryption: Joi.object({ wrappedKey: wrappedKeySchema, verifier: Joi.string() }).allow(null),
}).prefs({ presence: 'required' });

function computeChecksum(
  { crypto, encoding }: Ports,
  { formatVersion, record }: Omit<RecordFile, 'checksum'>,
): string {
  return crypto.hashSha256(encoding.encodeUtf8(JSON.stringify({ formatVersion, record })));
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
async function readRecordFile(ports: Ports, path: string): Promise<RecordFile | null> {
  const text = ports.encoding.decodeLatin1(await ports.fileSystem.readFile(path));
  const file = parseJson(text, recordFileSchema);
  return file && file.checksum === computeChecksum(ports, file) ? file : null;
}

/** Throws a read failure if the unreadable files could hold every copy of the current record. */
async function readIntactFiles(ports: Ports, paths: readonly string[]) {
  const files: (RecordFile & { path: string })[] = [];
  const readErrors: unknown[] = [];
  for (const path of paths) {
    try {
      const file = await readRecordFile(ports, path);
      if (file) files.push({ ...file, path });
    } catch (error) {
      readErrors.push(error);
    }
  }
  const toleratedErrorCount = files.length > 0 ? COPY_COUNT - 1 : 0;
  if (readErrors.length > toleratedErrorCount) throw readErrors[0];
  return files;
}

function parseRecord({ formatVersion, record }: RecordFile): VaultRecord {
  if (formatVersion > FORMAT_VERSION) {
    throw new ArchiveError(
      'newerArchiveVersion',
      `formatVersion ${formatVersion} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
  const result = recordSchema.validate(record);
  if (result.error) throw new ArchiveError('vaultDamaged', 'record does not match its schema');
  return result.value;
}

async function findCurrentRecord(ports: Ports) {
  const paths = (await listSequenceNumbers(ports)).map((number) => getRecordPath(ports, number));
  const files = await readIntactFiles(ports, paths);
  const [currentFile] = files;
  if (currentFile === undefined) return null;
  const copyPaths = files
    .filter(({ checksum }) => checksum === currentFile.checksum)
    .slice(0, COPY_COUNT)
    .map(({ path }) => path);
  const otherPaths = paths.filter((path) => !copyPaths.includes(path));
  return { record: parseRecord(currentFile), copyPaths, otherPaths };
}

/** Returns the intact record with the highest number, or null if there is none. */
export async function readVaultRecord(ports: Ports): Promise<VaultRecord | null> {
  return (await findCurrentRecord(ports))?.record ?? null;
}

/**
 * Makes `record` current. It goes to new files, because an overwriting move is not atomic. Resolves
 * only once every copy is durable, so that damage to one file cannot restore the previous record.
 */
export async function writeVaultRecord(ports: Ports, record: VaultRecord): Promise<void> {
  const { fileSystem, encoding } = ports;
  const [highestNumber = 0] = await listSequenceNumbers(ports);
  const paths = Array.from({ length: COPY_COUNT }, (_item, index) =>
    getRecordPath(ports, highestNumber + 1 + index),
  );
  const content = { formatVersion: FORMAT_VERSION, record };
  const file = { ...content, checksum: computeChecksum(ports, content) };
  const bytes = encoding.encodeUtf8(`${JSON.stringify(file, null, 2)}\n`);
  try {
    for (const path of paths) await fileSystem.writeFile(path, bytes);
    await fileSystem.fsyncPaths([...paths, fileSystem.dataDirectory]);
    for (const path of paths) {
      if ((await readRecordFile(ports, path)) === null) throw new Error(`${path} is invalid`);
    }
  } catch (cause) {
    // A power loss must not bring back a change that was reported as failed.
    for (const path of paths) await fileSystem.remove(path);
    await Promise.allSettled([fileSystem.fsyncPaths([fileSystem.dataDirectory])]);
    throw new ArchiveError('writeFailed', `Cannot write the vault record to ${paths.join()}`, {
      cause,
    });
  }
}

/** Writes the current record again if one of its copies is missing, damaged or unreadable. */
export async function repairVaultRecord(ports: Ports): Promise<void> {
  const current = await findCurrentRecord(ports);
  if (current === null || current.copyPaths.length === COPY_COUNT) return;
  // A full disk must not prevent opening the archive. The next start tries again.
  await Promise.allSettled([writeVaultRecord(ports, current.record)]);
}

/** Durably leaves only the copies of the current record. */
export async function removeObsoleteRecords(ports: Ports): Promise<void> {
  const { fileSystem } = ports;
  const current = await findCurrentRecord(ports);
  if (current === null || current.otherPaths.length === 0) return;
  // A killed process may have written the current record without flushing it.
  await fileSystem.fsyncPaths([...current.copyPaths, fileSystem.dataDirectory]);
  for (const path of current.otherPaths) {
    await fileSystem.remove(path);
  }
  await fileSystem.fsyncPaths([fileSystem.dataDirectory]);
}

export async function removeAllRecords(ports: Ports): Promise<void> {
  for (const sequenceNumber of await listSequenceNumbers(ports)) {
    await ports.fileSystem.remove(getRecordPath(ports, sequenceNumber));
  }
}
