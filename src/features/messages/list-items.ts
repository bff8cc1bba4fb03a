import type { Period } from './periods';
import type { Listing } from './queries';

export type MessageListItem =
  { type: 'month'; month: Period } | { type: 'message'; messageId: number; messageIndex: number };

/** Returns the rows with a header before each month, and the indices of those headers. */
export function createListItems({ messageIds, months }: Listing) {
  const items: MessageListItem[] = [];
  const headerIndices: number[] = [];
  messageIds.forEach((messageId, messageIndex) => {
    const month = months[headerIndices.length];
    if (month?.startIndex === messageIndex) {
      headerIndices.push(items.length);
      items.push({ type: 'month', month });
    }
    items.push({ type: 'message', messageId, messageIndex });
  });
  return { items, headerIndices };
}

export function getItemKey(item: MessageListItem): string {
  return item.type === 'month' ? `month/${item.month.startTime}` : String(item.messageId);
}
