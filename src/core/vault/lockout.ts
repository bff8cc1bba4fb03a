import { ArchiveError } from '../errors/archive-error';
import { Listeners } from '../listeners';
import type { Ports } from '../ports/ports';

const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_SECONDS = 30;

/**
 * Limits password attempts. The attempts file has one byte per attempt, so an interrupted write
 * cannot corrupt the count. The lockout counts one-second timers and never reads the time, which
 * the user can change. A restart therefore starts it again.
 */
export class Lockout {
  private readonly listeners = new Listeners();
  private readonly path: string;
  private attemptCount = 0;
  private remainingSeconds = 0;
  private cancelTimer: (() => void) | null = null;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(private readonly ports: Pick<Ports, 'clock' | 'fileSystem'>) {
    this.path = `${ports.fileSystem.dataDirectory}/failed-attempts`;
  }

  readonly subscribe = this.listeners.subscribe;

  /** Returns 0 while attempts are allowed. */
  readonly getRemainingSeconds = (): number => this.remainingSeconds;

  async load(): Promise<void> {
    await this.lastWrite;
    this.attemptCount = (await this.ports.fileSystem.getFileSize(this.path)) ?? 0;
    this.startIfDue();
  }

  /** Counts the attempt first, so that killing the app during `checkPassword` gains nothing. */
  async attemptPassword<Result>(checkPassword: () => Promise<Result>): Promise<Result> {
    if (this.remainingSeconds > 0) {
      throw new ArchiveError('lockedOut', `remainingSeconds is ${this.remainingSeconds}`);
    }
    const { fileSystem } = this.ports;
    this.attemptCount += 1;
    await this.enqueueWrite(async () => {
      await fileSystem.appendFile(this.path, new Uint8Array(1));
      await fileSystem.fsyncPaths([this.path, fileSystem.dataDirectory]);
    });
    try {
      const result = await checkPassword();
      await this.reset();
      return result;
    } finally {
      this.startIfDue();
    }
  }

  reset(): Promise<void> {
    this.stopTimer();
    this.attemptCount = 0;
    this.remainingSeconds = 0;
    this.listeners.notify();
    return this.enqueueWrite(() => this.ports.fileSystem.remove(this.path));
  }

  stopTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private startIfDue(): void {
    if (this.attemptCount >= MAX_ATTEMPT_COUNT) this.countDown(LOCKOUT_SECONDS);
  }

  private countDown(remainingSeconds: number): void {
    if (remainingSeconds === 0) {
      void this.reset();
      return;
    }
    this.stopTimer();
    this.remainingSeconds = remainingSeconds;
    this.cancelTimer = this.ports.clock.startTimer(1000, () =>
      this.countDown(remainingSeconds - 1),
    );
    this.listeners.notify();
  }

  /** A full disk must not prevent unlocking, so after a failure only `attemptCount` counts. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.lastWrite.then(write).catch(() => undefined);
    return this.lastWrite;
  }
}
