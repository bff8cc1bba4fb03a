import { ArchiveError } from '../../errors/archive-error';
import { decodePartBytes } from '../../mime/decode-part';
import { parseMessage, parseMessageInSteps } from '../../mime/parse-message';
import type { ParsedMessage } from '../../mime/types';
import { executeSteps } from '../../steps';
import { getMessages, type Message } from '../../storage/messages';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';

/** An archived message, or a part at any depth inside it. */
export interface MessageReference {
  messageId: number;
  /** The `partIndex` of each attachment on the way down. Empty for the archived message itself. */
  partPath: readonly number[];
}

/** Throws `messageMissing` if the message was deleted. */
export async function getMessage({ database }: Archive, messageId: number): Promise<Message> {
  const [message] = await getMessages(database, [messageId]);
  if (!message) throw new ArchiveError('messageMissing', `No row for messageId ${messageId}`);
  return message;
}

/** Returns the decoded bytes that `reference` names. Throws `messageMissing` or `messageDamaged`. */
export async function readReferencedBytes(
  archive: Archive,
  { messageId, partPath }: MessageReference,
): Promise<Uint8Array> {
  const { encoding } = archive.ports;
  let bytes = await archive.files.readFile(await getMessage(archive, messageId));
  for (const partIndex of partPath) {
    const parsed = parseMessage(bytes, encoding);
    const part = parsed.leafParts[partIndex];
    if (!part) {
      throw new ArchiveError(
        'messageMissing',
        `No partIndex ${partIndex} in messageId ${messageId}`,
      );
    }
    bytes = decodePartBytes(parsed, part, encoding);
  }
  return bytes;
}

export async function readParsedMessage(
  archive: Archive,
  reference: MessageReference,
  charsetOverride: string | null,
): Promise<ParsedMessage> {
  const rawMessage = await readReferencedBytes(archive, reference);
  const { clock, encoding } = archive.ports;
  const steps = parseMessageInSteps(rawMessage, encoding, charsetOverride);
  return executeSteps(steps, createTimeSlicer(clock));
}
