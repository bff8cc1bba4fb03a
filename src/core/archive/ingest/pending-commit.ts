import type { Clock } from '../../ports/clock';
import type { SqlStatement } from '../../ports/database';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { IngestOutcome } from './types';

const MAX_MESSAGE_COUNT = 200;
const MAX_TEXT_LENGTH = 512 * 1024;
/** A pending header value may be a slice that keeps the text of its whole message in memory. */
const MAX_MESSAGE_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_AGE_MS = 1000;

/** Collects the outcomes of several messages, because each transaction costs an fsync. */
export class PendingCommit {
  private statements: SqlStatement[] = [];
  private outcomeTypes: IngestOutcome['type'][] = [];
  private textLength = 0;
  private messageByteCount = 0;
  private lastCommitTime: number;

  constructor(
    private readonly clock: Clock,
    private readonly run: ActiveRun,
    private readonly source: RunSource,
  ) {
    this.lastCommitTime = clock.getTime();
  }

  add(
    outcomeType: IngestOutcome['type'],
    messageByteCount: number,
    statements: readonly SqlStatement[],
  ): void {
    this.messageByteCount += messageByteCount;
    this.source.counts[`${outcomeType}Count`] += 1;
    this.outcomeTypes.push(outcomeType);
    for (const statement of statements) {
      this.statements.push(statement);
      for (const value of statement.parameters ?? []) {
        if (typeof value === 'string') this.textLength += value.length;
      }
    }
  }

  isDue(): boolean {
    return (
      this.outcomeTypes.length >= MAX_MESSAGE_COUNT ||
      this.textLength >= MAX_TEXT_LENGTH ||
      this.messageByteCount >= MAX_MESSAGE_BYTE_COUNT ||
      this.clock.getTime() - this.lastCommitTime >= MAX_AGE_MS
    );
  }

  /** If the transaction fails, its messages are counted as failed instead. */
  async commit(): Promise<void> {
    const { statements, outcomeTypes } = this;
    if (outcomeTypes.length === 0) return;
    this.statements = [];
    this.outcomeTypes = [];
    this.textLength = 0;
    this.messageByteCount = 0;
    try {
      await this.run.commit(statements);
    } catch (error) {
      for (const outcomeType of outcomeTypes) {
        this.source.counts[`${outcomeType}Count`] -= 1;
        this.run.addIssue(this.source, 'failed', { errorCode: 'writeFailed' });
      }
      throw error;
    }
    this.lastCommitTime = this.clock.getTime();
  }
}
