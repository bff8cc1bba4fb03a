import { buildMessage } from '../../../../test/build-message';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { MAX_HEADER_BYTES, MAX_MESSAGE_BYTES, MIN_FREE_BYTES } from '../../limits';
import { listMailboxes } from '../../storage/mailboxes';
import { listRunIssues } from '../../storage/runs';

const buildMessages = (count) => Array.from({ length: count }, () => buildMessage({}));

it('stores the original bytes', async () => {
  const archive = await openTestArchive();
  const rawMessage = Uint8Array.from([...buildMessage({}), 0, 0xff, 0x0d, 0x80]);

  await addMessages(archive, [rawMessage]);

  const [message] = await listMessages(archive);
  expect(await archive.files.readFile(message)).toEqual(rawMessage);
});

it('stores the fields that a list shows, with the flags and INTERNALDATE', async () => {
  const archive = await openTestArchive();
  const rawMessage = buildMessage({
    from: 'Hana Sato <Hana@Example.com>',
    subject: 'Lease',
    date: new Date('2023-05-01T10:00:00Z'),
    text: 'Signed copy attached.',
    attachments: [{ filename: 'lease.pdf', contentType: 'application/pdf', content: '%PDF' }],
  });

  await addMessages(archive, [{ rawMessage, flags: ['\\Seen'], internalDate: 1000 }]);

  expect(await listMessages(archive)).toMatchObject([
    {
      fromName: 'Hana Sato',
      fromAddress: 'hana@example.com',
      subject: 'Lease',
      preview: 'Signed copy attached.',
      date: Date.UTC(2023, 4, 1, 10),
      attachmentCount: 1,
      flags: ['\\Seen'],
      internalDate: 1000,
    },
  ]);
});

it('dates a message without a Date header by its INTERNALDATE', async () => {
  const archive = await openTestArchive();

  await addMessages(archive, [{ rawMessage: buildMessage({ date: null }), internalDate: 5000 }]);

  expect(await listMessages(archive)).toMatchObject([{ date: 5000 }]);
});

it('includes both ends of the date range in local time', async () => {
  const archive = await openTestArchive();
  const dates = [
    new Date(2022, 11, 31, 23, 59, 59),
    new Date(2023, 0, 1),
    new Date(2023, 11, 31, 23, 59, 59),
    new Date(2024, 0, 1),
  ];

  const run = await addMessages(
    archive,
    dates.map((date) => buildMessage({ date })),
    { dateRange: { fromDay: '2023-01-01', toDay: '2023-12-31' } },
  );

  expect(run.outOfRangeCount).toBe(2);
  expect((await listMessages(archive)).map(({ date }) => new Date(date))).toEqual(
    dates.slice(1, 3),
  );
});

it('creates no mailbox when every message is a duplicate', async () => {
  const archive = await openTestArchive();
  const messages = buildMessages(2);
  await addMessages(archive, messages, { mailboxName: 'First' });

  await addMessages(archive, messages, { mailboxName: 'Second' });

  expect(await listMailboxes(archive.database)).toMatchObject([{ name: 'First' }]);
});

describe('the message limit', () => {
  it('stops the run and keeps the messages that fit', async () => {
    const archive = await openTestArchive({ settings: { messageLimit: 3 } });

    const run = await addMessages(archive, buildMessages(5));

    expect(run).toMatchObject({ state: 'limitReached', addedCount: 3, failedCount: 0 });
    expect(await listMessages(archive)).toHaveLength(3);
  });

  it('does not count duplicates', async () => {
    const archive = await openTestArchive({ settings: { messageLimit: 3 } });
    const messages = buildMessages(3);

    const run = await addMessages(archive, [...messages, ...messages]);

    expect(run).toMatchObject({ state: 'completed', addedCount: 3, duplicateCount: 3 });
  });
});

it('stops before the write that would leave less than 200 MB free', async () => {
  const archive = await openTestArchive();
  const messages = buildMessages(3);
  const freeBytes = MIN_FREE_BYTES + messages[0].length + messages[1].length;
  jest.spyOn(archive.ports.fileSystem, 'getFreeBytes').mockResolvedValue(freeBytes);

  const run = await addMessages(archive, messages);

  expect(run).toMatchObject({ state: 'failed', errorCode: 'storageLow', addedCount: 2 });
  expect(await listMessages(archive)).toHaveLength(2);
});

describe('a failed message', () => {
  it.each([
    ['messageTooLarge', () => new Uint8Array(MAX_MESSAGE_BYTES + 1)],
    ['headersTooLarge', () => Buffer.from(`Subject: ${'x'.repeat(MAX_HEADER_BYTES)}\n\nText`)],
  ])('is recorded as %s and does not block the next', async (errorCode, createRawMessage) => {
    const archive = await openTestArchive();
    const failingMessage = { rawMessage: createRawMessage(), position: 'Message 1' };

    const run = await addMessages(archive, [failingMessage, buildMessage({})]);

    expect(run).toMatchObject({ state: 'completed', addedCount: 1, failedCount: 1 });
    expect(await listRunIssues(archive.database, run.id)).toMatchObject([
      { errorCode, position: 'Message 1' },
    ]);
  });

  it('gets no row when its file cannot be written', async () => {
    const archive = await openTestArchive();
    jest.spyOn(archive.ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('EIO'));

    const run = await addMessages(
      archive,
      ['First', 'Second'].map((subject) => buildMessage({ subject })),
    );

    expect(await listMessages(archive)).toMatchObject([{ subject: 'Second' }]);
    expect(await listRunIssues(archive.database, run.id)).toMatchObject([
      { errorCode: 'writeFailed', subject: 'First' },
    ]);
  });
});

describe('a failed commit', () => {
  const createStatements = () => [{ sql: 'INSERT INTO missing_table VALUES (1)' }];

  it('counts its messages as failed', async () => {
    const archive = await openTestArchive();

    const run = await addMessages(archive, buildMessages(2), { createStatements });

    expect(run).toMatchObject({ errorCode: 'writeFailed', addedCount: 0, failedCount: 2 });
  });

  it('leaves no file', async () => {
    const archive = await openTestArchive();

    const run = await addMessages(archive, buildMessages(2), { createStatements });

    expect(await archive.files.listFileIds(run.id)).toEqual([]);
  });
});

it('keeps the messages written before a cancellation', async () => {
  const archive = await openTestArchive();
  const createStatements = () => {
    archive.runs.cancelActiveRun();
    return [];
  };

  const run = await addMessages(archive, buildMessages(3), { createStatements });

  expect(run).toMatchObject({ state: 'cancelled', addedCount: 1 });
  expect(await listMessages(archive)).toHaveLength(1);
});
