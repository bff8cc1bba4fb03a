/**
 * How a fetch of the body fails. `nil`: `BODY[] NIL` and OK. `absent`: no body item and OK.
 * `unreadable`: no body item, then BYE. `unavailable`: no response for the message, and NO.
 */
export type BodyFault = 'nil' | 'absent' | 'unreadable' | 'unavailable';

export interface FakeMessage {
  uid: number;
  /** Shared by copies, and served as X-GM-MSGID. */
  readonly gmailId: string;
  rawMessage: Uint8Array;
  /** Change through `FakeUser.setFlags`, so that open sessions are notified. */
  flags: readonly string[];
  internalDate: Date;
  bodyFault?: BodyFault;
}

export interface MailboxOptions {
  attributes?: string[];
  /** SELECT answers READ-ONLY, and STORE and EXPUNGE answer OK without effect. */
  isReadOnly?: boolean;
  /** LIST returns the name, but SELECT, EXAMINE and STATUS answer NO. */
  rejectsSelect?: boolean;
}

export class FakeMailbox {
  attributes: string[];
  isReadOnly: boolean;
  rejectsSelect: boolean;
  uidNext = 1;
  /** Increases at each change, so that a session can skip an unchanged mailbox. */
  revision = 0;
  private readonly messagesByUid = new Map<number, FakeMessage>();
  private readonly messagesByGmailId = new Map<string, FakeMessage>();

  constructor(
    public name: string,
    public uidValidity: number,
    options: MailboxOptions,
  ) {
    this.attributes = options.attributes ?? [];
    this.isReadOnly = options.isReadOnly ?? false;
    this.rejectsSelect = options.rejectsSelect ?? false;
  }

  /** A snapshot in ascending UID order. */
  get messages(): FakeMessage[] {
    return [...this.messagesByUid.values()];
  }

  get uids(): number[] {
    return [...this.messagesByUid.keys()];
  }

  findMessage(uid: number): FakeMessage | undefined {
    return this.messagesByUid.get(uid);
  }

  findMessageByGmailId(gmailId: string): FakeMessage | undefined {
    return this.messagesByGmailId.get(gmailId);
  }

  /** Stores a copy under the next UID and bypasses the provider's rules. */
  insertMessage(content: Omit<FakeMessage, 'uid'>): FakeMessage {
    const message = { ...content, uid: this.uidNext++ };
    this.messagesByUid.set(message.uid, message);
    this.messagesByGmailId.set(message.gmailId, message);
    this.revision += 1;
    return message;
  }

  /** Bypasses the provider's rules. */
  removeMessage(message: FakeMessage): void {
    this.messagesByUid.delete(message.uid);
    this.messagesByGmailId.delete(message.gmailId);
    this.revision += 1;
  }
}
