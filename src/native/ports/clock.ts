import { createSystemClock } from '../../core/ports/system-clock';

// In React Native, setImmediate is a microtask, and setTimeout waits for the next frame and stops
// in the background on Android. An idle callback runs as soon as no other task is pending.
function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => {
    requestIdleCallback(() => resolve());
  });
}

export const nativeClock = createSystemClock(waitUntilIdle);
