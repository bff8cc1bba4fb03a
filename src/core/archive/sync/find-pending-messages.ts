import { isOpenDateRange, OPEN_DATE_RANGE } from '../../date-range';
import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { decodeMailboxName } from '../../imap/wire/mailbox-name';
import {
  listServerMailboxSelections,
  type ServerMailboxSelection,
} from '../../storage/server-mailboxes';
import type { RunSource } from '../runs/run';
import { isDisconnection } from '../server/classify-error';
import {
  getExcludedGmailLabels,
  getIncludedMailboxes,
  type MailboxChoice,
} from '../server/mailbox-selection';
import { findNewUids, scanMailbox } from '../server/scan-mailbox';
import { addMailboxSource, processMailbox } from './account-run';
import { readMetadata } from './read-metadata';
import { reconcileLocations } from './reconcile-locations';
import type { AccountRun, PendingMessage, AccountMailbox } from './types';

/** Servers count UIDs from 1, so these cover most small mailboxes and fit in one command. */
const LOWEST_UIDS = Array.from({ length: 1_000 }, (_, index) => index + 1);

/** A message is filed where it is read first, so views come last and All Mail last of all. */
function getReadRank({ isView, role }: AccountMailbox): number {
  return Number(isView) + Number(role === 'all');
}

async function findInMailbox(
  accountRun: AccountRun,
  mailbox: AccountMailbox,
  source: RunSource,
  excludedLabels: readonly string[],
): Promise<PendingMessage[]> {
  const isEveryMessageNew =
    mailbox.selection.uidValidity === null && isOpenDateRange(accountRun.account);
  const prefetchUids = isEveryMessageNew ? LOWEST_UIDS : [];
  const scan = await scanMailbox(
    accountRun.session,
    mailbox.path,
    accountRun.account,
    prefetchUids,
  );
  const recordedUids = await reconcileLocations(accountRun, mailbox.selection, scan);
  const { newUids, outOfRangeCount } = findNewUids(scan, recordedUids, accountRun.account);
  source.totalAmount = newUids.length;
  source.counts.outOfRangeCount = outOfRangeCount;
  if (scan.isTruncated) source.errorCode = 'mailboxTruncated';

  const plan = { ...mailbox, uidValidity: scan.uidValidity, source };
  const messages = await readMetadata(accountRun, plan, newUids, scan.metadataByUid);
  const includedMessages = messages.filter(
    ({ gmailLabels }) =>
      !mailbox.isView || !gmailLabels.some((label) => excludedLabels.includes(label)),
  );
  source.totalAmount -= messages.length - includedMessages.length;
  return includedMessages;
}

/** Keeps "exists only here" true for mail from a mailbox that is no longer archived. */
async function reconcileOtherMailbox(
  accountRun: AccountRun,
  selection: ServerMailboxSelection,
): Promise<void> {
  const { uidValidity, path } = selection;
  if (uidValidity === null) return;
  if (!accountRun.mailboxes.some((mailbox) => mailbox.path === path && mailbox.isSelectable)) {
    await reconcileLocations(accountRun, selection, { uidValidity, uids: [] });
    return;
  }
  try {
    await reconcileLocations(
      accountRun,
      selection,
      await scanMailbox(accountRun.session, path, OPEN_DATE_RANGE),
    );
  } catch (error) {
    const errorCode = getErrorCode(error);
    const isMailboxFault = errorCode === 'mailboxUnavailable' || isDisconnection(errorCode);
    if (accountRun.session.hasFailed || !isMailboxFault) throw error;
  }
}

function reportMissingMailboxes(accountRun: AccountRun, selectedPaths: readonly string[]): void {
  for (const path of selectedPaths) {
    if (accountRun.mailboxes.some((mailbox) => mailbox.path === path)) continue;
    const nameSegments = [decodeMailboxName(accountRun.archive.ports.encoding, path)];
    const source = addMailboxSource(accountRun, { nameSegments, role: null });
    source.state = 'completed';
    source.errorCode = 'mailboxMissing';
  }
}

function reportExcludedMailboxes(accountRun: AccountRun, choice: MailboxChoice): void {
  const includedMailboxes = new Set(getIncludedMailboxes(accountRun.mailboxes, choice));
  for (const mailbox of accountRun.mailboxes) {
    if (!mailbox.isSelectable || includedMailboxes.has(mailbox)) continue;
    addMailboxSource(accountRun, mailbox).state = 'excluded';
  }
}

/** Adds a source per server mailbox, and returns the messages to fetch in reading order. */
export async function findPendingMessages(accountRun: AccountRun): Promise<PendingMessage[]> {
  const { archive, account, mailboxes } = accountRun;
  const selections = await listServerMailboxSelections(archive.database, account.id);
  const selectedPaths = selections.filter(({ isSelected }) => isSelected).map(({ path }) => path);
  const choice = { selectionMode: account.selectionMode, selectedPaths };
  const excludedLabels = getExcludedGmailLabels(mailboxes, choice);
  const included = getIncludedMailboxes(mailboxes, choice)
    .sort((left, right) => getReadRank(left) - getReadRank(right))
    .map((mailbox) => ({ mailbox, source: addMailboxSource(accountRun, mailbox) }));
  if (account.selectionMode === 'include') reportMissingMailboxes(accountRun, selectedPaths);

  for (const selection of selections) {
    if (included.some(({ mailbox }) => mailbox.path === selection.path)) continue;
    await reconcileOtherMailbox(accountRun, selection);
  }
  if (included.length === 0) {
    throw new ArchiveError('noMailboxesSelected', `accountId ${account.id} includes no mailbox`);
  }
  reportExcludedMailboxes(accountRun, choice);

  const messageLists: PendingMessage[][] = [];
  for (const { mailbox, source } of included) {
    await processMailbox(accountRun, source, async () => {
      messageLists.push(await findInMailbox(accountRun, mailbox, source, excludedLabels));
    });
  }
  return messageLists.flat();
}
