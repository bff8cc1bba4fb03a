import { buildMessage } from '../build-message';
import { FakeImapServer } from '../imap-server/fake-imap-server';
import { createDovecotProfile } from '../imap-server/profiles/dovecot';
import { createGmailProfile, GMAIL_TRASH } from '../imap-server/profiles/gmail';
import { createProfileWithoutUidplus } from '../imap-server/profiles/without-uidplus';
import { createYahooProfile } from '../imap-server/profiles/yahoo';
import { TEST_CONNECTION, TEST_PASSWORD } from '../test-account';

export const PROFILE_FACTORIES = {
  generic: () => createDovecotProfile(),
  withoutUidplus: () => createProfileWithoutUidplus(),
  gmail: (random) => createGmailProfile({ autoExpunge: random.nextBoolean(0.5) }),
  yahoo: () => createYahooProfile({ windowSize: 5 }),
};

const ARCHIVED_MAILBOXES = ['INBOX', 'Work'];

export const toContent = (rawMessage) => Buffer.from(rawMessage).toString('latin1');

/** A server account, the other client that changes it, and the record of the mail it was given. */
export class SimulatedAccount {
  /** The content of every message that must survive. */
  deliveredContents = new Set();
  /** The messages that were delivered to two mailboxes. */
  duplicatedContents = new Set();
  /** The messages of the excluded mailbox. */
  excludedContents = new Set();
  hasChangedUidValidity = false;
  messageCount = 0;

  constructor(profileName, random) {
    this.random = random;
    this.isGmail = profileName === 'gmail';
    this.server = new FakeImapServer({ profile: PROFILE_FACTORIES[profileName](random) });
    this.user = this.server.addUser(TEST_CONNECTION.username, TEST_PASSWORD);
    this.excludedMailbox = this.isGmail ? GMAIL_TRASH : 'Excluded';
    for (const name of ARCHIVED_MAILBOXES) this.user.addMailbox(name);
    for (let index = 0; index < 2; index += 1) {
      this.excludedContents.add(toContent(this.addMessage(this.excludedMailbox).rawMessage));
    }
    for (let count = random.nextInteger(3, 8); count > 0; count -= 1) this.deliverMessage();
  }

  /** Some messages differ only in their body, and some have no Message-ID. */
  addMessage(mailboxName) {
    this.messageCount += 1;
    const messageIds = [`<${this.messageCount}@example.com>`, '<shared@example.com>', null];
    const rawMessage = buildMessage({
      subject: 'Simulated',
      date: new Date(Date.UTC(2024, 0, 1)),
      messageId: this.random.pickItem(messageIds),
      text: `Message ${String(this.messageCount).padStart(3, '0')}`,
    });
    this.deliveredContents.add(toContent(rawMessage));
    return this.user.addMessage(mailboxName, rawMessage);
  }

  deliverMessage() {
    const message = this.addMessage(this.random.nextBoolean(0.7) ? 'INBOX' : 'Work');
    if (!this.random.nextBoolean(0.2)) return;
    this.user.copyMessage(message, 'Work');
    this.duplicatedContents.add(toContent(message.rawMessage));
  }

  /** Flags a new message for deletion without expunging it. */
  flagNewMessage() {
    const mailboxName = this.random.pickItem(ARCHIVED_MAILBOXES);
    const { uid, rawMessage } = this.addMessage(mailboxName);
    this.user.setFlags(mailboxName, uid, ['\\Deleted']);
    // Yahoo expunges at once, which is the other client's deletion.
    const isOnServer = this.listServerContents().includes(toContent(rawMessage));
    if (!isOnServer) this.deliveredContents.delete(toContent(rawMessage));
  }

  /** Recreates a mailbox so that its old UIDs name other messages, the first a new one. */
  changeUidValidity() {
    const names = this.isGmail ? [...ARCHIVED_MAILBOXES, GMAIL_TRASH] : ARCHIVED_MAILBOXES;
    const name = this.random.pickItem(names);
    const { rawMessage } = this.addMessage(name);
    if (name === this.excludedMailbox) this.excludedContents.add(toContent(rawMessage));
    this.user.changeUidValidity(name, this.user.getMailbox(name).messages.reverse());
    this.hasChangedUidValidity = true;
  }

  listServerContents(mailboxes = this.user.mailboxes) {
    return mailboxes.flatMap(({ messages }) =>
      messages.map(({ rawMessage }) => toContent(rawMessage)),
    );
  }
}
