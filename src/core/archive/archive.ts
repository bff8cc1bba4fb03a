import { Listeners } from '../listeners';
import type { Ports } from '../ports';
import type { Database } from '../ports/database';
import { removeQueuedFiles } from '../storage/file-maintenance';
import { openStore, type Store } from '../storage/store';
import { createTimeSlicer } from '../time-slicer';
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

function observeCommits(database: Database, listeners: Listeners): Database {
  return {
    query: (sql, parameters) => database.query(sql, parameters),
    async executeBatch(statements) {
      await database.executeBatch(statements);
      listeners.notify();
    },
    close: () => database.close(),
  };
}

export async function openArchive(ports: Ports, settings: ArchiveSettings): Promise<Archive> {
  const { fileSystem, clock } = ports;
  await fileSystem.createDirectory(fileSystem.dataDirectory);
  await fileSystem.excludeFromBackup(fileSystem.dataDirectory);
  await removeTemporaryFiles(fileSystem);

  const { database, files } = await openStore(ports, `${fileSystem.dataDirectory}/store`, null);
  const changeListeners = new Listeners();
  const store = { database: observeCommits(database, changeListeners), files };
  try {
    await recoverInterruptedRuns(clock, store);
    await removeQueuedFiles(store, createTimeSlicer(clock));
  } catch (error) {
    await database.close();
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
  await archive.database.close();
}
