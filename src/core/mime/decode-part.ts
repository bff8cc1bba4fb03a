import type { Encoding } from '../ports/encoding';
import { completeSteps, type Steps } from '../steps';
import { decodeCharsetInSteps, findCharset } from './charset';
import { unwrapFlowedText } from './flowed-text';
import { decodeQuotedPrintable } from './quoted-printable';
import { decodeBase64, decodeUuencode } from './transfer-encoding';
import type { LeafPart, ParsedMessage } from './types';

const META_SCAN_BYTES = 2048;
const META_CHARSET = /<meta\s[^<>]*charset\s*=\s*["']?([\w.:-]+)/i;
/** 57 bytes become 76 base64 digits and a line ending of one or two bytes. */
const BASE64_SIZE_RATIO = 57 / 77.5;

type RawMessageOwner = Pick<ParsedMessage, 'rawMessage'>;

function getContent({ rawMessage }: RawMessageOwner, part: LeafPart): Uint8Array {
  return rawMessage.subarray(part.startOffset, part.endOffset);
}

/** Reverses the transfer encoding. The result may share memory with the raw message. */
export function decodePartBytes(
  message: RawMessageOwner,
  part: LeafPart,
  encoding: Encoding,
): Uint8Array {
  const content = getContent(message, part);
  switch (part.transferEncoding) {
    case 'base64':
      return decodeBase64(encoding.decodeLatin1(content), encoding);
    case 'quoted-printable':
      return encoding.encodeLatin1(
        completeSteps(decodeQuotedPrintable(encoding.decodeLatin1(content))),
      );
    case 'uuencode':
      return decodeUuencode(encoding.decodeLatin1(content)) ?? content;
    default:
      return content;
  }
}

/** Estimates the decoded size without reading the content. Exact for an unencoded part. */
export function estimateDecodedSize(part: LeafPart): number {
  const length = part.endOffset - part.startOffset;
  const hasSixBitDigits = ['base64', 'uuencode'].includes(part.transferEncoding);
  return hasSixBitDigits ? Math.round(length * BASE64_SIZE_RATIO) : length;
}

/** HTML may declare its charset in a meta element. One that is readable as ASCII is not UTF-16. */
function findMetaCharset(html: string): string | null {
  const charset = META_CHARSET.exec(html.slice(0, META_SCAN_BYTES))?.[1];
  return charset === undefined || /utf-?16|unicode/i.test(charset) ? null : charset;
}

/** Like `decodePartBytes`, with one character per byte. */
export function* decodePartByteText(
  message: RawMessageOwner,
  part: LeafPart,
  encoding: Encoding,
): Steps<string> {
  return part.transferEncoding === 'quoted-printable'
    ? yield* decodeQuotedPrintable(encoding.decodeLatin1(getContent(message, part)))
    : encoding.decodeLatin1(decodePartBytes(message, part, encoding));
}

/** Returns the content of a text part, one character per byte, and the charset to decode it with. */
export function* readPartContent(
  message: ParsedMessage,
  part: LeafPart,
  encoding: Encoding,
): Steps<{ byteText: string; charset: string | null }> {
  const byteText = yield* decodePartByteText(message, part, encoding);
  const charset =
    message.charsetOverride ??
    findCharset(part.charset) ??
    (part.mimeType === 'text/html' ? findMetaCharset(byteText) : null);
  return { byteText, charset };
}

export function* decodePartText(
  message: ParsedMessage,
  part: LeafPart,
  encoding: Encoding,
): Steps<string> {
  const { byteText, charset } = yield* readPartContent(message, part, encoding);
  const text = yield* decodeCharsetInSteps(byteText, charset, encoding);
  return part.textFormat === 'fixed'
    ? text
    : yield* unwrapFlowedText(text, part.textFormat === 'flowedDelsp');
}
