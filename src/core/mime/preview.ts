import { truncateText } from '../truncate-text';

const MAX_PREVIEW_LENGTH = 140;
const PREVIEW_CHUNK_LENGTH = 200;
const MAX_PREVIEW_SCAN_LENGTH = 20_000;

/** Newsletters pad their preheader with these so that no body text follows it in a preview. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u034f\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/**
 * A joiner is padding only next to a space. Inside a word, Persian text and emoji need it. The
 * lookahead skips the single space between two words, since each match is slow without a JIT.
 */
const SPACING =
  /(?! [!-~])[\u200c\u200d]?[\s\0-\x1f\u2800\u3164][\s\0-\x1f\u2800\u3164\u200c\u200d]*|[\u200c\u200d]{2,}/g;

/** Removes invisible padding from a short `text` and collapses its whitespace to single spaces. */
export function collapseToLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SPACING, ' ');
}

/** Returns the start of `bodyText` as one line, for a list row. */
export function createPreview(bodyText: string): string {
  const scanLength = Math.min(bodyText.length, MAX_PREVIEW_SCAN_LENGTH);
  let preview = '';
  let offset = 0;
  while (offset < scanLength && preview.length <= MAX_PREVIEW_LENGTH) {
    const chunk = bodyText.slice(offset, offset + PREVIEW_CHUNK_LENGTH);
    preview = collapseToLine(preview + chunk).trimStart();
    offset += PREVIEW_CHUNK_LENGTH;
  }
  return truncateText(preview, MAX_PREVIEW_LENGTH).trimEnd();
}
