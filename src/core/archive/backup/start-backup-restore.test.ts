import fs from 'node:fs';

import {
  createBackup,
  damageFile,
  FIXTURE_PASSWORD,
  getBackupFixture,
  restoreBackup,
  writeBackupFile,
} from '../../../../test/backup/backup-steps';
import { buildMessage } from '../../../../test/build-message';
import { addConfidentialMail, CONFIDENTIAL_WORDS } from '../../../../test/confidential-mail';
import {
  addServerMessages,
  addTestAccount,
  listSubjects,
  openSyncFixture,
  runSync,
  TEST_CONNECTION,
  TEST_PASSWORD,
} from '../../../../test/test-account';
import {
  addMessages,
  createTestPorts,
  listMessages,
  openTestArchive,
} from '../../../../test/test-archive';
import {
  createVaultPorts,
  findWordsOnDisk,
  PASSWORD,
  readArchiveContent,
  startTestSession,
} from '../../../../test/test-session';
import { listAccounts } from '../../storage/accounts';
import { listMessageImages } from '../../storage/remote-images';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import { updateAccount } from '../accounts/edit-account';
import { storeImages } from '../external-content/store-images';
import { createMailbox } from '../mailboxes/create-mailbox';
import { updateMailbox } from '../mailboxes/edit-mailbox';
import { flattenMailboxTree, getMailboxTree } from '../mailboxes/mailbox-tree';
import { setMessageCharset } from '../viewer/set-charset';
import { getBackupStatus } from './backup-status';
import { planBackupRestore } from './plan-backup-restore';

const IMAGE = { url: 'https://example.com/logo.png', bytes: new Uint8Array([1, 2, 3]) };
const [FIRST, SECOND, THIRD] = ['First', 'Second', 'Third'].map((subject, index) =>
  buildMessage({ subject, date: new Date(Date.UTC(2020 + index, 0, 15)) }),
);

async function openArchiveWith(rawMessages, settings = {}) {
  const archive = await openTestArchive({ ports: createVaultPorts(), settings });
  await addMessages(archive, rawMessages);
  return archive;
}

async function openEncryptedArchive(ports = createVaultPorts()) {
  const session = await startTestSession(ports);
  await session.enableEncryption(PASSWORD);
  return session.getArchive();
}

async function backUpMessages(rawMessages) {
  return createBackup(await openArchiveWith(rawMessages));
}

async function listMailboxCounts(archive) {
  const mailboxes = flattenMailboxTree(await getMailboxTree(archive));
  return mailboxes.map(({ pathNames, messageCount }) => [pathNames.join('/'), messageCount]);
}

/** Returns every field that does not depend on where the message is stored, with its files. */
async function describeMessages(archive) {
  const descriptions = [];
  for (const message of await listMessages(archive)) {
    const images = await listMessageImages(archive.database, message.id);
    descriptions.push({
      ...message,
      id: undefined,
      fileId: undefined,
      bytes: Buffer.from(await archive.files.readFile(message)).toString('latin1'),
      images: images.map(({ url, rawHash }) => ({ url, rawHash })),
    });
  }
  return descriptions;
}

