import type { ImapConnection } from '../connection';
import { encodePath } from '../wire/command-arguments';
import { formatDateTime } from '../wire/dates';
import { readNumber } from '../wire/values';

/** Yahoo rejects unknown keywords, \Recent cannot be set, and \Deleted would expunge the copy. */
const APPENDABLE_FLAGS = ['\\Seen', '\\Answered', '\\Flagged', '\\Draft'];

export interface AppendRequest {
  path: string;
  /** Sent unchanged. Servers expect CRLF line endings. */
  rawMessage: Uint8Array;
  flags: readonly string[];
  /** Milliseconds since the Unix epoch. */
  internalDate: number;
}

export interface AppendedUid {
  uidValidity: number;
  uid: number;
}

/** Resolves to null if the server does not report the new UID. */
export async function appendMessage(
  connection: ImapConnection,
  request: AppendRequest,
): Promise<AppendedUid | null> {
  const requestedFlags = request.flags.map((flag) => flag.toLowerCase());
  const flags = APPENDABLE_FLAGS.filter((flag) => requestedFlags.includes(flag.toLowerCase()));
  const result = await connection.execute({
    name: 'APPEND',
    arguments: [
      encodePath(connection.encoding, request.path),
      `(${flags.join(' ')})`,
      formatDateTime(request.internalDate),
      request.rawMessage,
    ],
  });
  if (result.code !== 'APPENDUID') return null;
  const uidValidity = readNumber(result.codeArguments[0]);
  const uid = readNumber(result.codeArguments[1]);
  return uidValidity === null || uid === null ? null : { uidValidity, uid };
}
