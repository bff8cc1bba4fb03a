import { getErrorCode, type ErrorCode } from '../../errors/archive-error';
import { createAccountUpdate, type Account } from '../../storage/accounts';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { getEndState, sumCounts } from '../runs/run';
import { updateAccountQuota } from '../server/account-quota';
import { deleteAfterArchiving } from '../server-deletion/delete-after-archiving';
import { withAccountRun } from './account-run';
import { archivePendingMessages } from './archive-pending-messages';
import { findPendingMessages } from './find-pending-messages';
import type { AccountRun } from './types';

function getAccountSources(run: ActiveRun, account: Account) {
  return run.sources.filter(
    ({ accountId, state }) => accountId === account.id && state !== 'excluded',
  );
}

/** iCloud lists mailboxes that cannot be opened, so they fail the account only if all fail. */
function throwMailboxError({ run, account, mailboxErrors }: AccountRun): void {
  const hasOpenedMailbox = getAccountSources(run, account).some(({ state }) => state !== 'failed');
  const errors = mailboxErrors.filter(
    (error) => !hasOpenedMailbox || getErrorCode(error) !== 'mailboxUnavailable',
  );
  if (errors.length === 0) return;
  throw errors.find((error) => getErrorCode(error) === 'limitReached') ?? errors[0];
}

async function archiveAccount(accountRun: AccountRun): Promise<void> {
  const { archive, run, session, account } = accountRun;
  const pendingMessages = await findPendingMessages(accountRun);
  run.phase = null;
  await archivePendingMessages(accountRun, pendingMessages);
  await deleteAfterArchiving(accountRun);
  // The mail is saved, so a failure to read the quota does not fail the account.
  await Promise.allSettled([updateAccountQuota(archive, session, account.id)]);
  throwMailboxError(accountRun);
}

function createStatusUpdate(
  { ports }: Archive,
  run: ActiveRun,
  account: Account,
  errorCode: ErrorCode | null,
) {
  const isCancelled = getEndState(errorCode) === 'cancelled';
  const statusIfEnded = errorCode === null ? 'ok' : 'error';
  const sources = getAccountSources(run, account);
  const { addedCount, failedCount } = sumCounts(sources);
  const isIncomplete = failedCount > 0 || sources.some(({ state }) => state === 'failed');
  const lastErrorCode = errorCode ?? (isIncomplete ? 'archiveIncomplete' : null);
  return createAccountUpdate(account.id, {
    status: isCancelled ? 'idle' : statusIfEnded,
    lastErrorCode: isCancelled ? null : lastErrorCode,
    lastRunAt: ports.clock.getTime(),
    lastAddedCount: addedCount,
  });
}

/** Archives the account's new mail and records the outcome on the account. */
export async function syncAccount(
  archive: Archive,
  run: ActiveRun,
  account: Account,
): Promise<void> {
  run.phase = 'connecting';
  await run.commit([createAccountUpdate(account.id, { status: 'running' })]);
  let errorCode: ErrorCode | null = null;
  try {
    await withAccountRun(archive, run, account, archiveAccount);
  } catch (error) {
    errorCode = run.getErrorCode(error);
    throw error;
  } finally {
    run.phase = null;
    await run.commit([createStatusUpdate(archive, run, account, errorCode)]);
  }
}
