import { fetchBodies } from '../../imap/commands/fetch';
import type { ImapConnection } from '../../imap/connection';
import { parseMessage } from '../../mime/parse-message';
import type { Ports } from '../../ports';
import type { Encoding } from '../../ports/encoding';
import { completeSteps } from '../../steps';
import { computeContentHash, computeDedupKey } from '../ingest/message-identity';

/** Converts line endings to CRLF and adds the final one, without which Yahoo refuses APPEND. */
export function toWireFormat(encoding: Encoding, rawMessage: Uint8Array): Uint8Array {
  const text = encoding.decodeLatin1(rawMessage).replaceAll('\r\n', '\n').replaceAll('\n', '\r\n');
  return encoding.encodeLatin1(text.endsWith('\r\n') ? text : `${text}\r\n`);
}

/** Two messages in wire format are copies of each other if they share a fingerprint. */
export function computeFingerprints(ports: Ports, wireMessage: Uint8Array): string[] {
  const { crypto, encoding } = ports;
  // Dovecot serves NUL as 0x80.
  const servedMessage = wireMessage.includes(0)
    ? encoding.encodeLatin1(encoding.decodeLatin1(wireMessage).replaceAll('\0', '\x80'))
    : wireMessage;
  const rawHash = crypto.hashSha256(servedMessage);
  try {
    const parsed = parseMessage(servedMessage, encoding);
    const contentHash = completeSteps(computeContentHash(ports, parsed));
    const dedupKey = completeSteps(computeDedupKey(ports, parsed));
    return contentHash ? [rawHash, dedupKey + contentHash] : [rawHash];
  } catch {
    // A message that cannot be parsed matches only its own bytes.
    return [rawHash];
  }
}

/** Downloads `uid` from the open mailbox. Resolves to null if the server sends no body. */
export async function fetchWireMessage(
  connection: ImapConnection,
  uid: number,
): Promise<Uint8Array | null> {
  let wireMessage: Uint8Array | null = null;
  await fetchBodies(connection, [uid], (_uid, body) => {
    if (body instanceof Uint8Array) wireMessage = toWireFormat(connection.encoding, body);
  });
  return wireMessage;
}
