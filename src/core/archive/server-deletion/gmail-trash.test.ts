import {
  createGmailProfile,
  GMAIL_ALL_MAIL,
  GMAIL_TRASH,
} from '../../../../test/imap-server/profiles/gmail';
import {
  getRetentionReasons,
  listServerSubjects,
  openDeletionFixture,
  runServerDeletion,
} from '../../../../test/server-deletion';
import { addServerMessages, openSyncFixture } from '../../../../test/test-account';
import { getMessageTotals } from '../../storage/messages';
import { listRemovableMessages } from './list-removable-messages';

const WITHOUT_TRASH = { selectedPaths: [GMAIL_TRASH] };

function openGmail(selection = WITHOUT_TRASH, profile = createGmailProfile()) {
  return openDeletionFixture({ profile, mailboxNames: ['Work'], selection });
}

function cancelAfterMove({ archive, server }) {
  server.addFault({ command: 'UID MOVE', after: () => archive.runs.cancelActiveRun() });
}

describe('deletion on Gmail', () => {
  it.each([true, false])(
    'lowers the quota and leaves other mail in Trash with autoExpunge %s',
    async (autoExpunge) => {
      const { user, sync } = await openGmail(WITHOUT_TRASH, createGmailProfile({ autoExpunge }));
      const [trashed] = addServerMessages(user, GMAIL_TRASH, ['Trashed earlier']);
      addServerMessages(
        user,
        'INBOX',
        Array.from({ length: 30 }, (_, index) => `Mail ${index}`),
      );
      expect(await sync()).toMatchObject({ removedCount: 30 });
      expect(user.getUsedBytes()).toBe(trashed.rawMessage.length);
      expect(user.getMailbox(GMAIL_TRASH).messages).toEqual([trashed]);
    },
  );

  it('counts a message with several labels once, and records that no label has it', async () => {
    const { archive, user, sync } = await openGmail();
    user.copyMessage(addServerMessages(user, 'INBOX', ['Labelled'])[0], 'Work');
    expect(await sync()).toMatchObject({ removedCount: 1, retainedCount: 0 });
    expect(await getMessageTotals(archive.database, {})).toMatchObject({ onlyCopyCount: 1 });
  });

  it.each([GMAIL_ALL_MAIL, '[Gmail]/Spam', GMAIL_TRASH])(
    'removes a message that is only in %s',
    async (mailboxName) => {
      const { user, sync } = await openGmail({ selectedPaths: [] });
      addServerMessages(user, mailboxName, ['Unlabelled']);
      expect(await sync()).toMatchObject({ removedCount: 1 });
      expect(user.getUsedBytes()).toBe(0);
    },
  );

  it('in include mode retains a message under an unchecked label, but not under a view', async () => {
    const { user, sync } = await openGmail({ selectionMode: 'include', selectedPaths: ['INBOX'] });
    const [labelled, important] = addServerMessages(user, 'INBOX', ['Labelled', 'Important']);
    user.copyMessage(labelled, 'Work');
    user.copyMessage(important, '[Gmail]/Important');
    await sync();
    expect(listServerSubjects(user, GMAIL_ALL_MAIL)).toEqual(['Labelled']);
  });

  it('retains everything while Trash is hidden from IMAP', async () => {
    const { user, sync } = await openGmail();
    user.removeMailbox(GMAIL_TRASH);
    addServerMessages(user, 'INBOX', ['Kept']);
    expect(getRetentionReasons(await sync())).toEqual({ Kept: 'trashUnavailable' });
    expect(listServerSubjects(user)).toEqual(['Kept']);
  });

  it.each([[[GMAIL_TRASH]], [[]]])(
    'expunges what an interrupted sync left in Trash, with selectedPaths %j',
    async (selectedPaths) => {
      const fixture = await openGmail({ selectedPaths });
      addServerMessages(fixture.user, 'INBOX', ['Moved']);
      cancelAfterMove(fixture);
      await fixture.sync();
      expect(listServerSubjects(fixture.user, GMAIL_TRASH)).toEqual(['Moved']);
      expect(await fixture.sync()).toMatchObject({ removedCount: 1 });
      expect(fixture.user.getUsedBytes()).toBe(0);
    },
  );

  it('offers again what an interrupted Free up space left in Trash', async () => {
    const fixture = await openSyncFixture({
      profile: createGmailProfile(),
      selection: WITHOUT_TRASH,
    });
    const { archive, account, user, sync } = fixture;
    addServerMessages(user, 'INBOX', ['Moved']);
    await sync();
    cancelAfterMove(fixture);
    await runServerDeletion(archive, account);
    await sync();
    const { messages } = await listRemovableMessages(archive, account.id);
    await runServerDeletion(
      archive,
      account,
      messages.map(({ id }) => id),
    );
    expect(user.getUsedBytes()).toBe(0);
  });

  it('counts a message as the only copy when cancelled after the move', async () => {
    const fixture = await openSyncFixture({ profile: createGmailProfile() });
    const { archive, account, user, sync } = fixture;
    addServerMessages(user, 'INBOX', ['Moved']);
    await sync();
    cancelAfterMove(fixture);
    await runServerDeletion(archive, account);
    expect(await getMessageTotals(archive.database, {})).toMatchObject({ onlyCopyCount: 1 });
  });

  it('finds a message that has left the inbox since it was archived', async () => {
    const { archive, account, user, sync } = await openSyncFixture({
      profile: createGmailProfile(),
    });
    addServerMessages(user, 'INBOX', ['Filed']);
    await sync();
    user.expungeMessage('INBOX', 1);
    expect(await runServerDeletion(archive, account)).toMatchObject({ removedCount: 1 });
  });

  it('lists a message once, and none that has an excluded label', async () => {
    const { archive, account, user, sync } = await openSyncFixture({
      profile: createGmailProfile(),
      selection: { selectedPaths: ['Legal'] },
    });
    const [listed, excluded] = addServerMessages(user, 'INBOX', ['Listed', 'Excluded']);
    user.copyMessage(listed, 'Work');
    user.copyMessage(excluded, 'Legal');
    await sync();
    expect((await listRemovableMessages(archive, account.id)).messages).toMatchObject([
      { subject: 'Listed', sizeBytes: listed.rawMessage.length },
    ]);
  });
});
