import { ArchiveError } from '../../errors/archive-error';
import type { SqlStatement } from '../../ports/database';
import { executeSteps } from '../../steps';
import { countMessages, createDamagedUpdate, getLastMessageId } from '../../storage/messages';
import { createUpdateStatement } from '../../storage/sql';
import type { Archive } from '../archive';
import { assertFreeSpace } from '../free-space';
import { DuplicateIndex, type IndexEntry, type MessageIdentity } from './duplicate-index';
import { createMessageInserts, type MessageInserts } from './message-statements';
import type { IncomingMessage, IngestOptions, IngestOutcome } from './types';

export interface PreparedMessage<Incoming> extends MessageIdentity {
  incoming: Incoming;
  date: number;
}

/** The message's file is written. `inserts` and `statements` are not yet committed. */
export interface WriteResult {
  outcome: IngestOutcome;
  /** Null unless the message is added. */
  inserts: MessageInserts | null;
  statements: SqlStatement[];
}

/** Decides whether each message is new, and writes its file within the limit and the free space. */
export class MessageWriter<Incoming extends IncomingMessage> {
  readonly duplicateIndex: DuplicateIndex;
  private freeBytes = 0;

  private constructor(
    private readonly archive: Archive,
    private readonly options: IngestOptions<Incoming>,
    private messageCount: number,
    private lastMessageId: number,
  ) {
    this.duplicateIndex = new DuplicateIndex(archive, () => options.run.checkpoint());
  }

  /** The counters stay true because only the active run adds or deletes messages. */
  static async create<Incoming extends IncomingMessage>(
    archive: Archive,
    options: IngestOptions<Incoming>,
  ): Promise<MessageWriter<Incoming>> {
    const messageCount = await countMessages(archive.database);
    const lastMessageId = await getLastMessageId(archive.database);
    return new MessageWriter(archive, options, messageCount, lastMessageId);
  }

  /** Must precede `writeMessage` for each of `messages`. */
  async beginBatch(messages: readonly PreparedMessage<Incoming>[]): Promise<void> {
    await this.duplicateIndex.loadKeys(messages.map((message) => message.dedupKey));
    this.freeBytes = await this.archive.ports.fileSystem.getFreeBytes();
  }

  async writeMessage(message: PreparedMessage<Incoming>): Promise<WriteResult> {
    const { duplicate, contentHash, statements } = await this.duplicateIndex.findDuplicate(message);
    const result = duplicate
      ? await this.confirmDuplicate(message, duplicate)
      : await this.addMessage(message, contentHash);
    result.statements.unshift(...statements);
    return result;
  }

  private async addMessage(
    { incoming, parsed, date, dedupKey, rawHash }: PreparedMessage<Incoming>,
    contentHash: string | null,
  ): Promise<WriteResult> {
    const { ports, settings } = this.archive;
    if (this.messageCount >= settings.messageLimit) {
      throw new ArchiveError('limitReached', `messageLimit ${settings.messageLimit} reached`);
    }
    const fileId = await this.writeFile(incoming.rawMessage);
    const entry = { id: this.lastMessageId + 1, fileId, rawHash, dedupKey, contentHash };
    const hasHtmlBody = parsed.bodyParts.some((part) => part.mimeType === 'text/html');
    const externalContentIfEnabled = hasHtmlBody ? 'pending' : 'complete';
    const fields = {
      mailboxId: await this.options.resolveMailboxId(incoming),
      accountId: this.options.accountId,
      runId: this.options.run.id,
      date,
      internalDate: incoming.internalDate,
      flags: incoming.flags,
      labels: incoming.labels,
      externalContent: this.options.fetchExternal ? externalContentIfEnabled : 'disabled',
      archivedAt: ports.clock.getTime(),
      ...entry,
    } as const;
    const inserts = await executeSteps(createMessageInserts(ports.encoding, parsed, fields), () =>
      this.options.run.checkpoint(),
    );
    this.lastMessageId += 1;
    this.messageCount += 1;
    this.duplicateIndex.add(entry);
    return { outcome: { type: 'added', messageId: entry.id, date }, inserts, statements: [] };
  }

  /** A message is a duplicate only of an intact copy, so a damaged file is replaced. */
  private async confirmDuplicate(
    { incoming, rawHash, date }: PreparedMessage<Incoming>,
    entry: IndexEntry,
  ): Promise<WriteResult> {
    const outcome = { type: 'duplicate', messageId: entry.id, date } as const;
    if (await this.archive.files.isIntact(entry)) {
      return {
        outcome,
        inserts: null,
        statements: entry.isDamaged ? [createDamagedUpdate([entry.id], false)] : [],
      };
    }
    const fileId = await this.writeFile(incoming.rawMessage);
    await this.archive.files.fsyncFiles([fileId]);
    Object.assign(entry, { fileId, rawHash });
    const repair = createUpdateStatement('messages', entry.id, {
      file_id: fileId,
      raw_hash: rawHash,
      size_bytes: incoming.rawMessage.length,
      is_fsynced: 1,
      is_damaged: 0,
    });
    return { outcome, inserts: null, statements: [repair] };
  }

  private async writeFile(rawMessage: Uint8Array): Promise<string> {
    assertFreeSpace(this.freeBytes, rawMessage.length);
    this.freeBytes -= rawMessage.length;
    const fileId = this.archive.files.createFileId(this.options.run.id);
    await this.archive.files.writeFile(fileId, rawMessage);
    return fileId;
  }
}
