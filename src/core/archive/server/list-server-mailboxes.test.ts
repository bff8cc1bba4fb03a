import { buildMessage } from '../../../../test/build-message';
import { createDovecotProfile } from '../../../../test/imap-server/profiles/dovecot';
import { createExchangeProfile } from '../../../../test/imap-server/profiles/exchange';
import { createGmailProfile } from '../../../../test/imap-server/profiles/gmail';
import { createSharedNamespaceProfile } from '../../../../test/imap-server/profiles/shared-namespace';
import { addServerMessages, openSyncFixture } from '../../../../test/test-account';
import { OPEN_DATE_RANGE } from '../../date-range';
import { countNewMessages, listServerMailboxes } from './list-server-mailboxes';
import { estimateNewMessageCount } from './mailbox-selection';
import { formatMailboxName } from './server-mailbox';

const listMailboxes = ({ archive, account }) => listServerMailboxes(archive, account.id);

describe('listServerMailboxes', () => {
  it('lists mailboxes in display order with their counts', async () => {
    const fixture = await openSyncFixture();
    addServerMessages(fixture.user, 'Clients/Contracts', ['A', 'B']);
    fixture.user.addMailbox('Clients 2');
    fixture.user.addMailbox('Broken', { rejectsSelect: true });
    fixture.user.addMailbox('Sent Items');
    const { mailboxes } = await listMailboxes(fixture);
    expect(mailboxes.map((mailbox) => [formatMailboxName(mailbox), mailbox.messageCount])).toEqual([
      ['Inbox', 0],
      ['Sent Items', 0],
      ['Broken', null],
      ['Clients', null],
      ['Clients / Contracts', 2],
      ['Clients 2', 0],
    ]);
  });

  it('omits the personal namespace prefix from names', async () => {
    const profile = {
      ...createDovecotProfile(),
      delimiter: '.',
      namespaces: '(("INBOX." ".")) NIL NIL',
    };
    const fixture = await openSyncFixture({ profile });
    fixture.user.addMailbox('INBOX.Sent');
    expect((await listMailboxes(fixture)).mailboxes[1]).toMatchObject({
      nameSegments: ['Sent'],
      role: 'sent',
    });
  });

  it.each([
    [
      'Spam, Trash and non-mail mailboxes',
      { ...createExchangeProfile(), acceptsPasswords: true, checkCommand: undefined },
      ['INBOX', 'Sent Items', 'Drafts', 'Archive'],
    ],
    ['shared mailboxes', createSharedNamespaceProfile(), ['INBOX']],
  ])('leaves %s unchecked for a new account', async (_name, profile, expectedPaths) => {
    const fixture = await openSyncFixture({ profile, selection: { selectionMode: 'include' } });
    expect((await listMailboxes(fixture)).selectedPaths).toEqual(expectedPaths);
  });

  it('returns the saved checkboxes', async () => {
    const selection = { selectionMode: 'include', selectedPaths: ['Trash'] };
    const fixture = await openSyncFixture({ selection });
    fixture.user.addMailbox('Trash');
    expect((await listMailboxes(fixture)).selectedPaths).toEqual(['Trash']);
  });
});

describe('the estimate', () => {
  async function getEstimate(fixture, { dateRange = OPEN_DATE_RANGE, selectedPaths = [] } = {}) {
    const { mailboxes } = await listMailboxes(fixture);
    const counts = await countNewMessages(
      fixture.archive,
      fixture.account.id,
      mailboxes,
      dateRange,
    );
    return estimateNewMessageCount(mailboxes, counts, { selectionMode: 'exclude', selectedPaths });
  }

  it('omits archived messages', async () => {
    const fixture = await openSyncFixture();
    addServerMessages(fixture.user, 'INBOX', ['A', 'B']);
    await fixture.sync();
    addServerMessages(fixture.user, 'INBOX', ['C']);
    expect(await getEstimate(fixture)).toBe(1);
  });

  it('omits messages outside the date range', async () => {
    const fixture = await openSyncFixture();
    for (const date of [new Date(2019, 5), new Date(2023, 5)]) {
      fixture.user.addMessage('INBOX', buildMessage({ date }), { internalDate: date });
    }
    const dateRange = { fromDay: '2023-01-01', toDay: null };
    expect(await getEstimate(fixture, { dateRange })).toBe(1);
  });

  it('counts a Gmail message once and omits an excluded label', async () => {
    const fixture = await openSyncFixture({ profile: createGmailProfile() });
    fixture.user.copyMessage(addServerMessages(fixture.user, 'INBOX', ['A', 'B'])[0], 'Work');
    addServerMessages(fixture.user, 'News', ['C', 'D']);
    addServerMessages(fixture.user, '[Gmail]/Trash', ['E']);
    expect(await getEstimate(fixture, { selectedPaths: ['News'] })).toBe(3);
  });
});
