import { isAscii } from '../mime/charset';
import { collapseToLine, createPreview } from '../mime/preview';
import { isUnsegmented } from './fold-character';
import {
  convertToLowerCase,
  findLiteralMatch,
  findMatches,
  type TermMatcher,
} from './term-matcher';

/** A result row shows about 40 characters of its snippet, and the match must be among them. */
const MAX_PREFIX_LENGTH = 20;
const MAX_WIDE_PREFIX_LENGTH = 8;
const PREFIX_SCAN_LENGTH = 100;
/** A long text is searched in blocks, so that the search stops at the first match. */
const BLOCK_LENGTH = 300;
const BLOCK_OVERLAP = 100;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits a short `text` into segments that alternate between matching and not matching. */
export function highlightText(text: string, matchers: readonly TermMatcher[]): TextSegment[] {
  if (matchers.length === 0) {
    return text === '' ? [] : [{ text, isMatch: false }];
  }
  const segments: TextSegment[] = [];
  let offset = 0;
  function extendTo(endIndex: number, isMatch: boolean): void {
    if (endIndex <= offset) {
      return;
    }
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += text.slice(offset, endIndex);
    } else {
      segments.push({ text: text.slice(offset, endIndex), isMatch });
    }
    offset = endIndex;
  }

  for (const { startIndex, endIndex } of findMatches(text, matchers)) {
    extendTo(startIndex, false);
    extendTo(endIndex, true);
  }
  extendTo(text.length, false);
  return segments;
}

/** A block may start or end inside a word, so a match at its edge is left to its neighbour. */
function findMatchInBlock(text: string, offset: number, matchers: readonly TermMatcher[]): number {
  const block = text.slice(offset, offset + BLOCK_LENGTH + BLOCK_OVERLAP);
  // Folding leaves ASCII as it is, so a match in such a block would have been a literal one.
  if (isAscii(block)) {
    return -1;
  }
  const match = findMatches(block, matchers).find(
    ({ startIndex }) => (offset === 0 || startIndex > 0) && startIndex <= BLOCK_LENGTH,
  );
  return match ? offset + match.startIndex : -1;
}

function findMatchIndex(text: string, matchers: readonly TermMatcher[]): number {
  // Folding is slow, so a match that needs none comes first.
  const lowerCaseText = convertToLowerCase(text);
  for (const matcher of matchers) {
    const matchIndex = findLiteralMatch(lowerCaseText, matcher);
    if (matchIndex !== -1) {
      return matchIndex;
    }
  }
  const foldedLength = isAscii(text) ? 0 : text.length;
  for (let offset = 0; offset < foldedLength; offset += BLOCK_LENGTH) {
    const matchIndex = findMatchInBlock(text, offset, matchers);
    if (matchIndex !== -1) {
      return matchIndex;
    }
  }
  return -1;
}

/** Returns the last few whole words before `matchIndex`, after an ellipsis if any are left out. */
function createSnippetPrefix(text: string, matchIndex: number): string {
  const scanIndex = Math.max(0, matchIndex - PREFIX_SCAN_LENGTH);
  const precedingText = collapseToLine(text.slice(scanIndex, matchIndex)).trimStart();
  const isWide = isUnsegmented(precedingText.slice(-MAX_WIDE_PREFIX_LENGTH));
  const maxLength = isWide ? MAX_WIDE_PREFIX_LENGTH : MAX_PREFIX_LENGTH;
  if (scanIndex === 0 && precedingText.length <= maxLength) {
    return precedingText;
  }
  const prefix = precedingText.slice(-maxLength).replace(/^[\udc00-\udfff]/, '');
  return `…${prefix.slice(prefix.indexOf(' ') + 1)}`;
}

/** Returns one line around a match in `text`, or null if it has none. */
export function createSnippet(
  text: string,
  matchers: readonly TermMatcher[],
): TextSegment[] | null {
  const matchIndex = matchers.length === 0 ? -1 : findMatchIndex(text, matchers);
  if (matchIndex === -1) {
    return null;
  }
  const line = createSnippetPrefix(text, matchIndex) + createPreview(text.slice(matchIndex));
  return highlightText(line, matchers);
}
