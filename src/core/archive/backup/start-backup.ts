import { BackupReader, unlockBackup } from '../../backup-format/backup-reader';
import { writeBackup } from '../../backup-format/backup-writer';
import { toDay } from '../../date-range';
import { ArchiveError } from '../../errors/archive-error';
import type { Archive } from '../archive';
import { assertFreeSpace } from '../free-space';
import { getStorageUsage } from '../insights/storage-usage';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { createTemporaryPath } from '../temporary-files';
import { BACKUP_EXTENSION, toByteSource, type BackupFile } from './backup-file';
import { createBackedUpUpdate } from './backup-status';
import { createManifest } from './create-manifest';
import { RecordProducer } from './record-producer';

/** A temporary file that has been read back. It is no backup until it is saved elsewhere. */
export interface PreparedBackup extends BackupFile {
  createdAt: number;
  /** Excludes damaged messages. */
  messageIds: number[];
}

export interface BackupRun extends RunHandle {
  /** Resolves when the run has ended: to null, with no file left, unless it completed. */
  result: Promise<PreparedBackup | null>;
}

/** A null `password` leaves the backup unencrypted. Throws `archiveBusy` during another run. */
export function startBackup(archive: Archive, password: string | null): BackupRun {
  const { ports } = archive;
  const name = `Mail backup ${toDay(ports.clock.getTime())}${BACKUP_EXTENSION}`;
  let path: string | null = null;
  let backup: PreparedBackup | null = null;

  const handle = archive.runs.startRun({ kind: 'backup', title: 'Archive' }, async (run) => {
    const totalAmount = await measureContent(archive);
    const writeSource = run.addSource({ name: 'Messages', unit: 'bytes', totalAmount });
    const checkSource = run.addSource({ name: 'Final check', unit: 'bytes', totalAmount });
    path = await createTemporaryPath(ports, name);
    const job = { archive, run, password, file: { path, name, sizeBytes: 0 } };
    await run.processSource(writeSource, async () => {
      backup = { ...(await writeBackupFile(job, writeSource)), ...job.file };
    });
    await run.processSource(checkSource, () => checkBackupFile(job, checkSource));
  });

  const result = handle.completion.then(async ({ state }) => {
    if (state === 'completed') return backup;
    if (path !== null) await discardBackup(archive, { path });
    return null;
  });
  return { ...handle, result };
}

/** Call it once the user has saved the file elsewhere. Removes the temporary file. */
export async function recordSavedBackup(archive: Archive, backup: PreparedBackup): Promise<void> {
  await archive.database.executeBatch([createBackedUpUpdate(backup.messageIds, backup.createdAt)]);
  await discardBackup(archive, backup);
}

/** Never rejects: a temporary file that cannot be removed now is removed at the next start. */
export async function discardBackup({ ports }: Archive, { path }: { path: string }): Promise<void> {
  await Promise.allSettled([ports.fileSystem.remove(path)]);
}

interface BackupJob {
  archive: Archive;
  run: ActiveRun;
  password: string | null;
  /** `sizeBytes` grows with each write. */
  file: BackupFile;
}

/** Returns the bytes of all messages and images. Throws `backupStorageLow` unless they fit. */
async function measureContent(archive: Archive): Promise<number> {
  const { attachmentBytes, textBytes, freeBytes } = await getStorageUsage(archive);
  const contentBytes = attachmentBytes + textBytes;
  assertFreeSpace(freeBytes, contentBytes, 'backupStorageLow');
  return contentBytes;
}

async function writeBackupFile({ archive, run, password, file }: BackupJob, source: RunSource) {
  // Read before the manifest, because a message can move to a new mailbox during the run.
  const rows = await archive.database.query<{ id: number; mailboxId: string }>(
    'SELECT id, mailbox_id AS mailboxId FROM messages ORDER BY date, id',
  );
  const manifest = await createManifest(archive, rows.length);
  const producer = new RecordProducer(archive, run, source);
  const records = producer.produceRecords(new Map(rows.map((row) => [row.id, row.mailboxId])));

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await archive.ports.fileSystem.appendFile(file.path, bytes).catch((cause: unknown) => {
      throw new ArchiveError('writeFailed', `Write failed at offset ${file.sizeBytes}`, { cause });
    });
    file.sizeBytes += bytes.length;
    await run.checkpoint();
  }
  await writeBackup(archive.ports, appendBytes, password, { manifest, records });
  return { createdAt: manifest.createdAt, messageIds: [...producer.intactMessageIds] };
}

/** Reads the whole file with the password, as restoring it would. */
async function checkBackupFile({ archive, run, password, file }: BackupJob, source: RunSource) {
  const { ports } = archive;
  run.phase = 'checkingBackup';
  try {
    const chunkedFile = await unlockBackup(ports, toByteSource(ports, file), password);
    const reader = await BackupReader.open(chunkedFile, (fileOffset) => {
      source.completedAmount = Math.round((fileOffset / file.sizeBytes) * source.totalAmount);
      return run.checkpoint();
    });
    while ((await reader.readRecord()) !== null) await run.checkpoint();
  } catch (cause) {
    throw new ArchiveError('backupCheckFailed', 'The backup does not read back', { cause });
  }
}
