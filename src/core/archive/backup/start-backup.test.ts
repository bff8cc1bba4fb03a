import fs from 'node:fs';

import { createBackup, damageFile, waitForRun } from '../../../../test/backup/backup-steps';
import { recoverRecords } from '../../../../test/backup/recover-backup';
import { addConfidentialMail, CONFIDENTIAL_WORDS } from '../../../../test/confidential-mail';
import { addServerMessages, openSyncFixture, TEST_PASSWORD } from '../../../../test/test-account';
import { listMessages, openTestArchive } from '../../../../test/test-archive';
import { createVaultPorts, PASSWORD, readAllFiles } from '../../../../test/test-session';
import { listRemoteImages } from '../../storage/remote-images';
import { getBackupStatus } from './backup-status';
import { recordSavedBackup, startBackup } from './start-backup';

let archive;
let messages;

beforeEach(async () => {
  archive = await openTestArchive({ ports: createVaultPorts() });
  messages = await addConfidentialMail(archive);
});

const readText = ({ path }) => fs.readFileSync(path, 'latin1');
const listBackupPaths = () =>
  Object.keys(readAllFiles(archive.ports)).filter((path) => path.endsWith('.emailarchive'));

it('reveals no word of the archive when it has a password', async () => {
  const text = readText(await createBackup(archive, PASSWORD));

  expect(CONFIDENTIAL_WORDS.filter((word) => text.includes(word))).toEqual([]);
});

it('holds the account but not its password', async () => {
  const text = readText(await createBackup(archive));

  expect(text).toContain('accountword@example.com');
  expect(text).not.toContain(TEST_PASSWORD);
});

it('names a damaged message and backs up the others', async () => {
  damageFile(archive, messages[0]);

  const run = await waitForRun(archive, startBackup(archive, null));

  expect(run).toMatchObject({
    state: 'completed',
    succeededCount: 1,
    issues: [{ errorCode: 'messageDamaged', subject: 'subjectword one' }],
  });
});

it('keeps what is left of a damaged message for manual recovery', async () => {
  damageFile(archive, messages[0]);

  const [, record] = recoverRecords(fs.readFileSync((await createBackup(archive)).path));

  expect(record.type).toBe('damagedMessage');
  expect(String(record.body)).toContain('Subject: subjectword one');
});

it('reports a damaged image', async () => {
  damageFile(archive, (await listRemoteImages(archive.database))[0]);

  const run = await startBackup(archive, null).completion;

  expect(run.sources[0]).toMatchObject({ state: 'completed', errorCode: 'imagesLeftOut' });
});

it('removes a file that does not read back', async () => {
  const { fileSystem } = archive.ports;
  const { appendFile } = fileSystem;
  jest
    .spyOn(fileSystem, 'appendFile')
    .mockImplementationOnce(appendFile)
    .mockImplementationOnce((path, bytes) => appendFile(path, new Uint8Array(bytes.length)));

  const { completion, result } = startBackup(archive, null);

  expect(await result).toBeNull();
  expect((await completion).errorCode).toBe('backupCheckFailed');
  expect(listBackupPaths()).toEqual([]);
});

it('leaves no file when cancelled', async () => {
  const { result } = startBackup(archive, null);
  archive.runs.cancelActiveRun();

  expect(await result).toBeNull();
  expect(listBackupPaths()).toEqual([]);
});

it('refuses to start without free space for the file', async () => {
  jest.spyOn(archive.ports.fileSystem, 'getFreeBytes').mockResolvedValue(200 * 1024 * 1024);

  const run = await startBackup(archive, null).completion;

  expect(run.errorCode).toBe('backupStorageLow');
});

describe('status', () => {
  it('ignores a backup that was not saved', async () => {
    await createBackup(archive);

    expect(await getBackupStatus(archive.database)).toMatchObject({
      lastBackupAt: null,
      unprotectedCount: 2,
    });
  });

  it('records a saved backup', async () => {
    const backup = await createBackup(archive);

    await recordSavedBackup(archive, backup);

    expect(await getBackupStatus(archive.database)).toMatchObject({
      lastBackupAt: backup.createdAt,
      unprotectedCount: 0,
    });
  });

  it('counts only mail that no server has as unprotected', async () => {
    const fixture = await openSyncFixture();
    const [removedMessage] = addServerMessages(fixture.user, 'INBOX', ['Removed', 'Kept']);
    await fixture.sync();
    fixture.user.expungeMessage('INBOX', removedMessage.uid);
    await fixture.sync();

    expect(await listMessages(fixture.archive)).toHaveLength(2);
    expect(await getBackupStatus(fixture.archive.database)).toMatchObject({
      unsavedCount: 2,
      unprotectedCount: 1,
    });
  });
});
