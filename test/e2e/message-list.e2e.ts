import { getButton, pressButton } from './support/app-steps';
import { launchApp } from './support/launch-app';

const DELETION_TIMEOUT_MS = 120_000;

let app;
let page;

beforeAll(async () => {
  app = await launchApp({ seed: 'full' });
  page = app.page;
});

afterEach(() => expect(app.consoleProblems).toEqual([]));

afterAll(() => app.close());

const getRows = () => page.getByTestId('message-row');

async function selectAllMessages() {
  await app.restart('/messages');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await page.getByText('10,000 selected').waitFor();
}

it('jumps to the oldest of 10,000 messages and renders only the rows near it', async () => {
  await app.restart('/messages');
  await getRows().first().waitFor();

  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, 2_000_000);

  await page
    .getByRole('button', { name: /^January 2019, / })
    .first()
    .waitFor();
  await getRows()
    .and(page.getByLabel(/, Jan \d+, 2019/))
    .first()
    .waitFor();
  expect(await getRows().count()).toBeLessThan(40);
});

it('opens and scrolls a mailbox with a bounded number of rows', async () => {
  await app.restart('/');
  await getButton(page, /^Inbox, /).waitFor();

  await pressButton(page, /^Inbox, /);
  await getRows().first().waitFor();
  await page.getByTestId('message-list').hover();
  for (let stepIndex = 0; stepIndex < 60; stepIndex += 1) await page.mouse.wheel(0, 20);

  expect(await getRows().count()).toBeLessThan(40);
});

it('narrows the results with a keystroke', async () => {
  await app.restart('/search');
  await page.getByRole('searchbox').fill('le');
  await getRows().first().waitFor();

  await page.keyboard.insertText('ntil');
  await getRows()
    .first()
    .filter({ hasText: /lentil/i })
    .waitFor();

  expect(
    await getRows()
      .filter({ hasNotText: /lentil/i })
      .count(),
  ).toBe(0);
});

it('keeps its scroll position when a swiped row is moved', async () => {
  await app.restart('/');
  await pressButton(page, /^Inbox, /);
  await getRows().first().waitFor();
  await page.mouse.move(340, 400);
  await page.mouse.wheel(0, 3000);
  await page.waitForFunction(
    () =>
      document.elementFromPoint(340, 400).closest('[data-testid=message-list]').scrollTop > 2000,
  );
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();

  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Move');
  await pressButton(page, /^Personal \/ Clients/);
  await page.getByText('Moved 1 message to Clients').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  const scrollTop = await page.getByTestId('message-list').evaluate((list) => list.scrollTop);
  expect(scrollTop).toBeGreaterThan(2000);
});

it('moves 10,000 messages', async () => {
  await selectAllMessages();

  await pressButton(page, 'Move');
  await pressButton(page, /^Personal \/ Clients/);
  await page.getByText('Moved 10,000 messages to Clients').waitFor();

  await app.restart('/');
  await getButton(page, 'Clients, 10,000 messages').waitFor();
});

// Last, because it empties the archive that the tests share.
it('deletes 10,000 messages', async () => {
  await selectAllMessages();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete messages');
  await page.getByText('Deleted 10,000 messages').waitFor({ timeout: DELETION_TIMEOUT_MS });

  await app.restart('/');
  await page.getByText('No mail archived yet').waitFor();
});
