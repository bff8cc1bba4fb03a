import { buildMessage } from '../build-message';
import { startDovecot } from '../dovecot/dovecot-server';
import {
  addAccount,
  fillAccountForm,
  getButton,
  openTab,
  pickDay,
  pressButton,
  saveAndArchive,
  typeText,
  waitForLabel,
  waitForListedSubjects,
  waitForText,
} from './support/app-steps';
import { launchApp } from './support/launch-app';

let dovecot;
let userCount = 0;
let user;
let login;
let app;
let page;

beforeAll(async () => {
  dovecot = await startDovecot();
});

beforeEach(async () => {
  userCount += 1;
  user = dovecot.getUser(`user${userCount}@example.com`);
  const { host, port } = dovecot;
  login = { host, port, username: user.username, password: user.password };
  app = await launchApp({ loopbackServers: [dovecot], deviceScaleFactor: 1 });
  page = app.page;
});

afterEach(async () => {
  await app.close();
  expect(app.consoleProblems).toEqual([]);
});

afterAll(() => dovecot.stop());

/** The server receives each message at its `date`. */
function addServerMessages(mailboxName, messages) {
  return user.addMessages(
    mailboxName,
    messages.map((options) => ({ rawMessage: buildMessage(options), internalDate: options.date })),
  );
}

async function listServerSubjects(mailboxName) {
  const messages = await user.readMessages(mailboxName);
  return messages.map(({ rawMessage }) => /^Subject: (.*)/m.exec(Buffer.from(rawMessage))[1]);
}

/** Ends on Archive Home. */
async function archiveAccount() {
  await addAccount(page, login);
  await saveAndArchive(page);
  await pressButton(page, 'Done');
}

/** Lists the whole archive after a restart, so that only what was stored counts. */
async function waitForArchivedSubjects(subjects) {
  await app.restart('/messages');
  await waitForListedSubjects(page, subjects);
}

it('acceptance check 1, add account: the test lists the mailboxes and Accounts lists the account', async () => {
  await addServerMessages('Receipts', []);
  await fillAccountForm(page, login);

  await pressButton(page, 'Test connection');

  await waitForText(page, 'Connected. 6 mailboxes found.');
  for (const name of ['Inbox', 'Drafts', 'Junk', 'Receipts', 'Sent', 'Trash']) {
    await waitForText(page, name);
  }

  await pressButton(page, 'Save and choose mailboxes');
  await pressButton(page, 'Save only');

  await getButton(page, /^Personal/).waitFor();
  await waitForText(page, user.username);
  expect(new URL(page.url()).pathname).toBe('/accounts');
});

it('acceptance check 3, incremental run: the first run adds 50 and the second fetches none', async () => {
  await addServerMessages('INBOX', Array(50).fill({}));
  await addAccount(page, login);
  await pressButton(page, 'Save only');
  await openTab(page, 'Archive');

  await pressButton(page, 'Archive now');

  await waitForText(page, '50 messages added');
  await waitForLabel(page, '50 added');

  await pressButton(page, 'Done');
  await pressButton(page, 'Archive now');

  await waitForText(page, 'No new messages');
  await waitForLabel(page, '0 added');
  await waitForLabel(page, '0 fetched');
  expect(await listServerSubjects('INBOX')).toHaveLength(50);
});

it('acceptance check 4, exclude mode: no message from the chosen Spam mailbox is archived', async () => {
  await addServerMessages('INBOX', [{ subject: 'Lease' }]);
  await addServerMessages('Receipts', [{ subject: 'Invoice' }]);
  await addServerMessages('Spam', [{ subject: 'Prize' }]);
  await addAccount(page, login);
  await page.getByRole('radio', { name: 'Archive all except selected' }).click();
  await pressButton(page, 'Deselect all');
  await page.getByRole('checkbox', { name: 'Spam' }).check();

  await saveAndArchive(page);

  await waitForArchivedSubjects(['Invoice', 'Lease']);
  expect(await listServerSubjects('Spam')).toEqual(['Prize']);
});

