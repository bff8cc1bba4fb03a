import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';

import { TlsConnectError, type Tls, type TlsFailureReason } from '../../src/core/ports/tls';
import { toUint8Array } from './encoding';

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
        const socket = connect({ host, port, servername, ca: trustedCertificates });
        let isOpen = false;
        let socketError: Error | null = null;

        socket.setNoDelay(true);
        socket.setTimeout(timeoutMs, () => {
          socket.destroy(new Error(`Handshake exceeded timeoutMs ${timeoutMs}`));
        });
        socket.on('data', (chunk: Buffer) => {
          if (isOpen) listener.onData(toUint8Array(chunk));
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
