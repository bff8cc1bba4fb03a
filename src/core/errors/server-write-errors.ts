import type { ErrorText } from './error-text';

/** Why a restore failed, or why server deletion retained a message. Lists show only the title. */
export const SERVER_WRITE_ERROR_TEXTS = {
  uploadTooLarge: {
    title: 'Too large for this account',
    explanation: 'The server doesn’t accept messages this large. Export it to share it instead.',
  },
  uploadRefused: {
    title: 'The server didn’t accept the message',
    explanation: 'Try another mailbox or account. Your archive copy stays as it is.',
  },
  mailboxUnconfirmed: {
    title: 'You haven’t confirmed deletion for this mailbox',
    explanation: 'Confirm it in the account’s mailboxes, or use Free up space.',
  },
  mailboxShared: {
    title: 'In a shared mailbox',
    explanation: 'Other people may need it, so it’s never removed.',
  },
  mailboxReadOnly: {
    title: 'The mailbox is read-only',
    explanation: 'The server doesn’t let this account remove mail there.',
  },
  itemNotMail: {
    title: 'May be a calendar item, contact or note',
    explanation: 'Exchange sends only a summary of these, so the original stays on the server.',
  },
  messageRestored: {
    title: 'You restored this message',
    explanation: 'Mail that you put back on a server is never removed again.',
  },
  messageIncomplete: {
    title: 'The server sent only part of its content',
    explanation: 'The archive holds a notice or a link, so the original stays on the server.',
  },
  messageTooRecent: {
    title: 'Arrived in the last hour',
    explanation: 'Its attachments may still be in a virus scan. It can be removed later.',
  },
  serverCopyChanged: {
    title: 'The server’s copy differs from the archived one',
    explanation: 'The next run archives the new version.',
  },
  labelExcluded: {
    title: 'Also has a label that you left out',
    explanation: 'Gmail would remove it from that label too.',
  },
  trashUnavailable: {
    title: 'Gmail’s Trash is hidden from mail apps',
    explanation: 'In Gmail’s label settings, turn on Show in IMAP for Trash.',
  },
  expungePending: {
    title: 'Moved to Trash, but not yet deleted there',
    explanation: 'Try again to free the space now. Gmail empties Trash after 30 days.',
  },
  otherMailFlagged: {
    title: 'Another mail app has marked other mail here for deletion',
    explanation: 'This server would remove that mail too. Erase or unmark it there first.',
  },
  otherMailExpunged: {
    title: 'The server also erased other mail here',
    explanation: 'Another mail app had just marked it for deletion.',
  },
  deletionIgnored: {
    title: 'The server didn’t remove it',
    explanation: 'Try again later.',
  },
} satisfies Record<string, ErrorText>;
