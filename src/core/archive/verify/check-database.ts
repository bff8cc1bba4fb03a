import { ArchiveError } from '../../errors/archive-error';
import type { Database } from '../../ports/database';
import { queryColumn } from '../../storage/sql';

/** Both derive their content from rows, so neither can lose anything. */
const INDEX_REBUILD = [
  { sql: 'REINDEX' },
  { sql: "INSERT INTO message_search (message_search) VALUES ('rebuild')" },
];

/** Since SQLite 3.44, this also compares an FTS5 index with its content. */
async function isStructureIntact(database: Database): Promise<boolean> {
  // Some corruption makes the check itself fail.
  const results = await queryColumn(database, 'PRAGMA integrity_check(1)').catch(() => []);
  return results[0] === 'ok';
}

/** Rebuilds the indexes if the check fails. Throws `databaseDamaged` if that does not help. */
export async function checkDatabase(database: Database): Promise<{ isRepaired: boolean }> {
  const isRepaired = !(await isStructureIntact(database));
  if (isRepaired) {
    await database.executeBatch(INDEX_REBUILD).catch((cause: unknown) => {
      throw new ArchiveError('databaseDamaged', 'Cannot rebuild the indexes', { cause });
    });
    if (!(await isStructureIntact(database))) {
      throw new ArchiveError('databaseDamaged', 'integrity_check fails after rebuilding');
    }
  }
  const violations = await database.query('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new ArchiveError('databaseDamaged', `${violations.length} foreign keys are violated`);
  }
  return { isRepaired };
}
