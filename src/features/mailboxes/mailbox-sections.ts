import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import type { Account } from '../../core/storage/accounts';

export interface MailboxSection {
  key: string;
  title: string;
  /** The account's username. */
  detail?: string;
  /** The account's root mailbox. */
  root?: MailboxNode;
  nodes: MailboxNode[];
}

export interface MailboxTreeRow {
  node: MailboxNode;
  depth: number;
  isExpanded: boolean;
}

/** Makes each account's root mailbox a section, and puts the other top-level mailboxes last. */
export function groupMailboxes(tree: MailboxNode[], accounts: Account[]): MailboxSection[] {
  const accountSections = accounts.flatMap(({ rootMailboxId, username }) => {
    const root = tree.find(({ id }) => id === rootMailboxId);
    if (root === undefined) {
      return [];
    }
    // Mail that was moved into the root itself needs a row.
    const needsOwnRow = root.messageCount > 0 || root.children.length === 0;
    const nodes = needsOwnRow ? [{ ...root, children: [] }, ...root.children] : root.children;
    return {
      key: `section/${root.id}`,
      title: root.name,
      detail: username,
      root,
      nodes,
    };
  });

  const rootIds = new Set(accounts.map(({ rootMailboxId }) => rootMailboxId));
  const otherNodes = tree.filter(({ id }) => !rootIds.has(id));
  if (otherNodes.length === 0) {
    return accountSections;
  }
  const title = accountSections.length > 0 ? 'Other mailboxes' : 'Mailboxes';
  return [...accountSections, { key: 'section/other', title, nodes: otherNodes }];
}

/** The node in a root's own row omits the children, which the mailbox's actions must include. */
export function getRowMailbox({ root }: MailboxSection, { node }: MailboxTreeRow): MailboxNode {
  return node.id === root?.id ? root : node;
}

/** Returns `nodes` and the descendants of the expanded ones, each parent before its children. */
export function listVisibleRows(
  nodes: MailboxNode[],
  isNodeExpanded: (mailboxId: string) => boolean,
  depth = 0,
): MailboxTreeRow[] {
  return nodes.flatMap((node) => {
    const isExpanded = node.children.length > 0 && isNodeExpanded(node.id);
    const childRows = isExpanded ? listVisibleRows(node.children, isNodeExpanded, depth + 1) : [];
    return [{ node, depth, isExpanded }, ...childRows];
  });
}
