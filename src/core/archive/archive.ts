import { ArchiveError } from '../errors/archive-error';
import { Listeners } from '../listeners';
import type { Ports } from '../ports/ports';
import type { Database } from '../ports/database';
import { removeQueuedFiles } from '../storage/file-maintenance';
import { closeStore, openStore, type Store, type StoreKeys } from '../storage/store';
import { createTimeSlicer } from '../time-slicer';
import { deriveStoreKeys } from '../vault/data-key';
import { getStoreDirectory, loadVault } from '../vault/vault';
import { isStorageLow } from './free-space';
import { recoverInterruptedRuns } from './runs/recovery';
import { RunManager } from './runs/run-manager';
import type { ArchiveSettings } from './settings';
import { removeTemporaryFiles } from './temporary-files';

/** An open archive: the first argument of every use case. */
export interface Archive extends Store {
  ports: Ports;
  settings: ArchiveSettings;
  runs: RunManager;
  /** The listener is called after each commit. Returns a function that unsubscribes. */
  subscribeToChanges: (listener: () => void) => () => void;
}

/** Notifies `listeners` after each commit, and reports a failed one as `writeFailed`. */
function observeCommits(database: Database, listeners: Listeners): Database {
  return {
    query: (sql, parameters) => database.query(sql, parameters),
    async executeBatch(statements) {
      await database.executeBatch(statements).catch((cause: unknown) => {
        throw new ArchiveError('writeFailed', `Cannot commit ${statements.length} statements`, {
          cause,
        });
      });
      listeners.notify();
    },
    close: () => database.close(),
  };
}

/** Even a reader needs space, for the shared-memory file of SQLite's WAL. */
async function openArchiveStore(
  ports: Ports,
  directory: string,
  keys: StoreKeys | null,
): Promise<Store> {
  try {
    return await openStore(ports, directory, keys);
  } catch (cause) {
    if (cause instanceof ArchiveError || !(await isStorageLow(ports.fileSystem))) throw cause;
    throw new ArchiveError('storageLow', `Cannot open the store in ${directory}`, { cause });
  }
}

/**
 * A full disk must not keep the user from reading mail. Every run repeats the recovery before it
 * starts, and removes the queued files when it ends.
 */
async function finishInterruptedWork({ clock, fileSystem }: Ports, store: Store): Promise<void> {
  try {
    await recoverInterruptedRuns(clock, store);
    await removeQueuedFiles(store, createTimeSlicer(clock));
  } catch (error) {
    if (!(await isStorageLow(fileSystem))) throw error;
  }
}

/** An encrypted archive needs its `dataKey`, which `Session` gets from the password. */
export async function openArchive(
  ports: Ports,
  settings: ArchiveSettings,
  dataKey: Uint8Array | null = null,
): Promise<Archive> {
  const { storeName, encryption } = await loadVault(ports);
  if (encryption !== null && dataKey === null) {
    throw new ArchiveError('passwordRequired', `${storeName} is encrypted and dataKey is null`);
  }
  await removeTemporaryFiles(ports.fileSystem);

  const directory = getStoreDirectory(ports, storeName);
  const keys = encryption && deriveStoreKeys(ports, dataKey);
  const { database, files } = await openArchiveStore(ports, directory, keys);
  const changeListeners = new Listeners();
  const store = { directory, database: observeCommits(database, changeListeners), files };
  try {
    await finishInterruptedWork(ports, store);
  } catch (error) {
    await closeStore(store);
    throw error;
  }
  return {
    ...store,
    ports,
    settings,
    runs: new RunManager(ports, store),
    subscribeToChanges: changeListeners.subscribe,
  };
}

/** Ends the active run cleanly first. */
export async function closeArchive(archive: Archive): Promise<void> {
  archive.runs.cancelActiveRun();
  await archive.runs.waitUntilIdle();
  await closeStore(archive);
}
