import { existsSync, readFileSync } from 'node:fs';

import { generateSampleMail } from '../../../../dev/sample-mail/generate-sample-mail';
import { buildMessage } from '../../../../test/build-message';
import { exportMessages, importFiles, writeImportFile } from '../../../../test/mail-files';
import { openSyncFixture } from '../../../../test/test-account';
import { addMessages, listMessages, openTestArchive } from '../../../../test/test-archive';
import { MIN_FREE_BYTES } from '../../limits';
import { createMailbox } from '../mailboxes/create-mailbox';

const WHOLE_ARCHIVE = { type: 'archive' };

const readSubjects = (path) => readFileSync(path, 'latin1').match(/(?<=^Subject: ).*/gm);

async function openArchiveWith(subjects) {
  const archive = await openTestArchive();
  await addMessages(
    archive,
    subjects.map((subject) => buildMessage({ subject })),
  );
  return { archive, messages: await listMessages(archive) };
}

it('writes the messages in date order', async () => {
  const archive = await openTestArchive();
  await addMessages(
    archive,
    [2024, 2014, 2019].map((year) => buildMessage({ subject: `${year}`, date: new Date(year, 0) })),
  );

  const run = await exportMessages(archive, WHOLE_ARCHIVE);

  expect(run).toMatchObject({ state: 'completed', succeededCount: 3 });
  expect(readSubjects(run.outputPath)).toEqual(['2014', '2019', '2024']);
});

it('exports only the selected messages', async () => {
  const { archive, messages } = await openArchiveWith(['One', 'Two', 'Three']);
  const messageIds = [messages[2].id, messages[0].id];

  const { outputPath } = await exportMessages(archive, { type: 'messages', messageIds });

  expect(readSubjects(outputPath)).toEqual(['One', 'Three']);
});

it('exports a mailbox with its descendants', async () => {
  const { archive } = await openArchiveWith(['Elsewhere']);
  const parentId = await createMailbox(archive, { parentId: null, name: 'Work' });
  const childId = await createMailbox(archive, { parentId, name: 'Clients' });
  for (const [subject, mailboxId] of Object.entries({ Parent: parentId, Child: childId })) {
    await addMessages(archive, [buildMessage({ subject })], {
      resolveMailboxId: async () => mailboxId,
    });
  }

  const run = await exportMessages(archive, { type: 'mailbox', mailboxId: parentId });

  expect(run.title).toBe('Work');
  expect(readSubjects(run.outputPath)).toEqual(['Parent', 'Child']);
});

it('writes an .eml with the stored bytes', async () => {
  const archive = await openTestArchive();
  const rawMessage = buildMessage({ text: 'From here on' });
  await addMessages(archive, [rawMessage]);
  const [{ id }] = await listMessages(archive);

  const run = await exportMessages(archive, { type: 'messages', messageIds: [id] }, 'eml');

  expect(readFileSync(run.outputPath).equals(rawMessage)).toBe(true);
});

it('gives a file that imports as duplicates only, across several writes', async () => {
  const archive = await openTestArchive();
  const attachments = [{ filename: 'plan.bin', content: new Uint8Array(500_000) }];
  await addMessages(archive, [
    buildMessage({ attachments }),
    buildMessage({ attachments, text: 'From here\n>From there\n\n\n' }),
    buildMessage({ messageId: null, date: null }),
    Buffer.from('Subject: No Message-ID\r\n\r\nNo final newline'),
  ]);
  const { outputPath } = await exportMessages(archive, WHOLE_ARCHIVE);

  const run = await importFiles(archive, [writeImportFile('a.mbox', readFileSync(outputPath))]);

  expect(run).toMatchObject({ addedCount: 0, duplicateCount: 4, failedCount: 0 });
});

it('exports mail that was archived over IMAP so that it imports as duplicates only', async () => {
  const { archive, user, sync } = await openSyncFixture();
  for (const { mailboxName, rawMessage } of generateSampleMail({ count: 40 })) {
    user.addMessage(mailboxName, rawMessage);
  }
  const { addedCount } = await sync();
  const { outputPath } = await exportMessages(archive, WHOLE_ARCHIVE);

  const run = await importFiles(archive, [writeImportFile('a.mbox', readFileSync(outputPath))]);

  expect(addedCount).toBe(40);
  expect(run).toMatchObject({ addedCount: 0, duplicateCount: 40, failedCount: 0 });
});

it('keeps the date of a message that has no Date header', async () => {
  const archive = await openTestArchive();
  const internalDate = Date.UTC(2014, 4, 6, 7, 8, 9);
  await addMessages(archive, [{ rawMessage: buildMessage({ date: null }), internalDate }]);
  const { outputPath } = await exportMessages(archive, WHOLE_ARCHIVE);
  const otherArchive = await openTestArchive();

  await importFiles(otherArchive, [writeImportFile('a.mbox', readFileSync(outputPath))]);

  expect(await listMessages(otherArchive)).toMatchObject([{ date: internalDate }]);
});

it('reports and marks a damaged message, and exports the others', async () => {
  const { archive, messages } = await openArchiveWith(['One', 'Two', 'Three']);
  await archive.files.removeFile(messages[1].fileId);

  const run = await exportMessages(archive, WHOLE_ARCHIVE);

  expect(run).toMatchObject({ state: 'completed', succeededCount: 2, failedCount: 1 });
  expect(readSubjects(run.outputPath)).toEqual(['One', 'Three']);
  expect((await listMessages(archive))[1].isDamaged).toBe(true);
});

describe('leaves no file', () => {
  it('when every message is damaged', async () => {
    const { archive, messages } = await openArchiveWith(['One']);
    await archive.files.removeFile(messages[0].fileId);

    const run = await exportMessages(archive, WHOLE_ARCHIVE);

    expect(run).toMatchObject({ state: 'failed', errorCode: 'messageDamaged' });
    expect(existsSync(run.outputPath)).toBe(false);
  });

  it('when the export would not fit', async () => {
    const { archive } = await openArchiveWith(['One']);
    jest.spyOn(archive.ports.fileSystem, 'getFreeBytes').mockResolvedValue(MIN_FREE_BYTES + 10);

    const run = await exportMessages(archive, WHOLE_ARCHIVE);

    expect(run).toMatchObject({ state: 'failed', errorCode: 'exportStorageLow' });
    expect(existsSync(run.outputPath)).toBe(false);
  });

  it('when a write fails', async () => {
    const { archive } = await openArchiveWith(['One']);
    jest.spyOn(archive.ports.fileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));

    const run = await exportMessages(archive, WHOLE_ARCHIVE);

    expect(run).toMatchObject({ state: 'failed', errorCode: 'writeFailed', succeededCount: 0 });
    expect(existsSync(run.outputPath)).toBe(false);
  });

  it('when cancelled', async () => {
    const { archive } = await openArchiveWith(['One', 'Two']);
    jest.spyOn(archive.files, 'readFile').mockImplementationOnce(async () => {
      archive.runs.cancelActiveRun();
      return buildMessage({});
    });

    const run = await exportMessages(archive, WHOLE_ARCHIVE);

    expect(run.state).toBe('cancelled');
    expect(existsSync(run.outputPath)).toBe(false);
  });
});
