import type { DateRange } from '../../date-range';
import type { SqlStatement } from '../../ports/database';
import type { ActiveRun } from '../runs/active-run';
import type { RunSource } from '../runs/run';

export interface IncomingMessage {
  rawMessage: Uint8Array;
  /** The server's INTERNALDATE or the mbox separator's date. */
  internalDate: number | null;
  flags: readonly string[];
  labels: readonly string[];
  /** Shown to the user if the message fails, such as "Message 12, line 3,408". */
  position?: string;
}

/** `date` is the date of the incoming message. */
export type IngestOutcome =
  | { type: 'added' | 'duplicate'; messageId: number; date: number }
  | { type: 'outOfRange'; date: number };

export interface IngestOptions<Incoming extends IncomingMessage> {
  run: ActiveRun;
  /** Receives the counts and failures and, if its unit is messages, the progress. */
  source: RunSource;
  accountId: string | null;
  dateRange: DateRange;
  /** Marks messages with an HTML body as waiting for their remote images. */
  fetchExternal: boolean;
  /** Called only for a message that is being added, so a mailbox can be created on first use. */
  resolveMailboxId: (message: Incoming) => Promise<string>;
  /** Returns statements to commit atomically with the outcome. Not called for a failed message. */
  createStatements?: (message: Incoming, outcome: IngestOutcome) => SqlStatement[];
}
