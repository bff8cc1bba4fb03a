import type { ImapConnection } from '../connection';
import { ImapCommandError } from '../errors';
import { encodePath } from '../wire/command-arguments';
import { readNumber } from '../wire/values';

interface SelectedMailbox {
  uidValidity: number;
  messageCount: number;
  /** In a read-only mailbox, STORE and EXPUNGE can answer OK and change nothing. */
  isReadOnly: boolean;
}

async function openMailbox(
  connection: ImapConnection,
  commandName: 'EXAMINE' | 'SELECT',
  path: string,
): Promise<SelectedMailbox> {
  const received: { uidValidity: number | null; messageCount: number } = {
    uidValidity: null,
    messageCount: 0,
  };
  connection.selectedMailbox = null;
  const result = await connection.execute({
    name: commandName,
    arguments: [encodePath(connection.encoding, path)],
    isSerial: true,
    claimResponse(response) {
      if (response.type === 'status' && response.code === 'UIDVALIDITY') {
        received.uidValidity = readNumber(response.codeArguments[0]);
      } else if (response.type === 'data' && response.name === 'EXISTS') {
        received.messageCount = response.number ?? 0;
      } else {
        return false;
      }
      return true;
    },
  });
  const { uidValidity, messageCount } = received;
  if (uidValidity === null) {
    throw new ImapCommandError(`${commandName} returned no UIDVALIDITY`, result);
  }
  connection.selectedMailbox = { path, uidValidity };
  const isReadOnly = commandName === 'EXAMINE' || result.code === 'READ-ONLY';
  return { uidValidity, messageCount, isReadOnly };
}

/** Opens a mailbox read-only. */
export function examineMailbox(connection: ImapConnection, path: string): Promise<SelectedMailbox> {
  return openMailbox(connection, 'EXAMINE', path);
}

/** Opens a mailbox for changes. */
export function selectMailbox(connection: ImapConnection, path: string): Promise<SelectedMailbox> {
  return openMailbox(connection, 'SELECT', path);
}
