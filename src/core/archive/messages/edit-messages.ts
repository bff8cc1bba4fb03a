import { removeQueuedFiles } from '../../storage/file-maintenance';
import { createMessageDeletion, createMoveUpdate } from '../../storage/messages';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';

export function moveMessages(
  archive: Archive,
  messageIds: readonly number[],
  mailboxId: string,
): Promise<void> {
  return archive.database.executeBatch([createMoveUpdate(messageIds, mailboxId)]);
}

/** Throws `archiveBusy` during a run, which may be deleting the server's copies. */
export function deleteMessages(archive: Archive, messageIds: readonly number[]): Promise<void> {
  return archive.runs.executeExclusively(async () => {
    await archive.database.executeBatch(createMessageDeletion({ messageIds }, 'deletedByUser'));
    await removeQueuedFiles(archive, createTimeSlicer(archive.ports.clock));
  });
}
