import { screen } from '@testing-library/react-native';

import { buildMessage } from '../build-message';
import {
  addAccount,
  confirmServerDeletion,
  renderWithServer,
  saveAndArchive,
} from '../screens/account-steps';
import { renderWithAccount } from '../screens/render-with-account';
import { pressButton, pressSheetButton } from '../screens/user-actions';
import { failWrite, interceptWrites, listServerSubjects } from '../server-deletion';
import { addServerMessages, listSubjects } from '../test-account';
import { addMessages } from '../test-archive';

it('acceptance check 7, delete after archiving: a message whose write fails stays on the server', async () => {
  const app = await renderWithServer();
  addServerMessages(app.user, 'INBOX', ['Lease', 'Unwritable', 'Invoice']);
  interceptWrites(app.ports, 'Subject: Unwritable', failWrite);
  await addAccount();
  await confirmServerDeletion();

  await saveAndArchive();

  expect(await screen.findByText(/2 were removed from the server/)).toBeOnTheScreen();
  expect(screen.getByText('1 couldn’t be saved')).toBeOnTheScreen();
  expect(listServerSubjects(app.user)).toEqual(['Unwritable']);
  expect(await listSubjects(await app.getArchive())).toEqual(['Invoice', 'Lease']);
});

it('acceptance check 10, restore: the message appears in the server inbox with its original date', async () => {
  const date = new Date(Date.UTC(2019, 2, 4, 5, 6, 7));
  const app = await renderWithAccount();
  await addMessages(await app.getArchive(), [buildMessage({ subject: 'Lease', date })]);
  await pressButton(/^Inbox/);
  await pressButton(/Lease/);
  await pressButton('Restore');

  await pressSheetButton('Restore to inbox', 'Restore');

  expect(await screen.findByText('Restored to your Personal inbox')).toBeOnTheScreen();
  expect(listServerSubjects(app.user)).toEqual(['Lease']);
  expect(app.user.getMailbox('INBOX').messages[0].internalDate).toEqual(date);
});
