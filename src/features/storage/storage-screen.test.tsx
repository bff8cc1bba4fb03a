import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { renderApp } from '../../../test/screens/render-app';
import { pressButton } from '../../../test/screens/user-actions';
import { addMessages } from '../../../test/test-archive';

function renderStorage() {
  const rawMessages = [
    { subject: 'Old plan', from: 'Ana <ana+plans@example.com>', date: new Date(2014, 5, 1) },
    { subject: 'New quote', from: 'Ben <ben@example.com>', date: new Date(2024, 5, 1) },
  ].map(buildMessage);
  return renderApp({
    url: '/settings/storage',
    seed: (archive) => addMessages(archive, rawMessages),
  });
}

it('opens the messages of a year', async () => {
  await renderStorage();

  await pressButton('2024, 1 message');

  expect(await screen.findByText('New quote')).toBeTruthy();
  expect(screen.queryByText('Old plan')).toBeNull();
});

it('opens the messages of a sender', async () => {
  await renderStorage();

  await pressButton(/^Ana, 1 message/);

  expect(await screen.findByText('Old plan')).toBeTruthy();
  expect(screen.queryByText('New quote')).toBeNull();
});

it('explains an empty archive', async () => {
  await renderApp({ url: '/settings/storage' });

  expect(await screen.findByText('Nothing to measure yet')).toBeTruthy();
});
