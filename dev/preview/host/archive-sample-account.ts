import {
  createAccount,
  saveMailboxSelection,
} from '../../../src/core/archive/accounts/edit-account';
import { closeArchive, openArchive } from '../../../src/core/archive/archive';
import { DEFAULT_SETTINGS } from '../../../src/core/archive/settings';
import { startSync } from '../../../src/core/archive/sync/start-sync';
import { OPEN_DATE_RANGE } from '../../../src/core/date-range';
import type { Ports } from '../../../src/core/ports/ports';
import { listAccounts } from '../../../src/core/storage/accounts';
import type { SampleAccount } from '../protocol';

/** Uses the app's own use cases, so the result is what a user's first run leaves. */
export async function archiveSampleAccount(ports: Ports, account: SampleAccount): Promise<void> {
  const { password, ...login } = account;
  const archive = await openArchive(ports, DEFAULT_SETTINGS);
  try {
    const accountId = await createAccount(
      archive,
      { ...login, label: 'Personal', provider: 'imap', authMethod: 'password' },
      password,
    );
    await saveMailboxSelection(archive, accountId, {
      ...OPEN_DATE_RANGE,
      selectionMode: 'exclude',
      selectedPaths: [],
      archiveOrder: 'newest',
      fetchExternal: true,
      deleteAfterArchive: false,
      deletionConfirmedPaths: [],
    });
    const accounts = await listAccounts(archive.database);
    const { state, errorCode } = await startSync(archive, accounts).completion;
    if (state === 'failed') throw new Error(`Seeding failed with errorCode ${String(errorCode)}`);
  } finally {
    await closeArchive(archive);
  }
}
