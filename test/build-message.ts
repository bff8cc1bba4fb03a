import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

export interface AttachmentOptions {
  filename: string;
  /** Default: application/octet-stream. */
  contentType?: string;
  content: Uint8Array | string;
}

interface InlineImageOptions {
  /** Without angle brackets, as in a cid: URL. */
  contentId: string;
  /** Default: image/png. */
  contentType?: string;
  content: Uint8Array | string;
}

/** `null` omits a header. An address is `user@example.com` or `Name <user@example.com>`. */
export interface MessageOptions {
  subject?: string | null;
  from?: string | null;
  to?: string | string[] | null;
  cc?: string | string[];
  /** A string becomes the header's value unchanged. */
  date?: Date | string | null;
  /** Angle brackets are added where missing. */
  messageId?: string | null;
  text?: string;
  html?: string;
  /** Encodes `text` and `html`. Default: 8bit, or base64 if a line is too long for it. */
  isQuotedPrintable?: boolean;
  attachments?: AttachmentOptions[];
  inlineImages?: InlineImageOptions[];
  /** Written unchanged after the standard headers. */
  headers?: Record<string, string>;
}

const CRLF = '\r\n';
const MAX_LINE_BYTES = 998;
const DEFAULT_START_MS = Date.UTC(2024, 0, 15, 9);

let messageCount = 0;

const isPrintableAscii = (text: string) => /^[ -~]*$/.test(text);

function encodeWords(text: string): string {
  if (isPrintableAscii(text)) return text;
  // RFC 2047 limits a word to 75 characters, which hold 45 bytes or any 11 code points.
  const words = Buffer.byteLength(text) <= 45 ? [text] : (text.match(/[^]{1,11}/gu) ?? []);
  return words
    .map((word) => `=?UTF-8?B?${Buffer.from(word).toString('base64')}?=`)
    .join(`${CRLF} `);
}

const quoteString = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`;

function formatAddress(address: string): string {
  const [, name, mailbox] = /^"?(.+?)"? (<[^<>]*>)$/.exec(address) ?? [];
  if (name === undefined) return address;
  if (!isPrintableAscii(name)) return `${encodeWords(name)} ${mailbox}`;
  return `${/^[\w ]+$/.test(name) ? name : quoteString(name)} ${mailbox}`;
}

function formatAddresses(addresses: string | string[] | null | undefined): string | null {
  return [addresses ?? []].flat().map(formatAddress).join(`,${CRLF} `) || null;
}

function formatHeaders(headers: Record<string, string | null>): string {
  return Object.entries(headers)
    .map(([name, value]) => (value === null ? '' : `${name}: ${value}${CRLF}`))
    .join('');
}

function buildPart(headers: Record<string, string>, body: string): string {
  return formatHeaders(headers) + CRLF + body;
}

function buildBase64Part(headers: Record<string, string>, content: Uint8Array | string): string {
  const body = Buffer.from(content).toString('base64').replace(/.{76}/g, `$&${CRLF}`);
  return buildPart({ ...headers, 'Content-Transfer-Encoding': 'base64' }, body.trimEnd() + CRLF);
}

function encodeQuotedPrintableLine(line: string): string {
  const escapeCharacter = (character: string) =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '=$&');
  // A soft line break follows at most 75 characters and never splits an escape.
  const segments = line.replace(/[^ -<>-~]| $/gu, escapeCharacter).match(/.{1,75}(?<!=|=.)/g);
  return segments?.join(`=${CRLF}`) ?? '';
}

function buildTextPart(subtype: string, text: string, isQuotedPrintable: boolean): string {
  const headers = { 'Content-Type': `text/${subtype}; charset=utf-8` };
  const lines = text.replace(/\r?\n$/, '').split(/\r?\n/);
  if (isQuotedPrintable) {
    const encodedBody = lines.map(encodeQuotedPrintableLine).join(CRLF) + CRLF;
    return buildPart({ ...headers, 'Content-Transfer-Encoding': 'quoted-printable' }, encodedBody);
  }
  const body = lines.join(CRLF) + CRLF;
  return lines.some((line) => Buffer.byteLength(line) > MAX_LINE_BYTES)
    ? buildBase64Part(headers, body)
    : buildPart({ ...headers, 'Content-Transfer-Encoding': '8bit' }, body);
}

function buildAttachmentPart(attachment: AttachmentOptions): string {
  const { filename, contentType = 'application/octet-stream', content } = attachment;
  const parameter = isPrintableAscii(filename)
    ? `filename=${quoteString(filename)}`
    : `filename*=UTF-8''${Buffer.from(filename).toString('hex').toUpperCase().replace(/../g, '%$&')}`;
  const headers = {
    'Content-Type': contentType,
    'Content-Disposition': `attachment; ${parameter}`,
  };
  // RFC 2046 forbids base64 for message/rfc822.
  return contentType === 'message/rfc822'
    ? buildPart(headers, Buffer.from(content).toString())
    : buildBase64Part(headers, content);
}

function buildInlineImagePart({ contentId, contentType, content }: InlineImageOptions): string {
  const headers = {
    'Content-Type': contentType ?? 'image/png',
    'Content-ID': `<${contentId}>`,
    'Content-Disposition': 'inline',
  };
  return buildBase64Part(headers, content);
}

function combineParts(subtype: string, parts: string[]): string {
  if (parts.length === 1) return parts.join('');
  const digest = createHash('sha1').update(parts.join('')).digest('hex');
  const boundary = `=_${digest.slice(0, 20)}`;
  const body = parts.map((part) => `--${boundary}${CRLF}${part}${CRLF}`).join('');
  const headers = { 'Content-Type': `multipart/${subtype}; boundary="${boundary}"` };
  return buildPart(headers, `${body}--${boundary}--${CRLF}`);
}

function buildBody(options: MessageOptions, defaultText: string): string {
  const { html, inlineImages = [], attachments = [], isQuotedPrintable = false } = options;
  const text = options.text ?? (html === undefined ? defaultText : undefined);
  const alternative = combineParts('alternative', [
    ...(text === undefined ? [] : [buildTextPart('plain', text, isQuotedPrintable)]),
    ...(html === undefined ? [] : [buildTextPart('html', html, isQuotedPrintable)]),
  ]);
  const related = combineParts('related', [alternative, ...inlineImages.map(buildInlineImagePart)]);
  return combineParts('mixed', [related, ...attachments.map(buildAttachmentPart)]);
}

/**
 * Builds an RFC 5322 message with CRLF line endings. The default subject, date, Message-ID and
 * text differ on each call.
 */
export function buildMessage(options: MessageOptions = {}): Uint8Array {
  messageCount += 1;
  const {
    subject = `Message ${messageCount}`,
    from = 'Alice Sender <alice@example.com>',
    to = 'Bob Recipient <bob@example.org>',
    date = new Date(DEFAULT_START_MS + messageCount * 60_000),
    messageId = `message-${messageCount}@example.com`,
  } = options;
  const header = formatHeaders({
    From: formatAddresses(from),
    To: formatAddresses(to),
    Cc: formatAddresses(options.cc),
    Subject: subject && encodeWords(subject),
    Date: date instanceof Date ? date.toUTCString().replace('GMT', '+0000') : date,
    'Message-ID': messageId && messageId.replace(/^<?(.*?)>?$/, '<$1>'),
    'MIME-Version': '1.0',
    ...options.headers,
  });
  const body = buildBody(options, `Body of message ${messageCount}.`);
  return new Uint8Array(Buffer.from(header + body));
}
