export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
  /** Resolves in a later macrotask, so that pending input and rendering run first. */
  yieldToEventLoop(): Promise<void>;
}
