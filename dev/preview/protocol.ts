import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

import type { ArchiveSettings } from '../../src/core/archive/settings';
import type { SqlStatement } from '../../src/core/ports/database';
import type { FileSystem } from '../../src/core/ports/file-system';
import type { HttpRequest, HttpResponse } from '../../src/core/ports/http';
import type { Network } from '../../src/core/ports/network';
import type { Secrets } from '../../src/core/ports/secrets';
import {
  TlsConnectError,
  type TlsConnectOptions,
  type TlsFailureReason,
} from '../../src/core/ports/tls';
import type { Device } from '../../src/services/device';

export const PANEL_PATH = '/preview';
export const TOKEN_PATH = '/preview/token';
export const APP_SOCKET_PATH = '/preview/app-socket';
export const PANEL_SOCKET_PATH = '/preview/panel-socket';

/** The simulated state of the phone. */
export interface DeviceConditions {
  isOffline: boolean;
  isStorageLow: boolean;
  isKeychainUnavailable: boolean;
  /** File writes that contain this text fail. The empty string fails all of them. */
  failingWriteText: string | null;
  /** The system's text size, where 2 is 200%. Applies from the app's next start. */
  textScale: number;
}

export interface AppEnvironment {
  dataDirectory: string;
  cacheDirectory: string;
  settings: ArchiveSettings;
  textScale: number;
}

export interface DatabaseFunctions {
  openDatabase(databaseId: string, path: string, key: Uint8Array | null): Promise<void>;
  queryDatabase(databaseId: string, statement: SqlStatement): Promise<unknown[]>;
  executeBatch(databaseId: string, statements: readonly SqlStatement[]): Promise<void>;
  closeDatabase(databaseId: string): Promise<void>;
}

export interface ConnectionFunctions {
  connectSocket(socketId: string, options: TlsConnectOptions): Promise<void>;
  writeSocket(socketId: string, bytes: Uint8Array): void;
  closeSocket(socketId: string): void;
  sendRequest(requestId: string, request: Omit<HttpRequest, 'signal'>): Promise<HttpResponse>;
  abortRequest(requestId: string): void;
}

export type FileFunctions = Omit<FileSystem, 'dataDirectory' | 'cacheDirectory'>;

/** What the app calls on the host. */
export interface AppFunctions
  extends DatabaseFunctions, ConnectionFunctions, FileFunctions, Network, Secrets {
  getEnvironment(): AppEnvironment;
  requestAuthorization: Device['requestAuthorization'];
}

/** What the host calls on the app. */
export interface SocketEvents {
  onSocketData(socketId: string, chunk: Uint8Array): void;
  onSocketClose(socketId: string, error: Error | null): void;
}

export interface SampleAccount {
  host: string;
  port: number;
  username: string;
  password: string;
}

export type SeedName = 'typical' | 'full' | 'edgeCases';

/** What the panel and the end-to-end harness call on the host. */
export interface PanelFunctions {
  getSampleAccount(): SampleAccount;
  getConditions(): DeviceConditions;
  setConditions(changes: Partial<DeviceConditions>): void;
  /** Stops the app, then erases its files and keychain and refills the sample server. */
  resetDevice(): Promise<void>;
  /** Resets the device, then archives a sample set. */
  seedArchive(seedName: SeedName): Promise<void>;
  createSampleMbox(): Uint8Array;
}

/** Under Jest, Node's own errors come from another realm and fail `instanceof Error`. */
function isError(value: unknown): value is Error {
  return Object.prototype.toString.call(value) === '[object Error]';
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) =>
    isError(value)
      ? encode([value.message, value instanceof TlsConnectError ? value.reason : null])
      : null,
  decode(bytes) {
    const [message, reason] = decode(bytes) as [string, TlsFailureReason | null];
    return reason === null ? new Error(message) : new TlsConnectError(reason, message);
  },
});

/** The birpc options that both ends share. The ports have their own timeouts. */
export const RPC_OPTIONS = {
  timeout: -1,
  serialize: (message: unknown) => encode(message, { extensionCodec, ignoreUndefined: true }),
  deserialize: (bytes: ArrayBuffer) => decode(bytes, { extensionCodec }),
};
