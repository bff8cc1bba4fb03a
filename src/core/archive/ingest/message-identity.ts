import { decodePartBytes, decodePartByteText } from '../../mime/decode-part';
import type { LeafPart, ParsedMessage } from '../../mime/types';
import type { Ports } from '../../ports/ports';
import { convertLines, type Steps } from '../../steps';

const CONTENT_HEADER_NAMES = ['from', 'to', 'cc', 'bcc', 'date', 'subject'];

/** Converts CRLF to LF and removes trailing newlines. */
function* normalizeLines(text: string): Steps<string> {
  const lfText = yield* convertLines(text, (lines) => lines.split('\r\n').join('\n'));
  let endIndex = lfText.length;
  while (lfText[endIndex - 1] === '\n') endIndex -= 1;
  return lfText.slice(0, endIndex);
}

function hashJson({ crypto, encoding }: Ports, value: unknown): string {
  return crypto.hashSha256(encoding.encodeUtf8(JSON.stringify(value)));
}

/** Messages with different keys are different. Equal keys only make them candidates. */
export function* computeDedupKey(ports: Ports, message: ParsedMessage): Steps<string> {
  if (message.messageId !== null) {
    return ports.crypto.hashSha256(ports.encoding.encodeUtf8(message.messageId));
  }
  const headerValues = ['from', 'date', 'subject'].map((name) => message.headers.getValue(name));
  const text = yield* normalizeLines(ports.encoding.decodeLatin1(message.rawMessage));
  return hashJson(ports, [...headerValues, text.length]);
}

/** Servers and mbox writers convert the line endings of every part that is sent as lines. */
function isLineOriented({ mimeType, transferEncoding }: LeafPart): boolean {
  const isText = mimeType.startsWith('text/') || mimeType.startsWith('message/');
  return isText || (transferEncoding !== 'base64' && transferEncoding !== 'binary');
}

function* hashPart(ports: Ports, message: ParsedMessage, part: LeafPart): Steps<string> {
  const { crypto, encoding } = ports;
  if (!isLineOriented(part)) return crypto.hashSha256(decodePartBytes(message, part, encoding));
  const byteText = yield* decodePartByteText(message, part, encoding);
  return crypto.hashSha256(encoding.encodeLatin1(yield* normalizeLines(byteText)));
}

/**
 * Equal for two copies of a message that differ only in transport: trace headers, line endings,
 * boundaries or transfer encoding. Null if the body is unparsed and so cannot be compared.
 */
export function* computeContentHash(ports: Ports, message: ParsedMessage): Steps<string | null> {
  if (!message.isBodyParsed) return null;
  const partHashes: string[] = [];
  for (const part of message.leafParts) {
    yield;
    partHashes.push(yield* hashPart(ports, message, part));
  }
  const headerValues = CONTENT_HEADER_NAMES.map((name) => message.headers.getValues(name));
  return hashJson(ports, [headerValues, partHashes]);
}
