import fs from 'node:fs';

import { buildMessage } from '../../../../test/build-message';
import { createProfileWithoutUidplus } from '../../../../test/imap-server/profiles/without-uidplus';
import { createYahooProfile } from '../../../../test/imap-server/profiles/yahoo';
import {
  enableDeletion,
  getRetentionReasons,
  listServerSubjects,
  openDeletionFixture,
  runRestore,
  runServerDeletion,
} from '../../../../test/server-deletion';
import {
  addServerMessages,
  listSubjects,
  openSyncFixture,
  saveTestSelection,
} from '../../../../test/test-account';
import { createTestPorts, listMessages, openTestArchive } from '../../../../test/test-archive';
import { getAccount } from '../../storage/accounts';
import { getMessageTotals } from '../../storage/messages';
import { checkpointDatabase } from '../../storage/sql';
import { listRemovableMessages } from './list-removable-messages';

const REFUSED_STORE = { command: 'UID STORE', before: { type: 'no', text: 'Try later' } };
const createSubjects = (count) => Array.from({ length: count }, (_, index) => `Message ${index}`);
const countOnlyCopies = async ({ database }) =>
  (await getMessageTotals(database, {})).onlyCopyCount;

describe('deletion after archiving', () => {
  it('removes what the run added and counts it on its mailbox', async () => {
    const { archive, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', createSubjects(101));
    expect((await sync()).sources).toMatchObject([
      { name: 'Inbox', counts: { addedCount: 101, removedCount: 101, retainedCount: 0 } },
    ]);
    expect(listServerSubjects(user)).toEqual([]);
    expect(await countOnlyCopies(archive)).toBe(101);
  });

  it('leaves mail that an earlier run archived, and a new duplicate of it', async () => {
    const fixture = await openSyncFixture();
    const { user, sync } = fixture;
    const [earlier] = addServerMessages(user, 'INBOX', ['Earlier']);
    await sync();
    await enableDeletion(fixture);
    user.copyMessage(earlier, 'INBOX');
    addServerMessages(user, 'INBOX', ['New']);
    await sync();
    expect(listServerSubjects(user)).toEqual(['Earlier', 'Earlier']);
  });

  it('removes a duplicate in a second confirmed mailbox, also after an interruption', async () => {
    const { archive, server, user, sync } = await openDeletionFixture({ mailboxNames: ['Work'] });
    user.copyMessage(addServerMessages(user, 'INBOX', ['Twice'])[0], 'Work');
    server.addFault({
      command: 'SELECT',
      skipCount: 2,
      before: () => archive.runs.cancelActiveRun(),
    });
    expect(await sync()).toMatchObject({ state: 'cancelled', removedCount: 1 });
    await sync();
    expect(listServerSubjects(user, 'Work')).toEqual([]);
  });

  it('cancels pending deletions when the option is turned off', async () => {
    const fixture = await openDeletionFixture();
    const { archive, account, server, user, sync } = fixture;
    addServerMessages(user, 'INBOX', ['Pending']);
    server.addFault(REFUSED_STORE);
    await sync();
    await saveTestSelection(archive, account);
    await enableDeletion(fixture);
    await sync();
    expect(listServerSubjects(user)).toEqual(['Pending']);
  });

  it('counts an unconfirmed deletion as an only copy after the option is turned off', async () => {
    const { archive, account, server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Expunged']);
    server.addFault({ command: 'UID EXPUNGE', after: () => archive.runs.cancelActiveRun() });
    await sync();
    await saveTestSelection(archive, account);
    expect(listServerSubjects(user)).toEqual([]);
    expect(await countOnlyCopies(archive)).toBe(1);
  });

  it('finds the server copy of a cancelled deletion again in the next run', async () => {
    const { archive, account, server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Pending']);
    server.addFault(REFUSED_STORE);
    await sync();
    await saveTestSelection(archive, account);
    expect(await sync()).toMatchObject({ fetchedCount: 0 });
    expect(await countOnlyCopies(archive)).toBe(0);
  });

  it('reports a refusal and finishes in the next run', async () => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Refused']);
    server.addFault(REFUSED_STORE);
    expect(getRetentionReasons(await sync())).toEqual({ Refused: 'serverRefused' });
    expect(await sync()).toMatchObject({ removedCount: 1, retainedCount: 0 });
  });

  it('reports a final reason once', async () => {
    const { user, sync } = await openDeletionFixture();
    user.getMailbox('INBOX').isReadOnly = true;
    addServerMessages(user, 'INBOX', ['Locked']);
    expect(getRetentionReasons(await sync())).toEqual({ Locked: 'mailboxReadOnly' });
    expect(await sync()).toMatchObject({ retainedCount: 0 });
  });

  it('does not count a message that the server kept despite answering OK', async () => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Ignored']);
    server.addFault({ command: 'UID EXPUNGE', before: () => user.setFlags('INBOX', 1, []) });
    expect(getRetentionReasons(await sync())).toEqual({ Ignored: 'deletionIgnored' });
  });

  it('counts a removal whose response was lost', async () => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Removed']);
    server.addFault({ command: 'UID EXPUNGE', after: { type: 'drop' } });
    expect(await sync()).toMatchObject({ state: 'completed', removedCount: 1 });
  });

  it('finishes more than a batch that an interrupted run flagged without UIDPLUS', async () => {
    const { server, user, sync } = await openDeletionFixture({
      profile: createProfileWithoutUidplus(),
    });
    addServerMessages(user, 'INBOX', createSubjects(101));
    server.addFault({ command: 'EXPUNGE', before: { type: 'no', text: 'Try later' } });
    await sync();
    expect(await sync()).toMatchObject({ removedCount: 101 });
  });

  it('empties a Yahoo mailbox one window a run', async () => {
    const profile = createYahooProfile({ windowSize: 2 });
    const { archive, user, sync } = await openDeletionFixture({ profile });
    addServerMessages(user, 'INBOX', ['A', 'B', 'C']);
    await sync();
    await sync();
    expect(await listSubjects(archive)).toEqual(['A', 'B', 'C']);
    expect(listServerSubjects(user)).toEqual([]);
  });
});

