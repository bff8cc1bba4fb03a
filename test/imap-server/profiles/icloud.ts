import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

export function createIcloudProfile(): ServerProfile {
  return {
    ...createDovecotProfile(),
    loginCapabilities: ['XAPPLEPUSHSERVICE', 'IMAP4', 'IMAP4rev1', 'SASL-IR', 'AUTH=PLAIN'],
    capabilities: [
      'XAPPLEPUSHSERVICE',
      'IMAP4',
      'IMAP4rev1',
      'ID',
      'NAMESPACE',
      'QUOTA',
      'UIDPLUS',
    ],
    initialMailboxes: {
      INBOX: [],
      Archive: [],
      'Deleted Messages': ['\\Trash'],
      Drafts: [],
      Junk: [],
      'Sent Messages': ['\\Sent'],
    },
    sendsCapabilitiesAtLogin: false,
    sendsEmptySearchResponse: false,
    servesRfc822: false,
    setsSeenAfterExamine: true,
  };
}
