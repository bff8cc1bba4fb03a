import { saveMailboxSelection } from '../../../src/core/archive/accounts/edit-account';
import type { Archive } from '../../../src/core/archive/archive';
import { sumCounts } from '../../../src/core/archive/runs/run';
import { listServerMailboxes } from '../../../src/core/archive/server/list-server-mailboxes';
import type { ServerMailbox } from '../../../src/core/archive/server/server-mailbox';
import { startSync } from '../../../src/core/archive/sync/start-sync';
import { getAccount } from '../../../src/core/storage/accounts';
import { listServerMailboxSelections } from '../../../src/core/storage/server-mailboxes';
import { findOrCreateAccount } from '../account-url';
import type { Command } from '../command';
import { findExcludedPaths } from '../excluded-paths';
import { summarizeRun } from '../run-summary';

interface SyncOptions {
  'from-date'?: string;
  'to-date'?: string;
  exclude?: string[];
}

/** Resolves to null after a failure, which the run then reports in its summary. */
function tryListMailboxes(archive: Archive, accountId: string): Promise<ServerMailbox[] | null> {
  return listServerMailboxes(archive, accountId).then(
    ({ mailboxes }) => mailboxes,
    () => null,
  );
}

/** Deletion is confirmed in every listed mailbox. Without a list, earlier confirmations stand. */
async function listConfirmedPaths(
  { database }: Archive,
  accountId: string,
  mailboxes: ServerMailbox[] | null,
): Promise<string[]> {
  if (mailboxes) return mailboxes.map(({ path }) => path);
  const selections = await listServerMailboxSelections(database, accountId);
  return selections.filter((row) => row.isDeletionConfirmed).map(({ path }) => path);
}

export const syncCommand: Command = {
  synopsis:
    'URL [--from-date YYYY-MM-DD] [--to-date YYYY-MM-DD] [--exclude MAILBOX]... [--delete-after-archive]',
  operandCount: 'one',
  options: {
    'from-date': { type: 'string' },
    'to-date': { type: 'string' },
    exclude: { type: 'string', multiple: true },
    'delete-after-archive': { type: 'boolean' },
  },

  async *execute({ archive, operands: [url = ''], options }) {
    const { 'from-date': fromDay, 'to-date': toDay, exclude = [] } = options as SyncOptions;
    const deleteAfterArchive = options['delete-after-archive'] === true;
    const accountId = await findOrCreateAccount(archive, url);
    const needsMailboxes = deleteAfterArchive || exclude.length > 0;
    const mailboxes = needsMailboxes ? await tryListMailboxes(archive, accountId) : null;
    const excludedPaths = exclude.flatMap((name) => findExcludedPaths(mailboxes ?? [], name));
    const confirmedPaths = await listConfirmedPaths(archive, accountId, mailboxes);
    await saveMailboxSelection(archive, accountId, {
      selectionMode: 'exclude',
      selectedPaths: excludedPaths,
      fromDay: fromDay ?? null,
      toDay: toDay ?? null,
      archiveOrder: 'oldest',
      fetchExternal: false,
      deleteAfterArchive,
      deletionConfirmedPaths: confirmedPaths.filter((path) => !excludedPaths.includes(path)),
    });
    const account = await getAccount(archive.database, accountId);
    const run = await startSync(archive, [account]).completion;
    const { removedCount, retainedCount } = sumCounts(run.sources);
    yield { ...summarizeRun(run), ...(deleteAfterArchive && { removedCount, retainedCount }) };
  },
};
