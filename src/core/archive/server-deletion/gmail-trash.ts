import { ArchiveError } from '../../errors/archive-error';
import { moveMessages } from '../../imap/commands/delete';
import { fetchMetadata } from '../../imap/commands/fetch';
import { searchExistingUids, searchUidsByGmailMessageIds } from '../../imap/commands/search';
import { examineMailbox } from '../../imap/commands/select';
import type { ImapConnection, MailboxIdentity } from '../../imap/connection';
import { expungeUids, selectForDeletion } from './expunge-uids';
import type { DeletionOutcome, DeletionOutcomes, MailboxDeletion, ServerCopy } from './types';

/** Returns those of `uids` that are still in the mailbox afterwards. */
async function moveToTrash(
  connection: ImapConnection,
  mailbox: MailboxIdentity,
  trashPath: string,
  uids: readonly number[],
): Promise<number[]> {
  if (mailbox.path === trashPath || uids.length === 0) return [];
  await selectForDeletion(connection, mailbox);
  await moveMessages(connection, uids, trashPath);
  return searchExistingUids(connection, uids);
}

/** Trash also holds other mail, so a UID counts only if its X-GM-MSGID is the expected one. */
async function findInTrash(
  connection: ImapConnection,
  path: string,
  copies: readonly ServerCopy[],
) {
  const { uidValidity } = await examineMailbox(connection, path);
  const gmailMessageIds = copies.flatMap(({ gmailMessageId }) => gmailMessageId ?? []);
  const foundUids = await searchUidsByGmailMessageIds(connection, gmailMessageIds);
  const uidsByGmailId = new Map<string | null, number>();
  await fetchMetadata(connection, foundUids, ({ uid, gmailMessageId }) => {
    if (gmailMessageId !== null && gmailMessageIds.includes(gmailMessageId)) {
      uidsByGmailId.set(gmailMessageId, uid);
    }
  });
  return { trash: { path, uidValidity }, uidsByGmailId };
}

/**
 * On Gmail, an expunge outside Trash only removes a label and frees nothing. `absentCopies` have
 * left the mailbox, and are in Trash if an earlier run stopped after moving them.
 */
export async function deleteThroughTrash(
  { session, mailboxes, source }: MailboxDeletion,
  mailbox: MailboxIdentity,
  presentCopies: readonly ServerCopy[],
  absentCopies: readonly ServerCopy[],
): Promise<DeletionOutcomes> {
  const trashPath = mailboxes.find(({ role }) => role === 'trash')?.path;
  if (trashPath === undefined) throw new ArchiveError('trashUnavailable', 'LIST has no \\Trash');
  const copies = [...presentCopies, ...absentCopies];

  const uids = presentCopies.map(({ uid }) => uid);
  const unmovedUids = await session.execute((connection) =>
    moveToTrash(connection, mailbox, trashPath, uids),
  );
  const { trash, uidsByGmailId } = await session.execute((connection) =>
    findInTrash(connection, trashPath, copies),
  );
  const trashUids = [...uidsByGmailId.values()];
  const remainingUids = await session.execute((connection) =>
    expungeUids(connection, trash, trashUids, source),
  );

  function getOutcome(copy: ServerCopy): DeletionOutcome {
    const trashUid = uidsByGmailId.get(copy.gmailMessageId);
    if (trashUid !== undefined) {
      return remainingUids.includes(trashUid) ? 'expungePending' : 'removed';
    }
    if (absentCopies.includes(copy)) return 'absent';
    // Gmail can take a moment to show a moved message in Trash.
    return unmovedUids.includes(copy.uid) ? 'deletionIgnored' : 'expungePending';
  }
  return new Map(copies.map((copy) => [copy, getOutcome(copy)]));
}
