import { toBytes } from '../byte-text';
import { CommandError, parseArguments, parseCommandName } from './command';
import { CommandReader } from './command-reader';
import { executeCommand, type CommandResult } from './commands/execute-command';
import type { FakeImapServer } from './fake-imap-server';
import { runFaultHooks, type Fault, type FaultAction, type LoggedCommand } from './faults';
import { Session } from './session';

export interface Transport {
  write(bytes: Uint8Array): void;
  /** Closes the connection after the bytes already written. */
  end(): void;
}

interface Exchange {
  tag: string;
  command: LoggedCommand;
  faults: Fault[];
}

/** Runs the commands of one client in order and applies faults. It is independent of the transport. */
export class Connection {
  private readonly session: Session;
  private readonly reader = new CommandReader();
  private isClosed = false;
  private resumeCallback: (() => void) | null = null;
  private continuationCallback: ((line: string) => void) | null = null;

  constructor(
    private readonly server: FakeImapServer,
    private readonly transport: Transport,
    private readonly connectionId: number,
  ) {
    this.session = new Session(server);
  }

  get isOpen(): boolean {
    return !this.isClosed;
  }

  sendGreeting(): void {
    const command = this.describeCommand('GREETING', 'GREETING');
    this.startExchange('*', command, () => this.server.profile.getGreeting(this.session));
  }

  receiveBytes(bytes: Uint8Array): void {
    this.reader.addBytes(bytes);
    this.processInput();
  }

  resume(): void {
    const callback = this.resumeCallback;
    this.resumeCallback = null;
    if (this.isOpen) callback?.();
    this.processInput();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.transport.end();
  }

  private processInput(): void {
    while (this.isOpen && !this.resumeCallback) {
      const event = this.reader.readEvent();
      if (!event) return;
      if (event.type === 'synchronizingLiteral') this.write('+ OK\r\n');
      else if (this.continuationCallback) this.continuationCallback(event.line);
      else this.receiveCommand(event.line, event.literals);
    }
  }

  private receiveCommand(line: string, literals: string[]): void {
    const head = parseCommandName(line);
    const command = this.describeCommand(head.name, head.text);
    this.server.commandLog.push(command);
    this.startExchange(head.tag, command, () =>
      executeCommand(this.session, { ...head, args: parseArguments(head, literals) }),
    );
  }

  private describeCommand(name: string, text: string): LoggedCommand {
    const mailboxName = this.session.selection?.mailbox.name ?? null;
    return { connectionId: this.connectionId, name, text, mailboxName };
  }

  private startExchange(tag: string, command: LoggedCommand, execute: () => CommandResult): void {
    const exchange = { tag, command, faults: this.server.faults.takeDueFaults(command) };
    const action = runFaultHooks(exchange.faults, 'before', command);
    if (action?.type === 'stall') {
      this.resumeCallback = () => this.runStep(exchange, execute);
    } else if (action && action.type !== 'send') {
      this.sendResponse(tag, '', action);
    } else {
      if (action) this.session.sendLine(action.text);
      this.runStep(exchange, execute);
    }
  }

  private runStep(exchange: Exchange, execute: () => CommandResult): void {
    const { tag, command, faults } = exchange;
    let completion: string;
    try {
      const result = execute();
      if (typeof result !== 'string') {
        this.continuationCallback = (line) => {
          this.continuationCallback = null;
          this.runStep(exchange, () => result.onResponse(line));
        };
        this.write(`${this.session.takeOutput()}+ ${result.challenge}\r\n`);
        return;
      }
      completion = `${tag} OK ${result}\r\n`;
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      if (error.status === 'BYE') this.session.isLoggedOut = true;
      completion = `${error.status === 'BYE' ? '*' : tag} ${error.status} ${error.message}\r\n`;
    }
    this.sendResponse(tag, completion, runFaultHooks(faults, 'after', command));
  }

  private sendResponse(tag: string, completion: string, action?: FaultAction): void {
    const untagged = this.session.takeOutput();
    const response = untagged + completion;
    switch (action?.type) {
      case undefined:
        return this.finishResponse(response);
      case 'send':
        return this.finishResponse(`${untagged}${action.text}\r\n${completion}`);
      case 'no':
      case 'bad':
        return this.finishResponse(
          `${untagged}${tag} ${action.type.toUpperCase()} ${action.text}\r\n`,
        );
      case 'bye':
        this.write(`${untagged}* BYE ${action.text}\r\n`);
        return this.close();
      case 'drop':
        this.write(response.slice(0, action.afterBytes ?? 0));
        return this.close();
      case 'stall':
        this.write(response.slice(0, action.afterBytes ?? 0));
        this.resumeCallback = () => this.finishResponse(response.slice(action.afterBytes ?? 0));
    }
  }

  private finishResponse(text: string): void {
    this.write(text);
    if (this.session.isLoggedOut) this.close();
  }

  private write(text: string): void {
    const { chunkSize } = this.server;
    for (let offset = 0; offset < text.length && this.isOpen;) {
      const length = Math.max(1, typeof chunkSize === 'number' ? chunkSize : chunkSize());
      this.transport.write(toBytes(text.slice(offset, offset + length)));
      offset += length;
    }
  }
}
