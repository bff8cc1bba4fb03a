import { buildMessage } from '../../../../test/build-message';
import { toBytes, toText } from '../../../../test/byte-text';
import { createProfileWithoutUidplus } from '../../../../test/imap-server/profiles/without-uidplus';
import { createYahooProfile } from '../../../../test/imap-server/profiles/yahoo';
import { listServerSubjects, runRestore } from '../../../../test/server-deletion';
import { openSyncFixture } from '../../../../test/test-account';
import { addMessages, listMessages, reopenTestArchive } from '../../../../test/test-archive';

const DATE = new Date(Date.UTC(2019, 2, 4, 5, 6, 7));
const buildDated = (fields) => buildMessage({ subject: 'Restored', date: DATE, ...fields });

async function openRestoreFixture(messages = [buildDated()], options = {}) {
  const fixture = await openSyncFixture(options);
  await addMessages(fixture.archive, messages);
  return {
    ...fixture,
    inbox: fixture.user.getMailbox('INBOX'),
    restore: (restoreOptions) => runRestore(fixture.archive, fixture.account, restoreOptions),
  };
}

describe('the uploaded copy', () => {
  it('has the original bytes, INTERNALDATE and system flags', async () => {
    const rawMessage = buildDated();
    const internalDate = Date.UTC(2019, 2, 5);
    const flags = ['\\Seen', '\\Flagged', '\\Deleted', '$Work'];
    const { inbox, restore } = await openRestoreFixture([{ rawMessage, internalDate, flags }]);
    expect(await restore()).toMatchObject({ state: 'completed', succeededCount: 1 });
    expect(toText(inbox.messages[0].rawMessage)).toBe(toText(rawMessage));
    expect(inbox.messages).toMatchObject([
      { internalDate: new Date(internalDate), flags: ['\\Seen', '\\Flagged'] },
    ]);
  });

  it('has CRLF line endings and a final one, while the archive keeps its bytes', async () => {
    const text = 'Subject: Mixed\r\nFrom: a@example.com\n\nBody';
    const { archive, server, restore } = await openRestoreFixture([toBytes(text)], {
      profile: createYahooProfile(),
    });
    await restore();
    const wireText = 'Subject: Mixed\r\nFrom: a@example.com\r\n\r\nBody\r\n';
    expect(server.getCommandTexts('APPEND')[0]).toContain(`{${wireText.length}`);
    expect(toText(await archive.files.readFile((await listMessages(archive))[0]))).toBe(text);
  });

  it.each([
    ['the Date header', DATE, DATE],
    ['1970 for an earlier date', new Date(Date.UTC(1960, 0, 1)), new Date(Date.UTC(1970, 0, 3))],
    [
      'the time of archiving for a future date',
      new Date(2090, 0),
      new Date(Date.UTC(2025, 0, 15, 12)),
    ],
  ])('takes %s when there is no INTERNALDATE', async (_name, date, expectedDate) => {
    const { inbox, restore } = await openRestoreFixture([buildDated({ date })]);
    await restore();
    expect(inbox.messages[0].internalDate).toEqual(expectedDate);
  });

  it('goes to the chosen mailbox', async () => {
    const { user, restore } = await openRestoreFixture();
    user.addMailbox('Entwürfe');
    await restore({ path: 'Entw&APw-rfe' });
    expect(listServerSubjects(user, 'Entwürfe')).toEqual(['Restored']);
  });

  it('is not downloaded by the next sync', async () => {
    const { restore, sync } = await openRestoreFixture();
    await restore();
    expect(await sync()).toMatchObject({ fetchedCount: 0 });
  });
});

