import { createLocationUpsert } from '../../storage/server-locations';
import { ingestMessages } from '../ingest/ingest-messages';
import type { IngestOutcome } from '../ingest/types';
import { downloadMessages, type DownloadedMessage } from './download-messages';
import { getMirrorMailboxId } from './mirror-mailbox';
import type { AccountSync, MailboxPlan, PendingMessage } from './types';

/** Downloads `messages` of `mailbox` and commits each with its location. */
export function storeMessages(
  sync: AccountSync,
  mailbox: MailboxPlan,
  messages: readonly PendingMessage[],
): Promise<void> {
  const { archive, run, account } = sync;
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

  return ingestMessages(archive, downloadMessages(sync, mailbox, messages), {
    run,
    source,
    accountId: account.id,
    dateRange: account,
    fetchExternal: account.fetchExternal,
    resolveMailboxId: () => getMirrorMailboxId(sync, mailbox),
    createStatements,
  });
}
