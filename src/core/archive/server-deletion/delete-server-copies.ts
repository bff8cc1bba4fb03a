import { fsyncMessageFiles } from '../../storage/file-maintenance';
import { getMessages } from '../../storage/messages';
import type { CopyLocation } from '../../storage/server-deletions';
import { checkpointDatabase } from '../../storage/sql';
import type { RunSource } from '../runs/run';
import type { AccountRun, AccountMailbox } from '../sync/types';
import { deleteBatch } from './delete-batch';
import { recordOutcomes } from './record-outcomes';
import type { DeletionScope, MailboxDeletion } from './types';

/** Keeps each command well within the inactivity timeout, and each check close to its STORE. */
const BATCH_SIZE = 100;

interface MailboxCopies {
  mailbox: AccountMailbox;
  uidValidity: number;
  locations: CopyLocation[];
}

/** Lower is preferred: a confirmed mailbox, then a copy still on the server, then no view. */
function getCopyRank(
  scope: DeletionScope,
  mailbox: AccountMailbox,
  location: CopyLocation,
): number {
  const confirmationRank = scope.isMailboxConfirmed(mailbox) ? 0 : 4;
  const presenceRank = location.isOnServer ? 0 : 2;
  return confirmationRank + presenceRank + Number(mailbox.isView);
}

/**
 * Groups `locations` by mailbox, and omits those whose mailbox or UIDVALIDITY no longer exists. A
 * Gmail message is listed once: in a confirmed mailbox that still has it, if there is one.
 */
export function groupByMailbox(
  mailboxes: readonly AccountMailbox[],
  scope: DeletionScope,
  locations: readonly CopyLocation[],
): MailboxCopies[] {
  const groups = new Map<number, MailboxCopies>();
  for (const mailbox of mailboxes) {
    const { id, uidValidity } = mailbox.selection;
    if (uidValidity !== null) groups.set(id, { mailbox, uidValidity, locations: [] });
  }
  const rankedLocations = locations.flatMap((location) => {
    const group = groups.get(location.serverMailboxId);
    if (group?.uidValidity !== location.uidValidity) return [];
    return { location, group, rank: getCopyRank(scope, group.mailbox, location) };
  });

  const listedGmailIds = new Set<string>();
  for (const { location, group } of rankedLocations.sort((left, right) => left.rank - right.rank)) {
    if (location.gmailMessageId !== null) {
      if (listedGmailIds.has(location.gmailMessageId)) continue;
      listedGmailIds.add(location.gmailMessageId);
    }
    group.locations.push(location);
  }
  return [...groups.values()].filter((group) => group.locations.length > 0);
}

/**
 * The only path by which mail is deleted from a server. Counts each copy on `source` as removed or
 * retained, unless it had already left the server, and calls `onProgress` after each batch.
 */
export async function deleteServerCopies(
  accountRun: AccountRun,
  scope: DeletionScope,
  { mailbox, uidValidity, locations }: MailboxCopies,
  source: RunSource,
  onProgress?: (copyCount: number) => void,
): Promise<void> {
  const { archive, session } = accountRun;
  const deletion: MailboxDeletion = { ...accountRun, scope, mailbox, source };
  await fsyncMessageFiles(archive);
  // SQLite silently drops the commits after a damaged WAL frame, and recovery would then remove
  // their files as uncommitted.
  await checkpointDatabase(archive.database);

  // A plain EXPUNGE acts on the whole mailbox, including what an interrupted run flagged.
  const hasUidplus = await session.execute((connection) =>
    Promise.resolve(connection.hasCapability('UIDPLUS')),
  );
  const batchSize = hasUidplus ? BATCH_SIZE : locations.length;

  for (let offset = 0; offset < locations.length; offset += batchSize) {
    const batch = locations.slice(offset, offset + batchSize);
    const messages = await getMessages(
      archive.database,
      batch.map(({ messageId }) => messageId),
    );
    const messagesById = new Map(messages.map((message) => [message.id, message]));
    const copies = batch.flatMap((location) => {
      const message = messagesById.get(location.messageId);
      return message ? { ...location, message } : [];
    });
    const outcomes = await deleteBatch(deletion, { path: mailbox.path, uidValidity }, copies);
    onProgress?.(batch.length);
    await recordOutcomes(deletion, outcomes);
  }
}
