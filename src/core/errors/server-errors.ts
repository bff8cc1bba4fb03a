import type { ErrorText } from './error-text';

export const SERVER_ERROR_TEXTS = {
  offline: {
    title: 'No connection',
    explanation: 'Reading and search still work.',
  },
  authenticationFailed: {
    title: 'Authentication failed',
    explanation:
      'The server didn’t accept this username and password. Many providers need an app-specific password, not your usual one.',
  },
  serverUnreachable: {
    title: 'Server unreachable',
    explanation: 'Check the host, the port and your connection, then try again.',
  },
  tlsRequired: {
    title: 'TLS required',
    explanation:
      'This port doesn’t offer an encrypted connection, so your password wasn’t sent. Most servers use port 993.',
  },
  untrustedCertificate: {
    title: 'Certificate not trusted',
    explanation:
      'The server couldn’t prove who it is, so your password wasn’t sent. Check the host name.',
  },
  keychainUnavailable: {
    title: 'Secure storage unavailable',
    explanation:
      'This phone’s secure storage can’t be used right now. Unlock the phone and try again.',
  },
  credentialsMissing: {
    title: 'Password needed',
    explanation:
      'This phone doesn’t have the password for this account. Enter it, or sign in again.',
  },
  appPasswordRequired: {
    title: 'App-specific password needed',
    explanation:
      'This provider doesn’t accept your usual password here. Create an app-specific password and enter that.',
  },
  passwordExpired: {
    title: 'Password expired',
    explanation: 'Set a new password with your mail provider, then enter it here.',
  },
  webSignInRequired: {
    title: 'Confirm it’s you',
    explanation:
      'Your provider wants you to sign in on its website first. Do that, then try again.',
  },
  microsoftSignInRequired: {
    title: 'Microsoft no longer accepts passwords',
    explanation: 'Outlook.com and Microsoft 365 accounts need Sign in with Microsoft.',
  },
  microsoftSignInUnavailable: {
    title: 'Sign in with Microsoft isn’t available',
    explanation:
      'This version of the app wasn’t set up for it. You can still import your mail from an mbox file.',
  },
  signInFailed: {
    title: 'Microsoft sign-in didn’t finish',
    explanation: 'Nothing was changed. Try signing in again.',
  },
  signInExpired: {
    title: 'Sign-in expired',
    explanation:
      'Microsoft no longer accepts the saved sign-in for this address. Sign in again. Your archived mail is kept.',
  },
  adminConsentRequired: {
    title: 'Your organization must approve this app',
    explanation:
      'Ask your IT administrator to let Email Archive read your mail over IMAP, then sign in again.',
  },
  imapDisabled: {
    title: 'IMAP is turned off',
    explanation:
      'You’re signed in, but this account doesn’t allow mail apps. Turn on IMAP in its settings on the web. In Outlook, that’s under Mail, Forwarding and IMAP.',
  },
  accessRefused: {
    title: 'The provider blocked this sign-in',
    explanation:
      'Check the account’s security settings on the web, or ask its administrator, then try again.',
  },
  tooManyConnections: {
    title: 'Too many connections',
    explanation:
      'The server has too many connections to this account. Close other mail apps, or wait a few minutes, then try again.',
  },
  bandwidthExceeded: {
    title: 'Daily limit reached',
    explanation:
      'Your provider limits how much mail can be transferred in a day. Everything saved so far is kept. Try again tomorrow to continue.',
  },
  serverThrottled: {
    title: 'The server asked for a pause',
    explanation: 'Everything saved so far is kept. Try again in a few minutes.',
  },
  serverUnavailable: {
    title: 'The server is having trouble',
    explanation: 'Everything saved so far is kept. Try again later.',
  },
  serverFull: {
    title: 'The account is full',
    explanation: 'The server has no room for more mail. Free up some space there, then try again.',
  },
  serverRefused: {
    title: 'The server refused the request',
    explanation: 'Everything saved so far is kept. Try again later.',
  },
  notImapServer: {
    title: 'Not an IMAP server',
    explanation: 'Something else answers at this host and port. IMAP servers usually use port 993.',
  },
  connectionLost: {
    title: 'The connection was interrupted',
    explanation: 'Everything saved so far is kept. Check your connection and try again.',
  },
  serverTimeout: {
    title: 'The server stopped responding',
    explanation: 'Everything saved so far is kept. Check your connection and try again.',
  },
  serverDisconnected: {
    title: 'The server ended the connection',
    explanation: 'Everything saved so far is kept. Try again later.',
  },
  invalidResponse: {
    title: 'The server’s answer couldn’t be read',
    explanation: 'Everything saved so far is kept. Try again later.',
  },
  noMailboxesSelected: {
    title: 'No mailboxes chosen',
    explanation: 'Choose which of this account’s mailboxes to archive.',
  },
  mailboxUnavailable: {
    title: 'The server couldn’t open this mailbox',
    explanation: 'It will be tried again next time.',
  },
  mailboxChanged: {
    title: 'The mailbox changed on the server',
    explanation: 'Everything saved so far is kept. Archive again to get the rest.',
  },
  mailboxMissing: {
    title: 'This mailbox is no longer on the server',
    explanation: 'Its archived mail is kept. If it was renamed, choose it again for this account.',
  },
  mailboxTruncated: {
    title: 'The server may be hiding older mail',
    explanation:
      'It shows only the newest messages in this mailbox. In Gmail, lift the folder size limit in the IMAP settings. In Yahoo and AOL, older mail appears as newer mail is moved or deleted.',
  },
  messageEmpty: {
    title: 'The server sent no content',
    explanation: 'If the message is still on the server, it will be tried again next time.',
  },
  messageUnavailable: {
    title: 'The server couldn’t send it',
    explanation: 'The message is still on the server and will be tried again next time.',
  },
  archiveIncomplete: {
    title: 'Some mail wasn’t saved',
    explanation: 'It’s still on the server. Archive now tries it again and lists what is missing.',
  },
  placeholderMessage: {
    title: 'Exchange can’t send it. Open it in Outlook',
    explanation:
      'Exchange couldn’t convert this item to mail. It’s still on the server, where Outlook can open it.',
  },
} satisfies Record<string, ErrorText>;
