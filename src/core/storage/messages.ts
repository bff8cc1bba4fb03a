import type { Database, SqlStatement } from '../ports/database';
import { createErasingDeletion } from '../search/search-index';
import type { StoredFile } from './file-store';
import { createFilterCondition, type MessageFilter } from './message-filter';
import { createInsertStatement, JSON_LIST, queryColumn, queryNumber } from './sql';

/** `disabled`: the user did not enable it. `incomplete`: an image failed and can be retried. */
type ExternalContentState = 'disabled' | 'pending' | 'complete' | 'incomplete';

interface MessageFields extends StoredFile {
  id: number;
  mailboxId: string;
  accountId: string | null;
  messageIdHeader: string | null;
  fromName: string;
  /** Lower case. */
  fromAddress: string;
  /** The first recipient's name or address, which a list of sent mail shows. */
  recipientName: string;
  subject: string;
  preview: string;
  date: number;
  /** The server's INTERNALDATE or the mbox separator's date. */
  internalDate: number | null;
  /** IMAP flags, such as "\Seen". */
  flags: readonly string[];
  /** Gmail labels. */
  labels: readonly string[];
  sizeBytes: number;
  attachmentCount: number;
  externalContent: ExternalContentState;
  archivedAt: number;
}

export interface NewMessage extends MessageFields {
  runId: string;
  dedupKey: string;
  contentHash: string | null;
  attachmentBytes: number;
}

export interface Message extends MessageFields {
  charsetOverride: string | null;
  isDamaged: boolean;
  /** This app appended the message to a server. */
  isRestored: boolean;
}

export interface MessageTotals {
  messageCount: number;
  sizeBytes: number;
  /** Messages with no known copy on a server. */
  onlyCopyCount: number;
}

type MessageRow = Omit<Message, 'flags' | 'labels' | 'isDamaged' | 'isRestored'> & {
  flags: string;
  labels: string;
  isDamaged: number;
  isRestored: number;
};

const MESSAGE_COLUMNS = `id, mailbox_id AS mailboxId, account_id AS accountId, file_id AS fileId,
  raw_hash AS rawHash, message_id_header AS messageIdHeader, from_name AS fromName,
  from_address AS fromAddress, recipient_name AS recipientName, subject, preview, date,
  internal_date AS internalDate, flags, labels, size_bytes AS sizeBytes,
  attachment_count AS attachmentCount, external_content AS externalContent,
  charset_override AS charsetOverride, is_damaged AS isDamaged, is_restored AS isRestored,
  archived_at AS archivedAt`;

/**
 * A boolean SQL expression over the `messages` table. A copy whose deletion is pending does not
 * count, because an interrupted run may have removed it without recording that.
 */
export const IS_ONLY_COPY = `NOT EXISTS (SELECT 1 FROM server_locations
  WHERE message_id = messages.id AND is_on_server AND NOT is_deletion_pending)`;

function toMessage(row: MessageRow): Message {
  return {
    ...row,
    flags: JSON.parse(row.flags) as string[],
    labels: JSON.parse(row.labels) as string[],
    isDamaged: row.isDamaged === 1,
    isRestored: row.isRestored === 1,
  };
}

export function createMessageInsert(message: NewMessage): SqlStatement {
  return createInsertStatement('messages', {
    id: message.id,
    mailbox_id: message.mailboxId,
    account_id: message.accountId,
    run_id: message.runId,
    file_id: message.fileId,
    raw_hash: message.rawHash,
    dedup_key: message.dedupKey,
    content_hash: message.contentHash,
    message_id_header: message.messageIdHeader,
    from_name: message.fromName,
    from_address: message.fromAddress,
    recipient_name: message.recipientName,
    subject: message.subject,
    preview: message.preview,
    date: message.date,
    internal_date: message.internalDate,
    flags: JSON.stringify(message.flags),
    labels: JSON.stringify(message.labels),
    size_bytes: message.sizeBytes,
    attachment_count: message.attachmentCount,
    attachment_bytes: message.attachmentBytes,
    external_content: message.externalContent,
    archived_at: message.archivedAt,
  });
}

/** Returns the highest id ever assigned, including ids of deleted messages. */
export function getLastMessageId(database: Database): Promise<number> {
  return queryNumber(database, "SELECT seq FROM sqlite_sequence WHERE name = 'messages'");
}

