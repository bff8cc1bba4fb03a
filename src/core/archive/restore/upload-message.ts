import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import { appendMessage, type AppendedUid, type AppendRequest } from '../../imap/commands/append';
import type { ImapConnection } from '../../imap/connection';
import { ImapCommandError } from '../../imap/errors';
import { toServerError } from '../server/classify-error';
import type { ServerSession } from '../server/server-session';

const APPEND_LIMIT_PREFIX = 'APPENDLIMIT=';
const SIZE_REFUSAL = /too (large|big)|maximum (message )?size|size limit/i;

/** A server may drop the connection rather than refuse a message above its limit. */
function assertWithinAppendLimit(connection: ImapConnection, byteCount: number): void {
  const capability = [...(connection.capabilities ?? [])].find((name) =>
    name.startsWith(APPEND_LIMIT_PREFIX),
  );
  if (capability && byteCount > Number(capability.slice(APPEND_LIMIT_PREFIX.length))) {
    throw new ArchiveError('uploadTooLarge', `byteCount ${byteCount} exceeds ${capability}`);
  }
}

function toUploadError(cause: unknown): unknown {
  const error = toServerError(cause);
  if (!(cause instanceof ImapCommandError) || getErrorCode(error) !== 'serverRefused') return error;
  const isTooLarge = cause.response.code === 'TOOBIG' || SIZE_REFUSAL.test(cause.response.text);
  return new ArchiveError(isTooLarge ? 'uploadTooLarge' : 'uploadRefused', cause.message, {
    cause,
  });
}

/** Sends one APPEND. After a disconnection the server may have stored it, so none is repeated. */
export function uploadMessage(
  session: ServerSession,
  request: AppendRequest,
): Promise<AppendedUid | null> {
  return session.execute((connection) => {
    assertWithinAppendLimit(connection, request.rawMessage.length);
    return appendMessage(connection, request).catch((cause: unknown) => {
      throw toUploadError(cause);
    });
  }, 1);
}
