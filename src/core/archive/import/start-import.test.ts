import { buildMessage } from '../../../../test/build-message';
import { toText } from '../../../../test/byte-text';
import {
  buildMbox,
  importFiles,
  readDialectFixture,
  writeImportFile,
} from '../../../../test/mail-files';
import { createTestPorts, listMessages, openTestArchive } from '../../../../test/test-archive';
import { listRunIssues } from '../../storage/runs';
import { createMailbox } from '../mailboxes/create-mailbox';
import { flattenMailboxTree, getMailboxTree } from '../mailboxes/mailbox-tree';
import { inspectImportFiles } from './import-file';

const writeDialect = (name) => writeImportFile(name, readDialectFixture(name));

const writeMbox = (name, messageCount) =>
  writeImportFile(name, buildMbox(Array.from({ length: messageCount }, () => buildMessage({}))));

async function countByMailbox(archive) {
  const mailboxes = flattenMailboxTree(await getMailboxTree(archive));
  return Object.fromEntries(mailboxes.map((node) => [node.pathNames.join('/'), node.messageCount]));
}

it('imports several files into one new mailbox', async () => {
  const archive = await openTestArchive();

  const run = await importFiles(archive, [writeMbox('a.mbox', 2), writeDialect('single.eml')]);

  expect(run).toMatchObject({ state: 'completed', title: '2 files', addedCount: 3 });
  expect(await countByMailbox(archive)).toEqual({ Old: 3 });
});

it('imports into an existing mailbox', async () => {
  const archive = await openTestArchive();
  const mailboxId = await createMailbox(archive, { parentId: null, name: 'Letters' });

  await importFiles(archive, [writeMbox('a.mbox', 2)], { target: { type: 'existing', mailboxId } });

  expect(await countByMailbox(archive)).toEqual({ Letters: 2 });
});

it('files Takeout mail under its labels', async () => {
  const archive = await openTestArchive();

  await importFiles(archive, [writeDialect('takeout.zip')], { groupByLabel: true });

  expect(await countByMailbox(archive)).toEqual({
    Old: 0,
    'Old/Inbox': 1,
    'Old/Sent': 1,
    'Old/Trash': 1,
    'Old/Quill, Tarrant and Sons': 1,
    'Old/Famille': 0,
    'Old/Famille/Collège': 1,
    'Old/Travel': 0,
    'Old/Travel/2023': 0,
    'Old/Travel/2023/Lisbon': 1,
  });
});

it('limits the depth of a label with many slashes', async () => {
  const archive = await openTestArchive();
  const message = buildMessage({ headers: { 'X-Gmail-Labels': 'a/'.repeat(400) } });

  await importFiles(archive, [writeImportFile('a.mbox', buildMbox([message]))], {
    groupByLabel: true,
  });

  expect(Object.keys(await countByMailbox(archive))).toHaveLength(11);
});

it('gives each mbox file a child mailbox', async () => {
  const archive = await openTestArchive();

  await importFiles(archive, [writeMbox('Inbox', 2), writeMbox('Sent.mbox', 1)], {
    groupByFile: true,
  });

  expect(await countByMailbox(archive)).toEqual({ Old: 0, 'Old/Inbox': 2, 'Old/Sent': 1 });
});

it('stores read and starred state', async () => {
  const archive = await openTestArchive();

  await importFiles(archive, [writeDialect('thunderbird/Inbox')]);

  const flags = (await listMessages(archive)).map((message) => message.flags);
  expect(flags).toEqual([['\\Seen'], ['\\Seen', '\\Flagged']]);
});

it('leaves out messages outside the date range', async () => {
  const archive = await openTestArchive();
  const messages = [2022, 2023, 2024].map((year) => buildMessage({ date: new Date(year, 5, 1) }));

  const run = await importFiles(archive, [writeImportFile('a.mbox', buildMbox(messages))], {
    dateRange: { fromDay: '2023-01-01', toDay: '2023-12-31' },
  });

  expect(run).toMatchObject({ state: 'completed', addedCount: 1, outOfRangeCount: 2 });
});

it('counts the same mail with other line endings as duplicates', async () => {
  const archive = await openTestArchive();
  const crlfText = toText(readDialectFixture('takeout.mbox'));
  await importFiles(archive, [writeImportFile('crlf.mbox', crlfText)]);

  const run = await importFiles(archive, [writeImportFile('lf.mbox', crlfText.replace(/\r/g, ''))]);

  expect(run).toMatchObject({ addedCount: 0, duplicateCount: 6 });
});

