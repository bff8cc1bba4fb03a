import { BackupReader } from '../../backup-format/backup-reader';
import type { BackupRecord, BackupMessageMetadata } from '../../backup-format/records';
import { OPEN_DATE_RANGE } from '../../date-range';
import { ArchiveError } from '../../errors/archive-error';
import { parseMessage } from '../../mime/parse-message';
import type { SqlStatement } from '../../ports/database';
import { completeSteps } from '../../steps';
import { createUpdateStatement } from '../../storage/sql';
import type { Archive } from '../archive';
import { ingestMessages } from '../ingest/ingest-messages';
import { createTextUpdateStatements } from '../ingest/message-statements';
import type { IncomingMessage, IngestOutcome } from '../ingest/types';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { createBackedUpUpdate } from './backup-status';
import { createDeletedLocationInserts } from './deleted-locations';
import { mergeManifest, type MergedIds } from './merge-manifest';
import type { BackupRestorePlan } from './plan-backup-restore';
import { restoreImage } from './restore-image';

const BATCH_BYTES = 1024 * 1024;
const BATCH_COUNT = 100;

interface BackupMessage extends IncomingMessage, BackupMessageMetadata {}

class BackupRestore {
  /** The archive's id for each message of the backup that was added or found. */
  private readonly messageIds = new Map<number, number>();
  private firstImageRecord: BackupRecord | null = null;

  constructor(
    private readonly archive: Archive,
    private readonly run: ActiveRun,
    private readonly source: RunSource,
    private readonly reader: BackupReader,
    private readonly ids: MergedIds,
  ) {}

  /** Skips `overLimitIds` and throws `limitReached` last, so that later duplicates still repair. */
  async restoreMessages(overLimitIds: ReadonlySet<number>): Promise<void> {
    await ingestMessages(this.archive, this.readMessageBatches(overLimitIds), {
      run: this.run,
      source: this.source,
      accountId: null,
      dateRange: OPEN_DATE_RANGE,
      fetchExternal: false,
      resolveMailboxId: ({ mailboxId }) => Promise.resolve(this.ids.mailboxIds.getId(mailboxId)),
      createStatements: (message, outcome) => this.createStatements(message, outcome),
    });
    if (overLimitIds.size > 0) {
      throw new ArchiveError('limitReached', `${overLimitIds.size} messages exceed messageLimit`);
    }
  }

  /** Skips the messages that the limit left unread. */
  async restoreImages(): Promise<void> {
    if (this.firstImageRecord) await this.restoreImageRecord(this.firstImageRecord);
    for await (const record of this.reader.readRecords()) {
      await this.run.checkpoint();
      await this.restoreImageRecord(record);
    }
  }

  private async *readMessageBatches(
    skippedIds: ReadonlySet<number>,
  ): AsyncGenerator<BackupMessage[]> {
    let batch: BackupMessage[] = [];
    let batchBytes = 0;
    for await (const { metadata, body } of this.reader.readRecords()) {
      await this.run.checkpoint();
      if (metadata.type === 'deletedLocations') {
        const accountId = this.ids.accountIds.getId(metadata.accountId);
        await this.run.commit(createDeletedLocationInserts(accountId, metadata));
        continue;
      }
      if (metadata.type === 'image') {
        this.firstImageRecord = { metadata, body };
        break;
      }
      if (metadata.type === 'damagedMessage') {
        const { subject } = metadata;
        this.run.addIssue(this.source, 'failed', { errorCode: 'damagedWhenBackedUp', subject });
        this.source.completedAmount += 1;
        continue;
      }
      if (skippedIds.has(metadata.id)) continue;
      batch.push({ ...metadata, rawMessage: body });
      batchBytes += body.length;
      if (batch.length >= BATCH_COUNT || batchBytes >= BATCH_BYTES) {
        yield batch;
        batch = [];
        batchBytes = 0;
      }
    }
    yield batch;
  }

  /** A message that the archive already has keeps its own mailbox and flags. */
  private createStatements(message: BackupMessage, outcome: IngestOutcome): SqlStatement[] {
    if (outcome.type === 'outOfRange') return [];
    const { messageId } = outcome;
    const { createdAt } = this.reader.manifest;
    this.messageIds.set(message.id, messageId);
    if (outcome.type === 'duplicate') {
      const backedUpUpdate = createBackedUpUpdate([messageId], createdAt);
      // The mark exempts the server's copy from deletion.
      const restoredUpdate = createUpdateStatement('messages', messageId, { is_restored: 1 });
      return message.isRestored ? [backedUpUpdate, restoredUpdate] : [backedUpUpdate];
    }

    const stateUpdate = createUpdateStatement('messages', messageId, {
      account_id: this.ids.accountIds.getNullableId(message.accountId),
      date: message.date,
      archived_at: message.archivedAt,
      external_content: message.externalContent,
      is_restored: Number(message.isRestored),
      backed_up_at: createdAt,
    });
    if (message.charsetOverride === null) return [stateUpdate];
    const { encoding } = this.archive.ports;
    const parsed = parseMessage(message.rawMessage, encoding, message.charsetOverride);
    return [stateUpdate, ...completeSteps(createTextUpdateStatements(encoding, messageId, parsed))];
  }

  private async restoreImageRecord({ metadata, body }: BackupRecord): Promise<void> {
    if (metadata.type !== 'image') return;
    const links = metadata.links.flatMap((link) => {
      const messageId = this.messageIds.get(link.messageId);
      return messageId === undefined ? [] : { messageId, url: link.url };
    });
    await restoreImage(this.archive, this.run, body, links);
  }
}

/** Mail that a password protected in the backup must not reach the disk as plaintext. */
export function requiresEncryption({ files }: Archive, plan: BackupRestorePlan): boolean {
  return plan.isPasswordProtected && !files.isEncrypted;
}

/**
 * Merges the backup into the archive. Safe to repeat. If `requiresEncryption`, the caller must
 * encrypt the archive first. Throws `archiveBusy` during another run.
 */
export function startBackupRestore(archive: Archive, plan: BackupRestorePlan): RunHandle {
  if (requiresEncryption(archive, plan)) {
    throw new Error('plan.isPasswordProtected is true and the archive is not encrypted');
  }
  const { title, chunkedFile, manifest, overLimitIds } = plan;
  return archive.runs.startRun({ kind: 'backupRestore', title }, (run) => {
    const source = run.addSource({ name: 'Messages', totalAmount: manifest.messageCount });
    return run.processSource(source, async () => {
      const reader = await BackupReader.open(chunkedFile, () => run.checkpoint());
      const ids = await mergeManifest(archive, run, reader.manifest);
      const restore = new BackupRestore(archive, run, source, reader, ids);
      try {
        await restore.restoreMessages(overLimitIds);
      } catch (error) {
        if (run.getErrorCode(error) === 'limitReached') {
          source.counts.overLimitCount = overLimitIds.size;
          await restore.restoreImages();
        }
        throw error;
      }
      await restore.restoreImages();
    });
  });
}
