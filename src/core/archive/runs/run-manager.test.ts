import { buildMessage } from '../../../../test/build-message';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { ArchiveError } from '../../errors/archive-error';
import { listUnendedRuns } from '../../storage/runs';

const OPTIONS = { kind: 'sync', title: 'Personal' };

/** Starts a run that reports 3 of 10 messages and then waits to be cancelled. */
async function startBlockedRun(archive) {
  let handle;
  await new Promise((onBlocked) => {
    handle = archive.runs.startRun(OPTIONS, (run) => {
      run.addSource({ name: 'Inbox', totalAmount: 10 }).completedAmount = 3;
      return new Promise((_resolve, reject) => {
        run.signal.addEventListener('abort', () => reject(new Error('Socket closed')));
        onBlocked();
      });
    });
  });
  return handle;
}

it('reports the progress of the active run', async () => {
  const archive = await openTestArchive();
  const { id } = await startBlockedRun(archive);

  expect(await archive.runs.getRun(id)).toMatchObject({
    state: 'running',
    sources: [{ name: 'Inbox', completedAmount: 3, totalAmount: 10 }],
  });
});

it('refuses a second run while one is active', async () => {
  const archive = await openTestArchive();
  await startBlockedRun(archive);

  expect(() => archive.runs.startRun(OPTIONS, async () => {})).toThrow(
    expect.objectContaining({ code: 'archiveBusy' }),
  );
});

it('refuses an exclusive task while a run is active', async () => {
  const archive = await openTestArchive();
  await startBlockedRun(archive);

  await expect(archive.runs.executeExclusively(async () => {})).rejects.toMatchObject({
    code: 'archiveBusy',
  });
});

it('reports an error that follows a cancellation as the cancellation', async () => {
  const archive = await openTestArchive();
  const { completion } = await startBlockedRun(archive);

  archive.runs.cancelActiveRun('backgrounded');

  expect(await completion).toMatchObject({ state: 'cancelled', errorCode: 'backgrounded' });
});

it('stores the report of a failed run', async () => {
  const archive = await openTestArchive();

  await archive.runs.startRun(OPTIONS, (run) =>
    run.processSource(run.addSource({ name: 'Inbox' }), () =>
      Promise.reject(new ArchiveError('serverUnreachable', 'ECONNREFUSED')),
    ),
  ).completion;

  expect(await archive.runs.listRuns({ limit: 10 })).toMatchObject([
    { state: 'failed', errorCode: 'serverUnreachable', sources: [{ state: 'failed' }] },
  ]);
});

it('fsyncs a run’s files while the run is still recorded as running', async () => {
  const archive = await openTestArchive();
  const fsyncCalls = [];
  jest.spyOn(archive.ports.fileSystem, 'fsyncPaths').mockImplementation(async (paths) => {
    fsyncCalls.push({ paths, runCount: (await listUnendedRuns(archive.database)).length });
  });

  await addMessages(archive, [buildMessage({})]);

  const [{ fileId }] = await listMessages(archive);
  expect(fsyncCalls).toEqual([
    { paths: expect.arrayContaining([expect.stringContaining(fileId)]), runCount: 1 },
  ]);
});

it('fails a run whose files cannot be fsynced', async () => {
  const archive = await openTestArchive();
  jest.spyOn(archive.ports.fileSystem, 'fsyncPaths').mockRejectedValue(new Error('EIO'));

  const run = await addMessages(archive, [buildMessage({})]);

  expect(run).toMatchObject({ state: 'failed', errorCode: 'writeFailed' });
  expect(await archive.runs.getRun(run.id)).toMatchObject({ state: 'failed' });
});
