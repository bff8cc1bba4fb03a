import { decodeHTML } from 'entities/decode';

import { getErrorCode } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { convertSections, type Steps } from '../steps';
import { decodeCharsetInSteps, isAsciiCompatible } from './charset';
import { decodePartBytes, decodePartText, readPartContent } from './decode-part';
import { stripTags } from './html-text';
import { isAttachedMessage } from './leaf-part';
import { parseMessageInSteps } from './parse-message';
import type { LeafPart, ParsedMessage } from './types';

const UTF16_BYTE_ORDER_MARKS = ['\xff\xfe', '\xfe\xff'];
/** Each level is scanned again, so this bounds the time for a message nested in itself. */
const MAX_ATTACHED_MESSAGE_DEPTH = 10;

function decodeEntities(text: string): string {
  // Newsletters repeat these two hundreds of times, and a native replacement is much faster.
  return decodeHTML(text.replaceAll('&nbsp;', '\u00a0').replaceAll('&zwnj;', '\u200c'));
}

function* extractHtmlText(
  message: ParsedMessage,
  part: LeafPart,
  encoding: Encoding,
): Steps<string> {
  const { byteText, charset } = yield* readPartContent(message, part, encoding);
  // Markup is most of a newsletter, so the charset decoder has far less to do after stripTags.
  const text =
    isAsciiCompatible(charset) && !UTF16_BYTE_ORDER_MARKS.includes(byteText.slice(0, 2))
      ? yield* decodeCharsetInSteps(yield* stripTags(byteText), charset, encoding)
      : yield* stripTags(yield* decodeCharsetInSteps(byteText, charset, encoding));
  return yield* convertSections(text, decodeEntities, (index) => text.indexOf('&', index));
}

/** The viewer opens an attached message, so its header and attachment names are text too. */
function* extractAttachedText(
  rawMessage: Uint8Array,
  encoding: Encoding,
  depth: number,
): Steps<string> {
  let message: ParsedMessage;
  try {
    message = yield* parseMessageInSteps(rawMessage, encoding);
  } catch (error) {
    if (getErrorCode(error) === 'headersTooLarge') {
      return '';
    }
    throw error;
  }
  const { subject, from, to, cc, attachments } = message;
  return [
    subject,
    yield* extractText(message, encoding, depth),
    ...[...(from ? [from] : []), ...to, ...cc].map(({ name, address }) => `${name} ${address}`),
    ...attachments.flatMap(({ filename }) => filename ?? []),
  ].join('\n');
}

function* extractText(message: ParsedMessage, encoding: Encoding, depth: number): Steps<string> {
  const texts: string[] = [];
  for (const part of message.bodyParts) {
    if (texts.length > 0) yield;
    const extractPartText = part.mimeType === 'text/html' ? extractHtmlText : decodePartText;
    texts.push(yield* extractPartText(message, part, encoding));
  }
  for (const part of message.attachments) {
    if (depth < MAX_ATTACHED_MESSAGE_DEPTH && isAttachedMessage(part)) {
      yield;
      const rawMessage = decodePartBytes(message, part, encoding);
      texts.push(yield* extractAttachedText(rawMessage, encoding, depth + 1));
    }
  }
  return texts.join('\n').trim();
}

/**
 * Returns the text that the viewer shows: the body, then each attached message. Whitespace is not
 * normalized.
 */
export function extractBodyText(message: ParsedMessage, encoding: Encoding): Steps<string> {
  return extractText(message, encoding, 0);
}
