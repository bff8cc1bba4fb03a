import { buildMessage } from '../../build-message';
import { CommandError } from '../command';
import type { FakeTokenServer } from '../fake-token-server';
import type { Fault } from '../faults';
import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

interface ExchangeOptions {
  /** Its access tokens are accepted in addition to `user.accessTokens`. */
  tokenServer?: FakeTokenServer;
  /** When false, authentication succeeds and every mailbox command fails. Default: true. */
  isImapEnabled?: boolean;
}

const BASE_CAPABILITIES = [
  'IMAP4',
  'IMAP4rev1',
  'SASL-IR',
  'UIDPLUS',
  'ID',
  'NAMESPACE',
  'LITERAL+',
];
const MAIL_MAILBOXES = ['INBOX', 'Archive', 'Deleted Items', 'Drafts', 'Junk Email', 'Sent Items'];
const NON_MAIL_MAILBOXES = ['Calendar', 'Contacts', 'Journal', 'Notes', 'Tasks'];
const COMMANDS_WITHOUT_MAILBOX = ['CAPABILITY', 'ID', 'LOGOUT', 'NOOP'];
const STORAGE_OVERHEAD_BYTES = 1337;

/** What Exchange serves in place of an item that it cannot convert to MIME. */
export function buildExchangePlaceholder(
  uid: number,
  subject = `Retrieval using the IMAP4 protocol failed for the following message: ${uid}`,
): Uint8Array {
  return buildMessage({
    from: 'Microsoft Exchange Server',
    subject,
    date: null,
    messageId: null,
    text: [
      "The server couldn't retrieve the following message:",
      'Subject: "Budget meeting"',
      'From: "Mara Quill"',
      '',
      "The message hasn't been deleted.",
    ].join('\n'),
  });
}

/** Pass the result to `addFault`. */
export function createThrottlingFault(command: Fault['command'], backoffMs: number): Fault {
  const text = `Request is throttled. Suggested Backoff Time: ${backoffMs} milliseconds`;
  return { command, before: { type: 'bad', text } };
}

/** Exchange Online. A connection ends at the first command after its token stops being valid. */
export function createExchangeProfile(options: ExchangeOptions = {}): ServerProfile {
  const { tokenServer, isImapEnabled = true } = options;
  return {
    ...createDovecotProfile(),
    loginCapabilities: [...BASE_CAPABILITIES, 'AUTH=PLAIN', 'AUTH=XOAUTH2'],
    capabilities: [...BASE_CAPABILITIES, 'MOVE'],
    initialMailboxes: Object.fromEntries(
      [...MAIL_MAILBOXES, ...NON_MAIL_MAILBOXES].map((name) => [name, []]),
    ),
    authenticationFailureText: 'AUTHENTICATE failed.',
    acceptsPasswords: false,
    sendsCapabilitiesAtLogin: false,
    sendsTokenErrorChallenge: false,
    getGreeting: () => 'The Microsoft Exchange IMAP4 service is ready.',
    getReportedSize: (message) => message.rawMessage.length + STORAGE_OVERHEAD_BYTES,
    isAccessTokenValid: (user, accessToken) =>
      user.accessTokens.has(accessToken) ||
      tokenServer?.getTokenUsername(accessToken) === user.username,
    checkCommand({ user, accessToken }, { name }) {
      if (name === 'LOGIN') throw new CommandError('NO', 'LOGIN failed.');
      if (!user || accessToken === null) return;
      if (!this.isAccessTokenValid(user, accessToken)) {
        throw new CommandError('BYE', 'Session invalidated - AccessTokenExpired');
      }
      if (!isImapEnabled && !COMMANDS_WITHOUT_MAILBOX.includes(name)) {
        throw new CommandError('BAD', 'User is authenticated but not connected.');
      }
    },
  };
}
