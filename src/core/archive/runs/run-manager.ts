import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import { Listeners } from '../../listeners';
import type { Ports } from '../../ports/ports';
import { createRandomId } from '../../random-id';
import {
  fsyncMessageFiles,
  removeQueuedFiles,
  removeUncommittedFiles,
} from '../../storage/file-maintenance';
import {
  createRunEndUpdate,
  createRunInsert,
  readRun,
  readRuns,
  type RunQuery,
} from '../../storage/runs';
import type { Store } from '../../storage/store';
import { createTimeSlicer } from '../../time-slicer';
import { ActiveRun, type CancelReason } from './active-run';
import { recoverInterruptedRuns } from './recovery';
import { getEndState, toInterruptedRun, type Run, type RunRecord } from './run';

type RunOptions = Pick<RunRecord, 'kind' | 'title'> & Partial<Pick<RunRecord, 'accountId'>>;

interface RunResult extends Run {
  /** The exception that ended the run, for diagnosis. Users see the text of `errorCode`. */
  error: unknown;
}

export interface RunHandle {
  id: string;
  /** Resolves when the run has ended, in any state. Never rejects. */
  completion: Promise<RunResult>;
}

/** Executes one run or exclusive task at a time, independently of any screen. */
export class RunManager {
  private readonly listeners = new Listeners();
  private activeRun: ActiveRun | null = null;
  private activeTask: Promise<unknown> | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly store: Store,
  ) {}

  /** The listener is called when a run starts or ends. Returns a function that unsubscribes. */
  readonly subscribe = this.listeners.subscribe;

  readonly getActiveRunId = (): string | null => this.activeRun?.id ?? null;

  /**
   * Starts `execute`. The run completes if it resolves; otherwise the code of its error decides
   * the state. Throws `archiveBusy` if another run or exclusive task is active.
   */
  startRun(options: RunOptions, execute: (run: ActiveRun) => Promise<void>): RunHandle {
    this.assertIdle();
    const record: RunRecord = {
      accountId: null,
      ...options,
      id: createRandomId(this.ports.crypto),
      state: 'running',
      errorCode: null,
      startedAt: this.ports.clock.getTime(),
      endedAt: null,
    };
    const run = new ActiveRun(record, this.store.database, this.ports.clock);
    const completion = this.executeRun(run, execute).finally(() => {
      this.activeRun = null;
      this.activeTask = null;
      this.listeners.notify();
    });
    this.activeRun = run;
    this.activeTask = completion;
    this.listeners.notify();
    return { id: run.id, completion };
  }

  /** For changes that would invalidate what a run has checked. Rejects with `archiveBusy`. */
  async executeExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    this.assertIdle();
    const completion = task().finally(() => {
      this.activeTask = null;
    });
    this.activeTask = completion;
    return completion;
  }

  cancelActiveRun(reason: CancelReason = 'cancelled'): void {
    this.activeRun?.cancel(reason);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.activeTask]);
  }

  /** Returns live progress for the active run, and the stored report for any other. */
  async getRun(runId: string): Promise<Run | null> {
    if (this.activeRun?.id === runId) return this.activeRun.getSnapshot();
    const run = await readRun(this.store.database, runId);
    return run && this.toCurrentRun(run, null);
  }

  /** Returns the newest run first. */
  async listRuns(query: RunQuery): Promise<Run[]> {
    const runBeforeQuery = this.activeRun;
    const runs = await readRuns(this.store.database, query);
    return runs.map((run) => this.toCurrentRun(run, runBeforeQuery));
  }

  /** A stored run that is still `running`, but not active, failed to record its end. */
  private toCurrentRun(run: Run, runBeforeQuery: ActiveRun | null): Run {
    if (run.state !== 'running') return run;
    const activeRun = [this.activeRun, runBeforeQuery].find((active) => active?.id === run.id);
    return activeRun?.getSnapshot() ?? toInterruptedRun(run);
  }

  private assertIdle(): void {
    if (this.activeTask !== null) {
      throw new ArchiveError('archiveBusy', 'Another run or exclusive task is active');
    }
  }

  private async executeRun(
    run: ActiveRun,
    execute: (run: ActiveRun) => Promise<void>,
  ): Promise<RunResult> {
    let error: unknown = null;
    let errorCode: ErrorCode | null = null;
    try {
      // A run of this process may have failed to flush its files.
      await recoverInterruptedRuns(this.ports.clock, this.store);
      await run.commit([createRunInsert(run.record)]);
      await execute(run);
    } catch (executionError) {
      error = executionError;
      errorCode = run.getErrorCode(executionError);
    }
    try {
      return { ...(await this.endRun(run, errorCode)), error };
    } catch (endError) {
      // The row stays `running`, so recovery verifies this run's files.
      return { ...this.createEndedRun(run, 'writeFailed'), error: error ?? endError };
    }
  }

  private async endRun(run: ActiveRun, errorCode: ErrorCode | null): Promise<Run> {
    run.phase = 'saving';
    run.waitUntil = null;
    await fsyncMessageFiles(this.store);
    await removeUncommittedFiles(this.store, run.id);
    await removeQueuedFiles(this.store, createTimeSlicer(this.ports.clock));
    const endedRun = this.createEndedRun(run, errorCode);
    await run.commit([createRunEndUpdate(endedRun)]);
    return endedRun;
  }

  private createEndedRun(run: ActiveRun, errorCode: ErrorCode | null): Run {
    const endedAt = this.ports.clock.getTime();
    return { ...run.getSnapshot(), phase: null, state: getEndState(errorCode), errorCode, endedAt };
  }
}
