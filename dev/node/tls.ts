import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';

import { TlsConnectError, type Tls, type TlsFailureReason } from '../../src/core/ports/tls';

/** The largest TLS record. */
const READ_BUFFER_BYTES = 16 * 1024;

function getFailureReason(socket: TLSSocket, error: NodeJS.ErrnoException): TlsFailureReason {
  // Node sets authorizationError only after certificate verification fails.
  if ((socket.authorizationError as unknown) !== null) {
    return 'untrustedCertificate';
  }
  return error.code?.startsWith('ERR_SSL_') ? 'notTls' : 'unreachable';
}

/** `trustedCertificates` (PEM) replaces Node's trust store when given. */
export function createNodeTls(trustedCertificates?: string[]): Tls {
  return {
    connect: ({ host, port, timeoutMs }, listener) =>
      new Promise((resolve, reject) => {
        const servername = isIP(host) ? undefined : host;
        let isOpen = false;
        const readBuffer = new Uint8Array(READ_BUFFER_BYTES);
        // A server sends records of a few KB, and the 'data' event costs several ticks for each.
        const onread = {
          buffer: readBuffer,
          callback(byteCount: number) {
            if (isOpen) listener.onData(readBuffer.slice(0, byteCount));
            return true;
          },
        };
        // Node documents `onread` for TLS, but its typings omit it.
        const options = { host, port, servername, ca: trustedCertificates, onread };
        const socket = connect(options);
        let socketError: Error | null = null;

        socket.setNoDelay(true);
        socket.setTimeout(timeoutMs, () => {
          socket.destroy(new Error(`Handshake exceeded timeoutMs ${timeoutMs}`));
        });
        socket.on('error', (error: Error) => {
          socketError = error;
          const message = `Connection to ${host}:${port} failed: ${error.message}`;
          reject(new TlsConnectError(getFailureReason(socket, error), message, { cause: error }));
        });
        socket.on('close', () => {
          if (isOpen) listener.onClose(socketError);
          isOpen = false;
        });
        socket.once('secureConnect', () => {
          isOpen = true;
          socket.setTimeout(0);
          resolve({
            write(bytes) {
              if (isOpen) socket.write(bytes);
            },
            close() {
              isOpen = false;
              socket.destroy();
            },
          });
        });
      }),
  };
}
