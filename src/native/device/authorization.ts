import { AuthRequest, Prompt } from 'expo-auth-session';

import {
  OAUTH_REDIRECT_URI,
  type AuthorizationRequest,
  type AuthorizationResult,
} from '../../services/device';

export async function requestAuthorization({
  authorizationEndpoint,
  clientId,
  scopes,
  loginHint,
}: AuthorizationRequest): Promise<AuthorizationResult> {
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri: OAUTH_REDIRECT_URI,
    usePKCE: true,
    // Microsoft rejects select_account together with login_hint.
    ...(loginHint === null
      ? { prompt: Prompt.SelectAccount }
      : { extraParams: { login_hint: loginHint } }),
  });
  const result = await request.promptAsync({ authorizationEndpoint });

  if (result.type !== 'success' && result.type !== 'error') {
    return { type: 'cancelled' };
  }
  const { code } = result.params;
  const { codeVerifier } = request;
  // A response whose state does not match has the type "error", and may still carry a code.
  if (result.type === 'success' && code !== undefined && codeVerifier !== undefined) {
    return { type: 'success', code, codeVerifier, redirectUri: OAUTH_REDIRECT_URI };
  }
  return {
    type: 'error',
    error: result.error?.code ?? 'invalid_response',
    description: result.error?.description ?? 'The redirect has no code parameter',
  };
}
