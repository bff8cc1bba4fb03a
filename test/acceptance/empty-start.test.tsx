import { screen } from '@testing-library/react-native';

import { renderApp } from '../screens/render-app';

it('acceptance check 2, empty start: Home says that no mail is archived and shows 0 / 10,000', async () => {
  await renderApp();

  expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  expect(screen.getByText('0 / 10,000')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '0 of 10,000 messages' })).toBeOnTheScreen();
});
