import { getErrorCode } from '../../errors/archive-error';
import { fetchMetadata, isGmail, type MessageMetadata } from '../../imap/commands/fetch';
import { searchExistingUids } from '../../imap/commands/search';
import type { ImapConnection, MailboxIdentity } from '../../imap/connection';
import type { SqlStatement } from '../../ports/database';
import { createDeletionUpdate } from '../../storage/server-deletions';
import { createUpdateStatement } from '../../storage/sql';
import { isRunEndingError } from '../runs/run';
import { getGmailLabels } from '../server/server-mailbox';
import { checkArchivedCopy, checkServerCopy } from './check-copy';
import { expungeUids, selectForDeletion } from './expunge-uids';
import { deleteThroughTrash } from './gmail-trash';
import type { DeletionOutcomes, MailboxDeletion, ServerCopy } from './types';

async function readServerState(
  connection: ImapConnection,
  mailbox: MailboxIdentity,
  uids: readonly number[],
) {
  await selectForDeletion(connection, mailbox);
  const metadataByUid = new Map<number, MessageMetadata>();
  await fetchMetadata(connection, uids, (metadata) => metadataByUid.set(metadata.uid, metadata));
  // A missing FETCH response does not prove that the message is gone.
  const unansweredUids = uids.filter((uid) => !metadataByUid.has(uid));
  const unreadableUids = new Set(await searchExistingUids(connection, unansweredUids));
  return { metadataByUid, unreadableUids, isGmail: isGmail(connection) };
}

function createLabelUpdate({ message }: ServerCopy, serverLabels: string[]): SqlStatement[] {
  const labels = [...new Set([...message.labels, ...serverLabels])];
  if (labels.length === message.labels.length) return [];
  return [createUpdateStatement('messages', message.id, { labels: JSON.stringify(labels) })];
}

async function expungeCopies(
  { session, source }: MailboxDeletion,
  mailbox: MailboxIdentity,
  copies: readonly ServerCopy[],
): Promise<DeletionOutcomes> {
  if (copies.length === 0) return new Map();
  const uids = copies.map(({ uid }) => uid);
  const remainingUids = new Set(
    await session.execute((connection) => expungeUids(connection, mailbox, uids, source)),
  );
  return new Map(
    copies.map((copy) => [copy, remainingUids.has(copy.uid) ? 'deletionIgnored' : 'removed']),
  );
}

/** Sets the outcome of each of `copies`, whose archived copies have been verified. */
async function deleteVerifiedCopies(
  deletion: MailboxDeletion,
  mailbox: MailboxIdentity,
  copies: readonly ServerCopy[],
  outcomes: DeletionOutcomes,
): Promise<void> {
  const { run, session, account } = deletion;
  const uids = copies.map(({ uid }) => uid);
  const server = await session.execute((connection) => readServerState(connection, mailbox, uids));

  const approvedCopies: ServerCopy[] = [];
  const absentCopies: ServerCopy[] = [];
  const labelUpdates: SqlStatement[] = [];
  for (const copy of copies) {
    const metadata = server.metadataByUid.get(copy.uid);
    if (!metadata) {
      if (server.unreadableUids.has(copy.uid)) outcomes.set(copy, 'messageUnavailable');
      else absentCopies.push(copy);
      continue;
    }
    const reason = await checkServerCopy(deletion, copy, metadata);
    if (reason !== null) {
      outcomes.set(copy, reason);
      continue;
    }
    approvedCopies.push(copy);
    labelUpdates.push(...createLabelUpdate(copy, getGmailLabels(deletion.mailbox, metadata)));
  }

  // Trash discards labels, and a run that stops from here on must be recognizable as unfinished.
  await run.commit([
    ...labelUpdates,
    ...createDeletionUpdate(account.id, approvedCopies, 'pending'),
  ]);
  await run.checkpoint();

  // On Gmail an absent copy may be in Trash, so `deleteThroughTrash` decides its outcome.
  if (!server.isGmail) absentCopies.forEach((copy) => outcomes.set(copy, 'absent'));
  const results = server.isGmail
    ? await deleteThroughTrash(deletion, mailbox, approvedCopies, absentCopies)
    : await expungeCopies(deletion, mailbox, approvedCopies);
  for (const [copy, outcome] of results) outcomes.set(copy, outcome);
}

/**
 * Checks `copies` of one mailbox and deletes those that pass. A refusal by the server retains the
 * batch. Throws only if the run or the connection cannot continue.
 */
export async function deleteBatch(
  deletion: MailboxDeletion,
  mailbox: MailboxIdentity,
  copies: readonly ServerCopy[],
): Promise<DeletionOutcomes> {
  const { run, session } = deletion;
  const outcomes: DeletionOutcomes = new Map();
  const listUndecidedCopies = () => copies.filter((copy) => !outcomes.has(copy));

  for (const copy of copies) {
    await run.checkpoint();
    const reason = await checkArchivedCopy(deletion, copy);
    if (reason !== null) outcomes.set(copy, reason);
  }
  if (outcomes.size === copies.length) return outcomes;

  try {
    await deleteVerifiedCopies(deletion, mailbox, listUndecidedCopies(), outcomes);
  } catch (error) {
    const errorCode = getErrorCode(error);
    const isLocalFailure = errorCode === 'writeFailed' || errorCode === 'unexpected';
    if (session.hasFailed || isRunEndingError(errorCode) || isLocalFailure) throw error;
    for (const copy of listUndecidedCopies()) outcomes.set(copy, errorCode);
  }
  return outcomes;
}
