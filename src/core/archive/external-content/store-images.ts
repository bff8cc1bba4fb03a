import { createImageInsert, createImageLink, findStoredHashes } from '../../storage/remote-images';
import { JSON_LIST } from '../../storage/sql';
import type { Archive } from '../archive';
import { assertFreeSpace } from '../free-space';

const FILE_GROUP_ID = 'images';

interface DownloadedImage {
  url: string;
  bytes: Uint8Array;
}

/**
 * Stores each image that the archive lacks, and links all of them to the message. The caller must
 * be the active run or exclusive task, because any other could remove the files queued here.
 */
export async function storeImages(
  { database, files, ports }: Archive,
  messageId: number,
  images: readonly DownloadedImage[],
): Promise<void> {
  if (images.length === 0) return;
  const links = images.map((image) => ({
    ...image,
    rawHash: ports.crypto.hashSha256(image.bytes),
  }));
  const bytesByHash = new Map(links.map(({ rawHash, bytes }) => [rawHash, bytes]));
  const storedHashes = await findStoredHashes(database, [...bytesByHash.keys()]);
  const newImages = [...bytesByHash]
    .filter(([rawHash]) => !storedHashes.has(rawHash))
    .map(([rawHash, bytes]) => ({
      rawHash,
      bytes,
      sizeBytes: bytes.length,
      fileId: files.createFileId(FILE_GROUP_ID),
    }));
  const requiredBytes = newImages.reduce((byteCount, image) => byteCount + image.sizeBytes, 0);
  assertFreeSpace(await ports.fileSystem.getFreeBytes(), requiredBytes);

  // The files are queued for removal until their rows commit, so a crash leaves none behind.
  const fileIds = newImages.map((image) => image.fileId);
  const parameters = [JSON.stringify(fileIds)];
  await database.executeBatch([
    { sql: 'INSERT INTO file_removals SELECT value FROM json_each(?)', parameters },
  ]);
  for (const image of newImages) {
    await files.writeFile(image.fileId, image.bytes);
  }
  await files.fsyncFiles(fileIds);
  await database.executeBatch([
    { sql: `DELETE FROM file_removals WHERE file_id IN ${JSON_LIST}`, parameters },
    ...newImages.map(createImageInsert),
    ...links.map(({ url, rawHash }) => createImageLink(messageId, url, rawHash)),
  ]);
}
