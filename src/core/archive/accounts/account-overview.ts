import type { Database } from '../../ports/database';
import { listAccounts, type Account } from '../../storage/accounts';
import { countDeletedByUser, IS_ACCOUNT_LOCATION } from '../../storage/server-locations';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import { queryNumber } from '../../storage/sql';

export interface AccountOverview extends Account {
  /** False until a mailbox selection has been saved. */
  hasSelection: boolean;
  /** The size of the archived messages that Free up space could remove from the server. */
  removableBytes: number;
  /** The messages on the server that syncs skip because the user deleted the archived copy. */
  deletedByUserCount: number;
}

function sumRemovableBytes(database: Database, accountId: string): Promise<number> {
  return queryNumber(
    database,
    `SELECT total(size_bytes) FROM messages WHERE NOT is_restored AND NOT is_damaged AND id IN
      (SELECT message_id FROM server_locations WHERE is_on_server AND ${IS_ACCOUNT_LOCATION})`,
    [accountId],
  );
}

async function readAccountOverview(database: Database, account: Account): Promise<AccountOverview> {
  const selections = await listServerMailboxSelections(database, account.id);
  return {
    ...account,
    hasSelection: account.selectionMode === 'exclude' || selections.some((row) => row.isSelected),
    removableBytes: await sumRemovableBytes(database, account.id),
    deletedByUserCount: await countDeletedByUser(database, account.id),
  };
}

export async function listAccountOverviews(database: Database): Promise<AccountOverview[]> {
  const accounts = await listAccounts(database);
  return Promise.all(accounts.map((account) => readAccountOverview(database, account)));
}
