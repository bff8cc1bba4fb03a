import type { Clock } from './ports/clock';

const SLICE_MS = 12;

/** Returns a function that a long loop awaits on every iteration to keep the UI responsive. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartTime = clock.getTime();
  return async () => {
    if (clock.getTime() - sliceStartTime >= SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartTime = clock.getTime();
    }
  };
}
