import { openScriptedConnection } from '../../../../test/imap-client/scripted-connection';
import { authenticateWithAccessToken, authenticateWithPassword } from './authenticate';

const LOGIN_OK = 'S: A1 OK [CAPABILITY IMAP4rev1] Logged in';
const toBase64 = (text) => Buffer.from(text).toString('base64');

describe('authentication', () => {
  it('escapes quotes and backslashes in a password', async () => {
    const { connection, peer } = await openScriptedConnection([
      String.raw`C: A1 LOGIN "ann" "a \"b\" \\{1}"`,
      LOGIN_OK,
    ]);
    await authenticateWithPassword(connection, 'ann', 'a "b" \\{1}');
    expect(peer.remainingLines).toEqual([]);
  });

  it('sends a password with a line break as a literal', async () => {
    const { connection, peer } = await openScriptedConnection([
      'C: A1 LOGIN "ann" {12}',
      'S: +',
      'C: a',
      'C: A2 LOGOUT',
      LOGIN_OK,
    ]);
    await authenticateWithPassword(connection, 'ann', 'a\r\nA2 LOGOUT');
    expect(peer.remainingLines).toEqual([]);
  });

  it.each([
    ['a non-ASCII password', 'AUTH=PLAIN', 'pässword'],
    ['LOGINDISABLED', 'AUTH=PLAIN LOGINDISABLED', 'password'],
  ])('uses PLAIN for %s', async (_name, capabilities, password) => {
    const { connection, peer } = await openScriptedConnection(
      ['C: A1 AUTHENTICATE PLAIN', 'S: +', `C: ${toBase64(`\0ann\0${password}`)}`, LOGIN_OK],
      { capabilities },
    );
    await authenticateWithPassword(connection, 'ann', password);
    expect(peer.remainingLines).toEqual([]);
  });

  it('requests the capabilities again after authentication', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 LOGIN "ann" "secret"',
      'S: A1 OK',
      'C: A2 CAPABILITY',
      'S: * CAPABILITY IMAP4rev1 UidPlus',
      'S: A2 OK',
    ]);
    await authenticateWithPassword(connection, 'ann', 'secret');
    expect(connection.hasCapability('UIDPLUS')).toBe(true);
  });

  it('keeps a password that the server echoes out of the error message', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 LOGIN "ann" "secret"',
      'S: A1 BAD Cannot parse "secret"',
    ]);
    await expect(authenticateWithPassword(connection, 'ann', 'secret')).rejects.toThrow(
      /^LOGIN failed with BAD$/,
    );
  });

  it('answers the challenge that follows a rejected access token', async () => {
    const { connection } = await openScriptedConnection(
      [
        `C: A1 AUTHENTICATE XOAUTH2 ${toBase64('user=ann\x01auth=Bearer token\x01\x01')}`,
        `S: + ${toBase64('{"status":"401"}')}`,
        'C: ',
        'S: A1 NO [AUTHENTICATIONFAILED] Invalid',
      ],
      { capabilities: 'SASL-IR' },
    );
    await expect(authenticateWithAccessToken(connection, 'ann', 'token')).rejects.toMatchObject({
      response: { code: 'AUTHENTICATIONFAILED' },
    });
  });
});
