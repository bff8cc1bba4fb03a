import { convertLines, type Steps } from '../steps';

const HEX_DIGITS = '0123456789ABCDEFabcdef';

/** Indexed by the codes of the two characters after an equals sign, as one 16-bit number. */
const REPLACEMENTS = createReplacementTable();

function createReplacementTable(): (string | undefined)[] {
  const table = new Array<string | undefined>(0x10000).fill(undefined);
  const setReplacement = (pair: string, replacement: string) => {
    table[pair.charCodeAt(0) * 256 + pair.charCodeAt(1)] = replacement;
  };
  for (const high of HEX_DIGITS) {
    for (const low of HEX_DIGITS) {
      setReplacement(high + low, String.fromCharCode(parseInt(high + low, 16)));
    }
  }
  setReplacement('\r\n', '');
  return table;
}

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
    const replacement = REPLACEMENTS[text.charCodeAt(index + 1) * 256 + text.charCodeAt(index + 2)];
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
