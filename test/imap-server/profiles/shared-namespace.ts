import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

const OTHER_USER_MAILBOX = 'Other Users/colleague/INBOX';
export const SHARED_MAILBOX = 'Shared/Team';

/** Each user also sees writable mailboxes that belong to someone else. */
export function createSharedNamespaceProfile(): ServerProfile {
  return {
    ...createDovecotProfile(),
    namespaces: '(("" "/")) (("Other Users/" "/")) (("Shared/" "/"))',
    initialMailboxes: { INBOX: [], [OTHER_USER_MAILBOX]: [], [SHARED_MAILBOX]: [] },
  };
}
