export type TlsFailureReason = 'unreachable' | 'notTls' | 'untrustedCertificate';

export class TlsConnectError extends Error {
  constructor(
    readonly reason: TlsFailureReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'TlsConnectError';
  }
}

export interface TlsListener {
  /** May be called before `connect` resolves. The listener may retain `chunk`. */
  onData(chunk: Uint8Array): void;
  /** Called at most once, when the peer or the network ends an established connection. */
  onClose(error: Error | null): void;
}

export interface TlsSocket {
  /** Does nothing once the connection has ended. */
  write(bytes: Uint8Array): void;
  /** Ends the connection at once. The listener receives no further call. */
  close(): void;
}

export interface TlsConnectOptions {
  host: string;
  port: number;
  /** Covers the TCP connection and the handshake. */
  timeoutMs: number;
}

export interface Tls {
  /** Verifies the certificate chain and the host name. Rejects with `TlsConnectError`. */
  connect(options: TlsConnectOptions, listener: TlsListener): Promise<TlsSocket>;
}
