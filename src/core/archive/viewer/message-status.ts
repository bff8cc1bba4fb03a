import type { Message } from '../../storage/messages';
import { IS_EXTERNAL_CONTENT_ENABLED } from '../../storage/remote-images';
import type { Archive } from '../archive';
import { getMailbox } from '../mailboxes/mailbox-tree';
import { getMessage } from './read-message';

/** What the database knows about a message. Reading it does not touch the message's file. */
export interface MessageStatus {
  message: Message;
  mailboxPathNames: string[];
  /** As of the last sync. `unknown` is imported mail, or mail of a deleted or changed account. */
  serverState: 'onServer' | 'removed' | 'unknown';
  isExternalContentEnabled: boolean;
  /** Changes when an image is stored for the message, or replaced. */
  imageFileIds: string | null;
}

interface StatusRow {
  isOnServer: number | null;
  isExternalContentEnabled: number;
  imageFileIds: string | null;
}

function toServerState(isOnServer: number | null): MessageStatus['serverState'] {
  if (isOnServer === null) return 'unknown';
  return isOnServer ? 'onServer' : 'removed';
}

/** Throws `messageMissing` if the message was deleted. */
export async function getMessageStatus(
  archive: Archive,
  messageId: number,
): Promise<MessageStatus> {
  const message = await getMessage(archive, messageId);
  const mailbox = await getMailbox(archive, message.mailboxId);
  const [row] = await archive.database.query<StatusRow>(
    `SELECT ${IS_EXTERNAL_CONTENT_ENABLED} AS isExternalContentEnabled,
      (SELECT max(is_on_server) FROM server_locations WHERE message_id = messages.id) AS isOnServer,
      (SELECT group_concat(file_id) FROM message_remote_images JOIN remote_images USING (raw_hash)
        WHERE message_id = messages.id) AS imageFileIds
      FROM messages WHERE id = ?`,
    [messageId],
  );
  return {
    message,
    mailboxPathNames: mailbox?.pathNames ?? [],
    serverState: toServerState(row?.isOnServer ?? null),
    isExternalContentEnabled: row?.isExternalContentEnabled === 1,
    imageFileIds: row?.imageFileIds ?? null,
  };
}
