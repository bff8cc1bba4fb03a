import { ArchiveError } from '../../errors/archive-error';
import { addDeletedFlag, expungeMailbox, expungeMessages } from '../../imap/commands/delete';
import { searchDeletedUids, searchExistingUids } from '../../imap/commands/search';
import { selectMailbox } from '../../imap/commands/select';
import type { ImapConnection, MailboxIdentity } from '../../imap/connection';
import type { RunSource } from '../runs/run';

/** Opens the mailbox for changes. Throws unless its UIDs still name the same messages. */
export async function selectForDeletion(
  connection: ImapConnection,
  { path, uidValidity }: MailboxIdentity,
): Promise<void> {
  const selected = await selectMailbox(connection, path);
  if (selected.uidValidity !== uidValidity) {
    throw new ArchiveError('mailboxChanged', `UIDVALIDITY is no longer ${uidValidity}`);
  }
  if (selected.isReadOnly) throw new ArchiveError('mailboxReadOnly', 'SELECT answered READ-ONLY');
}

function assertNoOtherFlagged(flaggedUids: readonly number[], uids: readonly number[]): void {
  const ownUids = new Set(uids);
  const otherUid = flaggedUids.find((uid) => !ownUids.has(uid));
  if (otherUid !== undefined) {
    throw new ArchiveError('otherMailFlagged', `EXPUNGE would also remove uid ${otherUid}`);
  }
}

/**
 * Irreversible, and safe to repeat. Returns those of `uids` that the server still has. Sets a notice
 * on `source` if other mail was removed with them.
 */
export async function expungeUids(
  connection: ImapConnection,
  mailbox: MailboxIdentity,
  uids: readonly number[],
  source: RunSource,
): Promise<number[]> {
  await selectForDeletion(connection, mailbox);
  if (connection.hasCapability('UIDPLUS')) {
    await addDeletedFlag(connection, uids);
    await expungeMessages(connection, uids);
  } else {
    assertNoOtherFlagged(await searchDeletedUids(connection), uids);
    await addDeletedFlag(connection, uids);
    // Another client may have flagged a message in the meantime.
    const flaggedUids = await searchDeletedUids(connection);
    assertNoOtherFlagged(flaggedUids, uids);
    // IMAP has no lock, so a flag that is set during this round trip can only be detected.
    const expungedCount = await expungeMailbox(connection);
    if (expungedCount > flaggedUids.length) source.errorCode = 'otherMailExpunged';
  }
  // STORE and EXPUNGE answer OK even when they change nothing.
  return searchExistingUids(connection, uids);
}
