import Joi from 'joi';

import type { BackupAccount, Manifest } from '../../backup-format/records';
import { listAccounts, type Account } from '../../storage/accounts';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import { accountConnectionSchema, accountOptionsSchema } from '../accounts/account-schema';
import type { Archive } from '../archive';
import { flattenMailboxTree, getMailboxTree } from '../mailboxes/mailbox-tree';

/** The schemas strip every other field, including the keychain reference. */
async function toBackupAccount({ database }: Archive, account: Account): Promise<BackupAccount> {
  const selections = await listServerMailboxSelections(database, account.id);
  return {
    id: account.id,
    rootMailboxId: account.rootMailboxId,
    connection: Joi.attempt(account, accountConnectionSchema),
    options: Joi.attempt(account, accountOptionsSchema),
    serverMailboxes: selections.map(({ path, isSelected, mailboxId }) => ({
      path,
      isSelected,
      mailboxId,
    })),
  };
}

export async function createManifest(archive: Archive, messageCount: number): Promise<Manifest> {
  const accounts = await listAccounts(archive.database);
  const mailboxes = flattenMailboxTree(await getMailboxTree(archive));
  return {
    type: 'manifest',
    createdAt: archive.ports.clock.getTime(),
    messageCount,
    mailboxes: mailboxes.map(({ id, parentId, name, role, createdAt }) => ({
      id,
      parentId,
      name,
      role,
      createdAt,
    })),
    accounts: await Promise.all(accounts.map((account) => toBackupAccount(archive, account))),
  };
}
