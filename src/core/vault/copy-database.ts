import { ArchiveError } from '../errors/archive-error';
import type { Database } from '../ports/database';
import { splitIntoBatches } from '../split-batches';
import { queryNumber } from '../storage/sql';
import {
  compareKey,
  iterateRowPages,
  listTables,
  type RowSummary,
  type Table,
} from './table-pages';

const BATCH_LIMITS = {
  maxCount: Infinity,
  maxBytes: 256 * 1024,
  getBytes: (row: RowSummary) => row.length,
};

/** Awaited between steps, with the fraction of the work that is done. */
export type ProgressListener = (fraction: number) => Promise<void>;

/** What was copied into a table. */
export interface TableSummary {
  table: Table;
  rowCount: number;
  length: number;
}

interface SchemaNames {
  source: string;
  target: string;
}

function addRows(summary: TableSummary, rows: readonly RowSummary[]): void {
  summary.rowCount += rows.length;
  summary.length += rows.reduce((length, row) => length + row.length, 0);
}

async function copyTable(
  connection: Database,
  { source, target }: SchemaNames,
  table: Table,
  onRowsCopied: (rowCount: number) => Promise<void>,
): Promise<TableSummary> {
  const columnList = table.columns.join();
  const sql = `INSERT INTO ${target}."${table.name}" (${columnList})
    SELECT ${columnList} FROM ${source}."${table.name}"
    WHERE ${compareKey(table, '>=')} AND ${compareKey(table, '<=')}`;
  const summary = { table, rowCount: 0, length: 0 };

  await connection.executeBatch([{ sql: `DELETE FROM ${target}."${table.name}"` }]);
  for await (const page of iterateRowPages(connection, source, table)) {
    for (const rows of splitIntoBatches(page, BATCH_LIMITS)) {
      const parameters = [rows[0], rows.at(-1)].flatMap((row) => row?.key ?? []);
      await connection.executeBatch([{ sql, parameters }]);
      addRows(summary, rows);
      await onRowsCopied(rows.length);
    }
  }
  return summary;
}

async function countRows(connection: Database, schemaName: string, tables: readonly Table[]) {
  let rowCount = 0;
  for (const { name } of tables) {
    rowCount += await queryNumber(connection, `SELECT count(*) FROM ${schemaName}."${name}"`);
  }
  return rowCount;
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
): Promise<TableSummary[]> {
  const schemaNames =
    plaintext.role === 'source'
      ? { source: 'plaintext', target: 'main' }
      : { source: 'main', target: 'plaintext' };
  const tables = await listTables(encryptedConnection);
  await encryptedConnection.query("ATTACH ? AS plaintext KEY ''", [plaintext.path]);
  // Tables are copied in any order, and the target is flushed once, before it is used.
  await encryptedConnection.query('PRAGMA foreign_keys = OFF');
  await encryptedConnection.query(`PRAGMA ${schemaNames.target}.synchronous = OFF`);

  const totalRowCount = await countRows(encryptedConnection, schemaNames.source, tables);
  let copiedRowCount = 0;
  const summaries: TableSummary[] = [];
  for (const table of tables) {
    summaries.push(
      await copyTable(encryptedConnection, schemaNames, table, (rowCount) => {
        copiedRowCount += rowCount;
        return onProgress(copiedRowCount / totalRowCount);
      }),
    );
  }
  if (copiedRowCount !== totalRowCount) {
    throw new Error(`copiedRowCount ${copiedRowCount} differs from totalRowCount ${totalRowCount}`);
  }
  return summaries;
}

/** Reads every row back. `database` must be a new connection, so that no page is cached. */
export async function verifyDatabaseCopy(
  database: Database,
  summaries: readonly TableSummary[],
  onProgress: ProgressListener,
): Promise<void> {
  for (const [index, expected] of summaries.entries()) {
    const actual = { table: expected.table, rowCount: 0, length: 0 };
    for await (const page of iterateRowPages(database, 'main', expected.table)) {
      addRows(actual, page);
      await onProgress(index / summaries.length);
    }
    if (actual.rowCount !== expected.rowCount || actual.length !== expected.length) {
      throw new ArchiveError('writeFailed', `The copy of table ${expected.table.name} differs`);
    }
  }
}
