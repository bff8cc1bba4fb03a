import { extractBodyText } from '../../mime/body-text';
import { createPreview } from '../../mime/preview';
import type { ParsedMessage } from '../../mime/types';
import type { SqlStatement } from '../../ports/database';
import type { Encoding } from '../../ports/encoding';
import { convertBodyToIndexText } from '../../search/index-text';
import { createIndexStatements, createReindexStatements } from '../../search/search-index';
import type { Steps } from '../../steps';
import { createMessageInsert, type NewMessage } from '../../storage/messages';
import { createUpdateStatement } from '../../storage/sql';

function deriveMessageFields(parsed: ParsedMessage, bodyText: string) {
  const recipient = parsed.to[0] ?? parsed.cc[0] ?? parsed.bcc[0];
  return {
    messageIdHeader: parsed.messageId,
    fromName: parsed.from?.name ?? '',
    fromAddress: parsed.from?.address.toLowerCase() ?? '',
    recipientName: recipient ? recipient.name || recipient.address : '',
    subject: parsed.subject,
    preview: createPreview(bodyText),
    sizeBytes: parsed.rawMessage.length,
    attachmentCount: parsed.attachments.length,
    attachmentBytes: parsed.attachments.reduce(
      (byteCount, part) => byteCount + part.endOffset - part.startOffset,
      0,
    ),
  };
}

type GivenFields = Omit<NewMessage, keyof ReturnType<typeof deriveMessageFields>>;

export interface MessageInserts {
  rowInsert: SqlStatement;
  indexInserts: SqlStatement[];
  bodyTextLength: number;
}

/** Returns the statements that insert the message's row and index its text. */
export function* createMessageInserts(
  encoding: Encoding,
  parsed: ParsedMessage,
  fields: GivenFields,
): Steps<MessageInserts> {
  const bodyText = yield* extractBodyText(parsed, encoding);
  const body = yield* convertBodyToIndexText(bodyText);
  return {
    // Without a JIT, adding properties after a spread takes 40 times as long.
    rowInsert: createMessageInsert(Object.assign(deriveMessageFields(parsed, bodyText), fields)),
    indexInserts: createIndexStatements(fields.id, parsed, body),
    bodyTextLength: bodyText.length,
  };
}

/** Returns the statements that store and index the text of `parsed` under its charset override. */
export function* createTextUpdateStatements(
  encoding: Encoding,
  messageId: number,
  parsed: ParsedMessage,
): Steps<SqlStatement[]> {
  const bodyText = yield* extractBodyText(parsed, encoding);
  const body = yield* convertBodyToIndexText(bodyText);
  const fields = deriveMessageFields(parsed, bodyText);
  return [
    createUpdateStatement('messages', messageId, {
      charset_override: parsed.charsetOverride,
      from_name: fields.fromName,
      from_address: fields.fromAddress,
      recipient_name: fields.recipientName,
      subject: fields.subject,
      preview: fields.preview,
    }),
    ...createReindexStatements(messageId, parsed, body),
  ];
}
