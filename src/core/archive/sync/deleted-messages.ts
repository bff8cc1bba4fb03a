import { createDeletedByUserRemoval } from '../../storage/server-locations';
import type { Archive } from '../archive';

/** Lets the next sync archive the account's messages that the user deleted from the archive. */
export function allowDeletedMessages(
  { database, runs }: Archive,
  accountId: string,
): Promise<void> {
  return runs.executeExclusively(() =>
    database.executeBatch([createDeletedByUserRemoval(accountId)]),
  );
}
