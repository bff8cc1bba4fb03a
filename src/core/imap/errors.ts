import type { StatusResponse } from './wire/response';

/** The server refused a command, usually with NO or BAD. The connection remains usable. */
export class ImapCommandError extends Error {
  constructor(
    message: string,
    readonly response: StatusResponse,
  ) {
    super(message);
    this.name = 'ImapCommandError';
  }
}

export type DisconnectReason = 'closedByClient' | 'closedByServer' | 'timeout' | 'protocolError';

/** The connection has ended. A command that was pending may or may not have been executed. */
export class ImapConnectionError extends Error {
  constructor(
    readonly reason: DisconnectReason,
    message: string,
    /** The BYE response that announced the disconnection, if any. */
    readonly response: StatusResponse | null = null,
  ) {
    super(message);
    this.name = 'ImapConnectionError';
  }
}

export function createProtocolError(message: string): ImapConnectionError {
  return new ImapConnectionError('protocolError', message);
}
