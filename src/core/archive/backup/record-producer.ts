import type {
  BackupRecord,
  ImageMetadata,
  BackupMessageMetadata,
} from '../../backup-format/records';
import { MAX_MESSAGE_BYTES } from '../../limits';
import { splitIntoBatches } from '../../split-batches';
import { createDamagedUpdate, iterateMessages, type Message } from '../../storage/messages';
import { listRemoteImages } from '../../storage/remote-images';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import { readDeletedLocationRecords } from './deleted-locations';

type ImageLink = ImageMetadata['links'][number];

/** Keeps a record's metadata small. An image with more links is repeated. */
const LINK_LIMITS = {
  maxCount: 500,
  maxBytes: 512 * 1024,
  getBytes: (link: ImageLink) => link.url.length,
};

function toMetadata(message: Message, mailboxId: string): BackupMessageMetadata {
  return {
    type: 'message',
    id: message.id,
    mailboxId,
    accountId: message.accountId,
    date: message.date,
    internalDate: message.internalDate,
    archivedAt: message.archivedAt,
    flags: message.flags,
    labels: message.labels,
    charsetOverride: message.charsetOverride,
    externalContent: message.externalContent,
    isRestored: message.isRestored,
  };
}

/** Reads the archive's files as backup records, and reports progress and damage on `source`. */
export class RecordProducer {
  readonly intactMessageIds = new Set<number>();

  constructor(
    private readonly archive: Archive,
    private readonly run: ActiveRun,
    private readonly source: RunSource,
  ) {}

  async *produceRecords(mailboxIdsByMessageId: Map<number, string>): AsyncGenerator<BackupRecord> {
    yield* readDeletedLocationRecords(this.archive.database);
    const messageIds = [...mailboxIdsByMessageId.keys()];
    for await (const message of iterateMessages(this.archive.database, messageIds)) {
      await this.run.checkpoint();
      const mailboxId = mailboxIdsByMessageId.get(message.id) ?? message.mailboxId;
      yield await this.readMessageRecord(message, mailboxId);
      this.source.completedAmount += message.sizeBytes;
    }
    yield* this.produceImageRecords();
  }

  private async readMessageRecord(message: Message, mailboxId: string): Promise<BackupRecord> {
    const body = await this.archive.files.readFile(message).catch(() => null);
    if (body === null) return this.readDamagedRecord(message);
    this.intactMessageIds.add(message.id);
    this.source.counts.succeededCount += 1;
    return { metadata: toMetadata(message, mailboxId), body };
  }

  private async readDamagedRecord(message: Message): Promise<BackupRecord> {
    const { id: messageId, subject } = message;
    this.run.addIssue(this.source, 'failed', { errorCode: 'messageDamaged', subject, messageId });
    await this.run.commit([createDamagedUpdate([messageId], true)]);
    const salvagedBytes = await this.archive.files.salvageFile(message).catch(() => null);
    const body = salvagedBytes?.subarray(0, MAX_MESSAGE_BYTES) ?? new Uint8Array(0);
    return { metadata: { type: 'damagedMessage', subject }, body };
  }

  private async *produceImageRecords(): AsyncGenerator<BackupRecord> {
    const { database, files } = this.archive;
    for (const image of await listRemoteImages(database)) {
      await this.run.checkpoint();
      const body = await files.readFile(image).catch(() => null);
      this.source.completedAmount += image.sizeBytes;
      if (body === null) {
        this.source.errorCode = 'imagesLeftOut';
        continue;
      }
      const allLinks = await database.query<ImageLink>(
        'SELECT message_id AS messageId, url FROM message_remote_images WHERE raw_hash = ?',
        [image.rawHash],
      );
      const intactLinks = allLinks.filter(({ messageId }) => this.intactMessageIds.has(messageId));
      for (const links of splitIntoBatches(intactLinks, LINK_LIMITS)) {
        yield { metadata: { type: 'image', links }, body };
      }
    }
  }
}
