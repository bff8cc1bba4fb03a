import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { examineMailbox, selectMailbox } from './select';

describe('opening a mailbox', () => {
  it('reports that SELECT gave read-only access', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 SELECT "INBOX"',
      'S: * 3 EXISTS',
      'S: * OK [UIDVALIDITY 4294967295] Valid',
      'S: A1 OK [READ-ONLY] Done',
    ]);
    expect(await selectMailbox(connection, 'INBOX')).toEqual({
      uidValidity: 4294967295,
      messageCount: 3,
      isReadOnly: true,
    });
  });

  it('refuses a mailbox without UIDVALIDITY', async () => {
    const { connection } = await openScriptedConnection(['C: A1 EXAMINE "INBOX"', 'S: A1 OK']);
    await expect(examineMailbox(connection, 'INBOX')).rejects.toThrow('UIDVALIDITY');
  });
});
