import { getErrorCode, type ErrorCode } from '../../errors/archive-error';
import type { MessageMetadata } from '../../imap/commands/fetch';
import { executeSteps } from '../../steps';
import { createDamagedUpdate, type Message } from '../../storage/messages';
import {
  computeFingerprints,
  fetchWireMessage,
  toWireFormat,
} from '../server/message-fingerprints';
import { ensureMailboxOpen } from '../server/scan-mailbox';
import { getGmailLabels } from '../server/server-mailbox';
import { checkContent, checkMailbox, checkMessageRow, isInScanPeriod } from './retention-rules';
import type { MailboxDeletion, ServerCopy } from './types';

/** Reads the file back against its hash. The damaged mark makes the next sync repair it. */
async function checkArchivedFile(
  { archive, run }: MailboxDeletion,
  message: Message,
): Promise<ErrorCode | null> {
  try {
    return checkContent(archive.ports.encoding, await archive.files.readFile(message));
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'messageDamaged') await run.commit([createDamagedUpdate([message.id], true)]);
    return errorCode;
  }
}

/** Returns the reason to retain `copy` that the archive alone shows, or null. */
export async function checkArchivedCopy(
  deletion: MailboxDeletion,
  { message }: ServerCopy,
): Promise<ErrorCode | null> {
  const { mailbox, scope, isExchange } = deletion;
  return (
    checkMailbox(mailbox) ??
    (scope.isMailboxConfirmed(mailbox) ? null : 'mailboxUnconfirmed') ??
    checkMessageRow(message, isExchange) ??
    (await checkArchivedFile(deletion, message))
  );
}

async function hasSameContent(
  { archive, run, session, mailbox }: MailboxDeletion,
  copy: ServerCopy,
) {
  const { ports, files } = archive;
  const onProgress = () => run.checkpoint();
  const rawMessage = await files.readFile(copy.message);
  const serverMessage = await session.execute(async (connection) => {
    await ensureMailboxOpen(connection, { path: mailbox.path, uidValidity: copy.uidValidity });
    return fetchWireMessage(connection, copy.uid, onProgress);
  });
  if (serverMessage === null) return false;
  const wireMessage = await executeSteps(toWireFormat(ports.encoding, rawMessage), onProgress);
  const fingerprints = await executeSteps(computeFingerprints(ports, wireMessage), onProgress);
  const serverFingerprints = await executeSteps(
    computeFingerprints(ports, serverMessage),
    onProgress,
  );
  return fingerprints.some((value) => serverFingerprints.includes(value));
}

/** Returns the reason to retain `copy` that its current state on the server shows, or null. */
export async function checkServerCopy(
  deletion: MailboxDeletion,
  copy: ServerCopy,
  metadata: MessageMetadata,
): Promise<ErrorCode | null> {
  const { archive, mailbox, scope, isExchange } = deletion;
  if (metadata.gmailMessageId !== copy.gmailMessageId) return 'serverCopyChanged';
  if (getGmailLabels(mailbox, metadata).some(scope.isLabelProtected)) return 'labelExcluded';
  if (!isExchange) return null;
  if (isInScanPeriod(metadata, archive.ports.clock.getTime())) return 'messageTooRecent';
  // A copy that was archived during the scan may lack attachments that the server now has.
  const mayBeStub = isInScanPeriod(metadata, copy.message.archivedAt);
  return mayBeStub && !(await hasSameContent(deletion, copy)) ? 'serverCopyChanged' : null;
}
