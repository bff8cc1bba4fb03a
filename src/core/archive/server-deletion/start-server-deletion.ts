import { OPEN_DATE_RANGE } from '../../date-range';
import { getErrorCode } from '../../errors/archive-error';
import type { Account } from '../../storage/accounts';
import { listMessageCopies } from '../../storage/server-deletions';
import type { Archive } from '../archive';
import type { RunHandle } from '../runs/run-manager';
import { updateAccountQuota } from '../server/account-quota';
import { scanMailbox } from '../server/scan-mailbox';
import { addMailboxSource, startAccountRun } from '../sync/account-run';
import { reconcileLocations } from '../sync/reconcile-locations';
import type { AccountRun } from '../sync/types';
import { deleteServerCopies, groupByMailbox } from './delete-server-copies';
import { createManualScope } from './deletion-scope';

/** Records which labels each Gmail message still has. Deletion reports any other change. */
async function reconcileGmailLabels(accountRun: AccountRun, messageIds: readonly number[]) {
  const locations = await listMessageCopies(
    accountRun.archive.database,
    accountRun.account.id,
    messageIds,
  );
  const gmailLocations = locations.filter(({ gmailMessageId }) => gmailMessageId !== null);
  const mailboxIds = new Set(gmailLocations.map(({ serverMailboxId }) => serverMailboxId));
  for (const { path, selection } of accountRun.mailboxes) {
    if (!mailboxIds.has(selection.id)) continue;
    try {
      const scan = await scanMailbox(accountRun.session, path, OPEN_DATE_RANGE);
      if (scan.uidValidity !== selection.uidValidity) continue;
      await reconcileLocations(accountRun, selection, scan);
    } catch (error) {
      if (getErrorCode(error) !== 'mailboxUnavailable') throw error;
    }
  }
}

async function deleteSelectedCopies(
  accountRun: AccountRun,
  messageIds: readonly number[],
): Promise<void> {
  const { archive, run, session, account, mailboxes } = accountRun;
  await reconcileGmailLabels(accountRun, messageIds);
  const scope = createManualScope(account, mailboxes);
  const locations = await listMessageCopies(archive.database, account.id, messageIds);
  const steps = groupByMailbox(mailboxes, scope, locations).map((group) => {
    const source = addMailboxSource(accountRun, group.mailbox);
    source.totalAmount = group.locations.length;
    return { group, source };
  });

  run.phase = null;
  for (const { group, source } of steps) {
    await run.processSource(source, () =>
      deleteServerCopies(accountRun, scope, group, source, (copyCount) => {
        source.completedAmount += copyCount;
      }),
    );
  }
  // The mail is deleted, so a failure to read the quota does not fail the run.
  await Promise.allSettled([updateAccountQuota(archive, session, account.id)]);
}

/** Free up space: deletes the account's server copies of `messageIds`. Throws `archiveBusy`. */
export function startServerDeletion(
  archive: Archive,
  account: Pick<Account, 'id' | 'label'>,
  messageIds: readonly number[],
): RunHandle {
  return startAccountRun(archive, 'serverDeletion', account, (accountRun) =>
    deleteSelectedCopies(accountRun, messageIds),
  );
}
