import { MAX_MIME_DEPTH, MAX_MIME_PART_COUNT } from '../limits';
import { findLineEnd, readHeaderBlock, type HeaderBlock } from './header-block';
import {
  joinParameter,
  parseParameterizedValue,
  type ParameterizedValue,
} from './header-parameters';
import type { HeaderFields } from './header-fields';

export interface PartNode {
  headers: HeaderFields;
  contentType: ParameterizedValue;
  mimeType: string;
  /** Byte range of the content in the raw message. */
  startOffset: number;
  endOffset: number;
  /** Empty for a leaf. */
  children: PartNode[];
}

interface Range {
  startOffset: number;
  endOffset: number;
}

/**
 * Returns the range of each child in `text`, whose body starts at `bodyOffset`, and stops past
 * MAX_MIME_PART_COUNT. The last child needs no close delimiter. Delimiters after a close delimiter
 * still count, because some senders reuse one boundary for a nested multipart.
 */
function findChildRanges(text: string, bodyOffset: number, boundary: string): Range[] {
  const delimiter = `\n--${boundary}`;
  const ranges: Range[] = [];
  let openRange: Range | null = null;
  let index = text.indexOf(delimiter, bodyOffset - 1);
  while (index !== -1 && ranges.length <= MAX_MIME_PART_COUNT) {
    const lineEnd = findLineEnd(text, index + delimiter.length);
    const suffix = text.slice(index + delimiter.length, lineEnd).trim();
    // Any other suffix belongs to a longer boundary or to content.
    if (suffix === '' || suffix === '--') {
      if (openRange) {
        const endOffset = text[index - 1] === '\r' ? index - 1 : index;
        openRange.endOffset = Math.max(openRange.startOffset, endOffset);
      }
      openRange = null;
      if (suffix === '' && lineEnd + 1 < text.length) {
        openRange = { startOffset: lineEnd + 1, endOffset: text.length };
        ranges.push(openRange);
      }
    }
    index = text.indexOf(delimiter, lineEnd);
  }
  return ranges;
}

/**
 * Scans the MIME structure of `messageText` (one character per byte) without decoding content.
 * Returns null past MAX_MIME_DEPTH or MAX_MIME_PART_COUNT.
 */
export function scanPartTree(messageText: string, messageHeader: HeaderBlock): PartNode | null {
  let partCount = 0;

  // Each part is scanned as its own string, so that no search runs past the end of the part.
  function scanPart(
    text: string,
    textOffset: number,
    { headers, bodyOffset }: HeaderBlock,
    defaultType: string,
    depth: number,
  ): PartNode | null {
    const contentType = parseParameterizedValue(headers.getValue('content-type'));
    const node: PartNode = {
      headers,
      contentType,
      mimeType: contentType.token.includes('/') ? contentType.token : defaultType,
      startOffset: textOffset + bodyOffset,
      endOffset: textOffset + text.length,
      children: [],
    };
    if (!node.mimeType.startsWith('multipart/')) {
      return node;
    }

    const boundary = joinParameter(contentType, 'boundary').value.trimEnd();
    const ranges = boundary === '' ? [] : findChildRanges(text, bodyOffset, boundary);
    if (ranges.length === 0) {
      return { ...node, mimeType: 'text/plain' };
    }
    partCount += ranges.length;
    if (depth >= MAX_MIME_DEPTH || partCount > MAX_MIME_PART_COUNT) {
      return null;
    }
    const childType = node.mimeType === 'multipart/digest' ? 'message/rfc822' : 'text/plain';
    for (const { startOffset, endOffset } of ranges) {
      const childText = text.slice(startOffset, endOffset);
      const header = readHeaderBlock(childText, 0);
      const child = scanPart(childText, textOffset + startOffset, header, childType, depth + 1);
      if (!child) {
        return null;
      }
      node.children.push(child);
    }
    return node;
  }

  return scanPart(messageText, 0, messageHeader, 'text/plain', 0);
}

export function listLeafNodes(node: PartNode): PartNode[] {
  return node.children.length === 0 ? [node] : node.children.flatMap(listLeafNodes);
}
