import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import { ImapCommandError, ImapConnectionError, type DisconnectReason } from '../../imap/errors';
import type { StatusResponse } from '../../imap/wire/response';
import { TlsConnectError, type TlsFailureReason } from '../../ports/tls';

/** Matched against "[CODE] text". The first match wins. */
type ResponseRules = [RegExp, ErrorCode][];

const BACKOFF_TIME = /Suggested Backoff Time: (\d+)/i;

/** Refusals that mean the same after any command, and in a BYE. */
const ACCOUNT_RULES: ResponseRules = [
  [/exceeded command or bandwidth limits/i, 'bandwidthExceeded'],
  [/Request is throttled|^\[THROTTLED]/i, 'serverThrottled'],
  [/authenticated but not connected|not enabled for IMAP|IMAP\b.*\bdisabled/i, 'imapDisabled'],
  [/(too many|maximum number of)( \w+)? connections/i, 'tooManyConnections'],
  [/Unsafe Login/i, 'accessRefused'],
  // The next connection renews the token.
  [/AccessTokenExpired/i, 'connectionLost'],
];

const LOGIN_RULES: ResponseRules = [
  ...ACCOUNT_RULES,
  [/application-specific password required/i, 'appPasswordRequired'],
  [/^\[WEBALERT]|via your web browser|web login required/i, 'webSignInRequired'],
  [/^\[EXPIRED]/, 'passwordExpired'],
  [/^\[LIMIT]/, 'tooManyConnections'],
  [/^\[OVERQUOTA]/, 'bandwidthExceeded'],
  [/^\[AUTHENTICATIONFAILED]|invalid credentials/i, 'authenticationFailed'],
  [/^\[(UNAVAILABLE|SERVERBUG|INUSE)]|temporar|try again later/i, 'serverUnavailable'],
  // Any other response code names a cause that is not the password.
  [/^\[\w|disabled|locked|suspended|not supported|unsupported/i, 'accessRefused'],
];

const COMMAND_RULES: ResponseRules = [
  ...ACCOUNT_RULES,
  [/^\[OVERQUOTA]/, 'serverFull'],
  [/^\[(UNAVAILABLE|SERVERBUG|INUSE)]/, 'serverUnavailable'],
];

const CODES_BY_TLS_REASON: Record<TlsFailureReason, ErrorCode> = {
  unreachable: 'serverUnreachable',
  notTls: 'tlsRequired',
  untrustedCertificate: 'untrustedCertificate',
};

const CODES_BY_DISCONNECT_REASON: Record<DisconnectReason, ErrorCode> = {
  closedByClient: 'cancelled',
  closedByServer: 'connectionLost',
  timeout: 'serverTimeout',
  protocolError: 'invalidResponse',
};

function matchRules(rules: ResponseRules, response: StatusResponse): ErrorCode | undefined {
  const text = `[${response.code ?? ''}] ${response.text}`;
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

function classifyError(error: unknown): ErrorCode | null {
  if (error instanceof TlsConnectError) return CODES_BY_TLS_REASON[error.reason];
  if (error instanceof ImapCommandError) {
    return matchRules(COMMAND_RULES, error.response) ?? 'serverRefused';
  }
  if (!(error instanceof ImapConnectionError)) return null;
  return error.response
    ? (matchRules(ACCOUNT_RULES, error.response) ?? 'serverDisconnected')
    : CODES_BY_DISCONNECT_REASON[error.reason];
}

/** Converts a TLS or IMAP error to an `ArchiveError`. Returns any other error unchanged. */
export function toServerError(error: unknown): unknown {
  const code = classifyError(error);
  return code && error instanceof Error
    ? new ArchiveError(code, error.message, { cause: error })
    : error;
}

/** Like `toServerError`, for the failure of LOGIN or AUTHENTICATE. */
export function toLoginError(error: unknown): unknown {
  if (!(error instanceof ImapCommandError)) return toServerError(error);
  const defaultCode = error.response.status === 'NO' ? 'authenticationFailed' : 'serverRefused';
  const code = matchRules(LOGIN_RULES, error.response) ?? defaultCode;
  // The response may echo the credentials, so it is kept only for its backoff time.
  const cause = code === 'serverThrottled' ? error : undefined;
  return new ArchiveError(code, error.message, { cause });
}

/** Returns the wait that Exchange suggests with a `serverThrottled` error. */
export function getBackoffMs({ cause }: ArchiveError): number | null {
  const hasResponse = cause instanceof ImapCommandError || cause instanceof ImapConnectionError;
  const digits = hasResponse ? BACKOFF_TIME.exec(cause.response?.text ?? '')?.[1] : undefined;
  return digits === undefined ? null : Number(digits);
}

/** True if the connection ended and a new one may succeed. */
export function isDisconnection(code: ErrorCode): boolean {
  return ['connectionLost', 'serverTimeout', 'serverDisconnected', 'invalidResponse'].includes(
    code,
  );
}

/** True if the server declined one command and will still accept others. */
export function isRefusal(code: ErrorCode): boolean {
  return ['serverRefused', 'serverUnavailable', 'serverFull'].includes(code);
}
