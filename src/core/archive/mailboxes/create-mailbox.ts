import Joi from 'joi';

import { ArchiveError } from '../../errors/archive-error';
import { createRandomId } from '../../random-id';
import { createMailboxInsert, findMailboxId, type MailboxRole } from '../../storage/mailboxes';
import type { Archive } from '../archive';
import { mailboxNameSchema, toMailboxName } from './mailbox-name';

interface MailboxOptions {
  parentId: string | null;
  name: string;
  role?: MailboxRole | null;
}

export async function assertNameAvailable(
  archive: Archive,
  parentId: string | null,
  name: string,
): Promise<void> {
  if ((await findMailboxId(archive.database, parentId, name)) !== null) {
    throw new ArchiveError(
      'mailboxNameInUse',
      `parentId ${String(parentId)} has a child with this name`,
    );
  }
}

/** For a name that the user typed. Throws `mailboxNameInUse`. Returns the id. */
export async function createMailbox(archive: Archive, options: MailboxOptions): Promise<string> {
  const { parentId, role = null } = options;
  const name = Joi.attempt(options.name, mailboxNameSchema);
  await assertNameAvailable(archive, parentId, name);
  const id = createRandomId(archive.ports.crypto);
  const createdAt = archive.ports.clock.getTime();
  await archive.database.executeBatch([
    createMailboxInsert({ id, parentId, name, role, createdAt }),
  ]);
  return id;
}

/** Always creates a mailbox, numbering the name if a sibling has it. Returns the id. */
export async function createDistinctMailbox(
  archive: Archive,
  options: MailboxOptions,
): Promise<string> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = toMailboxName(options.name, copyNumber === 1 ? '' : ` (${copyNumber})`);
    if ((await findMailboxId(archive.database, options.parentId, name)) === null) {
      return createMailbox(archive, { ...options, name });
    }
  }
}

/** Returns the id of the child with this name, which is created if it does not exist. */
export async function findOrCreateMailbox(
  archive: Archive,
  options: MailboxOptions,
): Promise<string> {
  const name = toMailboxName(options.name);
  const existingId = await findMailboxId(archive.database, options.parentId, name);
  return existingId ?? createMailbox(archive, { ...options, name });
}
