import { buildMessage } from '../../../../test/build-message';
import { CrashSimulator } from '../../../../test/crash-simulator';
import { createInProcessTls } from '../../../../test/imap-server/in-process-tls';
import { buildExchangePlaceholder } from '../../../../test/imap-server/profiles/exchange';
import {
  createGmailProfile,
  GMAIL_ALL_MAIL,
  GMAIL_TRASH,
} from '../../../../test/imap-server/profiles/gmail';
import {
  createSharedNamespaceProfile,
  SHARED_MAILBOX,
} from '../../../../test/imap-server/profiles/shared-namespace';
import { createProfileWithoutUidplus } from '../../../../test/imap-server/profiles/without-uidplus';
import { createYahooProfile } from '../../../../test/imap-server/profiles/yahoo';
import {
  enableDeletion,
  failWrite,
  getRetentionReasons,
  interceptWrites,
  listServerSubjects,
  openDeletionFixture,
  runRestore,
  runServerDeletion,
  truncateWrite,
} from '../../../../test/server-deletion';
import {
  addServerMessages,
  addTestAccount,
  listSubjects,
  openSyncFixture,
  runSync,
  TEST_CONNECTION,
  TEST_PASSWORD,
} from '../../../../test/test-account';
import { createTestPorts, listMessages, openTestArchive } from '../../../../test/test-archive';
import { updateAccount } from '../accounts/edit-account';
import { deleteMessages } from '../messages/edit-messages';

const EXCHANGE = { connection: { provider: 'exchange' } };
const HOUR_MS = 3_600_000;
const DELETION_SELECT = { command: 'SELECT' };

/** Adds a message that the account has not archived, flagged as another client would. */
function addFlaggedMessage(user) {
  addServerMessages(user, 'INBOX', ['Flagged elsewhere'], { flags: ['\\Deleted'] });
}

describe('loss path 1: EXPUNGE takes mail that another client flagged', () => {
  it('expunges only its own UIDs with UIDPLUS', async () => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Archived']);
    server.addFault({ ...DELETION_SELECT, before: () => addFlaggedMessage(user) });
    await sync();
    expect(listServerSubjects(user)).toEqual(['Flagged elsewhere']);
  });

  it('flags nothing without UIDPLUS while other mail is flagged', async () => {
    const { server, user, sync } = await openDeletionFixture({
      profile: createProfileWithoutUidplus(),
    });
    addServerMessages(user, 'INBOX', ['Archived']);
    server.addFault({ ...DELETION_SELECT, before: () => addFlaggedMessage(user) });
    expect(getRetentionReasons(await sync())).toEqual({ Archived: 'otherMailFlagged' });
    expect(server.getCommandTexts('UID STORE')).toEqual([]);
  });

  it('sends no EXPUNGE without UIDPLUS if other mail is flagged during its STORE', async () => {
    const { server, user, sync } = await openDeletionFixture({
      profile: createProfileWithoutUidplus(),
    });
    addServerMessages(user, 'INBOX', ['Archived']);
    server.addFault({ command: 'UID STORE', after: () => addFlaggedMessage(user) });
    await sync();
    expect(listServerSubjects(user)).toContain('Flagged elsewhere');
  });

  it.each([
    ['a notice', ['\\Deleted'], 'otherMailExpunged'],
    ['no notice', ['\\Seen'], null],
  ])(
    'gives %s without UIDPLUS if other mail gets %j just before EXPUNGE',
    async (_result, flags, errorCode) => {
      const { server, user, sync } = await openDeletionFixture({
        profile: createProfileWithoutUidplus(),
      });
      addServerMessages(user, 'INBOX', ['Archived']);
      let otherMessage;
      const addOtherMessage = () =>
        void ([otherMessage] = addServerMessages(user, 'INBOX', ['New']));
      server.addFault({ ...DELETION_SELECT, before: addOtherMessage });
      server.addFault({ command: 'EXPUNGE', before: () => void (otherMessage.flags = flags) });
      expect((await sync()).sources[0]).toMatchObject({ errorCode, counts: { removedCount: 1 } });
    },
  );
});

