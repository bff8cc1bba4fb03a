import { addressParser } from 'postal-mime';

import type { Encoding } from '../ports/encoding';
import { convertToQWords, decodeEncodedWords, decodeRawBytes } from './header-text';
import type { Address } from './types';

const PLAIN_NAME = String.raw`[\w.'-]+(?: [\w.'-]+){0,9}`;
const PLAIN_ADDRESS = String.raw`[\w+-]+(?:\.[\w+-]+){0,9}@[\w-]+(?:\.[\w-]+){0,9}`;
/** Most values hold only plain ASCII mailboxes, and addressParser is a quarter of the parsing time. */
const PLAIN_MAILBOX = new RegExp(
  `^[ \\t]*(?:(?:"(${PLAIN_NAME})" |(${PLAIN_NAME}) )?<(${PLAIN_ADDRESS})>|(${PLAIN_ADDRESS}))$`,
);

/** One mailbox with an unquoted name, in which addressParser reads ":", ";" and "(" as syntax. */
const UNQUOTED_MAILBOX = new RegExp(String.raw`^(?!\()([^<>"@\\]+)<(${PLAIN_ADDRESS})>$`);
/** Mail converted from Outlook has Exchange's "/O=Example/OU=First Group/CN=nora" as an address. */
const EXCHANGE_ADDRESS = /\/O=.*/i;
const BRACKETED_ADDRESS = /<([^<>\s:;]+)>/;
const LEADING_ADDRESS = /^([^\s<>"@]+@[^\s<>"@]+) /;
/** Pipermail archives write "nora at example.com (Nora)". */
const OBSCURED_MAILBOX = /^([\w.+-]+) at ([\w.-]+ \(.*\))$/;
const LOCAL_ADDRESS = /^([\w.+-]+)(?: *\((.*)\))?$/;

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

/** In a list, addressParser returns the whole text of an irregular mailbox as its `name`. */
function splitAddressFromName(name: string): Address {
  const match = BRACKETED_ADDRESS.exec(name) ?? EXCHANGE_ADDRESS.exec(name);
  return match
    ? { name: name.replace(match[0], '').trim(), address: match[1] ?? match[0] }
    : { name, address: '' };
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
  const [, unquotedName, address] = UNQUOTED_MAILBOX.exec(text) ?? [];
  if (unquotedName !== undefined && address !== undefined) {
    const name = decodeEncodedWords(unquotedName, encoding).replace(/\s+/g, ' ').trim();
    return [{ name, address }];
  }
  let mailboxes = addressParser(text, { flatten: true });
  if (mailboxes.some(({ name }) => name.includes('\ufffd'))) {
    mailboxes = addressParser(convertToQWords(text, encoding), { flatten: true });
  }
  const irregularMailbox =
    mailboxes.length === 1 && !mailboxes[0]?.address ? parseIrregularMailbox(text, encoding) : null;
  // A forger can hide an address from spam filters in an encoded word, so such a name stays whole.
  const hasEncodedWord = text.includes('=?');
  return (irregularMailbox ? [irregularMailbox] : mailboxes)
    .map(({ name, address }) =>
      address || hasEncodedWord ? { name, address: address ?? '' } : splitAddressFromName(name),
    )
    .filter(({ name, address }) => name !== '' || address !== '');
}
