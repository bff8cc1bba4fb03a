import { setImmediate } from 'node:timers';

import { nodeClock } from '../../dev/node/clock';
import { nativeClock } from '../../src/native/ports/clock';

// React Native's setImmediate is a microtask, and its idle callback is a macrotask.
globalThis.setImmediate = queueMicrotask;
globalThis.requestIdleCallback = setImmediate;

describe.each([
  ['Node', nodeClock],
  ['native', nativeClock],
])('%s clock', (_name, clock) => {
  it('returns milliseconds since the Unix epoch', () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(1_700_000_000_000);
    const time = clock.getTime();
    now.mockRestore();

    expect(time).toBe(1_700_000_000_000);
  });

  it('fires a timer unless it was cancelled', async () => {
    const cancelledCallback = jest.fn();
    const cancelTimer = clock.startTimer(0, cancelledCallback);

    cancelTimer();
    await new Promise((resolve) => clock.startTimer(1, resolve));

    expect(cancelledCallback).not.toHaveBeenCalled();
  });

  it('lets a pending macrotask run during a yield', async () => {
    const pendingTask = jest.fn();
    setImmediate(pendingTask);

    await clock.yieldToEventLoop();

    expect(pendingTask).toHaveBeenCalled();
  });
});
