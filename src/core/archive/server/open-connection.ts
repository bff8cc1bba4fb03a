import { ArchiveError, getErrorCode } from '../../errors/archive-error';
import {
  authenticateWithAccessToken,
  authenticateWithPassword,
} from '../../imap/commands/authenticate';
import { sendClientId } from '../../imap/commands/session';
import { ImapConnection } from '../../imap/connection';
import type { AccountConnection } from '../../storage/accounts';
import { readSecret, writeSecret } from '../accounts/account-secrets';
import type { Archive } from '../archive';
import { assertOnline } from './assert-online';
import { toLoginError, toServerError } from './classify-error';
import { getMicrosoftTokens } from './microsoft-oauth';
import { getPreset, isMicrosoftHost, removeAppPasswordSpaces } from './providers';

/** An `Account`, or the values of a form with the typed password or a new refresh token. */
export type ServerLogin = Omit<AccountConnection, 'label'> &
  ({ secret: string } | { secretRef: string });

async function getSecret({ ports }: Archive, login: ServerLogin): Promise<string> {
  if ('secret' in login) return login.secret;
  const secret = await readSecret(ports.secrets, login.secretRef);
  if (secret === null) {
    throw new ArchiveError('credentialsMissing', `secretRef ${login.secretRef} has no value`);
  }
  return secret;
}

async function connectToServer(
  { ports }: Archive,
  { host, port }: ServerLogin,
  signal: AbortSignal | undefined,
): Promise<ImapConnection> {
  try {
    return await ImapConnection.open(ports, { host, port, signal });
  } catch (cause) {
    const error = toServerError(cause);
    if (getErrorCode(error) !== 'invalidResponse') throw error;
    throw new ArchiveError('notImapServer', `${host}:${port} sent no IMAP greeting`, { cause });
  }
}

/** Resolves to false if the server rejects the credentials, and throws for any other failure. */
async function tryAuthentication(authentication: Promise<void>): Promise<boolean> {
  try {
    await authentication;
    return true;
  } catch (cause) {
    const error = toLoginError(cause);
    if (getErrorCode(error) === 'authenticationFailed') return false;
    throw error;
  }
}

async function logInWithPassword(
  connection: ImapConnection,
  login: ServerLogin,
  secret: string,
): Promise<void> {
  const password = removeAppPasswordSpaces(getPreset(login), secret);
  const authentication = authenticateWithPassword(connection, login.username, password);
  if (await tryAuthentication(authentication)) return;
  throw new ArchiveError(
    isMicrosoftHost(login.host) ? 'microsoftSignInRequired' : 'authenticationFailed',
    `${login.host} rejected the password`,
  );
}

/** A rejected access token is renewed once. */
async function logInWithOAuth(
  archive: Archive,
  connection: ImapConnection,
  login: ServerLogin,
  secret: string,
): Promise<void> {
  let rejectedToken: string | null = null;
  for (let attemptCount = 0; attemptCount < 2; attemptCount += 1) {
    const { accessToken, refreshToken } = await getMicrosoftTokens(archive, secret, rejectedToken);
    if (!('secret' in login) && refreshToken !== secret) {
      await writeSecret(archive.ports.secrets, login.secretRef, refreshToken);
    }
    const authentication = authenticateWithAccessToken(connection, login.username, accessToken);
    if (await tryAuthentication(authentication)) return;
    rejectedToken = accessToken;
  }
  throw new ArchiveError('signInExpired', `${login.host} rejected a renewed access token`);
}

/** Returns an authenticated connection. Each kind of failure has its own `ErrorCode`. */
export async function openConnection(
  archive: Archive,
  login: ServerLogin,
  signal: AbortSignal | undefined,
): Promise<ImapConnection> {
  if (login.authMethod === 'oauth' && !isMicrosoftHost(login.host)) {
    throw new ArchiveError(
      'credentialsMissing',
      `${login.host} must not receive a Microsoft token`,
    );
  }
  await assertOnline(archive.ports.network);
  const secret = await getSecret(archive, login);
  const connection = await connectToServer(archive, login, signal);
  try {
    if (login.authMethod === 'oauth') await logInWithOAuth(archive, connection, login, secret);
    else await logInWithPassword(connection, login, secret);
    await sendClientId(connection);
    return connection;
  } catch (error) {
    connection.close();
    throw toServerError(error);
  }
}
