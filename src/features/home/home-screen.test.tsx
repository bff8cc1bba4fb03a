import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildMessage } from '../../../test/build-message';
import { renderApp } from '../../../test/screens/render-app';
import { renderWithAccount } from '../../../test/screens/render-with-account';
import { fireWhenFound, pressButton } from '../../../test/screens/user-actions';
import { addServerMessages } from '../../../test/test-account';
import { addMessages } from '../../../test/test-archive';
import { findOrCreateMailbox } from '../../core/archive/mailboxes/create-mailbox';

const archivedSubjects = {
  INBOX: ['One', 'Two'],
  Receipts: ['Three'],
  'Receipts/Travel': ['Four'],
};

it('shows the usage, the last run and each mailbox with its count', async () => {
  await renderWithAccount({ archivedSubjects });

  expect(await screen.findByLabelText('4 of 10,000 messages')).toBeOnTheScreen();
  expect(screen.getByText(/^Last run .* · 4 added$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Inbox, 2 messages')).toBeOnTheScreen();
  expect(screen.getByLabelText('Travel, 1 message')).toBeOnTheScreen();
});

it('hides the children of a collapsed mailbox', async () => {
  await renderWithAccount({ archivedSubjects });

  await pressButton('Collapse Receipts');

  expect(screen.getByText('1 mailbox inside')).toBeOnTheScreen();
  expect(screen.queryByText('Travel')).toBeNull();
});

it('counts the mail inside a collapsed mailbox', async () => {
  await renderWithAccount({ archivedSubjects });

  await pressButton('Collapse Receipts');

  expect(screen.getByLabelText('Receipts, 2 messages')).toBeOnTheScreen();
});

it('opens the menu of a mailbox on a long press', async () => {
  await renderWithAccount({ archivedSubjects });

  await fireWhenFound(() => screen.findByLabelText('Inbox, 2 messages'), 'longPress');

  expect(await screen.findByRole('button', { name: 'Export mbox' })).toBeOnTheScreen();
});

it('starts collapsed when the tree is large', async () => {
  await renderApp({
    async seed(archive) {
      await addMessages(archive, [buildMessage()]);
      let parentId = null;
      for (let depth = 0; depth < 30; depth++) {
        parentId = await findOrCreateMailbox(archive, { parentId, name: `Level ${depth}` });
      }
    },
  });

  expect(await screen.findByText('Level 0')).toBeOnTheScreen();
  expect(screen.queryByText('Level 1')).toBeNull();
});

it('reloads when the archive changes', async () => {
  const app = await renderApp();
  await screen.findByText('No mail archived yet');

  await addMessages(await app.getArchive(), [buildMessage()]);

  expect(await screen.findByLabelText('Inbox, 1 message')).toBeOnTheScreen();
});

it('says "No connection" when offline, and archives on Retry', async () => {
  const app = await renderWithAccount();
  addServerMessages(app.user, 'INBOX', ['One']);
  jest.spyOn(app.ports.network, 'isOnline').mockResolvedValueOnce(false);

  await pressButton('Archive now');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  await pressButton('Retry');

  expect(await screen.findByText('1 message added')).toBeOnTheScreen();
});

it('archives when the list is pulled down', async () => {
  await renderWithAccount({ archivedSubjects });
  await screen.findByText('Inbox');

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('No new messages')).toBeOnTheScreen();
});

it.each([
  ['Search all mail', '/search'],
  ['Import mbox', '/import'],
])('leads from "%s" to %s', async (label, expectedPathname) => {
  const app = await renderApp({ seed: (archive) => addMessages(archive, [buildMessage()]) });

  await pressButton(label);

  expect(app.getPathname()).toBe(expectedPathname);
});
