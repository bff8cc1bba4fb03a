import { nodeEncoding } from '../dev/node/encoding';
import { parseMessage } from '../src/core/mime/parse-message';

/** Parses `byteText`, in which each character is one byte. */
export function parseText(byteText: string, charsetOverride?: string) {
  return parseMessage(nodeEncoding.encodeLatin1(byteText), nodeEncoding, charsetOverride);
}

export function toUtf8ByteText(text: string) {
  return nodeEncoding.decodeLatin1(nodeEncoding.encodeUtf8(text));
}

export function buildMultipartText(subtype: string, parts: string[], boundary = subtype) {
  const body = parts.map((part) => `--${boundary}\n${part}\n`).join('');
  return `Content-Type: multipart/${subtype}; boundary="${boundary}"\n\n${body}--${boundary}--\n`;
}
