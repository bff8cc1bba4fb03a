import type { Address, ParsedMessage } from '../mime/types';
import type { SqlStatement } from '../ports/database';

export const SEARCH_SCHEMA = [
  `CREATE VIRTUAL TABLE message_search USING fts5(
    subject, sender, recipients, body, filenames,
    tokenize = 'unicode61 remove_diacritics 2'
  )`,
  `CREATE TRIGGER unindex_deleted_message AFTER DELETE ON messages BEGIN
    DELETE FROM message_search WHERE rowid = old.id;
  END`,
];

function joinAddresses(addresses: readonly Address[]): string {
  return addresses.map(({ name, address }) => `${name} ${address}`).join(' ');
}

export function createIndexStatements(
  messageId: number,
  message: ParsedMessage,
  bodyText: string,
): SqlStatement[] {
  return [
    {
      sql: `INSERT INTO message_search (rowid, subject, sender, recipients, body, filenames)
        VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [
        messageId,
        message.subject,
        joinAddresses(message.from === null ? [] : [message.from]),
        joinAddresses([...message.to, ...message.cc, ...message.bcc]),
        bodyText,
        message.attachments.map(({ filename }) => filename ?? '').join(' '),
      ],
    },
  ];
}
