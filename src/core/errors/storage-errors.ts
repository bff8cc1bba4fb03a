import type { ErrorText } from './error-text';

export const STORAGE_ERROR_TEXTS = {
  unexpected: {
    title: 'Something went wrong',
    explanation: 'Everything in your archive is kept. If this happens again, restart the app.',
  },
  cancelled: {
    title: 'Cancelled',
    explanation: 'Everything saved so far is kept.',
  },
  backgrounded: {
    title: 'Stopped when you left the app',
    explanation: 'Everything saved so far is kept. Keep Email Archive open to finish.',
  },
  interrupted: {
    title: 'Interrupted',
    explanation: 'The app closed before this finished. Everything saved so far is kept.',
  },
  archiveBusy: {
    title: 'The archive is busy',
    explanation: 'Wait for the current run to finish, or cancel it, then try again.',
  },
  limitReached: {
    title: 'Archive limit of 10,000 messages reached',
    explanation: 'Export and delete mail that you no longer need here to make room.',
  },
  storageLow: {
    title: 'Device storage low',
    explanation:
      'Less than 200 MB is free on this phone. Everything saved so far is kept. Free up some space and try again.',
  },
  writeFailed: {
    title: 'This phone couldn’t save it',
    explanation: 'Check that this phone has free space, then try again.',
  },
  messageTooLarge: {
    title: 'The message is larger than 100 MB',
    explanation: 'Messages this large can’t be archived.',
  },
  headersTooLarge: {
    title: 'The message’s headers are larger than 1 MB',
    explanation: 'Messages with headers this large can’t be archived.',
  },
  messageDamaged: {
    title: 'This message is damaged',
    explanation: 'Its saved copy has changed or is missing. Verify archive can try to repair it.',
  },
  messageMissing: {
    title: 'Message not found',
    explanation: 'It is no longer in your archive.',
  },
  mailboxNameInUse: {
    title: 'That name is already used',
    explanation: 'Another mailbox here has this name. Choose a different one.',
  },
  newerArchiveVersion: {
    title: 'Update Email Archive',
    explanation: 'A newer version of the app wrote this archive. It has not been changed.',
  },
  databaseMissing: {
    title: 'The archive’s index is missing',
    explanation: 'Your saved messages are still on this phone and have not been changed.',
  },
} satisfies Record<string, ErrorText>;
