import type { Database, SqlStatement } from '../ports/database';
import type { StoredFile } from './file-store';
import { createInsertStatement, JSON_LIST, queryColumn } from './sql';

interface RemoteImage extends StoredFile {
  sizeBytes: number;
}

/** The image that a message shows for `url`. */
interface MessageImage extends RemoteImage {
  url: string;
}

/**
 * A boolean SQL expression over the `messages` table. An account's current option decides; imported
 * mail keeps the option of its import.
 */
export const IS_EXTERNAL_CONTENT_ENABLED = `coalesce(
  (SELECT fetch_external FROM accounts WHERE accounts.id = messages.account_id),
  messages.external_content <> 'disabled')`;

export function listPendingMessageIds(database: Database): Promise<number[]> {
  return queryColumn<number>(
    database,
    `SELECT id FROM messages
      WHERE external_content = 'pending' AND ${IS_EXTERNAL_CONTENT_ENABLED} ORDER BY date DESC`,
  );
}

export function createPendingImagesCancellation(accountId: string): SqlStatement {
  return {
    sql: `UPDATE messages SET external_content = 'disabled'
      WHERE account_id = ? AND external_content IN ('pending', 'incomplete')`,
    parameters: [accountId],
  };
}

const SELECT_IMAGES =
  'SELECT raw_hash AS rawHash, file_id AS fileId, size_bytes AS sizeBytes FROM remote_images';

export function listRemoteImages(database: Database): Promise<RemoteImage[]> {
  return database.query<RemoteImage>(SELECT_IMAGES);
}

export async function findRemoteImage(
  database: Database,
  rawHash: string,
): Promise<RemoteImage | null> {
  const [image] = await database.query<RemoteImage>(`${SELECT_IMAGES} WHERE raw_hash = ?`, [
    rawHash,
  ]);
  return image ?? null;
}

export function listMessageImages(database: Database, messageId: number): Promise<MessageImage[]> {
  return database.query<MessageImage>(
    `SELECT url, raw_hash AS rawHash, file_id AS fileId, size_bytes AS sizeBytes
      FROM message_remote_images JOIN remote_images USING (raw_hash)
      WHERE message_id = ? ORDER BY message_remote_images.rowid`,
    [messageId],
  );
}

/** Returns the hash of the stored image for each of `urls` that any message has. */
export async function findImageHashes(
  database: Database,
  urls: readonly string[],
): Promise<Map<string, string>> {
  const rows = await database.query<{ url: string; rawHash: string | null }>(
    `SELECT value AS url,
      (SELECT raw_hash FROM message_remote_images WHERE url = value LIMIT 1) AS rawHash
      FROM json_each(?)`,
    [JSON.stringify(urls)],
  );
  return new Map(rows.flatMap(({ url, rawHash }) => (rawHash === null ? [] : [[url, rawHash]])));
}

export async function findStoredHashes(
  database: Database,
  rawHashes: readonly string[],
): Promise<Set<string>> {
  const sql = `SELECT raw_hash FROM remote_images WHERE raw_hash IN ${JSON_LIST}`;
  return new Set(await queryColumn<string>(database, sql, [JSON.stringify(rawHashes)]));
}

export function createImageInsert({ rawHash, fileId, sizeBytes }: RemoteImage): SqlStatement {
  return createInsertStatement('remote_images', {
    raw_hash: rawHash,
    file_id: fileId,
    size_bytes: sizeBytes,
  });
}

export function createImageLink(messageId: number, url: string, rawHash: string): SqlStatement {
  return {
    sql: 'INSERT OR IGNORE INTO message_remote_images (message_id, url, raw_hash) VALUES (?, ?, ?)',
    parameters: [messageId, url, rawHash],
  };
}

/** Removes the image from every message. */
export function createImageDeletion(rawHash: string): SqlStatement {
  return { sql: 'DELETE FROM remote_images WHERE raw_hash = ?', parameters: [rawHash] };
}
