import { toDay } from '../../date-range';
import type { ErrorCode } from '../../errors/archive-error';
import { fetchBodies, fetchHeaders } from '../../imap/commands/fetch';
import type { Literal } from '../../imap/wire/response';
import { MAX_HEADER_BYTES, MAX_MESSAGE_BYTES } from '../../limits';
import { parseMessage } from '../../mime/parse-message';
import { splitIntoBatches } from '../../split-batches';
import type { IncomingMessage } from '../ingest/types';
import { isPlaceholderMessage } from '../server/exchange';
import { MailboxFetcher } from './mailbox-fetcher';
import type { AccountSync, MailboxPlan, PendingMessage } from './types';

/** Two batches are in memory at once: the one being stored and the one being received. */
const BATCH_LIMITS = {
  maxCount: 500,
  maxBytes: 4 * 1024 * 1024,
  getBytes: (message: PendingMessage) => message.sizeBytes,
};

export interface DownloadedMessage extends IncomingMessage {
  uid: number;
  gmailMessageId: string | null;
}

interface Failure {
  message: PendingMessage;
  errorCode: ErrorCode;
}

interface DownloadedBatch {
  messages: DownloadedMessage[];
  fatalError: { error: unknown } | null;
}

/** Tells the user which message failed when its subject is unknown. */
function formatPosition({ internalDate }: PendingMessage): string | undefined {
  return internalDate === null ? undefined : `Received ${toDay(internalDate)}`;
}

function toDownloadedMessage(message: PendingMessage, rawMessage: Uint8Array): DownloadedMessage {
  const { uid, gmailMessageId, internalDate, flags, gmailLabels, mailbox } = message;
  const ownLabels = mailbox.gmailLabel === null ? [] : [mailbox.gmailLabel];
  return {
    uid,
    gmailMessageId,
    rawMessage,
    internalDate,
    // \Recent describes a session, not the message.
    flags: flags.filter((flag) => flag.toLowerCase() !== '\\recent'),
    // X-GM-LABELS omits the label of the selected mailbox.
    labels: [...new Set([...ownLabels, ...gmailLabels])],
    position: formatPosition(message),
  };
}

async function recordFailures(
  { archive, run }: AccountSync,
  fetcher: MailboxFetcher,
  failures: readonly Failure[],
): Promise<void> {
  // The header of a message that made the server disconnect would do so again.
  const uids = failures
    .filter(({ errorCode }) => errorCode !== 'serverDisconnected')
    .map(({ message }) => message.uid);
  const headersByUid = new Map<number, Literal>();
  // The subjects are optional. An error that matters recurs with the next command.
  if (uids.length > 0)
    await Promise.allSettled([fetcher.fetchGroup(uids, fetchHeaders, headersByUid)]);

  for (const { message, errorCode } of failures) {
    const header = headersByUid.get(message.uid);
    const subject =
      header instanceof Uint8Array && header.length <= MAX_HEADER_BYTES
        ? parseMessage(header, archive.ports.encoding).subject
        : null;
    const position = subject ? null : formatPosition(message);
    run.addIssue(message.mailbox.source, 'failed', { errorCode, subject, position });
    message.mailbox.source.completedAmount += 1;
  }
}

async function downloadBatch(
  sync: AccountSync,
  fetcher: MailboxFetcher,
  batch: readonly PendingMessage[],
): Promise<DownloadedBatch> {
  const isTooLarge = (message: PendingMessage) => message.sizeBytes > MAX_MESSAGE_BYTES;
  const uids = batch.filter((message) => !isTooLarge(message)).map(({ uid }) => uid);
  const { itemsByUid, errorCodesByUid, fatalError } = await fetcher.fetchItems(uids, fetchBodies);

  const messages: DownloadedMessage[] = [];
  const failures: Failure[] = [];
  for (const message of batch) {
    const body = itemsByUid.get(message.uid);
    if (!(body instanceof Uint8Array)) {
      const wasDiscarded = body !== undefined || isTooLarge(message);
      const errorCode = wasDiscarded ? 'messageTooLarge' : errorCodesByUid.get(message.uid);
      if (errorCode) failures.push({ message, errorCode });
    } else if (sync.isExchange && isPlaceholderMessage(body, sync.archive.ports.encoding)) {
      failures.push({ message, errorCode: 'placeholderMessage' });
    } else {
      messages.push(toDownloadedMessage(message, body));
    }
  }
  await recordFailures(sync, fetcher, failures);
  return { messages, fatalError };
}

/**
 * Yields `messages` of `mailbox` in order, and requests each batch while the previous one is
 * stored. A message that cannot be downloaded is recorded as failed.
 */
export async function* downloadMessages(
  sync: AccountSync,
  mailbox: MailboxPlan,
  messages: readonly PendingMessage[],
): AsyncGenerator<DownloadedMessage[]> {
  const fetcher = new MailboxFetcher(sync.session, mailbox);
  const remainingBatches = splitIntoBatches(messages, BATCH_LIMITS);
  const startNextDownload = () => {
    const batch = remainingBatches.shift();
    return batch && downloadBatch(sync, fetcher, batch);
  };

  let download = startNextDownload();
  try {
    while (download) {
      const { messages: downloadedMessages, fatalError } = await download;
      download = fatalError ? undefined : startNextDownload();
      yield downloadedMessages;
      if (fatalError) throw fatalError.error;
    }
  } finally {
    // The session takes one task at a time, also after the consumer has stopped early.
    await download;
  }
}
