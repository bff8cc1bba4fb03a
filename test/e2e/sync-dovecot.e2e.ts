import { createHash } from 'node:crypto';

import { createNodeTls } from '../../dev/node/tls';
import { flattenMailboxTree, getMailboxTree } from '../../src/core/archive/mailboxes/mailbox-tree';
import { listServerMailboxes } from '../../src/core/archive/server/list-server-mailboxes';
import { testConnection } from '../../src/core/archive/server/test-connection';
import { getAccount } from '../../src/core/storage/accounts';
import { buildMessage } from '../build-message';
import { startDovecot } from '../dovecot/dovecot-server';
import { loadSpamAssassinMessages } from '../load-spam-assassin';
import { addTestAccount, listSubjects, runSync } from '../test-account';
import { createTestPorts, listMessages, openTestArchive } from '../test-archive';

const ACCESS_TOKEN = 'test-access-token';
const QUOTA_BYTES = 1024 ** 3;

let dovecot;
let userCount = 0;

beforeAll(async () => {
  dovecot = await startDovecot({ accessToken: ACCESS_TOKEN, quotaBytes: QUOTA_BYTES });
});

afterAll(() => dovecot.stop());

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

const createMessages = (subjects) =>
  subjects.map((subject) => ({ rawMessage: buildMessage({ subject }) }));

/** A new archive with an account for a new Dovecot user. */
async function openAccount({ server = dovecot, ports, settings, connection, ...options } = {}) {
  const user = server.getUser(`user${++userCount}@example.com`);
  const archive = await openTestArchive({
    ports: createTestPorts({ trustedCertificates: [server.caCertificate], ...ports }),
    settings,
  });
  const account = await addTestAccount(archive, {
    connection: { host: server.host, port: server.port, username: user.username, ...connection },
    secret: user.password,
    ...options,
  });
  return { user, archive, account, sync: () => runSync(archive, account) };
}

describe('acceptance checks against Dovecot', () => {
  it('3. Incremental run: 50 are added, then nothing is fetched', async () => {
    const selection = { selectionMode: 'include', selectedPaths: ['INBOX'] };
    const { user, sync } = await openAccount({ selection });
    const subjects = Array.from({ length: 50 }, (_, index) => `Message ${index}`);
    await user.addMessages('INBOX', createMessages(subjects));
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 50 });
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 0, fetchedCount: 0 });
  });

  it('4. Exclude mode: no message from Spam is archived', async () => {
    const selection = { selectionMode: 'exclude', selectedPaths: ['Spam'] };
    const { archive, user, sync } = await openAccount({ selection });
    await user.addMessages('INBOX', createMessages(['Received']));
    await user.addMessages('Sent', createMessages(['Sent']));
    await user.addMessages('Spam', createMessages(['Spam']));
    await sync();
    expect(await listSubjects(archive)).toEqual(['Received', 'Sent']);
  });

  it('5. Date range: every archived date falls within 2023', async () => {
    const selection = { fromDay: '2023-01-01', toDay: '2023-12-31' };
    const { archive, user, sync } = await openAccount({ selection });
    const createMessage = (subject, date, internalDate = date) => ({
      rawMessage: buildMessage({ subject, date }),
      internalDate,
    });
    await user.addMessages('INBOX', [
      createMessage('Before', new Date(2022, 11, 31, 23, 59)),
      createMessage('First', new Date(2023, 0, 1)),
      createMessage('Last', new Date(2023, 11, 31, 23, 59)),
      createMessage('After', new Date(2024, 0, 1)),
      createMessage('Moved later', new Date(2023, 5), new Date(2024, 5)),
      createMessage('Older', new Date(2019, 5), new Date(2023, 5)),
      createMessage('Undated', 'unknown', new Date(2023, 5)),
    ]);
    expect(await sync()).toMatchObject({ addedCount: 4, outOfRangeCount: 3 });
    expect(await listSubjects(archive)).toEqual(['First', 'Last', 'Moved later', 'Undated']);
  });
});

