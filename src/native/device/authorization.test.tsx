import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '../../app/+native-intent';
import { OAUTH_REDIRECT_URI } from '../../services/device';
import { requestAuthorization } from './authorization';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
// expo-crypto is installed only as a dependency of expo-auth-session.
jest.mock(require.resolve('expo-crypto', { paths: [require.resolve('expo-auth-session')] }), () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: randomFillSync,
    digestStringAsync: async (_name, text) => createHash('sha256').update(text).digest('base64'),
  };
});

const REQUEST = {
  authorizationEndpoint: 'https://login.example.com/authorize',
  clientId: 'client',
  scopes: ['offline_access'],
  loginHint: 'nora@example.com',
};

/** Makes the browser redirect with `createQuery(state)`. Returns the request's parameters. */
function mockRedirect(createQuery) {
  const parameters = {};
  openAuthSessionAsync.mockImplementation(async (url) => {
    Object.assign(parameters, Object.fromEntries(new URL(url).searchParams));
    return { type: 'success', url: `${OAUTH_REDIRECT_URI}?${createQuery(parameters.state)}` };
  });
  return parameters;
}

it('returns the code with the verifier of the challenge that it sent', async () => {
  const parameters = mockRedirect((state) => `code=abc&state=${state}`);

  const result = await requestAuthorization(REQUEST);

  const hash = createHash('sha256').update(result.codeVerifier);
  expect(result).toMatchObject({ type: 'success', code: 'abc' });
  expect(parameters.code_challenge).toBe(hash.digest('base64url'));
});

it('refuses a code whose state does not match', async () => {
  mockRedirect(() => 'code=abc&state=other');

  expect(await requestAuthorization(REQUEST)).toMatchObject({ error: 'state_mismatch' });
});

it("returns the provider's error", async () => {
  mockRedirect((state) => `error=access_denied&error_description=Denied&state=${state}`);

  expect(await requestAuthorization(REQUEST)).toEqual({
    type: 'error',
    error: 'access_denied',
    description: 'Denied',
  });
});

it('reports a dismissed browser as cancelled', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  expect(await requestAuthorization(REQUEST)).toEqual({ type: 'cancelled' });
});

it('keeps the router from navigating to the redirect', () => {
  expect(redirectSystemPath({ path: `${OAUTH_REDIRECT_URI}?code=abc`, initial: false })).toBeNull();
});
