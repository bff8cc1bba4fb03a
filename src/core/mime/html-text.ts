import { SECTION_LENGTH, type Steps } from '../steps';
import { trimAsciiWhitespace } from './header-block';

/** Elements that start a new line or cell. Any other element, known or not, is inline. */
const SEPARATING_ELEMENTS = new Set(
  `address article aside blockquote body br button caption center dd details dir div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr html img input legend li main menu nav
  ol option p pre rt section select summary table td textarea th tr ul`.split(/\s+/),
);
/** Elements whose content is not rendered. They hold all the text of a valid head element. */
const UNRENDERED_ELEMENTS = ['script', 'style', 'title'];
/** Indexed by the code of the character after "<". */
const STARTS_MARKUP = Array.from({ length: 128 }, (_value, code) =>
  /[a-z/!?]/i.test(String.fromCharCode(code)),
);
const TAG_NAME = /^<\/?([a-z][\w:-]*)/i;
const ALT_ATTRIBUTE = /\salt\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]*))/i;
const MAX_TAG_NAME_LENGTH = 12;
const MIN_OPEN_VALUE_LENGTH = '<a alt="'.length;
const SPACE = 0x20;
const LOWER_CASE_BIT = 0x20;

/** Returns the lower-case name of the start or end tag at `index`, or an empty string. */
function readTagName(html: string, index: number): string {
  const match = TAG_NAME.exec(html.slice(index, index + MAX_TAG_NAME_LENGTH + '</'.length));
  return match?.[1]?.toLowerCase() ?? '';
}

/** Returns the index of the next tag or comment, or the length of `html`. In "a < b" there is none. */
function findMarkup(html: string, offset: number): number {
  let index = html.indexOf('<', offset);
  while (index !== -1 && !STARTS_MARKUP[html.charCodeAt(index + 1)]) {
    index = html.indexOf('<', index + 1);
  }
  return index === -1 ? html.length : index;
}

/** Rules out all but "<im", "<sc", "<st" and "<ti" cheaply, since this runs for every tag. */
function mayBeImageOrUnrendered(html: string, index: number): boolean {
  const first = html.charCodeAt(index + 1) | LOWER_CASE_BIT;
  const second = html.charCodeAt(index + 2) | LOWER_CASE_BIT;
  if (first === 0x73) {
    return second === 0x63 || second === 0x74;
  }
  return first === 0x74 ? second === 0x69 : first === 0x69 && second === 0x6d;
}

function readAltText(tag: string): string {
  const [, doubleQuoted, singleQuoted, unquoted] = ALT_ATTRIBUTE.exec(tag) ?? [];
  return doubleQuoted ?? singleQuoted ?? unquoted ?? '';
}

/** Returns the index of the ">" that ends the tag, skipping one inside a quoted attribute value. */
function findTagEnd(html: string, startIndex: number): number {
  const endIndex = html.indexOf('>', startIndex);
  if (endIndex - startIndex < MIN_OPEN_VALUE_LENGTH || html[endIndex - 1] === '"') {
    return endIndex;
  }
  const tag = html.slice(startIndex, endIndex);
  const valueIndex = tag.lastIndexOf('="');
  const isValueOpen =
    valueIndex !== -1 && !tag.includes('"', valueIndex + 2) && tag.split('"').length % 2 === 0;
  const closingQuoteIndex = isValueOpen ? html.indexOf('"', endIndex) : -1;
  return closingQuoteIndex === -1 ? endIndex : html.indexOf('>', closingQuoteIndex);
}

/** Returns the offset after the tag or comment at `index`. */
function skipMarkup(html: string, index: number): number {
  if (html[index + 1] === '!' && html.startsWith('<!--', index)) {
    const commentEndIndex = html.indexOf('-->', index + '<!'.length);
    return commentEndIndex === -1 ? html.length : commentEndIndex + '-->'.length;
  }
  const endIndex = findTagEnd(html, index);
  return endIndex === -1 ? html.length : endIndex + 1;
}

/** Returns the index of the end tag of the element `name`, or the length of `html`. */
function findEndTag(html: string, name: string, offset: number): number {
  let index = html.indexOf('</', offset);
  while (index !== -1 && readTagName(html, index) !== name) {
    index = html.indexOf('</', index + 1);
  }
  return index === -1 ? html.length : index;
}

/** Adjacent links and inline elements styled as blocks are laid out apart, as menus and buttons. */
function separatesWords(html: string, startIndex: number, endIndex: number): boolean {
  const name = readTagName(html, startIndex);
  return (
    SEPARATING_ELEMENTS.has(name) ||
    (name === 'a' && html.endsWith('</a>', startIndex)) ||
    html.slice(startIndex, endIndex).includes('block')
  );
}

/**
 * Returns the rendered text of `html` with its entities undecoded, and a space wherever markup
 * separates words. Only ASCII is inspected, so `html` may hold one character per byte.
 *
 * The viewer shows the alt text of an image that it has not fetched. That text comes last, so that
 * a preview does not start with "Logo".
 */
export function* stripTags(html: string): Steps<string> {
  let text = '';
  const altTexts = new Set<string>();
  let endsWithSpace = true;
  let offset = 0;
  let sectionEndIndex = SECTION_LENGTH;
  while (offset < html.length) {
    if (offset > sectionEndIndex) {
      yield;
      sectionEndIndex = offset + SECTION_LENGTH;
    }
    const markupIndex = findMarkup(html, offset);
    if (markupIndex > offset) {
      const content = trimAsciiWhitespace(html.slice(offset, markupIndex));
      if (!endsWithSpace && html.charCodeAt(offset) <= SPACE) {
        text += ' ';
        endsWithSpace = true;
      }
      if (content !== '') {
        endsWithSpace = html.charCodeAt(markupIndex - 1) <= SPACE;
        text += endsWithSpace ? `${content} ` : content;
      }
    }

    offset = skipMarkup(html, markupIndex);
    const name = mayBeImageOrUnrendered(html, markupIndex) ? readTagName(html, markupIndex) : '';
    if (name === 'img') {
      altTexts.add(readAltText(html.slice(markupIndex, offset)));
    }
    if (name !== '' && UNRENDERED_ELEMENTS.includes(name) && html[offset - 2] !== '/') {
      offset = findEndTag(html, name, offset);
    } else if (!endsWithSpace && separatesWords(html, markupIndex, offset)) {
      text += ' ';
      endsWithSpace = true;
    }
  }
  altTexts.delete('');
  return [text, ...altTexts].join(' ');
}
