import { BackupReader, unlockBackup } from '../../backup-format/backup-reader';
import type { ChunkedFile } from '../../backup-format/chunk-reader';
import type { Manifest } from '../../backup-format/records';
import { ArchiveError } from '../../errors/archive-error';
import { parseMessageInSteps } from '../../mime/parse-message';
import { executeSteps } from '../../steps';
import { queryColumn } from '../../storage/sql';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';
import { DuplicateIndex } from '../ingest/duplicate-index';
import { computeDedupKey } from '../ingest/message-identity';
import { getBackupTitle, toByteSource, type BackupFile } from './backup-file';

/** A backup that was validated to its last byte, and what restoring it would do. */
export interface BackupRestorePlan {
  title: string;
  isPasswordProtected: boolean;
  chunkedFile: ChunkedFile;
  manifest: Manifest;
  /** Messages that the archive lacks. Includes `overLimitIds`. */
  newCount: number;
  duplicateCount: number;
  /** Messages that were already damaged when the backup was made. */
  damagedCount: number;
  /** The backup's ids of the new messages that do not fit. */
  overLimitIds: ReadonlySet<number>;
}

interface PlanOptions {
  password: string | null;
  /** Receives the part of the file that has been validated, from 0 to 1. */
  onProgress?: (ratio: number) => void;
  signal?: AbortSignal;
}

/** Applies the duplicate rule of ingestion, without parsing a message whose bytes are archived. */
async function isArchived(archive: Archive, rawHashes: Set<string>, rawMessage: Uint8Array) {
  if (rawHashes.size === 0) return false;
  const { ports } = archive;
  const rawHash = ports.crypto.hashSha256(rawMessage);
  if (rawHashes.has(rawHash)) return true;
  const yieldIfDue = createTimeSlicer(ports.clock);
  const parsed = await executeSteps(parseMessageInSteps(rawMessage, ports.encoding), yieldIfDue);
  const dedupKey = await executeSteps(computeDedupKey(ports, parsed), yieldIfDue);
  const index = new DuplicateIndex(archive, yieldIfDue);
  await index.loadKeys([dedupKey]);
  const { duplicate } = await index.findDuplicate({ parsed, dedupKey, rawHash });
  return duplicate !== null;
}

/**
 * Reads the whole file and changes nothing. Throws `notABackup`, `newerBackupVersion`,
 * `incorrectPassword`, `backupDamaged`, `importFileUnreadable` or `cancelled`.
 */
export async function planBackupRestore(
  archive: Archive,
  file: BackupFile,
  { password, onProgress, signal }: PlanOptions,
): Promise<BackupRestorePlan> {
  const { ports, database, settings } = archive;
  const yieldIfDue = createTimeSlicer(ports.clock);
  const { isPasswordProtected, ...chunkedFile } = await unlockBackup(
    ports,
    toByteSource(ports, file),
    password,
  );
  const reader = await BackupReader.open(chunkedFile, (fileOffset) => {
    if (signal?.aborted) throw new ArchiveError('cancelled', `Aborted at offset ${fileOffset}`);
    onProgress?.(fileOffset / file.sizeBytes);
    return yieldIfDue();
  });

  const rawHashes = await queryColumn<string>(database, 'SELECT raw_hash FROM messages');
  const rawHashSet = new Set(rawHashes);
  const counts = { duplicateCount: 0, damagedCount: 0 };
  const newIds: number[] = [];
  for await (const { metadata, body } of reader.readRecords()) {
    if (metadata.type === 'message') {
      if (await isArchived(archive, rawHashSet, body)) counts.duplicateCount += 1;
      else newIds.push(metadata.id);
    } else if (metadata.type === 'damagedMessage') {
      counts.damagedCount += 1;
    }
    await yieldIfDue();
  }

  const remainingCapacity = Math.max(0, settings.messageLimit - rawHashes.length);
  return {
    title: getBackupTitle(file),
    isPasswordProtected,
    chunkedFile,
    manifest: reader.manifest,
    ...counts,
    newCount: newIds.length,
    overLimitIds: new Set(newIds.slice(remainingCapacity)),
  };
}
