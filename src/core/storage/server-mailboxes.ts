import type { Database, SqlStatement } from '../ports/database';
import { IS_ACCOUNT_LOCATION } from './server-locations';
import { JSON_LIST } from './sql';

/** What the archive records about one mailbox on a server. */
export interface ServerMailboxSelection {
  id: number;
  /** The name on the wire, in modified UTF-7. */
  path: string;
  /** The checkbox: archive this mailbox in include mode, skip it in exclude mode. */
  isSelected: boolean;
  /** The user confirmed "Delete from server after archiving" while this mailbox was listed. */
  isDeletionConfirmed: boolean;
  uidValidity: number | null;
  /** The UIDs whose own request lost the connection in an earlier run. */
  suspectUids: number[];
  /** The archive mailbox that mirrors it. */
  mailboxId: string | null;
}

type SelectionRow = Omit<
  ServerMailboxSelection,
  'isSelected' | 'isDeletionConfirmed' | 'suspectUids'
> & {
  suspectUids: string;
  isSelected: number;
  isDeletionConfirmed: number;
};

export async function listServerMailboxSelections(
  database: Database,
  accountId: string,
): Promise<ServerMailboxSelection[]> {
  const rows = await database.query<SelectionRow>(
    `SELECT id, path, is_selected AS isSelected, is_deletion_confirmed AS isDeletionConfirmed,
      uid_validity AS uidValidity, suspect_uids AS suspectUids, mailbox_id AS mailboxId
      FROM server_mailboxes WHERE account_id = ?`,
    [accountId],
  );
  return rows.map((row) => ({
    ...row,
    isSelected: row.isSelected === 1,
    isDeletionConfirmed: row.isDeletionConfirmed === 1,
    suspectUids: JSON.parse(row.suspectUids) as number[],
  }));
}

/** Adds an unselected row for each of `paths` that has none. */
export function createServerMailboxInsert(
  accountId: string,
  paths: readonly string[],
): SqlStatement {
  return {
    sql: `INSERT OR IGNORE INTO server_mailboxes (account_id, path)
      SELECT ?, value FROM json_each(?)`,
    parameters: [accountId, JSON.stringify(paths)],
  };
}

export function createSuspectUidInsert(serverMailboxId: number, uid: number): SqlStatement {
  return {
    sql: `UPDATE server_mailboxes SET suspect_uids = json_insert(suspect_uids, '$[#]', ?)
      WHERE id = ?`,
    parameters: [uid, serverMailboxId],
  };
}

export function createSelectionUpdate(
  accountId: string,
  selectedPaths: readonly string[],
): SqlStatement[] {
  return [
    createServerMailboxInsert(accountId, selectedPaths),
    {
      sql: `UPDATE server_mailboxes SET is_selected = path IN ${JSON_LIST} WHERE account_id = ?`,
      parameters: [JSON.stringify(selectedPaths), accountId],
    },
  ];
}

/**
 * Confirms deletion in exactly `confirmedPaths` and cancels pending deletions elsewhere. An
 * interrupted run may have removed such a copy, so it counts as gone until a sync sees it again.
 */
export function createDeletionConfirmationUpdate(
  accountId: string,
  confirmedPaths: readonly string[],
): SqlStatement[] {
  return [
    createServerMailboxInsert(accountId, confirmedPaths),
    {
      sql: `UPDATE server_mailboxes SET is_deletion_confirmed = path IN ${JSON_LIST}
        WHERE account_id = ?`,
      parameters: [JSON.stringify(confirmedPaths), accountId],
    },
    {
      sql: `UPDATE server_locations SET is_deletion_pending = 0, is_on_server = 0
        WHERE is_deletion_pending AND server_mailbox_id IN
        (SELECT id FROM server_mailboxes WHERE account_id = ? AND NOT is_deletion_confirmed)`,
      parameters: [accountId],
    },
  ];
}

/** Discards the account's UIDs, which mean nothing on another server. Messages are unaffected. */
export function createLocationReset(accountId: string): SqlStatement[] {
  const parameters = [accountId];
  return [
    { sql: `DELETE FROM server_locations WHERE ${IS_ACCOUNT_LOCATION}`, parameters },
    { sql: 'UPDATE server_mailboxes SET uid_validity = NULL WHERE account_id = ?', parameters },
  ];
}
