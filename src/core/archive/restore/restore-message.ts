import { getErrorCode, type ErrorCode } from '../../errors/archive-error';
import type { AppendedUid } from '../../imap/commands/append';
import type { MailboxIdentity } from '../../imap/connection';
import { createDamagedUpdate, type Message } from '../../storage/messages';
import { createLocationUpsert } from '../../storage/server-locations';
import { createUpdateStatement, queryNumber } from '../../storage/sql';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { isDisconnection } from '../server/classify-error';
import { toWireFormat } from '../server/message-fingerprints';
import type { ServerSession } from '../server/server-session';
import type { DestinationIndex } from './destination-index';
import { getUploadDate } from './upload-date';
import { uploadMessage } from './upload-message';

/** After one of these, the server certainly holds no new copy. */
const REFUSAL_CODES: ErrorCode[] = ['uploadTooLarge', 'uploadRefused', 'serverFull'];

export interface RestoreContext {
  archive: Archive;
  run: ActiveRun;
  session: ServerSession;
  isExchange: boolean;
  destination: MailboxIdentity & { serverMailboxId: number };
  index: DestinationIndex;
  recordedUidsByMessageId: ReadonlyMap<number, readonly number[]>;
}

function setRestoredMark(run: ActiveRun, message: Message, isRestored: boolean): Promise<void> {
  const values = { is_restored: Number(isRestored) };
  return run.commit([createUpdateStatement('messages', message.id, values)]);
}

async function readWireMessage({ archive, run }: RestoreContext, message: Message) {
  try {
    return toWireFormat(archive.ports.encoding, await archive.files.readFile(message));
  } catch (error) {
    await run.commit([createDamagedUpdate([message.id], true)]);
    throw error;
  }
}

/** Exchange rewrites uploaded mail, which a sync would otherwise take for a new message. */
async function recordLocation(
  { run, destination }: RestoreContext,
  message: Message,
  appendedUid: AppendedUid | null,
): Promise<void> {
  if (appendedUid?.uidValidity !== destination.uidValidity) return;
  const location = {
    ...appendedUid,
    serverMailboxId: destination.serverMailboxId,
    state: 'archived',
    messageId: message.id,
    messageDate: message.date,
    gmailMessageId: null,
  } as const;
  await run.commit([createLocationUpsert(location, false)]);
}

/**
 * Recognizes an upload without a recorded UID that Exchange rewrote. Its Message-ID and date
 * identify it only if no other archived message has that Message-ID.
 */
async function hasRewrittenUpload(
  { archive, index, isExchange }: RestoreContext,
  message: Message,
): Promise<boolean> {
  if (!isExchange || !index.hasMatchingUpload(message)) return false;
  const sameKeyCount = await queryNumber(
    archive.database,
    'SELECT count(*) FROM messages WHERE dedup_key = (SELECT dedup_key FROM messages WHERE id = ?)',
    [message.id],
  );
  return sameKeyCount === 1;
}

/** Uploads `message` unless the destination has it. Resolves to the count to increment. */
export async function restoreMessage(
  context: RestoreContext,
  message: Message,
): Promise<'succeededCount' | 'duplicateCount'> {
  const { run, session, destination, index } = context;
  const wireMessage = await readWireMessage(context, message);
  const recordedUids = context.recordedUidsByMessageId.get(message.id) ?? [];
  const hasCopy =
    (await index.hasCopy(message, wireMessage, recordedUids)) ||
    (message.isRestored && (await hasRewrittenUpload(context, message)));

  // Committed first, so that no crash leaves an uploaded copy that server deletion may take.
  await setRestoredMark(run, message, true);
  if (hasCopy) return 'duplicateCount';

  try {
    const appendedUid = await uploadMessage(session, {
      path: destination.path,
      rawMessage: wireMessage,
      flags: message.flags,
      internalDate: getUploadDate(message),
    });
    await recordLocation(context, message, appendedUid);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (REFUSAL_CODES.includes(errorCode)) await setRestoredMark(run, message, message.isRestored);
    if (!isDisconnection(errorCode)) throw error;
    // The connection may have ended after the server stored the message.
    await index.loadCandidates([message]);
    const wasStored =
      (await index.hasCopy(message, wireMessage, [])) ||
      (await hasRewrittenUpload(context, message));
    if (!wasStored) throw error;
  }
  return 'succeededCount';
}
