// Stands in for react-native beneath react-native-tcp-socket, so that the library's patched
// JavaScript runs. Events and messages follow the library's Java and Objective-C code.
import { EventEmitter } from 'node:events';
import { connect } from 'node:tls';

const ERROR_MESSAGES = {
  android: {
    chain:
      'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    name: 'No subjectAltNames on the certificate match',
    protocol: 'Unable to parse TLS packet header',
    network: 'failed to connect to /127.0.0.1: isConnected failed: ECONNREFUSED',
  },
  ios: {
    chain: 'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)',
    name: 'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9843.)',
    protocol: 'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9847.)',
    network: 'Connection refused',
  },
};

export const system = { platform: 'android', caCertificate: '' };

const events = new EventEmitter().setMaxListeners(0);
const sockets = new Map();

function getErrorMessage(socket, error) {
  const messages = ERROR_MESSAGES[system.platform];
  if (error.code === 'ERR_TLS_CERT_ALTNAME_INVALID') return messages.name;
  if (socket.authorizationError) return messages.chain;
  return error.code?.startsWith('ERR_SSL_') ? messages.protocol : messages.network;
}

function destroySocket(id) {
  sockets.get(id)?.destroy();
  sockets.delete(id);
}

const TcpSockets = {
  startTLS() {},

  // The handshake has no timeout, as on iOS.
  connect(id, host, port, options) {
    const rejectUnauthorized = !('ca' in options || 'rejectUnauthorized' in options);
    const socket = connect({ host, port, ca: system.caCertificate, rejectUnauthorized });
    const emitEvent = (name, body = {}) => events.emit(name, { id, ...body });
    const emitConnect = () => emitEvent('connect', { connection: {} });
    sockets.set(id, socket);

    socket.on('secureConnect', emitConnect);
    socket.on('data', (chunk) => emitEvent('data', { data: chunk.toString('base64') }));
    socket.on('error', (error) => emitEvent('error', { error: getErrorMessage(socket, error) }));
    socket.on('close', () => emitEvent('close'));
    if (system.platform === 'android') {
      socket.on('end', () => emitEvent('end'));
    }
  },

  write(id, base64, msgId) {
    if (!sockets.has(id)) {
      throw new Error(`No socket with id ${id}`);
    }
    sockets.get(id).write(base64, 'base64', () => events.emit('written', { id, msgId }));
  },

  end: destroySocket,
  destroy: destroySocket,
};

export const NativeModules = { TcpSockets };

export class NativeEventEmitter {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
}

/** Sends an event to the newest socket, out of its usual order. */
export function emitToLastSocket(name, body) {
  events.emit(name, { id: Math.max(...sockets.keys()), ...body });
}
