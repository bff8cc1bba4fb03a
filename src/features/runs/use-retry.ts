import { router } from 'expo-router';

import type { Run } from '../../core/archive/runs/run';
import type { Account } from '../../core/storage/accounts';
import type { Action } from '../../ui/button';
import { useArchive } from '../session/archive-context';
import { findRunRequest, useStartRun, type RunRequest } from './start-run';
import { createSyncRequest } from './sync-request';

/** Returns the action that repeats `run`, where there is one, and the error of a refused start. */
export function useRetry(run: Run, accounts: Account[]): { action?: Action; error: unknown } {
  const archive = useArchive();
  const start = useStartRun();
  const createAction = (request: RunRequest) => ({
    action: { label: 'Retry', onPress: () => start.mutate({ ...request, replacesScreen: true }) },
    error: start.error,
  });

  if (run.kind === 'sync') {
    const accountIds = new Set([run.accountId, ...run.sources.map(({ accountId }) => accountId)]);
    const runAccounts = accounts.filter(({ id }) => accountIds.has(id));
    // A run that ended while connecting to several accounts has no sources that name them.
    const isAccountUnknown = run.accountId === null && run.sources.length === 0;
    const retriedAccounts = isAccountUnknown ? accounts : runAccounts;
    return retriedAccounts.length > 0
      ? createAction(createSyncRequest(retriedAccounts))
      : { error: null };
  }
  const request = findRunRequest(archive, run.id);
  if (request?.isRetryable) {
    return createAction(request);
  }
  if (run.kind === 'import') {
    // Access to a picked file ends with its run.
    return {
      action: { label: 'Import again', onPress: () => router.replace('/import') },
      error: null,
    };
  }
  if (run.kind === 'backupRestore') {
    return {
      action: { label: 'Restore again', onPress: () => router.replace('/restore-backup') },
      error: null,
    };
  }
  return { error: null };
}
