import { checkpointDatabase, JSON_LIST, queryColumn } from './sql';
import type { Store } from './store';

/** Each removal is an asynchronous native call, so a batch shares one wait. */
const REMOVAL_BATCH_SIZE = 50;

/** Makes every committed message durable. Server deletion and the end of a run depend on it. */
export async function fsyncMessageFiles({ database, files }: Store): Promise<void> {
  const rows = await database.query<{ id: number; fileId: string }>(
    'SELECT id, file_id AS fileId FROM messages WHERE NOT is_fsynced AND NOT is_damaged',
  );
  if (rows.length === 0) return;
  await files.fsyncFiles(rows.map((row) => row.fileId));
  await database.executeBatch([
    {
      sql: `UPDATE messages SET is_fsynced = 1 WHERE id IN ${JSON_LIST}`,
      parameters: [JSON.stringify(rows.map((row) => row.id))],
    },
  ]);
}

/**
 * Removes the files whose rows were deleted or replaced, and those rows' text from the WAL. Awaits
 * `onProgress` per batch.
 */
export async function removeQueuedFiles(
  { database, files }: Store,
  onProgress: () => Promise<void>,
): Promise<void> {
  const fileIds = await queryColumn<string>(database, 'SELECT file_id FROM file_removals');
  if (fileIds.length === 0) return;
  for (let offset = 0; offset < fileIds.length; offset += REMOVAL_BATCH_SIZE) {
    const batch = fileIds.slice(offset, offset + REMOVAL_BATCH_SIZE);
    await Promise.all(batch.map((fileId) => files.removeFile(fileId)));
    await onProgress();
  }
  // The queue is emptied last, so that the next start repeats both steps after a crash.
  await checkpointDatabase(database);
  await database.executeBatch([
    {
      sql: `DELETE FROM file_removals WHERE file_id IN ${JSON_LIST}`,
      parameters: [JSON.stringify(fileIds)],
    },
  ]);
}

/** Removes the files that run `runId` wrote without committing a row for them. */
export async function removeUncommittedFiles(
  { database, files }: Store,
  runId: string,
): Promise<void> {
  const fileIds = await files.listFileIds(runId);
  if (fileIds.length === 0) return;
  const uncommittedFileIds = await queryColumn<string>(
    database,
    `SELECT value FROM json_each(?)
      EXCEPT SELECT file_id FROM messages
      EXCEPT SELECT file_id FROM remote_images`,
    [JSON.stringify(fileIds)],
  );
  for (const fileId of uncommittedFileIds) {
    await files.removeFile(fileId);
  }
}
