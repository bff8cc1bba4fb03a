import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import { TOKEN_PATH } from '../protocol';
import { proxyRequest, proxyUpgrade } from './metro-proxy';
import { getPanelFile } from './panel-files';

// Above the largest message, which crosses the socket in one piece.
const MAX_PAYLOAD_BYTES = 256 * 1024 * 1024;

interface WebServerOptions {
  port: number;
  metroUrl: string;
  hasFastRefresh: boolean;
  /** Keyed by URL path. A handler receives only sockets that presented the token. */
  socketHandlers: Map<string, (socket: WebSocket) => void>;
}

interface WebServer {
  origin: string;
  port: number;
  stop(): Promise<void>;
}

/** Serves the panel and the RPC sockets on loopback, and forwards other requests to Metro. */
export async function startWebServer(options: WebServerOptions): Promise<WebServer> {
  const { metroUrl, hasFastRefresh, socketHandlers } = options;
  const server = http.createServer().listen(options.port, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const token = randomUUID();
  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_PAYLOAD_BYTES });
  const sockets = new Set<Socket>();

  // The Host check stops DNS rebinding, which would let another site read the token.
  const allowedHosts = [`127.0.0.1:${port}`, `localhost:${port}`];
  const hasAllowedHost = ({ headers }: http.IncomingMessage) =>
    allowedHosts.includes(headers.host ?? '');
  const hasSameOrigin = ({ headers }: http.IncomingMessage) =>
    headers.origin === `http://${headers.host ?? ''}`;

  server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });

  server.on('request', (request, response) => {
    if (!hasAllowedHost(request)) {
      response.writeHead(403).end();
      return;
    }
    const [path = ''] = (request.url ?? '').split('?');
    const file = path === TOKEN_PATH ? { type: 'text/plain', body: token } : getPanelFile(path);
    if (file === null) {
      proxyRequest(metroUrl, request, response);
      return;
    }
    response.writeHead(200, {
      'Content-Type': `${file.type}; charset=utf-8`,
      'Cache-Control': 'no-store',
      'Cross-Origin-Resource-Policy': 'same-origin',
    });
    response.end(file.body);
  });

  server.on('upgrade', (request, socket, head) => {
    const [path = '', query] = (request.url ?? '').split('?');
    const handleSocket = socketHandlers.get(path);
    const lacksToken = handleSocket && new URLSearchParams(query).get('token') !== token;
    if (!hasAllowedHost(request) || !hasSameOrigin(request) || lacksToken) {
      socket.on('error', () => socket.destroy()).end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (!handleSocket && hasFastRefresh) {
      proxyUpgrade(metroUrl, request, socket);
    } else {
      // Without Fast Refresh, Metro's sockets are accepted and ignored: a refusal logs an error.
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        webSocket.on('error', () => webSocket.terminate());
        handleSocket?.(webSocket);
      });
    }
  });

  return {
    origin: `http://127.0.0.1:${port}`,
    port,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
