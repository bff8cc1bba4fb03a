import { nodeHttp } from '../../dev/node/http';
import { toText } from '../byte-text';
import { FakeTokenServer } from './fake-token-server';

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

let server;
let url;

beforeEach(async () => {
  server = new FakeTokenServer();
  url = await server.listen();
});
afterEach(() => server.close());

async function requestToken(fields) {
  const response = await nodeHttp.sendRequest({
    url,
    method: 'POST',
    body: new URLSearchParams({ client_id: 'client', ...fields }).toString(),
    maxResponseBytes: 10_000,
    timeoutMs: 10_000,
  });
  return JSON.parse(toText(response.body));
}

function redeemCode(codeVerifier) {
  const code = server.issueAuthorizationCode({
    username: 'nora',
    clientId: 'client',
    redirectUri: 'app://oauth',
    codeChallenge: CODE_CHALLENGE,
  });
  return requestToken({
    grant_type: 'authorization_code',
    code,
    redirect_uri: 'app://oauth',
    code_verifier: codeVerifier,
  });
}

it('exchanges a code for an access token', async () => {
  const response = await redeemCode(CODE_VERIFIER);
  expect(server.getTokenUsername(response.access_token)).toBe('nora');
});

it('rejects a wrong code verifier', async () => {
  expect(await redeemCode('wrong')).toMatchObject({ error: 'invalid_grant' });
});

it('accepts a refresh token once', async () => {
  const { refreshToken } = server.issueTokens('nora');
  const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
  expect(await requestToken(fields)).toHaveProperty('refresh_token');
  expect(await requestToken(fields)).toMatchObject({ error: 'invalid_grant' });
});
