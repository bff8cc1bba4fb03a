import { ArchiveError, getErrorCode, type ErrorCode } from '../../errors/archive-error';
import { logOut } from '../../imap/commands/session';
import type { ImapConnection } from '../../imap/connection';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { getBackoffMs, isDisconnection, toServerError } from './classify-error';
import { openConnection, type ServerLogin } from './open-connection';

const MAX_RECONNECT_COUNT = 3;
const RECONNECT_DELAY_MS = 3_000;
const MAX_BACKOFF_COUNT = 5;
const DEFAULT_BACKOFF_MS = 60_000;
const MAX_BACKOFF_MS = 600_000;

/** A reconnection that fails with one of these may succeed a few seconds later. */
const TEMPORARY_CONNECT_CODES: ErrorCode[] = [
  'offline',
  'serverUnreachable',
  'serverUnavailable',
  'tooManyConnections',
];
/** After one of these, no command on the account can succeed. */
const ACCOUNT_FAILURE_CODES: ErrorCode[] = [
  'accessRefused',
  'bandwidthExceeded',
  'imapDisabled',
  'serverThrottled',
];

interface SessionOptions {
  /** Aborting closes the connection and ends any wait. */
  signal?: AbortSignal;
  /** Shows the waits. Without it, throttling fails at once instead of stalling a screen. */
  run?: Pick<ActiveRun, 'signal' | 'waitUntil'>;
}

/** An account's connection, opened on first use and reopened after it drops. One task at a time. */
export class ServerSession {
  private readonly signal: AbortSignal | undefined;
  private connection: ImapConnection | null = null;
  private failure: { error: unknown } | null = null;
  private lastDisconnection: unknown = new ArchiveError('connectionLost', 'Dropped while idle');
  private reconnectCount = 0;
  private backoffCount = 0;

  constructor(
    private readonly archive: Archive,
    private readonly login: ServerLogin,
    private readonly options: SessionOptions,
  ) {
    this.signal = options.run?.signal ?? options.signal;
  }

  /** True once every further task would throw the same error. */
  get hasFailed(): boolean {
    return this.failure !== null || this.signal?.aborted === true;
  }

  /**
   * Runs `task` and converts its IMAP errors to `ArchiveError`. The task is repeated after the
   * server throttles it. After a disconnection it is repeated on a new connection, which has no
   * mailbox open, up to `maxAttemptCount` attempts: pass 1 for a command such as APPEND, which
   * the server may have executed.
   */
  async execute<Result>(
    task: (connection: ImapConnection) => Promise<Result>,
    maxAttemptCount = Infinity,
  ): Promise<Result> {
    let attemptCount = 0;
    for (;;) {
      const connection = await this.getConnection();
      try {
        const result = await task(connection);
        this.recordProgress();
        return result;
      } catch (cause) {
        const error = toServerError(cause);
        const code = getErrorCode(error);
        if (await this.waitIfThrottled(error)) continue;
        if (ACCOUNT_FAILURE_CODES.includes(code)) this.failure = { error };
        if (!isDisconnection(code)) throw error;
        connection.close();
        this.lastDisconnection = error;
        attemptCount += 1;
        if (attemptCount >= maxAttemptCount) throw error;
      }
    }
  }

  /** Resets the reconnection and backoff limits. A task that succeeds does so implicitly. */
  recordProgress(): void {
    this.reconnectCount = 0;
    this.backoffCount = 0;
  }

  async close(): Promise<void> {
    if (this.connection) await logOut(this.connection);
  }

  private async getConnection(): Promise<ImapConnection> {
    if (this.signal?.aborted) throw new ArchiveError('cancelled', 'The session was aborted');
    if (this.failure) throw this.failure.error;
    if (this.connection?.isOpen) return this.connection;
    try {
      this.connection = await (this.connection ? this.reconnect() : this.connect());
      return this.connection;
    } catch (error) {
      this.failure = { error };
      throw error;
    }
  }

  private async connect(): Promise<ImapConnection> {
    for (;;) {
      try {
        return await openConnection(this.archive, this.login, this.signal);
      } catch (error) {
        if (!(await this.waitIfThrottled(error))) throw error;
      }
    }
  }

  private async reconnect(): Promise<ImapConnection> {
    while (this.reconnectCount < MAX_RECONNECT_COUNT) {
      this.reconnectCount += 1;
      try {
        return await this.connect();
      } catch (error) {
        const code = getErrorCode(error);
        const isTemporary = TEMPORARY_CONNECT_CODES.includes(code);
        if (!isTemporary && !isDisconnection(code)) throw error;
        this.lastDisconnection = error;
        if (isTemporary && this.reconnectCount < MAX_RECONNECT_COUNT) {
          await this.waitFor(RECONNECT_DELAY_MS);
        }
      }
    }
    throw this.lastDisconnection;
  }

  /** Resolves to true after waiting out a `serverThrottled` error. */
  private async waitIfThrottled(error: unknown): Promise<boolean> {
    const { run } = this.options;
    const isThrottled = error instanceof ArchiveError && error.code === 'serverThrottled';
    if (!isThrottled || !run || this.backoffCount >= MAX_BACKOFF_COUNT) return false;
    this.backoffCount += 1;
    const delayMs = Math.min(getBackoffMs(error) ?? DEFAULT_BACKOFF_MS, MAX_BACKOFF_MS);
    run.waitUntil = this.archive.ports.clock.getTime() + delayMs;
    await this.waitFor(delayMs);
    run.waitUntil = null;
    return true;
  }

  /** Resolves early on abort. */
  private waitFor(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const finishWait = () => {
        cancelTimer();
        this.signal?.removeEventListener('abort', finishWait);
        resolve();
      };
      const cancelTimer = this.archive.ports.clock.startTimer(delayMs, finishWait);
      this.signal?.addEventListener('abort', finishWait);
      if (this.signal?.aborted) finishWait();
    });
  }
}

/** Runs `task` with a session for `login`, then logs out. */
export async function withServerSession<Result>(
  archive: Archive,
  login: ServerLogin,
  options: SessionOptions,
  task: (session: ServerSession) => Promise<Result>,
): Promise<Result> {
  const session = new ServerSession(archive, login, options);
  try {
    return await task(session);
  } finally {
    await session.close();
  }
}
