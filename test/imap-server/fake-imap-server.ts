import { createServer } from 'node:tls';

import { getCertificate, getCaCertificate, type CertificateKind } from './certificates';
import { Connection, type Transport } from './connection';
import { FakeUser } from './fake-user';
import { FaultSchedule, type Fault, type LoggedCommand } from './faults';
import { listenOnLoopback, type LoopbackServer } from './loopback-server';
import { createDovecotProfile } from './profiles/dovecot';
import type { ServerProfile } from './profiles/server-profile';

interface FakeImapServerOptions {
  /** Default: Dovecot's behaviour. */
  profile?: ServerProfile;
  /** Default: `trusted`. */
  certificate?: CertificateKind;
}

export interface ServerAddress {
  host: string;
  port: number;
  /** The PEM certificate that a client must trust. */
  caCertificate: string;
}

/** A stateful IMAP4rev1 server. Connect through `listen` or `createInProcessTls`. */
export class FakeImapServer {
  readonly profile: ServerProfile;
  readonly certificateKind: CertificateKind;
  /** Every command of every connection, in order of execution. */
  readonly commandLog: LoggedCommand[] = [];
  readonly faults = new FaultSchedule();
  /** Advertised before authentication. */
  loginCapabilities: string[];
  /** Advertised after authentication. An extension that is not listed answers BAD. */
  capabilities: string[];
  /** The largest number of bytes in one write, or a function that is asked before each write. */
  chunkSize: number | (() => number) = 64 * 1024;
  /** The default INTERNALDATE. It is fixed so that runs are reproducible. */
  currentDate = new Date(Date.UTC(2024, 5, 1, 12));
  /** The number of connections ever accepted. */
  connectionCount = 0;
  private readonly usersByName = new Map<string, FakeUser>();
  private connections: Connection[] = [];
  private loopbackServer: LoopbackServer | null = null;

  constructor(options: FakeImapServerOptions = {}) {
    this.profile = options.profile ?? createDovecotProfile();
    this.certificateKind = options.certificate ?? 'trusted';
    this.loginCapabilities = [...this.profile.loginCapabilities];
    this.capabilities = [...this.profile.capabilities];
  }

  get openConnectionCount(): number {
    return this.connections.filter((connection) => connection.isOpen).length;
  }

  /** Replaces any user of that name. */
  addUser(username: string, password: string): FakeUser {
    const user = new FakeUser(username, password, this.profile, () => this.currentDate);
    this.usersByName.set(username, user);
    return user;
  }

  findUser(username: string): FakeUser | undefined {
    return this.usersByName.get(username);
  }

  /** Replaces the capabilities both before and after authentication. */
  setCapabilities(capabilities: string[]): void {
    this.loginCapabilities = capabilities;
    this.capabilities = capabilities;
  }

  /** The texts of the logged commands called `name`. */
  getCommandTexts(name: string): string[] {
    return this.commandLog.filter((command) => command.name === name).map(({ text }) => text);
  }

  addFault(fault: Fault): void {
    this.faults.addFault(fault);
  }

  clearFaults(): void {
    this.faults.clearFaults();
  }

  /** Continues every connection that a `stall` fault has paused. */
  resumeStalled(): void {
    for (const connection of this.connections) connection.resume();
  }

  dropConnections(): void {
    for (const connection of this.connections) connection.close();
  }

  acceptConnection(transport: Transport): Connection {
    const connection = new Connection(this, transport, ++this.connectionCount);
    this.connections = [...this.connections.filter(({ isOpen }) => isOpen), connection];
    connection.sendGreeting();
    return connection;
  }

  /** Serves implicit TLS on 127.0.0.1. The default `port` is any free one. */
  async listen(port = 0): Promise<ServerAddress> {
    const tlsServer = createServer(await getCertificate(this.certificateKind), (socket) => {
      socket.setNoDelay(true);
      const connection = this.acceptConnection({
        write: (bytes) => socket.write(bytes),
        end: () => socket.end(),
      });
      socket.on('data', (chunk: Uint8Array) => connection.receiveBytes(chunk));
      socket.on('error', () => connection.close());
      socket.on('close', () => connection.close());
    });
    this.loopbackServer = await listenOnLoopback(tlsServer, port);
    const { host, port: assignedPort } = this.loopbackServer;
    return { host, port: assignedPort, caCertificate: await getCaCertificate() };
  }

  async close(): Promise<void> {
    this.dropConnections();
    await this.loopbackServer?.close();
    this.loopbackServer = null;
  }
}