describe('signing in to Dovecot', () => {
  function createOAuthOptions(accessToken) {
    const tokens = { access_token: accessToken, refresh_token: 'next', expires_in: 3600 };
    const response = { status: 200, headers: {}, body: Buffer.from(JSON.stringify(tokens)) };
    // A token goes only to Microsoft's host, so the TLS port directs that name to Dovecot.
    const nodeTls = createNodeTls([dovecot.caCertificate]);
    const connect = (options, listener) =>
      nodeTls.connect({ ...options, host: dovecot.host }, listener);
    return {
      ports: { http: { sendRequest: async () => response }, tls: { connect } },
      settings: { microsoftClientId: 'client-id' },
      connection: { authMethod: 'oauth', host: 'outlook.office365.com' },
      secret: 'refresh-token',
    };
  }

  it('archives with XOAUTH2', async () => {
    const { user, sync } = await openAccount(createOAuthOptions(ACCESS_TOKEN));
    await user.addMessages('INBOX', createMessages(['A']));
    expect(await sync()).toMatchObject({ state: 'completed', addedCount: 1 });
  });

  it('asks for a new sign-in when XOAUTH2 is rejected', async () => {
    const { sync } = await openAccount(createOAuthOptions('wrong'));
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'signInExpired' });
  });

  it('reports a wrong password', async () => {
    const { sync } = await openAccount({ secret: 'wrong' });
    expect(await sync()).toMatchObject({ state: 'failed', errorCode: 'authenticationFailed' });
  });

  it.each(['a "quoted" \\ (pass) {3}', 'pässwörd 密码 💌'])(
    'accepts the password %s',
    async (password) => {
      const server = await startDovecot({ password });
      try {
        const { archive, account } = await openAccount({ server });
        await expect(testConnection(archive, account)).resolves.toHaveLength(5);
      } finally {
        await server.stop();
      }
    },
  );
});

describe('mailboxes on Dovecot', () => {
  const NAMES = ['Entwürfe', 'R&D', '2023', 'NIL', 'a "b" \\c', '{3}', '(x) [y', '日本語/旅行 ✈️'];

  async function openWithSpecialCharacterNames() {
    const fixture = await openAccount();
    for (const name of NAMES) await fixture.user.addMessages(name, createMessages([name]));
    return fixture;
  }

  it('mirrors names with special characters', async () => {
    const { archive, sync } = await openWithSpecialCharacterNames();
    await sync();
    const names = flattenMailboxTree(await getMailboxTree(archive))
      .filter(({ messageCount }) => messageCount === 1)
      .map(({ pathNames }) => pathNames.slice(1).join('/'));
    expect(names.sort()).toEqual([...NAMES].sort());
  });

  it('counts the messages under names with special characters', async () => {
    const { archive, account } = await openWithSpecialCharacterNames();
    const { mailboxes } = await listServerMailboxes(archive, account.id);
    expect(mailboxes.filter(({ messageCount }) => messageCount === 1)).toHaveLength(NAMES.length);
  });

  it('fetches UID 1 again from a mailbox that was recreated', async () => {
    const { archive, user, sync } = await openAccount();
    await user.addMessages('Work', createMessages(['Old']));
    await sync();
    await user.removeMailbox('Work');
    await user.addMessages('Work', createMessages(['New']));
    await sync();
    expect(await listSubjects(archive)).toEqual(['New', 'Old']);
  });

  it('records the quota', async () => {
    const { archive, account, sync } = await openAccount();
    await sync();
    expect((await getAccount(archive.database, account.id)).quotaLimitBytes).toBe(QUOTA_BYTES);
  });
});

it('archives the 6,046 SpamAssassin messages byte for byte and changes no flag', async () => {
  const { archive, user, sync } = await openAccount();
  const messages = await loadSpamAssassinMessages();
  await user.addMessages(
    'INBOX',
    messages.map(({ rawMessage }, index) => ({ rawMessage, flags: index % 3 ? [] : ['\\Seen'] })),
  );
  const servedMessages = await user.readMessages('INBOX');
  const getFlags = (list) => list.map(({ flags }) => flags.join());

  const run = await sync();
  expect(run).toMatchObject({ state: 'completed', fetchedCount: 6046, failedCount: 0 });

  const servedHashes = new Set(servedMessages.map(({ rawMessage }) => hashBytes(rawMessage)));
  const storedHashes = new Set();
  for (const message of await listMessages(archive)) {
    storedHashes.add(hashBytes(await archive.files.readFile(message)));
  }
  expect(storedHashes.size).toBe(run.addedCount);
  expect([...storedHashes].filter((hash) => !servedHashes.has(hash))).toEqual([]);
  expect(getFlags(await user.readMessages('INBOX'))).toEqual(getFlags(servedMessages));
  expect(await sync()).toMatchObject({ state: 'completed', fetchedCount: 0 });
});
