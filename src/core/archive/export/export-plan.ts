import type { MessageFilter } from '../../storage/message-filter';
import { getMessages, getMessageTotals, listMessageIds } from '../../storage/messages';
import type { Archive } from '../archive';
import { flattenMailboxTree, getMailbox } from '../mailboxes/mailbox-tree';

/** A mailbox includes its descendants. */
export type ExportScope =
  | { type: 'messages'; messageIds: readonly number[] }
  | { type: 'mailbox'; mailboxId: string }
  | { type: 'archive' };

export interface ExportPlan {
  /** Names the run and the file. */
  title: string;
  /** Oldest first. */
  messageIds: number[];
  sizeBytes: number;
}

export async function resolveScope(
  archive: Archive,
  scope: ExportScope,
): Promise<{ title: string; filter: MessageFilter }> {
  if (scope.type === 'archive') {
    return { title: 'Email Archive', filter: {} };
  }
  if (scope.type === 'mailbox') {
    const mailbox = await getMailbox(archive, scope.mailboxId);
    const mailboxIds = flattenMailboxTree(mailbox ? [mailbox] : []).map(({ id }) => id);
    return { title: mailbox?.name ?? 'Mailbox', filter: { mailboxIds } };
  }
  const { messageIds } = scope;
  if (messageIds.length !== 1) {
    return { title: 'Selected messages', filter: { messageIds } };
  }
  const [message] = await getMessages(archive.database, messageIds);
  return { title: message?.subject || 'Message', filter: { messageIds } };
}

export async function planExport(archive: Archive, scope: ExportScope): Promise<ExportPlan> {
  const { title, filter } = await resolveScope(archive, scope);
  const messageIds = await listMessageIds(archive.database, filter, 'oldest');
  const { sizeBytes } = await getMessageTotals(archive.database, filter);
  return { title, messageIds, sizeBytes };
}
