import type { Clock } from '../../ports/clock';
import type { SqlStatement } from '../../ports/database';
import { fsyncMessageFiles, removeUncommittedFiles } from '../../storage/file-maintenance';
import type { StoredFile } from '../../storage/file-store';
import { createDamagedUpdate, createMessageDeletion } from '../../storage/messages';
import { createRunEndUpdate, listUnendedRuns } from '../../storage/runs';
import type { Store } from '../../storage/store';
import { createTimeSlicer } from '../../time-slicer';
import { toInterruptedRun } from './run';

const ACCOUNT_STATUS_RESET: SqlStatement = {
  sql: "UPDATE accounts SET status = 'error', last_error_code = 'interrupted' WHERE status = 'running'",
};

/**
 * A bad file that was never fsynced is an incomplete write whose source still has the message, so
 * its row is removed to have it fetched again. A bad file that was fsynced may be the only copy.
 */
async function verifyRunMessages(clock: Clock, store: Store, runId: string): Promise<void> {
  const rows = await store.database.query<StoredFile & { id: number; isFsynced: number }>(
    `SELECT id, file_id AS fileId, raw_hash AS rawHash, is_fsynced AS isFsynced
      FROM messages WHERE run_id = ?`,
    [runId],
  );
  const incompleteIds: number[] = [];
  const damagedIds: number[] = [];
  const yieldIfDue = createTimeSlicer(clock);
  for (const row of rows) {
    if (!(await store.files.isIntact(row))) {
      if (row.isFsynced) damagedIds.push(row.id);
      else incompleteIds.push(row.id);
    }
    await yieldIfDue();
  }
  await store.database.executeBatch([
    ...createMessageDeletion({ messageIds: incompleteIds }, 'fetchAgain'),
    createDamagedUpdate(damagedIds, true),
  ]);
}

/** Ends each run that is recorded as running. Safe to repeat after being interrupted itself. */
export async function recoverInterruptedRuns(clock: Clock, store: Store): Promise<void> {
  for (const run of await listUnendedRuns(store.database)) {
    await verifyRunMessages(clock, store, run.id);
    await fsyncMessageFiles(store);
    await removeUncommittedFiles(store, run.id);
    await store.database.executeBatch([
      createRunEndUpdate(toInterruptedRun(run)),
      ACCOUNT_STATUS_RESET,
    ]);
  }
}
