import type { Database, SqlStatement } from '../ports/database';
import { JSON_LIST, queryColumn } from './sql';

/** Identifies an APPEND whose UID is not known. */
interface UploadKey {
  serverMailboxId: number;
  messageId: number;
}

interface PendingUpload extends UploadKey {
  /** The INTERNALDATE that was sent. */
  uploadDate: number;
  /** The mailbox's highest UID before the upload. */
  precedingUid: number;
}

/** A repeated upload keeps the first row, because the server may store the first upload late. */
export function createPendingUploadInsert(upload: PendingUpload): SqlStatement {
  return {
    sql: `INSERT OR IGNORE INTO pending_uploads
      (server_mailbox_id, message_id, upload_date, preceding_uid) VALUES (?, ?, ?, ?)`,
    parameters: [upload.serverMailboxId, upload.messageId, upload.uploadDate, upload.precedingUid],
  };
}

export function createPendingUploadRemoval(key: UploadKey): SqlStatement {
  return {
    sql: 'DELETE FROM pending_uploads WHERE server_mailbox_id = ? AND message_id = ?',
    parameters: [key.serverMailboxId, key.messageId],
  };
}

/** `isDateShared` is 1 if another pending upload to the mailbox has the same date. */
export async function findPendingUpload(
  database: Database,
  { serverMailboxId, messageId }: UploadKey,
): Promise<{ precedingUid: number; isDateShared: number } | null> {
  const [upload] = await database.query<{ precedingUid: number; isDateShared: number }>(
    `SELECT preceding_uid AS precedingUid, EXISTS (SELECT 1 FROM pending_uploads
        WHERE server_mailbox_id = upload.server_mailbox_id AND upload_date = upload.upload_date
          AND message_id <> upload.message_id) AS isDateShared
      FROM pending_uploads AS upload WHERE server_mailbox_id = ? AND message_id = ?`,
    [serverMailboxId, messageId],
  );
  return upload ?? null;
}

/** Returns those of `uids` that are recorded for a restored message, or for a deleted one. */
export function listClaimedUids(
  database: Database,
  serverMailboxId: number,
  uids: readonly number[],
): Promise<number[]> {
  return queryColumn<number>(
    database,
    `SELECT uid FROM server_locations LEFT JOIN messages ON id = message_id
      WHERE server_mailbox_id = ? AND uid IN ${JSON_LIST}
        AND (is_restored OR state = 'deletedByUser')`,
    [serverMailboxId, JSON.stringify(uids)],
  );
}
