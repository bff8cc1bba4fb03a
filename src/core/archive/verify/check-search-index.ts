import { parseMessage } from '../../mime/parse-message';
import { createErasingDeletion } from '../../search/search-index';
import { executeSteps } from '../../steps';
import { iterateMessages } from '../../storage/messages';
import { JSON_LIST, queryColumn } from '../../storage/sql';
import type { Archive } from '../archive';
import { createTextUpdateStatements } from '../ingest/message-statements';
import type { ActiveRun } from '../runs/active-run';

const COMMIT_STATEMENT_COUNT = 150;

/** Returns the number of entries that had no message. */
async function removeOrphanedEntries({ database }: Archive, run: ActiveRun): Promise<number> {
  const rowIds = await queryColumn<number>(
    database,
    'SELECT rowid FROM message_search EXCEPT SELECT id FROM messages',
  );
  if (rowIds.length === 0) return 0;
  const sql = `DELETE FROM message_search WHERE rowid IN ${JSON_LIST}`;
  await run.commit(
    createErasingDeletion({ sql, parameters: [JSON.stringify(rowIds)] }, rowIds.length),
  );
  return rowIds.length;
}

/** Returns the number of messages indexed. A damaged message has no text to index. */
async function addMissingEntries(archive: Archive, run: ActiveRun): Promise<number> {
  const { database, files, ports } = archive;
  const messageIds = await queryColumn<number>(
    database,
    'SELECT id FROM messages EXCEPT SELECT rowid FROM message_search',
  );
  const statements = [];
  let indexedCount = 0;
  for await (const message of iterateMessages(database, messageIds)) {
    await run.checkpoint();
    const rawMessage = await files.readFile(message).catch(() => null);
    if (rawMessage === null) continue;
    const parsed = parseMessage(rawMessage, ports.encoding, message.charsetOverride);
    const steps = createTextUpdateStatements(ports.encoding, message.id, parsed);
    statements.push(...(await executeSteps(steps, () => run.checkpoint())));
    indexedCount += 1;
    if (statements.length >= COMMIT_STATEMENT_COUNT) await run.commit(statements.splice(0));
  }
  await run.commit(statements);
  return indexedCount;
}

/** Leaves the search index with exactly one entry for each intact message. */
export async function checkSearchIndex(
  archive: Archive,
  run: ActiveRun,
): Promise<{ isRepaired: boolean }> {
  const removedCount = await removeOrphanedEntries(archive, run);
  const indexedCount = await addMissingEntries(archive, run);
  return { isRepaired: removedCount + indexedCount > 0 };
}
