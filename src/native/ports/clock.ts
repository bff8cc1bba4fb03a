import type { Clock } from '../../core/ports/clock';

export const nativeClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  // In React Native, setImmediate is a microtask, and setTimeout waits for the next frame and stops
  // in the background on Android. An idle callback runs as soon as no other task is pending.
  yieldToEventLoop: () =>
    new Promise((resolve) => {
      requestIdleCallback(() => resolve());
    }),
};