describe('into an empty archive', () => {
  it.each([null, PASSWORD])('gives the same messages with password %s', async (password) => {
    const source = await openTestArchive({ ports: createVaultPorts() });
    const attachment = {
      filename: 'scan.bin',
      contentType: 'application/octet-stream',
      content: Buffer.alloc(300_000, 'scan'),
    };
    await addMessages(source, [
      { rawMessage: FIRST, flags: ['\\Seen'], labels: ['Büro'], internalDate: 1_600_000_000_000 },
      Buffer.from('Subject: \xcf\xf0\xe8\xe2\xe5\xf2\n\nNo date or final newline', 'latin1'),
    ]);
    await addMessages(source, [buildMessage({ attachments: [attachment] })], {
      mailboxName: 'Scans',
      fetchExternal: true,
    });
    await setMessageCharset(source, 2, 'windows-1251');
    await storeImages(source, 1, [IMAGE]);
    await storeImages(source, 3, [IMAGE]);
    await source.database.executeBatch([{ sql: 'UPDATE messages SET is_restored = id = 3' }]);
    const target = await openEncryptedArchive();
    target.ports.clock.advanceTime(86_400_000);

    await restoreBackup(target, await createBackup(source, password), password);

    expect(await listSubjects(target)).toContain('Привет');
    expect(await describeMessages(target)).toEqual(await describeMessages(source));
  });

  it('keeps nested and empty mailboxes', async () => {
    const source = await openArchiveWith([FIRST]);
    const [inbox] = await getMailboxTree(source);
    await createMailbox(source, { parentId: inbox.id, name: 'Empty', role: 'junk' });
    const target = await openArchiveWith([]);

    await restoreBackup(target, await createBackup(source));

    expect(await getMailboxTree(target)).toEqual(await getMailboxTree(source));
  });

  it('keeps mail that is nested deeper than the format allows', async () => {
    const source = await openArchiveWith([]);
    let parentId = null;
    for (let depth = 1; depth <= 102; depth += 1) {
      parentId = await createMailbox(source, { parentId, name: 'Nested' });
    }
    await addMessages(source, [FIRST], { resolveMailboxId: async () => parentId });
    const target = await openArchiveWith([]);

    await restoreBackup(target, await createBackup(source));

    expect(await listSubjects(target)).toEqual(['First']);
  });

  it('counts the restored mail as backed up', async () => {
    const target = await openArchiveWith([]);

    await restoreBackup(target, await backUpMessages([FIRST]));

    expect(await getBackupStatus(target.database)).toMatchObject({
      messageCount: 1,
      unprotectedCount: 0,
    });
  });

  it('names a message that was damaged when the backup was made', async () => {
    const source = await openArchiveWith([FIRST, SECOND]);
    damageFile(source, (await listMessages(source))[0]);

    const run = await restoreBackup(await openArchiveWith([]), await createBackup(source));

    expect(run).toMatchObject({
      addedCount: 1,
      issues: [{ errorCode: 'damagedWhenBackedUp', subject: 'First' }],
    });
  });

  it.each([
    ['plain', null],
    ['encrypted', FIXTURE_PASSWORD],
  ])('restores the committed %s version 1 backup', async (stem, password) => {
    const target = await openEncryptedArchive(createTestPorts());

    await restoreBackup(target, getBackupFixture(stem), password);

    const [invoice] = await listMessages(target);
    expect(await listSubjects(target)).toEqual(['Garden plan', 'Invoice 2014-07']);
    expect(invoice).toMatchObject({ flags: ['\\Seen'], internalDate: Date.UTC(2014, 6, 2) });
    expect(await listMessageImages(target.database, invoice.id)).toHaveLength(1);
    expect(await listAccounts(target.database)).toMatchObject([{ username: 'nora@example.com' }]);
    expect(await target.database.query('SELECT uid, state FROM server_locations')).toEqual([
      { uid: 7, state: 'deletedByUser' },
    ]);
    expect(await listMailboxCounts(target)).toEqual([
      ['Empty', 0],
      ['Personal', 0],
      ['Personal/Inbox', 1],
      ['Personal/Receipts', 1],
    ]);
  });
});

describe('a backup with a password', () => {
  let backup;

  beforeEach(async () => {
    const source = await openArchiveWith([]);
    await addConfidentialMail(source);
    backup = await createBackup(source, PASSWORD);
  });

  it('is refused by an unencrypted archive', async () => {
    const target = await openArchiveWith([]);

    await expect(restoreBackup(target, backup, PASSWORD)).rejects.toThrow('not encrypted');

    expect(findWordsOnDisk(target.ports, CONFIDENTIAL_WORDS)).toEqual([]);
  });

  it('leaves no plaintext beside an encrypted archive', async () => {
    const target = await openEncryptedArchive();

    expect(await restoreBackup(target, backup, PASSWORD)).toMatchObject({ addedCount: 2 });

    expect(findWordsOnDisk(target.ports, CONFIDENTIAL_WORDS)).toEqual([]);
  });
});

describe('into an archive that has mail', () => {
  it('merges mailboxes by name and skips duplicates', async () => {
    const target = await openArchiveWith([SECOND, THIRD]);

    const run = await restoreBackup(target, await backUpMessages([FIRST, SECOND]));

    expect(run).toMatchObject({ state: 'completed', addedCount: 1, duplicateCount: 1 });
    expect(await listMailboxCounts(target)).toEqual([['Inbox', 3]]);
  });

  it('adds nothing when repeated, even after a rename', async () => {
    const target = await openArchiveWith([]);
    const backup = await backUpMessages([FIRST]);
    await restoreBackup(target, backup);
    await updateMailbox(target, (await getMailboxTree(target))[0].id, { name: 'Renamed' });

    await restoreBackup(target, backup);

    expect(await listMailboxCounts(target)).toEqual([['Renamed', 1]]);
  });

  it('gives a duplicate the restored mark that it has in the backup', async () => {
    const source = await openArchiveWith([FIRST]);
    await source.database.executeBatch([{ sql: 'UPDATE messages SET is_restored = 1' }]);
    const target = await openArchiveWith([FIRST]);

    await restoreBackup(target, await createBackup(source));

    expect(await listMessages(target)).toMatchObject([{ isRestored: true }]);
  });

  it('repairs a damaged message', async () => {
    const archive = await openArchiveWith([FIRST]);
    const backup = await createBackup(archive);
    damageFile(archive, (await listMessages(archive))[0]);

    await restoreBackup(archive, backup);

    expect(await archive.files.isIntact((await listMessages(archive))[0])).toBe(true);
  });

  it('repairs a damaged image', async () => {
    const archive = await openArchiveWith([FIRST]);
    await storeImages(archive, 1, [IMAGE]);
    const backup = await createBackup(archive);
    damageFile(archive, (await listMessageImages(archive.database, 1))[0]);

    await restoreBackup(archive, backup);

    const [image] = await listMessageImages(archive.database, 1);
    expect(await archive.files.isIntact(image)).toBe(true);
  });

  it('changes nothing if only the end of the file is damaged', async () => {
    const largeMessage = buildMessage({ text: 'word '.repeat(300_000) });
    const bytes = fs.readFileSync((await backUpMessages([FIRST, largeMessage])).path);
    const target = await openArchiveWith([SECOND]);
    const contentBefore = await readArchiveContent(target);

    const restoration = restoreBackup(target, writeBackupFile(bytes.subarray(0, -1)));

    await expect(restoration).rejects.toMatchObject({ code: 'backupDamaged' });
    expect(await readArchiveContent(target)).toEqual(contentBefore);
  });
});

