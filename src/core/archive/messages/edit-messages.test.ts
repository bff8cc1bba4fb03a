import { buildMessage } from '../../../../test/build-message';
import {
  addMessages,
  listMessages,
  openTestArchive,
  reopenTestArchive,
} from '../../../../test/test-archive';
import { listRunIssues } from '../../storage/runs';
import { createMailbox } from '../mailboxes/create-mailbox';
import { deleteMessages, moveMessages } from './edit-messages';

async function createFullArchive() {
  const archive = await openTestArchive({ settings: { messageLimit: 2 } });
  const run = await addMessages(archive, [buildMessage({}), buildMessage({})]);
  return { archive, runId: run.id, messages: await listMessages(archive) };
}

it('moves only the given messages', async () => {
  const { archive, messages } = await createFullArchive();
  const mailboxId = await createMailbox(archive, { parentId: null, name: 'Old' });

  await moveMessages(archive, [messages[0].id], mailboxId);

  expect(await listMessages(archive, { mailboxIds: [mailboxId] })).toMatchObject([
    { id: messages[0].id },
  ]);
});

it('removes the file of a deleted message', async () => {
  const { archive, runId, messages } = await createFullArchive();

  await deleteMessages(archive, [messages[0].id]);

  expect(await archive.files.listFileIds(runId)).toEqual([messages[1].fileId]);
});

it('removes the subject of a deleted message from run history', async () => {
  const { archive, messages } = await createFullArchive();
  const run = await archive.runs.startRun({ kind: 'verify', title: '' }, async (activeRun) => {
    const source = activeRun.addSource({ name: 'Messages' });
    for (const { id: messageId, subject } of messages) {
      activeRun.addIssue(source, 'failed', { errorCode: 'messageDamaged', messageId, subject });
    }
  }).completion;

  await deleteMessages(archive, [messages[0].id]);

  expect(await listRunIssues(archive.database, run.id)).toMatchObject([
    { messageId: null, subject: null },
    { messageId: messages[1].id, subject: messages[1].subject },
  ]);
});

it('finishes an interrupted removal at the next start', async () => {
  const { archive, runId, messages } = await createFullArchive();
  jest.spyOn(archive.ports.fileSystem, 'remove').mockRejectedValueOnce(new Error('EIO'));
  await expect(deleteMessages(archive, [messages[0].id])).rejects.toThrow('EIO');

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await reopenedArchive.files.listFileIds(runId)).toEqual([messages[1].fileId]);
});

it('frees capacity under the limit without reusing an id', async () => {
  const { archive } = await createFullArchive();
  await deleteMessages(archive, [2]);

  const run = await addMessages(archive, [buildMessage({})]);

  expect(await listMessages(archive, { runId: run.id })).toMatchObject([{ id: 3 }]);
});
