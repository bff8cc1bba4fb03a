import type { ErrorCode } from '../../errors/archive-error';
import type { Message } from '../../storage/messages';
import type { CopyLocation } from '../../storage/server-deletions';
import type { RunSource } from '../runs/run';
import type { AccountRun, AccountMailbox } from '../sync/types';

/** What the user's confirmation covers. */
export interface DeletionScope {
  isMailboxConfirmed: (mailbox: AccountMailbox) => boolean;
  /** The Gmail labels that retain a message. */
  isLabelProtected: (label: string) => boolean;
}

/** The deletion work in one server mailbox. */
export interface MailboxDeletion extends AccountRun {
  scope: DeletionScope;
  mailbox: AccountMailbox;
  /** Receives the counts, the retained messages and any notice. */
  source: RunSource;
}

export interface ServerCopy extends CopyLocation {
  message: Message;
}

/** `absent`: the copy had already left the server. An error code is the reason to retain it. */
export type DeletionOutcome = 'removed' | 'absent' | ErrorCode;

export type DeletionOutcomes = Map<ServerCopy, DeletionOutcome>;
