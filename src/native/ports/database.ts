import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';

import type { Database, DatabaseDriver } from '../../core/ports/database';
import { convertToText } from './encoding';

const CONNECTION_PRAGMAS = [
  // On iOS, a plain fsync leaves the data in the drive's cache.
  'PRAGMA fullfsync = ON',
  // This is the first read of the file, so a wrong key fails here.
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
];

function openConnection(path: string, key: Uint8Array | null): DB {
  const nameIndex = path.lastIndexOf('/') + 1;
  const file = { location: path.slice(0, nameIndex), name: path.slice(nameIndex) };
  // op-sqlite throws for `encryptionKey: undefined`.
  return open(key === null ? file : { ...file, encryptionKey: `x'${convertToText(key, 'hex')}'` });
}

async function configureConnection(connection: DB): Promise<void> {
  // A build that links the system's SQLite ignores the key and writes plaintext.
  const { rows } = await connection.execute('PRAGMA cipher_version');
  if (rows.length === 0) {
    throw new Error('op-sqlite was built without SQLCipher');
  }
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(pragma);
  }
}

function createDatabase(connection: DB): Database {
  // op-sqlite defers a batch, so a later query would overtake it, and `close` interrupts both.
  let lastCall: Promise<unknown> = Promise.resolve();
  function enqueueCall<Result>(call: () => Result | Promise<Result>): Promise<Result> {
    const result = lastCall.then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  return {
    query: (sql, parameters = []) =>
      enqueueCall(async () => (await connection.execute(sql, [...parameters])).rows as never[]),
    executeBatch: (statements) =>
      enqueueCall(async () => {
        const commands = statements.map(({ sql, parameters = [] }): SQLBatchTuple => [
          sql,
          [...parameters],
        ]);
        // op-sqlite rejects an empty batch.
        if (commands.length > 0) {
          await connection.executeBatch(commands);
        }
      }),
    close: () => enqueueCall(() => connection.close()),
  };
}

export const nativeDatabaseDriver: DatabaseDriver = {
  async open(path, key) {
    const connection = openConnection(path, key);
    try {
      await configureConnection(connection);
    } catch (error) {
      connection.close();
      throw error;
    }
    return createDatabase(connection);
  },
};
