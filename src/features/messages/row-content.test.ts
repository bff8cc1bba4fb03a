import { createRowContent, describeRow } from './row-content';

const CURRENT_TIME = new Date(2026, 5, 1, 12).getTime();
const CONTEXT = {
  mailboxesById: new Map([
    ['inbox', { role: 'inbox', pathNames: ['Personal', 'Inbox'] }],
    ['sent', { role: 'sent', pathNames: ['Personal', 'Sent'] }],
  ]),
  ownAddresses: ['nora@example.com'],
  showsMailboxPath: false,
  hasMonthHeaders: false,
};
const MESSAGE = {
  mailboxId: 'inbox',
  fromName: 'Tomás',
  fromAddress: 'tomas@example.com',
  recipientName: 'Elias',
  date: new Date(2024, 11, 14).getTime(),
  flags: [],
  attachmentCount: 0,
  isDamaged: false,
};

function createContent({ message = {}, context = {}, ...segments } = {}) {
  const result = {
    message: { ...MESSAGE, ...message },
    sender: [{ text: 'Tomás', isMatch: false }],
    subject: [{ text: 'Shelves', isMatch: false }],
    snippet: [],
    ...segments,
  };
  return createRowContent(result, { ...CONTEXT, ...context }, CURRENT_TIME);
}

it.each([
  ['in a sent mailbox', { mailboxId: 'sent' }],
  ['from the address of an account', { fromAddress: 'nora@example.com' }],
])('names the recipient of a message %s', (_description, message) => {
  expect(describeRow(createContent({ message }))).toBe('To: Elias, Shelves, Dec 14, 2024');
});

it('names the sender of sent mail when the query matches the sender', () => {
  const sender = [{ text: 'Nora', isMatch: true }];

  expect(createContent({ message: { mailboxId: 'sent' }, sender }).correspondent).toEqual(sender);
});

it('describes a message without a sender or a subject', () => {
  expect(describeRow(createContent({ sender: [], subject: [] }))).toBe(
    'Unknown sender, No subject, Dec 14, 2024',
  );
});

it('describes the marks and the mailbox', () => {
  const content = createContent({
    message: { attachmentCount: 2, flags: ['\\Flagged'], isDamaged: true },
    context: { showsMailboxPath: true },
  });

  expect(describeRow(content)).toBe(
    'Tomás, Shelves, Dec 14, 2024, 2 attachments, starred, damaged, in Personal / Inbox',
  );
});

it('speaks the year but does not show it below a month header', () => {
  expect(createContent({ context: { hasMonthHeaders: true } })).toMatchObject({
    dateText: 'Dec 14',
    spokenDate: 'Dec 14, 2024',
  });
});
