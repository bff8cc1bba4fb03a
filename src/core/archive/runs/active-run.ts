import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import type { Clock } from '../../ports/clock';
import type { Database, SqlStatement } from '../../ports/database';
import { createIssueUpsert, createSourceUpsert } from '../../storage/runs';
import { createTimeSlicer } from '../../time-slicer';
import {
  getEndState,
  ZERO_COUNTS,
  type Run,
  type RunIssue,
  type RunPhase,
  type RunRecord,
  type RunSource,
} from './run';

/** A damaged file can have millions of failed parts. Past this many, a source only counts them. */
const MAX_ISSUE_COUNT = 10_000;

export type CancelReason = 'cancelled' | 'backgrounded';

type SourceOptions = Pick<RunSource, 'name'> &
  Partial<Pick<RunSource, 'accountId' | 'role' | 'unit' | 'totalAmount'>>;

type IssueDetails = Pick<RunIssue, 'errorCode'> &
  Partial<Pick<RunIssue, 'subject' | 'position' | 'messageId'>>;

/**
 * The state of the run in progress. A use case reports progress by assigning to the fields of this
 * object and of its sources; screens poll `getSnapshot`.
 */
export class ActiveRun {
  phase: RunPhase | null = null;
  waitUntil: number | null = null;
  readonly sources: RunSource[] = [];

  private readonly issues: RunIssue[] = [];
  private readonly uncountedSources = new Set<RunSource>();
  private readonly abortController = new AbortController();
  private readonly yieldIfDue: () => Promise<void>;
  private cancelReason: CancelReason | null = null;
  private committedReports: string[] = [];
  private committedIssueCount = 0;

  constructor(
    readonly record: RunRecord,
    private readonly database: Database,
    clock: Clock,
  ) {
    this.yieldIfDue = createTimeSlicer(clock);
  }

  get id(): string {
    return this.record.id;
  }

  /** Aborted on cancellation. Any error thrown after that is reported as the cancellation. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  cancel(reason: CancelReason): void {
    this.cancelReason ??= reason;
    this.abortController.abort();
  }

  /** Awaited on every iteration of a loop: yields to the UI when due, and throws if cancelled. */
  async checkpoint(): Promise<void> {
    await this.yieldIfDue();
    if (this.cancelReason !== null) {
      throw new ArchiveError(this.cancelReason, `runId ${this.id} was ${this.cancelReason}`);
    }
  }

  getErrorCode(error: unknown) {
    return this.cancelReason ?? getErrorCode(error);
  }

  addSource(options: SourceOptions): RunSource {
    const source: RunSource = {
      accountId: null,
      role: null,
      unit: 'messages',
      totalAmount: 0,
      ...options,
      state: 'pending',
      errorCode: null,
      completedAmount: 0,
      counts: { ...ZERO_COUNTS },
    };
    this.sources.push(source);
    return source;
  }

  /** Runs `task` and records its outcome in `source.state`. Rethrows its error. */
  async processSource(source: RunSource, task: () => Promise<void>): Promise<void> {
    source.state = 'running';
    try {
      await task();
      source.state = 'completed';
    } catch (error) {
      source.errorCode = this.getErrorCode(error);
      source.state = getEndState(source.errorCode) === 'failed' ? 'failed' : 'stopped';
      throw error;
    }
  }

  /** For messages that another source counts: an issue then only sets `source.errorCode`. */
  reportIssuesAsNotice(source: RunSource): void {
    this.uncountedSources.add(source);
  }

  /** Records the issue and increments the source's `failedCount` or `retainedCount`. */
  addIssue(source: RunSource, type: RunIssue['type'], details: IssueDetails): void {
    if (this.uncountedSources.has(source)) {
      source.errorCode = details.errorCode;
      return;
    }
    source.counts[`${type}Count`] += 1;
    if (source.counts[`${type}Count`] > MAX_ISSUE_COUNT) return;
    this.issues.push({
      type,
      sourceIndex: this.sources.indexOf(source),
      errorCode: details.errorCode,
      subject: details.subject ?? null,
      position: details.position ?? null,
      messageId: details.messageId ?? null,
    });
  }

  /** Commits `statements` with the progress so far, so that an interrupted run has true counts. */
  async commit(statements: readonly SqlStatement[]): Promise<void> {
    const reports = this.sources.map((source) => JSON.stringify(source));
    const sourceUpserts = reports.flatMap((report, index) =>
      report === this.committedReports[index] ? [] : createSourceUpsert(this.id, index, report),
    );
    const firstIssueIndex = this.committedIssueCount;
    const issueUpserts = this.issues
      .slice(firstIssueIndex)
      .map((issue, index) => createIssueUpsert(this.id, firstIssueIndex + index, issue));
    try {
      await this.database.executeBatch([...statements, ...sourceUpserts, ...issueUpserts]);
    } catch (cause) {
      throw new ArchiveError('writeFailed', `Commit failed in runId ${this.id}`, { cause });
    }
    this.committedReports = reports;
    this.committedIssueCount = firstIssueIndex + issueUpserts.length;
  }

  getSnapshot(): Run {
    return {
      ...this.record,
      phase: this.phase,
      waitUntil: this.waitUntil,
      sources: this.sources.map((source) => ({ ...source, counts: { ...source.counts } })),
    };
  }
}
