import { getRemoteImageUrl } from '../../sample-mail/remote-images';
import { simulateNetwork } from './simulated-network';

const ALLOWED_PORT = 1993;

function createNetwork(conditions = { isOffline: false }) {
  const socket = { write: jest.fn(), close: jest.fn() };
  const innerPorts = {
    tls: { connect: jest.fn(async () => socket) },
    http: { sendRequest: jest.fn() },
  };
  const policy = {
    hasInternetAccess: false,
    allowedPorts: [ALLOWED_PORT],
    fakePortsByHost: new Map([['fake.example.com', ALLOWED_PORT]]),
  };
  return { innerPorts, ...simulateNetwork(innerPorts, conditions, policy) };
}

it.each([
  ['imap.example.com', ALLOWED_PORT],
  ['127.0.0.1', ALLOWED_PORT + 1],
])('blocks a connection to %s:%d', async (host, port) => {
  const { tls, innerPorts } = createNetwork();

  await expect(tls.connect({ host, port }, {})).rejects.toMatchObject({ reason: 'unreachable' });
  expect(innerPorts.tls.connect).not.toHaveBeenCalled();
});

it('connects a host name that has a fake server to its loopback port', async () => {
  const { tls, innerPorts } = createNetwork();

  await tls.connect({ host: 'fake.example.com', port: 993 }, {});

  expect(innerPorts.tls.connect).toHaveBeenCalledWith(
    { host: '127.0.0.1', port: ALLOWED_PORT },
    {},
  );
});

it('blocks a request to a host outside the allowlist', async () => {
  const { http, innerPorts } = createNetwork();

  await expect(http.sendRequest({ url: 'https://images.test/a.png' })).rejects.toThrow('blocks');
  expect(innerPorts.http.sendRequest).not.toHaveBeenCalled();
});

it('serves an example.com image without a request', async () => {
  const { http, innerPorts } = createNetwork();

  const response = await http.sendRequest({ url: getRemoteImageUrl(1) });

  expect(response.headers['content-type']).toBe('image/png');
  expect(innerPorts.http.sendRequest).not.toHaveBeenCalled();
});

it('ends an open connection at its next write once the device is offline', async () => {
  const conditions = { isOffline: false };
  const onClose = jest.fn();
  const { tls } = createNetwork(conditions);
  const socket = await tls.connect({ host: '127.0.0.1', port: ALLOWED_PORT }, { onClose });

  conditions.isOffline = true;
  socket.write(new Uint8Array(1));

  expect(onClose).toHaveBeenCalledWith(expect.any(Error));
});
