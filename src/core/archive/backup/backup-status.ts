import type { Database, SqlStatement } from '../../ports/database';
import { IS_ONLY_COPY } from '../../storage/messages';
import { JSON_LIST } from '../../storage/sql';

export interface BackupStatus {
  messageCount: number;
  /** When the newest backup that was saved or restored was made. */
  lastBackupAt: number | null;
  /** Messages that are in no backup. */
  unsavedCount: number;
  /** Messages that are in no backup and on no server. */
  unprotectedCount: number;
}

/** A damaged message counts as neither, because no new backup could protect it. */
export async function getBackupStatus(database: Database): Promise<BackupStatus> {
  const isUnsaved = 'backed_up_at IS NULL AND NOT is_damaged';
  const [status] = await database.query<BackupStatus>(
    `SELECT count(*) AS messageCount, max(backed_up_at) AS lastBackupAt,
      count(*) FILTER (WHERE ${isUnsaved}) AS unsavedCount,
      count(*) FILTER (WHERE ${isUnsaved} AND ${IS_ONLY_COPY}) AS unprotectedCount
      FROM messages`,
  );
  return status ?? { messageCount: 0, lastBackupAt: null, unsavedCount: 0, unprotectedCount: 0 };
}

export function createBackedUpUpdate(messageIds: readonly number[], time: number): SqlStatement {
  return {
    sql: `UPDATE messages SET backed_up_at = max(ifnull(backed_up_at, 0), ?)
      WHERE id IN ${JSON_LIST}`,
    parameters: [time, JSON.stringify(messageIds)],
  };
}
