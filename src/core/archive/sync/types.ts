import type { MessageMetadata } from '../../imap/commands/fetch';
import type { Account } from '../../storage/accounts';
import type { ServerMailboxSelection } from '../../storage/server-mailboxes';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { ServerMailbox } from '../server/server-mailbox';
import type { ServerSession } from '../server/server-session';
import type { BatchSizer } from './batch-sizer';

/** A mailbox that the server lists, with what the archive records about it. */
export interface AccountMailbox extends ServerMailbox {
  selection: ServerMailboxSelection;
}

/** One account's part of a run. */
export interface AccountRun {
  archive: Archive;
  run: ActiveRun;
  account: Account;
  session: ServerSession;
  batchSizer: BatchSizer;
  isExchange: boolean;
  mailboxes: AccountMailbox[];
  /** The errors of the mailboxes that failed or stopped while the run went on. */
  mailboxErrors: unknown[];
}

/** A mailbox whose UIDs are known. */
export interface MailboxPlan extends AccountMailbox {
  uidValidity: number;
  source: RunSource;
}

/** A message on the server that the archive has not recorded. */
export interface PendingMessage extends MessageMetadata {
  mailbox: MailboxPlan;
}
