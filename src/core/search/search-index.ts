import type { Address, ParsedMessage } from '../mime/types';
import type { SqlStatement, SqlValue } from '../ports/database';
import { truncateText } from '../truncate-text';
import { convertToIndexText, type IndexedText } from './index-text';

/** The whole body is indexed, but a snippet comes from this many characters at its start. */
export const MAX_SNIPPET_SOURCE_LENGTH = 50_000;
/** Past this many messages, rewriting a full index is faster than erasing word by word. */
const MAX_SECURE_DELETE_COUNT = 50;

const INDEX_COLUMNS = `rowid, subject, sender, recipients, cc, bcc, body, filenames,
  original_body, original_filenames`;
const INDEX_PLACEHOLDERS = '?, ?, ?, ?, ?, ?, ?, ?, ?, ?';

export type SearchColumn =
  'subject' | 'sender' | 'recipients' | 'cc' | 'bcc' | 'body' | 'filenames';

/** Lower is better. The weights follow the column order of `message_search`. */
export const RELEVANCE_RANK = 'bm25(message_search, 8, 5, 2, 2, 2, 1, 4)';

function convertAddresses(addresses: readonly Address[]): string {
  const text = addresses.map(({ name, address }) => `${name} ${address}`).join(' ');
  return convertToIndexText(text).indexText;
}

/** Returns the values of `INDEX_COLUMNS`. */
function getIndexValues(messageId: number, message: ParsedMessage, body: IndexedText): SqlValue[] {
  const filenames = convertToIndexText(
    message.attachments.flatMap(({ filename }) => filename ?? []).join(', '),
  );
  return [
    messageId,
    convertToIndexText(message.subject).indexText,
    convertAddresses(message.from ? [message.from] : []),
    convertAddresses(message.to),
    convertAddresses(message.cc),
    convertAddresses(message.bcc),
    body.indexText,
    filenames.indexText,
    body.originalText && truncateText(body.originalText, MAX_SNIPPET_SOURCE_LENGTH),
    filenames.originalText,
  ];
}

export function createIndexStatements(
  messageId: number,
  message: ParsedMessage,
  body: IndexedText,
): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO message_search (${INDEX_COLUMNS}) VALUES (${INDEX_PLACEHOLDERS})`,
      parameters: getIndexValues(messageId, message, body),
    },
  ];
}

/**
 * Replaces the indexed text of a message, whether or not it has any. Indexes nothing if the message
 * was deleted while `body` was computed.
 */
export function createReindexStatements(
  messageId: number,
  message: ParsedMessage,
  body: IndexedText,
): SqlStatement[] {
  const deletion = { sql: 'DELETE FROM message_search WHERE rowid = ?', parameters: [messageId] };
  return [
    // Deleting the message later erases only the words that its row has then.
    ...createErasingDeletion(deletion, 1),
    {
      sql: `INSERT INTO message_search (${INDEX_COLUMNS})
        SELECT ${INDEX_PLACEHOLDERS} FROM messages WHERE id = ?`,
      parameters: [...getIndexValues(messageId, message, body), messageId],
    },
  ];
}

/**
 * Surrounds `deletion`, which deletes `messageCount` messages (null if unknown), with statements
 * that erase their words. By default FTS5 only marks them deleted and keeps them in the file.
 */
export function createErasingDeletion(
  deletion: SqlStatement,
  messageCount: number | null,
): SqlStatement[] {
  if (messageCount === null || messageCount > MAX_SECURE_DELETE_COUNT) {
    return [deletion, { sql: "INSERT INTO message_search (message_search) VALUES ('optimize')" }];
  }
  const setSecureDelete = (value: 0 | 1) => ({
    sql: `INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', ${value})`,
  });
  return [setSecureDelete(1), deletion, setSecureDelete(0)];
}
