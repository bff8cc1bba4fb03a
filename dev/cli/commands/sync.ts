import { imapEncode } from 'emailjs-utf7';

import { saveMailboxSelection } from '../../../src/core/archive/accounts/edit-account';
import type { Archive } from '../../../src/core/archive/archive';
import { sumCounts } from '../../../src/core/archive/runs/run';
import { listServerMailboxes } from '../../../src/core/archive/server/list-server-mailboxes';
import { startSync } from '../../../src/core/archive/sync/start-sync';
import { getAccount } from '../../../src/core/storage/accounts';
import { listServerMailboxSelections } from '../../../src/core/storage/server-mailboxes';
import { findOrCreateAccount } from '../account-url';
import type { Command } from '../command';
import { summarizeRun } from '../run-summary';

interface SyncOptions {
  'from-date'?: string;
  'to-date'?: string;
  exclude?: string[];
}

/** INBOX is the only mailbox name that is not case-sensitive (RFC 3501, section 5.1). */
function toWireName(mailboxName: string): string {
  return mailboxName.toUpperCase() === 'INBOX' ? 'INBOX' : imapEncode(mailboxName);
}

/** The option confirms deletion in every mailbox that the server lists now and that is archived. */
async function listConfirmedPaths(archive: Archive, accountId: string, excludedPaths: string[]) {
  // After a failure the earlier confirmations stand, and the run reports the error in its summary.
  const listing = await listServerMailboxes(archive, accountId).catch(() => null);
  const listedPaths = listing
    ? listing.mailboxes.map(({ path }) => path)
    : (await listServerMailboxSelections(archive.database, accountId))
        .filter(({ isDeletionConfirmed }) => isDeletionConfirmed)
        .map(({ path }) => path);
  return listedPaths.filter((path) => !excludedPaths.includes(path));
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
    const excludedPaths = exclude.map(toWireName);
    await saveMailboxSelection(archive, accountId, {
      selectionMode: 'exclude',
      selectedPaths: excludedPaths,
      fromDay: fromDay ?? null,
      toDay: toDay ?? null,
      archiveOrder: 'oldest',
      fetchExternal: false,
      deleteAfterArchive,
      deletionConfirmedPaths: deleteAfterArchive
        ? await listConfirmedPaths(archive, accountId, excludedPaths)
        : [],
    });
    const account = await getAccount(archive.database, accountId);
    const run = await startSync(archive, [account]).completion;
    const { removedCount, retainedCount } = sumCounts(run.sources);
    yield { ...summarizeRun(run), ...(deleteAfterArchive && { removedCount, retainedCount }) };
  },
};
