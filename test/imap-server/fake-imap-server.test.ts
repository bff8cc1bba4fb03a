import fc from 'fast-check';

import { createNodeTls } from '../../dev/node/tls';
import { buildMessage } from '../build-message';
import { toBytes } from '../byte-text';
import { getCaCertificate } from './certificates';
import { CommandReader } from './command-reader';
import { FakeImapServer } from './fake-imap-server';
import { connectRawClient, openRawSession } from './open-raw-session';
import { startPlaintextServer } from './plaintext-server';
import { RawImapClient } from './raw-imap-client';

describe('input', () => {
  it('reads any literal at any chunk size', () => {
    const property = fc.property(
      fc.string({ unit: fc.constantFrom('\r\n', '{2}', '\0', '\xff', 'a') }),
      fc.integer({ min: 1, max: 9 }),
      (literal, chunkSize) => {
        const line = `A X {${literal.length}+}`;
        const bytes = toBytes(`${line}\r\n${literal}\r\n`);
        const reader = new CommandReader();
        const events = [];
        for (let offset = 0; offset < bytes.length; offset += chunkSize) {
          reader.addBytes(bytes.slice(offset, offset + chunkSize));
          events.push(reader.readEvent());
        }
        expect(events.filter(Boolean)).toEqual([{ type: 'command', line, literals: [literal] }]);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('asks for a synchronizing literal', async () => {
    const { client } = await connectRawClient();
    expect(await client.sendCommand('LOGIN nora {6}')).toBe('+ OK\r\n');
    expect(await client.sendText('secret\r\n')).toMatch(/^A OK/);
  });

  it('answers pipelined commands in order', async () => {
    const { client } = await openRawSession();
    expect(await client.sendText('B NOOP\r\nA NOOP\r\n')).toMatch(/^B OK.*\r\nA OK/);
  });

  it('rejects an extension that it does not advertise', async () => {
    const { server, client } = await openRawSession();
    server.setCapabilities(['IMAP4rev1']);
    expect(await client.sendCommand('UID EXPUNGE 1')).toMatch(/^A BAD/);
  });
});

describe('another client', () => {
  it('causes a NIL body by expunging', async () => {
    const { user, client } = await openRawSession();
    user.expungeMessage('INBOX', 2);
    expect(await client.sendCommand('UID FETCH 2 (INTERNALDATE BODY.PEEK[])')).toMatch(
      /"01-Jan-1970 00:00:00 \+0000" BODY\[\] NIL\)\r\n\* 2 EXPUNGE\r\nA OK/,
    );
  });

  it('causes unsolicited responses', async () => {
    const { user, client } = await openRawSession();
    user.setFlags('INBOX', 1, ['\\Flagged']);
    user.addMessage('INBOX', buildMessage());
    expect(await client.sendCommand('NOOP')).toMatch(
      /^\* 1 FETCH \(FLAGS \(\\Flagged\)\)\r\n\* 4 EXISTS\r\n/,
    );
  });

  it('ends the session by changing UIDVALIDITY', async () => {
    const { user, client } = await openRawSession();
    user.changeUidValidity('INBOX');
    expect(await client.sendCommand('UID SEARCH ALL')).toMatch(/^\* BYE/);
  });
});

describe('faults', () => {
  it.each([
    ['before', []],
    ['after', ['\\Seen']],
  ])('drops the connection %s the command takes effect', async (timing, expectedFlags) => {
    const { server, inbox, client } = await openRawSession();
    server.addFault({ command: 'UID STORE', [timing]: { type: 'drop' } });
    expect(await client.sendCommand('UID STORE 1 +FLAGS (\\Seen)')).toBe('');
    expect(inbox.messages[0].flags).toEqual(expectedFlags);
  });

  it('drops the connection inside a literal', async () => {
    const { server, client } = await openRawSession();
    server.addFault({ command: /BODY/, after: { type: 'drop', afterBytes: 35 } });
    expect(await client.sendCommand('UID FETCH 1 BODY.PEEK[]')).toMatch(/\{\d+\}\r\nFrom$/);
  });

  it('affects only the scheduled occurrences', async () => {
    const { server, client } = await openRawSession();
    server.addFault({ command: 'NOOP', skipCount: 1, before: { type: 'no', text: 'Busy' } });
    expect(await client.sendCommand('NOOP')).toMatch(/^A OK/);
    expect(await client.sendCommand('NOOP')).toBe('A NO Busy\r\n');
    expect(await client.sendCommand('NOOP')).toMatch(/^A OK/);
  });

  it('executes a stalled command when resumed', async () => {
    const { server, inbox, client } = await openRawSession();
    server.addFault({ command: 'UID STORE', before: { type: 'stall' } });
    const response = client.sendCommand('UID STORE 1 +FLAGS (\\Seen)');
    await new Promise(setImmediate);
    expect(inbox.messages[0].flags).toEqual([]);
    server.resumeStalled();
    expect(await response).toContain('FLAGS (\\Seen)');
  });

  it('says BYE at an unreadable message and omits later ones', async () => {
    const { inbox, client } = await openRawSession();
    inbox.messages[1].bodyFault = 'unreadable';
    expect(await client.sendCommand('UID FETCH 2:3 BODY.PEEK[]')).toMatch(
      /^\* 2 FETCH \(UID 2\)\r\n\* BYE .*\r\n$/,
    );
  });
});

describe('TLS', () => {
  const readGreeting = async (address) =>
    new RawImapClient().connect(createNodeTls([await getCaCertificate()]), address);

  it.each([
    ['wrongName', 'ERR_TLS_CERT_ALTNAME_INVALID'],
    ['untrusted', 'DEPTH_ZERO_SELF_SIGNED_CERT'],
    ['expired', 'CERT_HAS_EXPIRED'],
  ])('presents a certificate of kind %s', async (certificate, code) => {
    const server = new FakeImapServer({ certificate });
    const greeting = readGreeting(await server.listen()).finally(() => server.close());
    await expect(greeting).rejects.toMatchObject({ cause: { code } });
  });

  it('fails against the plaintext server', async () => {
    const server = await startPlaintextServer();
    const greeting = readGreeting(server).finally(() => server.close());
    await expect(greeting).rejects.toMatchObject({ reason: 'notTls' });
  });
});
