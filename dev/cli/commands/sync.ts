import { imapEncode } from 'emailjs-utf7';

import { saveMailboxSelection } from '../../../src/core/archive/accounts/edit-account';
import { startSync } from '../../../src/core/archive/sync/start-sync';
import { getAccount } from '../../../src/core/storage/accounts';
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

export const syncCommand: Command = {
  synopsis: 'URL [--from-date YYYY-MM-DD] [--to-date YYYY-MM-DD] [--exclude MAILBOX]...',
  operandCount: 'one',
  options: {
    'from-date': { type: 'string' },
    'to-date': { type: 'string' },
    exclude: { type: 'string', multiple: true },
  },

  async *execute({ archive, operands: [url = ''], options }) {
    const { 'from-date': fromDay, 'to-date': toDay, exclude = [] } = options as SyncOptions;
    const accountId = await findOrCreateAccount(archive, url);
    await saveMailboxSelection(archive, accountId, {
      selectionMode: 'exclude',
      selectedPaths: exclude.map(toWireName),
      fromDay: fromDay ?? null,
      toDay: toDay ?? null,
      archiveOrder: 'oldest',
      fetchExternal: false,
      deleteAfterArchive: false,
      deletionConfirmedPaths: [],
    });
    const account = await getAccount(archive.database, accountId);
    yield summarizeRun(await startSync(archive, [account]).completion);
  },
};
