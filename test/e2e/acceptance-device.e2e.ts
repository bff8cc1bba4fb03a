import { buildMessage } from '../build-message';
import { buildMbox } from '../mail-files';
import {
  chooseImportFile,
  encryptArchive,
  getButton,
  pressButton,
  typeText,
  waitForLabel,
  waitForText,
} from './support/app-steps';
import { launchApp } from './support/launch-app';

const PASSWORD = 'correct horse battery';
const IMPORT_TIMEOUT_MS = 300_000;

// Check 8 imports 9,995 messages through the page.
jest.setTimeout(2 * IMPORT_TIMEOUT_MS);

let app;
let page;

beforeEach(async () => {
  app = await launchApp({ deviceScaleFactor: 1 });
  page = app.page;
});

afterEach(async () => {
  await app.close();
  expect(app.consoleProblems).toEqual([]);
});

function buildMboxFile(messageCount) {
  const messages = Array.from({ length: messageCount }, () => buildMessage({}));
  return Buffer.from(buildMbox(messages), 'latin1');
}

/** Imports new messages into the new mailbox "Old", and ends on Archive Home. */
async function importMessages(messageCount) {
  await chooseImportFile(app, 'letters.mbox', buildMboxFile(messageCount));
  await typeText(page, 'Mailbox name', 'Old');
  await pressButton(page, 'Import');
  await getButton(page, 'Done').click({ timeout: IMPORT_TIMEOUT_MS });
}

async function submitPassword(password) {
  await typeText(page, 'Password', password);
  await pressButton(page, 'Unlock');
}

it('acceptance check 2, empty start: Home says that no mail is archived and shows 0 / 10,000', async () => {
  await waitForText(page, 'No mail archived yet');

  await waitForText(page, '0 / 10,000');
  await page.getByRole('progressbar', { name: '0 of 10,000 messages' }).waitFor();
});

it('acceptance check 6, mbox round trip: importing an export again gives 20 duplicates and 0 added', async () => {
  await importMessages(20);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Old, 20 messages, options');
  await pressButton(page, /^Export/);
  const exported = await app.captureSharedFile(() => pressButton(page, 'Export and share'));
  await waitForText(page, '20 messages exported');
  await app.restart();

  await chooseImportFile(app, exported.name, exported.bytes);
  await pressButton(page, 'Import');

  await waitForText(page, 'No new messages');
  await waitForLabel(page, '20 duplicates');
  await waitForLabel(page, '0 added');
});

it('acceptance check 8, limit: importing 10 messages at 9,995 adds 5 and reports the limit', async () => {
  await importMessages(9995);
  await waitForLabel(page, '9,995 of 10,000 messages');
  await chooseImportFile(app, 'new.mbox', buildMboxFile(10));

  await pressButton(page, 'Import');

  await waitForText(page, 'Archive limit of 10,000 messages reached');
  await waitForText(page, '5 were added. The rest of the file was not imported.');
  await pressButton(page, 'Done');
  await waitForLabel(page, '10,000 of 10,000 messages');
});

it('acceptance check 9, encryption: five wrong passwords lock out for 30 s, then the correct one opens the archive', async () => {
  await importMessages(3);
  await encryptArchive(page, PASSWORD);
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await app.restart();

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await submitPassword('wrong password');
    await waitForText(page, 'Incorrect password');
  }

  await waitForText(page, '0:30');
  await page.clock.setFixedTime(startMs + 29_000);
  await waitForText(page, '0:01');
  expect(await page.getByLabel('Password', { exact: true }).isEditable()).toBe(false);
  expect(await getButton(page, 'Unlock').count()).toBe(0);

  await page.clock.setFixedTime(startMs + 30_000);
  await submitPassword(PASSWORD);

  await getButton(page, 'Old, 3 messages').waitFor();
});
