import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { screen } from '@testing-library/react-native';

import { buildMessage } from '../build-message';
import { buildMbox, writeImportFile } from '../mail-files';
import { renderApp } from '../screens/render-app';
import { pickFiles, pressButton, typeText } from '../screens/user-actions';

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
