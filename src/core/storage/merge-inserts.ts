import type { SqlStatement, SqlValue } from '../ports/database';

/** SQLITE_MAX_VARIABLE_NUMBER since SQLite 3.32. */
const MAX_PARAMETER_COUNT = 32_766;
const SINGLE_ROW_INSERT = /^(INSERT INTO [^?]*VALUES )(\([?, ]+\))([^?]*)$/;

/** Adjacent statements with the same SQL. */
interface StatementGroup {
  sql: string;
  statementCount: number;
  parameters: SqlValue[];
}

function toStatement({ sql, statementCount, parameters }: StatementGroup): SqlStatement {
  const repeatRow = (_sql: string, prefix: string, row: string, suffix: string) =>
    prefix + row + `, ${row}`.repeat(statementCount - 1) + suffix;
  return { sql: sql.replace(SINGLE_ROW_INSERT, repeatRow), parameters };
}

/**
 * Turns adjacent single-row inserts with the same SQL into one statement, because op-sqlite
 * prepares every statement of a batch again. The order of all changes is kept.
 */
export function mergeInserts(statements: readonly SqlStatement[]): SqlStatement[] {
  const groups: StatementGroup[] = [];
  for (const { sql, parameters = [] } of statements) {
    const group = groups.at(-1);
    if (
      group?.sql === sql &&
      group.parameters.length + parameters.length <= MAX_PARAMETER_COUNT &&
      (group.statementCount > 1 || SINGLE_ROW_INSERT.test(sql))
    ) {
      group.statementCount += 1;
      group.parameters.push(...parameters);
    } else {
      groups.push({ sql, statementCount: 1, parameters: [...parameters] });
    }
  }
  return groups.map(toStatement);
}
