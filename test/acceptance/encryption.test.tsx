import { act, screen } from '@testing-library/react-native';

import { setSwitch } from '../screens/account-steps';
import { renderApp } from '../screens/render-app';
import { pressButton, typeText } from '../screens/user-actions';
import { addOneMessage, submitPassword, unlockArchive } from '../screens/vault-steps';
import { createVaultPorts, PASSWORD } from '../test-session';

it('acceptance check 9, encryption: five wrong passwords lock out for 30 s, then the correct one opens the archive', async () => {
  const app = await renderApp({ url: '/settings', ports: createVaultPorts(), seed: addOneMessage });
  await setSwitch('Encrypt archive', true);
  await typeText('Password', PASSWORD);
  await typeText('Confirm password', PASSWORD);
  await pressButton('Encrypt 1 message');
  await screen.findByText('Your archive is encrypted');
  await app.restartApp();

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await submitPassword('wrong password');
    await screen.findByText('Incorrect password');
  }

  expect(screen.getByText('0:30')).toBeOnTheScreen();
  act(() => app.ports.clock.advanceTime(29_000));
  expect(screen.getByText('0:01')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();

  act(() => app.ports.clock.advanceTime(1_000));
  await unlockArchive();

  expect(await screen.findByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});
