import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { addDeletedFlag, expungeMessages, moveMessages } from './delete';

describe('deletion commands', () => {
  it.each([
    ['UID STORE 1:2,4 +FLAGS.SILENT (\\Deleted)', addDeletedFlag],
    ['UID EXPUNGE 1:2,4', expungeMessages],
    ['UID MOVE 1:2,4 "Trash"', (connection, uids) => moveMessages(connection, uids, 'Trash')],
  ])('sends %s', async (expectedCommand, executeCommand) => {
    const { connection, peer } = await openScriptedConnection([
      `C: A1 ${expectedCommand}`,
      'S: A1 OK',
    ]);
    await executeCommand(connection, [4, 2, 1]);
    expect(peer.remainingLines).toEqual([]);
  });

  it('sends no command for no UIDs', async () => {
    const { connection } = await openScriptedConnection([]);
    await expect(expungeMessages(connection, [])).resolves.toBeUndefined();
  });
});
