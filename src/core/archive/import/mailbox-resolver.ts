import type { Archive } from '../archive';
import { findOrCreateMailbox } from '../mailboxes/create-mailbox';

/** `new` is a top-level mailbox. If one has that name already, it is used. */
export type ImportTarget = { type: 'existing'; mailboxId: string } | { type: 'new'; name: string };

/** A label can have any number of slashes. Names past this depth are joined into the last one. */
const MAX_CHILD_DEPTH = 10;

/**
 * Returns a function that gives the id of the mailbox at `childPath` under `target`. A mailbox is
 * created on first use, so an import that adds nothing leaves none behind.
 */
export function createMailboxResolver(
  archive: Archive,
  target: ImportTarget,
): (childPath: readonly string[]) => Promise<string> {
  const mailboxIdsByPath = new Map<string, string>();

  async function findOrCreatePath(childPath: readonly string[]): Promise<string> {
    let parentId =
      target.type === 'existing'
        ? target.mailboxId
        : await findOrCreateMailbox(archive, { parentId: null, name: target.name });
    const lastName = childPath.slice(MAX_CHILD_DEPTH - 1).join('/');
    for (const name of [...childPath.slice(0, MAX_CHILD_DEPTH - 1), lastName]) {
      if (name !== '') {
        parentId = await findOrCreateMailbox(archive, { parentId, name });
      }
    }
    return parentId;
  }

  return async (childPath) => {
    const key = childPath.join('/');
    const mailboxId = mailboxIdsByPath.get(key) ?? (await findOrCreatePath(childPath));
    mailboxIdsByPath.set(key, mailboxId);
    return mailboxId;
  };
}
