import type { Encoding } from '../../ports/encoding';

/** A string is protocol syntax and is sent unchanged. Bytes are sent as a literal. */
export type CommandArgument = string | Uint8Array;

const MAX_QUOTED_LENGTH = 400;
const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII.test(text);
}

function quoteString(text: string): string | null {
  return text.length <= MAX_QUOTED_LENGTH && isPrintableAscii(text)
    ? `"${text.replace(/["\\]/g, '\\$&')}"`
    : null;
}

/** Encodes any text as a quoted string or a UTF-8 literal. */
export function encodeText(encoding: Encoding, text: string): CommandArgument {
  return quoteString(text) ?? encoding.encodeUtf8(text);
}

/** Encodes a mailbox path from LIST, which has one character per byte, as those same bytes. */
export function encodePath(encoding: Encoding, path: string): CommandArgument {
  return quoteString(path) ?? encoding.encodeLatin1(path);
}
