import { screen } from '@testing-library/react-native';

import { isSwitchOn, setSwitch } from '../../../test/screens/account-steps';
import { renderApp } from '../../../test/screens/render-app';
import { pressButton, typeText, waitUntilTextIsGone } from '../../../test/screens/user-actions';
import { addOneMessage, renderUnlockedApp, unlockArchive } from '../../../test/screens/vault-steps';
import { addTestAccount } from '../../../test/test-account';
import { createVaultPorts, PASSWORD } from '../../../test/test-session';
import { getStorageUsage } from '../../core/archive/insights/storage-usage';
import { formatBytes } from '../../ui/format';

const NEW_PASSWORD = 'battery staple';

const renderPlaintextApp = (url, seed = addOneMessage) =>
  renderApp({ url, seed, ports: createVaultPorts() });

describe('turning encryption on', () => {
  async function submitForm(password, repeatedPassword = password) {
    await typeText('Password', password);
    await typeText('Confirm password', repeatedPassword);
    await pressButton('Encrypt 1 message');
  }

  it('explains each invalid field', async () => {
    await renderPlaintextApp('/encrypt');

    await submitForm('short', 'other');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(screen.getByText('The passwords don’t match.')).toBeOnTheScreen();
  });

  it('returns to Settings when it is done', async () => {
    await renderPlaintextApp('/encrypt');

    await submitForm(PASSWORD);
    await pressButton('Done');

    await screen.findByText('Security');
    expect(isSwitchOn('Encrypt archive')).toBe(true);
  });

  it('says how much space is missing, and keeps the input', async () => {
    const { ports } = await renderPlaintextApp('/encrypt');
    jest.spyOn(ports.fileSystem, 'getFreeBytes').mockResolvedValue(0);

    await submitForm(PASSWORD);

    expect(await screen.findByText(/Free up 2\d\d MB on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  it('can be cancelled from its progress screen', async () => {
    const { ports } = await renderPlaintextApp('/encrypt');
    let finishWrite;
    const write = new Promise((resolve) => (finishWrite = resolve));
    jest.spyOn(ports.fileSystem, 'writeFile').mockReturnValueOnce(write);
    await submitForm(PASSWORD);
    await screen.findByText('Copying messages');

    await pressButton('Cancel');
    finishWrite();

    expect(await screen.findByText('You cancelled. Your archive is unchanged.')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { ports } = await renderPlaintextApp('/encrypt');
    jest.spyOn(ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await submitForm(PASSWORD);

    expect(await screen.findByText('Encryption wasn’t turned on')).toBeOnTheScreen();
  });
});

describe('turning encryption off', () => {
  async function submitSheet(password) {
    await typeText('Password', password);
    await pressButton('Turn off');
  }

  beforeEach(async () => {
    await renderUnlockedApp({ url: '/settings' });
    await setSwitch('Encrypt archive', false);
  });

  it('succeeds with the password', async () => {
    await submitSheet(PASSWORD);
    await pressButton('Done');

    await screen.findByText('Security');
    expect(isSwitchOn('Encrypt archive')).toBe(false);
  });

  it('locks out after five wrong passwords', async () => {
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
      await submitSheet(`wrong ${attemptCount}`);
      await screen.findByText('Incorrect password');
    }

    await submitSheet('wrong');

    expect(await screen.findByText('Too many attempts. Try again in 0:30.')).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitForm(currentPassword) {
    await typeText('Current password', currentPassword);
    await typeText('New password', NEW_PASSWORD);
    await typeText('Confirm new password', NEW_PASSWORD);
    await pressButton('Save new password');
  }

  it('requires the current one', async () => {
    await renderUnlockedApp({ url: '/change-password' });

    await submitForm('wrong');

    expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  });

  it('makes the new one unlock', async () => {
    const app = await renderUnlockedApp({ url: '/change-password' });

    await submitForm(PASSWORD);
    await waitUntilTextIsGone('Save new password');
    await app.restartApp();
    await unlockArchive(NEW_PASSWORD);

    expect(await screen.findByText('Inbox')).toBeOnTheScreen();
  });
});

describe('erasing', () => {
  let app;

  beforeEach(async () => {
    app = await renderPlaintextApp('/settings');
    await pressButton('Erase archive…');
  });

  it('says how many messages exist only here, and offers an export', async () => {
    expect(await screen.findByText('1 message exists only here')).toBeOnTheScreen();

    await pressButton('Export all mail first');

    expect(await screen.findByText('Export the whole archive')).toBeOnTheScreen();
  });

  it('leaves an empty archive', async () => {
    await typeText('Type erase to confirm', 'erase');
    await pressButton('Erase archive');

    expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  });

  it('says that nothing was erased after a failure', async () => {
    jest.spyOn(app.ports.secrets, 'deleteSecret').mockRejectedValue(new Error('unavailable'));

    await typeText('Type erase to confirm', 'erase');
    await pressButton('Erase archive');
    await pressButton('Keep the archive');

    expect(await screen.findByText('Inbox')).toBeOnTheScreen();
  });
});

it('asks which account to free space on when there are several', async () => {
  const app = await renderPlaintextApp('/settings', async (archive) => {
    await addTestAccount(archive);
    return addTestAccount(archive, { connection: { label: 'Work', username: 'work@example.com' } });
  });

  await pressButton('Free up space on a server');
  await pressButton(/^Work/);

  expect(app.getPathname()).toBe(`/account/${app.seedResult.id}/free-up-space`);
});

it('shows the storage that the archive uses', async () => {
  const app = await renderPlaintextApp('/settings');

  const { totalBytes } = await getStorageUsage(await app.getArchive());

  expect(await screen.findByText(formatBytes(totalBytes))).toBeOnTheScreen();
});
