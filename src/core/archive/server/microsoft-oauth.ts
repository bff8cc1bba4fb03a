import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { ArchiveError, type ErrorCode } from '../../errors/archive-error';
import type { Archive } from '../archive';
import type { ArchiveSettings } from '../settings';
import { assertOnline } from './assert-online';

const SCOPES = [
  'https://outlook.office.com/IMAP.AccessAsUser.All',
  'offline_access',
  'openid',
  'email',
  'profile',
];
const REQUEST_LIMITS = { maxResponseBytes: 256 * 1024, timeoutMs: 30_000 };
const EXPIRY_MARGIN_MS = 60_000;
const ADMIN_CONSENT_ERROR = /AADSTS(65001|90094|90095)\b/;

type JsonObject = Record<string, unknown>;

interface Tokens {
  accessToken: string;
  refreshToken: string;
  expiryTime: number;
  idToken: string;
}

interface MicrosoftSignIn {
  /** The address that signed in. Empty if Microsoft did not name it. */
  username: string;
  /** The refresh token. */
  secret: string;
}

/** The result of the authorization request in the browser, unless the user cancelled. */
type AuthorizationOutcome =
  | { type: 'success'; code: string; codeVerifier: string; redirectUri: string }
  | { type: 'error'; error: string; description: string };

/** The newest tokens of one sign-in. Requests queue on it, because each replaces them. */
interface TokenState {
  tokens: Promise<Tokens>;
}

/** Every refresh token of a sign-in maps to the same state, so an older one stays usable. */
const tokenStatesByArchive = new WeakMap<Archive, Map<string, TokenState>>();

function getTokenStates(archive: Archive): Map<string, TokenState> {
  const states = tokenStatesByArchive.get(archive) ?? new Map<string, TokenState>();
  tokenStatesByArchive.set(archive, states);
  return states;
}

function getClientId({ microsoftClientId }: ArchiveSettings): string {
  if (microsoftClientId === null) {
    throw new ArchiveError('microsoftSignInUnavailable', 'settings.microsoftClientId is null');
  }
  return microsoftClientId;
}

function parseJsonObject(bytes: Uint8Array): JsonObject {
  try {
    return { ...(JSON.parse(utf8toStringLoose(bytes)) as JsonObject) };
  } catch {
    // A gateway's error page has none of the expected fields.
    return {};
  }
}

function readText(object: JsonObject, name: string): string {
  const value = object[name];
  return typeof value === 'string' ? value : '';
}

function classifyOAuthError(error: string, description: string, rejected: ErrorCode): ErrorCode {
  if (error === 'consent_required' || ADMIN_CONSENT_ERROR.test(description)) {
    return 'adminConsentRequired';
  }
  if (['invalid_client', 'unauthorized_client'].includes(error))
    return 'microsoftSignInUnavailable';
  if (['', 'temporarily_unavailable', 'server_error'].includes(error)) return 'serverUnavailable';
  return rejected;
}

async function requestTokens(
  { ports, settings }: Archive,
  grant: Record<string, string>,
  rejectedCode: ErrorCode,
): Promise<Tokens> {
  const fields = { ...grant, client_id: getClientId(settings), scope: SCOPES.join(' ') };
  await assertOnline(ports.network);
  const response = await ports.http
    .sendRequest({
      ...REQUEST_LIMITS,
      url: `${settings.microsoftOAuthUrl}/token`,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    })
    .catch((cause: unknown) => {
      throw new ArchiveError('serverUnreachable', 'The token request failed', { cause });
    });
  const body = parseJsonObject(response.body);
  const accessToken = readText(body, 'access_token');
  const refreshToken = readText(body, 'refresh_token') || grant.refresh_token;
  if (response.status !== 200 || !accessToken || !refreshToken) {
    const error = readText(body, 'error');
    throw new ArchiveError(
      classifyOAuthError(error, readText(body, 'error_description'), rejectedCode),
      `The token endpoint returned status ${response.status} and error "${error}"`,
    );
  }
  const lifetimeMs = (Number(body.expires_in) || 0) * 1000 - EXPIRY_MARGIN_MS;
  const expiryTime = ports.clock.getTime() + lifetimeMs;
  return { accessToken, refreshToken, expiryTime, idToken: readText(body, 'id_token') };
}

/** The token came directly from the issuer over TLS, so its signature adds nothing. */
function readAddress({ ports }: Archive, idToken: string): string {
  const payload = (idToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  const claims = parseJsonObject(ports.encoding.decodeBase64(payload));
  return readText(claims, 'email') || readText(claims, 'preferred_username');
}

/** Returns the argument of `Device.requestAuthorization`. Throws `microsoftSignInUnavailable`. */
export function createMicrosoftAuthorizationRequest(
  settings: ArchiveSettings,
  loginHint: string | null,
) {
  return {
    authorizationEndpoint: `${settings.microsoftOAuthUrl}/authorize`,
    clientId: getClientId(settings),
    scopes: SCOPES,
    loginHint,
  };
}

/** Exchanges the authorization code for tokens. */
export async function completeMicrosoftSignIn(
  archive: Archive,
  outcome: AuthorizationOutcome,
): Promise<MicrosoftSignIn> {
  if (outcome.type === 'error') {
    const code = classifyOAuthError(outcome.error, outcome.description, 'signInFailed');
    throw new ArchiveError(code, `Authorization returned error "${outcome.error}"`);
  }
  const grant = {
    grant_type: 'authorization_code',
    code: outcome.code,
    code_verifier: outcome.codeVerifier,
    redirect_uri: outcome.redirectUri,
  };
  const tokens = await requestTokens(archive, grant, 'signInFailed');
  getTokenStates(archive).set(tokens.refreshToken, { tokens: Promise.resolve(tokens) });
  return { username: readAddress(archive, tokens.idToken), secret: tokens.refreshToken };
}

/**
 * Returns an unexpired access token other than `rejectedAccessToken`, and the newest refresh
 * token, which the caller stores.
 */
export function getMicrosoftTokens(
  archive: Archive,
  refreshToken: string,
  rejectedAccessToken: string | null,
): Promise<Pick<Tokens, 'accessToken' | 'refreshToken'>> {
  const states = getTokenStates(archive);
  const state = states.get(refreshToken) ?? {
    tokens: Promise.resolve({ accessToken: '', refreshToken, expiryTime: 0, idToken: '' }),
  };
  states.set(refreshToken, state);

  const earlierTokens = state.tokens;
  const currentTokens = earlierTokens.then(async (tokens) => {
    const isUnexpired = tokens.expiryTime > archive.ports.clock.getTime();
    if (isUnexpired && tokens.accessToken !== rejectedAccessToken) return tokens;
    const grant = { grant_type: 'refresh_token', refresh_token: tokens.refreshToken };
    const newTokens = await requestTokens(archive, grant, 'signInExpired');
    states.set(newTokens.refreshToken, state);
    return newTokens;
  });
  state.tokens = currentTokens.catch(() => earlierTokens);
  return currentTokens;
}
