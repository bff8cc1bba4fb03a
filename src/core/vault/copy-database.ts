import { ArchiveError } from '../errors/archive-error';
import type { Database, SqlStatement } from '../ports/database';
import { splitIntoBatches } from '../split-batches';
import {
  createKeyCondition,
  listTables,
  summarizeRows,
  type RowSummary,
  type Table,
} from './tables';

const BATCH_LIMITS = {
  maxCount: 500,
  maxBytes: 256 * 1024,
  getBytes: (row: RowSummary) => row.length,
};

/** Awaited between steps, with the fraction of the work that is done. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** The rows of a table in the source. */
interface TableContent {
  table: Table;
  rows: RowSummary[];
}

interface SchemaNames {
  source: string;
  target: string;
}

function sumLengths(rows: readonly RowSummary[]): number {
  return rows.reduce((length, row) => length + row.length, 0);
}

function createRowCopy(
  schemaNames: SchemaNames,
  table: Table,
  rows: readonly RowSummary[],
): SqlStatement {
  const columnList = table.columns.join();
  return {
    sql: `INSERT INTO ${schemaNames.target}."${table.name}" (${columnList})
      SELECT ${columnList} FROM ${schemaNames.source}."${table.name}"
      WHERE ${createKeyCondition(table, '>=')} AND ${createKeyCondition(table, '<=')}`,
    parameters: [rows[0], rows.at(-1)].flatMap((row) => row?.key ?? []),
  };
}

/**
 * Copies every row between an encrypted and a plaintext database that have the same schema.
 * Attaching the plaintext one with an empty key is the only method that both SQLite engines have.
 * The caller must close `encryptedConnection` afterwards, because its settings are changed.
 */
export async function copyDatabase(
  encryptedConnection: Database,
  plaintext: { path: string; role: 'source' | 'target' },
  onProgress: ProgressListener,
): Promise<TableContent[]> {
  const schemaNames =
    plaintext.role === 'source'
      ? { source: 'plaintext', target: 'main' }
      : { source: 'main', target: 'plaintext' };
  const tables = await listTables(encryptedConnection);
  await encryptedConnection.query("ATTACH ? AS plaintext KEY ''", [plaintext.path]);
  // Tables are copied in any order, and the target is flushed once, before it is used.
  await encryptedConnection.query('PRAGMA foreign_keys = OFF');
  await encryptedConnection.query(`PRAGMA ${schemaNames.target}.synchronous = OFF`);

  const contents: TableContent[] = [];
  for (const table of tables) {
    const rows = await summarizeRows(encryptedConnection, schemaNames.source, table, () =>
      onProgress(0),
    );
    contents.push({ table, rows });
  }
  const totalLength = sumLengths(contents.flatMap(({ rows }) => rows));
  let copiedLength = 0;
  for (const { table, rows } of contents) {
    // The target can already have rows, from a migration or in `sqlite_sequence`.
    await encryptedConnection.query(`DELETE FROM ${schemaNames.target}."${table.name}"`);
    for (const batch of splitIntoBatches(rows, BATCH_LIMITS)) {
      await encryptedConnection.executeBatch([createRowCopy(schemaNames, table, batch)]);
      copiedLength += sumLengths(batch);
      await onProgress(copiedLength / totalLength);
    }
  }
  return contents;
}

/** Reads every row back. `database` must be a new connection, so that no page is cached. */
export async function verifyDatabaseCopy(
  database: Database,
  contents: readonly TableContent[],
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, { table, rows }] of contents.entries()) {
    const copiedRows = await summarizeRows(database, 'main', table, () =>
      onProgress(index / contents.length),
    );
    if (JSON.stringify(copiedRows) !== JSON.stringify(rows)) {
      throw new ArchiveError('writeFailed', `The copy of table ${table.name} differs`);
    }
  }
}