describe('repeating a restore', () => {
  const withoutUidplus = () => ({ profile: createProfileWithoutUidplus() });

  it.each([
    ['an ordinary message', {}],
    ['no Message-ID', { messageId: null }],
    ['no Message-ID and no date', { messageId: null, date: null }],
    ['a future date', { date: new Date(2090, 0) }],
  ])('creates no second copy of %s after a restart', async (_name, fields) => {
    const fixture = await openRestoreFixture([buildDated(fields)], withoutUidplus());
    await fixture.restore();
    fixture.clock.advanceTime(30 * 86_400_000);
    const run = await runRestore(await reopenTestArchive(fixture.archive), fixture.account);
    expect(run).toMatchObject({ succeededCount: 0, duplicateCount: 1 });
    expect(fixture.inbox.messages).toHaveLength(1);
  });

  it('recognizes a copy whose NUL bytes the server replaced', async () => {
    const rawMessage = toBytes('Subject: Binary\r\n\r\na\0b\r\n');
    const { inbox, restore } = await openRestoreFixture([rawMessage], withoutUidplus());
    await restore();
    await restore();
    expect(inbox.messages).toHaveLength(1);
  });

  it('recognizes a copy to which the server added a header', async () => {
    const { inbox, restore } = await openRestoreFixture(undefined, withoutUidplus());
    await restore();
    inbox.messages[0].rawMessage = toBytes(`X-Scan: ok\r\n${toText(inbox.messages[0].rawMessage)}`);
    expect(await restore()).toMatchObject({ duplicateCount: 1 });
  });

  it('recognizes a copy that the server rewrote by its APPENDUID', async () => {
    const { inbox, restore } = await openRestoreFixture();
    await restore();
    inbox.messages[0].rawMessage = buildDated({ text: 'Converted' });
    expect(await restore()).toMatchObject({ duplicateCount: 1 });
  });

  it('succeeds with one copy if the connection drops after the server stored it', async () => {
    const { server, inbox, restore } = await openRestoreFixture();
    server.addFault({ command: 'APPEND', after: { type: 'drop' } });
    expect(await restore()).toMatchObject({ succeededCount: 1, failedCount: 0 });
    expect(inbox.messages).toHaveLength(1);
  });

  it('succeeds with one copy if the response times out', async () => {
    const { server, clock, inbox, restore } = await openRestoreFixture();
    function stallPastTimeout() {
      void clock.yieldToEventLoop().then(() => clock.advanceTime(60_000));
      return { type: 'stall' };
    }
    server.addFault({ command: 'APPEND', after: stallPastTimeout });
    expect(await restore()).toMatchObject({ succeededCount: 1 });
    expect(inbox.messages).toHaveLength(1);
  });

  it('creates no second copy after a run that never learned the outcome', async () => {
    const { archive, server, inbox, restore } = await openRestoreFixture();
    server.addFault({ command: 'APPEND', after: () => archive.runs.cancelActiveRun() });
    expect(await restore()).toMatchObject({ state: 'cancelled', succeededCount: 0 });
    await restore();
    expect(inbox.messages).toHaveLength(1);
  });

  it('uploads a message that the dropped connection did not deliver', async () => {
    const { server, restore } = await openRestoreFixture();
    server.addFault({ command: 'APPEND', before: { type: 'drop' } });
    expect((await restore()).issues).toMatchObject([{ errorCode: 'connectionLost' }]);
    expect(await restore()).toMatchObject({ succeededCount: 1 });
  });

  it('uploads a different message with the same Message-ID, date and size', async () => {
    const messageId = '<same@example.com>';
    const { user, restore } = await openRestoreFixture([buildDated({ messageId, text: 'First' })]);
    user.addMessage('INBOX', buildDated({ messageId, text: 'Other' }), { internalDate: DATE });
    expect(await restore()).toMatchObject({ succeededCount: 1 });
  });

  it('uploads a message whose only server copy is flagged for deletion', async () => {
    const { user, restore } = await openRestoreFixture();
    await restore();
    user.setFlags('INBOX', 1, ['\\Deleted']);
    expect(await restore()).toMatchObject({ succeededCount: 1 });
  });

  it('uploads a message although a server message of the same date is unreadable', async () => {
    const { user, restore } = await openRestoreFixture();
    user.addMessage('INBOX', buildDated(), { internalDate: DATE, bodyFault: 'unreadable' });
    expect(await restore()).toMatchObject({ succeededCount: 1 });
  });
});

