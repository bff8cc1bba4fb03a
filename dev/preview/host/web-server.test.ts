import { once } from 'node:events';
import http from 'node:http';

import { WebSocket } from 'ws';

import { nodeHttp } from '../../node/http';
import { APP_SOCKET_PATH, TOKEN_PATH } from '../protocol';
import { startWebServer } from './web-server';

const handleSocket = jest.fn();
const metro = http.createServer((request, response) => response.end(`Metro: ${request.url}`));
let server;

beforeAll(async () => {
  await once(metro.listen(0, '127.0.0.1'), 'listening');
  server = await startWebServer({
    port: 0,
    metroUrl: `http://127.0.0.1:${metro.address().port}`,
    hasFastRefresh: false,
    socketHandlers: new Map([[APP_SOCKET_PATH, handleSocket]]),
  });
});

beforeEach(() => handleSocket.mockClear());

afterAll(async () => {
  await server.stop();
  metro.close();
});

async function getText(path, headers = {}) {
  const { status, body } = await nodeHttp.sendRequest({
    url: server.origin + path,
    method: 'GET',
    headers,
    maxResponseBytes: 1000,
    timeoutMs: 20_000,
  });
  return { status, text: Buffer.from(body).toString() };
}

function openSocket(token, origin) {
  const url = `ws://127.0.0.1:${server.port}${APP_SOCKET_PATH}?token=${token}`;
  return once(new WebSocket(url, { origin }), 'open');
}

it('accepts a socket with the token from its own origin', async () => {
  await openSocket((await getText(TOKEN_PATH)).text, server.origin);

  expect(handleSocket).toHaveBeenCalledTimes(1);
});

it('refuses a socket with a wrong token', async () => {
  await expect(openSocket('wrong', server.origin)).rejects.toThrow('403');
});

it('refuses a socket from another origin', async () => {
  const { text: token } = await getText(TOKEN_PATH);

  await expect(openSocket(token, 'http://example.com')).rejects.toThrow('403');
});

it('withholds the token from a request for another host name', async () => {
  const response = await getText(TOKEN_PATH, { host: `example.com:${server.port}` });

  expect(response).toEqual({ status: 403, text: '' });
});

it("forwards the app's routes to Metro", async () => {
  expect((await getText('/accounts')).text).toBe('Metro: /accounts');
});
