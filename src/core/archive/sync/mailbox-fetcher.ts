import { getErrorCode, type ErrorCode } from '../../errors/archive-error';
import type { ImapConnection } from '../../imap/connection';
import { createSuspectUidInsert } from '../../storage/server-mailboxes';
import { isDisconnection, isRefusal } from '../server/classify-error';
import { ensureMailboxOpen } from '../server/scan-mailbox';
import type { AccountRun, MailboxPlan } from './types';

/** A server that ends the connection over this many messages in a row has another problem. */
const MAX_UNREADABLE_COUNT = 100;
/** Servers answer in UID order, so what ended a connection is among the first missing messages. */
const SUSPECT_COUNT = 3;

export type FetchCommand<Item> = (
  connection: ImapConnection,
  uids: readonly number[],
  onItem: (uid: number, item: Item) => void,
) => Promise<void>;

interface FetchResult<Item> {
  itemsByUid: Map<number, Item>;
  errorCodesByUid: Map<number, ErrorCode>;
  /** What stopped the fetch, if anything. Some UIDs are then in neither map. */
  fatalError: { error: unknown } | null;
}

/** The connection ended without an answer, which either the message or the network can cause. */
function isNetworkFault(errorCode: ErrorCode | null): boolean {
  return errorCode === 'connectionLost' || errorCode === 'serverTimeout';
}

function splitAfterFailure(uids: number[], errorCode: ErrorCode): number[][] {
  const middleIndex = Math.ceil(uids.length / 2);
  const groups = isRefusal(errorCode)
    ? [uids.slice(0, middleIndex), uids.slice(middleIndex)]
    : [...uids.slice(0, SUSPECT_COUNT).map((uid) => [uid]), uids.slice(SUSPECT_COUNT)];
  return groups.filter((group) => group.length > 0);
}

/**
 * Fetches from one mailbox so that a bad message never blocks the others. A group of UIDs that
 * fails is split, and a message is reported as failed only after a request for it alone. The
 * suspect UIDs of earlier runs are requested last and singly.
 */
export class MailboxFetcher {
  private readonly suspectUids: ReadonlySet<number>;
  private unreadableCount = 0;

  constructor(
    private readonly accountRun: AccountRun,
    private readonly mailbox: MailboxPlan,
  ) {
    this.suspectUids = new Set(mailbox.selection.suspectUids);
  }

  /** Never rejects, so that the items received before a fatal error can be kept. */
  async fetchItems<Item>(uids: number[], command: FetchCommand<Item>): Promise<FetchResult<Item>> {
    const itemsByUid = new Map<number, Item>();
    const errorCodesByUid = new Map<number, ErrorCode>();
    const retriedUids = new Set<number>();
    const queue = [
      uids.filter((uid) => !this.suspectUids.has(uid)),
      ...uids.filter((uid) => this.suspectUids.has(uid)).map((uid) => [uid]),
    ];
    try {
      for (let group = queue.shift(); group; group = queue.shift()) {
        const errorCode = await this.fetchGroup(group, command, itemsByUid);
        const missingUids = group.filter((uid) => !itemsByUid.has(uid));
        if (errorCode !== null && group.length > 1) {
          queue.unshift(...splitAfterFailure(missingUids, errorCode));
          continue;
        }
        for (const uid of missingUids) {
          if (isNetworkFault(errorCode) && !retriedUids.has(uid) && !this.suspectUids.has(uid)) {
            await this.recordSuspect(uid);
            retriedUids.add(uid);
            queue.push([uid]);
          } else {
            errorCodesByUid.set(uid, this.recordFailure(uid, errorCode));
          }
        }
      }
      return { itemsByUid, errorCodesByUid, fatalError: null };
    } catch (error) {
      return { itemsByUid, errorCodesByUid, fatalError: { error } };
    }
  }

  /** Makes one attempt. Returns the code of its failure, or null if the server answered OK. */
  async fetchGroup<Item>(
    uids: readonly number[],
    command: FetchCommand<Item>,
    itemsByUid: Map<number, Item>,
  ): Promise<ErrorCode | null> {
    try {
      await this.accountRun.session.execute(async (connection) => {
        await ensureMailboxOpen(connection, this.mailbox);
        // The session repeats a throttled task, which may have received some items.
        const missingUids = uids.filter((uid) => !itemsByUid.has(uid));
        await command(connection, missingUids, (uid, item) => {
          itemsByUid.set(uid, item);
          this.unreadableCount = 0;
          this.accountRun.session.recordProgress();
        });
      }, 1);
      return null;
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isRecoverable = isDisconnection(errorCode) || isRefusal(errorCode);
      if (this.accountRun.session.hasFailed || !isRecoverable) throw error;
      return errorCode;
    }
  }

  /** Takes effect in the next run, so this one still ends after three reconnections. */
  private recordSuspect(uid: number): Promise<void> {
    const { database } = this.accountRun.archive;
    return database.executeBatch([createSuspectUidInsert(this.mailbox.selection.id, uid)]);
  }

  /** Returns the reason to report for a message whose own request ended with `errorCode`. */
  private recordFailure(uid: number, errorCode: ErrorCode | null): ErrorCode {
    if (errorCode === null) return 'messageEmpty';
    if (isNetworkFault(errorCode) && !this.suspectUids.has(uid)) return errorCode;
    // A BYE, which Dovecot sends for an unreadable message, or a drop in a second run identifies
    // the message as the cause. That is progress.
    if (isDisconnection(errorCode)) this.unreadableCount += 1;
    if (this.unreadableCount <= MAX_UNREADABLE_COUNT) this.accountRun.session.recordProgress();
    return isRefusal(errorCode) ? 'messageUnavailable' : errorCode;
  }
}
