import type { WebSocket } from 'ws';

import type { AppFunctions, SocketEvents } from '../protocol';
import { createConnectionFunctions } from './connection-functions';
import { createDatabaseFunctions } from './database-functions';
import { createFileFunctions } from './file-functions';
import { serveRpc } from './serve-rpc';
import type { SimulatedPhone } from './simulated-phone';

/**
 * Serves the ports to one start of the app. Returns a function that ends it as the operating
 * system ends a process: its databases and connections close, and no further call is answered.
 */
export function startAppSession(
  socket: WebSocket,
  { ports, rootDirectory, conditions }: SimulatedPhone,
  hostFunctions: Pick<AppFunctions, 'getEnvironment' | 'requestAuthorization'>,
): () => void {
  const controller = new AbortController();
  const events: SocketEvents = {
    onSocketData: (socketId, chunk) => void app.onSocketData.asEvent(socketId, chunk),
    onSocketClose: (socketId, error) => void app.onSocketClose.asEvent(socketId, error),
  };
  const functions: AppFunctions = {
    ...hostFunctions,
    ...ports.network,
    ...ports.secrets,
    ...createFileFunctions(ports.fileSystem, rootDirectory, conditions),
    ...createDatabaseFunctions(ports.databaseDriver, rootDirectory, controller.signal),
    ...createConnectionFunctions(ports, events, controller.signal),
  };
  const app = serveRpc<SocketEvents>(socket, functions);

  function stopSession(): void {
    socket.removeAllListeners('message').close();
    controller.abort();
  }
  socket.on('close', stopSession);
  return stopSession;
}
