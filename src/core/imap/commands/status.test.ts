import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { getMessageCount } from './status';

describe('getMessageCount', () => {
  it('matches pipelined responses by mailbox name', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 STATUS "INBOX" (MESSAGES)',
      'C: A2 STATUS "Sent" (MESSAGES)',
      'S: * STATUS Sent (MESSAGES 2)',
      'S: * STATUS Inbox (MESSAGES 7)',
      'S: A1 OK',
      'S: A2 OK',
    ]);
    const counts = ['INBOX', 'Sent'].map((path) => getMessageCount(connection, path));
    expect(await Promise.all(counts)).toEqual([7, 2]);
  });
});
