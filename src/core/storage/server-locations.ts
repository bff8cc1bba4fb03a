import type { Database, SqlStatement } from '../ports/database';
import { JSON_LIST, queryNumber } from './sql';

/** What the archive did with one message on a server. */
interface LocationContent {
  state: 'archived' | 'outOfRange' | 'deletedByUser';
  /** Set exactly when `state` is `archived`. */
  messageId: number | null;
  messageDate: number;
  gmailMessageId: string | null;
}

export interface ServerLocation extends LocationContent {
  serverMailboxId: number;
  uidValidity: number;
  uid: number;
}

export interface RecordedUid extends Pick<ServerLocation, 'uid' | 'state' | 'messageDate'> {
  /** 1 if the last run saw this UID on the server. */
  isOnServer: number;
  /** 1 if the archived copy is damaged. */
  isDamaged: number;
}

const LOCATION_COLUMNS = `server_mailbox_id AS serverMailboxId, uid_validity AS uidValidity, uid,
  state, message_id AS messageId, message_date AS messageDate, gmail_message_id AS gmailMessageId`;

const IS_DAMAGED = 'EXISTS (SELECT 1 FROM messages WHERE id = message_id AND is_damaged)';

export const IS_ACCOUNT_LOCATION =
  'server_mailbox_id IN (SELECT id FROM server_mailboxes WHERE account_id = ?)';

export function listRecordedUids(
  database: Database,
  serverMailboxId: number,
  uidValidity: number,
): Promise<RecordedUid[]> {
  return database.query<RecordedUid>(
    `SELECT uid, state, message_date AS messageDate, is_on_server AS isOnServer,
      ${IS_DAMAGED} AS isDamaged
      FROM server_locations WHERE server_mailbox_id = ? AND uid_validity = ?`,
    [serverMailboxId, uidValidity],
  );
}

/** Omits the locations of damaged messages, so that a copy is downloaded and repairs them. */
export function listGmailLocations(
  database: Database,
  accountId: string,
  gmailMessageIds: readonly string[],
): Promise<ServerLocation[]> {
  return database.query<ServerLocation>(
    `SELECT ${LOCATION_COLUMNS} FROM server_locations
      WHERE gmail_message_id IN ${JSON_LIST} AND ${IS_ACCOUNT_LOCATION} AND NOT ${IS_DAMAGED}`,
    [JSON.stringify(gmailMessageIds), accountId],
  );
}

/** Returns the account's locations of `messageIds` that the last run saw on the server. */
export function listLiveLocations(
  database: Database,
  accountId: string,
  messageIds: readonly number[],
): Promise<ServerLocation[]> {
  return database.query<ServerLocation>(
    `SELECT ${LOCATION_COLUMNS} FROM server_locations
      WHERE message_id IN ${JSON_LIST} AND ${IS_ACCOUNT_LOCATION} AND is_on_server`,
    [JSON.stringify(messageIds), accountId],
  );
}

export function createLocationUpsert(
  location: ServerLocation,
  isDeletionPending: boolean,
): SqlStatement {
  return {
    sql: `INSERT INTO server_locations
      (server_mailbox_id, uid_validity, uid, state, message_id, message_date, gmail_message_id,
        is_deletion_pending)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET state = excluded.state, message_id = excluded.message_id,
        message_date = excluded.message_date, is_on_server = 1,
        is_deletion_pending = is_deletion_pending OR excluded.is_deletion_pending`,
    parameters: [
      location.serverMailboxId,
      location.uidValidity,
      location.uid,
      location.state,
      location.messageId,
      location.messageDate,
      location.gmailMessageId,
      Number(isDeletionPending),
    ],
  };
}

export function createPresenceUpdate(
  serverMailboxId: number,
  uids: readonly number[],
  isOnServer: boolean,
): SqlStatement {
  return {
    sql: `UPDATE server_locations SET is_on_server = ?
      WHERE server_mailbox_id = ? AND uid IN ${JSON_LIST}`,
    parameters: [Number(isOnServer), serverMailboxId, JSON.stringify(uids)],
  };
}

export function createLocationRemoval(
  serverMailboxId: number,
  uids: readonly number[],
): SqlStatement {
  return {
    sql: `DELETE FROM server_locations WHERE server_mailbox_id = ? AND uid IN ${JSON_LIST}`,
    parameters: [serverMailboxId, JSON.stringify(uids)],
  };
}

/** Records `uidValidity` and discards the UIDs of any other. Messages are unaffected. */
export function createUidValidityUpdate(
  serverMailboxId: number,
  uidValidity: number,
): SqlStatement[] {
  const parameters = [uidValidity, serverMailboxId];
  return [
    {
      sql: 'DELETE FROM server_locations WHERE uid_validity <> ? AND server_mailbox_id = ?',
      parameters,
    },
    {
      sql: 'DELETE FROM pending_uploads WHERE server_mailbox_id = ?',
      parameters: [serverMailboxId],
    },
    {
      sql: "UPDATE server_mailboxes SET uid_validity = ?, suspect_uids = '[]' WHERE id = ?",
      parameters,
    },
  ];
}

/** Counts each Gmail message once, whatever its number of labels. */
export function countDeletedByUser(database: Database, accountId: string): Promise<number> {
  return queryNumber(
    database,
    `SELECT count(DISTINCT gmail_message_id) + total(gmail_message_id IS NULL)
      FROM server_locations WHERE state = 'deletedByUser' AND is_on_server AND ${IS_ACCOUNT_LOCATION}`,
    [accountId],
  );
}

export function createDeletedByUserRemoval(accountId: string): SqlStatement {
  return {
    sql: `DELETE FROM server_locations WHERE state = 'deletedByUser' AND ${IS_ACCOUNT_LOCATION}`,
    parameters: [accountId],
  };
}
