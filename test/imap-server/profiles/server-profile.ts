import type { Command } from '../command';
import type { FakeMailbox, FakeMessage } from '../fake-mailbox';
import type { FakeUser } from '../fake-user';
import type { Session } from '../session';

/** What differs between providers. A hook rejects a command by throwing `CommandError`. */
export interface ServerProfile {
  loginCapabilities: string[];
  capabilities: string[];
  /** Attributes by name, for the mailboxes of a new user. */
  initialMailboxes: Record<string, string[]>;
  delimiter: string;
  /** The arguments of the NAMESPACE response. */
  namespaces: string;
  authenticationFailureText: string;
  /** Only this many of the newest messages in a mailbox are visible. */
  windowSize: number;

  acceptsPasswords: boolean;
  acceptsKeywords: boolean;
  pairsCopyUids: boolean;
  reportsUidNext: boolean;
  sendsCapabilitiesAtLogin: boolean;
  sendsEmptySearchResponse: boolean;
  sendsTokenErrorChallenge: boolean;
  servesRfc822: boolean;
  setsSeenAfterExamine: boolean;

  getGreeting(session: Session): string;
  isAccessTokenValid(user: FakeUser, accessToken: string): boolean;
  getReportedSize: (message: FakeMessage) => number;
  countsTowardQuota(mailbox: FakeMailbox): boolean;
  storeMessage(
    user: FakeUser,
    mailbox: FakeMailbox,
    content: Omit<FakeMessage, 'uid'>,
  ): FakeMessage;
  expungeMessage(mailbox: FakeMailbox, message: FakeMessage): void;

  /** Formatters of additional FETCH items, by item name. */
  fetchItems?: Record<string, (session: Session, message: FakeMessage) => string>;
  checkCommand?(session: Session, command: Command): void;
  onDownload?(byteCount: number): void;
  onFlagsChanged?(user: FakeUser, mailbox: FakeMailbox, message: FakeMessage): void;
}
