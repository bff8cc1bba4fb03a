import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

/** A server with no extension: no UIDPLUS, MOVE, LITERAL+, ID, NAMESPACE or QUOTA. */
export function createProfileWithoutUidplus(): ServerProfile {
  return {
    ...createDovecotProfile(),
    loginCapabilities: ['IMAP4rev1'],
    capabilities: ['IMAP4rev1'],
  };
}
