import { isOpenDateRange, OPEN_DATE_RANGE } from '../../date-range';
import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { decodeMailboxName } from '../../imap/wire/mailbox-name';
import {
  listServerMailboxSelections,
  type ServerMailboxSelection,
} from '../../storage/server-mailboxes';
import type { RunSource } from '../runs/run';
import { isDisconnection } from '../server/classify-error';
import { getExcludedGmailLabels, getIncludedMailboxes } from '../server/mailbox-selection';
import { findNewUids, scanMailbox } from '../server/scan-mailbox';
import { addMailboxSource, processMailbox } from './account-sync';
import { readMetadata } from './read-metadata';
import { reconcileLocations } from './reconcile-locations';
import type { AccountSync, PendingMessage, SyncMailbox } from './types';

/** Servers count UIDs from 1, so these cover most small mailboxes and fit in one command. */
const LOWEST_UIDS = Array.from({ length: 1_000 }, (_, index) => index + 1);

/** A message is filed where it is read first, so views come last and All Mail last of all. */
function getReadRank({ isView, role }: SyncMailbox): number {
  return Number(isView) + Number(role === 'all');
}

async function findInMailbox(
  sync: AccountSync,
  mailbox: SyncMailbox,
  source: RunSource,
  excludedLabels: readonly string[],
): Promise<PendingMessage[]> {
  const isEveryMessageNew = mailbox.selection.uidValidity === null && isOpenDateRange(sync.account);
  const prefetchUids = isEveryMessageNew ? LOWEST_UIDS : [];
  const scan = await scanMailbox(sync.session, mailbox.path, sync.account, prefetchUids);
  const recordedUids = await reconcileLocations(sync, mailbox.selection, scan);
  const { newUids, outOfRangeCount } = findNewUids(scan, recordedUids, sync.account);
  source.totalAmount = newUids.length;
  source.counts.outOfRangeCount = outOfRangeCount;
  if (scan.isTruncated) source.errorCode = 'mailboxTruncated';

  const plan = { ...mailbox, uidValidity: scan.uidValidity, source };
  const messages = await readMetadata(sync, plan, newUids, scan.metadataByUid);
  const includedMessages = messages.filter(
    ({ gmailLabels }) =>
      !mailbox.isView || !gmailLabels.some((label) => excludedLabels.includes(label)),
  );
  source.totalAmount -= messages.length - includedMessages.length;
  return includedMessages;
}

/** Keeps "exists only here" true for mail from a mailbox that is no longer archived. */
async function reconcileOtherMailbox(
  sync: AccountSync,
  selection: ServerMailboxSelection,
): Promise<void> {
  const { uidValidity, path } = selection;
  if (uidValidity === null) return;
  if (!sync.mailboxes.some((mailbox) => mailbox.path === path && mailbox.isSelectable)) {
    await reconcileLocations(sync, selection, { uidValidity, uids: [] });
    return;
  }
  try {
    await reconcileLocations(
      sync,
      selection,
      await scanMailbox(sync.session, path, OPEN_DATE_RANGE),
    );
  } catch (error) {
    const errorCode = getErrorCode(error);
    const isMailboxFault = errorCode === 'mailboxUnavailable' || isDisconnection(errorCode);
    if (sync.session.hasFailed || !isMailboxFault) throw error;
  }
}

function reportMissingMailboxes(sync: AccountSync, selectedPaths: readonly string[]): void {
  for (const path of selectedPaths) {
    if (sync.mailboxes.some((mailbox) => mailbox.path === path)) continue;
    const nameSegments = [decodeMailboxName(sync.archive.ports.encoding, path)];
    const source = addMailboxSource(sync, { nameSegments, role: null });
    source.state = 'completed';
    source.errorCode = 'mailboxMissing';
  }
}

/** Adds a source per included mailbox, and returns the messages to fetch in reading order. */
export async function findPendingMessages(sync: AccountSync): Promise<PendingMessage[]> {
  const { archive, account, mailboxes } = sync;
  const selections = await listServerMailboxSelections(archive.database, account.id);
  const selectedPaths = selections.filter(({ isSelected }) => isSelected).map(({ path }) => path);
  const choice = { selectionMode: account.selectionMode, selectedPaths };
  const excludedLabels = getExcludedGmailLabels(mailboxes, choice);
  const included = getIncludedMailboxes(mailboxes, choice)
    .sort((left, right) => getReadRank(left) - getReadRank(right))
    .map((mailbox) => ({ mailbox, source: addMailboxSource(sync, mailbox) }));
  if (account.selectionMode === 'include') reportMissingMailboxes(sync, selectedPaths);

  for (const selection of selections) {
    if (included.some(({ mailbox }) => mailbox.path === selection.path)) continue;
    await reconcileOtherMailbox(sync, selection);
  }
  if (included.length === 0) {
    throw new ArchiveError('noMailboxesSelected', `accountId ${account.id} includes no mailbox`);
  }

  const messageLists: PendingMessage[][] = [];
  for (const { mailbox, source } of included) {
    await processMailbox(sync, source, async () => {
      messageLists.push(await findInMailbox(sync, mailbox, source, excludedLabels));
    });
  }
  return messageLists.flat();
}
