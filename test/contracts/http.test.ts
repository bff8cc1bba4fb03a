import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';

import { nodeHttp } from '../../dev/node/http';
import { nativeHttp } from '../../src/native/ports/http';
import { listenOnLoopback } from '../imap-server/loopback-server';

jest.mock('expo/fetch', () => jest.requireActual('./fakes/expo-fetch'));

let server;
let handleRequest;
beforeEach(async () => {
  handleRequest = jest.fn((_request, response) => response.end());
  server = await listenOnLoopback(createServer((...args) => handleRequest(...args)));
});
afterEach(() => server.close());

const createRequest = (overrides = {}) => ({
  url: `http://${server.host}:${server.port}/`,
  method: 'GET',
  maxResponseBytes: 10,
  timeoutMs: 20_000,
  ...overrides,
});

describe.each([
  ['Node', nodeHttp],
  ['native', nativeHttp],
])('%s HTTP', (_name, http) => {
  it('returns the status, lower-case headers and a body of maxResponseBytes', async () => {
    const body = new Uint8Array(10).fill(255);
    handleRequest = (_request, response) => response.writeHead(404, { 'X-Name': 'a' }).end(body);

    expect(await http.sendRequest(createRequest())).toMatchObject({
      status: 404,
      headers: { 'x-name': 'a' },
      body,
    });
  });

  it('sends the method, headers and body', async () => {
    let received;
    handleRequest = async (request, response) => {
      received = [request.method, request.headers['x-name'], await text(request)];
      response.end();
    };

    await http.sendRequest(
      createRequest({ method: 'POST', headers: { 'X-Name': 'a' }, body: 'é' }),
    );

    expect(received).toEqual(['POST', 'a', 'é']);
  });

  it('sends no cookie', async () => {
    await http.sendRequest(createRequest());

    expect(handleRequest.mock.calls[0][0].headers).not.toHaveProperty('cookie');
  });

  it('returns a redirect without following it', async () => {
    handleRequest = (_request, response) => response.writeHead(302, { Location: '/next' }).end();

    expect(await http.sendRequest(createRequest())).toMatchObject({
      status: 302,
      headers: { location: '/next' },
    });
  });

  it('rejects and disconnects once the body exceeds maxResponseBytes', async () => {
    let disconnection;
    handleRequest = (_request, response) => {
      disconnection = once(response, 'close');
      response.write(new Uint8Array(11));
    };

    await expect(http.sendRequest(createRequest())).rejects.toThrow('maxResponseBytes');
    await disconnection;
  });

  it('rejects a body that stalls past timeoutMs', async () => {
    handleRequest = (_request, response) => response.write('a');

    await expect(http.sendRequest(createRequest({ timeoutMs: 50 }))).rejects.toBeDefined();
  });

  it('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    handleRequest = () => controller.abort();

    const response = http.sendRequest(createRequest({ signal: controller.signal }));

    await expect(response).rejects.toHaveProperty('name', 'AbortError');
  });

  it('sends nothing if the signal is already aborted', async () => {
    const response = http.sendRequest(createRequest({ signal: AbortSignal.abort() }));

    await expect(response).rejects.toBeDefined();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('rejects a file URL', async () => {
    const url = pathToFileURL(__filename).href;

    await expect(
      http.sendRequest(createRequest({ url, maxResponseBytes: Infinity })),
    ).rejects.toBeDefined();
  });
});

it('forbids caching of a native request', async () => {
  await nativeHttp.sendRequest(createRequest());

  expect(handleRequest.mock.calls[0][0].headers['cache-control']).toBe('no-store');
});
