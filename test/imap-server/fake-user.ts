import { FakeMailbox, type BodyFault, type FakeMessage, type MailboxOptions } from './fake-mailbox';
import type { ServerProfile } from './profiles/server-profile';

interface AddMessageOptions {
  flags?: readonly string[];
  /** Default: the server's `currentDate`. */
  internalDate?: Date;
  bodyFault?: BodyFault;
}

// Above 2^53, so a client that parses X-GM-MSGID as a number confuses adjacent messages.
const FIRST_GMAIL_ID = BigInt('1780000000000000001');
const FIRST_UID_VALIDITY = 1_700_000_001;

/** One account. Its methods act as another client would. Mailbox names are decoded Unicode. */
export class FakeUser {
  /** Tokens that XOAUTH2 accepts. */
  readonly accessTokens = new Set<string>();
  quotaBytes = 15 * 1024 ** 3;
  private readonly mailboxesByName = new Map<string, FakeMailbox>();
  private nextUidValidity = FIRST_UID_VALIDITY;
  private nextGmailId = FIRST_GMAIL_ID;

  constructor(
    readonly username: string,
    public password: string,
    private readonly profile: ServerProfile,
    private readonly getCurrentDate: () => Date,
  ) {
    for (const [name, attributes] of Object.entries(profile.initialMailboxes)) {
      this.addMailbox(name, { attributes: [...attributes] });
    }
  }

  get mailboxes(): FakeMailbox[] {
    return [...this.mailboxesByName.values()];
  }

  findMailbox(name: string): FakeMailbox | undefined {
    return this.mailboxesByName.get(name);
  }

  getMailbox(name: string): FakeMailbox {
    const mailbox = this.findMailbox(name);
    if (!mailbox) throw new Error(`User ${this.username} has no mailbox "${name}"`);
    return mailbox;
  }

  /** Returns the mailbox unchanged if it exists. LIST reports missing parents as \Noselect. */
  addMailbox(name: string, options: MailboxOptions = {}): FakeMailbox {
    const mailbox =
      this.findMailbox(name) ?? new FakeMailbox(name, this.nextUidValidity++, options);
    this.mailboxesByName.set(name, mailbox);
    return mailbox;
  }

  removeMailbox(name: string): void {
    this.mailboxesByName.delete(this.getMailbox(name).name);
  }

  renameMailbox(name: string, newName: string): void {
    const mailbox = this.getMailbox(name);
    this.mailboxesByName.delete(name);
    this.mailboxesByName.set(newName, mailbox);
    mailbox.name = newName;
  }

  /** Recreates the mailbox. `messages` (default: the current ones) get UIDs from 1. */
  changeUidValidity(name: string, messages = this.getMailbox(name).messages): FakeMailbox {
    const previousMailbox = this.getMailbox(name);
    const mailbox = new FakeMailbox(name, this.nextUidValidity++, previousMailbox);
    for (const message of messages) mailbox.insertMessage(message);
    this.mailboxesByName.set(name, mailbox);
    return mailbox;
  }

  /** Stores `rawMessage` unchanged, and creates the mailbox if it is missing. */
  addMessage(
    mailboxName: string,
    rawMessage: Uint8Array,
    options: AddMessageOptions = {},
  ): FakeMessage {
    return this.profile.storeMessage(this, this.addMailbox(mailboxName), {
      gmailId: String(this.nextGmailId++),
      rawMessage,
      flags: options.flags ?? [],
      internalDate: options.internalDate ?? this.getCurrentDate(),
      bodyFault: options.bodyFault,
    });
  }

  /** On Gmail, adds the label `mailboxName`. */
  copyMessage(message: FakeMessage, mailboxName: string): FakeMessage {
    return this.profile.storeMessage(this, this.addMailbox(mailboxName), message);
  }

  setFlags(mailboxName: string, uid: number, flags: readonly string[]): void {
    const mailbox = this.getMailbox(mailboxName);
    const message = mailbox.findMessage(uid);
    if (!message) return;
    message.flags = flags;
    mailbox.revision += 1;
    this.profile.onFlagsChanged?.(this, mailbox, message);
  }

  /** On Gmail, removes only the label `mailboxName`. A missing `uid` is ignored. */
  expungeMessage(mailboxName: string, uid: number): void {
    const mailbox = this.getMailbox(mailboxName);
    const message = mailbox.findMessage(uid);
    if (message) this.profile.expungeMessage(mailbox, message);
  }

  getUsedBytes(): number {
    return this.mailboxes
      .filter((mailbox) => this.profile.countsTowardQuota(mailbox))
      .flatMap((mailbox) => mailbox.messages)
      .reduce((byteCount, message) => byteCount + message.rawMessage.length, 0);
  }
}
