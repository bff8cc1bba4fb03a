import type { Encoding } from '../../ports/encoding';
import type { ImapConnection } from '../connection';
import { decodeMailboxName } from '../wire/mailbox-name';
import type { ImapValue } from '../wire/response';
import { readList, readString, readStringList } from '../wire/values';
import { collectData } from './collect-data';

const SPECIAL_USES = [
  'all',
  'archive',
  'drafts',
  'flagged',
  'important',
  'junk',
  'sent',
  'trash',
] as const;

export type SpecialUse = 'inbox' | (typeof SPECIAL_USES)[number];

export interface ListedMailbox {
  /** The name on the wire, with one character per byte. Commands take this. */
  path: string;
  /** The decoded name of each hierarchy level, for display. */
  nameSegments: string[];
  specialUse: SpecialUse | null;
  isSelectable: boolean;
}

/** INBOX is the only name that is case-insensitive. */
export function normalizePath(path: string): string {
  return path.toUpperCase() === 'INBOX' ? 'INBOX' : path;
}

function parseMailbox(encoding: Encoding, values: ImapValue[]): ListedMailbox {
  const attributes = readStringList(encoding, values[0]).map((name) => name.toLowerCase());
  const delimiter = readString(encoding, values[1]);
  const path = normalizePath(readString(encoding, values[2]));
  const specialUse = SPECIAL_USES.find((name) => attributes.includes(`\\${name}`)) ?? null;
  return {
    path,
    nameSegments: (delimiter.length === 1 ? path.split(delimiter) : [path])
      .filter((segment) => segment !== '')
      .map((segment) => decodeMailboxName(encoding, segment)),
    specialUse: path === 'INBOX' ? 'inbox' : specialUse,
    isSelectable: !attributes.includes('\\noselect') && !attributes.includes('\\nonexistent'),
  };
}

/** Lists every mailbox once, in the server's order. */
export async function listMailboxes(connection: ImapConnection): Promise<ListedMailbox[]> {
  const rows = await collectData(connection, { name: 'LIST', arguments: ['""', '"*"'] }, 'LIST');
  const mailboxes = rows
    .map((values) => parseMailbox(connection.encoding, values))
    .filter((mailbox) => mailbox.nameSegments.length > 0);
  return [...new Map(mailboxes.map((mailbox) => [mailbox.path, mailbox])).values()];
}

/** The path prefixes of each kind of namespace. */
export interface Namespaces {
  personalPrefixes: string[];
  /** Other users' namespaces and public ones. */
  sharedPrefixes: string[];
}

/** A server without NAMESPACE has only a personal namespace. */
export async function getNamespaces(connection: ImapConnection): Promise<Namespaces> {
  if (!connection.hasCapability('NAMESPACE')) return { personalPrefixes: [''], sharedPrefixes: [] };
  const [values = []] = await collectData(connection, { name: 'NAMESPACE' }, 'NAMESPACE');
  const readPrefixes = (value: ImapValue | undefined) =>
    readList(value).map((namespace) => readString(connection.encoding, readList(namespace)[0]));
  return {
    personalPrefixes: readPrefixes(values[0]),
    sharedPrefixes: [...readPrefixes(values[1]), ...readPrefixes(values[2])],
  };
}

/** The longest matching prefix decides. A tie counts as shared. */
export function isSharedPath(namespaces: Namespaces, path: string): boolean {
  const getMatchLength = (prefixes: string[]) =>
    Math.max(
      -1,
      ...prefixes.filter((prefix) => path.startsWith(prefix)).map(({ length }) => length),
    );
  const sharedLength = getMatchLength(namespaces.sharedPrefixes);
  return (
    path !== 'INBOX' &&
    sharedLength >= 0 &&
    sharedLength >= getMatchLength(namespaces.personalPrefixes)
  );
}
