import { buildMessage } from '../../../../test/build-message';
import { createDovecotProfile } from '../../../../test/imap-server/profiles/dovecot';
import {
  addServerMessages,
  listSubjects,
  openSyncFixture,
  saveTestSelection,
} from '../../../../test/test-account';
import { listMessages } from '../../../../test/test-archive';
import { getAccount } from '../../storage/accounts';
import { createDamagedUpdate } from '../../storage/messages';
import { refetchMessages } from './refetch-messages';

const BODY_FETCH = /BODY\.PEEK\[\]/;

describe('a message that fails', () => {
  it.each([
    ['nil', 'messageEmpty'],
    ['absent', 'messageEmpty'],
    ['unavailable', 'messageUnavailable'],
    ['unreadable', 'serverDisconnected'],
  ])('does not block the others when its body is %s', async (bodyFault, errorCode) => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A', 'B', 'C'])[1].bodyFault = bodyFault;
    expect(await sync()).toMatchObject({
      state: 'completed',
      issues: [{ errorCode, position: expect.stringContaining('Received 2024-06-0') }],
    });
    expect(await listSubjects(archive)).toEqual(['A', 'C']);
  });

  it('does not block new mail behind many unreadable messages', async () => {
    const { user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', [...'ABCDEFGH'], { bodyFault: 'unreadable' });
    addServerMessages(user, 'INBOX', ['New']);
    expect(await sync()).toMatchObject({ state: 'completed', failedCount: 8, addedCount: 1 });
  });

  it('is named by its subject when the server still serves its header', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Floor plans']);
    server.addFault({ command: BODY_FETCH, before: { type: 'no', text: 'Cannot convert' } });
    expect((await sync()).issues).toMatchObject([{ subject: 'Floor plans' }]);
  });

  it('is retried by the next run', async () => {
    const { user, sync } = await openSyncFixture();
    const [message] = addServerMessages(user, 'INBOX', ['A', 'B']);
    message.bodyFault = 'nil';
    await sync();
    message.bodyFault = undefined;
    expect(await sync()).toMatchObject({ fetchedCount: 1, addedCount: 1 });
  });

  it('is not downloaded if its size exceeds the limit', async () => {
    const profile = { ...createDovecotProfile(), getReportedSize: () => 101 * 1024 * 1024 };
    const { server, user, sync } = await openSyncFixture({ profile });
    addServerMessages(user, 'INBOX', ['Video']);
    expect((await sync()).issues).toMatchObject([
      { errorCode: 'messageTooLarge', subject: 'Video' },
    ]);
    expect(server.commandLog.filter(({ text }) => BODY_FETCH.test(text))).toEqual([]);
  });

  it('is retried by the next run if its file could not be written', async () => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A', 'B']);
    jest.spyOn(archive.ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('EIO'));
    expect((await sync()).issues).toMatchObject([{ errorCode: 'writeFailed', subject: 'A' }]);
    expect(await sync()).toMatchObject({ fetchedCount: 1, addedCount: 1 });
  });
});

describe('consecutive messages that each drop the connection', () => {
  async function openAfterFailedRun(command) {
    const fixture = await openSyncFixture();
    addServerMessages(fixture.user, 'INBOX', [...'ABCD']);
    addServerMessages(fixture.user, 'Work', ['E']);
    fixture.server.addFault({
      command: ({ text, mailboxName }) =>
        mailboxName === 'INBOX' && command.test(text) && /^UID FETCH [1-3]/.test(text),
      times: Infinity,
      before: { type: 'drop' },
    });
    expect(await fixture.sync()).toMatchObject({ state: 'failed', errorCode: 'connectionLost' });
    return fixture;
  }

  it.each([BODY_FETCH, /RFC822\.SIZE/])('do not stop the next run at %s', async (command) => {
    const { archive, sync } = await openAfterFailedRun(command);
    expect(await sync()).toMatchObject({ state: 'completed', failedCount: 3 });
    expect(await listSubjects(archive)).toEqual(['D', 'E']);
  });

  it('do not stop any later run', async () => {
    const { user, sync } = await openAfterFailedRun(BODY_FETCH);
    await sync();
    addServerMessages(user, 'Work', ['F']);
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1, failedCount: 3 });
  });

  it('are archived once the server sends them', async () => {
    const { server, sync } = await openAfterFailedRun(BODY_FETCH);
    server.clearFaults();
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 5, failedCount: 0 });
  });
});

describe('a mailbox that fails', () => {
  it('does not stop the others when it cannot be opened', async () => {
    const { user, sync } = await openSyncFixture();
    user.addMailbox('Broken', { rejectsSelect: true });
    addServerMessages(user, 'Work', ['A']);
    const run = await sync();
    expect(run).toMatchObject({ state: 'completed', addedCount: 1 });
    expect(run.sources[1]).toMatchObject({ state: 'failed', errorCode: 'mailboxUnavailable' });
  });

  it('does not stop the others when opening it ends the connection', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'Work', ['A']);
    server.addFault({ command: /EXAMINE "INBOX"/, times: Infinity, before: { type: 'drop' } });
    expect(await sync()).toMatchObject({ errorCode: 'connectionLost', addedCount: 1 });
  });

  it('does not stop the others when it is no longer selected', async () => {
    const { archive, account, server, user, sync } = await openSyncFixture();
    user.addMailbox('Old');
    await sync();
    await saveTestSelection(archive, account, { selectedPaths: ['Old'] });
    addServerMessages(user, 'INBOX', ['A']);
    server.addFault({ command: /EXAMINE "Old"/, times: Infinity, before: { type: 'drop' } });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1 });
  });

  it('fetches nothing under a UIDVALIDITY that changed during the run', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    server.addFault({
      command: BODY_FETCH,
      before: () => {
        user.changeUidValidity('INBOX');
        return { type: 'drop' };
      },
    });
    expect(await sync()).toMatchObject({ errorCode: 'mailboxChanged', fetchedCount: 0 });
  });
});

