import { MAX_MESSAGE_BYTES } from '../limits';
import type { Ports } from '../ports/ports';
import type { Encoding } from '../ports/encoding';
import type { TlsSocket } from '../ports/tls';
import { createProtocolError, ImapConnectionError } from './errors';
import { InactivityTimer } from './inactivity-timer';
import { PendingCommand, type Command } from './pending-command';
import type { ImapResponse, StatusResponse, UntaggedResponse } from './wire/response';
import { parseResponse } from './wire/response-parser';
import { ResponseReader, type ResponseLimits } from './wire/response-reader';

const INACTIVITY_TIMEOUT_MS = 30_000;
/** The socket reports no upload progress, so a literal extends the timeout at this rate. */
const MIN_UPLOAD_BYTES_PER_MS = 16;
const RESPONSE_LIMITS: ResponseLimits = {
  // A SEARCH response that lists two million UIDs.
  maxTextBytes: 16 * 1024 * 1024,
  maxLiteralBytes: MAX_MESSAGE_BYTES,
};

type ImapPorts = Pick<Ports, 'clock' | 'encoding' | 'tls'>;

interface ConnectOptions {
  host: string;
  port: number;
  /** Aborting closes the connection. */
  signal?: AbortSignal;
}

/** The mailbox in which a UID has its meaning. */
export interface MailboxIdentity {
  path: string;
  uidValidity: number;
}

/** One IMAP connection. Commands are sent in call order without waiting for earlier results. */
export class ImapConnection {
  readonly encoding: Encoding;
  /** Upper case. Null until the server has announced them. */
  capabilities: ReadonlySet<string> | null = null;
  greetingText = '';
  /** The mailbox that the last EXAMINE or SELECT opened. Null while one is pending. */
  selectedMailbox: MailboxIdentity | null = null;

  private readonly reader: ResponseReader;
  private readonly timer: InactivityTimer;
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private readonly greeting = new PendingCommand('*', { name: 'greeting' });
  private socket: TlsSocket | null = null;
  private sendQueue = Promise.resolve();
  private commandCount = 0;
  private disconnectError: Error | null = null;

  private constructor(
    ports: ImapPorts,
    private readonly signal: AbortSignal | undefined,
  ) {
    this.encoding = ports.encoding;
    this.reader = new ResponseReader(ports.encoding, RESPONSE_LIMITS, (rawResponse) =>
      this.handleResponse(parseResponse(rawResponse)),
    );
    this.timer = new InactivityTimer(ports.clock, INACTIVITY_TIMEOUT_MS, () =>
      this.disconnect(
        new ImapConnectionError('timeout', `No data for ${INACTIVITY_TIMEOUT_MS} ms`),
      ),
    );
    signal?.addEventListener('abort', this.close);
    if (signal?.aborted) this.close();
  }

  /** Resolves after the greeting. Rejects with `TlsConnectError` or `ImapConnectionError`. */
  static async open(ports: ImapPorts, options: ConnectOptions): Promise<ImapConnection> {
    const connection = new ImapConnection(ports, options.signal);
    await Promise.all([connection.greeting.result, connection.openSocket(ports, options)]);
    return connection;
  }

  get isOpen(): boolean {
    return this.disconnectError === null;
  }

  hasCapability(name: string): boolean {
    return this.capabilities?.has(name) ?? false;
  }

  /** Resolves to the tagged OK. Rejects with `ImapCommandError` or `ImapConnectionError`. */
  execute(command: Command): Promise<StatusResponse> {
    if (this.disconnectError) return Promise.reject(this.disconnectError);
    this.commandCount += 1;
    const pending = new PendingCommand(`A${this.commandCount}`, command);
    this.pendingCommands.set(pending.tag, pending);
    this.timer.start();
    this.sendQueue = this.sendQueue
      .then(() => this.sendCommand(pending))
      .catch((error: unknown) => this.disconnect(error));
    return pending.result;
  }

  /** Ends the connection at once and rejects the pending commands. */
  readonly close = (): void => {
    this.disconnect(new ImapConnectionError('closedByClient', 'The client closed the connection'));
  };

