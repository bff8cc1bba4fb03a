import fs from 'node:fs';

import { buildMessage } from '../../../test/build-message';
import { addConfidentialMail, CONFIDENTIAL_WORDS } from '../../../test/confidential-mail';
import { addServerMessages, openSyncFixture } from '../../../test/test-account';
import { addMessages, listMessages } from '../../../test/test-archive';
import {
  createVaultPorts,
  findWordsOnDisk,
  listDataEntries,
  PASSWORD,
  readArchiveContent,
  startTestSession,
} from '../../../test/test-session';
import { closeArchive } from '../archive/archive';
import { moveMessages } from '../archive/messages/edit-messages';
import { createTemporaryPath } from '../archive/temporary-files';
import { MIN_FREE_BYTES } from '../limits';
import { searchMessageIds } from '../search/search-messages';

let ports;
let session;
let messages;

beforeEach(async () => {
  ports = createVaultPorts();
  session = await startTestSession(ports);
  messages = await addConfidentialMail(session.getArchive());
});

const getFilePath = ({ fileId }) => `${session.getArchive().directory}/files/${fileId}`;

function invertByte(path, offset) {
  const bytes = fs.readFileSync(path);
  bytes[offset] ^= 0xff;
  fs.writeFileSync(path, bytes);
}

it('leaves no word of the mail in the data and cache directories', async () => {
  await ports.fileSystem.writeFile(
    await createTemporaryPath(ports, 'subjectword.eml'),
    new Uint8Array(),
  );
  expect(findWordsOnDisk(ports, CONFIDENTIAL_WORDS)).toEqual(CONFIDENTIAL_WORDS);

  await session.enableEncryption(PASSWORD);

  expect(findWordsOnDisk(ports, CONFIDENTIAL_WORDS)).toEqual([]);
});

it('writes no word of later mail to a file or a journal', async () => {
  await session.enableEncryption(PASSWORD);

  await addMessages(session.getArchive(), [buildMessage({ subject: 'laterword' })]);

  expect(findWordsOnDisk(ports, ['laterword'])).toEqual([]);
});

