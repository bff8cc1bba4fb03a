import type { Database, DatabaseDriver } from '../../../src/core/ports/database';
import type { DatabaseFunctions } from '../protocol';
import { confinePath, confineStatement } from './confinement';

/** `stopSignal` closes the databases that are still open. */
export function createDatabaseFunctions(
  driver: DatabaseDriver,
  rootDirectory: string,
  stopSignal: AbortSignal,
): DatabaseFunctions {
  const databases = new Map<string, Database>();
  stopSignal.addEventListener('abort', () => {
    for (const database of databases.values()) void database.close();
  });

  function getDatabase(databaseId: string): Database {
    const database = databases.get(databaseId);
    if (database === undefined) throw new Error(`Database ${databaseId} is not open`);
    return database;
  }

  return {
    async openDatabase(databaseId, path, key) {
      databases.set(databaseId, await driver.open(confinePath(rootDirectory, path), key));
    },
    queryDatabase(databaseId, statement) {
      const { sql, parameters } = confineStatement(rootDirectory, statement);
      return getDatabase(databaseId).query(sql, parameters);
    },
    executeBatch: (databaseId, statements) =>
      getDatabase(databaseId).executeBatch(
        statements.map((statement) => confineStatement(rootDirectory, statement)),
      ),
    async closeDatabase(databaseId) {
      await databases.get(databaseId)?.close();
      databases.delete(databaseId);
    },
  };
}
