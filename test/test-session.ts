import fs from 'node:fs';
import { join } from 'node:path';

import { nodeCrypto } from '../dev/node/crypto';
import { DEFAULT_SETTINGS } from '../src/core/archive/settings';
import { queryColumn } from '../src/core/storage/sql';
import { Session } from '../src/core/vault/session';
import { createManualClock } from './manual-clock';
import { createTestPorts, listMessages } from './test-archive';

export const PASSWORD = 'correct horse';

const sessions = new Set<Session>();

afterEach(async () => {
  await Promise.allSettled([...sessions].map((session) => session.close()));
  sessions.clear();
});

/** Test ports with a manual clock, whose key derivation runs one iteration to save time. */
export function createVaultPorts(overrides = {}) {
  const crypto = {
    ...nodeCrypto,
    derivePbkdf2Key: (password, salt) => nodeCrypto.derivePbkdf2Key(password, salt, 1),
  };
  return createTestPorts({ crypto, clock: createManualClock(), ...overrides });
}

/** The session is closed after the current test. */
export async function startTestSession(ports) {
  const session = new Session(ports, DEFAULT_SETTINGS);
  sessions.add(session);
  await session.start();
  return session;
}

/** Leaves a closed archive that is encrypted with `PASSWORD`. Returns the result of `seed`. */
export async function createEncryptedArchive(ports, seed = async (_archive) => undefined) {
  const session = await startTestSession(ports);
  const seedResult = await seed(session.getArchive());
  await session.enableEncryption(PASSWORD);
  await session.close();
  return seedResult;
}

/** Returns every row of every table, and the verified bytes of every message and image. */
export async function readArchiveContent(archive) {
  const { database, files } = archive;
  const tableNames = await queryColumn(
    database,
    "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type <> 'shadow' AND name <> 'sqlite_schema'",
  );
  const tables = {};
  for (const name of tableNames) tables[name] = await database.query(`SELECT * FROM ${name}`);
  const images = await database.query(
    'SELECT file_id AS fileId, raw_hash AS rawHash FROM remote_images',
  );
  const storedFiles = [...(await listMessages(archive)), ...images];
  const contents = await Promise.all(storedFiles.map((file) => files.readFile(file)));
  return { tables, contents: contents.map((bytes) => Buffer.from(bytes).toString('latin1')) };
}

/** Returns the content of every file under the data and cache directories, keyed by its path. */
export function readAllFiles({ fileSystem }) {
  const entries = [fileSystem.dataDirectory, fileSystem.cacheDirectory]
    .filter((directory) => fs.existsSync(directory))
    .flatMap((directory) => fs.readdirSync(directory, { recursive: true, withFileTypes: true }));
  return Object.fromEntries(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .map((path) => [path, fs.readFileSync(path, 'latin1')]),
  );
}

/** Returns those of `words` that occur in any file or path, ignoring case. */
export function findWordsOnDisk(ports, words) {
  const text = Object.entries(readAllFiles(ports)).join().toLowerCase();
  return words.filter((word) => text.includes(word.toLowerCase()));
}

/** Returns the paths of the vault record files, lowest number first. */
export function listRecordPaths(ports) {
  return listDataEntries(ports, 'vault-')
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }))
    .map((name) => join(ports.fileSystem.dataDirectory, name));
}

/** Returns the names in the data directory that start with `prefix`. */
export function listDataEntries({ fileSystem }, prefix) {
  return fs.readdirSync(fileSystem.dataDirectory).filter((name) => name.startsWith(prefix));
}
