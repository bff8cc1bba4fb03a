import { createHash } from 'node:crypto';

import { nodeHttp } from '../../../../dev/node/http';
import { FakeTokenServer } from '../../../../test/imap-server/fake-token-server';
import { createExchangeProfile } from '../../../../test/imap-server/profiles/exchange';
import { openSyncFixture, TEST_CONNECTION } from '../../../../test/test-account';
import { reopenTestArchive } from '../../../../test/test-archive';
import { DEFAULT_SETTINGS } from '../settings';
import { completeMicrosoftSignIn, createMicrosoftAuthorizationRequest } from './microsoft-oauth';
import { testConnection } from './test-connection';

const { username } = TEST_CONNECTION;
const clientId = 'client-id';
const MICROSOFT_CONNECTION = {
  ...TEST_CONNECTION,
  provider: 'exchange',
  authMethod: 'oauth',
  host: 'outlook.office365.com',
};

async function openMicrosoftAccount({
  tokenServer = new FakeTokenServer(),
  isImapEnabled,
  ports,
  settings,
} = {}) {
  const fixture = await openSyncFixture({
    profile: createExchangeProfile({ tokenServer, isImapEnabled }),
    ports: { http: tokenServer.inProcessHttp, ...ports },
    settings: { microsoftClientId: clientId, ...settings },
    connection: MICROSOFT_CONNECTION,
    secret: tokenServer.issueTokens(username).refreshToken,
  });
  return {
    ...fixture,
    tokenServer,
    connect: () => testConnection(fixture.archive, fixture.account),
  };
}

function authorizeUser(tokenServer) {
  const codeVerifier = 'verifier';
  const redirectUri = 'emailarchive://oauth?a=b&c';
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const code = tokenServer.issueAuthorizationCode({
    username,
    clientId,
    redirectUri,
    codeChallenge,
  });
  return { type: 'success', code, codeVerifier, redirectUri };
}

describe('signing in with Microsoft', () => {
  it('exchanges the code at a loopback token server for a login that works', async () => {
    const tokenServer = new FakeTokenServer();
    const microsoftOAuthUrl = (await tokenServer.listen()).replace(/\/token$/, '');
    try {
      const options = { tokenServer, ports: { http: nodeHttp }, settings: { microsoftOAuthUrl } };
      const { archive } = await openMicrosoftAccount(options);
      const signIn = await completeMicrosoftSignIn(archive, authorizeUser(tokenServer));
      expect(signIn.username).toBe(username);
      const login = { ...MICROSOFT_CONNECTION, ...signIn };
      await expect(testConnection(archive, login)).resolves.toHaveLength(11);
    } finally {
      await tokenServer.close();
    }
  });

  it('is unavailable in a build without a client id', () => {
    expect(() => createMicrosoftAuthorizationRequest(DEFAULT_SETTINGS, null)).toThrow(
      expect.objectContaining({ code: 'microsoftSignInUnavailable' }),
    );
  });

  it.each([
    ['AADSTS90094: An administrator must consent.', 'adminConsentRequired'],
    ['AADSTS65004: User declined to consent.', 'signInFailed'],
  ])('reports "%s" as %s', async (description, code) => {
    const { archive } = await openMicrosoftAccount();
    const outcome = { type: 'error', error: 'access_denied', description };
    await expect(completeMicrosoftSignIn(archive, outcome)).rejects.toMatchObject({ code });
  });
});

describe('a Microsoft account', () => {
  it('stores the replaced refresh token, so that it works after a restart', async () => {
    const { archive, account, connect } = await openMicrosoftAccount();
    await connect();
    await expect(testConnection(await reopenTestArchive(archive), account)).resolves.toHaveLength(
      11,
    );
  });

  it('shares one refresh between concurrent connections', async () => {
    const { tokenServer, connect } = await openMicrosoftAccount();
    await Promise.all([connect(), connect()]);
    expect(tokenServer.requestLog).toHaveLength(1);
  });

  it('renews an expired access token before using it', async () => {
    const { server, tokenServer, clock, connect } = await openMicrosoftAccount();
    await connect();
    clock.advanceTime(tokenServer.expiresInSeconds * 1000);
    tokenServer.expireAccessTokens();
    await connect();
    expect(server.getCommandTexts('AUTHENTICATE')).toHaveLength(2);
  });

  it('asks for a new sign-in once the refresh token is revoked', async () => {
    const { tokenServer, connect } = await openMicrosoftAccount();
    tokenServer.revokeRefreshTokens();
    await expect(connect()).rejects.toMatchObject({ code: 'signInExpired' });
  });

  it('keeps the sign-in through an outage of the token endpoint', async () => {
    const { tokenServer, connect } = await openMicrosoftAccount();
    tokenServer.scriptedResponses.push({ status: 503, body: {} });
    await expect(connect()).rejects.toMatchObject({ code: 'serverUnavailable' });
    await expect(connect()).resolves.toHaveLength(11);
  });

  it('sends no token to another host', async () => {
    const { archive, account, server } = await openMicrosoftAccount();
    await expect(
      testConnection(archive, { ...account, host: 'imap.example.com' }),
    ).rejects.toMatchObject({ code: 'credentialsMissing' });
    expect(server.connectionCount).toBe(0);
  });

  it('reports that IMAP is turned off', async () => {
    const { connect } = await openMicrosoftAccount({ isImapEnabled: false });
    await expect(connect()).rejects.toMatchObject({ code: 'imapDisabled' });
  });
});
