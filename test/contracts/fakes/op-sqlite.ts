import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import { toBoundValue } from '../../../dev/node/database';

export const buildOptions = { hasSqlCipher: true };

/** Opens a connection with op-sqlite's defaults. A wrong key fails at the first read. */
function openConnection(options) {
  if (Object.values(options).includes(undefined)) {
    throw new Error('Value is undefined, expected a String');
  }
  const connection = new SqliteDatabase(join(options.location, options.name));
  if (options.encryptionKey && buildOptions.hasSqlCipher) {
    connection.pragma("cipher = 'sqlcipher'");
    connection.pragma('legacy = 4');
    connection.pragma(`key = "${options.encryptionKey}"`);
  }
  connection.pragma('foreign_keys = OFF');
  return connection;
}

export function open(options) {
  const connection = openConnection(options);

  function executeStatement(sql, parameters = []) {
    if (sql === 'PRAGMA cipher_version') {
      return buildOptions.hasSqlCipher ? [{ cipher_version: '4.21.0 community' }] : [];
    }
    const statement = connection.prepare(sql);
    if (statement.reader) {
      return statement.all(parameters.map(toBoundValue));
    }
    statement.run(parameters.map(toBoundValue));
    return [];
  }

  return {
    async execute(sql, parameters) {
      await setImmediate();
      return { rows: executeStatement(sql, parameters) };
    },
    async executeBatch(commands) {
      // A batch waits for a lock that `execute` skips, so a later `execute` runs first.
      await setImmediate();
      await setImmediate();
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      connection.transaction(() => commands.forEach((command) => executeStatement(...command)))();
    },
    // Pending calls fail, as they do after sqlite3_interrupt.
    close: () => connection.close(),
  };
}
