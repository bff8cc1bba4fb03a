import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { countMessages } from '../../src/core/storage/messages';
import { queryColumn } from '../../src/core/storage/sql';
import { buildMessage } from '../build-message';
import { buildMbox, writeImportFile } from '../mail-files';
import { setSwitch } from '../screens/account-steps';
import { addMail, PDF_ATTACHMENT, waitForListedSubjects } from '../screens/message-steps';
import { renderApp } from '../screens/render-app';
import { renderWithAccount } from '../screens/render-with-account';
import { pickFiles, pressBack, pressButton, pressControl, typeText } from '../screens/user-actions';
import { addOneMessage, submitPassword, unlockArchive } from '../screens/vault-steps';
import { addMessages } from '../test-archive';
import { createVaultPorts, PASSWORD } from '../test-session';

it('acceptance check 2, empty start: Home says that no mail is archived and shows 0 / 10,000', async () => {
  await renderApp();

  expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  expect(screen.getByText('0 / 10,000')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '0 of 10,000 messages' })).toBeOnTheScreen();
});

it('acceptance check 6, mbox round trip: importing an export again gives 20 duplicates and 0 added', async () => {
  const app = await renderApp();
  const messages = Array.from({ length: 20 }, () => buildMessage({}));
  await pressButton('Import mbox');
  await pickFiles(app, [writeImportFile('letters.mbox', buildMbox(messages))]);
  await typeText('Mailbox name', 'Old');
  await pressButton('Import');
  await screen.findByText('20 messages added');
  await pressButton('Done');

  await pressButton('Edit');
  await pressButton('Old, 20 messages, options');
  await pressButton(/^Export/);
  await pressButton('Export and share');
  await screen.findByText('20 messages exported');
  const [{ path }] = app.device.sharing.shareFile.mock.lastCall;
  const exportedFile = writeImportFile(basename(path), readFileSync(path));

  const restartedApp = await app.restartApp();
  await pressButton('Import mbox');
  await pickFiles(restartedApp, [exportedFile]);
  await pressButton('Import');

  await screen.findByText('No new messages');
  expect(screen.getByLabelText('20 duplicates')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 added')).toBeOnTheScreen();
});

/** Copies the row of one message, which is much faster than ingesting `messageCount` of them. */
async function fillArchive(archive, messageCount) {
  await addMessages(archive, [buildMessage({})]);
  const columns = await queryColumn(
    archive.database,
    "SELECT name FROM pragma_table_info('messages') WHERE name != 'id'",
  );
  await archive.database.executeBatch([
    {
      sql: `WITH RECURSIVE copies(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM copies WHERE n < ?)
        INSERT INTO messages (${columns}) SELECT ${columns} FROM messages, copies`,
      parameters: [messageCount],
    },
  ]);
}

it('acceptance check 8, limit: importing 10 messages at 9,995 adds 5 and reports the limit', async () => {
  const app = await renderApp({ url: '/import', seed: (archive) => fillArchive(archive, 9995) });
  const messages = Array.from({ length: 10 }, () => buildMessage({}));
  await pickFiles(app, [writeImportFile('new.mbox', buildMbox(messages))]);
  await screen.findByText('Duplicates are skipped. Room for 5 more messages.');

  await pressButton('Import');

  expect(await screen.findByText('Archive limit of 10,000 messages reached')).toBeOnTheScreen();
  expect(
    screen.getByText('5 were added. The rest of the file was not imported.'),
  ).toBeOnTheScreen();
  const archive = await app.getArchive();
  expect(await archive.runs.listRuns({ limit: 1 })).toMatchObject([{ state: 'limitReached' }]);
  expect(await countMessages(archive.database)).toBe(10_000);
});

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

it('acceptance check 11, search: "invoice" with the has-attachments filter lists only matches that have attachments', async () => {
  const attachments = [PDF_ATTACHMENT];
  const mail = {
    Inbox: [
      { subject: 'Shelves', text: 'The invoice is attached.', attachments },
      { subject: 'Printing', text: 'Please approve this invoice.', attachments },
      { subject: 'Boiler', text: 'An invoice will follow.' },
      { subject: 'Letters', text: 'Scanned at last.', attachments },
    ],
  };
  await renderApp({ url: '/search', seed: (archive) => addMail(archive, mail) });

  await typeText('Search all mail', 'invoice');
  await waitForListedSubjects(['Shelves', 'Printing', 'Boiler']);
  await pressButton('Has attachments');

  await waitForListedSubjects(['Shelves', 'Printing']);
});

it('acceptance check 12, offline: browsing and search work, and Archive now shows "No connection"', async () => {
  const { ports } = await renderWithAccount({ archivedSubjects: { INBOX: ['Lease', 'Recipe'] } });
  jest.spyOn(ports.network, 'isOnline').mockResolvedValue(false);
  const connect = jest.spyOn(ports.tls, 'connect');

  await pressButton('Inbox, 2 messages');
  await pressButton(/, Lease, /);
  expect(await screen.findByTestId('html-view')).toBeOnTheScreen();
  await pressBack();
  await pressBack();

  await pressControl('tab', 'Search');
  await typeText('Search all mail', 'recipe');
  await waitForListedSubjects(['Recipe']);

  await pressControl('tab', 'Archive');
  await pressButton('Archive now');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(connect).not.toHaveBeenCalled();
});
