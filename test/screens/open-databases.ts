import { setImmediate } from 'node:timers/promises';

const closings = new Set();

/** Wraps a database driver so that `waitUntilDatabasesClose` covers the databases that it opens. */
export function trackDatabases(databaseDriver) {
  return {
    ...databaseDriver,
    async open(...openArguments) {
      const database = await databaseDriver.open(...openArguments);
      const close = database.close.bind(database);
      closings.add(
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
  const pendingClosings = [...closings];
  closings.clear();
  await Promise.all(pendingClosings);
}
