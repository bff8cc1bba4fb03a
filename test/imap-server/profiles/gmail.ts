import { CommandError } from '../command';
import type { FakeMailbox, FakeMessage } from '../fake-mailbox';
import type { FakeUser } from '../fake-user';
import type { Session } from '../session';
import { encodeMailboxName, formatString } from '../wire-format';
import { createDovecotProfile } from './dovecot';
import type { ServerProfile } from './server-profile';

export const GMAIL_ALL_MAIL = '[Gmail]/All Mail';
export const GMAIL_TRASH = '[Gmail]/Trash';

interface GmailProfile extends ServerProfile {
  /** What is left of the daily download limit. Assign a value to start a new day. */
  remainingDownloadBytes: number;
}

interface GmailOptions {
  /** Whether STORE \Deleted expunges at once. Default: true, as in a new account. */
  autoExpunge?: boolean;
  dailyDownloadLimitBytes?: number;
}

const BANDWIDTH_TEXT = '[OVERQUOTA] Account exceeded command or bandwidth limits.';
const BASE_CAPABILITIES = ['IMAP4rev1', 'NAMESPACE', 'QUOTA', 'ID', 'CHILDREN', 'X-GM-EXT-1'];
const LABELS_BY_ATTRIBUTE: Record<string, string> = {
  '\\Drafts': '\\Draft',
  '\\Flagged': '\\Starred',
  '\\Important': '\\Important',
  '\\Junk': '\\Spam',
  '\\Sent': '\\Sent',
  '\\Trash': '\\Trash',
};

// Mailboxes are identified by attribute, so a test can rename them to a localized name.
const isAllMail = (mailbox: FakeMailbox) => mailbox.attributes.includes('\\All');
const isTrashOrSpam = (mailbox: FakeMailbox) =>
  mailbox.attributes.includes('\\Trash') || mailbox.attributes.includes('\\Junk');

/** A message is either in Trash, in Spam, or in All Mail and its labels. */
function storeMessage(user: FakeUser, destination: FakeMailbox, content: Omit<FakeMessage, 'uid'>) {
  const newContent = { ...content, flags: content.flags.filter((flag) => flag !== '\\Deleted') };
  for (const mailbox of user.mailboxes.filter((candidate) => candidate !== destination)) {
    const copy = mailbox.findMessageByGmailId(content.gmailId);
    if (isTrashOrSpam(destination) || isTrashOrSpam(mailbox)) {
      if (copy) mailbox.removeMessage(copy);
    } else if (isAllMail(mailbox) && !copy) {
      mailbox.insertMessage(newContent);
    }
  }
  return destination.findMessageByGmailId(content.gmailId) ?? destination.insertMessage(newContent);
}

function expungeMessage(mailbox: FakeMailbox, message: FakeMessage): void {
  if (isAllMail(mailbox)) message.flags = message.flags.filter((flag) => flag !== '\\Deleted');
  else mailbox.removeMessage(message);
}

/** All flags except \Deleted belong to the message, not to one label. */
function shareFlags(user: FakeUser, message: FakeMessage): void {
  const sharedFlags = message.flags.filter((flag) => flag !== '\\Deleted');
  for (const mailbox of user.mailboxes) {
    const copy = mailbox.findMessageByGmailId(message.gmailId);
    if (!copy || copy === message) continue;
    copy.flags = [...sharedFlags, ...copy.flags.filter((flag) => flag === '\\Deleted')];
    mailbox.revision += 1;
  }
}

function getLabel({ name, attributes }: FakeMailbox): string {
  if (name === 'INBOX') return '\\Inbox';
  const systemLabel = attributes.map((attribute) => LABELS_BY_ATTRIBUTE[attribute]).find(Boolean);
  return systemLabel ?? encodeMailboxName(name);
}

function formatLabels(session: Session, message: FakeMessage): string {
  const labels = session
    .requireUser()
    .mailboxes.filter((mailbox) => mailbox !== session.selection?.mailbox && !isAllMail(mailbox))
    .filter((mailbox) => mailbox.findMessageByGmailId(message.gmailId))
    .map((mailbox) => formatString(getLabel(mailbox)));
  return `(${labels.join(' ')})`;
}

/** `addMessage` also files a message in All Mail, and `copyMessage` adds a label. */
export function createGmailProfile(options: GmailOptions = {}): GmailProfile {
  const { autoExpunge = true, dailyDownloadLimitBytes = 2500 * 1024 ** 2 } = options;
  return {
    ...createDovecotProfile(),
    loginCapabilities: [...BASE_CAPABILITIES, 'SASL-IR', 'AUTH=XOAUTH2', 'AUTH=PLAIN'],
    capabilities: [...BASE_CAPABILITIES, 'UIDPLUS', 'MOVE', 'APPENDLIMIT=35651584'],
    initialMailboxes: {
      INBOX: [],
      [GMAIL_ALL_MAIL]: ['\\All'],
      '[Gmail]/Drafts': ['\\Drafts'],
      '[Gmail]/Important': ['\\Important'],
      '[Gmail]/Sent Mail': ['\\Sent'],
      '[Gmail]/Spam': ['\\Junk'],
      '[Gmail]/Starred': ['\\Flagged'],
      [GMAIL_TRASH]: ['\\Trash'],
    },
    authenticationFailureText: '[AUTHENTICATIONFAILED] Invalid credentials (Failure)',
    sendsCapabilitiesAtLogin: false,
    remainingDownloadBytes: dailyDownloadLimitBytes,
    fetchItems: {
      'X-GM-MSGID': (_session, message) => message.gmailId,
      'X-GM-THRID': (_session, message) => message.gmailId,
      'X-GM-LABELS': formatLabels,
    },
    getGreeting: () => 'Gimap ready for requests',
    countsTowardQuota: (mailbox) => isAllMail(mailbox) || isTrashOrSpam(mailbox),
    storeMessage,
    expungeMessage,
    onFlagsChanged(user, mailbox, message) {
      shareFlags(user, message);
      if (autoExpunge && message.flags.includes('\\Deleted')) expungeMessage(mailbox, message);
    },
    onDownload(byteCount) {
      this.remainingDownloadBytes -= byteCount;
      if (this.remainingDownloadBytes < 0) throw new CommandError('BYE', BANDWIDTH_TEXT);
    },
    checkCommand(_session, { name }) {
      const isLogin = name === 'LOGIN' || name === 'AUTHENTICATE';
      if (isLogin && this.remainingDownloadBytes < 0) throw new CommandError('NO', BANDWIDTH_TEXT);
    },
  };
}
