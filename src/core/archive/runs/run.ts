import type { ErrorCode } from '../../errors/archive-error';
import type { MailboxRole } from '../../storage/mailboxes';

export type RunKind =
  | 'sync'
  | 'import'
  | 'export'
  | 'restore'
  | 'serverDeletion'
  | 'verify'
  | 'backup'
  | 'backupRestore';

export type RunState = 'running' | 'completed' | 'cancelled' | 'failed' | 'limitReached';

/** A step that has no source of its own. */
export type RunPhase =
  'connecting' | 'deletingFromServer' | 'fetchingExternalContent' | 'checkingBackup' | 'saving';

export const ZERO_COUNTS = {
  addedCount: 0,
  duplicateCount: 0,
  failedCount: 0,
  outOfRangeCount: 0,
  overLimitCount: 0,
  /** Exported, restored, verified or backed up. */
  succeededCount: 0,
  /** Deleted from the server. */
  removedCount: 0,
  /** Left on the server although deletion was requested. */
  retainedCount: 0,
};

export type RunCounts = typeof ZERO_COUNTS;

/** One server mailbox, file or other unit of work within a run. */
export interface RunSource {
  /** Shown to the user, such as "Clients / Contracts". */
  name: string;
  accountId: string | null;
  role: MailboxRole | null;
  /**
   * `stopped`: the run ended, by cancellation or the limit, while on this source.
   * `excluded`: a server mailbox that the account's selection omits.
   */
  state: 'pending' | 'running' | 'completed' | 'stopped' | 'failed' | 'excluded';
  /** Why the source failed or, if it completed, a notice about it. */
  errorCode: ErrorCode | null;
  /** The unit of `totalAmount` and `completedAmount`. */
  unit: 'messages' | 'bytes';
  totalAmount: number;
  completedAmount: number;
  counts: RunCounts;
}

/** One message that failed, or that server deletion retained. */
export interface RunIssue {
  type: 'failed' | 'retained';
  sourceIndex: number;
  errorCode: ErrorCode;
  subject: string | null;
  /** Tells the user where the message is, such as "Message 12, line 3,408". */
  position: string | null;
  /** Set if the message is in the archive. */
  messageId: number | null;
}

export interface RunRecord {
  id: string;
  kind: RunKind;
  /** What the run works on, such as the account's label or the file's name. */
  title: string;
  /** Set if the run concerns exactly one account. */
  accountId: string | null;
  state: RunState;
  /** Why the run did not complete. */
  errorCode: ErrorCode | null;
  startedAt: number;
  endedAt: number | null;
}

export interface Run extends RunRecord {
  sources: RunSource[];
  phase: RunPhase | null;
  /** When a wait that the server requested ends. */
  waitUntil: number | null;
}

/** `fetchedCount` is the number of messages that were added, duplicates or failed. */
export function sumCounts(sources: readonly RunSource[]): RunCounts & { fetchedCount: number } {
  const totals = { ...ZERO_COUNTS };
  for (const { counts } of sources) {
    for (const name of Object.keys(totals) as (keyof RunCounts)[]) {
      totals[name] += counts[name];
    }
  }
  return {
    ...totals,
    fetchedCount: totals.addedCount + totals.duplicateCount + totals.failedCount,
  };
}

const STATES_BY_ERROR_CODE: Partial<Record<ErrorCode, RunState>> = {
  cancelled: 'cancelled',
  backgrounded: 'cancelled',
  limitReached: 'limitReached',
};

export function getEndState(errorCode: ErrorCode | null): RunState {
  return errorCode === null ? 'completed' : (STATES_BY_ERROR_CODE[errorCode] ?? 'failed');
}

/** True if the error ends the whole run, so that no later source may start. */
export function isRunEndingError(errorCode: ErrorCode): boolean {
  return getEndState(errorCode) !== 'failed' || errorCode === 'storageLow';
}

/** Returns `run` as it is reported after the app closed during it. */
export function toInterruptedRun<StoredRun extends RunRecord>(run: StoredRun): StoredRun {
  return { ...run, state: 'failed', errorCode: 'interrupted' };
}
