import { isOpenDateRange, type DateRange } from '../../date-range';
import { getErrorCode } from '../../errors/archive-error';
import { getMessageCount } from '../../imap/commands/status';
import type { ImapConnection } from '../../imap/connection';
import { ImapCommandError } from '../../imap/errors';
import { getAccount } from '../../storage/accounts';
import { listRecordedUids } from '../../storage/server-locations';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import type { Archive } from '../archive';
import { getDefaultSelectedPaths } from './mailbox-selection';
import { findNewUids, scanMailbox } from './scan-mailbox';
import { readServerMailboxes, type ServerMailbox } from './server-mailbox';
import { withServerSession } from './server-session';

export interface CountedServerMailbox extends ServerMailbox {
  /** Null if the mailbox is not selectable or the server gave no count. */
  messageCount: number | null;
}

interface ServerMailboxListing {
  /** In display order. The depth of a mailbox is `nameSegments.length - 1`. */
  mailboxes: CountedServerMailbox[];
  /** The saved checkboxes, or the default ones for an account that has never been set up. */
  selectedPaths: string[];
}

async function addMessageCount(
  connection: ImapConnection,
  mailbox: ServerMailbox,
): Promise<CountedServerMailbox> {
  try {
    const { isSelectable, path } = mailbox;
    return {
      ...mailbox,
      messageCount: isSelectable ? await getMessageCount(connection, path) : null,
    };
  } catch (error) {
    // iCloud lists mailboxes that it cannot open.
    if (error instanceof ImapCommandError) return { ...mailbox, messageCount: null };
    throw error;
  }
}

export async function listServerMailboxes(
  archive: Archive,
  accountId: string,
  signal?: AbortSignal,
): Promise<ServerMailboxListing> {
  const account = await getAccount(archive.database, accountId);
  const mailboxes = await withServerSession(archive, account, { signal }, (session) =>
    session.execute(async (connection) => {
      const listedMailboxes = await readServerMailboxes(connection, account);
      return Promise.all(listedMailboxes.map((mailbox) => addMessageCount(connection, mailbox)));
    }),
  );
  const selections = await listServerMailboxSelections(archive.database, accountId);
  const savedPaths = new Set(selections.filter((row) => row.isSelected).map(({ path }) => path));
  const isSetUp = savedPaths.size > 0 || account.selectionMode === 'exclude';
  const selectedPaths = isSetUp
    ? mailboxes.map(({ path }) => path).filter((path) => savedPaths.has(path))
    : getDefaultSelectedPaths(mailboxes, account.selectionMode);
  return { mailboxes, selectedPaths };
}

/** Counts, by path, the messages in `dateRange` that no sync has archived. Changes nothing. */
export async function countNewMessages(
  archive: Archive,
  accountId: string,
  mailboxes: readonly CountedServerMailbox[],
  dateRange: DateRange,
  signal?: AbortSignal,
): Promise<Record<string, number>> {
  const { database } = archive;
  const account = await getAccount(database, accountId);
  const selections = await listServerMailboxSelections(database, accountId);
  const selectionsByPath = new Map(selections.map((selection) => [selection.path, selection]));
  const hasRange = !isOpenDateRange(dateRange);

  return withServerSession(archive, account, { signal }, async (session) => {
    async function countInMailbox({ path, messageCount }: CountedServerMailbox): Promise<number> {
      const selection = selectionsByPath.get(path);
      const wasScanned = selection !== undefined && selection.uidValidity !== null;
      if (!messageCount || (!hasRange && !wasScanned)) return messageCount ?? 0;
      try {
        const scan = await scanMailbox(session, path, dateRange);
        const recordedUids = selection
          ? await listRecordedUids(database, selection.id, scan.uidValidity)
          : [];
        return findNewUids(scan, recordedUids, dateRange).newUids.length;
      } catch (error) {
        if (getErrorCode(error) === 'mailboxUnavailable') return 0;
        throw error;
      }
    }

    const entries: [string, number][] = [];
    for (const mailbox of mailboxes) entries.push([mailbox.path, await countInMailbox(mailbox)]);
    return Object.fromEntries(entries);
  });
}
