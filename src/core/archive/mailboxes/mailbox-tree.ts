import {
  countMessagesByMailbox,
  listMailboxes,
  MAILBOX_ROLES,
  type Mailbox,
} from '../../storage/mailboxes';
import type { Archive } from '../archive';

export interface MailboxNode extends Mailbox {
  /** The names from the top-level ancestor down to this mailbox. */
  pathNames: string[];
  /** Excludes the messages of descendants. */
  messageCount: number;
  children: MailboxNode[];
}

/** Returns `nodes` and their descendants, each parent before its children. */
export function flattenMailboxTree(nodes: readonly MailboxNode[]): MailboxNode[] {
  return nodes.flatMap((node) => [node, ...flattenMailboxTree(node.children)]);
}

export function countDescendantMessages({ children }: MailboxNode): number {
  return flattenMailboxTree(children).reduce((sum, { messageCount }) => sum + messageCount, 0);
}

/** Returns the top-level mailboxes. Siblings are ordered by role, then by name. */
export async function getMailboxTree({ database }: Archive): Promise<MailboxNode[]> {
  const messageCounts = await countMessagesByMailbox(database);
  const collator = new Intl.Collator(undefined, { numeric: true });
  const getRank = ({ role }: Mailbox) =>
    role ? MAILBOX_ROLES.indexOf(role) : MAILBOX_ROLES.length;
  const mailboxes = (await listMailboxes(database)).sort(
    (first, second) =>
      getRank(first) - getRank(second) || collator.compare(first.name, second.name),
  );

  const childrenByParentId = new Map<string | null, Mailbox[]>();
  for (const mailbox of mailboxes) {
    const siblings = childrenByParentId.get(mailbox.parentId) ?? [];
    childrenByParentId.set(mailbox.parentId, siblings);
    siblings.push(mailbox);
  }

  function createNodes(parentId: string | null, parentNames: string[]): MailboxNode[] {
    return (childrenByParentId.get(parentId) ?? []).map((mailbox) => {
      const pathNames = [...parentNames, mailbox.name];
      const messageCount = messageCounts.get(mailbox.id) ?? 0;
      return { ...mailbox, pathNames, messageCount, children: createNodes(mailbox.id, pathNames) };
    });
  }
  return createNodes(null, []);
}

export async function getMailbox(archive: Archive, mailboxId: string): Promise<MailboxNode | null> {
  const nodes = flattenMailboxTree(await getMailboxTree(archive));
  return nodes.find((node) => node.id === mailboxId) ?? null;
}

/** Returns `mailboxId` and the ids of its descendants, or nothing if it does not exist. */
export async function listSubtreeIds(archive: Archive, mailboxId: string): Promise<string[]> {
  const mailbox = await getMailbox(archive, mailboxId);
  return flattenMailboxTree(mailbox ? [mailbox] : []).map((node) => node.id);
}
