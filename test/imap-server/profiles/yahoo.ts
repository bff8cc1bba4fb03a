import { CommandError, requireString } from '../command';
import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

const BASE_CAPABILITIES = ['IMAP4rev1', 'ID', 'MOVE', 'NAMESPACE', 'UIDPLUS', 'LITERAL+'];

/** Yahoo and AOL. Messages older than the window appear at the SELECT after newer ones go. */
export function createYahooProfile({ windowSize = 10_000 } = {}): ServerProfile {
  return {
    ...createDovecotProfile(),
    loginCapabilities: [...BASE_CAPABILITIES, 'SASL-IR', 'AUTH=PLAIN', 'AUTH=XOAUTH2'],
    capabilities: [...BASE_CAPABILITIES, 'SPECIAL-USE', 'XYMHIGHESTMODSEQ'],
    initialMailboxes: {
      INBOX: [],
      Archive: ['\\Archive'],
      Bulk: ['\\Junk'],
      Draft: ['\\Drafts'],
      Sent: ['\\Sent'],
      Trash: ['\\Trash'],
    },
    authenticationFailureText: '[AUTHENTICATIONFAILED] LOGIN Invalid credentials',
    windowSize,
    acceptsKeywords: false,
    pairsCopyUids: false,
    sendsCapabilitiesAtLogin: false,
    onFlagsChanged(_user, mailbox, message) {
      if (message.flags.includes('\\Deleted')) mailbox.removeMessage(message);
    },
    checkCommand(_session, { name, args }) {
      if (name === 'APPEND' && !requireString(args.at(-1)).endsWith('\r\n')) {
        throw new CommandError('BAD', '[CLIENTBUG] APPEND Message must end with CRLF');
      }
    },
  };
}
