import type { Encoding } from '../ports/encoding';
import { includeByteOrderMark } from './separator';

const FROM = 'From ';
const ESCAPE_BYTE = '>'.charCodeAt(0);

/**
 * Returns the offset of each line that matches /^>*From /, without a search by expression. A byte
 * order mark may precede "From ", because the reader accepts one before a separator.
 */
function findFromLines(bytes: Uint8Array, encoding: Encoding): number[] {
  const text = encoding.decodeLatin1(bytes);
  const lineOffsets: number[] = [];
  for (let index = text.indexOf(FROM); index !== -1; index = text.indexOf(FROM, index + 1)) {
    let lineOffset = includeByteOrderMark(text, index);
    while (text[lineOffset - 1] === '>') {
      lineOffset--;
    }
    if (lineOffset === 0 || text[lineOffset - 1] === '\n') {
      lineOffsets.push(lineOffset);
    }
  }
  return lineOffsets;
}

/** Adds one ">" to each line that matches /^>*From /. The result may be `bytes` itself. */
export function escapeFromLines(bytes: Uint8Array, encoding: Encoding): Uint8Array {
  const lineOffsets = findFromLines(bytes, encoding);
  if (lineOffsets.length === 0) {
    return bytes;
  }
  const result = new Uint8Array(bytes.length + lineOffsets.length);
  result.set(bytes.subarray(0, lineOffsets[0]));
  lineOffsets.forEach((offset, addedCount) => {
    result[offset + addedCount] = ESCAPE_BYTE;
    result.set(bytes.subarray(offset, lineOffsets[addedCount + 1]), offset + addedCount + 1);
  });
  return result;
}

/** Removes one ">" from each line that matches /^>+From /. */
export function unescapeFromLines(bytes: Uint8Array, encoding: Encoding): Uint8Array {
  const lineOffsets = findFromLines(bytes, encoding).filter(
    (offset) => bytes[offset] === ESCAPE_BYTE,
  );
  const result = new Uint8Array(bytes);
  lineOffsets.forEach((offset, removedCount) => {
    result.copyWithin(offset - removedCount, offset + 1, lineOffsets[removedCount + 1]);
  });
  return result.subarray(0, bytes.length - lineOffsets.length);
}
