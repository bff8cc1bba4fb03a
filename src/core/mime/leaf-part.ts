import type { Encoding } from '../ports/encoding';
import { removeComments } from './header-syntax';
import { decodeParameter, joinParameter, parseParameterizedValue } from './header-parameters';
import type { PartNode } from './part-tree';
import type { LeafPart } from './types';

/** Returns a Message-ID or Content-ID without angle brackets, comments and whitespace. */
export function parseIdentifier(value: string): string | null {
  // Parentheses inside the brackets are part of the identifier.
  const text = value.startsWith('<') ? value : removeComments(value);
  const openIndex = text.indexOf('<');
  const closeIndex = text.indexOf('>', openIndex);
  const identifier = text.slice(openIndex + 1, closeIndex === -1 ? undefined : closeIndex);
  return identifier.replace(/[ \t\r<]/g, '') || null;
}

export function getDeclaredCharset({ contentType }: PartNode): string | null {
  return /[\w.:-]+/.exec(joinParameter(contentType, 'charset').value)?.[0] ?? null;
}

function getTextFormat({
  mimeType,
  contentType: { parameters },
}: PartNode): LeafPart['textFormat'] {
  if (mimeType !== 'text/plain' || parameters.get('format')?.toLowerCase() !== 'flowed') {
    return 'fixed';
  }
  return parameters.get('delsp')?.toLowerCase() === 'yes' ? 'flowedDelsp' : 'flowed';
}

function getTransferEncoding({ headers }: PartNode): string {
  const value = headers.getValue('content-transfer-encoding').toLowerCase();
  // Senders misspell these with spaces, underscores, quotes and trailing parameters.
  if (/quoted.?printable/.test(value)) {
    return 'quoted-printable';
  }
  if (/base.?64/.test(value)) {
    return 'base64';
  }
  return value.includes('uue') ? 'uuencode' : value || '7bit';
}

export function createLeafPart(
  node: PartNode,
  encoding: Encoding,
  headerCharset: string | null,
): LeafPart {
  const disposition = parseParameterizedValue(node.headers.getValue('content-disposition'));
  const filename =
    decodeParameter(disposition, 'filename', encoding, headerCharset) ||
    decodeParameter(node.contentType, 'name', encoding, headerCharset);
  return {
    mimeType: node.mimeType,
    transferEncoding: getTransferEncoding(node),
    charset: getDeclaredCharset(node),
    textFormat: getTextFormat(node),
    hasAttachmentDisposition: disposition.token === 'attachment',
    filename: filename || null,
    contentId: parseIdentifier(node.headers.getValue('content-id')),
    startOffset: node.startOffset,
    endOffset: node.endOffset,
  };
}

/** Some senders attach a message as application/octet-stream, which only its name reveals. */
export function isAttachedMessage({ mimeType, filename }: LeafPart): boolean {
  return (
    mimeType === 'message/rfc822' || mimeType === 'message/global' || /\.eml$/i.test(filename ?? '')
  );
}
