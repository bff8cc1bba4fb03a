import type { Ports } from '../../../src/core/ports/ports';
import type { TlsSocket } from '../../../src/core/ports/tls';
import type { ConnectionFunctions, SocketEvents } from '../protocol';

/** `stopSignal` ends the sockets and requests that are still open. */
export function createConnectionFunctions(
  { tls, http }: Pick<Ports, 'tls' | 'http'>,
  events: SocketEvents,
  stopSignal: AbortSignal,
): ConnectionFunctions {
  const sockets = new Map<string, TlsSocket>();
  const requests = new Map<string, AbortController>();
  stopSignal.addEventListener('abort', () => {
    for (const socket of sockets.values()) socket.close();
    for (const request of requests.values()) request.abort();
  });

  return {
    async connectSocket(socketId, options) {
      const socket = await tls.connect(options, {
        onData: (chunk) => events.onSocketData(socketId, chunk),
        onClose(error) {
          sockets.delete(socketId);
          events.onSocketClose(socketId, error);
        },
      });
      sockets.set(socketId, socket);
      if (stopSignal.aborted) socket.close();
    },
    writeSocket: (socketId, bytes) => sockets.get(socketId)?.write(bytes),
    closeSocket(socketId) {
      sockets.get(socketId)?.close();
      sockets.delete(socketId);
    },

    async sendRequest(requestId, request) {
      const controller = new AbortController();
      requests.set(requestId, controller);
      try {
        return await http.sendRequest({ ...request, signal: controller.signal });
      } finally {
        requests.delete(requestId);
      }
    },
    abortRequest: (requestId) => requests.get(requestId)?.abort(),
  };
}
