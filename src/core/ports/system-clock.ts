import type { Clock } from './clock';

/** Every runtime has `Date` and `setTimeout`, but each yields to its event loop in its own way. */
export function createSystemClock(yieldToEventLoop: Clock['yieldToEventLoop']): Clock {
  return {
    getTime: () => Date.now(),
    startTimer(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    yieldToEventLoop,
  };
}
