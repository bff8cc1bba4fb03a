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
const MAX_PREVIEW_LENGTH = 140;
const PREVIEW_CHUNK_LENGTH = 200;
const MAX_PREVIEW_SCAN_LENGTH = 20_000;

/** Newsletters pad their preheader with these so that no body text follows it in a preview. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u034f\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** A joiner is padding only next to a space. Inside a word, Persian text and emoji need it. */
const SPACING =
  /[\u200c\u200d]?[\s\0-\x1f\u2800\u3164][\s\0-\x1f\u2800\u3164\u200c\u200d]*|[\u200c\u200d]{2,}/g;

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

/** Removes invisible padding from a short `text` and collapses its whitespace to single spaces. */
export function collapseToLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SPACING, ' ');
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const splitsPair = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? maxLength - 1 : maxLength);
}

/** Returns the start of `bodyText` as one line, for a list row. */
export function createPreview(bodyText: string): string {
  const scanLength = Math.min(bodyText.length, MAX_PREVIEW_SCAN_LENGTH);
  let preview = '';
  let offset = 0;
  while (offset < scanLength && preview.length <= MAX_PREVIEW_LENGTH) {
    const chunk = bodyText.slice(offset, offset + PREVIEW_CHUNK_LENGTH);
    preview = collapseToLine(preview + chunk).trimStart();
    offset += PREVIEW_CHUNK_LENGTH;
  }
  return truncateText(preview, MAX_PREVIEW_LENGTH).trimEnd();
}
