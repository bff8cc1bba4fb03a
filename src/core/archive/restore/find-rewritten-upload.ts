import type { Database } from '../../ports/database';
import type { Message } from '../../storage/messages';
import { findPendingUpload, listClaimedUids } from '../../storage/pending-uploads';
import { queryNumber } from '../../storage/sql';
import type { CandidateIdentity } from './destination-index';

async function hasUniqueMessageId(database: Database, message: Message): Promise<boolean> {
  if (message.messageIdHeader === null) return false;
  const sameKeyCount = await queryNumber(
    database,
    'SELECT count(*) FROM messages WHERE dedup_key = (SELECT dedup_key FROM messages WHERE id = ?)',
    [message.id],
  );
  return sameKeyCount === 1;
}

/**
 * Returns the UID of an upload of `message` that Exchange rewrote, among the `candidates` that have
 * its date. Returns null in doubt, because a second copy is better than none.
 */
export async function findRewrittenUpload(
  database: Database,
  serverMailboxId: number,
  message: Message,
  candidates: readonly CandidateIdentity[],
): Promise<number | null> {
  // Exchange gives a Message-ID to a message that has none.
  const sameIdCandidates = candidates.filter(
    ({ messageId }) => message.messageIdHeader === null || messageId === message.messageIdHeader,
  );
  if (sameIdCandidates.length === 0) return null;

  const upload = await findPendingUpload(database, { serverMailboxId, messageId: message.id });
  const uids = sameIdCandidates.map(({ uid }) => uid);
  const claimedUids = new Set(await listClaimedUids(database, serverMailboxId, uids));
  const possibleUploads = sameIdCandidates.filter(
    ({ uid }) => uid > (upload?.precedingUid ?? 0) && !claimedUids.has(uid),
  );

  if (await hasUniqueMessageId(database, message)) return possibleUploads[0]?.uid ?? null;
  if (upload === null || upload.isDateShared) return null;
  return possibleUploads.find(({ subject }) => subject === message.subject)?.uid ?? null;
}
