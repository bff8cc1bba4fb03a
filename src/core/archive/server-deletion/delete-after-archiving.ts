import { createDeletionUpdate, listRequestedCopies } from '../../storage/server-deletions';
import type { RunSource } from '../runs/run';
import { formatMailboxName } from '../server/server-mailbox';
import { addMailboxSource } from '../sync/account-run';
import type { AccountRun, AccountMailbox } from '../sync/types';
import { deleteServerCopies, groupByMailbox } from './delete-server-copies';
import { createAutomaticScope } from './deletion-scope';

/** A mailbox that this run did not read has no source for its counts yet. */
function findOrAddSource(accountRun: AccountRun, mailbox: AccountMailbox): RunSource {
  const mailboxName = formatMailboxName(mailbox);
  const source = accountRun.run.sources.find(
    ({ accountId, name, role, state }) =>
      state !== 'excluded' &&
      accountId === accountRun.account.id &&
      name === mailboxName &&
      role === mailbox.role,
  );
  if (source) return source;
  const newSource = addMailboxSource(accountRun, mailbox);
  newSource.state = 'completed';
  return newSource;
}

/**
 * The last step of an account's sync: deletes the server copies of the messages that this run
 * added, and finishes the deletions that an earlier run left pending.
 */
export async function deleteAfterArchiving(accountRun: AccountRun): Promise<void> {
  const { archive, run, account, mailboxes } = accountRun;
  if (!account.deleteAfterArchive) return;
  const locations = await listRequestedCopies(archive.database, account.id, run.id);
  if (locations.length === 0) return;

  run.phase = 'deletingFromServer';
  const scope = createAutomaticScope(account, mailboxes);
  const groups = groupByMailbox(mailboxes, scope, locations);
  // A duplicate in a second mailbox becomes pending before the first copy stops being so.
  const confirmedLocations = groups
    .filter(({ mailbox }) => scope.isMailboxConfirmed(mailbox))
    .flatMap((group) => group.locations);
  await run.commit(createDeletionUpdate(account.id, confirmedLocations, 'pending'));

  for (const group of groups) {
    await deleteServerCopies(accountRun, scope, group, findOrAddSource(accountRun, group.mailbox));
  }
  run.phase = null;
}
