export interface LoggedCommand {
  /** Counts connections from 1. */
  connectionId: number;
  /** Upper case, with the UID prefix: `UID FETCH`. */
  name: string;
  /** The command without its tag and the content of its literals. */
  text: string;
  /** The mailbox that was selected when the command arrived. */
  mailboxName: string | null;
}

export type FaultAction =
  /** Replaces the tagged response. */
  | { type: 'no' | 'bad'; text: string }
  /** Replaces the tagged response and closes the connection. */
  | { type: 'bye'; text: string }
  /** Sends an extra line, such as an unsolicited response, and continues. */
  | { type: 'send'; text: string }
  /** Sends the first `afterBytes` (default 0) of the response, then closes the connection. */
  | { type: 'drop'; afterBytes?: number }
  /** Sends the first `afterBytes` (default 0) of the response, then waits for `resumeStalled`. */
  | { type: 'stall'; afterBytes?: number };

/** A function can change the server's state, and may return an action. */
type FaultHook = FaultAction | ((command: LoggedCommand) => FaultAction | undefined | void);

export interface Fault {
  /** A command name, `GREETING`, a pattern for the command's text, or a predicate. */
  command: string | RegExp | ((command: LoggedCommand) => boolean);
  /** Matching commands to let pass first. Default: 0. */
  skipCount?: number;
  /** Matching commands to affect. Default: 1. */
  times?: number;
  /** Runs before the command takes effect. `no`, `bad`, `bye` and `drop` prevent the effect. */
  before?: FaultHook;
  /** Runs after the command takes effect and before any of its response is sent. */
  after?: FaultHook;
}

function matchesCommand({ command: matcher }: Fault, command: LoggedCommand): boolean {
  if (typeof matcher === 'string') return matcher === command.name;
  return typeof matcher === 'function' ? matcher(command) : matcher.test(command.text);
}

export class FaultSchedule {
  private entries: { fault: Fault; matchCount: number }[] = [];

  addFault(fault: Fault): void {
    this.entries.push({ fault, matchCount: 0 });
  }

  clearFaults(): void {
    this.entries = [];
  }

  /** Counts `command` against each matching fault and returns those that are due. */
  takeDueFaults(command: LoggedCommand): Fault[] {
    const dueFaults: Fault[] = [];
    for (const entry of this.entries) {
      if (!matchesCommand(entry.fault, command)) continue;
      const { skipCount = 0, times = 1 } = entry.fault;
      entry.matchCount += 1;
      if (entry.matchCount > skipCount && entry.matchCount <= skipCount + times) {
        dueFaults.push(entry.fault);
      }
    }
    return dueFaults;
  }
}

/** Runs every hook and returns the first action. */
export function runFaultHooks(
  faults: Fault[],
  timing: 'before' | 'after',
  command: LoggedCommand,
): FaultAction | undefined {
  return faults
    .map(({ [timing]: hook }) => (typeof hook === 'function' ? hook(command) : hook) ?? undefined)
    .find((action) => action !== undefined);
}
