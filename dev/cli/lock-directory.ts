import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

const RETRY_DELAY_MS = 100;

function tryLock(connection: SqliteDatabase.Database): boolean {
  try {
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
    return true;
  } catch (error) {
    if (error instanceof SqliteDatabase.SqliteError && error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/**
 * Runs `task` while no other process uses `directory`. Recovery would take another process's run
 * for an interrupted one and remove its files. Node has no file lock, so an empty SQLite database
 * provides one, which the system also releases after SIGKILL.
 */
export async function withDirectoryLock(
  directory: string,
  task: () => Promise<void>,
): Promise<void> {
  fs.mkdirSync(directory, { recursive: true, mode: 0o700 });
  const connection = new SqliteDatabase(path.join(directory, 'lock.db'), { timeout: 0 });
  try {
    if (!tryLock(connection)) {
      console.error('Waiting for another process that uses --data-directory.');
      while (!tryLock(connection)) await setTimeout(RETRY_DELAY_MS);
    }
    await task();
  } finally {
    connection.close();
  }
}
