import { createBirpc, type BirpcReturn } from 'birpc';

import { RPC_OPTIONS, TOKEN_PATH } from '../protocol';

/** Resolves once the socket at `path` is open. Calls made after it closes never settle. */
export async function connectToHost<HostFunctions extends object>(
  path: string,
  localFunctions: object,
): Promise<BirpcReturn<HostFunctions, object>> {
  const token = await (await fetch(TOKEN_PATH)).text();
  const socket = new WebSocket(`ws://${location.host}${path}?token=${token}`);
  socket.binaryType = 'arraybuffer';
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error(`The preview host refused the socket at ${path}`));
  });
  socket.onclose = () => document.body.classList.add('disconnected');

  return createBirpc<HostFunctions, object>(localFunctions, {
    ...RPC_OPTIONS,
    post(bytes: Uint8Array<ArrayBuffer>) {
      if (socket.readyState === WebSocket.OPEN) socket.send(bytes);
    },
    on(listener) {
      socket.onmessage = (event) => listener(event.data);
    },
  });
}
