import {
  createPresenceUpdate,
  createUidValidityUpdate,
  listRecordedUids,
  type RecordedUid,
} from '../../storage/server-locations';
import type { ServerMailboxSelection } from '../../storage/server-mailboxes';
import type { MailboxScan } from '../server/scan-mailbox';
import type { AccountRun } from './types';

/** Records which of a mailbox's locations are on the server, and returns those still valid. */
export async function reconcileLocations(
  { archive, run }: AccountRun,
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
  const removedUids: number[] = [];
  // A UID can return: Yahoo shows older messages again as newer ones are deleted.
  const returnedUids: number[] = [];
  for (const { uid, isOnServer } of records) {
    if (isOnServer && !serverUids.has(uid)) removedUids.push(uid);
    if (!isOnServer && serverUids.has(uid)) returnedUids.push(uid);
  }
  if (removedUids.length > 0 || returnedUids.length > 0) {
    await run.commit([
      createPresenceUpdate(selection.id, returnedUids, true),
      createPresenceUpdate(selection.id, removedUids, false),
    ]);
  }
  return records;
}
