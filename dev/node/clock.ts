import { setImmediate } from 'node:timers/promises';

import { createSystemClock } from '../../src/core/ports/system-clock';

export const nodeClock = createSystemClock(() => setImmediate());