describe('repeating a restore to Exchange, which rewrites what it stores', () => {
  const messageId = '<same@example.com>';

  async function openExchangeFixture(messages = [buildDated({ messageId })]) {
    const fixture = await openRestoreFixture(messages, { connection: { provider: 'exchange' } });
    function rewriteUpload() {
      fixture.inbox.messages[0].rawMessage = buildDated({ messageId, text: 'Converted' });
    }
    return { ...fixture, rewriteUpload };
  }

  it('succeeds with one copy if the response is lost', async () => {
    const { server, inbox, restore, rewriteUpload } = await openExchangeFixture();
    server.addFault({ command: 'APPEND', after: rewriteUpload });
    server.addFault({ command: 'APPEND', after: { type: 'drop' } });
    expect(await restore()).toMatchObject({ succeededCount: 1, failedCount: 0 });
    expect(inbox.messages).toHaveLength(1);
  });

  it('creates no second copy after a run that never learned the outcome', async () => {
    const { archive, server, inbox, restore, rewriteUpload } = await openExchangeFixture();
    server.addFault({ command: 'APPEND', after: () => archive.runs.cancelActiveRun() });
    await restore();
    rewriteUpload();
    expect(await restore()).toMatchObject({ duplicateCount: 1 });
    expect(inbox.messages).toHaveLength(1);
  });

  it('uploads a message for the first time whatever shares its Message-ID and date', async () => {
    const { user, restore } = await openExchangeFixture();
    user.addMessage('INBOX', buildDated({ messageId, text: 'Other' }), { internalDate: DATE });
    expect(await restore()).toMatchObject({ succeededCount: 1 });
  });

  it('does not take the copy of another archived message for a lost upload', async () => {
    const messages = ['First', 'Second'].map((text) => buildDated({ messageId, text }));
    const { server, inbox, restore } = await openExchangeFixture(messages);
    server.addFault({ command: 'APPEND', skipCount: 1, before: { type: 'drop' } });
    await restore();
    await restore();
    expect(inbox.messages).toHaveLength(2);
  });
});

describe('the restored mark', () => {
  it('is committed before the upload', async () => {
    const { archive, server, restore } = await openRestoreFixture();
    let rowsAtUpload;
    server.addFault({
      command: 'APPEND',
      before: () => void (rowsAtUpload = listMessages(archive)),
    });
    await restore();
    expect(await rowsAtUpload).toMatchObject([{ isRestored: true }]);
  });

  it('is set on a message that was already there', async () => {
    const rawMessage = buildDated();
    const { archive, user, restore } = await openRestoreFixture([rawMessage]);
    user.addMessage('INBOX', rawMessage);
    expect(await restore()).toMatchObject({ duplicateCount: 1 });
    expect(await listMessages(archive)).toMatchObject([{ isRestored: true }]);
  });
});

describe('a failed restore', () => {
  it.each([
    ['[TOOBIG] No', 'uploadTooLarge'],
    ['[LIMIT] Mail size is larger than the maximum size allowed', 'uploadTooLarge'],
    ['Header is invalid', 'uploadRefused'],
  ])('reports NO %s as %s and leaves the row unchanged', async (text, errorCode) => {
    const { archive, server, restore } = await openRestoreFixture();
    const rowsBefore = await listMessages(archive);
    server.addFault({ command: 'APPEND', before: { type: 'no', text } });
    expect((await restore()).issues).toMatchObject([{ errorCode, subject: 'Restored' }]);
    expect(await listMessages(archive)).toEqual(rowsBefore);
  });

  it('does not upload a message above APPENDLIMIT', async () => {
    const { server, restore } = await openRestoreFixture();
    server.setCapabilities(['IMAP4rev1', 'APPENDLIMIT=100']);
    expect((await restore()).issues).toMatchObject([{ errorCode: 'uploadTooLarge' }]);
    expect(server.getCommandTexts('APPEND')).toEqual([]);
  });

  it('stops at the first OVERQUOTA', async () => {
    const { server, user, restore } = await openRestoreFixture([buildDated(), buildDated()]);
    user.quotaBytes = 10;
    expect(await restore()).toMatchObject({ state: 'failed', errorCode: 'serverFull' });
    expect(server.getCommandTexts('APPEND')).toHaveLength(1);
  });

  it('reports a damaged message and restores the others', async () => {
    const messages = [buildDated({ subject: 'Damaged' }), buildDated()];
    const { archive, user, restore } = await openRestoreFixture(messages);
    await archive.files.removeFile((await listMessages(archive))[0].fileId);
    expect((await restore()).issues).toMatchObject([
      { subject: 'Damaged', errorCode: 'messageDamaged' },
    ]);
    expect(listServerSubjects(user)).toEqual(['Restored']);
  });

  it('opens no connection while offline', async () => {
    const ports = { network: { isOnline: async () => false } };
    const { server, restore } = await openRestoreFixture([buildDated()], { ports });
    expect(await restore()).toMatchObject({ state: 'failed', errorCode: 'offline' });
    expect(server.commandLog).toEqual([]);
  });

  it('reports a mailbox that no longer exists', async () => {
    const { restore } = await openRestoreFixture();
    expect(await restore({ path: 'Removed' })).toMatchObject({ errorCode: 'mailboxMissing' });
  });
});
