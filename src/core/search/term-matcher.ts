import { isAscii } from '../mime/charset';
import { foldCharacter, isUnsegmented } from './fold-character';
import { normalizeText } from './index-text';
import type { Term } from './parse-query';

/** Skips ASCII and the commonest other characters that fold to themselves, which is for speed. */
const FOLDABLE_CHARACTER = /[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7fа-ик-яぁ-ゖァ-ヺ一-鿿가-힣]/g;
const FIRST_NON_ASCII_CHARACTER = '\x80';
const FOLDED_SEPARATORS = /[^a-z0-9\x80-\uffff]+/;

interface MatchRange {
  startIndex: number;
  endIndex: number;
}

interface WordSequence {
  firstWord: string;
  /** Each must follow the previous one, after any separators. */
  laterWords: string[];
  isPrefix: boolean;
}

/** A term prepared for locating in displayed text what the index has matched. */
export interface TermMatcher extends WordSequence {
  /** The whole term in lower case, with its accents and punctuation. */
  typedText: string;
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
  const typedText = convertToLowerCase(normalizeText(text)).trim();
  const words = foldText(typedText).text.split(FOLDED_SEPARATORS).filter(Boolean);
  const [firstWord = '', ...laterWords] = words;
  return { firstWord, laterWords, isPrefix, typedText };
}

/** In folded text, every character that is not ASCII belongs to a word. */
function isWordCharacter(character: string): boolean {
  return (
    (character >= 'a' && character <= 'z') ||
    (character >= '0' && character <= '9') ||
    character >= FIRST_NON_ASCII_CHARACTER
  );
}

function getCodePointBefore(text: string, index: number): string {
  const isSurrogatePair = (text.codePointAt(index - 2) ?? 0) > 0xffff;
  return text.slice(isSurrogatePair ? index - 2 : index - 1, index);
}

function isInsideWord(text: string, index: number): boolean {
  const previous = text.charAt(index - 1);
  const next = text.charAt(index);
  if (!isWordCharacter(previous) || !isWordCharacter(next)) {
    return false;
  }
  return (
    (previous < FIRST_NON_ASCII_CHARACTER && next < FIRST_NON_ASCII_CHARACTER) ||
    !isUnsegmented(
      getCodePointBefore(text, index) + String.fromCodePoint(text.codePointAt(index) ?? 0),
    )
  );
}

/** Returns the end of the match whose first word is at `startIndex`, or -1 if there is none. */
function findMatchEnd(text: string, startIndex: number, sequence: WordSequence): number {
  if (isInsideWord(text, startIndex)) {
    return -1;
  }
  let index = startIndex + sequence.firstWord.length;
  for (const word of sequence.laterWords) {
    while (index < text.length && !isWordCharacter(text.charAt(index))) {
      index++;
    }
    if (isInsideWord(text, index) || !text.startsWith(word, index)) {
      return -1;
    }
    index += word.length;
  }
  // The whole word is highlighted, since a change of style inside it would break Arabic joining.
  while (sequence.isPrefix && isInsideWord(text, index)) {
    index++;
  }
  return isInsideWord(text, index) ? -1 : index;
}

function findWordSequence(text: string, sequence: WordSequence): number {
  let index = sequence.firstWord === '' ? -1 : text.indexOf(sequence.firstWord);
  while (index !== -1 && findMatchEnd(text, index, sequence) === -1) {
    index = text.indexOf(sequence.firstWord, index + 1);
  }
  return index;
}

/**
 * Returns the index of a match that needs no folding, or -1. One that is spelled as typed comes
 * first. It skips a match next to punctuation that is not ASCII, which only folding tells from a
 * letter.
 */
export function findLiteralMatch(lowerCaseText: string, matcher: TermMatcher): number {
  const { typedText, firstWord, isPrefix } = matcher;
  const typedSequence = { firstWord: typedText, laterWords: [], isPrefix };
  const typedIndex = findWordSequence(lowerCaseText, typedSequence);
  return typedIndex !== -1 || typedText === firstWord
    ? typedIndex
    : findWordSequence(lowerCaseText, matcher);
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