describe.each([
  ['on', async () => {}, (options) => session.enableEncryption(PASSWORD, options)],
  [
    'off',
    () => session.enableEncryption(PASSWORD),
    (options) => session.disableEncryption(PASSWORD, options),
  ],
])('turning encryption %s', (direction, prepareArchive, convertArchive) => {
  let expectedContent;

  beforeEach(async () => {
    await prepareArchive();
    expectedContent = await readArchiveContent(session.getArchive());
  });

  async function expectUnchangedArchive() {
    expect(session.getArchive().files.isEncrypted).toBe(direction === 'off');
    expect(await readArchiveContent(session.getArchive())).toEqual(expectedContent);
    expect(listDataEntries(ports, 'store-')).toHaveLength(1);
  }

  it('keeps every row, id sequence and file', async () => {
    await convertArchive();

    expect(session.getArchive().files.isEncrypted).toBe(direction === 'on');
    expect(await readArchiveContent(session.getArchive())).toEqual(expectedContent);
  });

  it('keeps the search index', async () => {
    await convertArchive();

    const request = { query: 'bodyword two', filter: {}, order: 'newest' };
    expect(await searchMessageIds(session.getArchive().database, request)).toEqual([
      messages[1].id,
    ]);
  });

  it('reports progress that never decreases', async () => {
    const fractions = [];

    await convertArchive({ onProgress: ({ fraction }) => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBeGreaterThan(0.95);
  });

  it('blocks other writes', async () => {
    const archive = session.getArchive();
    let move;
    const startMove = () => moveMessages(archive, [messages[0].id], messages[0].mailboxId);

    await convertArchive({ onProgress: () => (move ??= startMove().catch(() => 'rejected')) });

    expect(await move).toBe('rejected');
  });

  it('keeps what is left of a damaged message and marks it', async () => {
    const expectedBytes = await session.getArchive().files.readFile(messages[0]);
    expectedBytes[20] ^= 0xff;
    invertByte(getFilePath(messages[0]), direction === 'on' ? 20 : 12 + 20);

    expect(await convertArchive()).toEqual({ messageCount: 2, damagedCount: 1 });

    const archive = session.getArchive();
    expect(await archive.files.salvageFile(messages[0])).toEqual(expectedBytes);
    expect((await listMessages(archive)).map(({ isDamaged }) => isDamaged)).toEqual([true, false]);
  });

  it.each([
    ['missing', fs.rmSync],
    ['empty', fs.truncateSync],
  ])('keeps the row of a message whose file is %s', async (_state, damageFile) => {
    damageFile(getFilePath(messages[0]));

    expect(await convertArchive()).toEqual({ messageCount: 2, damagedCount: 1 });
  });

  it('changes nothing if a file exists but cannot be read', async () => {
    const { readFile } = ports.fileSystem;
    const spy = jest
      .spyOn(ports.fileSystem, 'readFile')
      .mockImplementation((path) =>
        path.endsWith(messages[1].fileId) ? Promise.reject(new Error('EIO')) : readFile(path),
      );

    await expect(convertArchive()).rejects.toMatchObject({ code: 'fileUnreadable' });

    spy.mockRestore();
    await expectUnchangedArchive();
  });

  it.each(['/files/', '/vault-'])(
    'changes nothing if a write to %s is cut short',
    async (pathPart) => {
      const { writeFile } = ports.fileSystem;
      jest
        .spyOn(ports.fileSystem, 'writeFile')
        .mockImplementation((path, bytes) =>
          writeFile(path, path.includes(pathPart) ? bytes.subarray(0, 5) : bytes),
        );

      await expect(convertArchive()).rejects.toMatchObject({ code: 'writeFailed' });

      await expectUnchangedArchive();
    },
  );

  it('changes nothing if the copied database lacks a row', async () => {
    const { open } = ports.databaseDriver;
    ports.databaseDriver = {
      async open(path, key) {
        const database = await open(path, key);
        const isKept = ({ sql }) => !/^INSERT INTO \w+\."recent_searches"/.test(sql);
        return {
          ...database,
          executeBatch: (batch) => database.executeBatch(batch.filter(isKept)),
        };
      },
    };

    await expect(convertArchive()).rejects.toMatchObject({ code: 'writeFailed' });

    await expectUnchangedArchive();
  });

  it('changes nothing if it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = ({ step }) => step === 'copyingDatabase' && controller.abort();

    await expect(convertArchive({ onProgress, signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });

    await expectUnchangedArchive();
  });

  it('is refused without free space for the copy', async () => {
    jest.spyOn(ports.fileSystem, 'getFreeBytes').mockResolvedValue(MIN_FREE_BYTES + 1000);

    await expect(convertArchive()).rejects.toMatchObject({ code: 'noSpaceForCopy' });
  });

  it('is refused during a run', async () => {
    let endRun;
    const runEnd = new Promise((resolve) => (endRun = resolve));
    session.getArchive().runs.startRun({ kind: 'import', title: 'Old' }, () => runEnd);

    await expect(convertArchive()).rejects.toMatchObject({ code: 'archiveBusy' });
    endRun();
  });
});

it('encrypts a damaged message too', async () => {
  invertByte(getFilePath(messages[0]), 0);

  await session.enableEncryption(PASSWORD);

  expect(findWordsOnDisk(ports, CONFIDENTIAL_WORDS)).toEqual([]);
});

it('copies tables that span several pages, with and without rowids', async () => {
  const { archive, user, sync } = await openSyncFixture({ ports: { crypto: ports.crypto } });
  addServerMessages(
    user,
    'INBOX',
    Array.from({ length: 201 }, (_, index) => `Number ${index}`),
  );
  await sync();
  const expectedContent = await readArchiveContent(archive);
  await closeArchive(archive);
  const syncedSession = await startTestSession(archive.ports);

  await syncedSession.enableEncryption(PASSWORD);

  expect(await readArchiveContent(syncedSession.getArchive())).toEqual(expectedContent);
});
