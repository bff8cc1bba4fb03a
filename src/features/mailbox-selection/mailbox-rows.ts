import type { CountedServerMailbox } from '../../core/archive/server/list-server-mailboxes';
import { formatMailboxName } from '../../core/archive/server/server-mailbox';

export interface MailboxRow {
  mailbox: CountedServerMailbox;
  /** The name below the nearest listed ancestor. A server need not list every level. */
  title: string;
  depth: number;
  /** The selectable mailboxes that the row's checkbox toggles: its own and its descendants. */
  subtreePaths: string[];
}

function isAncestor({ mailbox }: MailboxRow, nameSegments: readonly string[]): boolean {
  return (
    mailbox.nameSegments.length < nameSegments.length &&
    mailbox.nameSegments.every((name, level) => name === nameSegments[level])
  );
}

/** `mailboxes` must be in display order, where each parent precedes its children. */
export function createMailboxRows(mailboxes: readonly CountedServerMailbox[]): MailboxRow[] {
  let branch: MailboxRow[] = [];
  const rows = mailboxes.map((mailbox) => {
    const ancestors = branch.filter((row) => isAncestor(row, mailbox.nameSegments));
    const parentLevelCount = ancestors.at(-1)?.mailbox.nameSegments.length ?? 0;
    const title = formatMailboxName({ nameSegments: mailbox.nameSegments.slice(parentLevelCount) });
    const row: MailboxRow = { mailbox, title, depth: ancestors.length, subtreePaths: [] };
    branch = [...ancestors, row];
    if (mailbox.isSelectable) {
      for (const { subtreePaths } of branch) subtreePaths.push(mailbox.path);
    }
    return row;
  });
  return rows.filter(({ subtreePaths }) => subtreePaths.length > 0);
}

/** A parent that only groups other mailboxes is checked when all of them are. */
export function isRowChecked(row: MailboxRow, selectedPaths: ReadonlySet<string>): boolean {
  return row.mailbox.isSelectable
    ? selectedPaths.has(row.mailbox.path)
    : row.subtreePaths.every((path) => selectedPaths.has(path));
}
