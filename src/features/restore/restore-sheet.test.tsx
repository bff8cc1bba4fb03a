import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { renderWithServer } from '../../../test/screens/account-steps';
import { pressButton, pressControl, pressSheetButton } from '../../../test/screens/user-actions';
import { listServerSubjects } from '../../../test/server-deletion';
import { addTestAccount, TEST_PASSWORD } from '../../../test/test-account';
import { addMessages, listMessages } from '../../../test/test-archive';

function renderArchive({ subjects = ['Lease'], hasAccount = true, ...options } = {}) {
  return renderWithServer({
    url: '/message/1',
    async seed(archive) {
      if (hasAccount) await addTestAccount(archive);
      await addMessages(
        archive,
        subjects.map((subject) => buildMessage({ subject })),
      );
      return (await listMessages(archive))[0].mailboxId;
    },
    ...options,
  });
}

it('restores to another mailbox', async () => {
  const { user } = await renderArchive();
  user.addMailbox('Receipts');
  await pressButton('Restore');
  await pressButton(/^Mailbox/);
  await pressControl('radio', 'Receipts');
  await pressSheetButton('Restore this message', 'Restore');
  expect(await screen.findByText('Restored to Receipts in Personal')).toBeOnTheScreen();
  expect(listServerSubjects(user, 'Receipts')).toEqual(['Lease']);
});

it('restores to the chosen account', async () => {
  const app = await renderArchive();
  const connection = { label: 'Work', username: 'work@example.com' };
  const workUser = app.server.addUser(connection.username, TEST_PASSWORD);
  await addTestAccount(await app.getArchive(), { connection });
  await pressButton('Restore');
  await pressControl('radio', /^Work/);
  await pressSheetButton('Restore to inbox', 'Restore');
  await screen.findByText('Restored to your Work inbox');
  expect(listServerSubjects(workUser)).toEqual(['Lease']);
});

it('shows No connection, and restores on Retry', async () => {
  const isOnline = jest.fn().mockResolvedValue(false);
  const { user } = await renderArchive({ ports: { network: { isOnline } } });
  await pressButton('Restore');
  await pressSheetButton('Restore to inbox', 'Restore');
  await screen.findByText('No connection');
  isOnline.mockResolvedValue(true);
  await pressButton('Retry');
  await screen.findByText('Restored to your Personal inbox');
  expect(listServerSubjects(user)).toEqual(['Lease']);
});

it('names the failed message of a selection, and sends only that on Retry', async () => {
  const { server, user } = await renderArchive({
    subjects: ['Lease', 'Invoice'],
    url: (mailboxId) => `/mailbox/${mailboxId}`,
  });
  server.addFault({ command: 'APPEND', before: { type: 'no', text: '[TOOBIG] No' } });
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Restore');
  await pressSheetButton('Restore 2 messages', 'Restore');
  await screen.findByText(/Too large for this account/);
  await pressButton('Retry');
  await screen.findByText('Restored 1 message to your Personal inbox. 1 was already there.');
  expect(listServerSubjects(user).sort()).toEqual(['Invoice', 'Lease']);
});

it('offers to add an account when there is none', async () => {
  const app = await renderArchive({ hasAccount: false });
  await pressButton('Restore');
  await pressSheetButton('Add an account to restore to', 'Add account');
  await screen.findByLabelText('Username');
  expect(app.getPathname()).toBe('/account/new');
});
