import type { Clock } from '../ports/clock';

/** Calls `onTimeout` once no activity has been recorded for `timeoutMs`. */
export class InactivityTimer {
  private deadline = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {}

  /** Does nothing if the timer is running. */
  start(): void {
    if (this.cancelTimer) return;
    this.deadline = this.clock.getTime() + this.timeoutMs;
    this.checkDeadline();
  }

  /** Only moves the deadline, because a timer per chunk would be two native calls per chunk. */
  recordActivity(extraMs = 0): void {
    this.deadline = Math.max(this.deadline, this.clock.getTime() + this.timeoutMs + extraMs);
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  private checkDeadline(): void {
    const remainingMs = this.deadline - this.clock.getTime();
    if (remainingMs > 0) {
      this.cancelTimer = this.clock.startTimer(remainingMs, () => this.checkDeadline());
    } else {
      this.cancelTimer = null;
      this.onTimeout();
    }
  }
}
