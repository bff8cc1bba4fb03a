import { ImapCommandError } from './errors';
import type { CommandArgument } from './wire/command-arguments';
import type { StatusResponse, UntaggedResponse } from './wire/response';

export interface Command {
  /** Such as "UID FETCH". */
  name: string;
  arguments?: CommandArgument[];
  /**
   * Returns true if `response` answers this command, which hides it from later commands. Arrival
   * order cannot decide this: Dovecot sends the data of pipelined commands before their tags.
   */
  claimResponse?: (response: UntaggedResponse) => boolean;
  /** Set if the responses do not identify their command, so that two of them must not overlap. */
  isSerial?: boolean;
  /** Lines that answer successive continuation requests after the command is sent. */
  continuationLines?: string[];
  /** Keeps the server's text, which may echo the arguments, out of the error message. */
  hasCredentials?: boolean;
}

/** A command from the time it is queued until its tagged response. */
export class PendingCommand {
  readonly result: Promise<StatusResponse>;
  isSent = false;
  isFinished = false;
  private resolveResult!: (response: StatusResponse) => void;
  private rejectResult!: (error: Error) => void;
  private hasContinuation = false;
  private wakeWaiter: (() => void) | null = null;

  constructor(
    readonly tag: string,
    readonly command: Command,
  ) {
    this.result = new Promise((resolve, reject) => {
      this.resolveResult = resolve;
      this.rejectResult = reject;
    });
  }

  /** Resolves to false if the command finishes instead. */
  async waitForContinuation(): Promise<boolean> {
    if (!this.isFinished && !this.hasContinuation) {
      await new Promise<void>((resolve) => {
        this.wakeWaiter = resolve;
      });
    }
    this.hasContinuation = false;
    return !this.isFinished;
  }

  acceptContinuation(): void {
    this.hasContinuation = true;
    this.wakeWaiter?.();
  }

  complete(response: StatusResponse): void {
    if (response.status === 'OK') {
      this.resolveResult(response);
      this.finish();
      return;
    }
    const { name, hasCredentials } = this.command;
    const detail = hasCredentials ? '' : ` [${response.code ?? ''}] ${response.text}`;
    this.fail(new ImapCommandError(`${name} failed with ${response.status}${detail}`, response));
  }

  fail(error: Error): void {
    this.rejectResult(error);
    this.finish();
  }

  private finish(): void {
    this.isFinished = true;
    this.wakeWaiter?.();
  }
}
