import { ArchiveError } from '../errors/archive-error';
import type { Ports } from '../ports/ports';
import type { Database } from '../ports/database';
import type { FileSystem } from '../ports/file-system';
import { FileStore } from './file-store';
import { getSchemaVersion, migrateDatabase } from './migrations';

/** One directory that holds a database and the files that its rows point to. */
export interface Store {
  directory: string;
  database: Database;
  files: FileStore;
}

export interface StoreKeys {
  databaseKey: Uint8Array;
  fileKey: Uint8Array;
}

export interface StoreLocation {
  directory: string;
  /** Null for a plaintext store. */
  keys: StoreKeys | null;
}

function getFilesDirectory(storeDirectory: string): string {
  return `${storeDirectory}/files`;
}

export async function hasStoredFiles(
  fileSystem: FileSystem,
  storeDirectory: string,
): Promise<boolean> {
  return (await fileSystem.listDirectory(getFilesDirectory(storeDirectory))).length > 0;
}

export function getDatabasePath(storeDirectory: string): string {
  return `${storeDirectory}/archive.db`;
}

/** Opens or creates the store in `directory`. `keys` is null for a plaintext store. */
export async function openStore(
  ports: Ports,
  directory: string,
  keys: StoreKeys | null,
): Promise<Store> {
  const { fileSystem, databaseDriver } = ports;
  const filesDirectory = getFilesDirectory(directory);
  const databasePath = getDatabasePath(directory);

  // An empty database beside existing files would present the archive as empty.
  const hasFiles = await hasStoredFiles(fileSystem, directory);
  const missingDatabaseError = new ArchiveError(
    'databaseMissing',
    `${databasePath} is missing or empty while ${filesDirectory} has entries`,
  );
  if (hasFiles && !(await fileSystem.getFileSize(databasePath))) throw missingDatabaseError;

  await fileSystem.createDirectory(filesDirectory);
  const database = await databaseDriver.open(databasePath, keys?.databaseKey ?? null);
  try {
    if (hasFiles && (await getSchemaVersion(database)) === 0) throw missingDatabaseError;
    // Without this, the text of deleted mail stays in free pages.
    await database.query('PRAGMA secure_delete = ON');
    // With the default of 2 MB, an import reads and decrypts four times as many pages.
    await database.query('PRAGMA cache_size = -8000');
    await migrateDatabase(database);
    await fileSystem.fsyncPaths([directory, fileSystem.dataDirectory]);
  } catch (error) {
    await database.close();
    throw error;
  }
  return {
    directory,
    database,
    files: new FileStore(ports, filesDirectory, keys?.fileKey ?? null),
  };
}

export async function closeStore({ database, files }: Store): Promise<void> {
  try {
    await database.close();
  } finally {
    files.discardKey();
  }
}

export async function withStore<Result>(
  ports: Ports,
  { directory, keys }: StoreLocation,
  task: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(ports, directory, keys);
  try {
    return await task(store);
  } finally {
    await closeStore(store);
  }
}
