import type { ServerProfile } from './server-profile';

const BASE_CAPABILITIES = ['IMAP4rev1', 'SASL-IR', 'ID', 'LITERAL+'];

/** Dovecot 2.3. The other profiles override parts of it. */
export function createDovecotProfile(): ServerProfile {
  return {
    loginCapabilities: [...BASE_CAPABILITIES, 'AUTH=PLAIN', 'AUTH=XOAUTH2'],
    capabilities: [...BASE_CAPABILITIES, 'NAMESPACE', 'UIDPLUS', 'MOVE', 'SPECIAL-USE', 'QUOTA'],
    initialMailboxes: { INBOX: [] },
    delimiter: '/',
    namespaces: '(("" "/")) NIL NIL',
    authenticationFailureText: '[AUTHENTICATIONFAILED] Authentication failed.',
    windowSize: Infinity,

    acceptsPasswords: true,
    acceptsKeywords: true,
    pairsCopyUids: true,
    reportsUidNext: true,
    sendsCapabilitiesAtLogin: true,
    sendsEmptySearchResponse: true,
    sendsTokenErrorChallenge: true,
    servesRfc822: true,
    setsSeenAfterExamine: false,

    getGreeting: (session) => `[CAPABILITY ${session.capabilities.join(' ')}] Ready.`,
    isAccessTokenValid: (user, accessToken) => user.accessTokens.has(accessToken),
    getReportedSize: (message) => message.rawMessage.length,
    countsTowardQuota: () => true,
    storeMessage: (_user, mailbox, content) => mailbox.insertMessage(content),
    expungeMessage: (mailbox, message) => mailbox.removeMessage(message),
  };
}
