/**
 * The sender that public-inbox and Git write to declare mboxrd escaping. It tells the reader that
 * no guess about the dialect is needed, which makes export and import exact inverses.
 */
export const MBOXRD_SEPARATOR_PREFIX = 'From mboxrd@z ';

const BYTE_ORDER_MARK = '\xef\xbb\xbf';

/** The characters from the start of a line that `isSeparatorAt` needs to see. */
export const SEPARATOR_LOOKAHEAD_LENGTH = 1024;
/** The characters before a line that `isSeparatorAt` needs to see. */
export const SEPARATOR_LOOKBEHIND_LENGTH = 512;

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const TIME = String.raw`\d\d?:\d\d(?::\d\d)?`;
const ZONE = String.raw`(?: +(?:[A-Z]{2,5}|(?:GMT)?[+-]\d{4})){0,2}`;

/** asctime, with an optional zone before or after the year. */
const ASCTIME_SUFFIX = new RegExp(
  String.raw` (?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) ${MONTH} +\d\d? ${TIME}${ZONE} \d{4}${ZONE}$`,
);
/** A date in another order or language, after a sender. */
const OTHER_DATE_LINE = /^From \S+ (?=.*\b\d{4}\b).*\b\d\d?:\d\d:\d\d\b/;
const UNDATED_LINE = /^From(?: -| [^\s@]*@\S*| MAILER-DAEMON)?$/i;

/** The sender is one word, unlike in "From now until Tue Mar 14 08:30 2023". */
const ONE_SENDER_LINE = /^From \S* +(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) /;

const HEADER_FIELD_START = /^(?:>From |[!-9;-~]+:)/;
/** Two header lines, or one that continues past the lookahead. */
const HEADER_BLOCK_START = /^(?:>From |[!-9;-~]+:)[^\n]*(?:$|\n(?:[ \t]|[!-9;-~]+:))/;
/** Fields that a header has, and that a mail app's quotation of a header lacks. */
const TRANSPORT_FIELD = /^(?:Message-ID|Received|Return-Path|Delivered-To|MIME-Version):/im;
const PART_HEADER = /^\n--.*\r?\n(?:.+\r?\n)+\r?\n$/;
const MESSAGE_OR_PATCH_TYPE = /^Content-Type: *(?:message\/rfc822|text\/x-(?:patch|diff))/im;

/**
 * Returns the index of the byte order mark before the "From " at `fromIndex`, or else `fromIndex`.
 * Concatenating files that start with one leaves it before a separator.
 */
export function includeByteOrderMark(text: string, fromIndex: number): number {
  return text.endsWith(BYTE_ORDER_MARK, fromIndex) ? fromIndex - BYTE_ORDER_MARK.length : fromIndex;
}

export function removeByteOrderMark(line: string): string {
  return line.startsWith(BYTE_ORDER_MARK) ? line.slice(BYTE_ORDER_MARK.length) : line;
}

/** An attached message or Git patch may start with a separator of its own. */
function startsAttachment(text: string, index: number): boolean {
  const lookbehind = text.slice(Math.max(0, index - SEPARATOR_LOOKBEHIND_LENGTH), index);
  const partHeader = lookbehind.slice(lookbehind.lastIndexOf('\n--'));
  return (
    PART_HEADER.test(partHeader) &&
    MESSAGE_OR_PATCH_TYPE.test(partHeader) &&
    !text.startsWith(MBOXRD_SEPARATOR_PREFIX, index)
  );
}

/**
 * Many writers leave body lines that start with "From " unescaped, so such a line separates
 * messages only if its form and its neighbours agree. The less regular the line, the more must
 * follow it. `index` is that of "From " in `text`, or of a byte order mark before it.
 */
export function isSeparatorAt(text: string, index: number): boolean {
  if (index > 0 && (text[index - 1] !== '\n' || startsAttachment(text, index))) {
    return false;
  }
  const lookahead = text.slice(index, index + SEPARATOR_LOOKAHEAD_LENGTH);
  const lineLength = lookahead.indexOf('\n') + 1 || lookahead.length;
  const line = removeByteOrderMark(lookahead.slice(0, lineLength)).trimEnd();
  const followingText = lookahead.slice(lineLength);
  const followsBlankLine =
    index < 2 || text[index - 2] === '\n' || text.startsWith('\n\r', index - 3);
  if (ASCTIME_SUFFIX.test(line)) {
    return (
      HEADER_FIELD_START.test(followingText) || (followsBlankLine && ONE_SENDER_LINE.test(line))
    );
  }
  if (!HEADER_BLOCK_START.test(followingText)) {
    return false;
  }
  if (UNDATED_LINE.test(line) || OTHER_DATE_LINE.test(line)) {
    return true;
  }
  // Scripts write separators in any form. A line that ends with a colon introduces a quotation.
  return (
    followsBlankLine &&
    !line.endsWith(':') &&
    TRANSPORT_FIELD.test(getFirstParagraph(followingText))
  );
}

export function getFirstParagraph(text: string): string {
  return text.split(/\n\r?\n/, 1)[0] ?? '';
}

/** Returns the part of a separator line from its weekday on, or an empty string. */
export function findSeparatorDateText(separatorLine: string): string {
  return / ((?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),? .*)/.exec(separatorLine)?.[1] ?? '';
}

/** `time` is in milliseconds since the Unix epoch, and is written as asctime in UTC. */
export function formatSeparator(time: number): string {
  // toUTCString has the form "Tue, 07 Mar 2023 08:30:00 GMT".
  const asctime = new Date(time)
    .toUTCString()
    .replace(/^(\w+), (\d+) (\w+) (\d+) (\S+) GMT$/, '$1 $3 $2 $5 $4')
    .replace(/^(\w+ \w+) 0/, '$1  ');
  return `${MBOXRD_SEPARATOR_PREFIX}${asctime}\n`;
}
