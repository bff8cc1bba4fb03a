import { OPEN_DATE_RANGE } from '../../date-range';
import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import type { Account } from '../../storage/accounts';
import { getMessages, type Message } from '../../storage/messages';
import { listLiveLocations } from '../../storage/server-locations';
import type { Archive } from '../archive';
import { isRunEndingError, type RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { scanMailbox } from '../server/scan-mailbox';
import { addMailboxSource, startAccountRun } from '../sync/account-run';
import { reconcileLocations } from '../sync/reconcile-locations';
import type { AccountRun, AccountMailbox } from '../sync/types';
import { DestinationIndex } from './destination-index';
import { restoreMessage, type RestoreContext } from './restore-message';

/** Every later message would fail in the same way. */
const RESTORE_ENDING_CODES: ErrorCode[] = ['serverFull', 'mailboxChanged', 'writeFailed'];

export interface RestoreOptions {
  account: Pick<Account, 'id' | 'label'>;
  /** The wire name of the destination mailbox. */
  path: string;
  messageIds: readonly number[];
}

async function openDestination(
  accountRun: AccountRun,
  { path, selection }: AccountMailbox,
  messages: readonly Message[],
): Promise<RestoreContext> {
  const { archive, run, session, account, isExchange } = accountRun;
  const scan = await scanMailbox(session, path, OPEN_DATE_RANGE);
  await reconcileLocations(accountRun, selection, scan);
  const destination = {
    path,
    uidValidity: scan.uidValidity,
    serverMailboxId: selection.id,
    precedingUid: scan.uids.reduce((highestUid, uid) => Math.max(highestUid, uid), 0),
  };

  const recordedUidsByMessageId = new Map(messages.map(({ id }) => [id, [] as number[]]));
  const messageIds = messages.map(({ id }) => id);
  for (const location of await listLiveLocations(archive.database, account.id, messageIds)) {
    if (location.serverMailboxId !== selection.id || location.messageId === null) continue;
    recordedUidsByMessageId.get(location.messageId)?.push(location.uid);
  }
  const index = new DestinationIndex(archive.ports, session, destination, () => run.checkpoint());
  await index.loadCandidates(messages);
  return { archive, run, session, isExchange, destination, index, recordedUidsByMessageId };
}

async function restoreMessages(
  context: RestoreContext,
  source: RunSource,
  messages: readonly Message[],
): Promise<void> {
  const { run, session } = context;
  for (const message of messages) {
    await run.checkpoint();
    try {
      source.counts[await restoreMessage(context, message)] += 1;
    } catch (error) {
      const errorCode = run.getErrorCode(error);
      const isFatal = isRunEndingError(errorCode) || RESTORE_ENDING_CODES.includes(errorCode);
      if (isFatal || session.hasFailed) throw error;
      const { subject, id: messageId } = message;
      run.addIssue(source, 'failed', { errorCode, subject, messageId });
    }
    source.completedAmount += 1;
  }
}

async function restoreToMailbox(accountRun: AccountRun, { path, messageIds }: RestoreOptions) {
  const { archive, run } = accountRun;
  const mailbox = accountRun.mailboxes.find((candidate) => candidate.path === path);
  if (!mailbox) throw new ArchiveError('mailboxMissing', 'The server does not list the path');
  const messages = await getMessages(archive.database, messageIds);
  if (messages.length === 0) throw new ArchiveError('messageMissing', 'No messageId exists');
  // Many clients list a mailbox in upload order.
  messages.sort((left, right) => left.date - right.date);

  const source = addMailboxSource(accountRun, mailbox);
  source.totalAmount = messages.length;
  await run.processSource(source, async () => {
    const context = await openDestination(accountRun, mailbox, messages);
    run.phase = null;
    await restoreMessages(context, source, messages);
  });
}

/**
 * Uploads archived messages to a server mailbox. One that is already there counts as a duplicate,
 * so repeating a restore creates no second copy. One that fails is recorded and the rest continue.
 * Throws `archiveBusy` during another run.
 */
export function startRestore(archive: Archive, options: RestoreOptions): RunHandle {
  return startAccountRun(archive, 'restore', options.account, (accountRun) =>
    restoreToMailbox(accountRun, options),
  );
}
