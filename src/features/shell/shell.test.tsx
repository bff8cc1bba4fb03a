import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/screens/render-app';
import { pressButton, pressControl } from '../../../test/screens/user-actions';

it('opens a tab from the tab bar', async () => {
  const app = await renderApp();

  await pressControl('tab', 'Accounts');

  expect(await screen.findByRole('tab', { name: 'Accounts', selected: true })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/accounts');
});

it('leads from an unknown link to Home', async () => {
  const app = await renderApp({ url: '/unknown' });

  await pressButton('Go to Archive');

  expect(await screen.findByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});
