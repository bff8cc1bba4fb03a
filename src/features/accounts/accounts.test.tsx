import { createHash } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { FakeImapServer } from '../../../test/imap-server/fake-imap-server';
import { FakeTokenServer } from '../../../test/imap-server/fake-token-server';
import { createInProcessTls } from '../../../test/imap-server/in-process-tls';
import { startPlaintextServer } from '../../../test/imap-server/plaintext-server';
import { createExchangeProfile } from '../../../test/imap-server/profiles/exchange';
import {
  addAccount,
  chooseAccountAction,
  fillAccountForm,
  renderWithServer,
  saveAndArchive,
} from '../../../test/screens/account-steps';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import {
  pressBack,
  pressButton,
  pressControl,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import {
  addServerMessages,
  addTestAccount,
  listSubjects,
  TEST_CONNECTION,
  TEST_PASSWORD,
} from '../../../test/test-account';
import { listMessages } from '../../../test/test-archive';
import { deleteMessages } from '../../core/archive/messages/edit-messages';
import { createAccountUpdate, listAccounts } from '../../core/storage/accounts';
import { OAUTH_REDIRECT_URI } from '../../services/device';

const PASSWORD_LABEL = 'App-specific password';

async function listSavedAccounts(app) {
  return listAccounts((await app.getArchive()).database);
}

/** Starts on the Accounts tab with one account that has `fields`. */
function renderAccountWith(fields) {
  return renderWithServer({
    url: '/accounts',
    async seed(archive) {
      const account = await addTestAccount(archive);
      await archive.database.executeBatch([createAccountUpdate(account.id, fields)]);
      return account;
    },
  });
}

describe('Account Form', () => {
  it.each([
    ['iCloud', 'imap.mail.me.com'],
    ['Gmail', 'imap.gmail.com'],
    ['Other', ''],
  ])('prefills the host and port for %s', async (provider, expectedHost) => {
    await renderApp({ url: '/account/new' });

    await pressControl('radio', provider);

    expect(screen.getByLabelText('Host')).toHaveDisplayValue(expectedHost);
    expect(screen.getByLabelText('Port (TLS)')).toHaveDisplayValue('993');
  });

  it('explains each invalid field and does not connect', async () => {
    const { server } = await renderWithServer();
    await fillAccountForm({ host: 'not a host', port: 70_000, username: ' ' });

    await pressButton('Test connection');

    expect(await screen.findByText(/^Enter a server name/)).toBeOnTheScreen();
    expect(screen.getByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
    expect(server.commandLog).toEqual([]);
  });

  it('prefills the host only while the address has a known domain', async () => {
    await renderApp({ url: '/account/new' });

    await typeText('Username', 'nora@gmail.com');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('imap.gmail.com');

    await typeText('Username', 'nora@gmail.com.example');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('');
  });

  it('opens the provider’s page for app passwords', async () => {
    const { device } = await renderApp({ url: '/account/new' });
    await pressControl('radio', 'Gmail');

    await pressButton('How to get an app password');
    await pressButton('Open in browser');

    await waitUntilTextIsGone('Get an app password for Gmail');
    expect(device.sharing.openUrl).toHaveBeenCalledWith(
      'https://myaccount.google.com/apppasswords',
    );
  });

  it.each([
    { title: 'Authentication failed', fields: { password: 'wrong-password' } },
    { title: 'Server unreachable', ports: { tls: createInProcessTls({}) } },
    {
      title: 'Certificate not trusted',
      ports: { tls: createInProcessTls(new FakeImapServer({ certificate: 'untrusted' })) },
    },
    { title: 'No connection', ports: { network: { isOnline: async () => false } } },
  ])('shows "$title" and preserves the input', async ({ title, fields = {}, ports }) => {
    await renderWithServer({ ports });
    await fillAccountForm(fields);

    await pressButton('Test connection');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(PASSWORD_LABEL)).toHaveDisplayValue(
      fields.password ?? TEST_PASSWORD,
    );
  });

  it('shows "TLS required" and sends no password to a plaintext server', async () => {
    const server = await startPlaintextServer();
    try {
      await renderApp({ url: '/account/new' });
      await fillAccountForm({ host: server.host, port: server.port });

      await pressButton('Test connection');

      expect(await screen.findByText('TLS required')).toBeOnTheScreen();
      expect(server.getReceivedText()).not.toContain(TEST_PASSWORD);
    } finally {
      await server.close();
    }
  });

  it('shows "Secure storage unavailable" and saves no account', async () => {
    const app = await renderWithServer();
    jest.spyOn(app.ports.secrets, 'setSecret').mockRejectedValue(new Error('Keychain is locked'));
    await fillAccountForm();
    await pressButton('Test connection');

    await pressButton('Save and choose mailboxes');

    expect(await screen.findByText('Secure storage unavailable')).toBeOnTheScreen();
    expect(await listSavedAccounts(app)).toEqual([]);
  });

  it('requires a new test after a field is edited', async () => {
    await renderWithServer();
    await fillAccountForm();
    await pressButton('Test connection');
    await screen.findByText('Connected. 1 mailbox found.');

    await typeText('Host', 'other.example.com');

    expect(screen.queryByText('Save and choose mailboxes')).toBeNull();
    expect(screen.getByText('Test connection')).toBeOnTheScreen();
  });

  it('does not send the stored password to an edited host', async () => {
    const { server } = await renderWithAccount({ url: ({ id }) => `/account/${id}` });
    await typeText('Host', 'other.example.com');

    await pressButton('Test connection');

    expect(await screen.findByText(/^Enter the password again/)).toBeOnTheScreen();
    expect(server.commandLog).toEqual([]);
  });

  it('refuses a login that is already added', async () => {
    await renderWithAccount({ url: '/account/new' });
    await fillAccountForm({ username: TEST_CONNECTION.username.toUpperCase() });

    await pressButton('Test connection');

    expect(await screen.findByText('You have already added this account.')).toBeOnTheScreen();
  });

  it('updates the same account after Back from step 2', async () => {
    const app = await renderWithServer();
    await addAccount();
    await pressBack();
    await typeText('Name', 'Studio');

    await pressButton('Save and choose mailboxes');

    await screen.findByText('Studio · Step 2 of 2');
    expect(await listSavedAccounts(app)).toMatchObject([{ label: 'Studio' }]);
  });

  it('asks before it discards typed text', async () => {
    await renderApp({ url: '/accounts' });
    await pressButton('Add account');
    await typeText('Username', 'nora');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Sign in with Microsoft', () => {
  it('archives the account that signed in', async () => {
    const tokenServer = new FakeTokenServer();
    const app = await renderWithServer({
      profile: createExchangeProfile({ tokenServer }),
      ports: { http: tokenServer.inProcessHttp },
      settings: { microsoftClientId: 'client-id' },
    });
    addServerMessages(app.user, 'INBOX', ['Budget']);
    const grant = { codeVerifier: 'code-verifier', redirectUri: OAUTH_REDIRECT_URI };
    const code = tokenServer.issueAuthorizationCode({
      username: TEST_CONNECTION.username,
      clientId: 'client-id',
      redirectUri: grant.redirectUri,
      codeChallenge: createHash('sha256').update(grant.codeVerifier).digest('base64url'),
    });
    app.device.requestAuthorization.mockResolvedValueOnce({ type: 'success', code, ...grant });
    await pressControl('radio', 'Exchange');

    await pressButton('Sign in with Microsoft');
    await pressButton('Save and choose mailboxes');
    await saveAndArchive();

    expect(await listSavedAccounts(app)).toMatchObject([
      { authMethod: 'oauth', username: TEST_CONNECTION.username },
    ]);
    expect(await listSubjects(await app.getArchive())).toEqual(['Budget']);
  });

  it('says so when the build has no client id', async () => {
    await renderApp({ url: '/account/new' });

    await pressControl('radio', 'Exchange');

    expect(screen.getByText('Sign in with Microsoft isn’t available')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in with Microsoft' })).toBeDisabled();
  });

  it('is replaced by a password for an on-premises server', async () => {
    await renderWithServer();
    await pressControl('radio', 'Exchange');
    await pressControl('radio', 'Company server');
    await fillAccountForm();

    await pressButton('Test connection');

    expect(await screen.findByText('Connected. 1 mailbox found.')).toBeOnTheScreen();
  });
});

describe('Accounts', () => {
  it('shows the result of the last run', async () => {
    await renderWithAccount({
      url: '/accounts',
      archivedSubjects: { INBOX: ['Lease', 'Invoice'] },
    });

    expect(await screen.findByText(/^Today at .* · 2 added$/)).toBeOnTheScreen();
  });

  it('does not report success for a run in which a message failed', async () => {
    const app = await renderWithAccount();
    addServerMessages(app.user, 'INBOX', ['Lease', 'Invoice'])[0].bodyFault = 'nil';
    await pressButton('Archive now');
    await pressButton('Done');

    await pressControl('tab', 'Accounts');

    expect(await screen.findByText('Some mail wasn’t saved')).toBeOnTheScreen();
  });

  it('warns of a nearly full server and links to Free up space', async () => {
    const app = await renderAccountWith({ quotaUsedBytes: 95, quotaLimitBytes: 100 });
    await screen.findByText('Server almost full');

    await pressButton('Free up space');

    await waitFor(() =>
      expect(app.getPathname()).toBe(`/account/${app.seedResult.id}/free-up-space`),
    );
  });

  it('clears an authentication error through "Update password"', async () => {
    const app = await renderAccountWith({ status: 'error', lastErrorCode: 'authenticationFailed' });
    app.server.addUser(TEST_CONNECTION.username, 'new-password');

    await pressButton('Update password');
    await typeText(PASSWORD_LABEL, 'new-password');
    await pressButton('Test connection');
    await pressButton('Save only');

    expect(await screen.findByText('Not archived yet')).toBeOnTheScreen();
    expect(await app.ports.secrets.getSecret(app.seedResult.secretRef)).toBe('new-password');
  });

  it('offers "Sign in again" after a Microsoft sign-in has expired', async () => {
    await renderAccountWith({
      authMethod: 'oauth',
      status: 'error',
      lastErrorCode: 'signInExpired',
    });

    await pressButton('Sign in again');

    expect(await screen.findByText('Sign in with Microsoft')).toBeOnTheScreen();
  });

  it('opens the saved values on "Edit account"', async () => {
    await renderWithAccount({ url: '/accounts' });

    await chooseAccountAction('Edit account');

    expect(await screen.findByLabelText('Host')).toHaveDisplayValue(TEST_CONNECTION.host);
  });

  it('archives a deleted message again', async () => {
    const app = await renderWithAccount({
      url: '/accounts',
      archivedSubjects: { INBOX: ['Lease'] },
    });
    const archive = await app.getArchive();
    const [message] = await listMessages(archive);
    await deleteMessages(archive, [message.id]);

    await chooseAccountAction('Archive deleted messages again…');
    await pressButton('Archive again');

    await screen.findByText('Done');
    expect(await listSubjects(archive)).toEqual(['Lease']);
  });

  it('deletes the account and its password, and keeps its mail', async () => {
    const app = await renderWithAccount({
      url: '/accounts',
      archivedSubjects: { INBOX: ['Lease'] },
    });

    await chooseAccountAction('Delete account…');
    await pressButton('Delete account');

    expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
    expect(await app.ports.secrets.getSecret(app.account.secretRef)).toBeNull();
    expect(await listSubjects(await app.getArchive())).toEqual(['Lease']);
  });
});
