import { decodePartBytes } from '../../mime/decode-part';
import type { LeafPart, ParsedMessage } from '../../mime/types';
import type { Ports } from '../../ports';

const CONTENT_HEADER_NAMES = ['from', 'to', 'cc', 'bcc', 'date', 'subject'];

/** Converts CRLF to LF and removes trailing newlines. */
function normalizeLines(text: string): string {
  const lfText = text.replaceAll('\r\n', '\n');
  let endIndex = lfText.length;
  while (lfText[endIndex - 1] === '\n') endIndex -= 1;
  return lfText.slice(0, endIndex);
}

function hashJson({ crypto, encoding }: Ports, value: unknown): string {
  return crypto.hashSha256(encoding.encodeUtf8(JSON.stringify(value)));
}

/** Messages with different keys are different. Equal keys only make them candidates. */
export function computeDedupKey(ports: Ports, message: ParsedMessage): string {
  if (message.messageId !== null) {
    return ports.crypto.hashSha256(ports.encoding.encodeUtf8(message.messageId));
  }
  const headerValues = ['from', 'date', 'subject'].map((name) => message.headers.getValue(name));
  const size = normalizeLines(ports.encoding.decodeLatin1(message.rawMessage)).length;
  return hashJson(ports, [...headerValues, size]);
}

/** Servers and mbox writers convert the line endings of every part that is sent as lines. */
function isLineOriented({ mimeType, transferEncoding }: LeafPart): boolean {
  const isText = mimeType.startsWith('text/') || mimeType.startsWith('message/');
  return isText || (transferEncoding !== 'base64' && transferEncoding !== 'binary');
}

function hashPart(ports: Ports, message: ParsedMessage, part: LeafPart): string {
  const { crypto, encoding } = ports;
  const bytes = decodePartBytes(message, part, encoding);
  return crypto.hashSha256(
    isLineOriented(part)
      ? encoding.encodeLatin1(normalizeLines(encoding.decodeLatin1(bytes)))
      : bytes,
  );
}

/**
 * Equal for two copies of a message that differ only in transport: trace headers, line endings,
 * boundaries or transfer encoding. Null if the body is unparsed and so cannot be compared.
 */
export function computeContentHash(ports: Ports, message: ParsedMessage): string | null {
  if (!message.isBodyParsed) return null;
  return hashJson(ports, [
    CONTENT_HEADER_NAMES.map((name) => message.headers.getValues(name)),
    message.leafParts.map((part) => hashPart(ports, message, part)),
  ]);
}
