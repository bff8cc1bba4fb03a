import { setImmediate } from 'node:timers/promises';

const closePromises = new Set();

/** Wraps a database driver so that `waitUntilDatabasesClose` covers the databases that it opens. */
export function trackDatabases(databaseDriver) {
  return {
    ...databaseDriver,
    async open(...openArguments) {
      const database = await databaseDriver.open(...openArguments);
      const close = database.close.bind(database);
      closePromises.add(
        new Promise((resolve) => {
          database.close = () => close().finally(resolve);
        }),
      );
      return database;
    },
  };
}

/** The app closes its archive asynchronously after it unmounts. */
export async function waitUntilDatabasesClose() {
  await setImmediate();
  const pendingPromises = [...closePromises];
  closePromises.clear();
  await Promise.all(pendingPromises);
}
