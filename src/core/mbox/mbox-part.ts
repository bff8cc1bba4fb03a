import { MAX_MESSAGE_BYTES } from '../limits';
import { parseMailDate } from '../mime/mail-date';
import type { HeaderFields } from '../mime/header-fields';
import type { Encoding } from '../ports/encoding';
import { unescapeFromLines } from './from-escaping';
import { hasMailHeader } from './identify-file';
import type { MailItem } from './mail-item';
import type { Segment } from './segment-splitter';
import { findSeparatorDateText, MBOXRD_SEPARATOR_PREFIX, removeByteOrderMark } from './separator';
import {
  getFlags,
  getLabels,
  isHiddenEntry,
  parseStateHeaders,
  readHeaderText,
} from './state-headers';

/** A segment with its separator and header read. */
export interface MboxPart extends Omit<Segment, 'pieces'> {
  /** Includes the separator. Empty if `isTooLarge`. */
  bytes: Uint8Array;
  isTooLarge: boolean;
  separatorLine: string;
  /** The index in `bytes` of the first header field. */
  messageIndex: number;
  headerText: string;
  headers: HeaderFields;
  /** Where Content-Length says that the body ends in the stream. */
  declaredEndOffset: number | null;
}

const LF = 0x0a;
const CR = 0x0d;

/** ImportExportTools NG can write an escaped second separator as the first line. */
const SECOND_SEPARATOR = /^>From [^\n]*\n/;
const LEADING_FIELDS = /^[!-9;-~]+:[^\n]*(?:$|\n(?:[ \t\r\n]|[!-9;-~]+:|$))/;

export function parsePart(
  { startOffset, endOffset, hasSeparator, mayHaveEscapedLines }: Segment,
  bytes: Uint8Array | null,
  encoding: Encoding,
): MboxPart {
  const leadingText = bytes ? readHeaderText(bytes, encoding) : '';
  const separatorLength = hasSeparator ? leadingText.indexOf('\n') + 1 : 0;
  const separatorLine = removeByteOrderMark(leadingText.slice(0, separatorLength));
  const isMboxrd = separatorLine.startsWith(MBOXRD_SEPARATOR_PREFIX);
  const followingText = leadingText.slice(separatorLength);
  const headerText = isMboxrd ? followingText : followingText.replace(SECOND_SEPARATOR, '');
  const headers = parseStateHeaders(headerText);
  const contentLength = isMboxrd ? null : getContentLength(headers);
  return {
    startOffset,
    endOffset,
    hasSeparator,
    mayHaveEscapedLines,
    bytes: bytes ?? new Uint8Array(0),
    isTooLarge: bytes === null,
    separatorLine,
    messageIndex: leadingText.length - headerText.length,
    headerText,
    headers,
    declaredEndOffset:
      contentLength === null ? null : startOffset + leadingText.length + contentLength,
  };
}

function getContentLength(headers: HeaderFields): number | null {
  const value = headers.getValue('content-length');
  return /^\d+$/.test(value) && Number(value) <= MAX_MESSAGE_BYTES ? Number(value) : null;
}

/** True if nothing but one line terminator is between `offset` and the end of `part`. */
export function isEndOfPart({ bytes, endOffset }: MboxPart, offset: number): boolean {
  const gapLength = endOffset - offset;
  return gapLength === 0 || gapLength === getTerminatorLength(bytes, bytes.length);
}

function getTerminatorLength(bytes: Uint8Array, endIndex: number): number {
  if (bytes[endIndex - 1] !== LF) {
    return 0;
  }
  return bytes[endIndex - 2] === CR ? 2 : 1;
}

/** Returns the message without the separator, the blank line after it and the escaping. */
function extractRawMessage(part: MboxPart, encoding: Encoding): Uint8Array {
  const { bytes, declaredEndOffset } = part;
  const lastLineIndex = bytes.length - getTerminatorLength(bytes, bytes.length);
  const endsWithBlankLine = bytes[lastLineIndex - 1] === LF;
  const message = bytes.subarray(part.messageIndex, endsWithBlankLine ? lastLineIndex : undefined);
  // A writer that delimits with Content-Length (mboxcl2) has no need to escape.
  const isLengthDelimited = declaredEndOffset !== null && isEndOfPart(part, declaredEndOffset);
  return part.mayHaveEscapedLines && !isLengthDelimited
    ? unescapeFromLines(message, encoding)
    : message;
}

/** Returns null for a part that is neither mail nor a failure. */
export function convertPart(part: MboxPart, position: string, encoding: Encoding): MailItem | null {
  const { separatorLine, headerText, headers } = part;
  if (part.isTooLarge) {
    return { type: 'failure', errorCode: 'messageTooLarge', position };
  }
  // An export holds whatever the archive held, including messages that look malformed or hidden.
  if (!separatorLine.startsWith(MBOXRD_SEPARATOR_PREFIX)) {
    if (!hasMailHeader(headerText) && !(part.hasSeparator && LEADING_FIELDS.test(headerText))) {
      return { type: 'failure', errorCode: 'malformedPart', position };
    }
    if (isHiddenEntry(headers, headerText)) {
      return null;
    }
  }
  const labels = getLabels(headers, encoding);
  return {
    type: 'message',
    rawMessage: extractRawMessage(part, encoding),
    internalDate: parseMailDate(findSeparatorDateText(separatorLine)),
    flags: getFlags(headers, labels),
    labels,
    position,
  };
}
