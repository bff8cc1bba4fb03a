/** Booleans are excluded because the SQLite engines bind them differently. */
export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/**
 * One SQLite connection. Calls execute in call order. There is no interactive transaction, so no
 * query observes uncommitted rows. Each `sql` holds exactly one statement.
 */
export interface Database {
  /** Executes one statement outside a transaction and returns its rows. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Executes `statements` in one durable transaction. A failure rolls all of them back. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  /** Waits for pending calls, then closes the connection. */
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /**
   * Opens or creates the file at `path` with WAL, `synchronous = FULL` and foreign keys enabled.
   * `key` is a raw 256-bit SQLCipher key, or null for plaintext. Rejects if `key` does not match.
   */
  open(path: string, key: Uint8Array | null): Promise<Database>;
}
