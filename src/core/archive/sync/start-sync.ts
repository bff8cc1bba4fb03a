import { getAccount, type Account } from '../../storage/accounts';
import type { Archive } from '../archive';
import { fetchExternalContent } from '../external-content/fetch-external-content';
import type { ActiveRun } from '../runs/active-run';
import { isRunEndingError } from '../runs/run';
import type { RunHandle } from '../runs/run-manager';
import { assertOnline } from '../server/assert-online';
import { reportAccountFailure } from './account-run';
import { syncAccount } from './sync-account';

type AccountSummary = Pick<Account, 'id' | 'label'>;

async function syncAccounts(
  archive: Archive,
  run: ActiveRun,
  accounts: readonly AccountSummary[],
): Promise<void> {
  await assertOnline(archive.ports.network);
  const errors: unknown[] = [];
  for (const account of accounts) {
    try {
      // The caller's copy may be stale, and no edit is possible once the run has started.
      await syncAccount(archive, run, await getAccount(archive.database, account.id));
    } catch (error) {
      const errorCode = run.getErrorCode(error);
      if (errorCode === 'limitReached') await fetchExternalContent(archive, run);
      if (isRunEndingError(errorCode)) throw error;
      if (accounts.length > 1) reportAccountFailure(run, account, errorCode);
      errors.push(error);
    }
  }
  if (errors.length > 0 && errors.length === accounts.length) throw errors[0];
  await fetchExternalContent(archive, run);
}

/**
 * Archives the new mail of `accounts`, with one source per mailbox. An account that fails does not
 * stop the others, and the run fails only if they all do. Throws `archiveBusy`.
 */
export function startSync(archive: Archive, accounts: readonly AccountSummary[]): RunHandle {
  const onlyAccount = accounts.length === 1 ? accounts[0] : undefined;
  const title = onlyAccount?.label ?? `${accounts.length} accounts`;
  return archive.runs.startRun({ kind: 'sync', title, accountId: onlyAccount?.id ?? null }, (run) =>
    syncAccounts(archive, run, accounts),
  );
}
