import TcpSocket from 'react-native-tcp-socket';

import { TlsConnectError, type Tls } from '../../core/ports/tls';
import { nativeEncoding } from './encoding';
import { getTlsFailureReason } from './tls-failure-reason';

/** iOS truncates the timeout to whole seconds. */
const MIN_NATIVE_TIMEOUT_MS = 1000;
/** Bounds the base64 strings that cross to the native module. */
const MAX_WRITE_BYTES = 768 * 1024;

export const nativeTls: Tls = {
  connect: ({ host, port, timeoutMs }, listener) =>
    new Promise((resolve, reject) => {
      // Never pass `ca` or `rejectUnauthorized`: with `ca`, iOS accepts every certificate.
      const connectTimeout = Math.max(timeoutMs, MIN_NATIVE_TIMEOUT_MS);
      const socket = TcpSocket.connectTLS({ host, port, connectTimeout });
      let state: 'connecting' | 'open' | 'closed' = 'connecting';
      // The native timeout does not cover name resolution or, on iOS, the handshake.
      const timer = setTimeout(() => {
        handleDisconnect(new Error(`Handshake exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);

      function closeSocket(): void {
        state = 'closed';
        clearTimeout(timer);
        socket.destroy();
      }

      function handleDisconnect(error: Error | null): void {
        const previousState = state;
        closeSocket();
        if (previousState === 'open') {
          listener.onClose(error);
        } else if (previousState === 'connecting') {
          const cause = error ?? new Error('The peer closed the connection');
          const message = `Connection to ${host}:${port} failed: ${cause.message}`;
          reject(new TlsConnectError(getTlsFailureReason(cause.message), message, { cause }));
        }
      }

      function writeBytes(bytes: Uint8Array): void {
        // On Android, a write to a closed socket throws in the native module and ends the app.
        if (state !== 'open') return;
        for (let offset = 0; offset < bytes.length; offset += MAX_WRITE_BYTES) {
          const chunk = bytes.subarray(offset, offset + MAX_WRITE_BYTES);
          socket.write(nativeEncoding.encodeBase64(chunk), 'base64');
        }
      }

      // With this encoding the patched library passes data through without decoding it.
      socket.setEncoding('base64');
      socket.on('data', (base64) => {
        if (state !== 'closed') listener.onData(nativeEncoding.decodeBase64(base64 as string));
      });
      socket.on('error', handleDisconnect);
      socket.on('end', () => handleDisconnect(null));
      socket.on('close', () => handleDisconnect(null));
      socket.on('secureConnect', () => {
        if (state !== 'connecting') return;
        state = 'open';
        clearTimeout(timer);
        resolve({ write: writeBytes, close: closeSocket });
      });
    }),
};
