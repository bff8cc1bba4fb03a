import { toBytes } from '../../../../test/byte-text';
import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { appendMessage } from './append';

describe('appendMessage', () => {
  it('sends the date and only the flags that are safe to restore', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 APPEND "INBOX" (\\Seen \\Flagged) "05-Mar-2021 08:00:00 +0000" {4}',
      'S: + Ready',
      'C: mail',
      'S: A1 OK [APPENDUID 7 12] Done',
    ]);
    const result = await appendMessage(connection, {
      path: 'INBOX',
      rawMessage: toBytes('mail'),
      flags: ['\\FLAGGED', '\\Deleted', '\\Recent', '$Junk', '\\Seen'],
      internalDate: Date.UTC(2021, 2, 5, 8),
    });
    expect(result).toEqual({ uidValidity: 7, uid: 12 });
  });
});