it('records a malformed part with its position and continues', async () => {
  const archive = await openTestArchive();

  const run = await importFiles(archive, [writeDialect('garbage-part.mbox')]);

  expect(run).toMatchObject({ state: 'completed', addedCount: 2, failedCount: 1 });
  expect(await listRunIssues(archive.database, run.id)).toMatchObject([
    { errorCode: 'malformedPart', position: expect.stringMatching(/^Message 2, at byte \d+$/) },
  ]);
});

it('lists the first 10,000 failed parts of a file and counts them all', async () => {
  const archive = await openTestArchive();
  const file = writeImportFile('a.mbox', buildMbox(Array(10_001).fill('No headers.\n')));

  const run = await importFiles(archive, [file]);

  expect(run.failedCount).toBe(10_001);
  expect(await listRunIssues(archive.database, run.id)).toHaveLength(10_000);
});

it('fails a message with oversized headers and imports the next', async () => {
  const archive = await openTestArchive();
  const oversizedMessage = `Subject: Long\n${'X-Filler: 0123456789\n'.repeat(60_000)}\nHello.\n`;
  const file = writeImportFile('a.mbox', buildMbox([oversizedMessage, buildMessage({})]));

  const run = await importFiles(archive, [file]);

  expect(run).toMatchObject({ state: 'completed', addedCount: 1, failedCount: 1 });
});

it.each([
  ['noMessagesFound', ''],
  ['noMessagesFound', buildMbox(['No headers.\n'])],
  ['pdfFile', '%PDF-1.7'],
])('fails with %s and leaves no mailbox', async (errorCode, content) => {
  const archive = await openTestArchive();

  const run = await importFiles(archive, [writeImportFile('a.mbox', content)]);

  expect(run).toMatchObject({ state: 'failed', errorCode });
  expect(await countByMailbox(archive)).toEqual({});
});

it('imports the other files when one cannot be read', async () => {
  const archive = await openTestArchive();
  const missingFile = { ...writeMbox('a.mbox', 1), path: '/missing/a.mbox' };

  const run = await importFiles(archive, [missingFile, writeMbox('b.mbox', 2)]);

  expect(run).toMatchObject({ state: 'completed', addedCount: 2 });
  expect(run.sources.map(({ errorCode }) => errorCode)).toEqual(['importFileUnreadable', null]);
});

it('stops at the limit without starting the next file', async () => {
  const archive = await openTestArchive({ settings: { messageLimit: 3 } });

  const run = await importFiles(archive, [writeMbox('a.mbox', 5), writeMbox('b.mbox', 1)]);

  expect(run).toMatchObject({ state: 'limitReached', addedCount: 3 });
  expect(run.sources.map(({ state }) => state)).toEqual(['stopped', 'pending']);
});

it('can be cancelled while it reads a zip', async () => {
  const archive = await openTestArchive();
  const { fileSystem } = archive.ports;
  const { readRange } = fileSystem;
  jest.spyOn(fileSystem, 'readRange').mockImplementation((path, offset, length) => {
    archive.runs.cancelActiveRun();
    return readRange(path, offset, length);
  });

  const run = await importFiles(archive, [writeDialect('takeout.zip')]);

  expect(run).toMatchObject({ state: 'cancelled', addedCount: 0, failedCount: 0 });
});

it.each([
  [true, 1],
  [false, 0],
])('with fetchExternal %s sends %d requests', async (fetchExternal, requestCount) => {
  const sendRequest = jest.fn().mockRejectedValue(new Error('Unreachable'));
  const archive = await openTestArchive({ ports: createTestPorts({ http: { sendRequest } }) });
  const message = buildMessage({ html: '<img src="https://images.example.com/roof.png">' });

  await importFiles(archive, [writeImportFile('a.eml', message)], { fetchExternal });

  expect(sendRequest).toHaveBeenCalledTimes(requestCount);
});

it('inspects a choice of files, naming it after those that hold mail', async () => {
  const files = [writeImportFile('invoice.pdf', '%PDF-1.7'), writeDialect('takeout.mbox')];

  expect(await inspectImportFiles(createTestPorts(), files)).toEqual({
    files: [
      { file: files[0], errorCode: 'pdfFile' },
      { file: files[1], errorCode: null },
    ],
    suggestedName: 'Takeout',
    hasLabels: true,
    hasSeveralMailboxes: false,
  });
});
