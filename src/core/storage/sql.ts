import { ArchiveError } from '../errors/archive-error';
import type { Database, SqlStatement, SqlValue } from '../ports/database';

/** Follows `IN`. Takes one parameter, a JSON array, so a list of any length is one statement. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** `table` and the keys of `values` are identifiers from the source, never users' text. */
export function createInsertStatement(
  table: string,
  values: Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(values);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    parameters: Object.values(values),
  };
}

/** Updates the row with this `id`. `table` and the keys of `values` are never users' text. */
export function createUpdateStatement(
  table: string,
  id: string | number,
  values: Record<string, SqlValue>,
): SqlStatement {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...Object.values(values), id],
  };
}

/** Returns the only column of each row. */
export async function queryColumn<Value extends SqlValue>(
  database: Database,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await database.query<Record<string, Value>>(sql, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Returns the result of an aggregate such as `count(*)`, or 0 if it is NULL or has no row. */
export async function queryNumber(
  database: Database,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [value] = await queryColumn<number | null>(database, sql, parameters);
  return value ?? 0;
}

/**
 * Moves every commit into the database file and empties the WAL. A phone rarely closes the
 * database, so the WAL would otherwise keep the earlier versions of deleted rows.
 */
export async function checkpointDatabase(database: Database): Promise<void> {
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)').catch((cause: unknown) => {
    throw new ArchiveError('writeFailed', 'Cannot checkpoint the WAL', { cause });
  });
}
