import type { Clock } from '../../ports/clock';
import type { SqlStatement } from '../../ports/database';
import { mergeInserts } from '../../storage/merge-inserts';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';
import type { MessageInserts } from './message-statements';
import type { IngestOutcome } from './types';

const MAX_MESSAGE_COUNT = 500;
const MAX_TEXT_LENGTH = 1024 * 1024;
/** A pending header value may be a slice that keeps the text of its whole message in memory. */
const MAX_MESSAGE_BYTE_COUNT = 4 * 1024 * 1024;
const MAX_AGE_MS = 1000;

/** Collects the outcomes of several messages, because each transaction costs an fsync. */
export class PendingCommit {
  private inserts: MessageInserts[] = [];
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

  /** `statements` execute after the `inserts` of every message in the transaction. */
  add(
    outcomeType: IngestOutcome['type'],
    messageByteCount: number,
    inserts: MessageInserts | null,
    statements: readonly SqlStatement[],
  ): void {
    this.messageByteCount += messageByteCount;
    this.source.counts[`${outcomeType}Count`] += 1;
    this.outcomeTypes.push(outcomeType);
    this.statements.push(...statements);
    if (inserts !== null) {
      this.inserts.push(inserts);
      this.textLength += inserts.bodyTextLength;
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
    const { inserts, statements, outcomeTypes } = this;
    if (outcomeTypes.length === 0) return;
    this.inserts = [];
    this.statements = [];
    this.outcomeTypes = [];
    this.textLength = 0;
    this.messageByteCount = 0;
    try {
      await this.run.commit(
        mergeInserts([
          ...inserts.map(({ rowInsert }) => rowInsert),
          ...inserts.flatMap(({ indexInserts }) => indexInserts),
          ...statements,
        ]),
      );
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
