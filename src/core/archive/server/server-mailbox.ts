import { isGmail, type MessageMetadata } from '../../imap/commands/fetch';
import {
  getNamespaces,
  isSharedPath,
  listMailboxes,
  type ListedMailbox,
  type Namespaces,
  type SpecialUse,
} from '../../imap/commands/list';
import type { ImapConnection } from '../../imap/connection';
import type { AccountConnection } from '../../storage/accounts';
import { MAILBOX_ROLES, type MailboxRole } from '../../storage/mailboxes';
import { isExchange, isNonMailName } from './exchange';

export interface ServerMailbox {
  /** The name on the wire, which identifies the mailbox. */
  path: string;
  /** The name of each level as the user sees it, such as ["Clients", "Contracts"]. */
  nameSegments: string[];
  role: MailboxRole | null;
  /** False for a parent that only groups other mailboxes. */
  isSelectable: boolean;
  /** Belongs to another user or is public. */
  isShared: boolean;
  /** Holds calendar items, contacts or tasks. */
  isNonMail: boolean;
  /** Repeats messages of other mailboxes: All Mail, Starred and Important. */
  isView: boolean;
  /** On Gmail, the label that this mailbox's messages have in X-GM-LABELS. */
  gmailLabel: string | null;
}

/** For servers without special-use attributes, such as iCloud and Exchange. */
const ROLES_BY_NAME: [RegExp, MailboxRole][] = [
  [/^sent( (items|mail|messages))?$/i, 'sent'],
  [/^drafts?$/i, 'drafts'],
  [/^archives?$/i, 'archive'],
  [/^(spam|(junk|bulk)( (e-?)?mail)?)$/i, 'junk'],
  [/^(trash|deleted (items|messages))$/i, 'trash'],
];

const GMAIL_SYSTEM_LABELS: Record<SpecialUse, string | null> = {
  inbox: '\\Inbox',
  sent: '\\Sent',
  drafts: '\\Draft',
  flagged: '\\Starred',
  important: '\\Important',
  junk: '\\Spam',
  trash: '\\Trash',
  all: null,
  archive: null,
};

const GMAIL_PARENT_NAMES = ['[Gmail]', '[Google Mail]'];
const VIEW_USES: (SpecialUse | null)[] = ['all', 'flagged', 'important'];

/** Omits a first level that only exists for the protocol's sake. */
function getNameSegments(mailbox: ListedMailbox, namespaces: Namespaces): string[] {
  const [firstName = '', ...otherNames] = mailbox.nameSegments;
  const isUnderInbox = firstName.toUpperCase() === 'INBOX';
  const hasPersonalPrefix = namespaces.personalPrefixes.some(
    (prefix) => prefix !== '' && mailbox.path.startsWith(prefix),
  );
  const isRedundant = GMAIL_PARENT_NAMES.includes(firstName) || (isUnderInbox && hasPersonalPrefix);
  if (isRedundant && otherNames.length > 0) return otherNames;
  return [isUnderInbox ? 'Inbox' : firstName, ...otherNames];
}

/** On Gmail a label named "Trash" is an ordinary label, so names never decide there. */
function assignRolesByName(mailboxes: ServerMailbox[]): void {
  for (const [pattern, role] of ROLES_BY_NAME) {
    const match = mailboxes.find(
      (mailbox) =>
        !mailbox.role && !mailbox.isShared && pattern.test(mailbox.nameSegments.join('/')),
    );
    if (match && !mailboxes.some((mailbox) => mailbox.role === role)) match.role = role;
  }
}

/** Each parent precedes its children. Top-level mailboxes are ordered by role, then by name. */
function sortMailboxes(mailboxes: ServerMailbox[]): ServerMailbox[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const ranksByName = new Map<string | undefined, number>();
  for (const { nameSegments, role } of mailboxes) {
    if (role && nameSegments.length === 1) {
      ranksByName.set(nameSegments[0], MAILBOX_ROLES.indexOf(role));
    }
  }
  const getRank = (names: string[]) => ranksByName.get(names[0]) ?? MAILBOX_ROLES.length;
  return mailboxes.sort(({ nameSegments: left }, { nameSegments: right }) => {
    const index = left.findIndex((name, level) => name !== right[level]);
    if (index === -1) return left.length - right.length;
    return (
      getRank(left) - getRank(right) || collator.compare(left[index] ?? '', right[index] ?? '')
    );
  });
}

/** Lists the account's mailboxes in display order, in one round trip. */
export async function readServerMailboxes(
  connection: ImapConnection,
  login: Pick<AccountConnection, 'provider' | 'host'>,
): Promise<ServerMailbox[]> {
  const [listedMailboxes, namespaces] = await Promise.all([
    listMailboxes(connection),
    getNamespaces(connection),
  ]);
  const hasLabels = isGmail(connection);
  const hasNonMail = isExchange(connection, login);
  const mailboxes = listedMailboxes
    .filter(({ path, isSelectable }) => isSelectable || !GMAIL_PARENT_NAMES.includes(path))
    .map((mailbox): ServerMailbox => {
      const { path, specialUse, isSelectable } = mailbox;
      const label = specialUse ? GMAIL_SYSTEM_LABELS[specialUse] : mailbox.nameSegments.join('/');
      return {
        path,
        nameSegments: getNameSegments(mailbox, namespaces),
        role: specialUse === 'important' ? null : specialUse,
        isSelectable,
        isShared: isSharedPath(namespaces, path),
        isNonMail: hasNonMail && isNonMailName(mailbox.nameSegments[0] ?? ''),
        isView: VIEW_USES.includes(specialUse),
        gmailLabel: hasLabels ? label : null,
      };
    });
  if (!hasLabels) assignRolesByName(mailboxes);
  return sortMailboxes(mailboxes);
}

/** Such as "Clients / Contracts". */
export function formatMailboxName({ nameSegments }: Pick<ServerMailbox, 'nameSegments'>): string {
  return nameSegments.join(' / ');
}

/** X-GM-LABELS omits the label of the selected mailbox. */
export function getGmailLabels(mailbox: ServerMailbox, metadata: MessageMetadata): string[] {
  return [...(mailbox.gmailLabel === null ? [] : [mailbox.gmailLabel]), ...metadata.gmailLabels];
}
