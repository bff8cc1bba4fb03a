import { decodeWords } from 'postal-mime';

import type { Encoding } from '../ports/encoding';
import { decodeCharset, isAsciiCompatible } from './charset';
import { decodeBase64 } from './transfer-encoding';

/** ESC starts an ISO-2022-JP sequence. */
const NON_ASCII_BYTE = /[\x1b\x80-\xff]/;
const ENCODED_WORD = /=\?([^?\s]+)\?([bq])\?([^?]*)\?=/gi;
const EIGHT_BIT_BYTE = /[\x80-\xff]/;
/** The content ends at the next "=?" at the latest, which keeps the search linear. */
const LENIENT_Q_WORD = /(=\?[^?\s]+\?q\?)((?:(?!=\?).){0,1000}?)\?=/gi;
const UTF7_LABEL = /utf-7/i;

const escapeByte = (byte: number) => `=${byte.toString(16).padStart(2, '0')}`;

/** Scripts leave "?" and 8-bit bytes unescaped in Q words, and decodeWords accepts neither. */
function repairQWords(value: string): string {
  return value.replace(LENIENT_Q_WORD, (_word, prefix: string, content: string) => {
    const escaped = content.replace(/[?\x80-\xff]/g, (byte) => escapeByte(byte.charCodeAt(0)));
    return `${prefix}${escaped}?=`;
  });
}

/** Decodes the bytes of a header value (one character per byte) and leaves encoded words. */
export function decodeRawBytes(value: string, encoding: Encoding, charset: string | null): string {
  const byteText = value.includes('=?') ? repairQWords(value) : value;
  if (!NON_ASCII_BYTE.test(byteText)) {
    return byteText;
  }
  // ISO-2022-JP and UTF-7 have no 8-bit bytes, so their label says nothing about such a value.
  const isCharsetUsable = isAsciiCompatible(charset) || !EIGHT_BIT_BYTE.test(byteText);
  return decodeCharset(byteText, isCharsetUsable ? charset : null, encoding);
}

/**
 * decodeWords joins a character that is split across two words only if they spell the charset
 * alike and the first has no base64 padding. Q words with a lower-case charset always qualify.
 * It also lacks UTF-7, in which Exchange writes the subjects of bounces.
 */
export function convertToQWords(value: string, encoding: Encoding): string {
  const escapeBytes = (bytes: Uint8Array) => Array.from(bytes, escapeByte).join('');
  return value.replace(ENCODED_WORD, (word, charset: string, scheme: string, content: string) => {
    if (UTF7_LABEL.test(charset)) {
      const text = decodeCharset(decodeWords(word), 'utf-7', encoding);
      return `=?utf-8?q?${escapeBytes(encoding.encodeUtf8(text))}?=`;
    }
    const qContent =
      scheme.toLowerCase() === 'q' ? content : escapeBytes(decodeBase64(content, encoding));
    return `=?${charset.toLowerCase()}?q?${qContent}?=`;
  });
}

export function decodeEncodedWords(value: string, encoding: Encoding): string {
  if (!value.includes('=?')) {
    return value;
  }
  const text = decodeWords(value);
  const needsConversion = text.includes('\ufffd') || UTF7_LABEL.test(value);
  return needsConversion ? decodeWords(convertToQWords(value, encoding)) : text;
}

/**
 * Decodes an unstructured header value (one character per byte): RFC 2047 encoded words, and raw
 * 8-bit text in `charset`, which defaults to UTF-8.
 */
export function decodeHeaderValue(
  value: string,
  encoding: Encoding,
  charset: string | null = null,
): string {
  return decodeEncodedWords(decodeRawBytes(value, encoding, charset), encoding);
}
