import fs from 'node:fs';

import { createTemporaryDirectory } from '../test-archive';
import { RUN_TIMEOUT } from './support/app-steps';
import { openBrowser } from './support/open-browser';
import { startDevCommand } from './support/start-dev-command';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

async function openPreview(dataDirectory = createTemporaryDirectory()) {
  const command = await startDevCommand(dataDirectory);
  cleanups.push(command.stop);
  const session = await openBrowser(command.url.origin, {
    viewport: { width: 1200, height: 900 },
    deviceScaleFactor: 1,
  });
  cleanups.push(session.close);
  await session.page.goto(command.url.href);

  const panel = session.page.getByRole('complementary');
  const pressPanelButton = (name) => panel.getByRole('button', { name }).click();
  return { ...session, command, panel, pressPanelButton, app: session.page.frameLocator('#phone') };
}

it('starts on an empty archive without a warning', async () => {
  const { app, command, consoleProblems } = await openPreview();

  await app.getByText('No mail archived yet').waitFor();

  expect(consoleProblems).toEqual([]);
  expect(command.getErrorOutput()).toBe('');
});

it('lets a new user add the sample account, archive it and read a message', async () => {
  const { app, pressPanelButton, consoleProblems } = await openPreview();
  const pressAppButton = (name) => app.getByRole('button', { name }).first().click();
  await pressAppButton('Add account');
  await app.getByLabel('Host').waitFor();
  await pressPanelButton('Fill in sample account');
  await pressAppButton('Test connection');
  await pressAppButton('Save and choose mailboxes');
  await pressAppButton('Save and archive');
  await app.getByRole('button', { name: 'Done' }).click(RUN_TIMEOUT);

  await pressAppButton(/^Inbox/);
  await pressAppButton(/Kitchen shelves: final invoice/);

  await app.frameLocator('iframe').getByText('The last coat of oil').waitFor();
  expect(consoleProblems).toEqual([]);
});

it('empties a seeded archive on reset', async () => {
  const { app, pressPanelButton } = await openPreview();
  await pressPanelButton('A few hundred messages');
  await app.getByText('Receipts', { exact: true }).waitFor();

  await pressPanelButton('Reset to a fresh install');

  await app.getByText('No mail archived yet').waitFor();
  expect(await app.getByText('Receipts').count()).toBe(0);
});

it('keeps a saved account working after a restart of the command', async () => {
  const dataDirectory = createTemporaryDirectory();
  const firstPreview = await openPreview(dataDirectory);
  await firstPreview.pressPanelButton('A few hundred messages');
  await firstPreview.panel.getByText('The archive is ready.').waitFor();
  await firstPreview.command.stop();

  const { app, consoleProblems } = await openPreview(dataDirectory);
  await app.getByRole('button', { name: 'Archive now' }).click();

  await app.getByText('No new messages').first().waitFor();
  expect(consoleProblems).toEqual([]);
});

it('downloads a sample mbox file', async () => {
  const { page, pressPanelButton } = await openPreview();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressPanelButton('Download sample mbox'),
  ]);

  expect(fs.readFileSync(await download.path(), 'latin1').match(/^From /gm)).toHaveLength(120);
});
