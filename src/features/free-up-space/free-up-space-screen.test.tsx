import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { FakeImapServer } from '../../../test/imap-server/fake-imap-server';
import { createInProcessTls } from '../../../test/imap-server/in-process-tls';
import { createProfileWithoutUidplus } from '../../../test/imap-server/profiles/without-uidplus';
import { renderApp } from '../../../test/screens/render-app';
import { pressButton, pressControl } from '../../../test/screens/user-actions';
import { listServerSubjects } from '../../../test/server-deletion';
import {
  addTestAccount,
  runSync,
  TEST_CONNECTION,
  TEST_PASSWORD,
} from '../../../test/test-account';
import { createTestPorts } from '../../../test/test-archive';

const LARGE_TEXT = `${'x'.repeat(62)}\n`.repeat(16 * 200);

/** The server has three archived messages: Video (200 KB), Lease (starred) and Note. */
async function renderScreen({ profile = undefined, isOnlineAfterSync = true } = {}) {
  const server = new FakeImapServer({ profile });
  const user = server.addUser(TEST_CONNECTION.username, TEST_PASSWORD);
  user.addMessage('INBOX', buildMessage({ subject: 'Video', text: LARGE_TEXT }));
  user.addMessage('INBOX', buildMessage({ subject: 'Lease' }));
  user.addMessage('INBOX', buildMessage({ subject: 'Note' }));
  const isOnline = jest.fn().mockResolvedValue(true);
  const app = await renderApp({
    url: (account) => `/account/${account.id}/free-up-space`,
    ports: createTestPorts({ tls: createInProcessTls(server), network: { isOnline } }),
    async seed(archive) {
      const account = await addTestAccount(archive);
      await runSync(archive, account);
      user.setFlags('INBOX', 2, ['\\Flagged']);
      isOnline.mockResolvedValue(isOnlineAfterSync);
      return account;
    },
  });
  return { ...app, user, isOnline };
}

it('removes all but starred mail, then shows what was freed', async () => {
  const { user } = await renderScreen();
  await pressButton('Select all');
  await pressButton('Remove 2 from server…');
  await pressButton('Remove');
  await screen.findByText('2 messages removed');
  expect(listServerSubjects(user)).toEqual(['Lease']);
  await pressButton('Done');
  expect(await screen.findByText(/^20\d KB freed$/)).toBeOnTheScreen();
});

it('leaves out a selected message that a filter hides', async () => {
  const { user } = await renderScreen();
  await pressButton('Select all');
  await pressButton('Size');
  await pressControl('radio', 'Larger than 100 KB');
  await pressButton('Remove 1 from server…');
  await pressButton('Remove');
  await screen.findByText('1 message removed');
  expect(listServerSubjects(user)).toEqual(['Lease', 'Note']);
});

it('offers a backup after a removal', async () => {
  await renderScreen();
  await pressButton('Select all');
  await pressButton('Remove 2 from server…');

  await pressButton('Remove');

  expect(await screen.findByText('2 messages may now exist only here')).toBeOnTheScreen();
});

it('warns about starred mail', async () => {
  await renderScreen();
  await pressControl('checkbox', /^Lease/);
  await pressButton('Remove 1 from server…');
  expect(await screen.findByText('Includes 1 starred message')).toBeOnTheScreen();
});

it('exports the selection first, then returns to the confirmation', async () => {
  const { device } = await renderScreen();
  await pressButton('Select all');
  await pressButton('Remove 2 from server…');
  await pressButton('Export a copy first');
  await pressButton('Export and share');
  await pressButton('Done');
  expect(device.sharing.shareFile).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('Remove 2 messages from the server?')).toBeOnTheScreen();
});

it('omits the quota of a server that reports none', async () => {
  await renderScreen({ profile: createProfileWithoutUidplus() });
  await screen.findByText('can be freed');
  expect(screen.queryByText('Server storage')).toBeNull();
});

it('shows No connection, and the list after Try again', async () => {
  const { isOnline } = await renderScreen({ isOnlineAfterSync: false });
  await screen.findByText('No connection');
  isOnline.mockResolvedValue(true);
  await pressButton('Try again');
  expect(await screen.findByText('Server storage')).toBeOnTheScreen();
});
