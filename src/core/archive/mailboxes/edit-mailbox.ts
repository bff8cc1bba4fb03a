import Joi from 'joi';

import { removeQueuedFiles } from '../../storage/file-maintenance';
import { createMessageDeletion } from '../../storage/messages';
import { createUpdateStatement } from '../../storage/sql';
import { createTimeSlicer } from '../../time-slicer';
import type { Archive } from '../archive';
import { assertNameAvailable } from './create-mailbox';
import { mailboxNameSchema } from './mailbox-name';
import { getMailbox, listSubtreeIds } from './mailbox-tree';

/** Renames the mailbox, moves it under another parent, or both. Throws `mailboxNameInUse`. */
export async function updateMailbox(
  archive: Archive,
  mailboxId: string,
  changes: { name?: string; parentId?: string | null },
): Promise<void> {
  const mailbox = await getMailbox(archive, mailboxId);
  if (mailbox === null) throw new Error(`No mailbox has mailboxId ${mailboxId}`);
  const name = Joi.attempt(changes.name ?? mailbox.name, mailboxNameSchema);
  const { parentId = mailbox.parentId } = changes;
  if (name === mailbox.name && parentId === mailbox.parentId) return;

  if (parentId !== null && (await listSubtreeIds(archive, mailboxId)).includes(parentId)) {
    throw new Error(`parentId ${parentId} is within the subtree of mailboxId ${mailboxId}`);
  }
  await assertNameAvailable(archive, parentId, name);
  await archive.database.executeBatch([
    createUpdateStatement('mailboxes', mailboxId, { name, parent_id: parentId }),
  ]);
}

/** Deletes the mailbox, its descendants and their messages. Throws `archiveBusy` during a run. */
export function deleteMailbox(archive: Archive, mailboxId: string): Promise<void> {
  return archive.runs.executeExclusively(async () => {
    const mailboxIds = await listSubtreeIds(archive, mailboxId);
    await archive.database.executeBatch([
      ...createMessageDeletion({ mailboxIds }, 'deletedByUser'),
      { sql: 'DELETE FROM mailboxes WHERE id = ?', parameters: [mailboxId] },
    ]);
    await removeQueuedFiles(archive, createTimeSlicer(archive.ports.clock));
  });
}
