import { isInInterval, isOpenDateRange, toTimeInterval, type DateRange } from '../../date-range';
import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { fetchMetadata, type MessageMetadata } from '../../imap/commands/fetch';
import { searchAllUids, searchUidsNearTimeRange } from '../../imap/commands/search';
import { examineMailbox } from '../../imap/commands/select';
import type { ImapConnection, MailboxIdentity } from '../../imap/connection';
import type { RecordedUid } from '../../storage/server-locations';
import { isRefusal, toServerError } from './classify-error';
import { WINDOW_SIZES_BY_CAPABILITY } from './providers';
import type { ServerSession } from './server-session';

/** Leaves one reconnection for the next mailbox, in case this one is what ends the connection. */
const MAX_SCAN_ATTEMPT_COUNT = 3;

export interface MailboxScan {
  uidValidity: number;
  uids: number[];
  /** The UIDs that may be in the date range. */
  uidsNearRange: number[];
  /** The server seems to hide some of the mailbox's messages. */
  isTruncated: boolean;
  /** Holds those of `prefetchUids` for which the server sent metadata. */
  metadataByUid: ReadonlyMap<number, MessageMetadata>;
}

function toMailboxError(cause: unknown): unknown {
  const error = toServerError(cause);
  return isRefusal(getErrorCode(error))
    ? new ArchiveError('mailboxUnavailable', 'The server refused to open the mailbox', { cause })
    : error;
}

function isWindowSize(connection: ImapConnection, messageCount: number): boolean {
  return Object.entries(WINDOW_SIZES_BY_CAPABILITY).some(
    ([capability, sizes]) => connection.hasCapability(capability) && sizes.includes(messageCount),
  );
}

async function readUids(
  connection: ImapConnection,
  path: string,
  dateRange: DateRange,
  prefetchUids: readonly number[],
): Promise<MailboxScan> {
  const metadataByUid = new Map<number, MessageMetadata>();
  const examination = examineMailbox(connection, path);
  const search = searchAllUids(connection);
  const prefetch = fetchMetadata(connection, prefetchUids, (metadata) =>
    metadataByUid.set(metadata.uid, metadata),
  );
  await Promise.allSettled([examination, search, prefetch]);
  // If EXAMINE failed, the other responses may describe the mailbox that was open before.
  const { uidValidity, messageCount } = await examination;
  const uids = await search;

  const { startTime, endTime } = toTimeInterval(dateRange);
  const hasRange = !isOpenDateRange(dateRange);
  const uidsNearRange =
    hasRange && uids.length > 0
      ? await searchUidsNearTimeRange(
          connection,
          dateRange.fromDay === null ? null : startTime,
          dateRange.toDay === null ? null : endTime,
        )
      : uids;
  const isTruncated = uids.length < messageCount || isWindowSize(connection, messageCount);
  return { uidValidity, uids, uidsNearRange, isTruncated, metadataByUid };
}

/**
 * Lists a mailbox's UIDs in one round trip, or two with a date range. The metadata of
 * `prefetchUids` is requested in the same round trip, and a failure of that request is ignored.
 */
export function scanMailbox(
  session: ServerSession,
  path: string,
  dateRange: DateRange,
  prefetchUids: readonly number[] = [],
): Promise<MailboxScan> {
  let isFirstAttempt = true;
  return session.execute(async (connection) => {
    try {
      return await readUids(connection, path, dateRange, isFirstAttempt ? prefetchUids : []);
    } catch (error) {
      // The metadata of one message may be what ended the connection.
      isFirstAttempt = false;
      throw toMailboxError(error);
    }
  }, MAX_SCAN_ATTEMPT_COUNT);
}

/** Opens the mailbox unless it is open. Throws `mailboxChanged` if its UIDs were reassigned. */
export async function ensureMailboxOpen(
  connection: ImapConnection,
  { path, uidValidity }: MailboxIdentity,
): Promise<void> {
  if (connection.selectedMailbox?.path !== path) {
    await examineMailbox(connection, path).catch((error: unknown) => {
      throw toMailboxError(error);
    });
  }
  if (connection.selectedMailbox?.uidValidity !== uidValidity) {
    throw new ArchiveError('mailboxChanged', `UIDVALIDITY is no longer ${uidValidity}`);
  }
}

/** Returns the UIDs that a sync must fetch, and how many others are outside `dateRange`. */
export function findNewUids(
  scan: MailboxScan,
  recordedUids: readonly RecordedUid[],
  dateRange: DateRange,
): { newUids: number[]; outOfRangeCount: number } {
  const interval = toTimeInterval(dateRange);
  const recordsByUid = new Map(recordedUids.map((record) => [record.uid, record]));
  const uidsNearRange = new Set(scan.uidsNearRange);
  const newUids: number[] = [];
  let outOfRangeCount = 0;
  for (const uid of scan.uids) {
    const record = recordsByUid.get(uid);
    // Fetching a damaged message again repairs it.
    if (record && record.state !== 'outOfRange' && !record.isDamaged) continue;
    const isInRange = record ? isInInterval(record.messageDate, interval) : uidsNearRange.has(uid);
    if (isInRange) newUids.push(uid);
    else outOfRangeCount += 1;
  }
  return { newUids, outOfRangeCount };
}
