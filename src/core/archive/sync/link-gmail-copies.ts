import { isInInterval, toTimeInterval } from '../../date-range';
import {
  createLocationUpsert,
  listGmailLocations,
  type ServerLocation,
} from '../../storage/server-locations';
import type { AccountSync, MailboxPlan, PendingMessage } from './types';

/**
 * Records the messages that were already handled under another Gmail label, without downloading
 * them. Returns the other messages.
 */
export async function linkGmailCopies(
  { archive, run, account }: AccountSync,
  { selection, uidValidity, source }: MailboxPlan,
  messages: readonly PendingMessage[],
): Promise<readonly PendingMessage[]> {
  const gmailMessageIds = messages.flatMap(({ gmailMessageId }) => gmailMessageId ?? []);
  if (gmailMessageIds.length === 0) return messages;

  const interval = toTimeInterval(account);
  const knownLocations = new Map<string | null, ServerLocation>();
  for (const location of await listGmailLocations(archive.database, account.id, gmailMessageIds)) {
    const isNowInRange =
      location.state === 'outOfRange' && isInInterval(location.messageDate, interval);
    const isArchived = knownLocations.get(location.gmailMessageId)?.state === 'archived';
    if (!isNowInRange && !isArchived) knownLocations.set(location.gmailMessageId, location);
  }

  const copies = messages.flatMap(({ uid, gmailMessageId }) => {
    const location = knownLocations.get(gmailMessageId);
    return location ? { ...location, serverMailboxId: selection.id, uidValidity, uid } : [];
  });
  await run.commit(copies.map((location) => createLocationUpsert(location, false)));
  for (const { state } of copies) {
    if (state === 'deletedByUser') {
      source.totalAmount -= 1;
    } else {
      source.counts[state === 'archived' ? 'duplicateCount' : 'outOfRangeCount'] += 1;
      source.completedAmount += 1;
    }
  }
  return messages.filter(({ gmailMessageId }) => !knownLocations.has(gmailMessageId));
}
