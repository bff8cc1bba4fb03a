import { FakeTokenServer } from '../fake-token-server';
import { connectRawClient, openRawSession } from '../open-raw-session';
import { createExchangeProfile } from './exchange';
import { createGmailProfile, GMAIL_ALL_MAIL, GMAIL_TRASH } from './gmail';
import { createIcloudProfile } from './icloud';
import { createNeteaseProfile } from './netease';
import { createYahooProfile } from './yahoo';

describe('Gmail', () => {
  it('removes only the label at an expunge', async () => {
    const { user, inbox, client } = await openRawSession(createGmailProfile());
    await client.sendCommand('UID STORE 1 +FLAGS (\\Deleted)');
    expect(inbox.uids).toEqual([2, 3]);
    expect(user.getMailbox(GMAIL_ALL_MAIL).uids).toEqual([1, 2, 3]);
  });

  it('removes every label at a move to Trash', async () => {
    const { user, inbox, client } = await openRawSession(createGmailProfile());
    const { gmailId } = user.copyMessage(inbox.messages[0], 'Work');
    await client.sendCommand(`UID MOVE 1 "${GMAIL_TRASH}"`);
    const mailboxes = user.mailboxes.filter((mailbox) => mailbox.findMessageByGmailId(gmailId));
    expect(mailboxes.map(({ name }) => name)).toEqual([GMAIL_TRASH]);
  });

  it('frees quota only at an expunge from Trash', async () => {
    const { user, client } = await openRawSession(createGmailProfile());
    const usedBytes = user.getUsedBytes();
    await client.sendCommand(`UID MOVE 1:3 "${GMAIL_TRASH}"`);
    expect(user.getUsedBytes()).toBe(usedBytes);
    await client.sendCommand(`SELECT "${GMAIL_TRASH}"`);
    await client.sendCommand('UID STORE 1:3 +FLAGS (\\Deleted)');
    expect(user.getUsedBytes()).toBe(0);
  });

  it('omits the selected label', async () => {
    const { user, inbox, client } = await openRawSession(createGmailProfile());
    user.copyMessage(inbox.messages[0], 'Tax 2024');
    expect(await client.sendCommand('UID FETCH 1 (X-GM-MSGID X-GM-LABELS)')).toContain(
      'X-GM-MSGID 1780000000000000001 X-GM-LABELS ("Tax 2024")',
    );
  });

  it('says BYE at the download limit', async () => {
    const { client } = await openRawSession(createGmailProfile({ dailyDownloadLimitBytes: 400 }));
    const response = await client.sendCommand('UID FETCH 1:3 BODY.PEEK[]');
    expect(response.match(/^\* \w+ \S+/gm)).toEqual(['* 1 FETCH', '* BYE [OVERQUOTA]']);
  });
});

describe('Exchange', () => {
  async function authenticateUser(options = {}) {
    const tokenServer = new FakeTokenServer();
    const { client } = await connectRawClient(createExchangeProfile({ tokenServer, ...options }));
    const { accessToken } = tokenServer.issueTokens('nora');
    const response = btoa(`user=nora\x01auth=Bearer ${accessToken}\x01\x01`);
    await client.sendCommand(`AUTHENTICATE XOAUTH2 ${response}`);
    return { tokenServer, client };
  }

  it('rejects a correct password', async () => {
    const { client } = await connectRawClient(createExchangeProfile());
    const response = await client.sendCommand(`AUTHENTICATE PLAIN ${btoa('\0nora\0secret')}`);
    expect(response).toBe('A NO AUTHENTICATE failed.\r\n');
  });

  it('says BYE once the access token expires', async () => {
    const { tokenServer, client } = await authenticateUser();
    tokenServer.expireAccessTokens();
    expect(await client.sendCommand('NOOP')).toMatch(/^\* BYE .*AccessTokenExpired/);
  });

  it('authenticates without connecting when IMAP is off', async () => {
    const { client } = await authenticateUser({ isImapEnabled: false });
    expect(await client.sendCommand('EXAMINE INBOX')).toContain('authenticated but not connected');
  });
});

it('iCloud answers FETCH RFC822 with no body', async () => {
  const { client } = await openRawSession(createIcloudProfile());
  expect(await client.sendCommand('UID FETCH 1 RFC822')).toMatch(/^\* 1 FETCH \(UID 1\)\r\nA OK/);
});

it('Yahoo reveals an older message after a newer one is deleted', async () => {
  const { client } = await openRawSession(createYahooProfile({ windowSize: 2 }));
  expect(await client.sendCommand('UID SEARCH ALL')).toContain('SEARCH 2 3\r\n');
  await client.sendCommand('UID STORE 3 +FLAGS (\\Deleted)');
  await client.sendCommand('SELECT INBOX');
  expect(await client.sendCommand('UID SEARCH ALL')).toContain('SEARCH 1 2\r\n');
});

it('NetEase rejects SELECT until ID is sent', async () => {
  const { client } = await openRawSession(createNeteaseProfile());
  expect(await client.sendCommand('SELECT INBOX')).toContain('NO SELECT Unsafe Login');
  await client.sendCommand('ID ("name" "test")');
  expect(await client.sendCommand('SELECT INBOX')).toContain('A OK');
});
