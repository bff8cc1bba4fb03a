import type { ImapConnection } from '../connection';
import { encodePath } from '../wire/command-arguments';
import { readAttributes, readNumber, readString } from '../wire/values';
import { normalizePath } from './list';

/** Resolves to null if the server reports no count. Calls for several mailboxes are pipelined. */
export async function getMessageCount(
  connection: ImapConnection,
  path: string,
): Promise<number | null> {
  const { encoding } = connection;
  let messageCount: number | null = null;
  await connection.execute({
    name: 'STATUS',
    arguments: [encodePath(encoding, path), '(MESSAGES)'],
    claimResponse(response) {
      if (response.type !== 'data' || response.name !== 'STATUS') return false;
      if (normalizePath(readString(encoding, response.values[0])) !== path) return false;
      messageCount = readNumber(readAttributes(response.values[1]).get('MESSAGES'));
      return true;
    },
  });
  return messageCount;
}
