import type { Database } from '../ports/database';
import { checkpointDatabase, queryColumn } from '../storage/sql';

const MAX_RECENT_SEARCH_COUNT = 10;

/** Returns the saved queries, the latest first. */
export function listRecentSearches(database: Database): Promise<string[]> {
  return queryColumn<string>(database, 'SELECT query FROM recent_searches ORDER BY id DESC');
}

/** Saves `query` as the latest, in place of an earlier use of it. Ignores a blank query. */
export async function addRecentSearch(database: Database, query: string): Promise<void> {
  const normalizedQuery = query.trim().replace(/\s+/g, ' ');
  if (normalizedQuery === '') {
    return;
  }
  await database.executeBatch([
    { sql: 'REPLACE INTO recent_searches (query) VALUES (?)', parameters: [normalizedQuery] },
    {
      sql: `DELETE FROM recent_searches WHERE id NOT IN (
        SELECT id FROM recent_searches ORDER BY id DESC LIMIT ${MAX_RECENT_SEARCH_COUNT})`,
    },
  ]);
}

export async function removeRecentSearch(database: Database, query: string): Promise<void> {
  await database.executeBatch([
    { sql: 'DELETE FROM recent_searches WHERE query = ?', parameters: [query] },
  ]);
  await checkpointDatabase(database);
}

export async function clearRecentSearches(database: Database): Promise<void> {
  await database.executeBatch([{ sql: 'DELETE FROM recent_searches' }]);
  await checkpointDatabase(database);
}
