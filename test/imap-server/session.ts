import { CommandError } from './command';
import type { FakeImapServer } from './fake-imap-server';
import type { FakeMailbox } from './fake-mailbox';
import type { FakeUser } from './fake-user';
import type { Selection } from './selection';
import { encodeMailboxName } from './wire-format';

/** The protocol state of one connection, which command handlers read and change. */
export class Session {
  user: FakeUser | null = null;
  accessToken: string | null = null;
  selection: Selection | null = null;
  hasSentId = false;
  isLoggedOut = false;
  private output = '';

  constructor(readonly server: FakeImapServer) {}

  get capabilities(): string[] {
    return this.user ? this.server.capabilities : this.server.loginCapabilities;
  }

  /** `line` holds one character per byte. */
  sendLine(line: string): void {
    this.output += `${line}\r\n`;
  }

  takeOutput(): string {
    const { output } = this;
    this.output = '';
    return output;
  }

  requireCapability(capability: string): void {
    if (!this.capabilities.includes(capability)) {
      throw new CommandError('BAD', `${capability} is not supported.`);
    }
  }

  requireUser(): FakeUser {
    if (!this.user) throw new CommandError('BAD', 'Log in first.');
    return this.user;
  }

  requireSelection(): Selection {
    if (!this.selection) throw new CommandError('BAD', 'No mailbox selected.');
    const { mailbox } = this.selection;
    if (this.requireUser().findMailbox(mailbox.name) !== mailbox) {
      throw new CommandError('BYE', 'Selected mailbox was deleted, have to disconnect.');
    }
    return this.selection;
  }

  /** `responseCode` prefixes the NO for a missing mailbox. */
  requireMailbox(wireName: string, responseCode = 'NONEXISTENT'): FakeMailbox {
    const name = wireName.toUpperCase() === 'INBOX' ? 'INBOX' : wireName;
    const mailbox = this.requireUser().mailboxes.find(
      (candidate) => encodeMailboxName(candidate.name) === name,
    );
    if (!mailbox || mailbox.rejectsSelect || mailbox.attributes.includes('\\Noselect')) {
      throw new CommandError('NO', `[${responseCode}] Mailbox doesn't exist.`);
    }
    return mailbox;
  }
}
