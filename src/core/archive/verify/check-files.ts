import {
  createDamagedUpdate,
  getMessages,
  iterateMessages,
  listMessageIds,
} from '../../storage/messages';
import { listRemoteImages } from '../../storage/remote-images';
import { createUpdateStatement, queryColumn } from '../../storage/sql';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import { refetchMessages } from '../sync/refetch-messages';

/** Counts each of `messageIds` as succeeded if it has been repaired, and names the others. */
async function reportDamage(
  { database }: Archive,
  run: ActiveRun,
  source: RunSource,
  messageIds: readonly number[],
): Promise<void> {
  for await (const { id, subject, isDamaged } of iterateMessages(database, messageIds)) {
    if (isDamaged) {
      run.addIssue(source, 'failed', { errorCode: 'messageDamaged', subject, messageId: id });
    } else {
      source.counts.succeededCount += 1;
    }
  }
}

/** Sets each message's damage mark from its file, then fetches the damaged ones again. */
export async function checkMessages(
  archive: Archive,
  run: ActiveRun,
  source: RunSource,
): Promise<void> {
  const { database, files } = archive;
  const messageIds = await listMessageIds(database, {}, 'oldest');
  const damagedIds: number[] = [];
  source.totalAmount = messageIds.length;
  try {
    for await (const message of iterateMessages(database, messageIds)) {
      await run.checkpoint();
      const isDamaged = !(await files.isIntact(message));
      if (isDamaged !== message.isDamaged) {
        await run.commit([createDamagedUpdate([message.id], isDamaged)]);
      }
      if (isDamaged) {
        damagedIds.push(message.id);
      } else {
        source.counts.succeededCount += 1;
      }
      source.completedAmount += 1;
    }
    await refetchMessages(archive, run, damagedIds);
  } finally {
    await reportDamage(archive, run, source, damagedIds);
  }
}

/** Marks the messages of a damaged image as incomplete, so that the viewer offers to fetch it. */
export async function checkImages(
  { database, files }: Archive,
  run: ActiveRun,
  source: RunSource,
): Promise<void> {
  const affectedIds = new Set<number>();
  for (const image of await listRemoteImages(database)) {
    await run.checkpoint();
    if (await files.isIntact(image)) continue;
    const sql = 'SELECT message_id FROM message_remote_images WHERE raw_hash = ?';
    const messageIds = await queryColumn<number>(database, sql, [image.rawHash]);
    messageIds.forEach((id) => affectedIds.add(id));
  }
  const messages = await getMessages(database, [...affectedIds]);
  for (const { id, subject } of messages) {
    run.addIssue(source, 'failed', { errorCode: 'imageDamaged', subject, messageId: id });
  }
  await run.commit(
    messages.map(({ id }) =>
      createUpdateStatement('messages', id, { external_content: 'incomplete' }),
    ),
  );
}
