import { getErrorCode } from '../errors/archive-error';
import type { Encoding } from '../ports/encoding';
import { completeSteps, type Steps } from '../steps';
import { parseAddresses } from './addresses';
import { decodePartByteText } from './decode-part';
import { findLineEnd, readHeaderBlock, type HeaderBlock } from './header-block';
import { decodeHeaderValue } from './header-text';
import { createLeafPart, getDeclaredCharset, parseIdentifier } from './leaf-part';
import { parseMailDate } from './mail-date';
import { assignPartRoles } from './part-roles';
import { listLeafNodes, scanPartTree, type PartNode } from './part-tree';
import type { HeaderFields } from './header-fields';
import type { LeafPart, ParsedMessage } from './types';

const UTF8_BOM = '\xef\xbb\xbf';
const MAX_PREFIX_LENGTH = 1000;
/** Blank lines before a field, and an mbox separator that is not an obsolete "From :" field. */
const MESSAGE_PREFIX = /^(?:[\r\n]+(?=From |[\w-]+:))?(?:>?From (?! *:).*\r?\n)?/;

/** Returns one character per byte, so that an index in the text is an offset in `rawMessage`. */
function readMessageText(rawMessage: Uint8Array, encoding: Encoding): string {
  const text = encoding.decodeLatin1(rawMessage);
  // Classic Mac OS ends lines with CR alone.
  return findLineEnd(text, 0) >= text.length - 1 && !text.endsWith('\r\n')
    ? text.replaceAll('\r', '\n')
    : text;
}

function findHeaderOffset(text: string): number {
  const bomLength = text.startsWith(UTF8_BOM) ? UTF8_BOM.length : 0;
  const prefix = MESSAGE_PREFIX.exec(text.slice(bomLength, MAX_PREFIX_LENGTH));
  return bomLength + (prefix?.[0].length ?? 0);
}

/** Returns null past a structure limit, which includes a part's header over MAX_HEADER_BYTES. */
function scanBody(text: string, header: HeaderBlock): PartNode | null {
  try {
    return scanPartTree(text, header);
  } catch (error) {
    if (getErrorCode(error) === 'headersTooLarge') {
      return null;
    }
    throw error;
  }
}

function createUnparsedLeaf(startOffset: number, endOffset: number): LeafPart {
  return {
    mimeType: 'application/octet-stream',
    transferEncoding: 'binary',
    charset: null,
    textFormat: 'fixed',
    hasAttachmentDisposition: false,
    filename: null,
    contentId: null,
    startOffset,
    endOffset,
  };
}

/**
 * Returns the charset of raw 8-bit headers: the body's, or null for UTF-8 (RFC 6532). A multipart
 * declares none, so it takes that of a text part. Labels that say nothing about the header do not
 * count: US-ASCII, UTF-16, and on a child part ISO-8859-1, which mailers write by default.
 */
function findHeaderCharset(root: PartNode, leafNodes: PartNode[]): string | null {
  const ignoredLabel = root.children.length === 0 ? /ascii|utf-?16/i : /ascii|utf-?16|8859-1$/i;
  return (
    [root, ...leafNodes.filter((node) => node.mimeType.startsWith('text/'))]
      .map(getDeclaredCharset)
      .find((label) => label !== null && !ignoredLabel.test(label)) ?? null
  );
}

/** Each relay prepends its Received field, so the first readable one is the newest. */
function findDate(headers: HeaderFields, encoding: Encoding): number | null {
  const parseReceivedDate = (value: string) =>
    parseMailDate(value.slice(value.lastIndexOf(';') + 1));
  return (
    parseMailDate(decodeHeaderValue(headers.getValue('date'), encoding)) ??
    headers
      .getValues('received')
      .map(parseReceivedDate)
      .find((date) => date !== null) ??
    null
  );
}

/**
 * Parses the headers and locates the parts of `rawMessage`. Throws `headersTooLarge` past
 * MAX_HEADER_BYTES; any other input yields a result.
 */
export function* parseMessageInSteps(
  rawMessage: Uint8Array,
  encoding: Encoding,
  charsetOverride: string | null = null,
): Steps<ParsedMessage> {
  const text = readMessageText(rawMessage, encoding);
  const header = readHeaderBlock(text, findHeaderOffset(text));
  const { headers } = header;
  const root = scanBody(text, header);
  const leafNodes = root ? listLeafNodes(root) : [];
  const charset = charsetOverride ?? (root && findHeaderCharset(root, leafNodes));

  const leafParts = new Map(
    leafNodes.map((node) => [node, createLeafPart(node, encoding, charset)]),
  );
  const readContent = (part: LeafPart) => decodePartByteText({ rawMessage }, part, encoding);
  const roles = root && (yield* assignPartRoles(root, leafParts, readContent));
  const readAddresses = (name: string) =>
    headers.getValues(name).flatMap((value) => parseAddresses(value, encoding, charset));
  const senders = readAddresses('from');
  const subject = decodeHeaderValue(headers.getValue('subject'), encoding, charset);

  return {
    rawMessage,
    charsetOverride,
    headers,
    messageId: parseIdentifier(headers.getValue('message-id')),
    subject: subject.replace(/[\s\0]+/g, ' ').trim(),
    from: senders.find(({ address }) => address !== '') ?? senders[0] ?? null,
    to: readAddresses('to'),
    cc: readAddresses('cc'),
    bcc: readAddresses('bcc'),
    date: findDate(headers, encoding),
    isBodyParsed: root !== null,
    leafParts: root
      ? [...leafParts.values()]
      : [createUnparsedLeaf(header.bodyOffset, rawMessage.length)],
    bodyParts: roles?.bodyParts ?? [],
    attachments: roles?.attachments ?? [],
  };
}

export function parseMessage(
  rawMessage: Uint8Array,
  encoding: Encoding,
  charsetOverride: string | null = null,
): ParsedMessage {
  return completeSteps(parseMessageInSteps(rawMessage, encoding, charsetOverride));
}
