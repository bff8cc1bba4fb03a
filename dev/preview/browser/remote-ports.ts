import type { BirpcReturn } from 'birpc';

import type { DatabaseDriver } from '../../../src/core/ports/database';
import type { FileSystem } from '../../../src/core/ports/file-system';
import type { Http } from '../../../src/core/ports/http';
import type { Tls, TlsListener } from '../../../src/core/ports/tls';
import type { AppEnvironment, AppFunctions, SocketEvents } from '../protocol';
import { pickedFiles } from './file-picker';

export type Host = BirpcReturn<AppFunctions, object>;

export function createRemoteDatabaseDriver(host: Host): DatabaseDriver {
  return {
    async open(path, key) {
      const databaseId = crypto.randomUUID();
      await host.openDatabase(databaseId, path, key);
      return {
        query: (sql, parameters) =>
          host.queryDatabase(databaseId, { sql, parameters }) as Promise<never[]>,
        executeBatch: (statements) => host.executeBatch(databaseId, statements),
        close: () => host.closeDatabase(databaseId),
      };
    },
  };
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Picked files stay in the browser. All other paths are the host's. */
export function createRemoteFileSystem(host: Host, environment: AppEnvironment): FileSystem {
  return {
    dataDirectory: environment.dataDirectory,
    cacheDirectory: environment.cacheDirectory,
    readFile(path) {
      const file = pickedFiles.get(path);
      return file ? readBlob(file) : host.readFile(path);
    },
    readRange(path, offset, length) {
      const file = pickedFiles.get(path);
      return file
        ? readBlob(file.slice(offset, offset + length))
        : host.readRange(path, offset, length);
    },
    getFileSize: async (path) => pickedFiles.get(path)?.size ?? (await host.getFileSize(path)),
    writeFile: host.writeFile,
    appendFile: host.appendFile,
    createDirectory: host.createDirectory,
    listDirectory: host.listDirectory,
    remove: host.remove,
    fsyncPaths: host.fsyncPaths,
    excludeFromBackup: host.excludeFromBackup,
    getFreeBytes: host.getFreeBytes,
  };
}

export function createRemoteHttp(host: Host): Http {
  return {
    async sendRequest({ signal, ...request }) {
      signal?.throwIfAborted();
      const requestId = crypto.randomUUID();
      const abortRequest = () => void host.abortRequest(requestId);
      signal?.addEventListener('abort', abortRequest);
      try {
        return await host.sendRequest(requestId, request);
      } finally {
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}

const tlsListeners = new Map<string, TlsListener>();

export const socketEvents: SocketEvents = {
  onSocketData: (socketId, chunk) => tlsListeners.get(socketId)?.onData(chunk),
  onSocketClose(socketId, error) {
    tlsListeners.get(socketId)?.onClose(error);
    tlsListeners.delete(socketId);
  },
};

export function createRemoteTls(host: Host): Tls {
  return {
    async connect(options, listener) {
      const socketId = crypto.randomUUID();
      tlsListeners.set(socketId, listener);
      try {
        await host.connectSocket(socketId, options);
      } catch (error) {
        tlsListeners.delete(socketId);
        throw error;
      }
      return {
        write: (bytes) => void host.writeSocket.asEvent(socketId, bytes),
        close() {
          tlsListeners.delete(socketId);
          void host.closeSocket.asEvent(socketId);
        },
      };
    },
  };
}
