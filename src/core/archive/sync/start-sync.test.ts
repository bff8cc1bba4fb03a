import { buildMessage } from '../../../../test/build-message';
import {
  addServerMessages,
  addTestAccount,
  listSubjects,
  openSyncFixture,
  runSync,
  saveTestSelection,
} from '../../../../test/test-account';
import { listMessages } from '../../../../test/test-archive';
import { getAccount } from '../../storage/accounts';
import { getMessageTotals } from '../../storage/messages';
import { countDeletedByUser } from '../../storage/server-locations';
import { updateMailbox } from '../mailboxes/edit-mailbox';
import { flattenMailboxTree, getMailboxTree } from '../mailboxes/mailbox-tree';
import { deleteMessages } from '../messages/edit-messages';
import { allowDeletedMessages } from './deleted-messages';

const YEAR_2023 = { fromDay: '2023-01-01', toDay: '2023-12-31' };

const countOnlyCopies = async (archive) =>
  (await getMessageTotals(archive.database, {})).onlyCopyCount;

async function listMailboxCounts(archive) {
  const nodes = flattenMailboxTree(await getMailboxTree(archive));
  return Object.fromEntries(nodes.map((node) => [node.pathNames.join('/'), node.messageCount]));
}

function addDatedMessage(user, subject, date, internalDate = date) {
  user.addMessage('INBOX', buildMessage({ subject, date }), { internalDate });
}

describe('a first sync', () => {
  it('stores the original bytes with the flags and INTERNALDATE', async () => {
    const { archive, user, sync } = await openSyncFixture();
    const internalDate = new Date(Date.UTC(2020, 1, 2));
    const [{ rawMessage }] = addServerMessages(user, 'INBOX', ['A'], {
      flags: ['\\Flagged', '\\Recent'],
      internalDate,
    });
    await sync();
    const [message] = await listMessages(archive);
    expect(message).toMatchObject({ flags: ['\\Flagged'], internalDate: internalDate.getTime() });
    expect(await archive.files.readFile(message)).toEqual(rawMessage);
  });

  it('sends no command that changes the server, and logs out', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    await sync();
    expect([...new Set(server.commandLog.map(({ name }) => name))].join()).toBe(
      'LOGIN,ID,LIST,NAMESPACE,EXAMINE,UID SEARCH,UID FETCH,GETQUOTAROOT,LOGOUT',
    );
  });

  it('mirrors nested mailboxes under the account', async () => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    addServerMessages(user, 'Kunden/Entwürfe', ['B', 'C']);
    await sync();
    expect(await listMailboxCounts(archive)).toEqual({
      Personal: 0,
      'Personal/Inbox': 1,
      'Personal/Kunden': 0,
      'Personal/Kunden/Entwürfe': 2,
    });
  });

  it('stores a message that is in two mailboxes once', async () => {
    const { user, sync } = await openSyncFixture();
    user.copyMessage(addServerMessages(user, 'INBOX', ['A'])[0], 'Receipts');
    expect(await sync()).toMatchObject({ addedCount: 1, duplicateCount: 1 });
  });

  it('records the outcome and the quota on the account', async () => {
    const { archive, account, user, clock, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A', 'B']);
    await sync();
    expect(await getAccount(archive.database, account.id)).toMatchObject({
      status: 'ok',
      lastRunAt: clock.getTime(),
      lastAddedCount: 2,
      quotaLimitBytes: user.quotaBytes,
    });
  });

  it('starts with a small request for bodies, then enlarges it', async () => {
    const { server, user, sync } = await openSyncFixture();
    const attachments = [{ filename: 'a.bin', content: new Uint8Array(1_200_000) }];
    for (const subject of 'ABC') user.addMessage('INBOX', buildMessage({ subject, attachments }));
    await sync();
    expect(server.getCommandTexts('UID FETCH').slice(1)).toEqual([
      'UID FETCH 1 (UID BODY.PEEK[])',
      'UID FETCH 2:3 (UID BODY.PEEK[])',
    ]);
  });
});

describe('mailbox selection', () => {
  it.each([
    ['include', ['Spam mail']],
    ['exclude', ['Inbox mail']],
  ])('applies the checked mailbox in %s mode', async (selectionMode, expectedSubjects) => {
    const selection = { selectionMode, selectedPaths: ['Spam'] };
    const { archive, user, sync } = await openSyncFixture({ selection });
    addServerMessages(user, 'INBOX', ['Inbox mail']);
    addServerMessages(user, 'Spam', ['Spam mail']);
    await sync();
    expect(await listSubjects(archive)).toEqual(expectedSubjects);
  });

  it('reports each mailbox that the selection omits', async () => {
    const selection = { selectionMode: 'include', selectedPaths: ['INBOX'] };
    const { user, sync } = await openSyncFixture({ selection });
    addServerMessages(user, 'Clients', ['Contract']);
    expect((await sync()).sources).toMatchObject([
      { name: 'Inbox', state: 'completed' },
      { name: 'Clients', state: 'excluded' },
    ]);
  });

  it('fails if no included mailbox opens, although another is excluded', async () => {
    const selection = { selectionMode: 'include', selectedPaths: ['INBOX'] };
    const { server, user, sync } = await openSyncFixture({ selection });
    addServerMessages(user, 'Clients', ['Contract']);
    server.addFault({ command: 'EXAMINE', before: { type: 'no', text: 'No such mailbox' } });
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'mailboxUnavailable' });
  });

  it('reports a checked mailbox that the server no longer has', async () => {
    const selection = { selectionMode: 'include', selectedPaths: ['INBOX', 'Entw&APw-rfe'] };
    const { sync } = await openSyncFixture({ selection });
    expect((await sync()).sources[1]).toMatchObject({
      name: 'Entwürfe',
      errorCode: 'mailboxMissing',
    });
  });

  it('fails if no mailbox is included', async () => {
    const { sync } = await openSyncFixture({ selection: { selectionMode: 'include' } });
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'noMailboxesSelected' });
  });
});