describe('message limit', () => {
  it('needs no capacity for a duplicate with other line endings', async () => {
    const lfCopy = Buffer.from(Buffer.from(FIRST).toString().replaceAll('\r\n', '\n'));
    const target = await openArchiveWith([lfCopy], { messageLimit: 2 });
    const backup = await backUpMessages([FIRST, SECOND, THIRD]);

    const plan = await planBackupRestore(target, backup, { password: null });

    expect(plan).toMatchObject({ duplicateCount: 1, newCount: 2, overLimitIds: new Set([3]) });
  });

  it('repairs a damaged message that follows one that does not fit', async () => {
    const target = await openArchiveWith([SECOND], { messageLimit: 1 });
    damageFile(target, (await listMessages(target))[0]);

    await restoreBackup(target, await backUpMessages([FIRST, SECOND]));

    expect(await target.files.isIntact((await listMessages(target))[0])).toBe(true);
  });

  it('leaves out the newest messages', async () => {
    const target = await openArchiveWith([], { messageLimit: 2 });

    const run = await restoreBackup(target, await backUpMessages([THIRD, FIRST, SECOND]));

    expect(run).toMatchObject({ state: 'limitReached', overLimitCount: 1 });
    expect(await listSubjects(target)).toEqual(['First', 'Second']);
  });

  it.each([2, 150])('restores the image of the one message in %i that fits', async (count) => {
    const laterMessages = Array.from({ length: count - 1 }, () =>
      buildMessage({ date: new Date(Date.UTC(2025, 0, 15)) }),
    );
    const source = await openArchiveWith([FIRST, ...laterMessages]);
    await storeImages(source, 1, [IMAGE]);
    const target = await openArchiveWith([], { messageLimit: 1 });

    await restoreBackup(target, await createBackup(source));

    expect(await listMessageImages(target.database, 1)).toMatchObject([{ url: IMAGE.url }]);
  });
});

describe('accounts', () => {
  const DELETING_SELECTION = {
    selectionMode: 'include',
    selectedPaths: ['INBOX'],
    fromDay: '2020-01-01',
    deleteAfterArchive: true,
    deletionConfirmedPaths: ['INBOX'],
  };

  async function restoreAccount(options) {
    const source = await openArchiveWith([FIRST]);
    await addTestAccount(source, options);
    const target = await openArchiveWith([]);
    await restoreBackup(target, await createBackup(source));
    const [account] = await listAccounts(target.database);
    return { account, selections: await listServerMailboxSelections(target.database, account.id) };
  }

  it('keeps the settings and the selection', async () => {
    const { account, selections } = await restoreAccount({ selection: DELETING_SELECTION });

    expect(account).toMatchObject({ ...TEST_CONNECTION, fromDay: '2020-01-01' });
    expect(selections).toMatchObject([{ path: 'INBOX', isSelected: true }]);
  });

  it('turns server deletion off in a restored account', async () => {
    const { account, selections } = await restoreAccount({ selection: DELETING_SELECTION });

    expect(account.deleteAfterArchive).toBe(false);
    expect(selections).toMatchObject([{ isDeletionConfirmed: false }]);
  });

  it('turns server deletion off in an existing account', async () => {
    const archive = await openArchiveWith([FIRST]);
    await addTestAccount(archive, { selection: DELETING_SELECTION });

    await restoreBackup(archive, await createBackup(archive));

    expect(await listAccounts(archive.database)).toMatchObject([{ deleteAfterArchive: false }]);
  });

  it('asks for the password again', async () => {
    const { account } = await restoreAccount();

    expect(account).toMatchObject({ status: 'error', lastErrorCode: 'credentialsMissing' });
  });

  it('does not offer Microsoft sign-in for another host', async () => {
    const { account } = await restoreAccount({ connection: { authMethod: 'oauth' } });

    expect(account.authMethod).toBe('password');
  });

  it('continues syncing into the restored mailboxes', async () => {
    const { archive: source, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Before']);
    await sync();
    const target = await openTestArchive({ ports: createVaultPorts({ tls: source.ports.tls }) });
    await restoreBackup(target, await createBackup(source));
    const [account] = await listAccounts(target.database);
    await updateAccount(target, account.id, account, TEST_PASSWORD);
    addServerMessages(user, 'INBOX', ['After']);

    await runSync(target, account);

    expect(await listSubjects(target, { accountId: account.id })).toEqual(['After', 'Before']);
    expect(await listMailboxCounts(target)).toEqual([
      ['Personal', 0],
      ['Personal/Inbox', 2],
    ]);
  });
});
