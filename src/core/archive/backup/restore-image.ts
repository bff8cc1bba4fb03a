import { createImageLink, findRemoteImage } from '../../storage/remote-images';
import type { Archive } from '../archive';
import { storeImages } from '../external-content/store-images';
import type { ActiveRun } from '../runs/active-run';

async function replaceDamagedFile(
  { database, files }: Archive,
  run: ActiveRun,
  rawHash: string,
  bytes: Uint8Array,
): Promise<void> {
  const storedImage = await findRemoteImage(database, rawHash);
  if (storedImage === null || (await files.isIntact(storedImage))) return;
  const fileId = files.createFileId(run.id);
  await files.writeFile(fileId, bytes);
  await files.fsyncFiles([fileId]);
  await run.commit([
    {
      sql: 'UPDATE remote_images SET file_id = ? WHERE raw_hash = ?',
      parameters: [fileId, rawHash],
    },
    { sql: 'INSERT INTO file_removals VALUES (?)', parameters: [storedImage.fileId] },
  ]);
}

/** Stores or repairs the image, and adds `links`, whose ids are those of the archive. */
export async function restoreImage(
  archive: Archive,
  run: ActiveRun,
  bytes: Uint8Array,
  links: readonly { messageId: number; url: string }[],
): Promise<void> {
  const [firstLink, ...otherLinks] = links;
  if (firstLink === undefined) return;
  const rawHash = archive.ports.crypto.hashSha256(bytes);
  await replaceDamagedFile(archive, run, rawHash, bytes);
  await storeImages(archive, firstLink.messageId, [{ url: firstLink.url, bytes }]);
  if (otherLinks.length === 0) return;
  await run.commit(
    otherLinks.map(({ messageId, url }) => createImageLink(messageId, url, rawHash)),
  );
}
