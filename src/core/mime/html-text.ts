import { SECTION_LENGTH, type Steps } from '../steps';
import { trimAsciiWhitespace } from './header-syntax';

/** Elements that start a new line or cell. Any other element, known or not, is inline. */
const SEPARATING_ELEMENTS = new Set(
  `address article aside blockquote body br button caption center dd details dir div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr html img input legend li main menu nav
  ol option p pre rt section select summary table td textarea th tr ul`.split(/\s+/),
);
/** Elements whose content is not rendered. They hold all the text of a valid head element. */
const UNRENDERED_ELEMENTS = ['script', 'style', 'title'];
/** Indexed by the code of the character after "<". In "a < b" there is no markup. */
const STARTS_MARKUP = createAsciiTable(/[a-z/!?]/i);
/** The letters of "img" and of the unrendered elements, which rule out most others cheaply. */
const IS_SPECIAL_FIRST_LETTER = createAsciiTable(/[ist]/i);
const IS_SPECIAL_SECOND_LETTER = createAsciiTable(/[mcti]/i);
const TAG_NAME = /<\/?[a-z][\w:-]{0,12}/iy;
const ALT_ATTRIBUTE = /\salt\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]*))/i;
const MIN_OPEN_VALUE_LENGTH = '<a alt="'.length;
const SPACE = 0x20;
const EXCLAMATION_MARK = 0x21;
const SLASH = 0x2f;

function createAsciiTable(pattern: RegExp): boolean[] {
  return Array.from({ length: 128 }, (_value, code) => pattern.test(String.fromCharCode(code)));
}

/** Returns the lower-case name of the start or end tag at `index`, or an empty string. */
function readTagName(html: string, index: number): string {
  TAG_NAME.lastIndex = index;
  const nameIndex = html[index + 1] === '/' ? index + '</'.length : index + '<'.length;
  return TAG_NAME.test(html) ? html.slice(nameIndex, TAG_NAME.lastIndex).toLowerCase() : '';
}

function readAltText(tag: string): string {
  const match = ALT_ATTRIBUTE.exec(tag);
  return match?.[1] ?? match?.[2] ?? match?.[3] ?? '';
}

/** Returns the index of the ">" that ends a start tag, skipping one inside a quoted value, or -1. */
function findStartTagEnd(html: string, startIndex: number): number {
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

/** Returns the index of the ">" that ends a comment, or -1. */
function findCommentEnd(html: string, startIndex: number): number {
  const index = html.indexOf('-->', startIndex + '<!'.length);
  return index === -1 ? -1 : index + '--'.length;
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

/** Joins the text between tags, with at most one space at each joint. */
class TextBuilder {
  text = '';
  endsWithSpace = true;

  appendSpace(): void {
    this.text += ' ';
    this.endsWithSpace = true;
  }

  appendText(text: string): void {
    if (!this.endsWithSpace && text.charCodeAt(0) <= SPACE) this.appendSpace();
    const content = trimAsciiWhitespace(text);
    if (content === '') return;
    this.text += content;
    this.endsWithSpace = false;
    if (text.charCodeAt(text.length - 1) <= SPACE) this.appendSpace();
  }
}

/**
 * Returns the rendered text of `html` with its entities undecoded, and a space wherever markup
 * separates words. Only ASCII is inspected, so `html` may hold one character per byte.
 *
 * The viewer shows the alt text of an image that it has not fetched. That text comes last, so that
 * a preview does not start with "Logo".
 */
export function* stripTags(html: string): Steps<string> {
  const altTexts = new Set<string>();
  const builder = new TextBuilder();
  let offset = 0;
  let sectionEndIndex = SECTION_LENGTH;

  // This loop runs for every tag of every newsletter, so its common cases call few functions.
  let index = html.indexOf('<');
  while (index !== -1) {
    if (index > sectionEndIndex) {
      yield;
      sectionEndIndex = index + SECTION_LENGTH;
    }
    const firstCode = html.charCodeAt(index + 1);
    if (!STARTS_MARKUP[firstCode]) {
      index = html.indexOf('<', index + 1);
      continue;
    }
    if (index > offset) builder.appendText(html.slice(offset, index));

    let endIndex: number;
    let name = '';
    if (firstCode === SLASH) {
      endIndex = html.indexOf('>', index);
    } else if (firstCode === EXCLAMATION_MARK && html.startsWith('<!--', index)) {
      endIndex = findCommentEnd(html, index);
    } else {
      endIndex = findStartTagEnd(html, index);
      if (
        IS_SPECIAL_FIRST_LETTER[firstCode] &&
        IS_SPECIAL_SECOND_LETTER[html.charCodeAt(index + 2)]
      ) {
        name = readTagName(html, index);
      }
    }
    offset = endIndex === -1 ? html.length : endIndex + 1;

    if (name === 'img') {
      altTexts.add(readAltText(html.slice(index, offset)));
    }
    if (name !== '' && UNRENDERED_ELEMENTS.includes(name) && html[offset - 2] !== '/') {
      offset = findEndTag(html, name, offset);
    } else if (!builder.endsWithSpace && separatesWords(html, index, offset)) {
      builder.appendSpace();
    }
    index = html[offset] === '<' ? offset : html.indexOf('<', offset);
  }
  builder.appendText(html.slice(offset));
  altTexts.delete('');
  return [builder.text, ...altTexts].join(' ');
}
