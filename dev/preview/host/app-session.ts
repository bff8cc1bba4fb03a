import type { WebSocket } from 'ws';

import type { AppFunctions, SocketEvents } from '../protocol';
import { createConnectionFunctions } from './connection-functions';
import { createDatabaseFunctions } from './database-functions';
import { createFileFunctions } from './file-functions';
import { serveRpc } from './serve-rpc';
import type { SimulatedPhone } from './simulated-phone';

export type HostFunctions = Pick<AppFunctions, 'getEnvironment' | 'requestAuthorization'>;

/** Runs before each call of the app. It delays the call with a promise, and fails it by throwing. */
export type CallHook = (name: string, callArguments: unknown[]) => Promise<void> | undefined;

function addCallHook(functions: AppFunctions, hook: CallHook): object {
  const entries = Object.entries(functions) as [string, (...values: unknown[]) => unknown][];
  return Object.fromEntries(
    entries.map(([name, execute]) => [
      name,
      async (...callArguments: unknown[]) => {
        await hook(name, callArguments);
        return execute(...callArguments);
      },
    ]),
  );
}

/**
 * Serves the ports to one start of the app. Returns a function that ends it as the operating
 * system ends a process: its databases and connections close, and no further call is answered.
 */
export function startAppSession(
  socket: WebSocket,
  { ports, rootDirectory, conditions }: SimulatedPhone,
  hostFunctions: HostFunctions,
  callHook: CallHook,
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
  const app = serveRpc<SocketEvents>(socket, addCallHook(functions, callHook));

  function stopSession(): void {
    socket.removeAllListeners('message').close();
    controller.abort();
  }
  socket.on('close', stopSession);
  return stopSession;
}
