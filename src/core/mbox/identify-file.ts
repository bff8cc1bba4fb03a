import type { ErrorCode } from '../errors/archive-error';
import { getFirstParagraph, isSeparatorAt } from './separator';

export type FileFormat =
  | { type: 'mbox' | 'eml' | 'gzip' | 'zip' | 'tar' | 'empty' }
  | { type: 'foreign'; errorCode: ErrorCode };

/** `identifyFile` needs this many leading bytes, or the whole file. */
export const HEAD_BYTES = 64 * 1024;

const CONTAINER_SIGNATURES: [pattern: RegExp, type: 'gzip' | 'zip' | 'tar'][] = [
  [/^\x1f\x8b/, 'gzip'],
  [/^PK(?:\x03\x04|\x05\x06)/, 'zip'],
  [/^[^]{257}ustar(?:\x00| {2}\x00)/, 'tar'],
];

const FOREIGN_SIGNATURES: [pattern: RegExp, errorCode: ErrorCode][] = [
  [/^EMAILARCHIVEBACKUP/, 'backupFile'],
  [/^!BDN/, 'outlookDataFile'],
  [/^\xcf\xad\x12\xfe/, 'outlookExpressFile'],
  [/^\d+ *\n[\w-]+:/, 'appleMailMessageFile'],
  [/^(?:\/\/ <!-- <mdb:mork|\x00\x0d\xbb\xa0)/, 'mailIndexFile'],
  [/^(?:BABYL OPTIONS:|\x01{4}\r?\n(?!From ))/i, 'otherMailboxFormat'],
  [/^%PDF-/, 'pdfFile'],
  [/^\{\\rtf/, 'officeFile'],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF|II\*\x00|MM\x00\*|ID3|\x00[^]{3}ftyp)/, 'mediaFile'],
  [/^(?:7z\xbc\xaf|Rar!\x1a|BZh\d|\xfd7zXZ|\x28\xb5\x2f\xfd)/, 'unsupportedContainer'],
  [/^(?:\xff\xfe|\xfe\xff|(?:[ -~]\x00){4}|(?:\x00[ -~]){4})/, 'utf16File'],
  [/^\s*<(?:!doctype html|html)/i, 'webPageFile'],
  [/^BEGIN:V(?:CARD|CALENDAR)/i, 'contactsOrCalendarFile'],
];

/** Outlook messages and legacy Office documents are both compound files. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** The prefix of a message's stream names, in UTF-16LE. */
const OUTLOOK_STREAM_PREFIX = '__substg1.0_'.replace(/./g, '$&\x00');

const MAIL_HEADER_LINE =
  /^(?:From|To|Date|Subject|Message-ID|Received|Return-Path|MIME-Version|Content-Type)[ \t]*:/im;
const FIELD = /^[\w-]+:/;
const MBOX_EXTENSION = /(?:^|[./])(?:mbox|mbx)(?:\.gz)?$/i;

/** Files in a container that hold mail in a form that cannot be imported. Others are just not mail. */
const UNREADABLE_MAIL_CODES: readonly ErrorCode[] = [
  'outlookDataFile',
  'outlookMessageFile',
  'outlookExpressFile',
  'appleMailMessageFile',
  'otherMailboxFormat',
  'backupFile',
];
const CONTAINER_EXTENSION = /\.(?:zip|gz|tgz|tar|7z|rar|bz2|xz|zst)$/i;
const MAIL_EXTENSION = /\.(?:mbox|mbx|eml)$/i;

/**
 * Identifies a file by `head`, its first bytes as one character each, after any UTF-8 byte order
 * mark and blank lines. `filePath` decides only between formats that the content allows.
 */
export function identifyFile(head: string, filePath: string): FileFormat {
  if (head.trim() === '') {
    return { type: 'empty' };
  }
  const containerType = CONTAINER_SIGNATURES.find(([pattern]) => pattern.test(head))?.[1];
  if (containerType) {
    return { type: containerType };
  }
  const errorCode = identifyForeignFile(head, filePath);
  if (errorCode) {
    return { type: 'foreign', errorCode };
  }
  if (head.startsWith('From ') && isSeparatorAt(head, 0)) {
    return { type: 'mbox' };
  }
  return identifyText(head, filePath);
}

/**
 * An mbox may start with other text: a title, or the end of a message if the file was split. An
 * .eml may contain a separator: in a pasted message, or in an attached Git patch.
 */
function identifyText(head: string, filePath: string): FileFormat {
  const containsSeparator = hasSeparator(head);
  const mayContainSeparator = containsSeparator || head.length >= HEAD_BYTES;
  if (mayContainSeparator && MBOX_EXTENSION.test(filePath)) {
    return { type: 'mbox' };
  }
  if (hasMailHeader(getFirstParagraph(head)) || (/\.eml$/i.test(filePath) && FIELD.test(head))) {
    return { type: 'eml' };
  }
  return containsSeparator ? { type: 'mbox' } : { type: 'foreign', errorCode: 'unknownFile' };
}

export function hasMailHeader(headerText: string): boolean {
  return MAIL_HEADER_LINE.test(headerText);
}

/** False for a file in a container that is empty or has nothing to do with mail. */
export function mayHoldMail(format: FileFormat, filePath: string): boolean {
  if (format.type === 'empty') {
    return false;
  }
  const isMailFormat =
    format.type === 'foreign'
      ? UNREADABLE_MAIL_CODES.includes(format.errorCode)
      : format.type === 'mbox' || format.type === 'eml';
  return isMailFormat || CONTAINER_EXTENSION.test(filePath) || MAIL_EXTENSION.test(filePath);
}

/** Identifies the formats that are zip files with a known layout. */
export function identifyZipLayout(entryPaths: readonly string[]): ErrorCode | null {
  if (entryPaths.some((path) => path.includes('com.microsoft.__Messages/'))) {
    return 'outlookMacFile';
  }
  // Office Open XML has the first entry, and OpenDocument the second.
  const isDocument = entryPaths.includes('[Content_Types].xml') || entryPaths.includes('mimetype');
  return isDocument ? 'officeFile' : null;
}

function identifyForeignFile(head: string, filePath: string): ErrorCode | undefined {
  if (head.startsWith(COMPOUND_FILE_SIGNATURE)) {
    const isMessage = /\.msg$/i.test(filePath) || head.includes(OUTLOOK_STREAM_PREFIX);
    return isMessage ? 'outlookMessageFile' : 'officeFile';
  }
  return FOREIGN_SIGNATURES.find(([pattern]) => pattern.test(head))?.[1];
}

function hasSeparator(text: string): boolean {
  for (let index = text.indexOf('From '); index !== -1; index = text.indexOf('From ', index + 1)) {
    if (isSeparatorAt(text, index)) {
      return true;
    }
  }
  return false;
}