  private async openSocket(ports: ImapPorts, { host, port }: ConnectOptions): Promise<void> {
    if (!this.isOpen) return;
    try {
      this.socket = await ports.tls.connect(
        { host, port, timeoutMs: INACTIVITY_TIMEOUT_MS },
        {
          onData: (chunk) => this.handleData(chunk),
          onClose: (error) => {
            const message = `The connection ended: ${error?.message ?? 'end of stream'}`;
            this.disconnect(new ImapConnectionError('closedByServer', message));
          },
        },
      );
    } catch (error) {
      this.disconnect(error);
    }
    if (this.disconnectError) this.socket?.close();
    else if (!this.greeting.isFinished) this.timer.start();
  }

  private async sendCommand(pending: PendingCommand): Promise<void> {
    const { name, isSerial, continuationLines = [] } = pending.command;
    if (isSerial) {
      const overlapping = this.getSentCommands().find((sent) => sent.command.name === name);
      if (overlapping) await Promise.allSettled([overlapping.result]);
    }
    pending.isSent = true;

    let line = `${pending.tag} ${name}`;
    for (const argument of pending.command.arguments ?? []) {
      if (typeof argument === 'string') {
        line += ` ${argument}`;
        continue;
      }
      const isSynchronizing = !this.hasCapability('LITERAL+');
      this.writeLine(`${line} {${argument.length}${isSynchronizing ? '' : '+'}}`);
      if (isSynchronizing && !(await pending.waitForContinuation())) return;
      this.socket?.write(argument);
      this.timer.recordActivity(Math.floor(argument.length / MIN_UPLOAD_BYTES_PER_MS));
      line = '';
    }
    this.writeLine(line);

    for (const continuationLine of continuationLines) {
      if (!(await pending.waitForContinuation())) return;
      this.writeLine(continuationLine);
    }
  }

  private writeLine(line: string): void {
    this.socket?.write(this.encoding.encodeLatin1(`${line}\r\n`));
  }

  private getSentCommands(): PendingCommand[] {
    return [...this.pendingCommands.values()].filter((pending) => pending.isSent);
  }

  private handleData(chunk: Uint8Array): void {
    this.timer.recordActivity();
    try {
      this.reader.readChunk(chunk);
    } catch (error) {
      this.disconnect(error);
    }
  }

  private handleResponse(response: ImapResponse): void {
    if (response.type !== 'continuation') this.updateCapabilities(response);
    if (response.type === 'status' && response.status === 'BYE') {
      this.disconnect(new ImapConnectionError('closedByServer', 'The server sent BYE', response));
    } else if (!this.greeting.isFinished) {
      this.handleGreeting(response);
    } else if (response.type === 'continuation') {
      this.getSentCommands().pop()?.acceptContinuation();
    } else if (response.type === 'status' && response.tag !== null) {
      this.completeCommand(response.tag, response);
    } else {
      for (const { command } of this.getSentCommands()) {
        if (command.claimResponse?.(response)) break;
      }
    }
  }

  private updateCapabilities(response: UntaggedResponse): void {
    if ((response.type === 'data' ? response.name : response.code) !== 'CAPABILITY') return;
    const names = response.type === 'data' ? response.values : response.codeArguments;
    this.capabilities = new Set(
      names.filter((name) => typeof name === 'string').map((name) => name.toUpperCase()),
    );
  }

  private handleGreeting(response: ImapResponse): void {
    if (response.type !== 'status' || response.status !== 'OK') {
      throw createProtocolError('The greeting is not an OK response');
    }
    this.timer.stop();
    this.greetingText = response.text;
    this.greeting.complete(response);
  }

  private completeCommand(tag: string, response: StatusResponse): void {
    const pending = this.pendingCommands.get(tag);
    if (!pending) throw createProtocolError('The tag of a response matches no pending command');
    this.pendingCommands.delete(tag);
    if (this.pendingCommands.size === 0) this.timer.stop();
    pending.complete(response);
  }

  private disconnect(cause: unknown): void {
    if (this.disconnectError) return;
    const error = cause instanceof Error ? cause : new Error(String(cause));
    this.disconnectError = error;
    this.signal?.removeEventListener('abort', this.close);
    this.timer.stop();
    this.socket?.close();
    this.socket = null;
    for (const pending of [this.greeting, ...this.pendingCommands.values()]) pending.fail(error);
    this.pendingCommands.clear();
  }
}
