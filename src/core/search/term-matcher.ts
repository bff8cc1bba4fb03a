import { isAscii } from '../mime/charset';
import { foldCharacter, isUnsegmented } from './fold-character';
import { normalizeText } from './index-text';
import type { Term } from './parse-query';

/** Skips ASCII and the commonest other characters that fold to themselves, which is for speed. */
const FOLDABLE_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7fа-ик-яぁ-ゖァ-ヺ一-鿿가-힣]/g;
/** In folded text, every character that is not ASCII belongs to a word. */
const FOLDED_WORD_CHARACTER = /[a-z0-9\x80-\uffff]/;
const FOLDED_SEPARATORS = /[^a-z0-9\x80-\uffff]+/;

interface MatchRange {
  startIndex: number;
  endIndex: number;
}

/** A term prepared for locating in displayed text what the index has matched. */
export interface TermMatcher {
  firstWord: string;
  /** Each must follow the previous one, after any separators. */
  laterWords: string[];
  isPrefix: boolean;
}

interface FoldedText {
  text: string;
  /** From `foldedIndex` on, an index in the original text is greater by `shift`. */
  shifts: { foldedIndex: number; shift: number }[];
}

/** Keeps every index, since "İ" is the only character whose lower case is longer. */
export function convertToLowerCase(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase();
}

function foldText(originalText: string): FoldedText {
  const shifts: FoldedText['shifts'] = [];
  let shift = 0;
  const lowerCaseText = convertToLowerCase(originalText);
  if (isAscii(lowerCaseText)) {
    return { text: lowerCaseText, shifts };
  }
  const text = lowerCaseText.replace(FOLDABLE_CHARACTER, (character, index: number) => {
    const folded = foldCharacter(character) ?? ' ';
    if (folded.length !== character.length) {
      const foldedIndex = index - shift + folded.length;
      shift += character.length - folded.length;
      shifts.push({ foldedIndex, shift });
    }
    return folded;
  });
  return { text, shifts };
}

function toOriginalIndex({ shifts }: FoldedText, index: number): number {
  return index + (shifts.findLast(({ foldedIndex }) => foldedIndex <= index)?.shift ?? 0);
}

export function createTermMatcher({ text, isPrefix }: Term): TermMatcher {
  const words = foldText(normalizeText(text)).text.split(FOLDED_SEPARATORS).filter(Boolean);
  const [firstWord = '', ...laterWords] = words;
  return { firstWord, laterWords, isPrefix };
}

function isWordCharacter(text: string, index: number): boolean {
  return FOLDED_WORD_CHARACTER.test(text.charAt(index));
}

function getCodePointBefore(text: string, index: number): string {
  const isSurrogatePair = (text.codePointAt(index - 2) ?? 0) > 0xffff;
  return text.slice(isSurrogatePair ? index - 2 : index - 1, index);
}

function isInsideWord(text: string, index: number): boolean {
  return (
    isWordCharacter(text, index - 1) &&
    isWordCharacter(text, index) &&
    !isUnsegmented(
      getCodePointBefore(text, index) + String.fromCodePoint(text.codePointAt(index) ?? 0),
    )
  );
}

/** Returns the end of the match whose first word is at `startIndex`, or -1 if there is none. */
function findMatchEnd(text: string, startIndex: number, matcher: TermMatcher): number {
  if (isInsideWord(text, startIndex)) {
    return -1;
  }
  let index = startIndex + matcher.firstWord.length;
  for (const word of matcher.laterWords) {
    while (index < text.length && !isWordCharacter(text, index)) {
      index++;
    }
    if (isInsideWord(text, index) || !text.startsWith(word, index)) {
      return -1;
    }
    index += word.length;
  }
  // The whole word is highlighted, since a change of style inside it would break Arabic joining.
  while (matcher.isPrefix && isInsideWord(text, index)) {
    index++;
  }
  return isInsideWord(text, index) ? -1 : index;
}

/**
 * Returns the index of the first match that needs no folding, or -1. It skips a match next to
 * punctuation that is not ASCII, which only folding tells from a letter.
 */
export function findLiteralMatch(lowerCaseText: string, matcher: TermMatcher): number {
  let index = matcher.firstWord === '' ? -1 : lowerCaseText.indexOf(matcher.firstWord);
  while (index !== -1 && findMatchEnd(lowerCaseText, index, matcher) === -1) {
    index = lowerCaseText.indexOf(matcher.firstWord, index + 1);
  }
  return index;
}

/** Returns the matches in a short `text`, ordered by their start. They may overlap. */
export function findMatches(text: string, matchers: readonly TermMatcher[]): MatchRange[] {
  const folded = foldText(text);
  const ranges: MatchRange[] = [];
  for (const matcher of matchers) {
    let index = matcher.firstWord === '' ? -1 : folded.text.indexOf(matcher.firstWord);
    while (index !== -1) {
      const endIndex = findMatchEnd(folded.text, index, matcher);
      if (endIndex !== -1) {
        ranges.push({
          startIndex: toOriginalIndex(folded, index),
          endIndex: toOriginalIndex(folded, endIndex),
        });
      }
      index = folded.text.indexOf(matcher.firstWord, Math.max(index + 1, endIndex));
    }
  }
  return ranges.sort((left, right) => left.startIndex - right.startIndex);
}
