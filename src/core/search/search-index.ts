import type { Address, ParsedMessage } from '../mime/types';
import type { SqlStatement } from '../ports/database';
import { truncateText } from '../truncate-text';
import { convertToIndexText, type IndexedText } from './index-text';

/** The whole body is indexed, but a snippet comes from this many characters at its start. */
export const MAX_SNIPPET_SOURCE_LENGTH = 50_000;
/** Past this many messages, rewriting a full index is faster than erasing word by word. */
const MAX_SECURE_DELETE_COUNT = 50;

export type SearchColumn =
  'subject' | 'sender' | 'recipients' | 'cc' | 'bcc' | 'body' | 'filenames';

/** Lower is better. The weights follow the column order of `message_search`. */
export const RELEVANCE_RANK = 'bm25(message_search, 8, 5, 2, 2, 2, 1, 4)';

function convertAddresses(addresses: readonly Address[]): string {
  const text = addresses.map(({ name, address }) => `${name} ${address}`).join(' ');
  return convertToIndexText(text).indexText;
}

export function createIndexStatements(
  messageId: number,
  message: ParsedMessage,
  body: IndexedText,
): SqlStatement[] {
  const filenames = convertToIndexText(
    message.attachments.flatMap(({ filename }) => filename ?? []).join(', '),
  );
  return [
    {
      sql: `INSERT INTO message_search (rowid, subject, sender, recipients, cc, bcc, body,
        filenames, original_body, original_filenames) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      parameters: [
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
      ],
    },
  ];
}

/** Replaces the indexed text of a message, whether or not it has any. */
export function createReindexStatements(
  messageId: number,
  message: ParsedMessage,
  body: IndexedText,
): SqlStatement[] {
  return [
    { sql: 'DELETE FROM message_search WHERE rowid = ?', parameters: [messageId] },
    ...createIndexStatements(messageId, message, body),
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
