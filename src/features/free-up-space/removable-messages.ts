import type { RemovableMessage } from '../../core/archive/server-deletion/list-removable-messages';
import { formatPlural } from '../../ui/format';

const MAX_MAILBOX_ROW_COUNT = 3;

export function sumBytes(messages: readonly RemovableMessage[]): number {
  return messages.reduce((byteCount, { sizeBytes }) => byteCount + sizeBytes, 0);
}

/** Returns the largest mailboxes by name, and the rest under one name. */
export function groupByMailbox(
  messages: readonly RemovableMessage[],
): [string, RemovableMessage[]][] {
  const messagesByName = new Map<string, RemovableMessage[]>();
  for (const message of messages) {
    const group = messagesByName.get(message.mailboxName) ?? [];
    messagesByName.set(message.mailboxName, group);
    group.push(message);
  }
  const groups = [...messagesByName].sort(
    ([, left], [, right]) => sumBytes(right) - sumBytes(left),
  );
  if (groups.length <= MAX_MAILBOX_ROW_COUNT) return groups;
  const otherGroups = groups.splice(MAX_MAILBOX_ROW_COUNT - 1);
  const otherName = formatPlural(otherGroups.length, 'other mailbox', 'other mailboxes');
  return [...groups, [otherName, otherGroups.flatMap(([, group]) => group)]];
}
