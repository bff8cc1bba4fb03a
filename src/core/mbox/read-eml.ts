import { concatenateBytes } from '../bytes';
import { MAX_MESSAGE_BYTES } from '../limits';
import type { Encoding } from '../ports/encoding';
import type { MailItem } from './mail-item';
import { getFlags, getLabels, parseStateHeaders, readHeaderText } from './state-headers';

const POSITION = 'Message 1';

/** Reads one RFC 5322 message. It is not an mbox, so nothing is split or unescaped. */
export async function readEml(
  chunks: AsyncIterable<Uint8Array>,
  knownSizeBytes: number | null,
  encoding: Encoding,
): Promise<MailItem> {
  const pieces: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if ((knownSizeBytes ?? byteCount) > MAX_MESSAGE_BYTES) {
      return { type: 'failure', errorCode: 'messageTooLarge', position: POSITION };
    }
    pieces.push(chunk);
  }
  const rawMessage = concatenateBytes(pieces);
  const headers = parseStateHeaders(readHeaderText(rawMessage, encoding));
  const labels = getLabels(headers, encoding);
  const flags = getFlags(headers, labels);
  return { type: 'message', rawMessage, internalDate: null, flags, labels, position: POSITION };
}
