import {
  TlsConnectError,
  type Tls,
  type TlsListener,
  type TlsSocket,
} from '../../src/core/ports/tls';
import { FakeImapServer } from './fake-imap-server';

function connectInProcess(server: FakeImapServer, listener: TlsListener): TlsSocket {
  let isOpen = true;
  let deliveryQueue = Promise.resolve();

  // Microtasks keep the order of events, avoid reentrancy and need no timer.
  function enqueueDelivery(deliver: () => void): void {
    deliveryQueue = deliveryQueue.then(deliver);
  }

  const connection = server.acceptConnection({
    write: (bytes) =>
      enqueueDelivery(() => {
        if (isOpen) listener.onData(bytes);
      }),
    end: () =>
      enqueueDelivery(() => {
        if (!isOpen) return;
        isOpen = false;
        listener.onClose(null);
      }),
  });
  return {
    write(bytes) {
      if (!isOpen) return;
      const copy = bytes.slice();
      enqueueDelivery(() => connection.receiveBytes(copy));
    },
    close() {
      isOpen = false;
      // As with TCP, the server still receives what was written before the close.
      enqueueDelivery(() => connection.close());
    },
  };
}

/**
 * A deterministic `Tls` port without sockets or timers. A single server answers on every host.
 * With a record of servers by host name, any other host is unreachable.
 */
export function createInProcessTls(servers: FakeImapServer | Record<string, FakeImapServer>): Tls {
  return {
    async connect({ host }, listener) {
      const server = servers instanceof FakeImapServer ? servers : servers[host];
      if (!server) throw new TlsConnectError('unreachable', `No server has host ${host}`);
      if (server.certificateKind !== 'trusted') {
        const message = `Host ${host} has certificateKind ${server.certificateKind}`;
        throw new TlsConnectError('untrustedCertificate', message);
      }
      return connectInProcess(server, listener);
    },
  };
}
