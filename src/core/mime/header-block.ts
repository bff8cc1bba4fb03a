import { ArchiveError } from '../errors/archive-error';
import { MAX_HEADER_BYTES } from '../limits';
import { HeaderFields } from './header-fields';

const BLANK_LINES = ['\n', '\r\n', '\r'];
const FIELD_NAME = /^[!-9;-~]+$/;
const PARAMETER_START = /^[\w*-]+=/;
const COMMON_FIELD =
  /^(?:from|to|cc|subject|date|message-id|mime-version|received|content-[\w-]+|x-[\w-]+):/i;

export interface HeaderBlock {
  headers: HeaderFields;
  bodyOffset: number;
}

export function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index === -1 ? text.length : index;
}

/** Returns the offset of the next common field in the same paragraph, or -1. */
function findNextCommonField(text: string, startOffset: number): number {
  const endOffset = Math.min(text.length, MAX_HEADER_BYTES);
  for (let offset = startOffset; offset < endOffset;) {
    const lineEnd = findLineEnd(text, offset);
    const line = text.slice(offset, lineEnd);
    if (line === '' || line === '\r' || line.startsWith('--')) {
      break;
    }
    if (COMMON_FIELD.test(line)) {
      return offset;
    }
    offset = lineEnd + 1;
  }
  return -1;
}

/**
 * Reads the header fields of `text` (one character per byte) from `startOffset`.
 *
 * A line that is neither a field nor indented has one of two causes. If more fields follow it, or
 * the previous line ends inside a parameter list, the sender folded a field without indenting it.
 * Otherwise the blank line is missing, and the body starts there.
 */
export function readHeaderBlock(text: string, startOffset: number): HeaderBlock {
  const names: string[] = [];
  const fieldOffsets: number[] = [];
  let nextCommonFieldOffset = -1;

  function continuesField(line: string, offset: number): boolean {
    if (text.slice(offset - ';\r\n'.length, offset).includes(';') && PARAMETER_START.test(line)) {
      return true;
    }
    if (offset > nextCommonFieldOffset) {
      nextCommonFieldOffset = findNextCommonField(text, offset);
    }
    return nextCommonFieldOffset !== -1;
  }

  let offset = startOffset;
  let blankLineLength = 0;
  while (offset < text.length) {
    const nextOffset = text.indexOf('\n', offset) + 1 || text.length;
    const firstCharacter = text[offset];
    if ((firstCharacter !== ' ' && firstCharacter !== '\t') || names.length === 0) {
      const line = text.slice(offset, nextOffset);
      const colonIndex = line.indexOf(':');
      const name = colonIndex === -1 ? '' : line.slice(0, colonIndex).trimEnd();
      if (FIELD_NAME.test(name)) {
        names.push(name.toLowerCase());
        fieldOffsets.push(offset);
      } else if (BLANK_LINES.includes(line)) {
        blankLineLength = line.length;
        break;
      } else if (!continuesField(line, offset)) {
        break;
      }
    }
    offset = nextOffset;
    if (offset - startOffset > MAX_HEADER_BYTES) {
      throw new ArchiveError(
        'headersTooLarge',
        `Header length ${offset - startOffset} exceeds MAX_HEADER_BYTES ${MAX_HEADER_BYTES}`,
      );
    }
  }
  return {
    headers: new HeaderFields(text.slice(0, offset), names, fieldOffsets),
    bodyOffset: Math.min(offset + blankLineLength, text.length),
  };
}
