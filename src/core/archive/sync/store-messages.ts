import { createLocationUpsert } from '../../storage/server-locations';
import { ingestMessages } from '../ingest/ingest-messages';
import type { IngestOutcome } from '../ingest/types';
import type { DownloadedMessage, MailboxDownload } from './download-messages';
import { getMirrorMailboxId } from './mirror-mailbox';
import type { AccountRun } from './types';

/** Commits each message of `download` with its location. */
export async function storeMessages(
  accountRun: AccountRun,
  download: MailboxDownload,
  onReceived?: () => void,
): Promise<void> {
  const { archive, run, account } = accountRun;
  const { mailbox } = download;
  const { selection, uidValidity, source } = mailbox;
  const deletesAddedMessages = account.deleteAfterArchive && selection.isDeletionConfirmed;

  function createStatements({ uid, gmailMessageId }: DownloadedMessage, outcome: IngestOutcome) {
    const content =
      outcome.type === 'outOfRange'
        ? ({ state: 'outOfRange', messageId: null } as const)
        : ({ state: 'archived', messageId: outcome.messageId } as const);
    const location = {
      serverMailboxId: selection.id,
      uidValidity,
      uid,
      messageDate: outcome.date,
      gmailMessageId,
      ...content,
    };
    return [createLocationUpsert(location, deletesAddedMessages && outcome.type === 'added')];
  }

  try {
    await ingestMessages(archive, download.readBatches(onReceived), {
      run,
      source,
      accountId: account.id,
      dateRange: account,
      fetchExternal: account.fetchExternal,
      resolveMailboxId: () => getMirrorMailboxId(accountRun, mailbox),
      createStatements,
    });
  } finally {
    await download.waitUntilIdle();
  }
}
