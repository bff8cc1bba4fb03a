import { OPEN_DATE_RANGE } from '../../date-range';
import { searchExistingUids } from '../../imap/commands/search';
import { listAccounts } from '../../storage/accounts';
import { listLiveLocations, type ServerLocation } from '../../storage/server-locations';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { isRunEndingError } from '../runs/run';
import { ensureMailboxOpen } from '../server/scan-mailbox';
import {
  addMailboxSource,
  processMailbox,
  reportAccountFailure,
  withAccountRun,
} from './account-run';
import { MailboxDownload } from './download-messages';
import { readMetadata } from './read-metadata';
import { storeMessages } from './store-messages';
import type { AccountRun } from './types';

async function refetchLocations(accountRun: AccountRun, locations: readonly ServerLocation[]) {
  for (const mailbox of accountRun.mailboxes) {
    const { id, uidValidity } = mailbox.selection;
    const uids = locations
      .filter(({ serverMailboxId }) => serverMailboxId === id)
      .map(({ uid }) => uid);
    if (uids.length === 0 || uidValidity === null) continue;
    const plan = { ...mailbox, uidValidity, source: addMailboxSource(accountRun, mailbox) };
    // The caller reports each message that stays damaged.
    accountRun.run.reportIssuesAsNotice(plan.source);
    await processMailbox(accountRun, plan.source, async () => {
      const existingUids = await accountRun.session.execute(async (connection) => {
        await ensureMailboxOpen(connection, plan);
        return searchExistingUids(connection, uids);
      });
      plan.source.totalAmount = existingUids.length;
      if (existingUids.length < uids.length) plan.source.errorCode = 'serverCopyGone';
      const messages = await readMetadata(accountRun, plan, existingUids);
      await storeMessages(accountRun, new MailboxDownload(accountRun, plan, messages));
    });
  }
}

/**
 * Downloads the server copies of `messageIds` again, which repairs those that are damaged. Adds a
 * source per mailbox, where a repaired message counts as a duplicate, and a failed source per
 * account that cannot be reached. Throws only an error that ends the run.
 */
export async function refetchMessages(
  archive: Archive,
  run: ActiveRun,
  messageIds: readonly number[],
): Promise<void> {
  for (const account of await listAccounts(archive.database)) {
    const locations = await listLiveLocations(archive.database, account.id, messageIds);
    if (locations.length === 0) continue;
    const repairAccount = { ...account, ...OPEN_DATE_RANGE, deleteAfterArchive: false };
    try {
      await withAccountRun(archive, run, repairAccount, (accountRun) =>
        refetchLocations(accountRun, locations),
      );
    } catch (error) {
      const errorCode = run.getErrorCode(error);
      if (isRunEndingError(errorCode)) throw error;
      reportAccountFailure(run, account, errorCode);
    }
  }
}
