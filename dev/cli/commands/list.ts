import type { Archive } from '../../../src/core/archive/archive';
import {
  flattenMailboxTree,
  getMailboxTree,
} from '../../../src/core/archive/mailboxes/mailbox-tree';
import { getErrorCode } from '../../../src/core/errors/archive-error';
import { decodePartBytes } from '../../../src/core/mime/decode-part';
import { parseMessage } from '../../../src/core/mime/parse-message';
import { iterateMessages, listMessageIds, type Message } from '../../../src/core/storage/messages';
import type { Command } from '../command';

async function listAttachments({ files, ports }: Archive, message: Message) {
  const rawMessage = await files.readFile(message);
  const parsed = parseMessage(rawMessage, ports.encoding, message.charsetOverride);
  return parsed.attachments.map((part) => ({
    filename: part.filename,
    sha256: ports.crypto.hashSha256(decodePartBytes(parsed, part, ports.encoding)),
  }));
}

/** A damaged message is listed with null `attachments`, so that it hides no other. */
function ignoreDamagedFile(error: unknown): null {
  if (getErrorCode(error) !== 'messageDamaged') throw error;
  return null;
}

export const listCommand: Command = {
  synopsis: '',
  operandCount: 'none',

  async *execute({ archive }) {
    const mailboxes = flattenMailboxTree(await getMailboxTree(archive));
    const pathsById = new Map(mailboxes.map(({ id, pathNames }) => [id, pathNames.join('/')]));
    const messageIds = await listMessageIds(archive.database, {}, 'oldest');

    for await (const message of iterateMessages(archive.database, messageIds)) {
      yield {
        subject: message.subject,
        fromAddress: message.fromAddress,
        date: new Date(message.date).toISOString(),
        mailbox: pathsById.get(message.mailboxId),
        attachments:
          message.attachmentCount === 0
            ? []
            : await listAttachments(archive, message).catch(ignoreDamagedFile),
      };
    }
  },
};