describe('Free up space', () => {
  it('removes every copy of the chosen messages and stores the new quota', async () => {
    const { archive, account, user, sync } = await openSyncFixture();
    const large = user.addMessage(
      'INBOX',
      buildMessage({ subject: 'Large', text: 'x'.repeat(9000) }),
    );
    user.copyMessage(large, 'Work');
    addServerMessages(user, 'INBOX', ['Small']);
    await sync();
    const { id } = (await listMessages(archive)).find(({ subject }) => subject === 'Large');
    expect(await runServerDeletion(archive, account, [id])).toMatchObject({ removedCount: 2 });
    expect(listServerSubjects(user)).toEqual(['Small']);
    expect((await getAccount(archive.database, account.id)).quotaUsedBytes).toBeLessThan(2048);
  });

  it('counts a message as the only copy when cancelled before the confirmation', async () => {
    const { archive, account, server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Removed']);
    await sync();
    server.addFault({ command: 'UID EXPUNGE', after: () => archive.runs.cancelActiveRun() });
    expect(await runServerDeletion(archive, account)).toMatchObject({ state: 'cancelled' });
    expect(await countOnlyCopies(archive)).toBe(1);
  });

  it('does not count a message that another client removed', async () => {
    const { archive, account, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Gone']);
    await sync();
    user.expungeMessage('INBOX', 1);
    const run = await runServerDeletion(archive, account);
    expect(run).toMatchObject({ state: 'completed', removedCount: 0, retainedCount: 0 });
  });
});

describe('listRemovableMessages', () => {
  it('lists the largest first, with the current star and the size of all copies', async () => {
    const { archive, account, user, sync } = await openSyncFixture();
    const [single, double] = addServerMessages(user, 'INBOX', ['Single', 'Double']);
    user.copyMessage(double, 'Work');
    await sync();
    user.setFlags('INBOX', single.uid, ['\\Flagged']);
    expect((await listRemovableMessages(archive, account.id)).messages).toMatchObject([
      { subject: 'Double', isStarred: false, sizeBytes: 2 * double.rawMessage.length },
      { subject: 'Single', isStarred: true, mailboxName: 'Inbox' },
    ]);
  });

  it('omits mail that has left the server, was restored or has a reassigned UID', async () => {
    const { archive, account, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Restored', 'Gone', 'Listed']);
    addServerMessages(user, 'Work', ['Reassigned']);
    await sync();
    await runRestore(archive, account, { messageIds: [1] });
    user.expungeMessage('INBOX', 2);
    user.changeUidValidity('Work');
    const { messages } = await listRemovableMessages(archive, account.id);
    expect(messages).toMatchObject([{ subject: 'Listed' }]);
  });
});

it('keeps the deleted mail if the WAL is lost afterwards', async () => {
  const { archive, user, sync } = await openDeletionFixture();
  await checkpointDatabase(archive.database);
  addServerMessages(user, 'INBOX', ['Only copy']);
  await sync();

  const ports = createTestPorts();
  fs.cpSync(archive.ports.fileSystem.dataDirectory, ports.fileSystem.dataDirectory, {
    recursive: true,
    filter: (path) => !/-(wal|shm)$/.test(path),
  });

  expect(await listSubjects(await openTestArchive({ ports }))).toEqual(['Only copy']);
});
