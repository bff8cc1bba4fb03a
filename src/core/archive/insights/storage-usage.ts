import { countMessages } from '../../storage/messages';
import { queryNumber } from '../../storage/sql';
import { getDatabasePath } from '../../storage/store';
import type { Archive } from '../archive';

export interface StorageUsage {
  messageCount: number;
  /** As stored, in their transfer encoding. Includes remote images. */
  attachmentBytes: number;
  /** Headers and bodies. */
  textBytes: number;
  /** The database, most of which is the search index. */
  searchBytes: number;
  totalBytes: number;
  freeBytes: number;
}

export async function getStorageUsage(archive: Archive): Promise<StorageUsage> {
  const { database, directory } = archive;
  const { fileSystem } = archive.ports;
  const databasePath = getDatabasePath(directory);
  const [messageCount, messageBytes, partBytes, imageBytes, databaseBytes, walBytes, freeBytes] =
    await Promise.all([
      countMessages(database),
      queryNumber(database, 'SELECT total(size_bytes) FROM messages'),
      queryNumber(database, 'SELECT total(attachment_bytes) FROM messages'),
      queryNumber(database, 'SELECT total(size_bytes) FROM remote_images'),
      fileSystem.getFileSize(databasePath),
      fileSystem.getFileSize(`${databasePath}-wal`),
      fileSystem.getFreeBytes(),
    ]);
  const searchBytes = (databaseBytes ?? 0) + (walBytes ?? 0);
  return {
    messageCount,
    attachmentBytes: partBytes + imageBytes,
    textBytes: messageBytes - partBytes,
    searchBytes,
    totalBytes: messageBytes + imageBytes + searchBytes,
    freeBytes,
  };
}
