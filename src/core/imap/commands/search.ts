import type { ImapConnection } from '../connection';
import type { CommandArgument } from '../wire/command-arguments';
import { formatDate } from '../wire/dates';
import { createUidSets } from '../wire/uid-set';
import { readNumber } from '../wire/values';
import { collectData } from './collect-data';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Keeps a command under 1,000 bytes. */
const MAX_GMAIL_ID_COUNT = 25;

/** Returns ascending UIDs. iCloud omits the SEARCH response when nothing matches. */
async function searchUids(connection: ImapConnection, keys: CommandArgument[]): Promise<number[]> {
  const rows = await collectData(connection, { name: 'UID SEARCH', arguments: keys }, 'SEARCH');
  const uids = rows
    .flatMap((values) => values.map(readNumber))
    .filter((uid): uid is number => uid !== null && uid > 0);
  return [...new Set(uids)].sort((left, right) => left - right);
}

export function searchAllUids(connection: ImapConnection): Promise<number[]> {
  return searchUids(connection, ['ALL']);
}

export function searchDeletedUids(connection: ImapConnection): Promise<number[]> {
  return searchUids(connection, ['DELETED']);
}

/** Returns those of `uids` that are in the selected mailbox. */
export async function searchExistingUids(
  connection: ImapConnection,
  uids: readonly number[],
): Promise<number[]> {
  const foundUids: number[] = [];
  for (const uidSet of createUidSets(uids)) {
    const requestedUids = new Set(uidSet.uids);
    const result = await searchUids(connection, ['UID', uidSet.text]);
    foundUids.push(...result.filter((uid) => requestedUids.has(uid)));
  }
  return foundUids;
}

/** Returns the UIDs that have any of `gmailMessageIds`. */
export async function searchUidsByGmailMessageIds(
  connection: ImapConnection,
  gmailMessageIds: readonly string[],
): Promise<number[]> {
  if (!gmailMessageIds.every((id) => /^\d+$/.test(id))) {
    throw new RangeError('A gmailMessageId is not a number');
  }
  const foundUids: number[] = [];
  for (let offset = 0; offset < gmailMessageIds.length; offset += MAX_GMAIL_ID_COUNT) {
    const ids = gmailMessageIds.slice(offset, offset + MAX_GMAIL_ID_COUNT);
    // OR takes two keys, so it precedes every key but the last.
    const keys = ids.map((id, index) => `${index < ids.length - 1 ? 'OR ' : ''}X-GM-MSGID ${id}`);
    foundUids.push(...(await searchUids(connection, keys)));
  }
  return foundUids;
}

/**
 * Returns a superset of the messages whose Date header or INTERNALDATE is in
 * [`startTime`, `endTime`). Servers compare days in a time zone of their own, so each end has a
 * margin of one day.
 */
export function searchUidsNearTimeRange(
  connection: ImapConnection,
  startTime: number | null,
  endTime: number | null,
): Promise<number[]> {
  const formatKeys = (prefix: string) => {
    const keys: string[] = [];
    if (startTime !== null) keys.push(`${prefix}SINCE ${formatDate(startTime - DAY_MS)}`);
    // BEFORE excludes its own day.
    if (endTime !== null) keys.push(`${prefix}BEFORE ${formatDate(endTime - 1 + 2 * DAY_MS)}`);
    return `(${keys.join(' ') || 'ALL'})`;
  };
  return searchUids(connection, ['OR', formatKeys(''), formatKeys('SENT')]);
}
