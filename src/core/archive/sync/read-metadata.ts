import { fetchMetadata, type MessageMetadata } from '../../imap/commands/fetch';
import { MailboxFetcher, type FetchCommand } from './mailbox-fetcher';
import type { AccountRun, MailboxPlan, PendingMessage } from './types';

/** A page can arrive at once, and parsing 5,000 responses would block the thread for 100 ms. */
const PAGE_SIZE = 1_000;

const fetchMetadataByUid: FetchCommand<MessageMetadata> = (connection, uids, onItem) =>
  fetchMetadata(connection, uids, (metadata) => onItem(metadata.uid, metadata));

/**
 * Fetches the sizes, flags, dates and labels that are not in `prefetchedMetadata`. A message without
 * them is recorded as failed.
 */
export async function readMetadata(
  accountRun: AccountRun,
  mailbox: MailboxPlan,
  uids: readonly number[],
  prefetchedMetadata: ReadonlyMap<number, MessageMetadata> = new Map(),
): Promise<PendingMessage[]> {
  const { run } = accountRun;
  const fetcher = new MailboxFetcher(accountRun, mailbox);
  const messages: PendingMessage[] = [];
  for (let offset = 0; offset < uids.length; offset += PAGE_SIZE) {
    await run.checkpoint();
    const pageUids = uids.slice(offset, offset + PAGE_SIZE);
    const missingUids = pageUids.filter((uid) => !prefetchedMetadata.has(uid));
    const result = await fetcher.fetchItems(missingUids, fetchMetadataByUid);
    if (result.fatalError) throw result.fatalError.error;
    for (const errorCode of result.errorCodesByUid.values()) {
      run.addIssue(mailbox.source, 'failed', { errorCode });
      mailbox.source.completedAmount += 1;
    }
    for (const uid of pageUids) {
      const metadata = prefetchedMetadata.get(uid) ?? result.itemsByUid.get(uid);
      if (metadata) messages.push({ mailbox, ...metadata });
    }
  }
  return messages;
}
