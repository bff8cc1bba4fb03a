import { ArchiveError } from '../errors/archive-error';
import { MAX_HEADER_BYTES } from '../limits';
import type { HeaderMap } from './types';

const FIELD_NAME = /^[!-9;-~]+$/;
const PARAMETER_START = /^[\w*-]+=/;
const COMMON_FIELD =
  /^(?:from|to|cc|subject|date|message-id|mime-version|received|content-[\w-]+|x-[\w-]+):/i;

export interface HeaderBlock {
  headers: HeaderMap;
  bodyOffset: number;
}

export function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index === -1 ? text.length : index;
}

function assertHeaderLength(length: number): void {
  if (length > MAX_HEADER_BYTES) {
    throw new ArchiveError(
      'headersTooLarge',
      `Header length ${length} exceeds MAX_HEADER_BYTES ${MAX_HEADER_BYTES}`,
    );
  }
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
  const headers = new Map<string, string[]>();
  let name = '';
  let value = '';
  let offset = startOffset;
  let nextCommonFieldOffset = -1;

  function addField(): void {
    if (name === '') {
      return;
    }
    const values = headers.get(name);
    if (values) {
      values.push(trimAsciiWhitespace(value));
    } else {
      headers.set(name, [trimAsciiWhitespace(value)]);
    }
  }

  function continuesField(line: string): boolean {
    if (text.slice(offset - ';\r\n'.length, offset).includes(';') && PARAMETER_START.test(line)) {
      return true;
    }
    if (offset > nextCommonFieldOffset) {
      nextCommonFieldOffset = findNextCommonField(text, offset);
    }
    return nextCommonFieldOffset !== -1;
  }

  while (offset < text.length) {
    const lineEnd = findLineEnd(text, offset);
    const line = text.slice(offset, text[lineEnd - 1] === '\r' ? lineEnd - 1 : lineEnd);
    if (line === '') {
      offset = lineEnd + 1;
      break;
    }
    if (name !== '' && (line[0] === ' ' || line[0] === '\t')) {
      value += line;
    } else {
      const colonIndex = line.indexOf(':');
      const lineName = colonIndex === -1 ? '' : line.slice(0, colonIndex).trimEnd();
      if (FIELD_NAME.test(lineName)) {
        addField();
        name = lineName.toLowerCase();
        value = line.slice(colonIndex + 1);
      } else if (continuesField(line)) {
        value += ` ${line}`;
      } else {
        break;
      }
    }
    assertHeaderLength(lineEnd - startOffset);
    offset = lineEnd + 1;
  }
  addField();
  return { headers, bodyOffset: Math.min(offset, text.length) };
}

/** `String.trim` also removes 0xA0, which is the last byte of UTF-8 characters such as "à". */
export function trimAsciiWhitespace(value: string): string {
  if (!value.includes('\xa0')) {
    return value.trim();
  }
  let startIndex = 0;
  let endIndex = value.length;
  while (startIndex < endIndex && value.charCodeAt(startIndex) <= 0x20) {
    startIndex++;
  }
  while (endIndex > startIndex && value.charCodeAt(endIndex - 1) <= 0x20) {
    endIndex--;
  }
  return value.slice(startIndex, endIndex);
}

/** Returns the first value of the field `name` (lower case), or an empty string. */
export function getHeader(headers: HeaderMap, name: string): string {
  return headers.get(name)?.[0] ?? '';
}

/** Replaces each comment (RFC 5322, section 3.2.2) with a space. */
export function removeComments(value: string): string {
  if (!value.includes('(')) {
    return value;
  }
  let result = '';
  let depth = 0;
  for (const token of value.split(/(\\.|[()])/)) {
    if (token === '(') {
      result += depth === 0 ? ' ' : '';
      depth++;
    } else if (token === ')' && depth > 0) {
      depth--;
    } else if (depth === 0) {
      result += token;
    }
  }
  return result;
}