describe('a dropped connection', () => {
  it.each([/UID SEARCH/, /RFC822\.SIZE/, BODY_FETCH])('is resumed at %s', async (command) => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', [...'ABCDE']);
    server.addFault({ command, times: 2, after: { type: 'drop', afterBytes: 12 } });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 5, failedCount: 0 });
  });

  it('is resumed any number of times while messages arrive', async () => {
    const { server, user, sync } = await openSyncFixture();
    for (const subject of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
      user.addMessage('INBOX', buildMessage({ subject, text: 'x'.repeat(600) }));
    }
    const after = ({ text }) =>
      /[:,]/.test(text) ? { type: 'drop', afterBytes: 1500 } : undefined;
    server.addFault({ command: BODY_FETCH, times: Infinity, after });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 26 });
    expect(server.connectionCount).toBeGreaterThan(4);
  });

  it('fails the run after three reconnections without progress, and keeps what was saved', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    addServerMessages(user, 'Work', [...'BCDEF']);
    server.addFault({
      command: BODY_FETCH,
      skipCount: 1,
      times: Infinity,
      before: { type: 'drop' },
    });
    expect(await sync()).toMatchObject({
      state: 'failed',
      errorCode: 'connectionLost',
      addedCount: 1,
      failedCount: 0,
    });
    expect(server.connectionCount).toBe(4);
  });

  it('is resumed after a delay if the server is briefly unavailable', async () => {
    const { server, user, clock, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    server.addFault({ command: BODY_FETCH, before: { type: 'drop' } });
    server.addFault({
      command: 'LOGIN',
      skipCount: 1,
      before: () => {
        setImmediate(() => clock.advanceTime(3_000));
        return { type: 'no', text: '[UNAVAILABLE] Restarting' };
      },
    });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1 });
  });

  it('is replaced after 30 s of silence', async () => {
    const { server, user, clock, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    server.addFault({
      command: BODY_FETCH,
      before: () => {
        setImmediate(() => clock.advanceTime(30_000));
        return { type: 'stall' };
      },
    });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1 });
  });
});

describe('ending early', () => {
  it('stops at once when cancelled during a download, and keeps what was saved', async () => {
    const { archive, account, server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    addServerMessages(user, 'Work', ['B']);
    server.addFault({ command: BODY_FETCH, skipCount: 1, before: { type: 'stall' } });
    archive.subscribeToChanges(async () => {
      const subjects = await listSubjects(archive);
      if (subjects.length > 0) setImmediate(() => archive.runs.cancelActiveRun());
    });
    expect(await sync()).toMatchObject({ state: 'cancelled', addedCount: 1, failedCount: 0 });
    expect(await getAccount(archive.database, account.id)).toMatchObject({ status: 'idle' });
    expect(server.openConnectionCount).toBe(0);
  });

  it('opens no connection while offline', async () => {
    const network = { isOnline: async () => false };
    const { server, sync } = await openSyncFixture({ ports: { network } });
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'offline' });
    expect(server.connectionCount).toBe(0);
  });

  it('stops when device storage is low', async () => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    jest.spyOn(archive.ports.fileSystem, 'getFreeBytes').mockResolvedValue(1);
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'storageLow' });
  });
});

describe('a damaged message', () => {
  async function openWithDamagedMessage() {
    const fixture = await openSyncFixture();
    addServerMessages(fixture.user, 'INBOX', ['A', 'B']);
    await fixture.sync();
    const [{ id, fileId }] = await listMessages(fixture.archive);
    await fixture.archive.files.removeFile(fileId);
    await fixture.archive.database.executeBatch([createDamagedUpdate([id], true)]);
    const isRepaired = async () => {
      const [message] = await listMessages(fixture.archive, { messageIds: [id] });
      return !message.isDamaged && (await fixture.archive.files.isIntact(message));
    };
    const refetch = () =>
      fixture.archive.runs.startRun({ kind: 'verify', title: 'Archive' }, (run) =>
        refetchMessages(fixture.archive, run, [id]),
      ).completion;
    return { ...fixture, isRepaired, refetch };
  }

  it('is repaired by the next sync', async () => {
    const { sync, isRepaired } = await openWithDamagedMessage();
    expect(await sync()).toMatchObject({ fetchedCount: 1 });
    expect(await isRepaired()).toBe(true);
  });

  it('is repaired by refetchMessages', async () => {
    const { refetch, isRepaired } = await openWithDamagedMessage();
    await refetch();
    expect(await isRepaired()).toBe(true);
  });

  it('is reported with the account that refetchMessages cannot reach', async () => {
    const { user, refetch } = await openWithDamagedMessage();
    user.password = 'changed';
    expect(await refetch()).toMatchObject({
      state: 'completed',
      sources: [{ name: 'Personal', errorCode: 'authenticationFailed' }],
    });
  });
});
