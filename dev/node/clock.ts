import { clearTimeout, setTimeout } from 'node:timers';
import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../../src/core/ports/clock';

export const nodeClock: Clock = {
  getTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timer);
    };
  },
  yieldToEventLoop: () => setImmediate(),
};
