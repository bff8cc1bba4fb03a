import { buildMessage } from '../../../../test/build-message';
import { addTestAccount } from '../../../../test/test-account';
import {
  addMessages,
  listMessages,
  openTestArchive,
  reopenTestArchive,
} from '../../../../test/test-archive';
import { createAccountUpdate, getAccount } from '../../storage/accounts';
import { fsyncMessageFiles } from '../../storage/file-maintenance';
import { readRun } from '../../storage/runs';

/** Returns an archive whose only run committed two messages and stopped before its fsync. */
async function createInterruptedArchive() {
  const archive = await openTestArchive();
  jest.spyOn(archive.ports.fileSystem, 'fsyncPaths').mockRejectedValueOnce(new Error('EIO'));
  const rawMessages = ['First', 'Second'].map((subject, index) =>
    buildMessage({ subject, date: new Date(2023, 0, 1 + index) }),
  );
  const run = await addMessages(archive, rawMessages);
  const [firstMessage] = await listMessages(archive);
  return { archive, runId: run.id, firstMessage };
}

it('marks an interrupted run as failed and keeps its counts', async () => {
  const { archive, runId } = await createInterruptedArchive();

  const { database } = await reopenTestArchive(archive);

  expect(await readRun(database, runId)).toMatchObject({
    state: 'failed',
    errorCode: 'interrupted',
    sources: [{ counts: { addedCount: 2 } }],
  });
});

it('marks the account of an interrupted run as failed', async () => {
  const { archive } = await createInterruptedArchive();
  const { id } = await addTestAccount(archive);
  await archive.database.executeBatch([createAccountUpdate(id, { status: 'running' })]);

  const { database } = await reopenTestArchive(archive);

  expect(await getAccount(database, id)).toMatchObject({
    status: 'error',
    lastErrorCode: 'interrupted',
  });
});

it('removes only the row whose file was never fsynced and is bad', async () => {
  const { archive, firstMessage } = await createInterruptedArchive();
  await archive.files.writeFile(firstMessage.fileId, new Uint8Array(3));

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await listMessages(reopenedArchive)).toMatchObject([{ subject: 'Second' }]);
});

it('keeps a bad file that was fsynced, and marks it as damaged', async () => {
  const { archive, runId, firstMessage } = await createInterruptedArchive();
  await fsyncMessageFiles(archive);
  await archive.files.writeFile(firstMessage.fileId, new Uint8Array(3));

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await listMessages(reopenedArchive)).toMatchObject([
    { subject: 'First', isDamaged: true },
    { subject: 'Second', isDamaged: false },
  ]);
  expect(await reopenedArchive.files.listFileIds(runId)).toContain(firstMessage.fileId);
});

it('removes a file that the run wrote without a row', async () => {
  const { archive, runId } = await createInterruptedArchive();
  await archive.files.writeFile(archive.files.createFileId(runId), buildMessage({}));

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await reopenedArchive.files.listFileIds(runId)).toHaveLength(2);
});

it('keeps a file without a row that the run did not write', async () => {
  const { archive } = await createInterruptedArchive();
  await archive.files.writeFile(archive.files.createFileId('other-run'), buildMessage({}));

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await reopenedArchive.files.listFileIds('other-run')).toHaveLength(1);
});

it('recovers before the next run starts, without a restart', async () => {
  const { archive, firstMessage } = await createInterruptedArchive();
  await archive.files.removeFile(firstMessage.fileId);

  await addMessages(archive, []);

  expect(await listMessages(archive)).toMatchObject([{ subject: 'Second' }]);
});

it('opens the archive if recovery cannot write to a full disk', async () => {
  const { archive } = await createInterruptedArchive();
  const { fileSystem } = archive.ports;
  jest.spyOn(fileSystem, 'getFreeBytes').mockResolvedValue(0);
  jest
    .spyOn(fileSystem, 'fsyncPaths')
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('ENOSPC'));

  const reopenedArchive = await reopenTestArchive(archive);

  expect(await listMessages(reopenedArchive)).toHaveLength(2);
});
