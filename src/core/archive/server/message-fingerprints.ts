import { fetchBodies } from '../../imap/commands/fetch';
import type { ImapConnection } from '../../imap/connection';
import { parseMessageInSteps } from '../../mime/parse-message';
import type { Ports } from '../../ports/ports';
import type { Encoding } from '../../ports/encoding';
import { convertLines, convertSections, executeSteps, type Steps } from '../../steps';
import { computeContentHash, computeDedupKey } from '../ingest/message-identity';

/** Converts line endings to CRLF and adds the final one, without which Yahoo refuses APPEND. */
export function* toWireFormat(encoding: Encoding, rawMessage: Uint8Array): Steps<Uint8Array> {
  const text = yield* convertLines(encoding.decodeLatin1(rawMessage), (lines) =>
    lines.replaceAll('\r\n', '\n').replaceAll('\n', '\r\n'),
  );
  return encoding.encodeLatin1(text.endsWith('\r\n') ? text : `${text}\r\n`);
}

/** Two messages in wire format are copies of each other if they share a fingerprint. */
export function* computeFingerprints(ports: Ports, wireMessage: Uint8Array): Steps<string[]> {
  const { crypto, encoding } = ports;
  // Dovecot serves NUL as 0x80.
  const servedMessage = encoding.encodeLatin1(
    yield* convertSections(encoding.decodeLatin1(wireMessage), (section) =>
      section.replaceAll('\0', '\x80'),
    ),
  );
  const rawHash = crypto.hashSha256(servedMessage);
  try {
    const parsed = yield* parseMessageInSteps(servedMessage, encoding);
    const contentHash = yield* computeContentHash(ports, parsed);
    const dedupKey = yield* computeDedupKey(ports, parsed);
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
  onProgress: () => Promise<void>,
): Promise<Uint8Array | null> {
  const bodies: Uint8Array[] = [];
  await fetchBodies(connection, [uid], (_uid, body) => {
    if (body instanceof Uint8Array) bodies.push(body);
  });
  const [body] = bodies;
  return body ? executeSteps(toWireFormat(connection.encoding, body), onProgress) : null;
}
