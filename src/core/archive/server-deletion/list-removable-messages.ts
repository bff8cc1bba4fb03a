import { getErrorCode } from '../../errors/archive-error';
import { fetchMetadata, type MessageMetadata } from '../../imap/commands/fetch';
import type { Quota } from '../../imap/commands/quota';
import { hasFlag } from '../../imap/flags';
import { getAccount } from '../../storage/accounts';
import { iterateMessages, type Message } from '../../storage/messages';
import { listAccountCopies, type CopyLocation } from '../../storage/server-deletions';
import type { Archive } from '../archive';
import { updateAccountQuota } from '../server/account-quota';
import { assertOnline } from '../server/assert-online';
import { ensureMailboxOpen } from '../server/scan-mailbox';
import { formatMailboxName, getGmailLabels } from '../server/server-mailbox';
import { withServerSession, type ServerSession } from '../server/server-session';
import { readAccountMailboxes } from '../sync/account-run';
import type { AccountMailbox } from '../sync/types';
import { createManualScope } from './deletion-scope';
import { checkMailbox, checkMessageRow } from './retention-rules';
import type { DeletionScope } from './types';

export interface RemovableMessage extends Pick<
  Message,
  'id' | 'subject' | 'fromName' | 'fromAddress' | 'date'
> {
  /** The total size of its server copies. */
  sizeBytes: number;
  /** By the server's current flags. */
  isStarred: boolean;
  /** The server mailbox of its first copy. */
  mailboxName: string;
}

export interface RemovableMail {
  quota: Quota | null;
  /** Largest first. */
  messages: RemovableMessage[];
}

interface LiveCopy {
  mailbox: AccountMailbox;
  /** Null for a Gmail message that an interrupted run may have left in Trash. */
  metadata: MessageMetadata | null;
}

/** Returns the metadata of the UIDs that the mailbox still has, or null if it cannot tell. */
async function readMetadataByUid(
  session: ServerSession,
  { path, selection: { uidValidity } }: AccountMailbox,
  uids: readonly number[],
): Promise<Map<number, MessageMetadata> | null> {
  if (uidValidity === null || uids.length === 0) return null;
  const metadataByUid = new Map<number, MessageMetadata>();
  try {
    await session.execute(async (connection) => {
      await ensureMailboxOpen(connection, { path, uidValidity });
      await fetchMetadata(connection, uids, (item) => metadataByUid.set(item.uid, item));
    });
  } catch (error) {
    if (['mailboxChanged', 'mailboxUnavailable'].includes(getErrorCode(error))) return null;
    throw error;
  }
  return metadataByUid;
}

/** Returns the copies of each message id. A Gmail message has one, whatever its labels. */
async function findLiveCopies(
  session: ServerSession,
  mailboxes: readonly AccountMailbox[],
  locations: readonly CopyLocation[],
): Promise<Map<number, LiveCopy[]>> {
  const copiesByMessageId = new Map<number, LiveCopy[]>();
  const foundGmailIds = new Set<string | null>();
  const addCopy = ({ messageId, gmailMessageId }: CopyLocation, copy: LiveCopy) => {
    copiesByMessageId.set(messageId, [...(copiesByMessageId.get(messageId) ?? []), copy]);
    if (gmailMessageId !== null) foundGmailIds.add(gmailMessageId);
  };

  const unfinishedCopies: [CopyLocation, AccountMailbox][] = [];
  for (const mailbox of mailboxes) {
    const candidates = locations.filter(
      ({ serverMailboxId, gmailMessageId }) =>
        serverMailboxId === mailbox.selection.id && !foundGmailIds.has(gmailMessageId),
    );
    const uids = candidates.map(({ uid }) => uid);
    const metadataByUid = await readMetadataByUid(session, mailbox, uids);
    if (metadataByUid === null) continue;
    for (const location of candidates) {
      const metadata = metadataByUid.get(location.uid);
      if (metadata) addCopy(location, { mailbox, metadata });
      else if (location.isDeletionPending) unfinishedCopies.push([location, mailbox]);
    }
  }
  for (const [location, mailbox] of unfinishedCopies) {
    if (location.gmailMessageId === null || foundGmailIds.has(location.gmailMessageId)) continue;
    addCopy(location, { mailbox, metadata: null });
  }
  return copiesByMessageId;
}

function toRemovableMessage(
  { id, subject, fromName, fromAddress, date, sizeBytes }: Message,
  liveCopies: readonly LiveCopy[],
  scope: DeletionScope,
): RemovableMessage[] {
  const copies = liveCopies.filter(
    ({ mailbox, metadata }) =>
      !metadata || !getGmailLabels(mailbox, metadata).some(scope.isLabelProtected),
  );
  if (!copies[0]) return [];
  return [
    {
      id,
      subject,
      fromName,
      fromAddress,
      date,
      sizeBytes: copies.reduce((sum, { metadata }) => sum + (metadata?.sizeBytes ?? sizeBytes), 0),
      isStarred: copies.some(({ metadata }) => hasFlag(metadata?.flags ?? [], '\\Flagged')),
      mailboxName: formatMailboxName(copies[0].mailbox),
    },
  ];
}

/**
 * Asks the server which archived messages it still has, and omits those that deletion is already
 * known to retain. Changes no location, so it is safe during a run.
 */
export async function listRemovableMessages(
  archive: Archive,
  accountId: string,
  signal?: AbortSignal,
): Promise<RemovableMail> {
  const { database, ports } = archive;
  await assertOnline(ports.network);
  const account = await getAccount(database, accountId);
  const locations = await listAccountCopies(database, accountId);

  return withServerSession(archive, account, { signal }, async (session) => {
    const { mailboxes, isExchange } = await readAccountMailboxes(archive, session, account);
    const scope = createManualScope(account, mailboxes);
    const deletableMailboxes = mailboxes
      .filter((mailbox) => checkMailbox(mailbox) === null)
      .sort((left, right) => Number(left.isView) - Number(right.isView));
    const copiesByMessageId = await findLiveCopies(session, deletableMailboxes, locations);

    const messages: RemovableMessage[] = [];
    for await (const message of iterateMessages(database, [...copiesByMessageId.keys()])) {
      if (checkMessageRow(message, isExchange) !== null) continue;
      messages.push(...toRemovableMessage(message, copiesByMessageId.get(message.id) ?? [], scope));
    }
    messages.sort((left, right) => right.sizeBytes - left.sizeBytes);
    return { quota: await updateAccountQuota(archive, session, accountId), messages };
  });
}
