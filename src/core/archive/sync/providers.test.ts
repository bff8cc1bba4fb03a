import { buildMessage } from '../../../../test/build-message';
import { FakeTokenServer } from '../../../../test/imap-server/fake-token-server';
import {
  buildExchangePlaceholder,
  createExchangeProfile,
  createThrottlingFault,
} from '../../../../test/imap-server/profiles/exchange';
import { createGmailProfile, GMAIL_ALL_MAIL } from '../../../../test/imap-server/profiles/gmail';
import { createIcloudProfile } from '../../../../test/imap-server/profiles/icloud';
import { createNeteaseProfile } from '../../../../test/imap-server/profiles/netease';
import { createProfileWithoutUidplus } from '../../../../test/imap-server/profiles/without-uidplus';
import { createYahooProfile } from '../../../../test/imap-server/profiles/yahoo';
import {
  addServerMessages,
  listSubjects,
  openSyncFixture,
  saveTestSelection,
  TEST_CONNECTION,
} from '../../../../test/test-account';
import { listMessages } from '../../../../test/test-archive';
import { getMailbox } from '../mailboxes/mailbox-tree';
import { deleteMessages } from '../messages/edit-messages';

const BODY_FETCH = /BODY\.PEEK\[\]/;

it.each([
  ['iCloud', createIcloudProfile],
  ['NetEase, which requires ID,', createNeteaseProfile],
  ['a server without extensions', createProfileWithoutUidplus],
])('archives from %s and sets no flag', async (_name, createProfile) => {
  const { user, sync } = await openSyncFixture({ profile: createProfile() });
  const [message] = addServerMessages(user, 'INBOX', ['A']);
  expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1 });
  expect(message.flags).toEqual([]);
});

describe('Gmail', () => {
  const openGmail = (options = {}) =>
    openSyncFixture({ profile: createGmailProfile(), ...options });

  it('downloads a message with several labels once', async () => {
    const { server, user, sync } = await openGmail();
    user.copyMessage(addServerMessages(user, 'INBOX', ['A'])[0], 'Work');
    expect(await sync()).toMatchObject({ addedCount: 1, duplicateCount: 2 });
    expect(server.commandLog.filter(({ text }) => BODY_FETCH.test(text))).toHaveLength(1);
  });

  it('files a message under its label rather than Starred or All Mail', async () => {
    const { archive, user, sync } = await openGmail();
    user.copyMessage(addServerMessages(user, 'Work', ['A'])[0], '[Gmail]/Starred');
    addServerMessages(user, GMAIL_ALL_MAIL, ['B']);
    await sync();
    const mailboxes = await Promise.all(
      (await listMessages(archive)).map(({ mailboxId }) => getMailbox(archive, mailboxId)),
    );
    expect(mailboxes.map(({ pathNames }) => pathNames)).toEqual([
      ['Personal', 'Work'],
      ['Personal', 'All Mail'],
    ]);
  });

  it('stores every label, including that of the mailbox it was read from', async () => {
    const { archive, user, sync } = await openGmail();
    user.copyMessage(addServerMessages(user, 'INBOX', ['A'])[0], 'Büro/Akten');
    await sync();
    expect((await listMessages(archive))[0].labels).toEqual(['\\Inbox', 'Büro/Akten']);
  });

  it('does not archive an excluded label through All Mail', async () => {
    const { archive, user, sync } = await openGmail({ selection: { selectedPaths: ['B&APw-ro'] } });
    addServerMessages(user, 'Büro', ['Excluded']);
    user.copyMessage(addServerMessages(user, 'INBOX', ['Also in the inbox'])[0], 'Büro');
    addServerMessages(user, GMAIL_ALL_MAIL, ['Unlabelled']);
    await sync();
    expect(await listSubjects(archive)).toEqual(['Also in the inbox', 'Unlabelled']);
  });

  it('does not fetch a deleted message that gains a label', async () => {
    const { archive, user, sync } = await openGmail();
    const [message] = addServerMessages(user, 'INBOX', ['A']);
    await sync();
    await deleteMessages(archive, [(await listMessages(archive))[0].id]);
    user.copyMessage(message, 'Work');
    expect(await sync()).toMatchObject({ state: 'completed', fetchedCount: 0 });
  });

  it('archives a labelled message once the date range includes it', async () => {
    const { archive, account, user, sync } = await openGmail({
      selection: { fromDay: '2023-01-01' },
    });
    user.addMessage('INBOX', buildMessage({ date: new Date(2019, 0) }));
    expect(await sync()).toMatchObject({ addedCount: 0, outOfRangeCount: 2 });
    await saveTestSelection(archive, account);
    expect(await sync()).toMatchObject({ addedCount: 1, duplicateCount: 1 });
  });

  it('counts a message over the limit once, whatever its labels', async () => {
    const { user, sync } = await openGmail({ settings: { messageLimit: 2 } });
    addServerMessages(user, 'INBOX', [...'ABCDE']);
    expect(await sync()).toMatchObject({ state: 'limitReached', addedCount: 2, overLimitCount: 3 });
  });

  it('stops at the daily bandwidth limit and continues the next day', async () => {
    const profile = createGmailProfile();
    const { server, user, sync } = await openSyncFixture({ profile });
    const [{ rawMessage }] = addServerMessages(user, 'INBOX', [...'ABC']);
    profile.remainingDownloadBytes = rawMessage.length * 1.5;
    expect(await sync()).toMatchObject({
      errorCode: 'bandwidthExceeded',
      addedCount: 1,
      failedCount: 0,
    });
    expect(server.connectionCount).toBe(1);
    profile.remainingDownloadBytes = Infinity;
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 2 });
  });
});

