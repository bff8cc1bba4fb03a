import type { ImapConnection } from '../connection';
import { parseDateTime } from '../wire/dates';
import { decodeMailboxName } from '../wire/mailbox-name';
import type { ImapValue, Literal } from '../wire/response';
import { createUidSets } from '../wire/uid-set';
import { readAttributes, readNumber, readString, readStringList } from '../wire/values';

type FetchAttributes = ReadonlyMap<string, ImapValue>;

export interface MessageMetadata {
  uid: number;
  /** Exchange reports an estimate. */
  sizeBytes: number;
  flags: string[];
  /** Milliseconds since the Unix epoch. */
  internalDate: number | null;
  /** A 64-bit number, which does not fit in a double. Null on other servers than Gmail. */
  gmailMessageId: string | null;
  /** Decoded. System labels start with a backslash. May omit the selected mailbox's label. */
  gmailLabels: string[];
}

export function isGmail(connection: ImapConnection): boolean {
  return connection.hasCapability('X-GM-EXT-1');
}

/**
 * Pipelines one UID FETCH per UID set, and rejects only once all have finished. Responses are
 * matched by their UID item, so unsolicited ones and those for other UIDs are ignored.
 */
async function fetchItems(
  connection: ImapConnection,
  uids: readonly number[],
  items: string,
  claimAttributes: (uid: number, attributes: FetchAttributes) => boolean,
): Promise<void> {
  const results = createUidSets(uids).map((uidSet) => {
    const requestedUids = new Set(uidSet.uids);
    return connection.execute({
      name: 'UID FETCH',
      arguments: [uidSet.text, `(UID ${items})`],
      claimResponse(response) {
        if (response.type !== 'data' || response.name !== 'FETCH') return false;
        const attributes = readAttributes(response.values[0]);
        const uid = readNumber(attributes.get('UID'));
        return uid !== null && requestedUids.has(uid) && claimAttributes(uid, attributes);
      },
    });
  });
  await Promise.allSettled(results);
  await Promise.all(results);
}

/** Calls `onMetadata` as responses arrive, so those before a failure are not lost. */
export function fetchMetadata(
  connection: ImapConnection,
  uids: readonly number[],
  onMetadata: (metadata: MessageMetadata) => void,
): Promise<void> {
  const { encoding } = connection;
  const gmailItems = isGmail(connection) ? ' X-GM-MSGID X-GM-LABELS' : '';
  const items = `RFC822.SIZE FLAGS INTERNALDATE${gmailItems}`;
  return fetchItems(connection, uids, items, (uid, attributes) => {
    if (!attributes.has('RFC822.SIZE')) return false;
    const gmailMessageId = attributes.get('X-GM-MSGID');
    onMetadata({
      uid,
      sizeBytes: readNumber(attributes.get('RFC822.SIZE')) ?? 0,
      flags: readStringList(encoding, attributes.get('FLAGS')),
      internalDate: parseDateTime(readString(encoding, attributes.get('INTERNALDATE'))),
      gmailMessageId: typeof gmailMessageId === 'string' ? gmailMessageId : null,
      gmailLabels: readStringList(encoding, attributes.get('X-GM-LABELS')).map((label) =>
        decodeMailboxName(encoding, label),
      ),
    });
    return true;
  });
}

function isNonEmptyLiteral(value: ImapValue | undefined): value is Literal {
  if (value instanceof Uint8Array) return value.length > 0;
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

// iCloud answers FETCH RFC822 with OK and no body, and sets \Seen for BODY[] even after EXAMINE.
function fetchSection(
  connection: ImapConnection,
  uids: readonly number[],
  section: '' | 'HEADER',
  onSection: (uid: number, content: Literal) => void,
): Promise<void> {
  return fetchItems(connection, uids, `BODY.PEEK[${section}]`, (uid, attributes) => {
    const content = attributes.get(`BODY[${section}]`);
    if (!isNonEmptyLiteral(content)) return false;
    onSection(uid, content);
    return true;
  });
}

/**
 * Calls `onBody` for each complete message as it arrives. A message that is absent, NIL or empty
 * causes no call and no error, so the caller compares the UIDs that it received.
 */
export function fetchBodies(
  connection: ImapConnection,
  uids: readonly number[],
  onBody: (uid: number, body: Literal) => void,
): Promise<void> {
  return fetchSection(connection, uids, '', onBody);
}

/** Like `fetchBodies`, for the header block alone. */
export function fetchHeaders(
  connection: ImapConnection,
  uids: readonly number[],
  onHeader: (uid: number, header: Literal) => void,
): Promise<void> {
  return fetchSection(connection, uids, 'HEADER', onHeader);
}
