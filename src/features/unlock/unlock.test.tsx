import { QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import fs from 'node:fs';

import { isSwitchOn, setSwitch } from '../../../test/screens/account-steps';
import { createFakeDevice } from '../../../test/screens/fake-device';
import { setAppState } from '../../../test/screens/fake-system';
import {
  pressButton,
  pressControl,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import {
  renderLockedApp,
  renderUnlockedApp,
  SUBJECT,
  submitPassword,
  UNLOCK_PROMPT,
  unlockArchive,
} from '../../../test/screens/vault-steps';
import { listRecordPaths, PASSWORD } from '../../../test/test-session';

const MINUTE_MS = 60_000;

async function eraseArchive() {
  await typeText('Type erase to confirm', 'erase');
  await pressButton('Erase archive');
}

/** Moves the time as a suspended app sees it, with no timer firing. */
async function moveAppToBackground({ ports: { clock } }, durationMs) {
  setAppState('background');
  jest.spyOn(clock, 'getTime').mockReturnValue(clock.getTime() + durationMs);
  setAppState('active');
  await act(() => clock.yieldToEventLoop());
}

describe('while locked', () => {
  it('shows a deep link only after unlocking', async () => {
    await renderLockedApp({ url: '/message/1' });
    expect(screen.queryByText(SUBJECT)).toBeNull();

    await unlockArchive();

    expect(await screen.findByText(SUBJECT)).toBeOnTheScreen();
  });

  it('shows no mail for a link that arrives later', async () => {
    await renderUnlockedApp({ url: '/settings' });
    await pressButton('Lock now');
    await screen.findByText(UNLOCK_PROMPT);

    await act(async () => router.navigate('/message/1'));

    expect(screen.getByText(UNLOCK_PROMPT)).toBeOnTheScreen();
    expect(screen.queryByText(SUBJECT)).toBeNull();
  });

  it('says that a lost password means a lost archive', async () => {
    await renderLockedApp();

    expect(screen.getByText(/A lost password means a lost archive/)).toBeOnTheScreen();
  });

  it('keeps the lockout after a restart', async () => {
    const app = await renderLockedApp();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await submitPassword('wrong password');
      await screen.findByText('Incorrect password');
    }

    await app.restartApp();

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it('erases the archive of a forgotten password', async () => {
    await renderLockedApp();

    await pressButton('Forgot your password?');
    await eraseArchive();

    expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  });

  it('offers to start over when the key file is missing', async () => {
    const app = await renderLockedApp();
    listRecordPaths(app.ports).forEach((path) => fs.rmSync(path));
    await app.restartApp();

    await pressButton('Erase and start over…');
    await eraseArchive();

    expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  });
});

describe('locking', () => {
  it('hides an encrypted archive in the app switcher', async () => {
    const { device } = await renderUnlockedApp();

    expect(device.setSnapshotHidden.mock.calls).toEqual([[true]]);
  });

  it('dismisses the native modals', async () => {
    const { device } = await renderUnlockedApp({ url: '/settings' });

    await pressButton('Lock now');

    await screen.findByText(UNLOCK_PROMPT);
    expect(device.dismissModals).toHaveBeenCalledTimes(1);
  });

  it('drops the cached queries', async () => {
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    await renderUnlockedApp({ url: '/settings' });
    const queryCache = mountClient.mock.contexts.at(-1).getQueryCache();
    expect(queryCache.getAll().length).toBeGreaterThan(0);

    await pressButton('Lock now');

    await screen.findByText(UNLOCK_PROMPT);
    expect(queryCache.getAll()).toEqual([]);
  });

  it.each([
    ['5 minutes in the background', 5 * MINUTE_MS],
    ['the clock was set back', -1],
  ])('hides the open message after %s', async (_case, durationMs) => {
    const app = await renderUnlockedApp({ url: '/message/1' });
    await screen.findByText(SUBJECT);

    await moveAppToBackground(app, durationMs);

    expect(screen.getByText(UNLOCK_PROMPT)).toBeOnTheScreen();
    expect(screen.queryByText(SUBJECT)).toBeNull();
  });

  it('stays open after a shorter time in the background', async () => {
    const app = await renderUnlockedApp();

    await moveAppToBackground(app, 5 * MINUTE_MS - 1);

    expect(screen.queryByText(UNLOCK_PROMPT)).toBeNull();
  });

  describe('set to "Immediately"', () => {
    let app;

    beforeEach(async () => {
      app = await renderUnlockedApp({ url: '/settings' });
      await pressButton(/^Auto-lock/);
      await pressControl('radio', 'Immediately');
      await waitUntilTextIsGone('After 5 minutes');
    });

    it('locks on leaving', async () => {
      setAppState('background');

      expect(await screen.findByText(UNLOCK_PROMPT)).toBeOnTheScreen();
    });

    it('stays open behind the file picker', async () => {
      app.device.filePicker.pickFiles.mockReturnValue(new Promise(() => {}));
      act(() => router.push('/import'));
      await pressButton(/^Choose/);
      await waitFor(() => expect(app.device.filePicker.pickFiles).toHaveBeenCalled());

      await moveAppToBackground(app, MINUTE_MS);

      expect(screen.queryByText(UNLOCK_PROMPT)).toBeNull();
    });
  });
});

describe('with Face ID on', () => {
  let app;

  beforeEach(async () => {
    const device = createFakeDevice();
    device.biometrics.getMethodName.mockResolvedValue('Face ID');
    app = await renderUnlockedApp({ url: '/settings', device });
    await setSwitch('Unlock with Face ID', true);
    await typeText('Password', PASSWORD);
    await pressButton('Turn on');
    await waitUntilTextIsGone('Use Face ID?');
  });

  it('unlocks at start without the password', async () => {
    await app.restartApp();

    expect(await screen.findByText('Inbox')).toBeOnTheScreen();
  });

  it('accepts the password after Face ID fails', async () => {
    app.device.biometrics.readSecret.mockResolvedValue(null);
    await app.restartApp();
    await screen.findByText(/Your password always works/);

    await unlockArchive();

    expect(await screen.findByText('Inbox')).toBeOnTheScreen();
  });

  it('does not prompt by itself after "Lock now"', async () => {
    await pressButton('Lock now');

    await screen.findByRole('button', { name: 'Use Face ID' });
    expect(app.device.biometrics.readSecret).not.toHaveBeenCalled();
  });

  it('removes the key from the keychain when it is turned off', async () => {
    await setSwitch('Unlock with Face ID', false);

    await waitFor(() => expect(isSwitchOn('Unlock with Face ID')).toBe(false));
    expect(await app.device.biometrics.readSecret()).toBeNull();
  });

  it('removes the key from the keychain when the archive is erased', async () => {
    await pressButton('Erase archive…');
    await eraseArchive();

    await screen.findByText('No mail archived yet');
    expect(await app.device.biometrics.readSecret()).toBeNull();
  });
});
