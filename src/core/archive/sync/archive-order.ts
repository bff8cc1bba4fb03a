import type { ArchiveOrder } from '../../storage/accounts';
import type { AccountRun, PendingMessage } from './types';

/** The Date header is unknown before the download, so age means INTERNALDATE. */
const SORT_KEYS: Record<ArchiveOrder, (message: PendingMessage) => number> = {
  oldest: ({ internalDate }) => internalDate ?? 0,
  newest: ({ internalDate }) => -(internalDate ?? 0),
  largest: ({ sizeBytes }) => -sizeBytes,
};

/** One message in each of its mailboxes, in reading order. Only Gmail has several. */
export type MessageCopies = [PendingMessage, ...PendingMessage[]];

export function groupCopies(messages: readonly PendingMessage[]): MessageCopies[] {
  const groups = new Map<string | PendingMessage, MessageCopies>();
  for (const message of messages) {
    const key = message.gmailMessageId ?? message;
    const copies = groups.get(key);
    if (copies) copies.push(message);
    else groups.set(key, [message]);
  }
  return [...groups.values()];
}

export function sortByArchiveOrder(groups: MessageCopies[], order: ArchiveOrder): void {
  const getSortKey = SORT_KEYS[order];
  groups.sort(([left], [right]) => getSortKey(left) - getSortKey(right));
}

/** Metadata only suggests a duplicate, which its download then has to prove. */
export async function separateLikelyDuplicates(
  { archive, isExchange }: AccountRun,
  groups: readonly MessageCopies[],
): Promise<{ likelyDuplicates: MessageCopies[]; otherGroups: MessageCopies[] }> {
  type Metadata = Pick<PendingMessage, 'internalDate' | 'sizeBytes'>;
  // Exchange only estimates RFC822.SIZE.
  const getKey = ({ internalDate, sizeBytes }: Metadata) =>
    isExchange ? String(internalDate) : `${internalDate} ${sizeBytes}`;
  const rows = await archive.database.query<Metadata>(
    `SELECT internal_date AS internalDate, size_bytes AS sizeBytes FROM messages
      WHERE internal_date IS NOT NULL`,
  );
  const archivedKeys = new Set(rows.map(getKey));
  const isLikelyDuplicate = ([message]: MessageCopies) => archivedKeys.has(getKey(message));
  return {
    likelyDuplicates: groups.filter(isLikelyDuplicate),
    otherGroups: groups.filter((copies) => !isLikelyDuplicate(copies)),
  };
}
