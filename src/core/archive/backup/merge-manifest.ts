import type { BackupAccount, Manifest } from '../../backup-format/records';
import type { SqlStatement } from '../../ports/database';
import { createRandomId } from '../../random-id';
import { createAccountInsert, listAccounts } from '../../storage/accounts';
import { createMailboxInsert, listMailboxes, type Mailbox } from '../../storage/mailboxes';
import { createSecretRef, createServerDeletionReset, isSameLogin } from '../accounts/edit-account';
import type { Archive } from '../archive';
import type { ActiveRun } from '../runs/active-run';
import { isMicrosoftHost } from '../server/providers';

/** Translates the ids of a backup to those of the archive. */
class IdMap {
  private readonly archiveIds = new Map<string, string>();

  setId(backupId: string, archiveId: string): void {
    this.archiveIds.set(backupId, archiveId);
  }

  getId(backupId: string): string {
    const archiveId = this.archiveIds.get(backupId);
    if (archiveId === undefined) throw new Error(`backupId ${backupId} has no archiveId`);
    return archiveId;
  }

  getNullableId(backupId: string | null): string | null {
    return backupId === null ? null : this.getId(backupId);
  }
}

export interface MergedIds {
  mailboxIds: IdMap;
  accountIds: IdMap;
}

function getNameKey({ parentId, name }: Mailbox): string {
  return JSON.stringify([parentId, name]);
}

/** A mailbox matches by id, which survives a rename, or else by its parent and name. */
async function mergeMailboxes({ database }: Archive, manifest: Manifest, ids: MergedIds) {
  const archiveMailboxes = await listMailboxes(database);
  const existingIds = new Set(archiveMailboxes.map(({ id }) => id));
  const idsByNameKey = new Map(
    archiveMailboxes.map((mailbox) => [getNameKey(mailbox), mailbox.id]),
  );
  const statements: SqlStatement[] = [];
  for (const { parentId, ...fields } of manifest.mailboxes) {
    const mailbox = { ...fields, parentId: ids.mailboxIds.getNullableId(parentId) };
    const nameKey = getNameKey(mailbox);
    const matchingId = existingIds.has(mailbox.id) ? mailbox.id : idsByNameKey.get(nameKey);
    ids.mailboxIds.setId(mailbox.id, matchingId ?? mailbox.id);
    if (matchingId === undefined) {
      idsByNameKey.set(nameKey, mailbox.id);
      statements.push(createMailboxInsert(mailbox));
    }
  }
  return statements;
}

/** The id is new, because an account that was edited since the backup may still have the file's. */
function createAccountStatements({ ports }: Archive, account: BackupAccount, ids: MergedIds) {
  const { connection, options, rootMailboxId, serverMailboxes } = account;
  const id = createRandomId(ports.crypto);
  ids.accountIds.setId(account.id, id);
  const accountInsert = createAccountInsert({
    ...connection,
    ...options,
    id,
    secretRef: createSecretRef(ports.crypto),
    // A file must not direct a Microsoft token to another host.
    authMethod: isMicrosoftHost(connection.host) ? connection.authMethod : 'password',
    rootMailboxId: ids.mailboxIds.getNullableId(rootMailboxId),
    deleteAfterArchive: false,
    status: 'error',
    lastErrorCode: 'credentialsMissing',
    createdAt: ports.clock.getTime(),
  });
  const serverMailboxInserts = serverMailboxes.map(({ path, isSelected, mailboxId }) => ({
    sql: `INSERT OR IGNORE INTO server_mailboxes (account_id, path, is_selected, mailbox_id)
      VALUES (?, ?, ?, ?)`,
    parameters: [id, path, Number(isSelected), ids.mailboxIds.getNullableId(mailboxId)],
  }));
  return [accountInsert, ...serverMailboxInserts];
}

/** An account that the archive already has keeps its password and settings, except deletion. */
async function mergeAccounts(archive: Archive, manifest: Manifest, ids: MergedIds) {
  const archiveAccounts = await listAccounts(archive.database);
  const deletionResets = archiveAccounts.flatMap(({ id }) => createServerDeletionReset(id));
  const inserts = manifest.accounts.flatMap((account) => {
    const match = archiveAccounts.find((candidate) => isSameLogin(candidate, account.connection));
    if (match === undefined) return createAccountStatements(archive, account, ids);
    ids.accountIds.setId(account.id, match.id);
    return [];
  });
  return [...deletionResets, ...inserts];
}

/** Adds the mailboxes and accounts that the archive lacks, in one transaction. */
export async function mergeManifest(
  archive: Archive,
  run: ActiveRun,
  manifest: Manifest,
): Promise<MergedIds> {
  const ids = { mailboxIds: new IdMap(), accountIds: new IdMap() };
  const mailboxStatements = await mergeMailboxes(archive, manifest, ids);
  const accountStatements = await mergeAccounts(archive, manifest, ids);
  await run.commit([...mailboxStatements, ...accountStatements]);
  return ids;
}
