import type { Period } from './periods';
import type { Listing } from './queries';

export type MessageListItem =
  { type: 'month'; month: Period } | { type: 'message'; messageId: number; messageIndex: number };

/** Returns the rows, with a header before each month. */
export function createListItems({ messageIds, months }: Listing): MessageListItem[] {
  const items: MessageListItem[] = [];
  let monthIndex = 0;
  messageIds.forEach((messageId, messageIndex) => {
    const month = months[monthIndex];
    if (month?.startIndex === messageIndex) {
      items.push({ type: 'month', month });
      monthIndex += 1;
    }
    items.push({ type: 'message', messageId, messageIndex });
  });
  return items;
}

export function getItemKey(item: MessageListItem): string {
  return item.type === 'month' ? `month/${item.month.startTime}` : String(item.messageId);
}
