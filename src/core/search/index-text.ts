import { isAscii } from '../mime/charset';
import type { Steps } from '../steps';
import { truncateText } from '../truncate-text';
import { foldCharacter, isUnsegmented } from './fold-character';

/** A zero-width space ends a token and can be removed again to recover the text. */
export const TOKEN_SEPARATOR = '\u200b';
/** Senders put these inside words, where the reader sees nothing. */
const INVISIBLE_CHARACTERS = ['\u00ad', '\u034f', TOKEN_SEPARATOR, '\u2060', '\ufeff'];
const HALFWIDTH_VOICING_MARKS = ['\uff9e', '\uff9f'];
const HALFWIDTH_KATAKANA = /[\uff66-\uff9f]+/g;
/** The end of Latin Extended-A, up to which the tokenizer's tables are relied on. */
const LAST_TOKENIZER_CODE_POINT = 0x17f;

/** Characters other than ASCII and the common punctuation that the tokenizer handles. */
const UNCOMMON_CHARACTERS = /[^\0-\x7f\xa0\u2000-\u205f\u20ac\u3000-\u3002\uff0c]+/g;
const BLOCK_LENGTH = 1024;
const SECTION_LENGTH = 16 * 1024;
const MAX_COMPOSED_LENGTH = 4096;

const indexForms = new Map<string, string>();

/** Returns the replacement for a non-ASCII character, or null if the tokenizer handles it. */
function computeIndexForm(character: string): string | null {
  const codePoint = character.codePointAt(0) ?? 0;
  const folded = foldCharacter(character);
  if (folded === null) {
    // The tokenizer knows Unicode 6.1 and takes any later symbol, such as an emoji, for a letter.
    const isKnown = codePoint <= LAST_TOKENIZER_CODE_POINT;
    return isKnown ? null : TOKEN_SEPARATOR + character + TOKEN_SEPARATOR;
  }
  if (isUnsegmented(folded)) {
    return TOKEN_SEPARATOR + folded + TOKEN_SEPARATOR;
  }
  const isAccentedLatin =
    codePoint <= LAST_TOKENIZER_CODE_POINT && character.normalize('NFD') !== character;
  return isAccentedLatin || (folded === character && codePoint <= 0xffff) ? null : folded;
}

function getIndexForm(character: string): string {
  let form = indexForms.get(character);
  if (form === undefined) {
    form = computeIndexForm(character) ?? character;
    indexForms.set(character, form);
  }
  return form;
}

function convertCharacters(characters: string): string {
  return Array.from(characters, getIndexForm).join('');
}

/** Cuts before a space where there is one, and never inside a surrogate pair. */
function splitText(text: string, maxLength: number): string[] {
  const blocks: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const candidate = truncateText(text.slice(offset, offset + maxLength + 1), maxLength);
    const spaceIndex = offset + candidate.length < text.length ? candidate.lastIndexOf(' ') : -1;
    const block = spaceIndex > 0 ? candidate.slice(0, spaceIndex) : candidate;
    blocks.push(block);
    offset += block.length;
  }
  return blocks;
}

/** `normalize` takes quadratic time in a run of combining marks, so it gets a block at a time. */
function composeCharacters(text: string): string {
  return splitText(text, MAX_COMPOSED_LENGTH)
    .map((block) => block.normalize('NFC'))
    .join('');
}

/** Composes characters and removes invisible ones, which does not change what the reader sees. */
export function normalizeText(text: string): string {
  let result = text;
  for (const character of INVISIBLE_CHARACTERS) {
    result = result.replaceAll(character, '');
  }
  if (HALFWIDTH_VOICING_MARKS.some((mark) => result.includes(mark))) {
    result = result.replace(HALFWIDTH_KATAKANA, (katakana) => katakana.normalize('NFKC'));
  }
  return composeCharacters(result);
}

/** Skips blocks of ASCII natively, since most mail has only a few other characters. */
function replaceWithIndexForms(text: string): string {
  return splitText(text, BLOCK_LENGTH)
    .map((block) =>
      isAscii(block) ? block : block.replace(UNCOMMON_CHARACTERS, convertCharacters),
    )
    .join('')
    .replaceAll(TOKEN_SEPARATOR.repeat(2), TOKEN_SEPARATOR);
}

function removeTokenSeparators(indexText: string): string {
  return indexText.replaceAll(TOKEN_SEPARATOR, '');
}

export interface IndexedText {
  indexText: string;
  /** The text to display, or null if `removeTokenSeparators(indexText)` recovers it. */
  originalText: string | null;
}

/**
 * Prepares message text or a query term for the unicode61 tokenizer. That folds ASCII and accented
 * Latin letters itself, so they stay as written, and most mail needs no second copy for snippets.
 */
export function convertToIndexText(text: string): IndexedText {
  if (text === '') return { indexText: '', originalText: null };
  // SQLite's string functions and FTS5's query parser stop at NUL.
  const textWithoutNul = text.replaceAll('\0', ' ');
  if (isAscii(textWithoutNul)) {
    return { indexText: textWithoutNul, originalText: null };
  }
  const normalizedText = normalizeText(textWithoutNul);
  const indexText = replaceWithIndexForms(normalizedText);
  const isRecoverable = removeTokenSeparators(indexText) === normalizedText;
  return { indexText, originalText: isRecoverable ? null : normalizedText };
}

/**
 * Like `convertToIndexText` for a body of any length. It converts a section in each step, which
 * also bounds the temporary memory.
 */
export function* convertBodyToIndexText(text: string): Steps<IndexedText> {
  if (text.length <= SECTION_LENGTH) {
    return convertToIndexText(text);
  }
  const sections: IndexedText[] = [];
  for (const section of splitText(text, SECTION_LENGTH)) {
    yield;
    sections.push(convertToIndexText(section));
  }
  const isRecoverable = sections.every(({ originalText }) => originalText === null);
  const getOriginalText = ({ indexText, originalText }: IndexedText) =>
    originalText ?? removeTokenSeparators(indexText);
  return {
    indexText: sections.map(({ indexText }) => indexText).join(''),
    originalText: isRecoverable ? null : sections.map(getOriginalText).join(''),
  };
}
