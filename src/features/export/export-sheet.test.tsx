import { readFileSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMessage } from '../../../test/build-message';
import { renderApp } from '../../../test/screens/render-app';
import { pressButton, pressControl } from '../../../test/screens/user-actions';
import { addMessages, listMessages } from '../../../test/test-archive';
import { createMailbox } from '../../core/archive/mailboxes/create-mailbox';

const RAW_MESSAGE = buildMessage({ subject: 'Lease: 2014/15' });

/** Opens the sheet from the Message Viewer. */
async function openExportSheet() {
  const app = await renderApp({
    async seed(archive) {
      await addMessages(archive, [RAW_MESSAGE]);
      return (await listMessages(archive))[0].id;
    },
    url: (messageId) => `/message/${messageId}`,
  });
  await pressButton('Export');
  await screen.findByText(/^Lease: 2014\/15 · /);
  return app;
}

async function getSharedFile({ device }) {
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledTimes(1));
  return device.sharing.shareFile.mock.calls[0][0];
}

it('shares an mbox under a safe name', async () => {
  const app = await openExportSheet();

  await pressButton('Export and share');

  const { path, mimeType } = await getSharedFile(app);
  expect(path).toMatch(/\/Lease_ 2014_15\.mbox$/);
  expect(mimeType).toBe('application/mbox');
  expect(readFileSync(path, 'latin1')).toMatch(/^From /);
});

it('shares one message as .eml', async () => {
  const app = await openExportSheet();

  await pressControl('radio', /Message file/);
  await pressButton('Export and share');

  const { path, mimeType } = await getSharedFile(app);
  expect(mimeType).toBe('message/rfc822');
  expect(readFileSync(path).equals(RAW_MESSAGE)).toBe(true);
});

it('confirms a saved copy', async () => {
  const app = await openExportSheet();
  app.device.sharing.saveFile.mockResolvedValueOnce(true);
  await pressButton('Export and share');

  await pressButton('Save to Files');

  expect(await screen.findByText('Saved to Files')).toBeOnTheScreen();
});

describe('while the share sheet is being presented', () => {
  async function startSharing() {
    const app = await openExportSheet();
    let finishSharing;
    app.device.sharing.shareFile.mockReturnValueOnce(
      new Promise((resolve) => (finishSharing = resolve)),
    );
    await pressButton('Export and share');
    await screen.findByText('1 message exported');
    return { ...app, finishSharing };
  }

  it('stays open', async () => {
    const { device, finishSharing } = await startSharing();
    device.sharing.saveFile.mockResolvedValueOnce(true);

    await pressButton('Close');
    await act(async () => finishSharing());
    await pressButton('Save to Files');

    expect(await screen.findByText('Saved to Files')).toBeOnTheScreen();
  });

  it('offers no second dialog', async () => {
    await startSharing();

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save to Files' })).toBeDisabled();
  });
});

it('keeps the file ready when the share sheet fails', async () => {
  const app = await openExportSheet();
  app.device.sharing.shareFile.mockRejectedValueOnce(new Error('No activity'));

  await pressButton('Export and share');

  expect(await screen.findByText('The file couldn’t be shared or saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

it('explains low storage and succeeds on the next try', async () => {
  const app = await openExportSheet();
  jest.spyOn(app.ports.fileSystem, 'getFreeBytes').mockResolvedValueOnce(0);
  await pressButton('Export and share');
  await screen.findByText('Not enough room for this export');

  await pressButton('Retry');

  expect(await screen.findByText('1 message exported')).toBeOnTheScreen();
});

it('cancels the run and shares nothing on Cancel', async () => {
  const app = await openExportSheet();
  const { runs } = await app.getArchive();
  let resumeRun;
  const freeBytes = new Promise((resolve) => (resumeRun = () => resolve(Infinity)));
  const getFreeBytes = jest.spyOn(app.ports.fileSystem, 'getFreeBytes').mockReturnValue(freeBytes);
  await pressButton('Export and share');
  await waitFor(() => expect(getFreeBytes).toHaveBeenCalled());
  await screen.findByText('0 of 1 message');

  await pressButton('Cancel');
  await act(async () => {
    resumeRun();
    await runs.waitUntilIdle();
  });

  expect(await runs.listRuns({ limit: 1 })).toMatchObject([{ state: 'cancelled' }]);
  expect(app.device.sharing.shareFile).not.toHaveBeenCalled();
});

describe('for a mailbox', () => {
  async function openMailboxExportSheet(seed) {
    const app = await renderApp({ url: '/mailboxes', seed });
    await pressButton(/^Inbox, .*options$/);
    await pressButton(/^Export/);
    return app;
  }

  it('names a damaged message instead of opening the share sheet', async () => {
    const app = await openMailboxExportSheet(async (archive) => {
      await addMessages(archive, [buildMessage({ subject: 'Lost' }), buildMessage({})]);
      await archive.files.removeFile((await listMessages(archive))[0].fileId);
    });

    await pressButton('Export and share');

    expect(await screen.findByText('1 damaged message left out')).toBeOnTheScreen();
    expect(screen.getByText('Lost')).toBeOnTheScreen();
    expect(app.device.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('says that an empty one has nothing to export', async () => {
    await openMailboxExportSheet((archive) =>
      createMailbox(archive, { parentId: null, name: 'Inbox' }),
    );

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  });
});
