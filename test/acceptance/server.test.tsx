import { screen } from '@testing-library/react-native';

import { toDay } from '../../src/core/date-range';
import { buildMessage } from '../build-message';
import { FakeImapServer } from '../imap-server/fake-imap-server';
import {
  addAccount,
  confirmServerDeletion,
  fillAccountForm,
  renderWithServer,
  saveAndArchive,
  toggleMailbox,
} from '../screens/account-steps';
import { renderApp } from '../screens/render-app';
import { renderWithAccount } from '../screens/render-with-account';
import { pickDay, pressButton, pressControl, pressSheetButton } from '../screens/user-actions';
import { failWrite, interceptWrites, listServerSubjects } from '../server-deletion';
import { addServerMessages, listSubjects, TEST_CONNECTION, TEST_PASSWORD } from '../test-account';
import { addMessages, createTestPorts, listMessages } from '../test-archive';

describe('on real TLS', () => {
  const server = new FakeImapServer();
  afterAll(() => server.close());

  it('acceptance check 1, add account: the test lists the mailboxes and Accounts lists the account', async () => {
    server.addUser(TEST_CONNECTION.username, TEST_PASSWORD).addMailbox('Receipts');
    const { host, port, caCertificate } = await server.listen();
    const app = await renderApp({
      ports: createTestPorts({ trustedCertificates: [caCertificate] }),
    });
    await pressButton('Add account');
    await fillAccountForm({ host, port });

    await pressButton('Test connection');

    expect(await screen.findByText('Connected. 2 mailboxes found.')).toBeOnTheScreen();
    expect(screen.getByText('Inbox')).toBeOnTheScreen();
    expect(screen.getByText('Receipts')).toBeOnTheScreen();

    await pressButton('Save and choose mailboxes');
    await pressButton('Save only');

    expect(await screen.findByRole('button', { name: 'Personal' })).toBeOnTheScreen();
    expect(screen.getByText('nora@example.com')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/accounts');
  });
});

it('acceptance check 3, incremental run: the first run adds 50 and the second fetches none', async () => {
  const { user } = await renderWithServer({ url: '/' });
  addServerMessages(
    user,
    'INBOX',
    Array.from({ length: 50 }, (_, index) => `Message ${index}`),
  );
  await pressButton('Add account');
  await addAccount();

  await saveAndArchive();

  expect(await screen.findByLabelText('50 added')).toBeOnTheScreen();

  await pressButton('Done');
  await pressButton('Archive now');

  expect(await screen.findByLabelText('0 added')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 fetched')).toBeOnTheScreen();
});

it('acceptance check 4, exclude mode: no message from the chosen Spam mailbox is archived', async () => {
  const app = await renderWithServer();
  addServerMessages(app.user, 'INBOX', ['Lease']);
  addServerMessages(app.user, 'Receipts', ['Invoice']);
  addServerMessages(app.user, 'Spam', ['Prize']);
  await addAccount();
  await pressControl('radio', 'Archive all except selected');
  await pressButton('Deselect all');
  await toggleMailbox('Spam');
  expect(screen.getByRole('checkbox', { name: 'Spam' })).toBeChecked();

  await saveAndArchive();

  expect(await listSubjects(await app.getArchive())).toEqual(['Invoice', 'Lease']);
});

it('acceptance check 5, date range: every archived date falls within 2023', async () => {
  const app = await renderWithServer();
  const localTimes = [
    '2022-12-31T23:59',
    '2023-01-01T00:00',
    '2023-12-31T23:59',
    '2024-01-01T00:00',
  ];
  for (const date of localTimes.map((time) => new Date(time))) {
    app.user.addMessage('INBOX', buildMessage({ date }), { internalDate: date });
  }
  await addAccount();
  await pickDay('From', '2023-01-01');
  await pickDay('To', '2023-12-31');

  await saveAndArchive();

  const messages = await listMessages(await app.getArchive());
  expect(messages.map(({ date }) => toDay(date))).toEqual(['2023-01-01', '2023-12-31']);
});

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
