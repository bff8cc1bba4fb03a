import Joi from 'joi';

import type { BackupAccount, Manifest } from '../../backup-format/records';
import { MAX_MAILBOX_DEPTH } from '../../backup-format/reference-checker';
import { listAccounts, type Account } from '../../storage/accounts';
import type { Mailbox } from '../../storage/mailboxes';
import { listServerMailboxSelections } from '../../storage/server-mailboxes';
import { accountConnectionSchema, accountOptionsSchema } from '../accounts/account-schema';
import type { Archive } from '../archive';
import { flattenMailboxTree, getMailboxTree, type MailboxNode } from '../mailboxes/mailbox-tree';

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

/** A mailbox below `MAX_MAILBOX_DEPTH` moves up to that level, or the backup would be invalid. */
function toBackupMailboxes(
  nodes: readonly MailboxNode[],
  parentId: string | null,
  depth: number,
): Mailbox[] {
  const isLastLevel = depth === MAX_MAILBOX_DEPTH;
  return (isLastLevel ? flattenMailboxTree(nodes) : nodes).flatMap(
    ({ id, name, role, createdAt, children }) => [
      { id, parentId, name, role, createdAt },
      ...(isLastLevel ? [] : toBackupMailboxes(children, id, depth + 1)),
    ],
  );
}

export async function createManifest(archive: Archive, messageCount: number): Promise<Manifest> {
  const accounts = await listAccounts(archive.database);
  return {
    type: 'manifest',
    createdAt: archive.ports.clock.getTime(),
    messageCount,
    mailboxes: toBackupMailboxes(await getMailboxTree(archive), null, 1),
    accounts: await Promise.all(accounts.map((account) => toBackupAccount(archive, account))),
  };
}
