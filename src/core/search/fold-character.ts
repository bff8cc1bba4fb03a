const WORD_CHARACTER = /[\p{L}\p{N}\p{M}\p{Co}]/u;
/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, whose words or compounds have no spaces. */
const UNSEGMENTED_CHARACTER =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\u{20000}-\u{3ffff}]/u;
/**
 * Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and tatweel, and variation
 * selectors. The marks of other scripts are letters in their own right.
 */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f\u0670\u1dc0-\u1dff\u20d0-\u20f0\ufe00-\ufe0f]/g;

/** Lower-case letters that Unicode does not decompose, as people type them without the letter. */
const LETTER_REPLACEMENTS = new Map(
  Object.entries({
    ...{ æ: 'ae', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' },
    ...{ þ: 'th', ŧ: 't', ς: 'σ' },
  }),
);

const foldedCharacters = new Map<string, string | null>();

function computeFoldedCharacter(character: string): string | null {
  if (!WORD_CHARACTER.test(character)) {
    return null;
  }
  const letters = character.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  // Kana and Hangul are composed again, because their marks and jamo are not accents.
  return Array.from(letters, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter)
    .join('')
    .normalize('NFC');
}

/**
 * Returns one code point without its case, accents and width, which may leave any number of
 * characters. Returns null if it is not part of a word.
 */
export function foldCharacter(character: string): string | null {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = computeFoldedCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** True if `text` has a character of a script that is matched character by character. */
export function isUnsegmented(text: string): boolean {
  return UNSEGMENTED_CHARACTER.test(text);
}
