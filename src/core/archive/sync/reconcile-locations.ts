import {
  createPresenceUpdate,
  createUidValidityUpdate,
  listRecordedUids,
  type RecordedUid,
} from '../../storage/server-locations';
import type { ServerMailboxSelection } from '../../storage/server-mailboxes';
import type { MailboxScan } from '../server/scan-mailbox';
import type { AccountSync } from './types';

/** Records which of a mailbox's locations are on the server, and returns those still valid. */
export async function reconcileLocations(
  { archive, run }: AccountSync,
  selection: ServerMailboxSelection,
  { uidValidity, uids }: Pick<MailboxScan, 'uidValidity' | 'uids'>,
): Promise<RecordedUid[]> {
  if (selection.uidValidity !== uidValidity) {
    await run.commit(createUidValidityUpdate(selection.id, uidValidity));
    selection.uidValidity = uidValidity;
    selection.suspectUids = [];
  }
  const records = await listRecordedUids(archive.database, selection.id, uidValidity);
  const serverUids = new Set(uids);
  // A UID can return: Yahoo shows older messages again as newer ones are deleted.
  const statements = [true, false].flatMap((isOnServer) => {
    const changedUids = records
      .filter((record) => Boolean(record.isOnServer) !== isOnServer)
      .map(({ uid }) => uid)
      .filter((uid) => serverUids.has(uid) === isOnServer);
    return changedUids.length > 0
      ? createPresenceUpdate(selection.id, changedUids, isOnServer)
      : [];
  });
  if (statements.length > 0) await run.commit(statements);
  return records;
}
