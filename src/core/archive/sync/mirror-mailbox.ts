import { createAccountUpdate } from '../../storage/accounts';
import { createUpdateStatement } from '../../storage/sql';
import { createDistinctMailbox, findOrCreateMailbox } from '../mailboxes/create-mailbox';
import type { AccountRun, AccountMailbox } from './types';

async function getRootMailboxId({ archive, run, account }: AccountRun): Promise<string> {
  if (account.rootMailboxId === null) {
    const options = { parentId: null, name: account.label };
    const rootMailboxId = await createDistinctMailbox(archive, options);
    await run.commit([createAccountUpdate(account.id, { rootMailboxId })]);
    account.rootMailboxId = rootMailboxId;
  }
  return account.rootMailboxId;
}

async function getParentId(
  accountRun: AccountRun,
  nameSegments: readonly string[],
): Promise<string> {
  const parentSegments = nameSegments.slice(0, -1);
  const name = parentSegments[parentSegments.length - 1];
  if (name === undefined) return getRootMailboxId(accountRun);
  const parentKey = JSON.stringify(parentSegments);
  const parent = accountRun.mailboxes.find(
    (mailbox) => JSON.stringify(mailbox.nameSegments) === parentKey,
  );
  if (parent) return getMirrorMailboxId(accountRun, parent);
  const parentId = await getParentId(accountRun, parentSegments);
  return findOrCreateMailbox(accountRun.archive, { parentId, name });
}

/**
 * Returns the archive mailbox for a server mailbox, and creates it with its ancestors on first
 * use. The link is by id, so the user can rename or move it.
 */
export async function getMirrorMailboxId(
  accountRun: AccountRun,
  { selection, nameSegments, role }: AccountMailbox,
): Promise<string> {
  if (selection.mailboxId === null) {
    const parentId = await getParentId(accountRun, nameSegments);
    const name = nameSegments[nameSegments.length - 1] ?? '';
    const mailboxId = await findOrCreateMailbox(accountRun.archive, { parentId, name, role });
    await accountRun.run.commit([
      createUpdateStatement('server_mailboxes', selection.id, { mailbox_id: mailboxId }),
    ]);
    selection.mailboxId = mailboxId;
  }
  return selection.mailboxId;
}
