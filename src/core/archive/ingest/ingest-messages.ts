import { isInInterval, toTimeInterval, type TimeInterval } from '../../date-range';
import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { MAX_MESSAGE_BYTES } from '../../limits';
import { parseMessageInSteps } from '../../mime/parse-message';
import { splitIntoBatches } from '../../split-batches';
import { executeSteps, type Steps } from '../../steps';
import type { Archive } from '../archive';
import { isRunEndingError } from '../runs/run';
import { computeDedupKey } from './message-identity';
import { MessageWriter, type PreparedMessage, type WriteResult } from './message-writer';
import { PendingCommit } from './pending-commit';
import type { IncomingMessage, IngestOptions } from './types';

/** Bounds the parsed messages that are held at once. */
const BATCH_LIMITS = {
  maxCount: 100,
  maxBytes: 2 * 1024 * 1024,
  getBytes: (message: IncomingMessage) => message.rawMessage.length,
};

function* prepareMessage<Incoming extends IncomingMessage>(
  { ports }: Archive,
  incoming: Incoming,
): Steps<PreparedMessage<Incoming>> {
  const { rawMessage } = incoming;
  if (rawMessage.length > MAX_MESSAGE_BYTES) {
    throw new ArchiveError(
      'messageTooLarge',
      `Message length ${rawMessage.length} exceeds ${MAX_MESSAGE_BYTES}`,
    );
  }
  const parsed = yield* parseMessageInSteps(rawMessage, ports.encoding);
  return {
    incoming,
    parsed,
    date: parsed.date ?? incoming.internalDate ?? ports.clock.getTime(),
    dedupKey: yield* computeDedupKey(ports, parsed),
    rawHash: ports.crypto.hashSha256(rawMessage),
  };
}

class Ingestion<Incoming extends IncomingMessage> {
  readonly pendingCommit: PendingCommit;
  private readonly interval: TimeInterval;

  constructor(
    private readonly archive: Archive,
    private readonly options: IngestOptions<Incoming>,
    private readonly writer: MessageWriter<Incoming>,
  ) {
    this.pendingCommit = new PendingCommit(archive.ports.clock, options.run, options.source);
    this.interval = toTimeInterval(options.dateRange);
  }

  async ingestBatch(batch: readonly Incoming[]): Promise<void> {
    const messages = await this.prepareMessages(batch);
    await this.writer.beginBatch(messages);
    for (const message of messages) {
      await this.options.run.checkpoint();
      await this.ingestMessage(message);
    }
    if (this.pendingCommit.isDue()) {
      await this.pendingCommit.commit();
      this.writer.duplicateIndex.clear();
    }
  }

  private async prepareMessages(batch: readonly Incoming[]): Promise<PreparedMessage<Incoming>[]> {
    const messages: PreparedMessage<Incoming>[] = [];
    for (const incoming of batch) {
      await this.options.run.checkpoint();
      try {
        const steps = prepareMessage(this.archive, incoming);
        messages.push(await executeSteps(steps, () => this.options.run.checkpoint()));
      } catch (error) {
        this.recordFailure(error, incoming, null);
      }
    }
    return messages;
  }

  private async ingestMessage(message: PreparedMessage<Incoming>): Promise<void> {
    const { incoming, date } = message;
    let result: WriteResult = {
      outcome: { type: 'outOfRange', date },
      inserts: null,
      statements: [],
    };
    try {
      if (isInInterval(date, this.interval)) result = await this.writer.writeMessage(message);
    } catch (error) {
      this.recordFailure(error, incoming, message.parsed.subject);
      return;
    }
    const sourceStatements = this.options.createStatements?.(incoming, result.outcome) ?? [];
    this.pendingCommit.add(result.outcome.type, incoming.rawMessage.length, result.inserts, [
      ...result.statements,
      ...sourceStatements,
    ]);
    this.advanceProgress();
  }

  private recordFailure(error: unknown, { position }: Incoming, subject: string | null): void {
    const errorCode = getErrorCode(error);
    if (isRunEndingError(errorCode)) throw error;
    this.options.run.addIssue(this.options.source, 'failed', { errorCode, subject, position });
    this.advanceProgress();
  }

  private advanceProgress(): void {
    if (this.options.source.unit === 'messages') this.options.source.completedAmount += 1;
  }
}

/**
 * The only path by which messages enter the archive. A message that fails is recorded on the run
 * and the rest continue. Throws `limitReached`, `storageLow`, a cancellation, a failed commit or an
 * error from `batches`; in every case the messages before that point are committed first.
 */
export async function ingestMessages<Incoming extends IncomingMessage>(
  archive: Archive,
  batches: AsyncIterable<readonly Incoming[]> | Iterable<readonly Incoming[]>,
  options: IngestOptions<Incoming>,
): Promise<void> {
  const ingestion = new Ingestion(archive, options, await MessageWriter.create(archive, options));
  try {
    for await (const messages of batches) {
      for (const batch of splitIntoBatches<Incoming>(messages, BATCH_LIMITS)) {
        await ingestion.ingestBatch(batch);
      }
    }
  } finally {
    await ingestion.pendingCommit.commit();
  }
}
