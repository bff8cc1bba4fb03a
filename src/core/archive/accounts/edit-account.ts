import Joi from 'joi';

import { createRandomId } from '../../random-id';
import {
  createAccountInsert,
  createAccountUpdate,
  getAccount,
  type AccountConnection,
  type AccountOptions,
} from '../../storage/accounts';
import {
  createDeletionConfirmationUpdate,
  createLocationReset,
  createSelectionUpdate,
} from '../../storage/server-mailboxes';
import type { Archive } from '../archive';
import { accountConnectionSchema, accountOptionsSchema } from './account-schema';
import { deleteSecret, writeSecret } from './account-secrets';

export interface MailboxSelection extends AccountOptions {
  /** Wire names of the checked mailboxes. */
  selectedPaths: readonly string[];
  /** Wire names of the mailboxes that the deletion confirmation covered. */
  deletionConfirmedPaths: readonly string[];
}

export function isSameLogin(first: AccountConnection, second: AccountConnection): boolean {
  return (
    first.host === second.host && first.port === second.port && first.username === second.username
  );
}

export function getSecretRef(accountId: string): string {
  return `account.${accountId}`;
}

/** Saves nothing if the keychain is unavailable. Returns the account's id. */
export async function createAccount(
  { ports, database }: Archive,
  input: AccountConnection,
  secret: string,
): Promise<string> {
  const connection = Joi.attempt(input, accountConnectionSchema);
  const id = createRandomId(ports.crypto);
  const secretRef = getSecretRef(id);
  await writeSecret(ports.secrets, secretRef, secret);
  try {
    const createdAt = ports.clock.getTime();
    await database.executeBatch([createAccountInsert({ ...connection, id, secretRef, createdAt })]);
  } catch (error) {
    await deleteSecret(ports.secrets, secretRef);
    throw error;
  }
  return id;
}

/**
 * A null `secret` keeps the stored one. Another host, port or username is another mail store, so
 * it discards the server locations and turns deletion off.
 */
export function updateAccount(
  { ports, database, runs }: Archive,
  accountId: string,
  input: AccountConnection,
  secret: string | null,
): Promise<void> {
  return runs.executeExclusively(async () => {
    const connection = Joi.attempt(input, accountConnectionSchema);
    const account = await getAccount(database, accountId);
    const statements = [createAccountUpdate(accountId, connection)];
    if (secret !== null) {
      await writeSecret(ports.secrets, account.secretRef, secret);
      if (account.status === 'error') {
        statements.push(createAccountUpdate(accountId, { status: 'idle', lastErrorCode: null }));
      }
    }
    if (!isSameLogin(account, connection)) {
      statements.push(
        ...createLocationReset(accountId),
        ...createDeletionConfirmationUpdate(accountId, []),
        createAccountUpdate(accountId, {
          deleteAfterArchive: false,
          quotaUsedBytes: null,
          quotaLimitBytes: null,
        }),
      );
    }
    await database.executeBatch(statements);
  });
}

/** Turning deletion off cancels the pending deletions. */
export function saveMailboxSelection(
  { database, runs }: Archive,
  accountId: string,
  selection: MailboxSelection,
): Promise<void> {
  return runs.executeExclusively(async () => {
    const options = Joi.attempt(selection, accountOptionsSchema);
    const confirmedPaths = options.deleteAfterArchive ? selection.deletionConfirmedPaths : [];
    await database.executeBatch([
      createAccountUpdate(accountId, options),
      ...createSelectionUpdate(accountId, selection.selectedPaths),
      ...createDeletionConfirmationUpdate(accountId, confirmedPaths),
    ]);
  });
}

/** Needs no mailbox list, so it works offline. Cancels the pending deletions. */
export function disableServerDeletion(
  { database, runs }: Archive,
  accountId: string,
): Promise<void> {
  return runs.executeExclusively(() =>
    database.executeBatch([
      createAccountUpdate(accountId, { deleteAfterArchive: false }),
      ...createDeletionConfirmationUpdate(accountId, []),
    ]),
  );
}

/** Removes the credentials and the server locations. The archived mail stays. */
export function deleteAccount(
  { ports, database, runs }: Archive,
  accountId: string,
): Promise<void> {
  return runs.executeExclusively(async () => {
    const { secretRef } = await getAccount(database, accountId);
    await deleteSecret(ports.secrets, secretRef);
    await database.executeBatch([
      { sql: 'DELETE FROM accounts WHERE id = ?', parameters: [accountId] },
    ]);
  });
}
