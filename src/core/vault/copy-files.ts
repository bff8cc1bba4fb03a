import { ArchiveError } from '../errors/archive-error';
import type { Crypto } from '../ports/crypto';
import type { Database } from '../ports/database';
import type { FileStore, StoredFile } from '../storage/file-store';
import type { ProgressListener } from './copy-database';

const FSYNC_BATCH_FILE_COUNT = 50;

interface ListedFile extends StoredFile {
  sizeBytes: number;
  /** Null for a remote image. */
  messageId: number | null;
}

interface FileCopy {
  source: FileStore;
  target: FileStore;
  files: readonly ListedFile[];
}

export function listFiles(database: Database): Promise<ListedFile[]> {
  return database.query<ListedFile>(
    `SELECT file_id AS fileId, raw_hash AS rawHash, size_bytes AS sizeBytes, id AS messageId
      FROM messages
    UNION ALL SELECT file_id, raw_hash, size_bytes, NULL FROM remote_images`,
  );
}

/** A damaged file is copied as it is, because it may be the only copy. Returns the written ids. */
export async function copyFiles(
  { source, target, files }: FileCopy,
  onProgress: ProgressListener,
): Promise<string[]> {
  const fileIds: string[] = [];
  for (const [index, file] of files.entries()) {
    const bytes = await source.salvageFile(file);
    if (bytes !== null) {
      await target.writeFile(file.fileId, bytes);
      fileIds.push(file.fileId);
    }
    await onProgress(index / files.length);
  }
  return fileIds;
}

export async function fsyncCopiedFiles(
  target: FileStore,
  fileIds: readonly string[],
  onProgress: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < fileIds.length; offset += FSYNC_BATCH_FILE_COUNT) {
    await target.fsyncFiles(fileIds.slice(offset, offset + FSYNC_BATCH_FILE_COUNT));
    await onProgress(offset / fileIds.length);
  }
}

/** Throws unless each copy is intact or equals its damaged source. Returns the damaged messages. */
export async function verifyCopiedFiles(
  crypto: Crypto,
  { source, target, files }: FileCopy,
  onProgress: ProgressListener,
): Promise<number[]> {
  const damagedMessageIds: number[] = [];
  for (const [index, file] of files.entries()) {
    if (!(await target.isIntact(file))) {
      const bytes = await source.salvageFile(file);
      if (bytes && !(await target.isIntact({ ...file, rawHash: crypto.hashSha256(bytes) }))) {
        throw new ArchiveError('writeFailed', `The copy of fileId ${file.fileId} differs`);
      }
      if (file.messageId !== null) damagedMessageIds.push(file.messageId);
    }
    await onProgress(index / files.length);
  }
  return damagedMessageIds;
}
