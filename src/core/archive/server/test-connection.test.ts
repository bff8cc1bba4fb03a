import { createExchangeProfile } from '../../../../test/imap-server/profiles/exchange';
import { createGmailProfile } from '../../../../test/imap-server/profiles/gmail';
import { openSyncFixture, TEST_CONNECTION, TEST_PASSWORD } from '../../../../test/test-account';
import { TlsConnectError } from '../../ports/tls';
import { testConnection } from './test-connection';

const LOGIN = { ...TEST_CONNECTION, secret: TEST_PASSWORD };

describe('testConnection', () => {
  it('returns the selectable mailboxes and closes the connection', async () => {
    const { archive, server, user } = await openSyncFixture();
    user.addMailbox('Clients/Contracts');
    const mailboxes = await testConnection(archive, LOGIN);
    expect(mailboxes.map(({ path }) => path)).toEqual(['INBOX', 'Clients/Contracts']);
    expect(server.openConnectionCount).toBe(0);
  });

  it.each([
    ['unreachable', 'serverUnreachable'],
    ['notTls', 'tlsRequired'],
    ['untrustedCertificate', 'untrustedCertificate'],
  ])('reports the TLS failure %s as %s', async (reason, code) => {
    const tls = { connect: () => Promise.reject(new TlsConnectError(reason, 'Failed')) };
    const { archive } = await openSyncFixture({ ports: { tls } });
    await expect(testConnection(archive, LOGIN)).rejects.toMatchObject({ code });
  });

  it.each([
    ['[AUTHENTICATIONFAILED] Invalid credentials (Failure)', 'authenticationFailed'],
    ['LOGIN failed.', 'authenticationFailed'],
    ['[ALERT] Application-specific password required: https://example.com', 'appPasswordRequired'],
    ['[WEBALERT https://example.com] Web login required.', 'webSignInRequired'],
    ['[ALERT] Your account is not enabled for IMAP use.', 'imapDisabled'],
    ['[ALERT] Too many simultaneous connections. (Failure)', 'tooManyConnections'],
    ['[UNAVAILABLE] Maximum number of connections from user+IP exceeded', 'tooManyConnections'],
    ['[LIMIT] Rate limit hit.', 'tooManyConnections'],
    ['[OVERQUOTA] Account exceeded command or bandwidth limits.', 'bandwidthExceeded'],
    ['[UNAVAILABLE] Temporary authentication failure.', 'serverUnavailable'],
    ['[EXPIRED] That password is too old.', 'passwordExpired'],
    ['[CONTACTADMIN] Call us.', 'accessRefused'],
    ['Request is throttled. Suggested Backoff Time: 5000 milliseconds', 'serverThrottled'],
  ])('reports NO %s as %s', async (text, code) => {
    const { archive, server } = await openSyncFixture();
    server.addFault({ command: 'LOGIN', before: { type: 'no', text } });
    await expect(testConnection(archive, LOGIN)).rejects.toMatchObject({ code });
  });

  it('reports another protocol on the port', async () => {
    const { archive, server } = await openSyncFixture();
    server.addFault({ command: 'GREETING', before: { type: 'send', text: '+OK POP3 ready' } });
    await expect(testConnection(archive, LOGIN)).rejects.toMatchObject({ code: 'notImapServer' });
  });

  it('points to Microsoft sign-in when a Microsoft host rejects a password', async () => {
    const { archive } = await openSyncFixture({ profile: createExchangeProfile() });
    const login = { ...LOGIN, host: 'outlook.office365.com' };
    await expect(testConnection(archive, login)).rejects.toMatchObject({
      code: 'microsoftSignInRequired',
    });
  });

  it('reports a missing keychain item', async () => {
    const { archive, account } = await openSyncFixture();
    await archive.ports.secrets.deleteSecret(account.secretRef);
    await expect(testConnection(archive, account)).rejects.toMatchObject({
      code: 'credentialsMissing',
    });
  });

  it('reports an unavailable keychain', async () => {
    const { archive, account } = await openSyncFixture();
    jest.spyOn(archive.ports.secrets, 'getSecret').mockRejectedValue(new Error('Locked'));
    await expect(testConnection(archive, account)).rejects.toMatchObject({
      code: 'keychainUnavailable',
    });
  });

  it('accepts a Gmail app password that was copied with its spaces', async () => {
    const { archive, user } = await openSyncFixture({ profile: createGmailProfile() });
    user.password = 'abcdefghijklmnop';
    const login = { ...LOGIN, provider: 'gmail', secret: 'abcd efgh\u00a0ijkl mnop ' };
    await expect(testConnection(archive, login)).resolves.toHaveLength(8);
  });

  it('keeps the spaces in another provider’s password', async () => {
    const { archive, user } = await openSyncFixture();
    user.password = 'abcd efgh ijkl mnop';
    await expect(
      testConnection(archive, { ...LOGIN, secret: user.password }),
    ).resolves.toHaveLength(1);
  });
});
