import type { BackupRecord, DeletedLocationsMetadata } from '../../backup-format/records';
import type { Database, SqlStatement } from '../../ports/database';
import { createServerMailboxInsert } from '../../storage/server-mailboxes';

// A backup carries only the locations of deleted mail. An `archived` location permits deleting the
// server's copy, so only a download may create one, never a file.

/** Keeps a record's metadata small. */
const MAX_LOCATION_COUNT = 500;

type LocationGroup = Pick<DeletedLocationsMetadata, 'accountId' | 'path' | 'uidValidity'> & {
  locationsJson: string;
};

export async function* readDeletedLocationRecords(
  database: Database,
): AsyncGenerator<BackupRecord> {
  const groups = await database.query<LocationGroup>(
    `SELECT account_id AS accountId, path, server_locations.uid_validity AS uidValidity,
      json_group_array(json_object('uid', uid, 'gmailMessageId', gmail_message_id)) AS locationsJson
      FROM server_locations JOIN server_mailboxes ON id = server_mailbox_id
      WHERE state = 'deletedByUser' GROUP BY server_mailbox_id, server_locations.uid_validity`,
  );
  for (const { locationsJson, ...mailbox } of groups) {
    const allLocations = JSON.parse(locationsJson) as DeletedLocationsMetadata['locations'];
    for (let offset = 0; offset < allLocations.length; offset += MAX_LOCATION_COUNT) {
      const locations = allLocations.slice(offset, offset + MAX_LOCATION_COUNT);
      const metadata = { type: 'deletedLocations', ...mailbox, locations } as const;
      yield { metadata, body: new Uint8Array(0) };
    }
  }
}

/**
 * `accountId` is the archive's. A new location counts as being on the server once a sync has seen
 * it. The archive's own UIDVALIDITY and archived locations are newer than the backup, and are kept.
 */
export function createDeletedLocationInserts(
  accountId: string,
  { path, uidValidity, locations }: DeletedLocationsMetadata,
): SqlStatement[] {
  // `message_date` matters only to an `outOfRange` location.
  const locationInsert = {
    sql: `INSERT INTO server_locations
      (server_mailbox_id, uid_validity, uid, state, message_date, gmail_message_id, is_on_server)
      SELECT mailbox.id, ?, value ->> 'uid', 'deletedByUser', 0, value ->> 'gmailMessageId', 0
        FROM server_mailboxes AS mailbox, json_each(?)
        WHERE account_id = ? AND mailbox.path = ? AND (uid_validity IS NULL OR uid_validity = ?)
      ON CONFLICT DO UPDATE SET state = 'deletedByUser' WHERE state = 'outOfRange'`,
    parameters: [uidValidity, JSON.stringify(locations), accountId, path, uidValidity],
  };
  return [createServerMailboxInsert(accountId, [path]), locationInsert];
}
