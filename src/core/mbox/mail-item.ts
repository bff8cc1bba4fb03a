import type { ErrorCode } from '../errors/archive-error';

export interface MailMessage {
  type: 'message';
  rawMessage: Uint8Array;
  /** The separator's date. */
  internalDate: number | null;
  /** IMAP flags, such as "\Seen". */
  flags: string[];
  /** Gmail labels. */
  labels: string[];
  /** Tells the user where the message is in its file. */
  position: string;
}

interface MailFailure {
  type: 'failure';
  errorCode: ErrorCode;
  position: string;
}

/** What a reader finds in a file. */
export type MailItem = MailMessage | MailFailure;
