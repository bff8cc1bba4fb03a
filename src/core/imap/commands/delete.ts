import type { ImapConnection } from '../connection';
import { encodePath, type CommandArgument } from '../wire/command-arguments';
import { createUidSets } from '../wire/uid-set';
import { collectData } from './collect-data';

/** Not pipelined, so that a refusal stops the remaining sets. */
async function executePerUidSet(
  connection: ImapConnection,
  name: string,
  uids: readonly number[],
  otherArguments: CommandArgument[],
): Promise<void> {
  for (const uidSet of createUidSets(uids)) {
    await connection.execute({ name, arguments: [uidSet.text, ...otherArguments] });
  }
}

/** Irreversible: Gmail and Yahoo expunge as soon as the flag is set. */
export function addDeletedFlag(connection: ImapConnection, uids: readonly number[]): Promise<void> {
  return executePerUidSet(connection, 'UID STORE', uids, ['+FLAGS.SILENT', '(\\Deleted)']);
}

/** Requires the MOVE capability. COPYUID is not returned, because Yahoo mispairs it. */
export function moveMessages(
  connection: ImapConnection,
  uids: readonly number[],
  destinationPath: string,
): Promise<void> {
  const destination = encodePath(connection.encoding, destinationPath);
  return executePerUidSet(connection, 'UID MOVE', uids, [destination]);
}

/** Requires the UIDPLUS capability. */
export function expungeMessages(
  connection: ImapConnection,
  uids: readonly number[],
): Promise<void> {
  return executePerUidSet(connection, 'UID EXPUNGE', uids, []);
}

/**
 * Removes every message flagged \Deleted, including those that another client flagged. Resolves to
 * the number of messages that the server reports as removed.
 */
export async function expungeMailbox(connection: ImapConnection): Promise<number> {
  return (await collectData(connection, { name: 'EXPUNGE' }, 'EXPUNGE')).length;
}
