import { toBytes } from '../../../../test/byte-text';
import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { fetchBodies, fetchMetadata } from './fetch';

async function fetchFrom(...lines) {
  const { connection } = await openScriptedConnection([
    'C: A1 UID FETCH 1:2 (UID BODY.PEEK[])',
    ...lines.map((line) => `S: ${line}`),
  ]);
  const bodies = [];
  const [result] = await Promise.allSettled([
    fetchBodies(connection, [1, 2], (uid, body) => bodies.push([uid, body])),
  ]);
  return { bodies, error: result.reason };
}

describe('fetchBodies', () => {
  it('matches a body by its UID item, at any position', async () => {
    const { bodies } = await fetchFrom('* 1 FETCH (BODY[] {3}\r\n\0\xff\n UID 2)', 'A1 OK');
    expect(bodies).toEqual([[2, toBytes('\0\xff\n')]]);
  });

  it.each([
    ['a NIL body', '(UID 1 BODY[] NIL)'],
    ['an empty string', '(UID 1 BODY[] "")'],
    ['an empty literal', '(UID 1 BODY[] {0}\r\n)'],
    ['a missing body', '(UID 1)'],
    ['an unsolicited response', '(FLAGS (\\Seen))'],
    ['a UID that was not requested', '(UID 3 BODY[] {1}\r\nx)'],
  ])('ignores %s', async (_name, attributes) => {
    expect(await fetchFrom(`* 1 FETCH ${attributes}`, 'A1 OK')).toEqual({ bodies: [] });
  });

  it('delivers the bodies that precede a failure', async () => {
    const result = await fetchFrom('* 1 FETCH (UID 1 BODY[] {1}\r\nx)', 'A1 NO Unavailable');
    expect(result).toMatchObject({
      bodies: [[1, toBytes('x')]],
      error: { name: 'ImapCommandError' },
    });
  });
});

describe('fetchMetadata', () => {
  it('reads Gmail labels and keeps the 64-bit id exact', async () => {
    const { connection } = await openScriptedConnection(
      [
        'C: A1 UID FETCH 5 (UID RFC822.SIZE FLAGS INTERNALDATE X-GM-MSGID X-GM-LABELS)',
        'S: * 1 FETCH (X-GM-MSGID 1278455344230334865 X-GM-LABELS ("\\\\Inbox" Entw&APw-rfe)' +
          ' UID 5 RFC822.SIZE 44 FLAGS (\\Seen) INTERNALDATE "01-Jan-2024 00:00:00 +0000")',
        'S: A1 OK',
      ],
      { capabilities: 'X-GM-EXT-1' },
    );
    const onMetadata = jest.fn();
    await fetchMetadata(connection, [5], onMetadata);
    expect(onMetadata).toHaveBeenCalledWith({
      uid: 5,
      sizeBytes: 44,
      flags: ['\\Seen'],
      internalDate: Date.UTC(2024, 0),
      gmailMessageId: '1278455344230334865',
      gmailLabels: ['\\Inbox', 'Entwürfe'],
    });
  });
});