describe('loss path 2: an absent body is saved as an empty file', () => {
  it.each(['nil', 'absent'])('retains a message whose body is %s', async (bodyFault) => {
    const { user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['No body'], { bodyFault });
    addServerMessages(user, 'INBOX', ['Complete']);
    await sync();
    expect(listServerSubjects(user)).toEqual(['No body']);
  });

  it('retains a message whose body is an empty literal', async () => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['No body'], { bodyFault: 'absent' });
    const emptyBody = { type: 'send', text: '* 1 FETCH (UID 1 BODY[] {0}\r\n)' };
    server.addFault({ command: /BODY\.PEEK\[]/, before: emptyBody });
    await sync();
    expect(listServerSubjects(user)).toEqual(['No body']);
  });
});

describe('loss path 3: a different message with the same key is skipped', () => {
  it('archives both messages before deleting either', async () => {
    const { archive, user, sync } = await openDeletionFixture();
    const shared = { messageId: '<same@example.com>', subject: 'Same', date: new Date(2023, 0, 1) };
    user.addMessage('INBOX', buildMessage({ ...shared, text: 'First' }));
    user.addMessage('INBOX', buildMessage({ ...shared, text: 'Other' }));
    expect(await sync()).toMatchObject({ removedCount: 2 });
    const previews = (await listMessages(archive)).map(({ preview }) => preview);
    expect(previews).toEqual(['First', 'Other']);
  });
});

describe('loss path 4: Exchange serves a substitute for the item', () => {
  it('retains a placeholder, also from a server that is not recognized as Exchange', async () => {
    const { user, sync } = await openDeletionFixture();
    user.addMessage('INBOX', buildExchangePlaceholder(1));
    expect((await sync()).issues).toMatchObject([{ errorCode: 'placeholderMessage' }]);
    expect(user.getMailbox('INBOX').uids).toEqual([1]);
  });

  it('retains the items of a non-mail mailbox', async () => {
    const { user, sync } = await openDeletionFixture({ ...EXCHANGE, mailboxNames: ['Calendar'] });
    addServerMessages(user, 'Calendar', ['Dentist']);
    expect(getRetentionReasons(await sync())).toEqual({ Dentist: 'itemNotMail' });
    expect(listServerSubjects(user, 'Calendar')).toEqual(['Dentist']);
  });

  it('retains an item without a Message-ID in a mailbox with an unknown name', async () => {
    const { user, sync } = await openDeletionFixture({ ...EXCHANGE, mailboxNames: ['Kalenteri'] });
    user.addMessage('Kalenteri', buildMessage({ subject: 'Dentist', messageId: null }));
    await sync();
    expect(listServerSubjects(user, 'Kalenteri')).toEqual(['Dentist']);
  });
});

describe('loss path 5: the archived content is a stub', () => {
  const scanStub = { filename: 'ATP Scan In Progress.eml', contentType: 'text/plain', content: '' };

  it.each([
    ['a confidential-mode link', { headers: { 'X-Gm-Locker': 'token' } }],
    ['an attachment scan notice', { attachments: [scanStub] }],
  ])('retains %s', async (_name, fields) => {
    const { user, sync } = await openDeletionFixture();
    user.addMessage('INBOX', buildMessage({ subject: 'Stub', ...fields }));
    expect(getRetentionReasons(await sync())).toEqual({ Stub: 'messageIncomplete' });
    expect(listServerSubjects(user)).toEqual(['Stub']);
  });

  it('retains Exchange mail until it is an hour old', async () => {
    const { user, clock, sync } = await openDeletionFixture(EXCHANGE);
    addServerMessages(user, 'INBOX', ['New'], { internalDate: new Date(clock.getTime()) });
    expect(getRetentionReasons(await sync())).toEqual({ New: 'messageTooRecent' });
    clock.advanceTime(HOUR_MS);
    expect(await sync()).toMatchObject({ removedCount: 1 });
  });

  it('archives what the scan delivered later before deleting it', async () => {
    const { archive, user, clock, sync } = await openDeletionFixture(EXCHANGE);
    const fields = { subject: 'Contract', messageId: '<contract@example.com>' };
    const internalDate = new Date(clock.getTime());
    const message = user.addMessage('INBOX', buildMessage({ ...fields, text: 'Stub' }), {
      internalDate,
    });
    await sync();
    message.rawMessage = buildMessage({ ...fields, text: 'Delivered' });
    clock.advanceTime(HOUR_MS);
    expect(getRetentionReasons(await sync())).toEqual({ Contract: 'serverCopyChanged' });
    expect(await sync()).toMatchObject({ addedCount: 1, removedCount: 1 });
    expect((await listMessages(archive)).map(({ preview }) => preview)).toContain('Delivered');
  });
});

