import { concatenateBytes } from '../bytes';
import type { Encoding } from '../ports/encoding';
import { escapeFromLines } from './from-escaping';
import { formatSeparator } from './separator';

const LF = 0x0a;
/** The separator's year has four digits. */
const MAX_SEPARATOR_TIME = Date.UTC(9999, 11, 31);

/**
 * Returns one message in mboxrd form: the separator, the escaped message and a blank line. Line
 * endings are kept. The only change that a reader cannot undo is an added final newline.
 */
export function formatMboxEntry(
  encoding: Encoding,
  rawMessage: Uint8Array,
  time: number,
): Uint8Array {
  const separator = formatSeparator(Math.min(Math.max(time, 0), MAX_SEPARATOR_TIME));
  const finalNewline = rawMessage[rawMessage.length - 1] === LF ? '' : '\n';
  return concatenateBytes([
    encoding.encodeLatin1(separator),
    escapeFromLines(rawMessage, encoding),
    encoding.encodeLatin1(`${finalNewline}\n`),
  ]);
}
