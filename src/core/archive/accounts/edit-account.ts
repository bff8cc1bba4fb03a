import Joi from 'joi';

import { ArchiveError } from '../../errors/archive-error';
import type { Crypto } from '../../ports/crypto';
import type { SqlStatement } from '../../ports/database';
import { createRandomId } from '../../random-id';
import {
  createAccountInsert,
  createAccountUpdate,
  getAccount,
  type AccountConnection,
  type AccountOptions,
} from '../../storage/accounts';
import { createPendingImagesCancellation } from '../../storage/remote-images';
import {
  createDeletionConfirmationUpdate,
  createLocationReset,
  createSelectionUpdate,
} from '../../storage/server-mailboxes';
import { checkpointDatabase } from '../../storage/sql';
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

/** A stored secret belongs to one login and method. No other may receive it. */
export function canShareSecret(first: AccountConnection, second: AccountConnection): boolean {
  return first.authMethod === second.authMethod && isSameLogin(first, second);
}

export function createSecretRef(crypto: Crypto): string {
  return `account.${createRandomId(crypto)}`;
}

/** Commits `statements`, which refer to the new `secretRef`. A failure leaves no secret behind. */
async function commitWithSecret(
  { ports, database }: Archive,
  secretRef: string,
  secret: string,
  statements: readonly SqlStatement[],
): Promise<void> {
  await writeSecret(ports.secrets, secretRef, secret);
  try {
    await database.executeBatch(statements);
  } catch (error) {
    await deleteSecret(ports.secrets, secretRef);
    throw error;
  }
}

/** Saves nothing if the keychain is unavailable. Returns the account's id. */
export async function createAccount(
  archive: Archive,
  input: AccountConnection,
  secret: string,
): Promise<string> {
  const { clock, crypto } = archive.ports;
  const connection = Joi.attempt(input, accountConnectionSchema);
  const id = createRandomId(crypto);
  const secretRef = createSecretRef(crypto);
  await commitWithSecret(archive, secretRef, secret, [
    createAccountInsert({ ...connection, id, secretRef, createdAt: clock.getTime() }),
  ]);
  return id;
}

/** Turns deletion after archiving off, with its confirmations and its pending deletions. */
export function createServerDeletionReset(accountId: string): SqlStatement[] {
  return [
    createAccountUpdate(accountId, { deleteAfterArchive: false }),
    ...createDeletionConfirmationUpdate(accountId, []),
  ];
}

/** Another host, port or username is another mail store, to which no UID or consent applies. */
function createMailStoreReset(accountId: string): SqlStatement[] {
  return [
    ...createLocationReset(accountId),
    ...createServerDeletionReset(accountId),
    createAccountUpdate(accountId, { quotaUsedBytes: null, quotaLimitBytes: null }),
  ];
}

/** A null `secret` keeps the stored one. Throws `credentialsMissing` if the login changes too. */
export function updateAccount(
  archive: Archive,
  accountId: string,
  input: AccountConnection,
  secret: string | null,
): Promise<void> {
  const { ports, database, runs } = archive;
  return runs.executeExclusively(async () => {
    const connection = Joi.attempt(input, accountConnectionSchema);
    const account = await getAccount(database, accountId);
    const statements = [createAccountUpdate(accountId, connection)];
    if (secret !== null && account.status === 'error') {
      statements.push(createAccountUpdate(accountId, { status: 'idle', lastErrorCode: null }));
    }

    if (canShareSecret(account, connection)) {
      if (secret !== null) await writeSecret(ports.secrets, account.secretRef, secret);
      await database.executeBatch(statements);
      return;
    }
    if (secret === null) {
      throw new ArchiveError('credentialsMissing', 'secret is null for a changed login');
    }
    if (!isSameLogin(account, connection)) statements.push(...createMailStoreReset(accountId));
    // A new keychain item lets one transaction switch the login and its secret together.
    const secretRef = createSecretRef(ports.crypto);
    statements.push(createAccountUpdate(accountId, { secretRef }));
    await commitWithSecret(archive, secretRef, secret, statements);
    // The edit is saved, and erasing the archive removes an item that remains.
    await Promise.allSettled([deleteSecret(ports.secrets, account.secretRef)]);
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
  return runs.executeExclusively(() => database.executeBatch(createServerDeletionReset(accountId)));
}

/** Removes the credentials and the server locations. The archived mail stays. */
export function deleteAccount(
  { ports, database, runs }: Archive,
  accountId: string,
): Promise<void> {
  return runs.executeExclusively(async () => {
    const { secretRef, fetchExternal } = await getAccount(database, accountId);
    await deleteSecret(ports.secrets, secretRef);
    await database.executeBatch([
      // Without its account, a message's own state decides whether its images are fetched.
      ...(fetchExternal ? [] : [createPendingImagesCancellation(accountId)]),
      { sql: 'DELETE FROM accounts WHERE id = ?', parameters: [accountId] },
    ]);
    await checkpointDatabase(database);
  });
}
