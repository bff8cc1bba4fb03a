import type { Locator, Page } from 'playwright-core';

import type { RunningApp } from './launch-app';

/** For a wait that spans a whole run, which on a loaded machine outlasts the action timeout. */
export const RUN_TIMEOUT = { timeout: 150_000 };

type Name = string | RegExp;

export interface Login {
  host: string;
  port: number;
  username: string;
  password: string;
}

export const getButton = (scope: Page | Locator, name: Name) =>
  scope.getByRole('button', { name, exact: true });

export const pressButton = (scope: Page | Locator, name: Name) => getButton(scope, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Screens lower in a stack stay in the document, hidden. */
const filterVisible = (locator: Locator) => locator.filter({ visible: true }).first();

export const waitForText = (page: Page, text: Name) =>
  filterVisible(page.getByText(text, { exact: true })).waitFor();

export const waitForLabel = (page: Page, label: Name) =>
  filterVisible(page.getByLabel(label, { exact: true })).waitFor();

export const typeText = (page: Page, label: Name, text: string) =>
  filterVisible(page.getByLabel(label, { exact: true }).and(page.locator('input'))).fill(text);

export async function pickDay(page: Page, label: 'From' | 'To', day: string): Promise<void> {
  await pressButton(page, `${label}, Any date`);
  const dialog = page.getByRole('dialog', { name: label });
  await dialog.locator('input').fill(day);
  await pressButton(dialog, 'Done');
}

/** Goes from an empty Archive Home to a filled Account Form. The account's name is "Personal". */
export async function fillAccountForm(page: Page, login: Login): Promise<void> {
  await pressButton(page, 'Add account');
  await typeText(page, 'Name', 'Personal');
  await typeText(page, 'Username', login.username);
  await typeText(page, 'Host', login.host);
  await typeText(page, 'Port (TLS)', String(login.port));
  await typeText(page, 'App-specific password', login.password);
}

/** Goes from an empty Archive Home to Mailbox Selection with its mailboxes listed. */
export async function addAccount(page: Page, login: Login): Promise<void> {
  await fillAccountForm(page, login);
  await pressButton(page, 'Test connection');
  await pressButton(page, 'Save and choose mailboxes');
  await page.getByRole('radio', { name: 'Archive selected' }).waitFor();
}

/** Goes from Mailbox Selection to the summary of the run. */
export async function saveAndArchive(page: Page): Promise<void> {
  await pressButton(page, 'Save and archive');
  await getButton(page, 'Done').waitFor(RUN_TIMEOUT);
}

/** Goes from Archive Home to the import form, with one file chosen. */
export async function chooseImportFile(app: RunningApp, name: string, buffer: Buffer) {
  await pressButton(app.page, 'Import mbox');
  const file = { name, mimeType: 'application/mbox', buffer };
  await app.pickFiles(file, () => pressButton(app.page, 'Choose files'));
}

/** Goes from any tab to the confirmation that the archive is encrypted. */
export async function encryptArchive(page: Page, password: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Encrypt archive' }).click();
  await typeText(page, 'Password', password);
  await typeText(page, 'Confirm password', password);
  await pressButton(page, /^Encrypt \d/);
  await page.getByRole('heading', { name: 'Your archive is encrypted' }).waitFor(RUN_TIMEOUT);
}

/** Waits until the list on screen shows exactly `subjects`, in any order. */
export async function waitForListedSubjects(page: Page, subjects: string[]): Promise<void> {
  const rows = page.getByTestId('message-row').filter({ visible: true });
  for (const subject of subjects) {
    await rows.filter({ has: page.getByText(subject, { exact: true }) }).waitFor();
  }
  await rows.nth(subjects.length).waitFor({ state: 'detached' });
}
