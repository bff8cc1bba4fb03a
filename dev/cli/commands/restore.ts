import { startRestore } from '../../../src/core/archive/restore/start-restore';
import { sumCounts } from '../../../src/core/archive/runs/run';
import { getAccount } from '../../../src/core/storage/accounts';
import { listMessageIds } from '../../../src/core/storage/messages';
import { findOrCreateAccount } from '../account-url';
import type { Command } from '../command';
import { EMPTY_SUMMARY, summarizeRun } from '../run-summary';

export const restoreCommand: Command = {
  synopsis: 'URL',
  operandCount: 'one',

  async *execute({ archive, operands: [url = ''] }) {
    const account = await getAccount(archive.database, await findOrCreateAccount(archive, url));
    const messageIds = await listMessageIds(archive.database, {}, 'oldest');
    if (messageIds.length === 0) {
      yield { ...EMPTY_SUMMARY, restoredCount: 0 };
      return;
    }
    const run = await startRestore(archive, { account, path: 'INBOX', messageIds }).completion;
    yield { ...summarizeRun(run), restoredCount: sumCounts(run.sources).succeededCount };
  },
};
