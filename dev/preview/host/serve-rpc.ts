import { createBirpc, type BirpcReturn } from 'birpc';
import type { WebSocket } from 'ws';

import { RPC_OPTIONS } from '../protocol';

export function serveRpc<RemoteFunctions extends object>(
  socket: WebSocket,
  localFunctions: object,
): BirpcReturn<RemoteFunctions, object> {
  return createBirpc<RemoteFunctions, object>(localFunctions, {
    ...RPC_OPTIONS,
    post: (bytes: Uint8Array) => socket.send(bytes),
    on: (listener) => void socket.on('message', listener),
  });
}
