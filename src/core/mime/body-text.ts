import { decodeHTML } from 'entities/decode';

import { getErrorCode } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { decodeCharset, isAsciiCompatible } from './charset';
import { decodePartBytes, decodePartText, readPartContent } from './decode-part';
import { stripTags } from './html-text';
import { isAttachedMessage } from './leaf-part';
import { parseMessage } from './parse-message';
import type { LeafPart, ParsedMessage } from './types';

const UTF16_BYTE_ORDER_MARKS = ['\xff\xfe', '\xfe\xff'];
/** Each level is scanned again, so this bounds the time for a message nested in itself. */
const MAX_ATTACHED_MESSAGE_DEPTH = 10;

function extractHtmlText(message: ParsedMessage, part: LeafPart, encoding: Encoding): string {
  const { byteText, charset } = readPartContent(message, part, encoding);
  // Markup is most of a newsletter, so the charset decoder has far less to do after stripTags.
  const text =
    isAsciiCompatible(charset) && !UTF16_BYTE_ORDER_MARKS.includes(byteText.slice(0, 2))
      ? decodeCharset(stripTags(byteText), charset, encoding)
      : stripTags(decodeCharset(byteText, charset, encoding));
  // Newsletters repeat these two hundreds of times, and a native replacement is much faster.
  return decodeHTML(text.replaceAll('&nbsp;', '\u00a0').replaceAll('&zwnj;', '\u200c'));
}

/** The viewer opens an attached message, so its header and attachment names are text too. */
function extractAttachedText(rawMessage: Uint8Array, encoding: Encoding, depth: number): string {
  let message: ParsedMessage;
  try {
    message = parseMessage(rawMessage, encoding);
  } catch (error) {
    if (getErrorCode(error) === 'headersTooLarge') {
      return '';
    }
    throw error;
  }
  const { subject, from, to, cc, attachments } = message;
  return [
    subject,
    extractText(message, encoding, depth),
    ...[...(from ? [from] : []), ...to, ...cc].map(({ name, address }) => `${name} ${address}`),
    ...attachments.flatMap(({ filename }) => filename ?? []),
  ].join('\n');
}

function extractText(message: ParsedMessage, encoding: Encoding, depth: number): string {
  const bodyTexts = message.bodyParts.map((part) =>
    part.mimeType === 'text/html'
      ? extractHtmlText(message, part, encoding)
      : decodePartText(message, part, encoding).text,
  );
  const attachedTexts = message.attachments
    .filter((part) => depth < MAX_ATTACHED_MESSAGE_DEPTH && isAttachedMessage(part))
    .map((part) =>
      extractAttachedText(decodePartBytes(message, part, encoding), encoding, depth + 1),
    );
  return [...bodyTexts, ...attachedTexts].join('\n').trim();
}

/**
 * Returns the text that the viewer shows: the body, then each attached message. Whitespace is not
 * normalized.
 */
export function extractBodyText(message: ParsedMessage, encoding: Encoding): string {
  return extractText(message, encoding, 0);
}
