import { addressParser, decodeWords } from 'postal-mime';

import type { Encoding } from '../ports/encoding';
import { decodeCharset } from './charset';
import { decodeBase64 } from './transfer-encoding';
import type { Address } from './types';

/** ESC starts an ISO-2022-JP sequence. */
const NON_ASCII_BYTE = /[\x1b\x80-\xff]/;
const ENCODED_WORD = /=\?([^?\s]+)\?([bq])\?([^?]*)\?=/gi;
const UTF7_LABEL = /utf-7/i;
const PLAIN_NAME = String.raw`[\w.'-]+(?: [\w.'-]+){0,9}`;
const PLAIN_ADDRESS = String.raw`[\w+-]+(?:\.[\w+-]+){0,9}@[\w-]+(?:\.[\w-]+){0,9}`;
/** Most values hold only plain ASCII mailboxes, and addressParser is a quarter of the parsing time. */
const PLAIN_MAILBOX = new RegExp(
  `^[ \\t]*(?:(?:"(${PLAIN_NAME})" |(${PLAIN_NAME}) )?<(${PLAIN_ADDRESS})>|(${PLAIN_ADDRESS}))$`,
);

const BRACKETED_ADDRESS = /<([^<>\s:;]+)>/;
const LEADING_ADDRESS = /^([^\s<>"@]+@[^\s<>"@]+) /;
/** Pipermail archives write "nora at example.com (Nora)". */
const OBSCURED_MAILBOX = /^([\w.+-]+) at ([\w.-]+ \(.*\))$/;
const LOCAL_ADDRESS = /^([\w.+-]+)(?: *\((.*)\))?$/;

/** Decodes the bytes of a header value (one character per byte) and leaves encoded words. */
function decodeRawBytes(value: string, encoding: Encoding, charset: string | null): string {
  return NON_ASCII_BYTE.test(value) ? decodeCharset(value, charset, encoding) : value;
}

/**
 * decodeWords joins a character that is split across two words only if they spell the charset
 * alike and the first has no base64 padding. Q words with a lower-case charset always qualify.
 * It also lacks UTF-7, in which Exchange writes the subjects of bounces.
 */
function convertToQWords(value: string, encoding: Encoding): string {
  const escapeBytes = (bytes: Uint8Array) =>
    Array.from(bytes, (byte) => `=${byte.toString(16).padStart(2, '0')}`).join('');
  return value.replace(ENCODED_WORD, (word, charset: string, scheme: string, content: string) => {
    if (UTF7_LABEL.test(charset)) {
      const text = decodeCharset(decodeWords(word), 'utf-7', encoding);
      return `=?utf-8?q?${escapeBytes(encoding.encodeUtf8(text))}?=`;
    }
    const qContent =
      scheme.toLowerCase() === 'q' ? content : escapeBytes(decodeBase64(content, encoding));
    return `=?${charset.toLowerCase()}?q?${qContent}?=`;
  });
}

function decodeEncodedWords(value: string, encoding: Encoding): string {
  if (!value.includes('=?')) {
    return value;
  }
  const text = decodeWords(value);
  const needsConversion = text.includes('\ufffd') || UTF7_LABEL.test(value);
  return needsConversion ? decodeWords(convertToQWords(value, encoding)) : text;
}

/**
 * Decodes an unstructured header value (one character per byte): RFC 2047 encoded words, and raw
 * 8-bit text in `charset`, which defaults to UTF-8.
 */
export function decodeHeaderValue(
  value: string,
  encoding: Encoding,
  charset: string | null = null,
): string {
  return decodeEncodedWords(decodeRawBytes(value, encoding, charset), encoding);
}

/**
 * addressParser returns no address for a mailbox that mail could not safely be sent to: one with no
 * domain, as from cron and in bounces, or with a second address or stray text beside its own.
 */
function parseIrregularMailbox(text: string, encoding: Encoding): Address | null {
  const [, localAddress, comment] = LOCAL_ADDRESS.exec(text) ?? [];
  const address = localAddress ?? (BRACKETED_ADDRESS.exec(text) ?? LEADING_ADDRESS.exec(text))?.[1];
  if (address === undefined) {
    return null;
  }
  const name = comment ?? text.replace(BRACKETED_ADDRESS, '').replaceAll('"', '');
  return { name: decodeEncodedWords(name.trim(), encoding), address };
}

function parsePlainMailbox(text: string): Address | null {
  const match = PLAIN_MAILBOX.exec(text);
  return match && { name: match[1] ?? match[2] ?? '', address: match[3] ?? match[4] ?? '' };
}

/** Returns the mailboxes of an address header, with the members of each group in its place. */
export function parseAddresses(
  value: string,
  encoding: Encoding,
  charset: string | null,
): Address[] {
  if (value === '') {
    return [];
  }
  const plainMailboxes = value.split(',').map(parsePlainMailbox);
  if (plainMailboxes.every((mailbox) => mailbox !== null)) {
    return plainMailboxes;
  }
  const text = decodeRawBytes(value, encoding, charset).replace(OBSCURED_MAILBOX, '$1@$2');
  let mailboxes = addressParser(text, { flatten: true });
  if (mailboxes.some(({ name }) => name.includes('\ufffd'))) {
    mailboxes = addressParser(convertToQWords(text, encoding), { flatten: true });
  }
  const irregularMailbox =
    mailboxes.length === 1 && !mailboxes[0]?.address ? parseIrregularMailbox(text, encoding) : null;
  return (irregularMailbox ? [irregularMailbox] : mailboxes)
    .map(({ name, address }) => ({ name, address: address ?? '' }))
    .filter(({ name, address }) => name !== '' || address !== '');
}
