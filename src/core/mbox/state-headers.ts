import { MAX_HEADER_BYTES } from '../limits';
import { readHeaderBlock } from '../mime/header-block';
import { decodeHeaderValue } from '../mime/header-text';
import type { HeaderFields } from '../mime/header-fields';
import type { Encoding } from '../ports/encoding';
import { getLabelFlags, splitLabels } from './gmail-labels';

/** Holds the header of nearly every message. */
const TYPICAL_HEADER_BYTES = 16 * 1024;

/** The fields in which mail apps record a message's length and state, with their folded lines. */
const STATE_FIELD =
  /\n(?:Content-Length|Status|X-(?:Status|Mozilla-Status|Gmail-Labels|IMAP)):[^\n]*(?:\n[ \t][^\n]*){0,100}/gi;

/** From Thunderbird's nsMsgMessageFlags. */
const MOZILLA_FLAG_BITS = { '\\Seen': 0x1, '\\Answered': 0x2, '\\Flagged': 0x4 };
const MOZILLA_EXPUNGED_BIT = 0x8;
const X_STATUS_LETTERS = { '\\Answered': 'A', '\\Flagged': 'F', '\\Draft': 'T' };

function findBodyIndex(text: string): number | null {
  const lfIndex = text.indexOf('\n\n');
  const crlfIndex = (lfIndex === -1 ? text : text.slice(0, lfIndex + 1)).indexOf('\n\r\n');
  if (crlfIndex !== -1) {
    return crlfIndex + 3;
  }
  return lfIndex === -1 ? null : lfIndex + 2;
}

/** Returns `bytes` up to and including the first blank line, as one character per byte. */
export function readHeaderText(bytes: Uint8Array, encoding: Encoding): string {
  let text = encoding.decodeLatin1(bytes.subarray(0, TYPICAL_HEADER_BYTES));
  let bodyIndex = findBodyIndex(text);
  if (bodyIndex === null) {
    text = encoding.decodeLatin1(bytes.subarray(0, MAX_HEADER_BYTES));
    bodyIndex = findBodyIndex(text);
  }
  return text.slice(0, bodyIndex ?? undefined);
}

/** Parses only the fields that this module reads, since ingestion parses the whole header again. */
export function parseStateHeaders(headerText: string): HeaderFields {
  const fields = `\n${headerText}`.match(STATE_FIELD) ?? [];
  return readHeaderBlock(fields.join(''), 1).headers;
}

export function getLabels(headers: HeaderFields, encoding: Encoding): string[] {
  // An encoded word may span the commas, so decoding comes first.
  return splitLabels(decodeHeaderValue(headers.getValue('x-gmail-labels'), encoding));
}

/** Returns the IMAP flags. Fields of other apps in Takeout mail are stale, so its labels win. */
export function getFlags(headers: HeaderFields, labels: readonly string[]): string[] {
  if (headers.hasField('x-gmail-labels')) {
    return getLabelFlags(labels);
  }
  if (headers.hasField('x-mozilla-status')) {
    const status = getMozillaStatus(headers);
    return Object.entries(MOZILLA_FLAG_BITS).flatMap(([flag, bit]) => (status & bit ? flag : []));
  }
  const xStatus = headers.getValue('x-status');
  return [
    ...(headers.getValue('status').includes('R') ? ['\\Seen'] : []),
    ...Object.entries(X_STATUS_LETTERS).flatMap(([flag, letter]) =>
      xStatus.includes(letter) ? flag : [],
    ),
  ];
}

/** True for an entry of an mbox file that the app which wrote it does not show as mail. */
export function isHiddenEntry(headers: HeaderFields, headerText: string): boolean {
  // Thunderbird leaves a deleted or moved message in the file until it compacts the mailbox.
  const isExpunged =
    !headers.hasField('x-gmail-labels') && (getMozillaStatus(headers) & MOZILLA_EXPUNGED_BIT) !== 0;
  // UW-IMAP, Pine and Dovecot keep the mailbox's UID state in a pseudo-message.
  const isMetadata = headers.hasField('x-imap') && headerText.includes('FOLDER INTERNAL DATA');
  return isExpunged || isMetadata;
}

function getMozillaStatus(headers: HeaderFields): number {
  return parseInt(headers.getValue('x-mozilla-status'), 16) || 0;
}
