import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import type {
  Database,
  DatabaseDriver,
  SqlStatement,
  SqlValue,
} from '../../src/core/ports/database';
import { toPromise } from './to-promise';

function openConnection(path: string, key: Uint8Array | null): SqliteDatabase.Database {
  const connection = new SqliteDatabase(path);
  try {
    if (key !== null) {
      // These settings produce the file format of SQLCipher 4, which the phone uses.
      connection.pragma("cipher = 'sqlcipher'");
      connection.pragma('legacy = 4');
      connection.pragma(`key = "x'${Buffer.from(key).toString('hex')}'"`);
    }
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    connection.pragma('temp_store = MEMORY');
    // SQLite's default, which op-sqlite keeps. The addon is built with eight times as much.
    connection.pragma('cache_size = -2000');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** The addon binds every number as REAL, whereas op-sqlite binds a 32-bit integer as INTEGER. */
export function toBoundValue(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && (value | 0) === value ? BigInt(value) : value;
}

function createDatabase(connection: SqliteDatabase.Database): Database {
  // Each statement is prepared on every call, as op-sqlite does.
  function executeStatement({ sql, parameters = [] }: SqlStatement): unknown[] {
    const statement = connection.prepare(sql);
    const values = parameters.map(toBoundValue);
    if (statement.reader) {
      return statement.all(values);
    }
    statement.run(values);
    return [];
  }

  const executeTransaction = connection.transaction((statements: readonly SqlStatement[]) => {
    statements.forEach(executeStatement);
  });

  return {
    query: (sql, parameters) => toPromise(() => executeStatement({ sql, parameters }) as never[]),
    executeBatch: (statements) =>
      toPromise(() => {
        executeTransaction(statements);
      }),
    close: () =>
      toPromise(() => {
        connection.close();
      }),
  };
}

export const nodeDatabaseDriver: DatabaseDriver = {
  open: (path, key) => toPromise(() => createDatabase(openConnection(path, key))),
};
