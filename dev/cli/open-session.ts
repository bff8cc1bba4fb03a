import { setTimeout } from 'node:timers/promises';

import type { Session } from '../../src/core/vault/session';
import { UsageError } from './command';

/** The lockout counts down only in a running process, so exiting would never end it. */
async function waitUntilLockoutEnds({ lockout }: Session): Promise<void> {
  if (lockout.getRemainingSeconds() === 0) return;
  console.error(`Too many attempts. Waiting ${lockout.getRemainingSeconds()} s.`);
  while (lockout.getRemainingSeconds() > 0) await setTimeout(1000);
}

export async function openSession(session: Session, password: unknown): Promise<void> {
  await session.start();
  if (session.getState().status !== 'locked') return;
  if (typeof password !== 'string') {
    throw new UsageError('--password is required, because the archive is encrypted');
  }
  await waitUntilLockoutEnds(session);
  await session.unlock(password);
}
