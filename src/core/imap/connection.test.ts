import { setImmediate } from 'node:timers/promises';

import { nodeEncoding } from '../../../dev/node/encoding';
import { toBytes } from '../../../test/byte-text';
import {
  createScriptedTls,
  openScriptedConnection,
} from '../../../test/imap-client/scripted-connection';
import { createManualClock } from '../../../test/manual-clock';
import { ImapConnection } from './connection';

const NOOP = { name: 'NOOP' };
const LITERAL_COMMAND = { name: 'X', arguments: [toBytes('abc'), 'END'] };

function openConnection(tls, { clock = createManualClock(), signal } = {}) {
  const options = { host: 'imap.example.com', port: 993, signal };
  return ImapConnection.open({ tls, clock, encoding: nodeEncoding }, options);
}

describe('ImapConnection', () => {
  it('sends a command before the previous one completes', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 NOOP',
      'C: A2 NOOP',
      'S: A2 OK second',
      'S: A1 OK first',
    ]);
    const results = await Promise.all([connection.execute(NOOP), connection.execute(NOOP)]);
    expect(results.map((result) => result.text)).toEqual(['first', 'second']);
  });

  it('defers a literal and later commands until the continuation request', async () => {
    const { connection, peer } = await openScriptedConnection([
      'C: A1 X {3}',
      'S: + Ready',
      'C: abc END',
      'C: A2 NOOP',
      'S: A1 OK',
      'S: A2 OK',
    ]);
    await Promise.all([connection.execute(LITERAL_COMMAND), connection.execute(NOOP)]);
    expect(peer.remainingLines).toEqual([]);
  });

  it('sends a literal at once with LITERAL+', async () => {
    const { connection } = await openScriptedConnection(
      ['C: A1 X {3+}', 'C: abc END', 'S: A1 OK'],
      { capabilities: 'LITERAL+' },
    );
    await expect(connection.execute(LITERAL_COMMAND)).resolves.toMatchObject({ status: 'OK' });
  });

  it('does not send a literal that the server refused', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 X {3}',
      'S: A1 NO [TOOBIG] Too large',
      'C: A2 NOOP',
      'S: A2 OK',
    ]);
    await expect(connection.execute(LITERAL_COMMAND)).rejects.toMatchObject({
      name: 'ImapCommandError',
      response: { code: 'TOOBIG' },
    });
    await expect(connection.execute(NOOP)).resolves.toMatchObject({ status: 'OK' });
  });

  it('times out after 30 s without data', async () => {
    const { connection, clock } = await openScriptedConnection(['C: A1 NOOP']);
    const result = connection.execute(NOOP);
    clock.advanceTime(30_000);
    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('does not time out while data arrives', async () => {
    const { connection, peer, clock } = await openScriptedConnection(['C: A1 NOOP']);
    const result = connection.execute(NOOP);
    await setImmediate();
    for (const character of 'A1 OK\r\n') {
      clock.advanceTime(29_000);
      peer.send(character);
    }
    await expect(result).resolves.toMatchObject({ status: 'OK' });
  });

  it('does not time out while no command is pending', async () => {
    const { connection, clock } = await openScriptedConnection(['C: A1 NOOP', 'S: A1 OK']);
    await connection.execute(NOOP);
    clock.advanceTime(600_000);
    expect(connection.isOpen).toBe(true);
  });

  it('allows time for a large upload', async () => {
    const content = 'x'.repeat(1_000_000);
    const { connection, peer, clock } = await openScriptedConnection(
      ['C: A1 X {1000000+}', `C: ${content}`],
      { capabilities: 'LITERAL+' },
    );
    const result = connection.execute({ name: 'X', arguments: [toBytes(content)] });
    await setImmediate();
    clock.advanceTime(60_000);
    peer.send('A1 OK\r\n');
    await expect(result).resolves.toMatchObject({ status: 'OK' });
  });

  it('rejects a pending command with the BYE response', async () => {
    const { connection } = await openScriptedConnection([
      'C: A1 NOOP',
      'S: * BYE [OVERQUOTA] Limit',
    ]);
    await expect(connection.execute(NOOP)).rejects.toMatchObject({
      reason: 'closedByServer',
      response: { code: 'OVERQUOTA', text: 'Limit' },
    });
  });

  it('rejects a command after the socket dropped', async () => {
    const { connection, peer } = await openScriptedConnection([]);
    peer.drop();
    await expect(connection.execute(NOOP)).rejects.toMatchObject({ reason: 'closedByServer' });
  });

  it('closes the socket and its timer on abort', async () => {
    const controller = new AbortController();
    const { connection, peer, clock } = await openScriptedConnection(['C: A1 NOOP'], controller);
    const result = connection.execute(NOOP);
    controller.abort();
    await expect(result).rejects.toMatchObject({ reason: 'closedByClient' });
    expect([peer.isClosed, clock.getTimerCount()]).toEqual([true, 0]);
  });

  it('rejects at once when aborted during the handshake', async () => {
    const controller = new AbortController();
    const result = openConnection({ connect: () => new Promise(() => {}) }, controller);
    controller.abort();
    await expect(result).rejects.toMatchObject({ reason: 'closedByClient' });
  });

  it('times out without a greeting', async () => {
    const clock = createManualClock();
    const result = openConnection(createScriptedTls([]), { clock });
    await setImmediate();
    clock.advanceTime(30_000);
    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });

  it.each(['+OK POP3 ready', '220 smtp.example.com ESMTP'])(
    'refuses the greeting "%s"',
    async (greeting) => {
      const peer = createScriptedTls([`S: ${greeting}`]);
      await expect(openConnection(peer)).rejects.toMatchObject({ reason: 'protocolError' });
    },
  );
});
