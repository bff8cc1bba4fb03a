import { convertLines, type Steps } from '../steps';

const HEX_DIGITS = Array.from('0123456789ABCDEFabcdef');
/** Maps the two characters after an equals sign to the byte that they stand for, if any. */
const REPLACEMENTS = new Map(
  HEX_DIGITS.flatMap((high) =>
    HEX_DIGITS.map((low) => [high + low, String.fromCharCode(parseInt(high + low, 16))]),
  ),
).set('\r\n', '');

/**
 * Returns the offset after the soft line break that starts with the "=" at `index`, or -1. A relay
 * may have added whitespace before the line ending.
 */
function skipSoftLineBreak(text: string, index: number): number {
  let offset = index + 1;
  while (text[offset] === ' ' || text[offset] === '\t') {
    offset++;
  }
  if (text.startsWith('\r\n', offset)) return offset + 2;
  if (text[offset] === '\r' || text[offset] === '\n') return offset + 1;
  return offset === text.length ? offset : -1;
}

/** An equals sign that starts neither an escape nor a soft line break is kept, as RFC 2045 advises. */
function decodeLines(text: string): string {
  const pieces: string[] = [];
  let offset = 0;
  for (let index = text.indexOf('='); index !== -1; index = text.indexOf('=', index + 1)) {
    const replacement = REPLACEMENTS.get(text.slice(index + 1, index + 3));
    const endOffset = replacement === undefined ? skipSoftLineBreak(text, index) : index + 3;
    if (endOffset !== -1) {
      pieces.push(text.slice(offset, index), replacement ?? '');
      offset = endOffset;
    }
  }
  return pieces.join('') + text.slice(offset);
}

/** Both `byteText` and the result hold one character per byte. */
export function decodeQuotedPrintable(byteText: string): Steps<string> {
  return convertLines(byteText, decodeLines);
}
