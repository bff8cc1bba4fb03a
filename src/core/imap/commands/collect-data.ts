import type { ImapConnection } from '../connection';
import type { Command } from '../pending-command';
import type { ImapValue } from '../wire/response';

/** Executes `command` and returns the values of each data response named `responseName`. */
export async function collectData(
  connection: ImapConnection,
  command: Pick<Command, 'name' | 'arguments'>,
  responseName: string,
): Promise<ImapValue[][]> {
  const rows: ImapValue[][] = [];
  await connection.execute({
    ...command,
    isSerial: true,
    claimResponse(response) {
      if (response.type !== 'data' || response.name !== responseName) return false;
      rows.push(response.values);
      return true;
    },
  });
  return rows;
}
