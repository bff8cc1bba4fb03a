import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { buildMbox, readDialectFixture, writeImportFile } from '../../../test/mail-files';
import { renderApp } from '../../../test/screens/render-app';
import {
  pickDay,
  pickFiles,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/screens/user-actions';
import { createMailbox } from '../../core/archive/mailboxes/create-mailbox';
import { flattenMailboxTree, getMailboxTree } from '../../core/archive/mailboxes/mailbox-tree';

const writeDialect = (name, fileName = name) => writeImportFile(fileName, readDialectFixture(name));
const writeLetters = () => writeDialect('mboxrd.mbox', 'letters-2014.mbox');
const writePdf = () => writeImportFile('invoice.pdf', '%PDF-1.7');

function renderImport(mailboxNames = []) {
  return renderApp({
    url: '/import',
    async seed(archive) {
      for (const name of mailboxNames) await createMailbox(archive, { parentId: null, name });
    },
  });
}

async function listNonEmptyMailboxes(app) {
  return flattenMailboxTree(await getMailboxTree(await app.getArchive()))
    .filter(({ messageCount }) => messageCount > 0)
    .map(({ pathNames }) => pathNames.join('/'));
}

it('imports into a new mailbox that is named after the file', async () => {
  const app = await renderImport();
  await pickFiles(app, [writeLetters()]);

  await pressButton('Import');

  await screen.findByText('2 messages added');
  expect(await listNonEmptyMailboxes(app)).toEqual(['Letters 2014']);
});

it('imports while offline', async () => {
  const app = await renderImport();
  jest.spyOn(app.ports.network, 'isOnline').mockResolvedValue(false);
  await pickFiles(app, [writeLetters()]);

  await pressButton('Import');

  expect(await screen.findByText('2 messages added')).toBeOnTheScreen();
});

it('shows Run Progress during the import', async () => {
  const app = await renderImport();
  let finishWrite;
  const write = new Promise((resolve) => (finishWrite = resolve));
  jest.spyOn(app.ports.fileSystem, 'writeFile').mockReturnValueOnce(write);
  await pickFiles(app, [writeLetters()]);

  await pressButton('Import');

  expect(await screen.findByText('Now importing letters-2014.mbox')).toBeOnTheScreen();
  finishWrite();
});

it('stops with "Device storage low" below 200 MB of free space', async () => {
  const app = await renderImport();
  jest.spyOn(app.ports.fileSystem, 'getFreeBytes').mockResolvedValue(199_000_000);
  await pickFiles(app, [writeLetters()]);

  await pressButton('Import');

  expect(await screen.findByText('Device storage low')).toBeOnTheScreen();
});

it('imports into a mailbox from the expanded list', async () => {
  const app = await renderImport(['A', 'B', 'C', 'D', 'E', 'F']);
  await pickFiles(app, [writeLetters()]);

  await pressButton('Show all 6 mailboxes');
  await pressControl('radio', 'F');
  await pressButton('Import');

  await screen.findByText('2 messages added');
  expect(await listNonEmptyMailboxes(app)).toEqual(['F']);
});

it('refuses a new name that a mailbox already has', async () => {
  const app = await renderImport(['Old']);
  await pickFiles(app, [writeLetters()]);

  await typeText('Mailbox name', 'Old ');
  await pressButton('Import');

  expect(await screen.findByText(/You already have this mailbox/)).toBeOnTheScreen();
});

it('keeps a typed name when the file is changed', async () => {
  const app = await renderImport();
  await pickFiles(app, [writeLetters()]);
  await typeText('Mailbox name', 'Grandmother');

  await pickFiles(app, [writeDialect('mboxo.mbox')], 'Change');

  await screen.findByText('mboxo.mbox');
  expect(screen.getByLabelText('Mailbox name')).toHaveDisplayValue('Grandmother');
});

it.each([
  ['No messages found', ''],
  ['This is an Outlook data file (PST or OST)', '!BDN'],
])('says "%s" before any import', async (title, content) => {
  const app = await renderImport();

  await pickFiles(app, [writeImportFile('mail', content)]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('says which of several files will be left out', async () => {
  const app = await renderImport();

  await pickFiles(app, [writeLetters(), writePdf()]);

  expect(await screen.findByText('invoice.pdf won’t be imported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

it('explains a failure of the picker', async () => {
  const app = await renderImport();
  app.device.filePicker.pickFiles.mockRejectedValueOnce(new Error('Provider is offline'));

  await pressButton('Choose files');

  expect(await screen.findByText('The file couldn’t be read')).toBeOnTheScreen();
});

it('keeps Takeout mail in one mailbox when labels are turned off', async () => {
  const app = await renderImport();
  await pickFiles(app, [writeDialect('takeout.zip')]);

  fireEvent(await screen.findByLabelText('Turn Gmail labels into mailboxes'), 'valueChange', false);
  await pressButton('Import');

  await screen.findByText('6 messages added');
  expect(await listNonEmptyMailboxes(app)).toEqual(['Takeout']);
});

it('imports only the chosen date range', async () => {
  const app = await renderImport();
  const messages = [2013, 2014].map((year) => buildMessage({ date: new Date(year, 5, 1) }));
  await pickFiles(app, [writeImportFile('old.mbox', buildMbox(messages))]);

  await pickDay('From', '2014-01-01');
  await pressButton('Import');

  expect(await screen.findByText('1 message added')).toBeOnTheScreen();
});

it('rejects a From date after the To date', async () => {
  const app = await renderImport();
  await pickFiles(app, [writeLetters()]);

  await pickDay('To', '2013-01-01');
  await pickDay('From', '2014-01-01');

  expect(await screen.findByText(/must not be later than the To date/)).toBeOnTheScreen();
});

it('keeps the form when another task holds the archive', async () => {
  const app = await renderImport();
  await pickFiles(app, [writeLetters()]);
  await screen.findByText('letters-2014.mbox');
  let finishTask;
  const task = new Promise((resolve) => (finishTask = resolve));
  void (await app.getArchive()).runs.executeExclusively(() => task);

  await pressButton('Import');

  expect(await screen.findByText('The archive is busy')).toBeOnTheScreen();
  expect(app.device.filePicker.releaseFile).not.toHaveBeenCalled();
  await act(async () => finishTask());
});

it('releases a replaced file at once and an imported file after the run', async () => {
  const app = await renderImport();
  const [pdf, letters] = [writePdf(), writeLetters()];
  const { releaseFile } = app.device.filePicker;
  await pickFiles(app, [pdf]);
  await pickFiles(app, [letters], 'Choose another file');
  await screen.findByText('letters-2014.mbox');
  expect(releaseFile.mock.calls).toEqual([[pdf]]);

  await pressButton('Import');

  await screen.findByText('2 messages added');
  expect(releaseFile.mock.calls).toEqual([[pdf], [letters]]);
});

it('releases the file on Cancel', async () => {
  const app = await renderImport();
  const letters = writeLetters();
  await pickFiles(app, [letters]);
  await screen.findByText('letters-2014.mbox');

  await pressButton('Cancel');

  await waitFor(() => expect(app.device.filePicker.releaseFile).toHaveBeenCalledWith(letters));
});