describe('loss path 6: a UID now names another message', () => {
  it.each([0, 1])('deletes nothing if UIDVALIDITY changes before SELECT %i', async (skipCount) => {
    const { server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Archived']);
    function recreateInbox() {
      user.changeUidValidity('INBOX', []);
      addServerMessages(user, 'INBOX', ['Unarchived']);
    }
    server.addFault({ ...DELETION_SELECT, skipCount, before: recreateInbox });
    expect(getRetentionReasons(await sync())).toEqual({ Archived: 'mailboxChanged' });
    expect(listServerSubjects(user)).toEqual(['Unarchived']);
  });

  it('deletes nothing after the account is edited to another user', async () => {
    const { archive, account, server, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Archived']);
    await sync();
    const otherUser = server.addUser('elias@example.com', TEST_PASSWORD);
    addServerMessages(otherUser, 'INBOX', ['Unarchived']);
    await updateAccount(
      archive,
      account.id,
      { ...TEST_CONNECTION, username: otherUser.username },
      TEST_PASSWORD,
    );
    await runServerDeletion(archive, account);
    expect(listServerSubjects(otherUser)).toEqual(['Unarchived']);
  });
});

describe('loss path 7: responses are matched by position', () => {
  it('matches each body by its UID after another client expunges an earlier message', async () => {
    const { archive, server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Expunged', 'No body', 'Third']);
    user.expungeMessage('INBOX', 1);
    user.getMailbox('INBOX').findMessage(2).bodyFault = 'absent';
    await sync();
    expect(await listSubjects(archive)).toEqual(['Third']);
    expect(listServerSubjects(user)).toEqual(['No body']);
    expect(server.getCommandTexts('UID STORE')).toEqual(['UID STORE 3 +FLAGS.SILENT (\\Deleted)']);
  });
});

describe('loss path 8: a UID range covers unarchived messages', () => {
  it('leaves out a failed, an out-of-range, an over-limit and a new message', async () => {
    const { archive, server, user, sync } = await openDeletionFixture({
      settings: { messageLimit: 3 },
      selection: { fromDay: '2023-01-01' },
    });
    const addMessage = (subject, year = 2024) =>
      user.addMessage('INBOX', buildMessage({ subject, date: new Date(year, 5, 1) }));
    ['A', 'Failed', 'B'].forEach((subject) => addMessage(subject));
    addMessage('Old', 2020);
    ['C', 'Over the limit'].forEach((subject) => addMessage(subject));
    interceptWrites(archive.ports, 'Subject: Failed', failWrite);
    server.addFault({ command: 'UID STORE', before: () => void addMessage('New') });
    await sync();
    expect(listServerSubjects(user)).toEqual(['Failed', 'Old', 'Over the limit', 'New']);
  });
});

describe('loss path 9: the flag is set before the checks end', () => {
  it('flags only verified messages on a server that expunges at once', async () => {
    const { archive, user, sync } = await openDeletionFixture({ profile: createYahooProfile() });
    addServerMessages(user, 'INBOX', ['Intact', 'Truncated']);
    interceptWrites(archive.ports, 'Subject: Truncated', truncateWrite);
    await sync();
    expect(listServerSubjects(user)).toEqual(['Truncated']);
  });

  it('flags nothing if the rows cannot be committed', async () => {
    const { archive, user, sync } = await openDeletionFixture({ profile: createYahooProfile() });
    addServerMessages(user, 'INBOX', ['Uncommitted']);
    await archive.database.executeBatch([
      {
        sql: "CREATE TRIGGER fail BEFORE INSERT ON messages BEGIN SELECT raise(ABORT, 'full'); END",
      },
    ]);
    expect(await sync()).toMatchObject({ errorCode: 'writeFailed' });
    expect(listServerSubjects(user)).toEqual(['Uncommitted']);
  });
});

describe('loss path 10: the stored bytes are incomplete', () => {
  it('retains a message whose write was silently truncated, until a sync repairs it', async () => {
    const { archive, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Truncated']);
    const interception = interceptWrites(archive.ports, 'Subject: Truncated', truncateWrite);
    expect(getRetentionReasons(await sync())).toEqual({ Truncated: 'messageDamaged' });
    interception.mockRestore();
    expect(await sync()).toMatchObject({ removedCount: 1 });
    expect(await archive.files.isIntact((await listMessages(archive))[0])).toBe(true);
  });

  it('stores the whole message after the connection drops inside its literal', async () => {
    const { archive, server, user, sync } = await openDeletionFixture();
    const [{ rawMessage }] = addServerMessages(user, 'INBOX', ['Interrupted']);
    server.addFault({ command: /BODY\.PEEK\[]/, after: { type: 'drop', afterBytes: 100 } });
    expect(await sync()).toMatchObject({ removedCount: 1 });
    const storedMessage = await archive.files.readFile((await listMessages(archive))[0]);
    expect([...storedMessage]).toEqual([...rawMessage]);
  });
});

describe('loss path 11: power fails before the file is durable', () => {
  it('keeps the archived copy when power fails right after the expunge', async () => {
    const { server, user } = await openSyncFixture();
    const simulator = new CrashSimulator(createTestPorts({ tls: createInProcessTls(server) }));
    const archive = await openTestArchive({ ports: simulator.ports });
    const account = await addTestAccount(archive);
    await enableDeletion({ archive, account, user });
    addServerMessages(user, 'INBOX', ['Only copy']);
    server.addFault({ command: 'UID EXPUNGE', after: () => simulator.crashAfterSteps(0) });
    await runSync(archive, account).catch(() => null);

    const reopened = await openTestArchive({ ports: await simulator.restartAfterPowerLoss() });
    expect(listServerSubjects(user)).toEqual([]);
    expect(await listMessages(reopened)).toMatchObject([
      { subject: 'Only copy', isDamaged: false },
    ]);
  });
});

describe('loss path 12: the archived copy is gone by the time of the deletion', () => {
  it('retains a message whose file went missing after an earlier run', async () => {
    const { archive, account, user, sync } = await openSyncFixture();
    addServerMessages(user, 'INBOX', ['Missing']);
    await sync();
    await archive.files.removeFile((await listMessages(archive))[0].fileId);
    const run = await runServerDeletion(archive, account);
    expect(getRetentionReasons(run)).toEqual({ Missing: 'messageDamaged' });
    expect(listServerSubjects(user)).toEqual(['Missing']);
  });

  it('cancels a pending deletion when the user deletes the archived copy', async () => {
    const { archive, server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Pending']);
    server.addFault({ command: 'UID STORE', before: { type: 'no', text: 'Try later' } });
    await sync();
    await deleteMessages(archive, [(await listMessages(archive))[0].id]);
    await sync();
    expect(listServerSubjects(user)).toEqual(['Pending']);
  });

  it('refuses to delete the archived copy during the run', async () => {
    const { archive, server, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Only copy']);
    let deletion;
    function deleteArchivedCopy() {
      deletion = deleteMessages(archive, [1]).catch((error) => error.code);
    }
    server.addFault({ command: 'UID STORE', before: deleteArchivedCopy });
    await sync();
    expect(await deletion).toBe('archiveBusy');
    expect(await listSubjects(archive)).toEqual(['Only copy']);
  });
});

describe('loss path 13: other mail in Gmail’s Trash is expunged', () => {
  const openGmail = () =>
    openDeletionFixture({
      profile: createGmailProfile(),
      selection: { selectedPaths: [GMAIL_TRASH] },
    });

  it('expunges by X-GM-MSGID, not by the source UID', async () => {
    const { user, sync } = await openGmail();
    addServerMessages(user, GMAIL_TRASH, ['Trashed earlier']);
    addServerMessages(user, 'INBOX', ['Archived']);
    await sync();
    expect(listServerSubjects(user, GMAIL_TRASH)).toEqual(['Trashed earlier']);
  });

  it('ignores a search result that has another X-GM-MSGID', async () => {
    const { server, user, sync } = await openGmail();
    addServerMessages(user, GMAIL_TRASH, ['Trashed earlier']);
    addServerMessages(user, 'INBOX', ['Archived']);
    server.addFault({ command: /SEARCH X-GM-MSGID/, before: { type: 'send', text: '* SEARCH 1' } });
    await sync();
    expect(listServerSubjects(user, GMAIL_TRASH)).toEqual(['Trashed earlier']);
  });
});

describe('loss path 14: Gmail’s Trash removes other labels', () => {
  it('retains a message that also has an excluded label', async () => {
    const { user, sync } = await openDeletionFixture({
      profile: createGmailProfile(),
      mailboxNames: ['Legal'],
      selection: { selectedPaths: ['Legal'] },
    });
    user.copyMessage(addServerMessages(user, 'INBOX', ['Contract'])[0], 'Legal');
    expect(getRetentionReasons(await sync())).toEqual({ Contract: 'labelExcluded' });
    expect(listServerSubjects(user, 'Legal')).toEqual(['Contract']);
  });

  it('stores a label that was added after archiving', async () => {
    const { archive, account, user, sync } = await openSyncFixture({
      profile: createGmailProfile(),
    });
    const [message] = addServerMessages(user, 'INBOX', ['Contract']);
    await sync();
    user.copyMessage(message, 'Legal');
    await runServerDeletion(archive, account);
    expect(listServerSubjects(user, GMAIL_ALL_MAIL)).toEqual([]);
    expect((await listMessages(archive))[0].labels).toEqual(['\\Inbox', 'Legal']);
  });
});

describe('loss path 15: an old confirmation covers another mailbox', () => {
  it('retains mail in a shared mailbox, even a confirmed one', async () => {
    const { user, sync } = await openDeletionFixture({ profile: createSharedNamespaceProfile() });
    addServerMessages(user, SHARED_MAILBOX, ['Team']);
    expect(getRetentionReasons(await sync())).toEqual({ Team: 'mailboxShared' });
    expect(listServerSubjects(user, SHARED_MAILBOX)).toEqual(['Team']);
  });

  it('retains mail in an excluded mailbox that was renamed', async () => {
    const { user, sync } = await openDeletionFixture({
      mailboxNames: ['Legal'],
      selection: { selectedPaths: ['Legal'] },
    });
    addServerMessages(user, 'Legal', ['Contract']);
    user.renameMailbox('Legal', 'Law');
    expect(getRetentionReasons(await sync())).toEqual({ Contract: 'mailboxUnconfirmed' });
    expect(listServerSubjects(user, 'Law')).toEqual(['Contract']);
  });

  it('retains Gmail mail under a label that was created after the confirmation', async () => {
    const { user, sync } = await openDeletionFixture({ profile: createGmailProfile() });
    addServerMessages(user, 'Legal', ['Contract']);
    await sync();
    expect(listServerSubjects(user, 'Legal')).toEqual(['Contract']);
  });
});

describe('loss path 16: a restored message is deleted again', () => {
  it('retains a message that was restored while its deletion was pending', async () => {
    const { archive, account, server, user, sync } = await openDeletionFixture({
      mailboxNames: ['Old'],
    });
    addServerMessages(user, 'Old', ['Restored']);
    server.addFault({ command: 'UID STORE', before: { type: 'no', text: 'Try later' } });
    await sync();
    await runRestore(archive, account);
    await sync();
    expect(listServerSubjects(user)).toEqual(['Restored']);
  });

  it('retains a restored message in Free up space', async () => {
    const { archive, account, user, sync } = await openDeletionFixture();
    addServerMessages(user, 'INBOX', ['Restored']);
    await sync();
    await runRestore(archive, account);
    const run = await runServerDeletion(archive, account);
    expect(getRetentionReasons(run)).toEqual({ Restored: 'messageRestored' });
    expect(listServerSubjects(user)).toEqual(['Restored']);
  });
});
