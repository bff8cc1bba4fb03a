import { buildMessage } from '../build-message';
import { FakeImapServer } from '../imap-server/fake-imap-server';
import { buildExchangePlaceholder, createThrottlingFault } from '../imap-server/profiles/exchange';
import { createGmailProfile } from '../imap-server/profiles/gmail';
import { buildMbox } from '../mail-files';
import {
  addAccount,
  chooseImportFile,
  encryptArchive,
  openTab,
  pressButton,
  saveAndArchive,
  typeText,
  waitForText,
} from './support/app-steps';
import { launchApp } from './support/launch-app';

const PASSWORD = 'correct horse battery';

let gmailServer;
let gmailAddress;
let app;
let page;

beforeEach(async () => {
  gmailServer = new FakeImapServer({ profile: createGmailProfile() });
  gmailAddress = await gmailServer.listen();
  app = await launchApp({ loopbackServers: [gmailAddress], deviceScaleFactor: 1 });
  page = app.page;
});

afterEach(async () => {
  await app.close();
  await gmailServer.close();
  expect(app.consoleProblems).toEqual([]);
});

it('empties a full Gmail account, starting from the summary of its first run', async () => {
  const login = { ...gmailAddress, username: 'nora@example.com', password: PASSWORD };
  const user = gmailServer.addUser(login.username, login.password);
  const attachments = [{ filename: 'scan.bin', content: new Uint8Array(50_000) }];
  user.addMessage('INBOX', buildMessage({ attachments }));
  user.copyMessage(user.addMessage('INBOX', buildMessage({ attachments })), 'Receipts');
  user.quotaBytes = user.getUsedBytes();
  await addAccount(page, login);
  await saveAndArchive(page);

  await pressButton(page, /^Free up space/);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Remove 2 from server…');
  await pressButton(page, 'Remove');
  await waitForText(page, '2 messages removed');
  await pressButton(page, 'Done');

  await waitForText(page, /^Down from .* to 0 bytes used/);
  expect(user.getUsedBytes()).toBe(0);
});

it('names the one item that a throttling Microsoft account did not hand over', async () => {
  const { imapServer } = app.host.microsoft;
  const user = imapServer.addUser('nora@work.example.com', PASSWORD);
  user.addMessage('INBOX', buildMessage());
  user.addMessage('INBOX', buildExchangePlaceholder(2));
  user.addMessage('Sent Items', buildMessage());
  imapServer.addFault(createThrottlingFault(/BODY\.PEEK\[\]/, 100));
  await pressButton(page, 'Add account');
  await page.getByRole('radio', { name: 'Exchange' }).click();
  await typeText(page, 'Username', user.username);
  await pressButton(page, 'Sign in with Microsoft');
  await pressButton(page, 'Save and choose mailboxes');

  await saveAndArchive(page);

  await waitForText(page, '2 messages added');
  await waitForText(page, 'Budget meeting');
  await pressButton(page, 'Done');
  await openTab(page, 'Accounts');
  await waitForText(page, 'Some mail wasn’t saved');
});

it('opens the attachment of an imported invoice after a change of phone', async () => {
  const attachments = [{ filename: 'invoice.pdf', content: '%PDF-1.4 invoice' }];
  const mbox = buildMbox([buildMessage({ subject: 'Invoice 2014', attachments }), buildMessage()]);
  await chooseImportFile(app, 'old.mbox', Buffer.from(mbox, 'latin1'));
  await pressButton(page, 'Import');
  await pressButton(page, 'Done');
  await encryptArchive(page, PASSWORD);
  await pressButton(page, 'Done');
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up No backup/);
  await typeText(page, 'Backup password', PASSWORD);
  await typeText(page, 'Confirm backup password', PASSWORD);
  await pressButton(page, 'Create backup');
  const backup = await app.captureSharedFile(() => pressButton(page, 'Save backup…'));

  await app.host.resetDevice();
  await app.restart();
  await pressButton(page, 'Restore a backup');
  const file = { name: backup.name, mimeType: 'application/octet-stream', buffer: backup.bytes };
  await app.pickFiles(file, () => pressButton(page, 'Choose backup'));
  await typeText(page, 'Backup password', PASSWORD);
  await pressButton(page, 'Check backup');
  await pressButton(page, 'Encrypt and restore');
  await pressButton(page, 'Done');

  await openTab(page, 'Search');
  await typeText(page, 'Search all mail', 'invoice 2014');
  await pressButton(page, /, Invoice 2014, /);
  const attachment = await app.captureSharedFile(() => pressButton(page, /^invoice\.pdf/));
  expect(attachment.bytes.toString()).toBe('%PDF-1.4 invoice');
});
