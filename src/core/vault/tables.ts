import type { Database, SqlValue } from '../ports/database';

const PAGE_ROW_COUNT = 200;

/** Column names are quoted for use in SQL. */
export interface Table {
  name: string;
  /** Includes `rowid` if the table has one, because the search index refers to it. */
  columns: string[];
  keyColumns: string[];
}

export interface RowSummary {
  key: SqlValue[];
  /** The total length of the row's values. */
  length: number;
}

async function describeTable(database: Database, name: string, hasRowId: boolean): Promise<Table> {
  const columns = await database.query<{ name: string; pk: number }>(
    `SELECT '"' || name || '"' AS name, pk FROM pragma_table_info(?, 'main') ORDER BY pk, cid`,
    [name],
  );
  const names = columns.map((column) => column.name);
  const primaryKey = columns.filter((column) => column.pk > 0).map((column) => column.name);
  return hasRowId
    ? { name, columns: ['rowid', ...names], keyColumns: ['rowid'] }
    : { name, columns: names, keyColumns: primaryKey };
}

/**
 * Reads the tables from the schema, so that a migration needs no change here. FTS5 fills its own
 * shadow tables. `sqlite_sequence` is last, because inserts into other tables change it.
 */
export async function listTables(database: Database): Promise<Table[]> {
  const rows = await database.query<{ name: string; wr: number }>(
    `SELECT name, wr FROM pragma_table_list
      WHERE schema = 'main' AND type IN ('table', 'virtual')
        AND (name NOT GLOB 'sqlite_*' OR name = 'sqlite_sequence')
      ORDER BY name = 'sqlite_sequence', name`,
  );
  return Promise.all(rows.map(({ name, wr }) => describeTable(database, name, wr === 0)));
}

/** Returns an SQL condition that takes the values of one key as its parameters. */
export function createKeyCondition({ keyColumns }: Table, operator: '>' | '>=' | '<='): string {
  return `(${keyColumns.join()}) ${operator} (${keyColumns.map(() => '?').join()})`;
}

/** Reads every value of the table in key order, and awaits `onPageRead` after each page. */
export async function summarizeRows(
  database: Database,
  schemaName: string,
  table: Table,
  onPageRead: () => Promise<void>,
): Promise<RowSummary[]> {
  const keyList = table.keyColumns.join();
  const lengthSum = table.columns.map((column) => `ifnull(length(${column}), 0)`).join(' + ');
  const rows: RowSummary[] = [];
  for (;;) {
    const lastKey = rows.at(-1)?.key;
    const condition = lastKey ? createKeyCondition(table, '>') : 'TRUE';
    const page = await database.query<{ key: string; length: number }>(
      `SELECT json_array(${keyList}) AS key, ${lengthSum} AS length
        FROM ${schemaName}."${table.name}" WHERE ${condition}
        ORDER BY ${keyList} LIMIT ${PAGE_ROW_COUNT}`,
      lastKey,
    );
    rows.push(...page.map(({ key, length }) => ({ key: JSON.parse(key) as SqlValue[], length })));
    await onPageRead();
    if (page.length < PAGE_ROW_COUNT) return rows;
  }
}