describe('Exchange', () => {
  async function openExchange() {
    const tokenServer = new FakeTokenServer();
    const fixture = await openSyncFixture({
      profile: createExchangeProfile({ tokenServer }),
      ports: { http: tokenServer.inProcessHttp },
      settings: { microsoftClientId: 'client-id' },
      connection: { authMethod: 'oauth', host: 'outlook.office365.com' },
      secret: tokenServer.issueTokens(TEST_CONNECTION.username).refreshToken,
    });
    addServerMessages(fixture.user, 'INBOX', ['A', 'B']);
    return { ...fixture, tokenServer };
  }

  /** Resolves to the active run once it shows a wait. */
  async function waitUntilWaiting({ runs, ports }) {
    for (;;) {
      await ports.clock.yieldToEventLoop();
      const run = await runs.getRun(runs.getActiveRunId());
      if (run.waitUntil !== null) return run;
    }
  }

  it('accepts a message whose size differs from the reported one', async () => {
    const { sync } = await openExchange();
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 2 });
  });

  it.each([undefined, 'Fehler beim Abrufen der folgenden Nachricht: 3'])(
    'counts a placeholder with subject %s as failed',
    async (subject) => {
      const { user, sync } = await openExchange();
      user.addMessage('INBOX', buildExchangePlaceholder(3, subject));
      expect(await sync()).toMatchObject({
        addedCount: 2,
        issues: [{ errorCode: 'placeholderMessage' }],
      });
    },
  );

  it('reports a placeholder under the subject that it quotes', async () => {
    const { user, sync } = await openExchange();
    user.addMessage('INBOX', buildExchangePlaceholder(3));
    expect(await sync()).toMatchObject({ issues: [{ subject: 'Budget meeting' }] });
  });

  it('archives an ordinary message without Message-ID and Date', async () => {
    const { user, sync } = await openExchange();
    user.addMessage('INBOX', buildMessage({ messageId: null, date: null }));
    expect(await sync()).toMatchObject({ addedCount: 3 });
  });

  it('shows the suggested wait when throttled, then continues', async () => {
    const { archive, server, clock, sync } = await openExchange();
    server.addFault(createThrottlingFault(BODY_FETCH, 90_000));
    const completion = sync();
    expect((await waitUntilWaiting(archive)).waitUntil).toBe(clock.getTime() + 90_000);
    clock.advanceTime(90_000);
    expect(await completion).toMatchObject({ state: 'completed', addedCount: 2 });
  });

  it('can be cancelled during the wait', async () => {
    const { archive, server, clock, sync } = await openExchange();
    server.addFault(createThrottlingFault('AUTHENTICATE', 90_000));
    const completion = sync();
    await waitUntilWaiting(archive);
    archive.runs.cancelActiveRun();
    expect(await completion).toMatchObject({ state: 'cancelled' });
    expect(clock.getTimerCount()).toBe(0);
  });

  it('fails when the throttling does not end', async () => {
    const { archive, server, clock, sync } = await openExchange();
    server.addFault({ ...createThrottlingFault(BODY_FETCH, 1_000), times: Infinity });
    const completion = sync();
    for (let waitCount = 0; waitCount < 5; waitCount += 1) {
      await waitUntilWaiting(archive);
      clock.advanceTime(1_000);
    }
    expect(await completion).toMatchObject({ errorCode: 'serverThrottled', failedCount: 0 });
  });

  it('renews a token that expires during the run', async () => {
    const { server, tokenServer, sync } = await openExchange();
    server.addFault({ command: BODY_FETCH, before: () => tokenServer.expireAccessTokens() });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 2 });
    expect(tokenServer.requestLog).toHaveLength(2);
  });
});

describe('Yahoo', () => {
  it('archives older messages as they enter the window', async () => {
    const profile = createYahooProfile({ windowSize: 2 });
    const { archive, user, sync } = await openSyncFixture({ profile });
    addServerMessages(user, 'INBOX', [...'ABC']);
    await sync();
    user.expungeMessage('INBOX', 3);
    expect(await sync()).toMatchObject({ fetchedCount: 1 });
    expect(await listSubjects(archive)).toEqual([...'ABC']);
  });

  it('warns when a mailbox shows exactly 10,000 messages', async () => {
    const selection = { fromDay: '2030-01-01' };
    const { user, sync } = await openSyncFixture({ profile: createYahooProfile(), selection });
    const rawMessage = buildMessage();
    for (let index = 0; index < 10_000; index += 1) user.addMessage('INBOX', rawMessage);
    expect((await sync()).sources[0]).toMatchObject({
      state: 'completed',
      errorCode: 'mailboxTruncated',
    });
  });
});
