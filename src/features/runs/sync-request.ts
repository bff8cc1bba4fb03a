import { assertOnline } from '../../core/archive/server/assert-online';
import { startSync } from '../../core/archive/sync/start-sync';
import type { Account } from '../../core/storage/accounts';
import type { RunRequest } from './start-run';

/** Without a connection the request is refused, so no failed run enters the history. */
export function createSyncRequest(accounts: Account[]): RunRequest {
  return {
    async startRun(archive) {
      await assertOnline(archive.ports.network);
      return startSync(archive, accounts);
    },
  };
}
