import type { ErrorCode } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';

const CREDENTIAL_ERROR_CODES: ErrorCode[] = [
  'authenticationFailed',
  'appPasswordRequired',
  'passwordExpired',
  'credentialsMissing',
  'signInExpired',
  'microsoftSignInRequired',
];

/** These are not caused by the account's settings. */
const WARNING_CODES: ErrorCode[] = [
  'limitReached',
  'bandwidthExceeded',
  'offline',
  'archiveIncomplete',
];

export function getErrorTone(code: ErrorCode): 'warning' | 'danger' {
  return WARNING_CODES.includes(code) ? 'warning' : 'danger';
}

export function isCredentialError(code: ErrorCode | null): boolean {
  return code !== null && CREDENTIAL_ERROR_CODES.includes(code);
}

/** Returns the label of the action that resolves `code`, or null if new credentials would not. */
export function getCredentialFixLabel(
  { authMethod }: Pick<Account, 'authMethod'>,
  code: ErrorCode | null,
): string | null {
  if (!isCredentialError(code)) return null;
  return authMethod === 'oauth' || code === 'microsoftSignInRequired'
    ? 'Sign in again'
    : 'Update password';
}
