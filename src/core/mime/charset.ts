import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { imapDecode } from 'emailjs-utf7';

import type { Encoding } from '../ports/encoding';
import { completeSteps, convertLines, convertSections, type Steps } from '../steps';

// postal-mime's decodeWords uses the global TextDecoder, and Expo's decodes only UTF-8.
Object.assign(globalThis, { TextDecoder });

/** Labels that mail software writes and the WHATWG Encoding Standard lacks, without separators. */
const CHARSET_ALIASES = new Map([
  ['cp932', 'shift_jis'],
  ['cp936', 'gbk'],
  ['cp950', 'big5'],
  ['cp50220', 'iso-2022-jp'],
  ['cp50221', 'iso-2022-jp'],
  ['cp51932', 'euc-jp'],
  ['cp65001', 'utf-8'],
  ['eucjp', 'euc-jp'],
  ['euckr', 'euc-kr'],
  ['iso2022jp', 'iso-2022-jp'],
  ['iso2022jp1', 'iso-2022-jp'],
  ['iso2022jp2', 'iso-2022-jp'],
  ['latin9', 'iso-8859-15'],
  ['macroman', 'macintosh'],
  ['shiftjis', 'shift_jis'],
  ['tis620', 'windows-874'],
  ['unicode11utf7', 'utf-7'],
  ['utf7', 'utf-7'],
]);
const CODE_PAGE_PREFIX = /^(?:ms|win|windows)(?=\d)/;
const MAX_BOM_LENGTH = 3;
const UTF8_ENCODER = new TextEncoder();
const ENCODER_BUFFER = new Uint8Array(4096);
const ASCII_INCOMPATIBLE_CHARSETS = ['iso-2022-jp', 'utf-16be', 'utf-16le', 'utf-7'];

/** Java, PHP and iconv spell labels in their own ways, such as "8859_1", "MS949" and "win-1251". */
function findAliasedCharset(label: string): string | null {
  const name = label
    .toLowerCase()
    .replace(/^x-|[-_]/g, '')
    .replace(CODE_PAGE_PREFIX, 'cp');
  return (
    CHARSET_ALIASES.get(name) ??
    normalizeEncoding(name.replace(/^cp/, 'windows-').replace(/^(?:iso)?8859/, 'iso-8859-'))
  );
}

/** Returns the WHATWG name for `label`, "utf-7", or null if `label` is null or has no decoder. */
export function findCharset(label: string | null): string | null {
  const charset = label && (normalizeEncoding(label) ?? findAliasedCharset(label));
  return !charset || charset === 'replacement' ? null : charset;
}

function resolveCharset(label: string | null): string {
  return findCharset(label) ?? 'utf-8';
}

/** True if ASCII bytes such as "<" and "=" always stand for themselves in the charset. */
export function isAsciiCompatible(label: string | null): boolean {
  return !ASCII_INCOMPATIBLE_CHARSETS.includes(resolveCharset(label));
}

/** Hermes has a native TextEncoder, so this is faster than inspecting the characters. */
export function isAscii(text: string): boolean {
  for (let index = 0; index < text.length; index += ENCODER_BUFFER.length) {
    const block = text.slice(index, index + ENCODER_BUFFER.length);
    const { read, written } = UTF8_ENCODER.encodeInto(block, ENCODER_BUFFER);
    if (read !== block.length || written !== read) {
      return false;
    }
  }
  return true;
}

/** The library's `decode` ends a sequence at "+", which is a base64 digit. `imapDecode` does not. */
function decodeUtf7(text: string): string {
  return text.replace(/\+([A-Za-z0-9+/]*)-?/g, (_sequence, digits: string) =>
    digits === '' ? '+' : imapDecode(`&${digits}-`),
  );
}

/**
 * Decodes `byteText`, which holds one character per byte. Each sequence that is invalid in the
 * charset becomes U+FFFD.
 */
export function* decodeCharsetInSteps(
  byteText: string,
  label: string | null,
  encoding: Encoding,
): Steps<string> {
  const charset = resolveCharset(label);
  if (charset === 'utf-7') {
    return yield* convertLines(byteText, decodeUtf7);
  }
  if (!ASCII_INCOMPATIBLE_CHARSETS.includes(charset) && isAscii(byteText)) {
    return byteText;
  }
  // A byte order mark overrides the label, which big-endian "utf-16" depends on.
  const leadingBytes = encoding.encodeLatin1(byteText.slice(0, MAX_BOM_LENGTH));
  const decoder = new TextDecoder(getBOMEncoding(leadingBytes) ?? charset);
  return yield* convertSections(byteText, (section, isLast) =>
    decoder.decode(encoding.encodeLatin1(section), { stream: !isLast }),
  );
}

/** For short text, such as a header value. */
export function decodeCharset(byteText: string, label: string | null, encoding: Encoding): string {
  return completeSteps(decodeCharsetInSteps(byteText, label, encoding));
}