/** Returns the messages in the order of `messageIds`, omitting ids that no longer exist. */
export async function getMessages(
  database: Database,
  messageIds: readonly number[],
): Promise<Message[]> {
  const rows = await database.query<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(messageIds)],
  );
  const messagesById = new Map(rows.map((row) => [row.id, toMessage(row)]));
  return messageIds.flatMap((id) => messagesById.get(id) ?? []);
}

export function listMessageIds(
  database: Database,
  filter: MessageFilter,
  order: 'newest' | 'oldest',
): Promise<number[]> {
  const { sql, parameters } = createFilterCondition(filter);
  const direction = order === 'newest' ? 'DESC' : 'ASC';
  return queryColumn<number>(
    database,
    `SELECT id FROM messages WHERE ${sql} ORDER BY date ${direction}, id ${direction}`,
    parameters,
  );
}

/** Yields the messages in the order of `messageIds`, holding one page of rows at a time. */
export async function* iterateMessages(
  database: Database,
  messageIds: readonly number[],
): AsyncGenerator<Message> {
  const pageSize = 200;
  for (let offset = 0; offset < messageIds.length; offset += pageSize) {
    yield* await getMessages(database, messageIds.slice(offset, offset + pageSize));
  }
}

export function countMessages(database: Database, filter: MessageFilter = {}): Promise<number> {
  const { sql, parameters } = createFilterCondition(filter);
  return queryNumber(database, `SELECT count(*) FROM messages WHERE ${sql}`, parameters);
}

export async function getMessageTotals(
  database: Database,
  filter: MessageFilter,
): Promise<MessageTotals> {
  const { sql, parameters } = createFilterCondition(filter);
  const [totals] = await database.query<MessageTotals>(
    `SELECT count(*) AS messageCount, total(size_bytes) AS sizeBytes,
      total(${IS_ONLY_COPY}) AS onlyCopyCount FROM messages WHERE ${sql}`,
    parameters,
  );
  return totals ?? { messageCount: 0, sizeBytes: 0, onlyCopyCount: 0 };
}

/** Returns the mailbox that holds all of `messageIds`, or null if there is no such mailbox. */
export async function findCommonMailboxId(
  database: Database,
  messageIds: readonly number[],
): Promise<string | null> {
  const [mailboxId = null, otherId] = await queryColumn<string>(
    database,
    `SELECT DISTINCT mailbox_id FROM messages WHERE id IN ${JSON_LIST} LIMIT 2`,
    [JSON.stringify(messageIds)],
  );
  return otherId === undefined ? mailboxId : null;
}

export function createDamagedUpdate(
  messageIds: readonly number[],
  isDamaged: boolean,
): SqlStatement {
  return {
    sql: `UPDATE messages SET is_damaged = ? WHERE id IN ${JSON_LIST}`,
    parameters: [Number(isDamaged), JSON.stringify(messageIds)],
  };
}

export function createMoveUpdate(messageIds: readonly number[], mailboxId: string): SqlStatement {
  return {
    sql: `UPDATE messages SET mailbox_id = ? WHERE id IN ${JSON_LIST}`,
    parameters: [mailboxId, JSON.stringify(messageIds)],
  };
}

/**
 * Deletes the matching messages. With `deletedByUser` their server locations remain, so that a
 * sync does not bring them back. With `fetchAgain` the locations are discarded, so that it does.
 */
export function createMessageDeletion(
  filter: MessageFilter,
  reason: 'deletedByUser' | 'fetchAgain',
): SqlStatement[] {
  const { sql, parameters } = createFilterCondition(filter);
  const locationChange =
    reason === 'deletedByUser'
      ? `UPDATE server_locations
          SET state = 'deletedByUser', message_id = NULL, is_deletion_pending = 0`
      : 'DELETE FROM server_locations';
  const deletedIds = `(SELECT id FROM messages WHERE ${sql})`;
  // Run history would otherwise keep the subjects.
  const issueRedaction = `UPDATE run_issues SET report = json_set(report,
    '$.subject', NULL, '$.messageId', NULL, '$.position', 'A deleted message')`;
  return [
    { sql: `${locationChange} WHERE message_id IN ${deletedIds}`, parameters },
    { sql: `${issueRedaction} WHERE report ->> 'messageId' IN ${deletedIds}`, parameters },
    ...createErasingDeletion(
      { sql: `DELETE FROM messages WHERE ${sql}`, parameters },
      filter.messageIds?.length ?? null,
    ),
  ];
}
