import http from 'node:http';
import net from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

export function proxyRequest(
  metroUrl: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
): void {
  const { method, url: path, headers } = request;
  const metroRequest = http.request(metroUrl, { method, path, headers, agent: false });
  metroRequest.on('response', (metroResponse) => {
    response.writeHead(metroResponse.statusCode ?? 502, metroResponse.headers);
    pipeline(metroResponse, response, () => undefined);
  });
  metroRequest.on('error', (error) => {
    if (!response.headersSent) response.writeHead(502);
    response.end(`Metro at ${metroUrl} did not answer: ${String(error)}`);
  });
  request.pipe(metroRequest);
}

/** Forwards the WebSockets of Fast Refresh, which Expo opens to the page's own origin. */
export function proxyUpgrade(
  metroUrl: string,
  request: http.IncomingMessage,
  socket: Duplex,
): void {
  const { hostname, port } = new URL(metroUrl);
  const metroSocket = net.connect(Number(port), hostname);
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${String(value)}\r\n`,
  );
  metroSocket.write(`GET ${request.url ?? '/'} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  pipeline(socket, metroSocket, socket, () => metroSocket.destroy());
}
