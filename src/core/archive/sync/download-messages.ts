import { toDay } from '../../date-range';
import type { ErrorCode } from '../../errors/archive-error';
import { fetchBodies, fetchHeaders } from '../../imap/commands/fetch';
import type { Literal } from '../../imap/wire/response';
import { MAX_HEADER_BYTES, MAX_MESSAGE_BYTES } from '../../limits';
import { parseMessage } from '../../mime/parse-message';
import { splitIntoBatches } from '../../split-batches';
import type { IncomingMessage } from '../ingest/types';
import type { ActiveRun } from '../runs/active-run';
import { isDisconnection } from '../server/classify-error';
import { isPlaceholderMessage, readQuotedSubject } from '../server/exchange';
import { getGmailLabels } from '../server/server-mailbox';
import { MailboxFetcher } from './mailbox-fetcher';
import type { AccountRun, MailboxPlan, PendingMessage } from './types';

const MAX_BATCH_COUNT = 500;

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
  const { uid, gmailMessageId, internalDate, flags, mailbox } = message;
  return {
    uid,
    gmailMessageId,
    rawMessage,
    internalDate,
    // \Recent describes a session, not the message.
    flags: flags.filter((flag) => flag.toLowerCase() !== '\\recent'),
    labels: [...new Set(getGmailLabels(mailbox, message))],
    position: formatPosition(message),
  };
}

function recordFailure(
  run: ActiveRun,
  { message, errorCode }: Failure,
  subject: string | null,
): void {
  const position = subject ? null : formatPosition(message);
  run.addIssue(message.mailbox.source, 'failed', { errorCode, subject, position });
  message.mailbox.source.completedAmount += 1;
}

async function recordFailures(
  { archive, run }: AccountRun,
  fetcher: MailboxFetcher,
  failures: readonly Failure[],
): Promise<void> {
  // The header of a message that made the server disconnect would do so again.
  const uids = failures
    .filter(({ errorCode }) => !isDisconnection(errorCode))
    .map(({ message }) => message.uid);
  const headersByUid = new Map<number, Literal>();
  // The subjects are optional. An error that matters recurs with the next command.
  if (uids.length > 0)
    await Promise.allSettled([fetcher.fetchGroup(uids, fetchHeaders, headersByUid)]);

  for (const failure of failures) {
    const header = headersByUid.get(failure.message.uid);
    const subject =
      header instanceof Uint8Array && header.length <= MAX_HEADER_BYTES
        ? parseMessage(header, archive.ports.encoding).subject
        : null;
    recordFailure(run, failure, subject);
  }
}

async function downloadBatch(
  accountRun: AccountRun,
  fetcher: MailboxFetcher,
  batch: readonly PendingMessage[],
): Promise<DownloadedBatch> {
  const isTooLarge = (message: PendingMessage) => message.sizeBytes > MAX_MESSAGE_BYTES;
  const uids = batch.filter((message) => !isTooLarge(message)).map(({ uid }) => uid);
  const { clock, encoding } = accountRun.archive.ports;
  const startTime = clock.getTime();
  const { itemsByUid, errorCodesByUid, fatalError } = await fetcher.fetchItems(uids, fetchBodies);
  const durationMs = clock.getTime() - startTime;

  const messages: DownloadedMessage[] = [];
  const failures: Failure[] = [];
  for (const message of batch) {
    const body = itemsByUid.get(message.uid);
    if (!(body instanceof Uint8Array)) {
      const wasDiscarded = body !== undefined || isTooLarge(message);
      const errorCode = wasDiscarded ? 'messageTooLarge' : errorCodesByUid.get(message.uid);
      if (errorCode) failures.push({ message, errorCode });
    } else if (accountRun.isExchange && isPlaceholderMessage(body, encoding)) {
      // The header is the placeholder's too, so fetching it would not identify the item.
      recordFailure(
        accountRun.run,
        { message, errorCode: 'placeholderMessage' },
        readQuotedSubject(body, encoding),
      );
    } else {
      messages.push(toDownloadedMessage(message, body));
    }
  }
  const byteCount = messages.reduce((total, { rawMessage }) => total + rawMessage.length, 0);
  accountRun.batchSizer.recordDownload(byteCount, durationMs);
  await recordFailures(accountRun, fetcher, failures);
  return { messages, fatalError };
}

/**
 * Downloads `messages` of `mailbox`, and requests the first batch at once. A message that cannot be
 * downloaded is recorded as failed.
 */
export class MailboxDownload {
  private readonly fetcher: MailboxFetcher;
  private readonly remainingMessages: PendingMessage[];
  private activeBatch: Promise<DownloadedBatch> | undefined;

  constructor(
    private readonly accountRun: AccountRun,
    readonly mailbox: MailboxPlan,
    messages: readonly PendingMessage[],
  ) {
    this.fetcher = new MailboxFetcher(accountRun, mailbox);
    this.remainingMessages = [...messages];
    this.activeBatch = this.requestNextBatch();
  }

  /**
   * Yields the messages in order, and requests each batch while the previous one is stored. Calls
   * `onReceived` when the last batch has arrived, and so the session is free.
   */
  async *readBatches(onReceived?: () => void): AsyncGenerator<DownloadedMessage[]> {
    this.watchLastBatch(onReceived);
    while (this.activeBatch) {
      const { messages, fatalError } = await this.activeBatch;
      this.activeBatch = fatalError ? undefined : this.requestNextBatch();
      this.watchLastBatch(onReceived);
      yield messages;
      if (fatalError) throw fatalError.error;
    }
  }

  /** The session takes one task at a time, also after the consumer has stopped early. */
  async waitUntilIdle(): Promise<void> {
    await this.activeBatch;
  }

  /** If the active batch is the last, its arrival calls `onReceived` before any waiter resumes. */
  private watchLastBatch(onReceived: (() => void) | undefined): void {
    if (this.remainingMessages.length > 0) return;
    this.activeBatch = this.activeBatch?.then((batch) => {
      if (!batch.fatalError) onReceived?.();
      return batch;
    });
  }

  private requestNextBatch(): Promise<DownloadedBatch> | undefined {
    const [batch] = splitIntoBatches(this.remainingMessages.slice(0, MAX_BATCH_COUNT), {
      maxCount: MAX_BATCH_COUNT,
      maxBytes: this.accountRun.batchSizer.maxBytes,
      getBytes: ({ sizeBytes }) => sizeBytes,
    });
    if (!batch) return undefined;
    this.remainingMessages.splice(0, batch.length);
    return downloadBatch(this.accountRun, this.fetcher, batch);
  }
}
