import type { Database, SqlStatement, SqlValue } from '../ports/database';
import { IS_ACCOUNT_LOCATION } from './server-locations';
import { JSON_LIST } from './sql';

/** The location of a server copy of an archived message. */
export interface CopyLocation {
  serverMailboxId: number;
  uidValidity: number;
  uid: number;
  messageId: number;
  gmailMessageId: string | null;
  /** 1 if the last run saw this UID on the server. */
  isOnServer: number;
  /** 1 if its deletion was requested and has not been confirmed. */
  isDeletionPending: number;
}

/** On Gmail, a pending copy that has left its mailbox may be in Trash. */
const MAY_BE_ON_SERVER = '(is_on_server OR (is_deletion_pending AND gmail_message_id IS NOT NULL))';

/** Parameters: runId, accountId, accountId. */
const IS_OF_REQUESTED_MESSAGE = `message_id IN (
  SELECT id FROM messages WHERE run_id = ? AND account_id = ?
  UNION SELECT message_id FROM server_locations
    WHERE is_deletion_pending AND ${MAY_BE_ON_SERVER} AND ${IS_ACCOUNT_LOCATION})`;

function listCopies(
  database: Database,
  accountId: string,
  condition: string,
  parameters: SqlValue[],
): Promise<CopyLocation[]> {
  return database.query<CopyLocation>(
    `SELECT server_mailbox_id AS serverMailboxId, uid_validity AS uidValidity, uid,
      message_id AS messageId, gmail_message_id AS gmailMessageId, is_on_server AS isOnServer,
      is_deletion_pending AS isDeletionPending
      FROM server_locations WHERE ${IS_ACCOUNT_LOCATION} AND ${MAY_BE_ON_SERVER} AND ${condition}`,
    [accountId, ...parameters],
  );
}

export function listAccountCopies(database: Database, accountId: string): Promise<CopyLocation[]> {
  return listCopies(database, accountId, "state = 'archived'", []);
}

export function listMessageCopies(
  database: Database,
  accountId: string,
  messageIds: readonly number[],
): Promise<CopyLocation[]> {
  return listCopies(database, accountId, `message_id IN ${JSON_LIST}`, [
    JSON.stringify(messageIds),
  ]);
}

/** Lists every copy of the messages that `runId` added or that have a pending deletion. */
export function listRequestedCopies(
  database: Database,
  accountId: string,
  runId: string,
): Promise<CopyLocation[]> {
  return listCopies(database, accountId, IS_OF_REQUESTED_MESSAGE, [runId, accountId, accountId]);
}

const ASSIGNMENTS = {
  pending: 'is_deletion_pending = 1',
  cancelled: 'is_deletion_pending = 0',
  deleted: 'is_deletion_pending = 0, is_on_server = 0',
};

/** Gmail deletes a message from all its labels, so the state applies to each of them. */
export function createDeletionUpdate(
  accountId: string,
  locations: readonly CopyLocation[],
  state: keyof typeof ASSIGNMENTS,
): SqlStatement[] {
  if (locations.length === 0) return [];
  const keys = locations.map(({ serverMailboxId, uidValidity, uid }) => [
    serverMailboxId,
    uidValidity,
    uid,
  ]);
  const gmailMessageIds = locations.flatMap(({ gmailMessageId }) => gmailMessageId ?? []);
  const update = `UPDATE server_locations SET ${ASSIGNMENTS[state]}`;
  const locationUpdate = {
    sql: `${update} WHERE (server_mailbox_id, uid_validity, uid) IN
      (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    parameters: [JSON.stringify(keys)],
  };
  const labelUpdate = {
    sql: `${update} WHERE gmail_message_id IN ${JSON_LIST} AND ${IS_ACCOUNT_LOCATION}`,
    parameters: [JSON.stringify(gmailMessageIds), accountId],
  };
  return gmailMessageIds.length === 0 ? [locationUpdate] : [locationUpdate, labelUpdate];
}
