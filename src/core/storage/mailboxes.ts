import type { Database, SqlStatement } from '../ports/database';
import { createInsertStatement } from './sql';

/** In display order. */
export const MAILBOX_ROLES = [
  'inbox',
  'flagged',
  'sent',
  'drafts',
  'archive',
  'all',
  'junk',
  'trash',
] as const;

export type MailboxRole = (typeof MAILBOX_ROLES)[number];

export interface Mailbox {
  id: string;
  parentId: string | null;
  name: string;
  /** The special use of the server mailbox that this one mirrors. */
  role: MailboxRole | null;
  createdAt: number;
}

export function listMailboxes(database: Database): Promise<Mailbox[]> {
  return database.query<Mailbox>(
    'SELECT id, parent_id AS parentId, name, role, created_at AS createdAt FROM mailboxes',
  );
}

export async function findMailboxId(
  database: Database,
  parentId: string | null,
  name: string,
): Promise<string | null> {
  const [row] = await database.query<{ id: string }>(
    "SELECT id FROM mailboxes WHERE ifnull(parent_id, '') = ? AND name = ?",
    [parentId ?? '', name],
  );
  return row?.id ?? null;
}

/** Counts each mailbox's own messages. An empty mailbox has no entry. */
export async function countMessagesByMailbox(database: Database): Promise<Map<string, number>> {
  const rows = await database.query<{ mailboxId: string; messageCount: number }>(
    'SELECT mailbox_id AS mailboxId, count(*) AS messageCount FROM messages GROUP BY mailbox_id',
  );
  return new Map(rows.map((row) => [row.mailboxId, row.messageCount]));
}

export function createMailboxInsert(mailbox: Mailbox): SqlStatement {
  return createInsertStatement('mailboxes', {
    id: mailbox.id,
    parent_id: mailbox.parentId,
    name: mailbox.name,
    role: mailbox.role,
    created_at: mailbox.createdAt,
  });
}
