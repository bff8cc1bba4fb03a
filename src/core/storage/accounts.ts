import type { DateRange } from '../date-range';
import type { ErrorCode } from '../errors/archive-error';
import type { Database, SqlStatement, SqlValue } from '../ports/database';
import { createInsertStatement, createUpdateStatement } from './sql';

export const PROVIDERS = ['icloud', 'gmail', 'exchange', 'imap'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Which messages a sync takes first when they do not all fit. */
export type ArchiveOrder = 'oldest' | 'newest' | 'largest';

export interface AccountConnection {
  label: string;
  provider: Provider;
  /** With `oauth`, the secret is a refresh token. */
  authMethod: 'password' | 'oauth';
  host: string;
  port: number;
  username: string;
}

export interface AccountOptions extends DateRange {
  selectionMode: 'include' | 'exclude';
  archiveOrder: ArchiveOrder;
  fetchExternal: boolean;
  deleteAfterArchive: boolean;
}

export interface Account extends AccountConnection, AccountOptions {
  id: string;
  /** The keychain key of the password or refresh token. */
  secretRef: string;
  /** The archive mailbox under which the server's mailboxes are mirrored. */
  rootMailboxId: string | null;
  status: 'idle' | 'running' | 'ok' | 'error';
  lastRunAt: number | null;
  lastAddedCount: number;
  lastErrorCode: ErrorCode | null;
  quotaUsedBytes: number | null;
  quotaLimitBytes: number | null;
  createdAt: number;
}

type NewAccount = AccountConnection & Pick<Account, 'id' | 'secretRef' | 'createdAt'>;

type AccountRow = Omit<Account, 'fetchExternal' | 'deleteAfterArchive'> & {
  fetchExternal: number;
  deleteAfterArchive: number;
};

const COLUMNS_BY_FIELD: Record<keyof Account, string> = {
  id: 'id',
  label: 'label',
  provider: 'provider',
  authMethod: 'auth_method',
  host: 'host',
  port: 'port',
  username: 'username',
  secretRef: 'secret_ref',
  rootMailboxId: 'root_mailbox_id',
  selectionMode: 'selection_mode',
  fromDay: 'from_day',
  toDay: 'to_day',
  archiveOrder: 'archive_order',
  fetchExternal: 'fetch_external',
  deleteAfterArchive: 'delete_after_archive',
  status: 'status',
  lastRunAt: 'last_run_at',
  lastAddedCount: 'last_added_count',
  lastErrorCode: 'last_error_code',
  quotaUsedBytes: 'quota_used_bytes',
  quotaLimitBytes: 'quota_limit_bytes',
  createdAt: 'created_at',
};

const ACCOUNT_COLUMNS = Object.entries(COLUMNS_BY_FIELD)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');

/** Ignores properties that are not account fields, so that a form's password is never stored. */
function toColumnValues(fields: Partial<Account>): Record<string, SqlValue> {
  const values: Record<string, SqlValue> = {};
  for (const [field, column] of Object.entries(COLUMNS_BY_FIELD)) {
    const value = fields[field as keyof Account];
    if (value !== undefined) values[column] = typeof value === 'boolean' ? Number(value) : value;
  }
  return values;
}

/** Returns the accounts in the order in which they were added. */
export async function listAccounts(database: Database): Promise<Account[]> {
  const rows = await database.query<AccountRow>(
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts ORDER BY created_at, rowid`,
  );
  return rows.map((row) => ({
    ...row,
    fetchExternal: row.fetchExternal === 1,
    deleteAfterArchive: row.deleteAfterArchive === 1,
  }));
}

export async function getAccount(database: Database, accountId: string): Promise<Account> {
  const account = (await listAccounts(database)).find(({ id }) => id === accountId);
  if (account === undefined) throw new Error(`No account has accountId ${accountId}`);
  return account;
}

export function createAccountInsert(account: NewAccount & Partial<Account>): SqlStatement {
  return createInsertStatement('accounts', toColumnValues(account));
}

export function createAccountUpdate(accountId: string, fields: Partial<Account>): SqlStatement {
  return createUpdateStatement('accounts', accountId, toColumnValues(fields));
}
