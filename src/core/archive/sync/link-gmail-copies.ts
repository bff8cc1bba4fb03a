import { isInInterval, toTimeInterval } from '../../date-range';
import {
  createLocationUpsert,
  listGmailLocations,
  type ServerLocation,
} from '../../storage/server-locations';
import type { RunSource } from '../runs/run';
import type { AccountRun, MailboxPlan, PendingMessage } from './types';

const COMMIT_SIZE = 500;

function countCopy(source: RunSource, { state }: ServerLocation): void {
  if (state === 'deletedByUser') {
    source.totalAmount -= 1;
  } else {
    source.counts[state === 'archived' ? 'duplicateCount' : 'outOfRangeCount'] += 1;
    source.completedAmount += 1;
  }
}

/**
 * Records the messages that were already handled under another Gmail label, without downloading
 * them. Returns the other messages.
 */
export async function linkGmailCopies(
  { archive, run, account }: AccountRun,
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
  for (let offset = 0; offset < copies.length; offset += COMMIT_SIZE) {
    await run.checkpoint();
    const locations = copies.slice(offset, offset + COMMIT_SIZE);
    await run.commit(locations.map((location) => createLocationUpsert(location, false)));
    for (const location of locations) countCopy(source, location);
  }
  return messages.filter(({ gmailMessageId }) => !knownLocations.has(gmailMessageId));
}