describe('a date range', () => {
  it('covers whole local days and goes by the Date header', async () => {
    const { archive, user, sync } = await openSyncFixture({ selection: YEAR_2023 });
    addDatedMessage(user, 'Before', new Date(2022, 11, 31, 23, 59));
    addDatedMessage(user, 'First', new Date(2023, 0, 1));
    addDatedMessage(user, 'Last', new Date(2023, 11, 31, 23, 59));
    addDatedMessage(user, 'After', new Date(2024, 0, 1));
    addDatedMessage(user, 'Moved later', new Date(2023, 5), new Date(2024, 4));
    addDatedMessage(user, 'Older', new Date(2019, 5), new Date(2023, 5));
    addDatedMessage(user, 'Far', new Date(2015, 5));
    expect(await sync()).toMatchObject({ addedCount: 3, outOfRangeCount: 4 });
    expect(await listSubjects(archive)).toEqual(['First', 'Last', 'Moved later']);
  });

  it('does not download a message outside the range twice', async () => {
    const { server, user, sync } = await openSyncFixture({ selection: YEAR_2023 });
    addDatedMessage(user, 'Older', new Date(2019, 5), new Date(2023, 5));
    await sync();
    server.commandLog.length = 0;
    expect(await sync()).toMatchObject({ outOfRangeCount: 1 });
    expect(server.getCommandTexts('UID FETCH')).toEqual([]);
  });

  it('fetches skipped messages once it is widened', async () => {
    const { archive, account, user, sync } = await openSyncFixture({ selection: YEAR_2023 });
    addDatedMessage(user, 'Downloaded', new Date(2019, 5), new Date(2023, 5));
    addDatedMessage(user, 'Not downloaded', new Date(2015, 5));
    await sync();
    await saveTestSelection(archive, account);
    expect(await sync()).toMatchObject({ addedCount: 2, outOfRangeCount: 0 });
  });
});

describe('a later sync', () => {
  it('sends only EXAMINE and one search for an unchanged mailbox', async () => {
    const { server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A', 'B']);
    await sync();
    server.commandLog.length = 0;
    expect(await sync()).toMatchObject({ state: 'completed', fetchedCount: 0 });
    expect(server.commandLog.slice(4, -2).map(({ text }) => text)).toEqual([
      'EXAMINE "INBOX"',
      'UID SEARCH ALL',
    ]);
  });

  it('files new mail in a mailbox that the user renamed and moved', async () => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['A']);
    await sync();
    const [{ mailboxId }] = await listMessages(archive);
    await updateMailbox(archive, mailboxId, { name: 'Received', parentId: null });
    addServerMessages(user, 'INBOX', ['B']);
    await sync();
    expect(await listMailboxCounts(archive)).toEqual({ Personal: 0, Received: 2 });
  });

  it('fetches a reused UID after UIDVALIDITY changes, and keeps every message', async () => {
    const { archive, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Old']);
    await sync();
    user.changeUidValidity('INBOX', []);
    addServerMessages(user, 'INBOX', ['New']);
    await sync();
    expect(await listSubjects(archive)).toEqual(['New', 'Old']);
    expect(await countOnlyCopies(archive)).toBe(1);
  });

  it.each([
    ['the message is expunged', ({ user }) => user.expungeMessage('Work', 1)],
    ['its mailbox is deleted', ({ user }) => user.removeMailbox('Work')],
    [
      'it is expunged from a mailbox that is now excluded',
      ({ archive, account, user }) => {
        user.expungeMessage('Work', 1);
        return saveTestSelection(archive, account, { selectedPaths: ['Work'] });
      },
    ],
  ])('marks a message as the only copy when %s', async (_name, changeServer) => {
    const fixture = await openSyncFixture();
    addServerMessages(fixture.user, 'INBOX', ['A']);
    addServerMessages(fixture.user, 'Work', ['B']);
    await fixture.sync();
    await changeServer(fixture);
    await fixture.sync();
    expect(await countOnlyCopies(fixture.archive)).toBe(1);
  });

  describe('after the user deleted a message', () => {
    async function openWithDeletedMessage() {
      const fixture = await openSyncFixture();
      addServerMessages(fixture.user, 'INBOX', ['A']);
      await fixture.sync();
      await deleteMessages(fixture.archive, [(await listMessages(fixture.archive))[0].id]);
      return fixture;
    }

    it('does not archive it again', async () => {
      const { archive, account, sync } = await openWithDeletedMessage();
      expect(await sync()).toMatchObject({ fetchedCount: 0 });
      expect(await countDeletedByUser(archive.database, account.id)).toBe(1);
    });

    it('archives it again on request', async () => {
      const { archive, account, sync } = await openWithDeletedMessage();
      await allowDeletedMessages(archive, account.id);
      expect(await sync()).toMatchObject({ addedCount: 1 });
    });
  });
});

describe('several accounts', () => {
  it('continues after an account that fails, and names it', async () => {
    const { archive, account, user } = await openSyncFixture();
    const options = { connection: { label: 'Work' }, secret: 'wrong' };
    const failingAccount = await addTestAccount(archive, options);
    addServerMessages(user, 'INBOX', ['A']);
    const run = await runSync(archive, failingAccount, account);
    expect(run).toMatchObject({ state: 'completed', addedCount: 1 });
    expect(run.sources[0]).toMatchObject({ name: 'Work', errorCode: 'authenticationFailed' });
    expect(await getAccount(archive.database, failingAccount.id)).toMatchObject({
      status: 'error',
      lastErrorCode: 'authenticationFailed',
    });
  });
});
