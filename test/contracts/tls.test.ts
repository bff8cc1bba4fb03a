import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { createServer } from 'node:tls';

import { createNodeTls } from '../../dev/node/tls';
import { nativeTls } from '../../src/native/ports/tls';
import { getCaCertificate, getCertificate } from '../imap-server/certificates';
import { listenOnLoopback } from '../imap-server/loopback-server';
import { startPlaintextServer } from '../imap-server/plaintext-server';
import { emitToLastSocket, system } from './fakes/tcp-sockets-module';

jest.mock('react-native', () => jest.requireActual('./fakes/tcp-sockets-module'));
jest.mock('react-native-quick-crypto', () => jest.requireActual('./fakes/quick-crypto'));

let server;
afterEach(() => server.close());

async function startTlsServer(handleConnection = () => {}, certificateKind = 'trusted') {
  const tlsServer = createServer(await getCertificate(certificateKind), (socket) => {
    socket.on('error', () => socket.destroy());
    handleConnection(socket);
  });
  server = await listenOnLoopback(tlsServer);
}

function createListener() {
  const chunks = [];
  const onClose = jest.fn();
  const closed = new Promise((resolve) => onClose.mockImplementation(resolve));
  return { chunks, closed, onData: (chunk) => chunks.push(chunk), onClose };
}

const getOptions = (timeoutMs = 20_000) => ({ host: server.host, port: server.port, timeoutMs });

async function createNativeTls(platform) {
  Object.assign(system, { platform, caCertificate: await getCaCertificate() });
  return nativeTls;
}

describe.each([
  ['Node', async () => createNodeTls([await getCaCertificate()])],
  ['Android', () => createNativeTls('android')],
  ['iOS', () => createNativeTls('ios')],
])('%s TLS', (_name, createTls) => {
  let tls;
  let listener;
  beforeEach(async () => {
    tls = await createTls();
    listener = createListener();
  });

  it('carries two megabytes in both directions unchanged', async () => {
    const bytes = Buffer.alloc(2_000_000, Uint8Array.of(0, 13, 10, 128, 200, 254, 255));
    await startTlsServer((socket) => {
      socket.on('data', (chunk) => {
        socket.write(chunk);
        if (socket.bytesRead === bytes.length) socket.end();
      });
    });

    (await tls.connect(getOptions(), listener)).write(bytes);
    await listener.closed;

    expect(Buffer.concat(listener.chunks).equals(bytes)).toBe(true);
  });

  it('reports once, and without an error, that the peer closed', async () => {
    await startTlsServer((socket) => socket.end('* BYE'));

    await tls.connect(getOptions(), listener);
    await listener.closed;
    await server.close();

    expect(listener.onClose.mock.calls).toEqual([[null]]);
  });

  it('reports a connection reset as an error', async () => {
    const tlsServer = createServer(await getCertificate('trusted'));
    server = await listenOnLoopback(tlsServer);
    const [[tcpSocket]] = await Promise.all([
      once(tlsServer, 'connection'),
      once(tlsServer, 'secureConnection'),
      tls.connect(getOptions(), listener),
    ]);

    tcpSocket.resetAndDestroy();

    expect(await listener.closed).toHaveProperty('message');
  });

  it('ignores a write after the peer closed', async () => {
    await startTlsServer((socket) => socket.end());
    const socket = await tls.connect(getOptions(), listener);
    await listener.closed;

    expect(() => socket.write(Uint8Array.of(1))).not.toThrow();
  });

  it('calls the listener no more after close', async () => {
    await startTlsServer((socket) => socket.write('* OK'));

    (await tls.connect(getOptions(), listener)).close();
    await server.close();

    expect(listener.chunks).toEqual([]);
    expect(listener.onClose).not.toHaveBeenCalled();
  });

  it.each(['untrusted', 'wrongName', 'expired'])('rejects the %s certificate', async (kind) => {
    await startTlsServer(undefined, kind);

    await expect(tls.connect(getOptions(), listener)).rejects.toMatchObject({
      reason: 'untrustedCertificate',
    });
  });

  it('rejects a plaintext server', async () => {
    server = await startPlaintextServer();

    await expect(tls.connect(getOptions(), listener)).rejects.toMatchObject({ reason: 'notTls' });
  });

  it('rejects a closed port without calling the listener', async () => {
    await startTlsServer();
    await server.close();

    await expect(tls.connect(getOptions(), listener)).rejects.toMatchObject({
      reason: 'unreachable',
    });
    expect(listener.onClose).not.toHaveBeenCalled();
  });

  it('rejects a handshake that stalls past timeoutMs', async () => {
    server = await listenOnLoopback(createTcpServer());

    await expect(tls.connect(getOptions(20), listener)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });
});

it('delivers data that Android reports before the connect event', async () => {
  const tls = await createNativeTls('android');
  const listener = createListener();
  await startTlsServer();

  const connection = tls.connect(getOptions(), listener);
  emitToLastSocket('data', { data: 'KiBPSw==' });
  (await connection).close();

  expect(Buffer.concat(listener.chunks).toString()).toBe('* OK');
});
