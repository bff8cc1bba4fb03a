import { getErrorCode, type ErrorCode } from '../../errors/archive-error';
import type { MailboxIdentity } from '../../imap/connection';
import type { SqlStatement } from '../../ports/database';
import { executeSteps } from '../../steps';
import { createDamagedUpdate, type Message } from '../../storage/messages';
import {
  createPendingUploadInsert,
  createPendingUploadRemoval,
} from '../../storage/pending-uploads';
import { createLocationUpsert } from '../../storage/server-locations';
import { createUpdateStatement } from '../../storage/sql';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { isDisconnection } from '../server/classify-error';
import { toWireFormat } from '../server/message-fingerprints';
import type { ServerSession } from '../server/server-session';
import type { DestinationIndex } from './destination-index';
import { findRewrittenUpload } from './find-rewritten-upload';
import { getUploadDate } from './upload-date';
import { uploadMessage } from './upload-message';

/** After one of these, the server certainly holds no new copy. */
const REFUSAL_CODES: ErrorCode[] = ['uploadTooLarge', 'uploadRefused', 'serverFull'];

export interface RestoreContext {
  archive: Archive;
  run: ActiveRun;
  session: ServerSession;
  isExchange: boolean;
  /** `precedingUid` is the mailbox's highest UID before this run's uploads. */
  destination: MailboxIdentity & { serverMailboxId: number; precedingUid: number };
  index: DestinationIndex;
  recordedUidsByMessageId: ReadonlyMap<number, readonly number[]>;
}

function createRestoredUpdate(message: Message, isRestored: boolean): SqlStatement {
  return createUpdateStatement('messages', message.id, { is_restored: Number(isRestored) });
}

async function readWireMessage({ archive, run }: RestoreContext, message: Message) {
  const rawMessage = await archive.files.readFile(message).catch(async (error: unknown) => {
    await run.commit([createDamagedUpdate([message.id], true)]);
    throw error;
  });
  return executeSteps(toWireFormat(archive.ports.encoding, rawMessage), () => run.checkpoint());
}

/** Exchange rewrites uploaded mail, which a sync would otherwise take for a new message. */
function recordLocation(
  { run, destination: { serverMailboxId, uidValidity } }: RestoreContext,
  message: Message,
  uid: number,
): Promise<void> {
  const location = {
    serverMailboxId,
    uidValidity,
    uid,
    state: 'archived',
    messageId: message.id,
    messageDate: message.date,
    gmailMessageId: null,
  } as const;
  return run.commit([createLocationUpsert(location, false), createPendingUploadRemoval(location)]);
}

/** Resolves to true, and records the UID, if Exchange has an earlier upload of `message`. */
async function recognizeRewrittenUpload(
  context: RestoreContext,
  message: Message,
): Promise<boolean> {
  const { archive, index, destination, isExchange } = context;
  if (!isExchange) return false;
  const uid = await findRewrittenUpload(
    archive.database,
    destination.serverMailboxId,
    message,
    index.listCandidates(message),
  );
  if (uid !== null) await recordLocation(context, message, uid);
  return uid !== null;
}

/** Uploads `message` unless the destination has it. Resolves to the count to increment. */
export async function restoreMessage(
  context: RestoreContext,
  message: Message,
): Promise<'succeededCount' | 'duplicateCount'> {
  const { run, session, destination, index, isExchange } = context;
  const wireMessage = await readWireMessage(context, message);
  const recordedUids = context.recordedUidsByMessageId.get(message.id) ?? [];
  const hasCopy =
    (await index.hasCopy(message, wireMessage, recordedUids)) ||
    (message.isRestored && (await recognizeRewrittenUpload(context, message)));
  if (hasCopy) {
    await run.commit([createRestoredUpdate(message, true)]);
    return 'duplicateCount';
  }

  // Committed first, so that no crash leaves an uploaded copy that server deletion may take, or
  // that a retry cannot recognize.
  const upload = { ...destination, messageId: message.id, uploadDate: getUploadDate(message) };
  const uploadInserts = isExchange ? [createPendingUploadInsert(upload)] : [];
  await run.commit([createRestoredUpdate(message, true), ...uploadInserts]);

  try {
    const appendedUid = await uploadMessage(session, {
      path: destination.path,
      rawMessage: wireMessage,
      flags: message.flags,
      internalDate: upload.uploadDate,
    });
    if (appendedUid?.uidValidity === destination.uidValidity) {
      await recordLocation(context, message, appendedUid.uid);
    }
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (REFUSAL_CODES.includes(errorCode) && !message.isRestored) {
      await run.commit([createRestoredUpdate(message, false), createPendingUploadRemoval(upload)]);
    }
    if (!isDisconnection(errorCode)) throw error;
    // The connection may have ended after the server stored the message.
    await index.loadCandidates([message]);
    const wasStored =
      (await index.hasCopy(message, wireMessage, [])) ||
      (await recognizeRewrittenUpload(context, message));
    if (!wasStored) throw error;
  }
  return 'succeededCount';
}
