import type { ServerMailbox } from '../../core/archive/server/server-mailbox';

export type Destination = Pick<ServerMailbox, 'path' | 'nameSegments'>;

/** Every IMAP account has one, so the default needs no connection. */
export const INBOX: Destination = { path: 'INBOX', nameSegments: ['Inbox'] };