it('acceptance check 5, date range: every archived date falls within 2023', async () => {
  await addServerMessages('INBOX', [
    { subject: 'End of 2022', date: new Date('2022-12-31T23:59') },
    { subject: 'Start of 2023', date: new Date('2023-01-01T00:00') },
    { subject: 'End of 2023', date: new Date('2023-12-31T23:59') },
    { subject: 'Start of 2024', date: new Date('2024-01-01T00:00') },
  ]);
  await addAccount(page, login);
  await pickDay(page, 'From', '2023-01-01');
  await pickDay(page, 'To', '2023-12-31');

  await saveAndArchive(page);

  await waitForArchivedSubjects(['Start of 2023', 'End of 2023']);
});

it('acceptance check 7, delete after archiving: a message whose write fails stays on the server', async () => {
  const messages = ['Lease', 'Unwritable', 'Invoice'].map((subject) => ({ subject }));
  await addServerMessages('INBOX', messages);
  app.host.setConditions({ failingWriteText: 'Subject: Unwritable' });
  await addAccount(page, login);
  await page.getByRole('switch', { name: 'Delete from server after archiving' }).click();
  await pressButton(page, 'Delete after archiving');

  await saveAndArchive(page);

  await waitForText(page, /2 were removed from the server/);
  await waitForText(page, '1 couldn’t be saved');
  expect(await listServerSubjects('INBOX')).toEqual(['Unwritable']);
  await waitForArchivedSubjects(['Invoice', 'Lease']);
});

it('acceptance check 10, restore: the message appears in the server inbox with its original date', async () => {
  const date = new Date(Date.UTC(2019, 2, 4, 5, 6, 7));
  await addServerMessages('Receipts', [{ subject: 'Lease', date }]);
  const [{ rawMessage }] = await user.readMessages('Receipts');
  await archiveAccount();
  await user.removeMailbox('Receipts');
  await pressButton(page, /^Receipts/);
  await pressButton(page, /, Lease, /);
  await pressButton(page, 'Restore');

  await pressButton(page.getByRole('dialog'), 'Restore');

  await waitForText(page, 'Restored to your Personal inbox');
  expect(await user.readMessages('INBOX')).toMatchObject([{ rawMessage, internalDate: date }]);
});

it('acceptance check 11, search: "invoice" with the has-attachments filter lists only matches that have attachments', async () => {
  const attachments = [{ filename: 'scan.pdf', contentType: 'application/pdf', content: '%PDF' }];
  await addServerMessages('INBOX', [
    { subject: 'Shelves', text: 'The invoice is attached.', attachments },
    { subject: 'Printing', text: 'Please approve this invoice.', attachments },
    { subject: 'Boiler', text: 'An invoice will follow.' },
    { subject: 'Letters', text: 'Scanned at last.', attachments },
  ]);
  await archiveAccount();
  await openTab(page, 'Search');
  await typeText(page, 'Search all mail', 'invoice');
  await waitForListedSubjects(page, ['Shelves', 'Printing', 'Boiler']);

  await pressButton(page, 'Has attachments');

  await waitForListedSubjects(page, ['Shelves', 'Printing']);
});

it('acceptance check 12, offline: browsing and search work, and Archive now shows "No connection"', async () => {
  await addServerMessages('INBOX', [
    { subject: 'Lease', text: 'The keys are with the caretaker.' },
    { subject: 'Recipe', text: 'Add the saffron last.' },
  ]);
  await archiveAccount();
  app.host.setConditions({ isOffline: true });
  await app.restart();

  await pressButton(page, 'Inbox, 2 messages');
  await pressButton(page, /, Lease, /);
  await page.frameLocator('iframe').getByText('The keys are with the caretaker.').waitFor();
  await pressButton(page, 'Back to Inbox');
  await pressButton(page, 'Back to Archive');

  await openTab(page, 'Search');
  await typeText(page, 'Search all mail', 'saffron');
  await waitForListedSubjects(page, ['Recipe']);

  await openTab(page, 'Archive');
  await pressButton(page, 'Archive now');
  await waitForText(page, 'No connection');
});
