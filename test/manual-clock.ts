import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../src/core/ports/clock';

interface ManualClock extends Clock {
  /** Moves the time forward and fires the timers that become due, in order. */
  advanceTime(durationMs: number): void;
  getTimerCount(): number;
}

/** A clock whose time moves only when the test moves it. */
export function createManualClock(startTime = Date.UTC(2025, 0, 15, 12)): ManualClock {
  const timers = new Set<{ dueTime: number; callback: () => void }>();
  let time = startTime;
  const getNextTimer = () => [...timers].sort((left, right) => left.dueTime - right.dueTime)[0];

  return {
    getTime: () => time,
    getTimerCount: () => timers.size,
    yieldToEventLoop: () => setImmediate(),
    startTimer(delayMs, callback) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTime = time + durationMs;
      for (let timer = getNextTimer(); timer && timer.dueTime <= endTime; timer = getNextTimer()) {
        timers.delete(timer);
        time = timer.dueTime;
        timer.callback();
      }
      time = endTime;
    },
  };
}
