import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { TextSegment } from '../../core/search/highlight';
import type { SearchResult } from '../../core/search/search-messages';
import type { Message } from '../../core/storage/messages';
import { formatPlural, NO_SUBJECT_TEXT } from '../../ui/format';
import { formatMonthAndDay, formatShortDate, isSameDay } from '../../ui/format-date';

export interface RowContext {
  mailboxesById: ReadonlyMap<string, MailboxNode>;
  /** The accounts' usernames, in lower case. */
  ownAddresses: readonly string[];
  /** Set for a list that spans mailboxes. */
  showsMailboxPath: boolean;
  /** A month header names the year, so the rows below it omit it. */
  hasMonthHeaders: boolean;
}

export interface RowContent {
  /** The sender, or the recipient of sent mail. */
  correspondent: TextSegment[];
  avatar: { name: string; address: string };
  /** Empty if the message has no subject. */
  subject: TextSegment[];
  snippet: TextSegment[];
  dateText: string;
  spokenDate: string;
  mailboxPath: string | null;
  attachmentCount: number;
  isStarred: boolean;
  isDamaged: boolean;
}

function isSentMessage(message: Message, { mailboxesById, ownAddresses }: RowContext): boolean {
  const role = mailboxesById.get(message.mailboxId)?.role;
  return role === 'sent' || role === 'drafts' || ownAddresses.includes(message.fromAddress);
}

function getCorrespondent({ message, sender }: SearchResult, context: RowContext) {
  const { recipientName, fromName, fromAddress } = message;
  const isSenderMatch = sender.some(({ isMatch }) => isMatch);
  if (recipientName !== '' && !isSenderMatch && isSentMessage(message, context)) {
    return {
      correspondent: [{ text: `To: ${recipientName}`, isMatch: false }],
      avatar: { name: recipientName, address: recipientName },
    };
  }
  return {
    correspondent: sender.length > 0 ? sender : [{ text: 'Unknown sender', isMatch: false }],
    avatar: { name: fromName, address: fromAddress },
  };
}

export function createRowContent(
  result: SearchResult,
  context: RowContext,
  currentTime: number,
): RowContent {
  const { message, subject, snippet } = result;
  const pathNames = context.mailboxesById.get(message.mailboxId)?.pathNames ?? [];
  const spokenDate = formatShortDate(message.date, currentTime);
  const omitsYear = context.hasMonthHeaders && !isSameDay(message.date, currentTime);
  return {
    ...getCorrespondent(result, context),
    subject,
    snippet,
    dateText: omitsYear ? formatMonthAndDay(message.date) : spokenDate,
    spokenDate,
    mailboxPath: context.showsMailboxPath ? pathNames.join(' / ') : null,
    attachmentCount: message.attachmentCount,
    isStarred: message.flags.includes('\\Flagged'),
    isDamaged: message.isDamaged,
  };
}

/** Returns what a screen reader says for the row. */
export function describeRow(content: RowContent): string {
  const joinSegments = (segments: TextSegment[]) => segments.map(({ text }) => text).join('');
  return [
    joinSegments(content.correspondent),
    joinSegments(content.subject) || NO_SUBJECT_TEXT,
    content.spokenDate,
    content.attachmentCount > 0 && formatPlural(content.attachmentCount, 'attachment'),
    content.isStarred && 'starred',
    content.isDamaged && 'damaged',
    content.mailboxPath && `in ${content.mailboxPath}`,
  ]
    .filter(Boolean)
    .join(', ');
}
