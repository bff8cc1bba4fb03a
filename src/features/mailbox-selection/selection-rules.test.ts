import { createMailboxRows, isRowChecked } from './mailbox-rows';
import {
  groupByConfirmation,
  isSameSelection,
  pruneConfirmation,
  switchMode,
} from './selection-rules';

function createMailbox(path, fields = {}) {
  return { path, nameSegments: path.split('/'), isSelectable: true, gmailLabel: null, ...fields };
}

const MAILBOXES = [createMailbox('Inbox'), createMailbox('Spam')];
const DELETING_FROM_INBOX = {
  selectionMode: 'include',
  selectedPaths: ['Inbox'],
  deleteAfterArchive: true,
  deletionConfirmedPaths: ['Inbox'],
};

describe('switchMode', () => {
  it('inverts the checkboxes and keeps the deletion confirmation', () => {
    expect(switchMode(MAILBOXES, DELETING_FROM_INBOX, 'exclude')).toEqual({
      selectionMode: 'exclude',
      selectedPaths: ['Spam'],
      deletionConfirmedPaths: ['Inbox'],
    });
  });

  it('changes nothing for the current mode', () => {
    expect(switchMode(MAILBOXES, DELETING_FROM_INBOX, 'include')).toEqual({});
  });

  it('discards the deletion confirmation on Gmail', () => {
    const mailboxes = [createMailbox('Inbox', { gmailLabel: '\\Inbox' })];

    const changes = switchMode(mailboxes, DELETING_FROM_INBOX, 'exclude');

    expect(changes.deletionConfirmedPaths).toEqual([]);
  });
});

describe('deletion confirmation', () => {
  it('never covers a shared mailbox', () => {
    const mailboxes = [createMailbox('Inbox', { isShared: true })];

    expect(groupByConfirmation(mailboxes, DELETING_FROM_INBOX)).toEqual({
      confirmed: [],
      unconfirmed: [],
    });
  });

  it('ends with the last confirmed mailbox', () => {
    const selection = { ...DELETING_FROM_INBOX, selectedPaths: ['Spam'] };

    expect(pruneConfirmation(MAILBOXES, selection)).toMatchObject({
      deleteAfterArchive: false,
      deletionConfirmedPaths: [],
    });
  });
});

it('ignores the order of the checkboxes when it compares selections', () => {
  const first = { ...DELETING_FROM_INBOX, selectedPaths: ['Inbox', 'Spam'] };

  expect(isSameSelection(first, { ...first, selectedPaths: ['Spam', 'Inbox'] })).toBe(true);
  expect(isSameSelection(first, DELETING_FROM_INBOX)).toBe(false);
});

describe('createMailboxRows', () => {
  it('names the levels that the server does not list', () => {
    const rows = createMailboxRows(['A', 'A/B/C', 'D/E'].map((path) => createMailbox(path)));

    expect(rows).toMatchObject([
      { title: 'A', depth: 0, subtreePaths: ['A', 'A/B/C'] },
      { title: 'B / C', depth: 1 },
      { title: 'D / E', depth: 0 },
    ]);
  });

  it('checks a parent that is not selectable when all its children are', () => {
    const [parentRow] = createMailboxRows([
      createMailbox('A', { isSelectable: false }),
      createMailbox('A/B'),
      createMailbox('A/C'),
    ]);

    expect(isRowChecked(parentRow, new Set(['A/B']))).toBe(false);
    expect(isRowChecked(parentRow, new Set(['A/B', 'A/C']))).toBe(true);
  });
});
