import { openTestArchive } from '../../../test/test-archive';
import {
  addRecentSearch,
  clearRecentSearches,
  listRecentSearches,
  removeRecentSearch,
} from './recent-searches';

async function openDatabaseWithSearches(queries) {
  const { database } = await openTestArchive();
  for (const query of queries) {
    await addRecentSearch(database, query);
  }
  return database;
}

describe('recent searches', () => {
  it('moves a repeated query to the front', async () => {
    const database = await openDatabaseWithSearches(['oak shelf', 'lease', ' Oak  shelf ']);

    expect(await listRecentSearches(database)).toEqual(['Oak shelf', 'lease']);
  });

  it('keeps the latest ten', async () => {
    const database = await openDatabaseWithSearches([...'abcdefghijkl']);

    expect(await listRecentSearches(database)).toEqual([...'lkjihgfedc']);
  });

  it('ignores a blank query', async () => {
    expect(await listRecentSearches(await openDatabaseWithSearches([' ']))).toEqual([]);
  });

  it('removes one query', async () => {
    const database = await openDatabaseWithSearches(['oak', 'lease']);

    await removeRecentSearch(database, 'oak');

    expect(await listRecentSearches(database)).toEqual(['lease']);
  });

  it('clears every query', async () => {
    const database = await openDatabaseWithSearches(['oak', 'lease']);

    await clearRecentSearches(database);

    expect(await listRecentSearches(database)).toEqual([]);
  });
});
